import type { Company, UpdateCompanyRequest } from '@hirebell/contracts/companies';
import { getEffectiveStatus } from '@hirebell/contracts/live-window';
import { z } from 'zod';

import { enqueueFileDeletions, getLogoKey } from '../../company-files';
import type { Context } from '../../context';
import { lockOwnedCompany } from '../../database/tenant-rows';
import { runTransaction } from '../../database/transaction';
import type { MemberActor } from '../../http/sessions';
import { indexJob } from '../../search/job-index';
import { defineTask, enqueueTasks } from '../../tasks/task';
import { reviseDistributions } from '../boards/distributions';
import { getCompany } from './company-queries';

/** The company's columns that are part of the ad on a board. */
const AD_COLUMNS = ['name', 'city', 'region', 'country', 'postcode', 'logoId'] as const;

type CompanyChanges = UpdateCompanyRequest & { logoId?: string | null };

/** One task per job, because a company with 200 live jobs has about 25,000 distributions to revise. */
export const refreshJobAdTask = defineTask({
  type: 'companies.refresh_job_ad',
  queue: 'maintenance',
  payloadSchema: z.object({ jobId: z.string() }),
  maxAttempts: 20,
  getUniqueKey: ({ jobId }) => jobId,
  run: (context, { jobId }) =>
    runTransaction(context, async (transaction) => {
      const job = await transaction.database
        .selectFrom('jobs')
        .select(['status', 'expiresAt'])
        .where('id', '=', jobId)
        .forUpdate()
        .executeTakeFirst();
      if (!job || getEffectiveStatus(job, transaction.clock.now()) !== 'live') return;
      await reviseDistributions(transaction, jobId);
      await indexJob(transaction, jobId);
    }),
});

/** The slug never changes, so shared links and printed flyers survive a new name. */
export function updateCompany(context: Context, owner: MemberActor, changes: CompanyChanges): Promise<Company> {
  return runTransaction(context, async (transaction) => {
    const previous = await lockOwnedCompany(transaction, owner);
    await transaction.database
      .updateTable('companies')
      .set({ ...changes, updatedAt: transaction.clock.now() })
      .where('id', '=', previous.id)
      .execute();

    if (previous.logoId && changes.logoId !== undefined)
      await enqueueFileDeletions(transaction, [getLogoKey(previous.id, previous.logoId)]);

    if (AD_COLUMNS.some((column) => changes[column] !== undefined && changes[column] !== previous[column])) {
      const liveJobs = await transaction.database
        .selectFrom('jobs')
        .select('id as jobId')
        .where('companyId', '=', previous.id)
        .where('status', '=', 'live')
        .execute();
      await enqueueTasks(transaction, refreshJobAdTask, liveJobs);
    }
    return getCompany(transaction, previous.id);
  });
}
