import type { Company } from '@hirebell/contracts/companies';

import type { Context } from '../../context';
import { formatTimestamp } from '../../database/columns';
import { getCompanyRow } from '../../database/tenant-rows';
import { getCompanyPageUrl, getLogoUrl } from '../../urls';

export async function getCompany(context: Context, companyId: string): Promise<Company> {
  const company = await getCompanyRow(context, companyId);
  return {
    ...company,
    logoUrl: getLogoUrl(context.settings, company.id, company.logoId),
    publicUrl: getCompanyPageUrl(context.settings, company.slug),
    trialStartedAt: formatTimestamp(company.trialStartedAt),
    trialEndsAt: formatTimestamp(company.trialEndsAt),
  };
}
