import type { JobContent } from '../job-input';
import type { JobSummary } from '../jobs';
import { parseLocation, type Locality } from '../location';
import { countCodePoints, formatCount, normalizeSearchText } from '../text';
import type { AdFinding } from './finding';
import { lintPay } from './pay-rules';
import { lintTitle } from './title-rules';
import { lintWording } from './wording-rules';

export const RECOMMENDED_DESCRIPTION_LENGTH = 700;

interface LintOptions {
  company: Locality & { name: string };
  now: Date;
  /** The company's live ads, without this one. */
  liveJobs: Pick<JobSummary, 'title' | 'location'>[];
}

function lintDescriptionLength(description: string): AdFinding[] {
  const missingCount = RECOMMENDED_DESCRIPTION_LENGTH - countCodePoints(description);
  if (missingCount <= 0) return [];
  return [
    {
      ruleId: 'short_description',
      field: 'description',
      summary: 'Say more about the job',
      reason: `Some boards skip ads under ${RECOMMENDED_DESCRIPTION_LENGTH} characters. Add ${formatCount(missingCount, 'more character')} about the duties, the hours or your team.`,
    },
  ];
}

function lintDuplicate(title: string, { city }: Locality, { company, liveJobs }: LintOptions): AdFinding[] {
  const key = normalizeSearchText(`${title}|${city}`);
  if (!liveJobs.some((job) => normalizeSearchText(`${job.title}|${parseLocation(job.location, company).city}`) === key))
    return [];
  return [
    {
      ruleId: 'duplicate',
      field: 'title',
      summary: 'You already have this ad live',
      reason:
        'Boards allow one live ad for each role and location, and may hide both. One ad can fill several positions.',
    },
  ];
}

/** Returns advice about an ad, legal risks first. No finding blocks publishing. */
export function lintJobAd(ad: JobContent, options: LintOptions): AdFinding[] {
  const locality = parseLocation(ad.location, options.company);
  return [
    ...lintWording(ad, options.company.name),
    ...lintPay(ad, locality, options.now),
    ...lintDuplicate(ad.title, locality, options),
    ...lintTitle(ad.title, locality),
    ...lintDescriptionLength(ad.description),
  ];
}
