import { formatDate } from '@hirebell/contracts/dates';
import { getCatalog } from '@hirebell/contracts/i18n/catalog';
import type { Language } from '@hirebell/contracts/i18n/language';
import type { PayRange } from '@hirebell/contracts/money';
import { getInitials } from '@hirebell/contracts/text';

import type { ServerSettings } from '../../platform/context';
import { getCompanyPageUrl, getJobPageUrl, getLogoUrl, parseJobTerms, type JobTermsRow } from '../ads';
import type { PublicJob } from './public-jobs';

type CompanyCardRow = Pick<PublicJob, 'companyId' | 'companyName' | 'companySlug' | 'logoId'>;

export type JobCardRow = CompanyCardRow &
  PayRange &
  JobTermsRow &
  Pick<PublicJob, 'id' | 'title' | 'location' | 'remote' | 'employmentType' | 'postedAt' | 'timeZone'>;

/** Links and form actions are paths, so that `form-action 'self'` holds under any host name of the server. */
function removeOrigin({ publicUrl }: ServerSettings, url: string): string {
  return url.slice(publicUrl.length);
}

export function getJobPagePath(settings: ServerSettings, job: Pick<PublicJob, 'id' | 'companySlug'>): string {
  return removeOrigin(settings, getJobPageUrl(settings, job.companySlug, job.id));
}

export function createCompanyCard(settings: ServerSettings, row: CompanyCardRow) {
  return {
    name: row.companyName,
    initials: getInitials(row.companyName),
    logoUrl: getLogoUrl(settings, row.companyId, row.logoId),
    path: removeOrigin(settings, getCompanyPageUrl(settings, row.companySlug)),
  };
}

/** Returns the job's facts as candidates read them. */
export function createJobCard(
  { settings, language }: { settings: ServerSettings; language: Language },
  row: JobCardRow,
) {
  const { jobFacts } = getCatalog(language);
  const terms = parseJobTerms(row);
  const { schedule, benefits, openingCount } = jobFacts.formatTerms(terms);
  return {
    id: row.id,
    title: row.title,
    path: getJobPagePath(settings, row),
    company: createCompanyCard(settings, row),
    location: row.location,
    remoteLabel: row.remote === 1 ? jobFacts.remote : null,
    employmentType: jobFacts.employmentTypes[row.employmentType],
    pay: jobFacts.formatPay({ ...row, extraPay: terms.extraPay }),
    schedule,
    benefits,
    openings: openingCount,
    postedDate: formatDate(row.postedAt, row.timeZone, 'day', language),
  };
}
export type JobCard = ReturnType<typeof createJobCard>;

/** Returns one line such as "Part-time · Remote · Denver, CO". */
export function formatJobFacts({ employmentType, remoteLabel, location }: JobCard): string {
  return [...new Set([employmentType, remoteLabel, location])].filter(Boolean).join(' · ');
}
