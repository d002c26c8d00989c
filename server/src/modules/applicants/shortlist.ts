import { sql } from 'kysely';

import type { Context } from '../../platform/context';

/** A repeated call keeps the first `shortlistedAt`. */
export async function setShortlisted(
  { database, clock }: Context,
  companyId: string,
  applicantId: string,
  isShortlisted: boolean,
): Promise<void> {
  await database
    .updateTable('applicants')
    .set({ shortlistedAt: isShortlisted ? sql`COALESCE(shortlistedAt, ${clock.now()})` : null })
    .where('id', '=', applicantId)
    .where('companyId', '=', companyId)
    .execute();
}
