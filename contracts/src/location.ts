import { countries } from 'countries-list';

import { findRegions, hasRegionList, type Region } from './regions';
import { normalizeParserInput, normalizeSearchText, normalizeSingleLineText, truncateText } from './text';

export interface Locality {
  city: string;
  region: string | null;
  country: string;
}

const MAX_CITY_LENGTH = 80;
const MAX_REGION_WORDS = 3;

const COUNTRY_CODES = new Map([
  ...Object.entries(countries).map(([code, { name }]) => [normalizeSearchText(name), code] as const),
  ...['us', 'usa', 'united states of america'].map((name) => [name, 'US'] as const),
  ...['uk', 'england', 'scotland', 'wales', 'northern ireland'].map((name) => [name, 'GB'] as const),
]);

/** Where "TX" can only mean Texas. Elsewhere an abbreviation is read as local: "Milano, MI" is not in Michigan. */
const FOREIGN_REGION_COUNTRIES = ['US', 'CA', 'AU', 'GB', 'IE', 'NZ'];

/** Cities that people name without their state. */
const CITY_ALIASES = new Map(
  [
    { city: 'New York', region: 'NY', names: ['new york', 'new york city', 'nyc'] },
    { city: 'Los Angeles', region: 'CA', names: ['la', 'l.a.'] },
    { city: 'San Francisco', region: 'CA', names: ['sf'] },
  ].flatMap(({ names, ...locality }) => names.map((name) => [name, { ...locality, country: 'US' }])),
);

const PART_SEPARATOR = /[,;()/|•]| [-–—·] | (?=(?:USA?|UK|United States)$)/;
/** The words around an address, as in "Hybrid remote in Austin, TX area", and a full stop after its postcode. */
const PART_AFFIXES = /^(?:(?:hybrid|remote|on-?site|based) )+in |(?<=(?:^| )[a-z]{2}) area$|(?<=\d)\.$/gi;
const POSTCODE = /(?:^| )(?:\d{4,6}(?:-\d{4})?|[A-Z]\d[A-Z] ?\d[A-Z]\d|[A-Z]{1,2}\d[A-Z\d]? ?\d[A-Z]{2})$/i;
const POSTCODE_BEFORE_CITY = /^\d{4,5} (?:[A-Z]{2} )?/;
const STREET_SUFFIX = '(?:st|street|ave|avenue|rd|road|blvd|boulevard|dr|drive|ln|lane|mall)\\.?';
const STREET_BEFORE_CITY = new RegExp(`^\\d+ .+? ${STREET_SUFFIX} (?=.{3})`, 'i');
const STREET_ADDRESS = new RegExp(`\\d| ${STREET_SUFFIX}$`, 'i');
const UNSPECIFIC_LOCATION =
  /^(?:(?:fully )?remote(?: only)?|hybrid|on-?site|in[ -]person|anywhere|work from home|downtown|(?:various|multiple) locations)$/i;
const LANDMARK = /^(?:near|next to|close to|across from) /i;

/** A state wins over a country of the same name, such as Georgia. */
function findCountryCode(text: string): string | undefined {
  return findRegions(text).length > 0 ? undefined : COUNTRY_CODES.get(normalizeSearchText(text).replaceAll('.', ''));
}

/** Splits "Austin TX" or "Texas" into the words before the region and the region. */
function splitRegion(text: string, country: string, allowsForeignRegion: boolean): [string, Region] | undefined {
  const words = text.split(' ');
  for (let wordCount = Math.min(words.length, MAX_REGION_WORDS); wordCount > 0; wordCount -= 1) {
    const regions = findRegions(words.slice(-wordCount).join(' '));
    const region = regions.find((match) => match.country === country) ?? (allowsForeignRegion ? regions[0] : undefined);
    const prefix = words.slice(0, -wordCount).join(' ');
    // "Port Washington" is a city, not "Port" in Washington.
    if (region && !/^(?:port|fort|mount|new|north|south|east|west|downtown)$/i.test(prefix)) return [prefix, region];
  }
  return undefined;
}

function formatCity(city: string): string {
  const isLowerCase = city === city.toLowerCase();
  return truncateText(
    isLowerCase ? city.replace(/(?:^|[ -])\p{L}/gu, (start) => start.toUpperCase()) : city,
    MAX_CITY_LENGTH,
  );
}

function splitLocation(location: string): string[] {
  return normalizeSingleLineText(normalizeParserInput(location))
    .split(PART_SEPARATOR)
    .map((part) => part.trim().replace(PART_AFFIXES, ''));
}

/** Removes the country from an address as maps and autofill write it: "Denver, CO, USA". */
export function removeTrailingCountry(location: string): string {
  const parts = splitLocation(location);
  return parts.length > 1 && findCountryCode(parts.at(-1) ?? '') ? parts.slice(0, -1).join(', ') : location;
}

/** Removes the remarks after an address: "Austin, TX (2 days in the office)", "Boulder, near campus". */
function removeRemarks(parts: string[], country: string): string[] {
  const lastPart = parts.at(-1) ?? '';
  if (parts.length < 2 || findCountryCode(lastPart) || splitRegion(lastPart, country, true)) return parts;
  const regionIndex = parts.findLastIndex((part) =>
    findRegions(part).some((region) => region.code === part || region.country === country),
  );
  if (regionIndex > 0) return parts.slice(0, regionIndex + (findCountryCode(parts[regionIndex + 1] ?? '') ? 2 : 1));
  return LANDMARK.test(lastPart) ? parts.slice(0, -1) : parts;
}

function isSpecificPart(part: string): boolean {
  return part !== '' && !UNSPECIFIC_LOCATION.test(part);
}

/** Returns the postcode that ends a typed address. An earlier number, as in "Suite 1200", is not one. */
export function findPostcode(location: string): string | undefined {
  if (!/[\d０-９]/.test(location)) return undefined;
  const addressParts = splitLocation(location).filter((part) => isSpecificPart(part) && !findCountryCode(part));
  return POSTCODE.exec(addressParts.at(-1) ?? '')?.[0]
    .trim()
    .toUpperCase();
}

/** Reads the city, region and country from a typed location. What it does not state comes from `company`. */
export function parseLocation(location: string, company: Locality): Locality {
  const parts = removeRemarks(
    splitLocation(location)
      .map((part) => part.replace(POSTCODE, ''))
      .filter(isSpecificPart),
    company.country,
  );

  const companyCityKey = normalizeSearchText(company.city);
  // A town can have a country's name, such as Lebanon or Peru.
  const isCompanyCityName = normalizeSearchText(parts.at(-1) ?? '') === companyCityKey;
  const statedCountry = isCompanyCityName ? undefined : findCountryCode(parts.at(-1) ?? '');
  if (statedCountry) parts.pop();
  const alias = CITY_ALIASES.get(normalizeSearchText(parts.join(',')));
  if (alias) return alias;

  const lastPart = parts.pop() ?? '';
  const isOnlyCompanyCity = parts.length === 0 && normalizeSearchText(lastPart) === companyCityKey;
  const allowsForeignRegion = !statedCountry && FOREIGN_REGION_COUNTRIES.includes(company.country);
  const [prefix = lastPart, region] = isOnlyCompanyCity
    ? []
    : (splitRegion(lastPart, statedCountry ?? company.country, allowsForeignRegion) ?? []);
  const country = region?.country ?? statedCountry ?? company.country;
  const candidates = [...parts, prefix]
    .map((part) => part.replace(STREET_BEFORE_CITY, ''))
    .map((part) => (hasRegionList(country) ? part : part.replace(POSTCODE_BEFORE_CITY, '')))
    .filter((part) => part !== '' && !STREET_ADDRESS.test(part));

  const companyRegionCode = findRegion(company)?.code;
  const isCompanyArea =
    country === company.country && (!region || !companyRegionCode || region.code === companyRegionCode);
  const hasCompanyCity = candidates.some(
    (part) =>
      normalizeSearchText(part).replace(/^(?:downtown|central|greater) | (?:area|metro)$/g, '') === companyCityKey,
  );
  if (isCompanyArea && (hasCompanyCity || candidates.length === 0))
    return { city: company.city, region: region?.code ?? company.region, country };
  if (region) return { city: formatCity(candidates.at(-1) ?? ''), region: region.code, country };

  // In a country without a region list, "Leeds, West Yorkshire" is read as a city and its region.
  const [city = '', regionName] = candidates.slice(hasRegionList(country) ? -1 : -2).map(formatCity);
  return { city, region: regionName ?? (isCompanyArea ? company.region : null), country };
}

/** Looks up a region that may be stored as "CO" or as "Colorado". */
export function findRegion({ region, country }: Locality): Region | undefined {
  return findRegions(region ?? '').find((match) => match.country === country);
}
