import type { Company, UpdateCompanyRequest } from '@hirebell/contracts/companies';

import type { Context } from '../../context';
import { runTransaction } from '../../database/transaction';
import type { MemberActor } from '../../http/sessions';
import { indexCompanyJobs } from '../../search/job-index';
import { enqueueTasks } from '../../tasks/task';
import { reviseDistributions } from '../boards/distributions';
import { deleteFilesTask, getLogoKey } from './company-files';
import { getCompany, lockLiveJobs } from './company-queries';
import { lockOwnedCompany } from './memberships';

/** The company's columns that are part of the ad on a board. */
const AD_COLUMNS = ['name', 'city', 'region', 'postcode', 'logoId'] as const;

type CompanyChanges = UpdateCompanyRequest & { logoId?: string | null };

/** The slug never changes, so shared links and printed flyers survive a new name. */
export function updateCompany(context: Context, owner: MemberActor, changes: CompanyChanges): Promise<Company> {
  return runTransaction(context, async (transaction) => {
    const previous = await lockOwnedCompany(transaction, owner);
    const now = transaction.clock.now();
    await transaction.database
      .updateTable('companies')
      .set({ ...changes, updatedAt: now })
      .where('id', '=', previous.id)
      .execute();

    if (previous.logoId && changes.logoId !== undefined)
      await enqueueTasks(transaction, deleteFilesTask, [{ key: getLogoKey(previous.id, previous.logoId) }]);

    if (AD_COLUMNS.some((column) => changes[column] !== undefined && changes[column] !== previous[column])) {
      for (const { id, expiresAt } of await lockLiveJobs(transaction, previous.id)) {
        if (expiresAt && expiresAt > now) await reviseDistributions(transaction, id);
      }
      await indexCompanyJobs(transaction, previous.id);
    }
    return getCompany(transaction, previous.id);
  });
}
