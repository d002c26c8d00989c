import type { Locality } from '@hirebell/contracts/location';

import { createNameKey } from '../../../assets/name-key.js';
import { findToponyms, findZipCode, type Toponym } from './gazetteer';
import { LocationText } from './location-text';
import { findAddressCity, isInArea, measureMiles, type Address } from './proximity';

/** A ZIP code this close to a town's center can belong to it under another postal name. */
const MAX_TOWN_RADIUS_MILES = 6;

/** Splits "Denver, CO", "Denver Colorado" or "Denver 80202", but not "Port Washington". */
function splitCityField({ city, country }: Address): { city: string; region?: string | null } {
  if (findToponyms(city).some((toponym) => toponym.country === country) && !city.includes(',')) return { city };
  const text = new LocationText(city);
  for (let index = 1; index < text.tokens.length; index += 1) {
    const area = text.readAreas(index).find((match) => match.country === country);
    const name = text.readNameBefore(index);
    if (area && name) return { city: name, region: area.region };
  }
  return { city: (text.findPostcode() && text.readNameBefore(text.tokens.length)) || city };
}

function isCityZipCode(address: Address, zipCode: Toponym): boolean {
  if (!isInArea(zipCode, address)) return false;
  const city = findAddressCity(address, zipCode.coordinates);
  return (
    !city || city.city === zipCode.city || measureMiles(city.coordinates, zipCode.coordinates) <= MAX_TOWN_RADIUS_MILES
  );
}

/**
 * Returns the city and region to store for a company. A value that differs from `previous` is taken as typed. One that
 * is missing or unchanged follows a new ZIP code, because a form sends the old city and state along with it.
 */
export function resolveCompanyAddress(address: Address, previous?: Address): Pick<Locality, 'city' | 'region'> {
  const isChanged = (name: keyof Address) => address[name] !== (previous?.[name] ?? null);
  const zipCode = isChanged('postcode') && address.country === 'US' ? findZipCode(address.postcode ?? '') : undefined;
  const typedCity = splitCityField(address);
  const region = isChanged('region')
    ? (typedCity.region ?? address.region)
    : ((isChanged('city') ? typedCity.region : undefined) ?? zipCode?.region ?? typedCity.region ?? address.region);

  const typedAddress = { ...address, city: typedCity.city, region: typedCity.region ?? previous?.region ?? null };
  if (zipCode && !isChanged('city') && !isCityZipCode(typedAddress, zipCode)) return { city: zipCode.city, region };
  const listedName = isChanged('city') ? findAddressCity({ ...typedAddress, region })?.city : undefined;
  // The gazetteer's spelling replaces "denver", but its English name does not replace "Roma".
  const isSameName = listedName && createNameKey(listedName) === createNameKey(typedCity.city);
  return { city: isSameName ? listedName : typedCity.city, region };
}
