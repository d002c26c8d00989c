import type { Company } from '@hirebell/contracts/companies';

import type { Context } from '../../platform/context';
import { getCompanyPageUrl, getLogoUrl } from '../ads';
import { getCompanyRow } from './company-rows';

export async function getCompany(context: Context, companyId: string): Promise<Company> {
  const company = await getCompanyRow(context, companyId);
  return {
    ...company,
    logoUrl: getLogoUrl(context.settings, company.id, company.logoId),
    publicUrl: getCompanyPageUrl(context.settings, company.slug),
    isSuspended: company.suspendedAt !== null,
    trialStartedAt: company.trialStartedAt?.toISOString() ?? null,
    trialEndsAt: company.trialEndsAt?.toISOString() ?? null,
  };
}
