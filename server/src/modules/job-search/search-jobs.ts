import { idSchema, type Page } from '@hirebell/contracts/common';
import type { EmploymentType } from '@hirebell/contracts/jobs';
import type { Coordinates } from '@hirebell/contracts/location';
import { z } from 'zod';

import type { Context } from '../../platform/context';
import { createPage, decodeCursor } from '../../platform/http/pagination';
import { findSearchToponyms, measureMiles, type Toponym } from '../locations';
import { runLimitedSearch, type QueryRunner } from './search-limits';
import { selectCitiesNear, selectCitiesWithJobs, selectMatches, selectSampleExpiry, type Match } from './term-queries';
import { extractTerms, getLocationTerm, getTypeTerm, REMOTE_TERM } from './terms';

export const SEARCH_RADIUS_MILES = 50;
const MAX_WORD_COUNT = 6;
/** Of the cities that have a job with the first term. Each takes one query. */
const MAX_CITY_COUNT = 100;
/** Words that people type around a search, as in "cook jobs near me". */
const STOP_WORDS = new Set(
  extractTerms('a an and at for hiring in jobs me near of openings or positions roles the vacancies wanted'),
);
/** In a location, "IN", "ME" and "OR" are states. */
const LOCATION_STOP_WORDS = new Set(extractTerms('us usa united states'));

interface JobQuery {
  q: string;
  location: string;
  type?: EmploymentType;
  remote?: boolean;
  cursor?: string;
}

interface SearchResult extends Page<{ jobId: string; miles: number }> {
  /** The toponym that `miles` are measured from, then the other toponyms of that name that have jobs. */
  toponyms: Toponym[];
}

/** One city, or without `coordinates` all of them. */
interface SearchArea {
  coordinates?: Coordinates;
  miles: number;
}

const sortKeySchema = z
  .tuple([z.number(), z.coerce.date(), idSchema])
  .transform(([miles, expiresAt, jobId]) => ({ miles, expiresAt, jobId }));

function parseTerms(text: string, stopWords: Set<string>): string[] {
  return extractTerms(text)
    .filter((term) => !stopWords.has(term))
    .slice(0, MAX_WORD_COUNT);
}

/** Puts the rarest term first, because the search scans that term's jobs. */
async function sortTerms(context: Context, runQuery: QueryRunner, terms: string[]): Promise<string[]> {
  if (terms.length < 2) return terms;
  const samples = [];
  for (const term of terms) {
    const [row] = await runQuery(selectSampleExpiry(context, term));
    samples.push({ term, time: row?.expiresAt.getTime() ?? 0 });
  }
  return samples.sort((first, second) => first.time - second.time).map(({ term }) => term);
}

/** Of several toponyms with one name, keeps those that have jobs, or else the largest. */
async function chooseToponyms(context: Context, runQuery: QueryRunner, location: string): Promise<Toponym[]> {
  const toponyms = findSearchToponyms(location);
  if (toponyms.length < 2) return toponyms;
  const candidates = toponyms.map(({ coordinates }) => coordinates);
  const cities = await runQuery(selectCitiesWithJobs(context, candidates));
  const toponymsWithJobs = toponyms.filter((toponym) =>
    cities.some((city) => measureMiles(city, toponym.coordinates) === 0),
  );
  return toponymsWithJobs.length > 0 ? toponymsWithJobs : toponyms.slice(0, 1);
}

async function listAreasNear(context: Context, runQuery: QueryRunner, center: Coordinates, term?: string) {
  const cities = await runQuery(selectCitiesNear(context, center, SEARCH_RADIUS_MILES, term));
  return cities
    .map((coordinates) => ({ coordinates, miles: measureMiles(center, coordinates) }))
    .filter(({ miles }) => miles <= SEARCH_RADIUS_MILES)
    .sort((first, second) => first.miles - second.miles)
    .slice(0, MAX_CITY_COUNT);
}

/** Lists the live jobs that match `query`: the nearest city first, and in each city the newest job first. */
export function searchJobs(context: Context, query: JobQuery, pageSize: number): Promise<SearchResult> {
  const { q, location, type, remote, cursor } = query;
  const filterTerms = [
    ...parseTerms(q, STOP_WORDS),
    ...(remote ? [REMOTE_TERM] : []),
    ...(type ? [getTypeTerm(type)] : []),
  ];
  const locationTerms = parseTerms(location, LOCATION_STOP_WORDS).map(getLocationTerm);
  const sortKey = cursor ? decodeCursor(cursor, sortKeySchema) : undefined;

  return runLimitedSearch(context, async (runQuery) => {
    let terms = await sortTerms(context, runQuery, filterTerms);
    const toponyms = await chooseToponyms(context, runQuery, location);
    const nearbyAreas = toponyms[0] ? await listAreasNear(context, runQuery, toponyms[0].coordinates, terms[0]) : [];
    // A state, a foreign postcode and a town that the gazetteer lacks are matched as words.
    const isTextMatch = nearbyAreas.length === 0;
    if (isTextMatch && location) terms = await sortTerms(context, runQuery, [...locationTerms, ...terms]);
    const areas: SearchArea[] = isTextMatch ? [{ miles: 0 }] : nearbyAreas;

    const matches: (Match & SearchArea)[] = [];
    for (const { coordinates, miles } of areas.filter((area) => area.miles >= (sortKey?.miles ?? 0))) {
      const selection = selectMatches(context, terms, coordinates, miles === sortKey?.miles ? sortKey : undefined);
      const rows = await runQuery(selection.limit(pageSize + 1 - matches.length));
      matches.push(...rows.map((row) => ({ ...row, miles })));
      if (matches.length > pageSize) break;
    }
    const page = createPage(
      matches,
      pageSize,
      ({ miles, expiresAt, jobId }) => [miles, expiresAt, jobId],
      ({ jobId, miles }) => ({ jobId, miles }),
    );
    return { ...page, toponyms: isTextMatch && matches.length > 0 ? [] : toponyms };
  });
}
