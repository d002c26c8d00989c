import { formatDate } from '@hirebell/contracts/dates';
import { formatJobPay, formatJobTerms } from '@hirebell/contracts/job-terms';
import { EMPLOYMENT_TYPE_LABELS } from '@hirebell/contracts/jobs';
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
export function createJobCard(settings: ServerSettings, row: JobCardRow) {
  const terms = parseJobTerms(row);
  const { schedule, benefits, openingCount } = formatJobTerms(terms);
  return {
    id: row.id,
    title: row.title,
    path: getJobPagePath(settings, row),
    company: createCompanyCard(settings, row),
    location: row.location,
    isRemote: row.remote === 1,
    employmentType: EMPLOYMENT_TYPE_LABELS[row.employmentType],
    pay: formatJobPay({ ...row, ...terms }),
    schedule,
    benefits,
    openings: openingCount,
    postedDate: formatDate(row.postedAt, row.timeZone, 'day'),
  };
}
export type JobCard = ReturnType<typeof createJobCard>;

/** Returns one line such as "Part-time · Remote · Denver, CO". */
export function formatJobFacts({ employmentType, isRemote, location }: JobCard): string {
  return [...new Set([employmentType, isRemote && 'Remote', location])].filter(Boolean).join(' · ');
}
