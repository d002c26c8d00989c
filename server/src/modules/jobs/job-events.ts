import { truncateText } from '@hirebell/contracts/text';

import type { Context } from '../../platform/context';
import type { TableRow } from '../../platform/database/schema';

/** Appends to the job's timeline. `detail` is shown to users as it is. */
export async function recordJobEvent(
  { database, clock }: Context,
  jobId: string,
  type: TableRow<'job_events'>['type'],
  detail?: string,
): Promise<void> {
  await database
    .insertInto('job_events')
    .values({ jobId, type, detail: detail ? truncateText(detail, 200) : null, createdAt: clock.now() })
    .execute();
}
