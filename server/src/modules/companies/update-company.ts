import type { Company, UpdateCompanyRequest } from '@hirebell/contracts/companies';

import { enqueueFileDeletions, getLogoKey } from '../../company-files';
import type { Context } from '../../context';
import { lockOwnedCompany } from '../../database/tenant-rows';
import { runTransaction } from '../../database/transaction';
import type { MemberActor } from '../../http/sessions';
import { indexJob } from '../../search/job-index';
import { reviseDistributions } from '../boards/distributions';
import { getCompany, lockLiveJobs } from './company-queries';

/** The company's columns that are part of the ad on a board. */
const AD_COLUMNS = ['name', 'city', 'region', 'country', 'postcode', 'logoId'] as const;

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
      await enqueueFileDeletions(transaction, [getLogoKey(previous.id, previous.logoId)]);

    if (AD_COLUMNS.some((column) => changes[column] !== undefined && changes[column] !== previous[column])) {
      for (const { id, expiresAt } of await lockLiveJobs(transaction, previous.id)) {
        if (!expiresAt || expiresAt <= now) continue;
        await reviseDistributions(transaction, id);
        await indexJob(transaction, id);
      }
    }
    return getCompany(transaction, previous.id);
  });
}
