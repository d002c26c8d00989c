import { MAX_LOCATION_LENGTH } from '@hirebell/contracts/jobs';
import {
  isRemoteLocation,
  type Locality,
  type LocationChoice,
  type ResolvedLocation,
} from '@hirebell/contracts/location';
import { truncateText } from '@hirebell/contracts/text';

import { createNameKey } from '../../../assets/name-key.js';
import { assessNamedTown, findLeadingTown, type AmbiguousTown } from './ambiguous-towns';
import { findZipCode, type Toponym } from './gazetteer';
import { LocationText } from './location-text';
import { formatToponymLabel } from './suggestions';
import { getMentionedCity, listToponymMentions, MAJOR_CITY_ZIP_COUNT, type ToponymMention } from './toponym-mentions';
import { createOrigin, findAddressCity, isInArea, type Address, type Origin } from './proximity';

const MAX_CITY_LENGTH = 80;

function isOriginCity(locality: Locality, origin: Origin): boolean {
  return isInArea(locality, origin) && createNameKey(locality.city) === createNameKey(origin.city);
}

/** Five digits are a ZIP code only in a US address. */
function readZipCode(text: LocationText, defaultCountry: string): Toponym | undefined {
  const statedAreas = text.listStatedAreas();
  const zipCode = findZipCode(text.findPostcode() ?? '');
  const areas = statedAreas.length > 0 ? statedAreas : [{ region: null, country: defaultCountry }];
  return zipCode && areas.some((area) => isInArea(zipCode, area)) ? zipCode : undefined;
}

/** A ZIP code limits the names to those around it. */
function listMentionsNear(text: LocationText, zipCode: Toponym): ToponymMention[] {
  return listToponymMentions(text, zipCode).filter(({ toponym }) => isInArea(toponym, zipCode));
}

function findMentionedCity(text: LocationText, origin: Origin): Toponym | undefined {
  // In Seattle, "Washington" alone is the state.
  const isOriginState = ({ toponym, start, evidence }: ToponymMention) =>
    !evidence && !isInArea(toponym, origin) && text.readAreas(start).some((area) => isInArea(origin, area));
  return getMentionedCity(listToponymMentions(text, origin).filter((mention) => !isOriginState(mention)));
}

function findNamedCity(text: LocationText, company: Address, origin: Origin): Origin | undefined {
  const zipCode = readZipCode(text, origin.country);
  if (!zipCode) return findMentionedCity(text, origin);
  const isCompanyZipCode = text.findPostcode() === company.postcode;
  return getMentionedCity(listMentionsNear(text, zipCode)) ?? (isCompanyZipCode ? origin : findAddressCity(zipCode));
}

function formatTownName(name: string): string {
  const isLowerCase = name === name.toLowerCase();
  return truncateText(
    isLowerCase ? name.replace(/(?:^| )\p{L}/gu, (start) => start.toUpperCase()) : name,
    MAX_CITY_LENGTH,
  );
}

function findAmbiguousTown(text: LocationText, origin: Origin): AmbiguousTown | undefined {
  const isQualified = text.findPostcode() !== undefined || text.listStatedAreas().length > 0;
  if (isQualified || origin.country !== 'US' || !origin.coordinates) return undefined;
  const namedCity = findMentionedCity(text, origin);
  const match = namedCity ? assessNamedTown(namedCity, origin) : findLeadingTown(text, origin);
  return match && !isOriginCity(match.town, origin) ? match : undefined;
}

type CityReading = Pick<ResolvedLocation, keyof Origin | 'isFound' | 'unlistedTown'>;

function createReading(
  { city, region, country, coordinates }: Origin,
  isFound: boolean,
  town?: Locality | null,
): CityReading {
  return { city, region, country, coordinates, isFound, unlistedTown: town ?? null };
}

function readCity(text: LocationText, company: Address, origin: Origin): CityReading {
  const namedCity = findNamedCity(text, company, origin);
  const statedAreas = text.listStatedAreas();
  const area = statedAreas.findLast(({ region, country }) => region && country === origin.country) ?? statedAreas[0];
  const { region, country } = area && !isInArea(origin, area) ? area : origin;
  const townName = text.readNameBefore(area?.index ?? text.tokens.length);
  const town = townName ? { city: formatTownName(townName), region, country } : undefined;

  if (namedCity && isOriginCity(namedCity, origin))
    return createReading({ ...origin, region: namedCity.region ?? origin.region }, true);
  // The company's own town counts even if the gazetteer lacks it, or lists it as a neighborhood.
  const isOnlyName = !namedCity || townName === text.getPhrase(0, townName?.split(' ').length ?? 0);
  if (town && isOnlyName && isOriginCity(town, origin)) return createReading(origin, true);
  if (namedCity) return createReading(namedCity, true);
  // The company's city would be wrong for "Smallville, TX".
  const isElsewhere = !isInArea(origin, { region, country });
  return createReading(isElsewhere ? { city: '', region, country, coordinates: null } : origin, false, town);
}

/** Keeps the typed words in the choice's text, in the first order that does not outweigh the added city. */
function createChoice(location: string, { city, region, country }: Locality, origin: Origin): LocationChoice {
  const label = formatToponymLabel({ city, region, country });
  const texts =
    createNameKey(location) === createNameKey(city) ? [] : [`${location}, ${label}`, `${label} (${location})`];
  const isUsable = (text: string) =>
    text.length <= MAX_LOCATION_LENGTH && findMentionedCity(new LocationText(text), origin)?.city === city;
  return { city, region, country, location: texts.find(isUsable) ?? label };
}

/** Reads the city of a job's typed location. Text that names none gets the city of `company`. */
export function resolveLocation(location: string, company: Address): ResolvedLocation {
  const text = new LocationText(location);
  const origin = createOrigin(company);
  const isRemote = isRemoteLocation(location);
  const reading = readCity(text, company, origin);
  const ambiguity = findAmbiguousTown(text, origin);
  if (!ambiguity) return { ...reading, isRemote, choices: [] };

  const { town, isLikely } = ambiguity;
  const cities = isLikely ? [town, origin] : [origin, town];
  const choices = cities.map((city) => createChoice(location.trim(), city, origin));
  return { ...createReading(isLikely ? town : origin, isLikely, reading.unlistedTown), isRemote, choices };
}

/** Returns the toponyms that a job seeker's `location` can mean, largest first. A state or country is not a toponym. */
export function findSearchToponyms(location: string): Toponym[] {
  const text = new LocationText(location);
  const zipCode = readZipCode(text, 'US');
  if (zipCode) return [{ ...zipCode, city: listMentionsNear(text, zipCode)[0]?.toponym.city ?? zipCode.city }];

  const isAreaName = ({ start, end }: ToponymMention) =>
    text.readAreas(start).length > 0 && text.readAreasAfter(end).every(({ region }) => !region);
  const mentions = listToponymMentions(text).filter(
    (mention) => !isAreaName(mention) || mention.toponym.zipCount >= MAJOR_CITY_ZIP_COUNT,
  );
  const [best] = mentions;
  return mentions
    .filter(({ start, end, evidence }) => start === best?.start && end === best.end && evidence === best.evidence)
    .map(({ toponym }) => toponym);
}
