import type { Company, UpdateCompanyRequest } from '@hirebell/contracts/companies';

import type { Context } from '../../platform/context';
import { runTransaction } from '../../platform/database/transaction';
import { publishEvent } from '../../platform/events';
import { enqueueFileDeletions } from '../../platform/files/file-deletion';
import type { MemberActor } from '../../platform/sessions/sessions';
import { resolveCompanyAddress } from '../locations';
import { getCompany } from './company-queries';
import { lockOwnedCompany } from './company-rows';
import { getLogoKey } from './logo-key';

/** The company's columns that are part of the ad on a board. */
const AD_COLUMNS = ['name', 'city', 'region', 'country', 'postcode', 'logoId'] as const;

type CompanyChanges = UpdateCompanyRequest & { logoId?: string | null };

/** The slug never changes, so shared links and printed flyers survive a new name. */
export function updateCompany(context: Context, owner: MemberActor, request: CompanyChanges): Promise<Company> {
  return runTransaction(context, async (transaction) => {
    const previous = await lockOwnedCompany(transaction, owner);
    const changes = { ...request, ...resolveCompanyAddress({ ...previous, ...request }, previous) };
    await transaction.database
      .updateTable('companies')
      .set({ ...changes, updatedAt: transaction.clock.now() })
      .where('id', '=', previous.id)
      .execute();

    if (previous.logoId && changes.logoId !== undefined)
      await enqueueFileDeletions(transaction, [getLogoKey(previous.id, previous.logoId)]);

    if (AD_COLUMNS.some((column) => changes[column] !== undefined && changes[column] !== previous[column]))
      await publishEvent(transaction, 'companyProfileChanged', { companyId: previous.id });
    return getCompany(transaction, previous.id);
  });
}
