import type { JobContent } from '../job-input';
import type { JobSummary } from '../jobs';
import type { Locality } from '../location';
import { countCodePoints, formatCount, normalizeSearchText } from '../text';
import type { AdFinding } from './finding';
import { lintPay } from './pay-rules';
import { lintTitle } from './title-rules';
import { lintWording } from './wording-rules';

export const RECOMMENDED_DESCRIPTION_LENGTH = 700;

interface LintOptions {
  company: { name: string };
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

/** Stored ads from the templates of 1.1.0 and earlier name the company's city, and a copy may be for another one. */
function lintTemplateCity({ description, city }: JobContent & Locality): AdFinding[] {
  const [, prefix = '', statedCity] = /^(Join .{1,200} in )(.{1,80}?) as our next /.exec(description) ?? [];
  if (!statedCity || normalizeSearchText(statedCity) === normalizeSearchText(city)) return [];
  return [
    {
      ruleId: 'stale_city',
      field: 'description',
      summary: `Check “${statedCity}” in the description`,
      reason: `Boards will list this job in ${city}.`,
      selection: { start: prefix.length, end: prefix.length + statedCity.length },
    },
  ];
}

function lintDuplicate(ad: JobContent & Locality, { liveJobs }: LintOptions): AdFinding[] {
  const isSameLocation = (location: string) =>
    location === normalizeSearchText(ad.location) ||
    (ad.city !== '' && location.includes(normalizeSearchText(ad.city)));
  const isDuplicate = liveJobs.some(
    ({ title, location }) =>
      normalizeSearchText(title) === normalizeSearchText(ad.title) && isSameLocation(normalizeSearchText(location)),
  );
  if (!isDuplicate) return [];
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
export function lintJobAd(ad: JobContent & Locality, options: LintOptions): AdFinding[] {
  return [
    ...lintWording(ad, options.company.name),
    ...lintPay(ad, options.now),
    ...lintDuplicate(ad, options),
    ...lintTemplateCity(ad),
    ...lintTitle(ad.title, ad),
    ...lintDescriptionLength(ad.description),
  ];
}
