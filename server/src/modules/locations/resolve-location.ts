import { isRemoteLocation, type Locality, type ResolvedLocation } from '@hirebell/contracts/location';
import { truncateText } from '@hirebell/contracts/text';

import { findZipCode, type Toponym } from './gazetteer';
import { LocationText } from './location-text';
import { createNameKey } from '../../../assets/name-key.js';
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

function findNamedCity(text: LocationText, company: Address, origin: Origin): Origin | undefined {
  const zipCode = readZipCode(text, origin.country);
  if (zipCode) {
    const isCompanyZipCode = text.findPostcode() === company.postcode;
    return getMentionedCity(listMentionsNear(text, zipCode)) ?? (isCompanyZipCode ? origin : findAddressCity(zipCode));
  }
  // In Seattle, "Washington" alone is the state.
  const isOriginState = ({ toponym, start, evidence }: ToponymMention) =>
    !evidence && !isInArea(toponym, origin) && text.readAreas(start).some((area) => isInArea(origin, area));
  return getMentionedCity(listToponymMentions(text, origin).filter((mention) => !isOriginState(mention)));
}

function formatTownName(name: string): string {
  const isLowerCase = name === name.toLowerCase();
  return truncateText(
    isLowerCase ? name.replace(/(?:^| )\p{L}/gu, (start) => start.toUpperCase()) : name,
    MAX_CITY_LENGTH,
  );
}

/** Reads the city of a job's typed location. Text that names none gets the city of `company`. */
export function resolveLocation(location: string, company: Address): ResolvedLocation {
  const text = new LocationText(location);
  const statedAreas = text.listStatedAreas();
  const origin = createOrigin(company);
  const createResult = ({ city, region, country, coordinates }: Origin, isFound: boolean, town?: Locality) => ({
    city,
    region,
    country,
    coordinates,
    isRemote: isRemoteLocation(location),
    isFound,
    unlistedTown: town ?? null,
  });

  const namedCity = findNamedCity(text, company, origin);
  const area = statedAreas.findLast(({ region, country }) => region && country === origin.country) ?? statedAreas[0];
  const { region, country } = area && !isInArea(origin, area) ? area : origin;
  const townName = text.readNameBefore(area?.index ?? text.tokens.length);
  const town = townName ? { city: formatTownName(townName), region, country } : undefined;

  if (namedCity && isOriginCity(namedCity, origin))
    return createResult({ ...origin, region: namedCity.region ?? origin.region }, true);
  // The company's own town counts even if the gazetteer lacks it, or lists it as a neighborhood.
  const isOnlyName = !namedCity || townName === text.getPhrase(0, townName?.split(' ').length ?? 0);
  if (town && isOnlyName && isOriginCity(town, origin)) return createResult(origin, true);
  if (namedCity) return createResult(namedCity, true);
  // The company's city would be wrong for "Smallville, TX".
  const isElsewhere = !isInArea(origin, { region, country });
  return createResult(isElsewhere ? { city: '', region, country, coordinates: null } : origin, false, town);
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
