import { findCountryName } from '@hirebell/contracts/countries';
import type { Locality, LocationSuggestion } from '@hirebell/contracts/location';
import { findRegion } from '@hirebell/contracts/regions';

import { createNameKey } from '../../../assets/name-key.js';
import type { Context } from '../../platform/context';
import { findToponyms, findToponymsByPrefix, findZipCode, type Toponym } from './gazetteer';
import { createOrigin, rankToponyms, type Address } from './proximity';

const MAX_SUGGESTION_COUNT = 6;
const MAX_EARLIER_LOCATION_COUNT = 3;
const RECENT_JOB_COUNT = 200;
const MIN_PREFIX_LENGTH = 2;

/** Returns text that resolves to the same toponym: "Boulder, CO", "Perth, WA, Australia", "Lyon, France". */
export function formatToponymLabel({ city, region, country }: Locality): string {
  return [city, region, country !== 'US' && findCountryName(country)].filter(Boolean).join(', ');
}

/** Returns the toponyms whose name starts with `text`, or that `text` names with the start of their state or country. */
function findCompletions(text: string): Toponym[] {
  if (createNameKey(text).length < MIN_PREFIX_LENGTH) return [];
  const words = text.split(/[ ,]+/);
  const qualifiedToponyms = words.flatMap((_word, index) => {
    const areaKey = createNameKey(words.slice(index).join(' '));
    return findToponyms(words.slice(0, index).join(' ')).filter((toponym) =>
      [toponym.region, findRegion(toponym)?.name, findCountryName(toponym.country)].some(
        (name) => name && createNameKey(name).startsWith(areaKey),
      ),
    );
  });
  return [...findToponymsByPrefix(text), ...qualifiedToponyms];
}

async function listEarlierLocations({ database }: Context, companyId: string, text: string) {
  const jobs = await database
    .selectFrom('jobs')
    .select(['location as label', 'city', 'region', 'country', 'isTownConfirmed'])
    .where('companyId', '=', companyId)
    .where('status', '!=', 'draft')
    .orderBy('listedAt', 'desc')
    .limit(RECENT_JOB_COUNT)
    .execute();
  const textKey = createNameKey(text);
  return jobs
    .filter(({ label }) => createNameKey(label).includes(textKey))
    .map((job) => ({ ...job, isTownConfirmed: job.isTownConfirmed === 1 || undefined }));
}

/** Lists the company's earlier locations that contain `text`, then cities, near and large ones first. */
export async function suggestLocations(
  context: Context,
  text: string,
  company: Address & { id?: string },
): Promise<LocationSuggestion[]> {
  const suggestionsByKey = new Map<string, LocationSuggestion>();
  const addSuggestion = (suggestion: LocationSuggestion, maxCount: number) => {
    const key = createNameKey(suggestion.label);
    if (suggestionsByKey.size < maxCount && !suggestionsByKey.has(key)) suggestionsByKey.set(key, suggestion);
  };
  for (const location of company.id ? await listEarlierLocations(context, company.id, text) : [])
    addSuggestion({ ...location, isEarlierLocation: true }, MAX_EARLIER_LOCATION_COUNT);

  const zipCode = company.country === 'US' ? findZipCode(text) : undefined;
  const toponyms = zipCode ? [zipCode] : rankToponyms(findCompletions(text), createOrigin(company));
  for (const { city, region, country } of toponyms.slice(0, 2 * MAX_SUGGESTION_COUNT)) {
    const locality = { city, region, country };
    addSuggestion({ ...locality, label: formatToponymLabel(locality), isEarlierLocation: false }, MAX_SUGGESTION_COUNT);
  }
  return [...suggestionsByKey.values()];
}
