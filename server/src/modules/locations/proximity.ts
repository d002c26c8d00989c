import type { Coordinates, Locality } from '@hirebell/contracts/location';
import { findRegion } from '@hirebell/contracts/regions';

import { findToponyms, findZipCode, type Toponym } from './gazetteer';

const MILES_PER_DEGREE = 69.09;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** A country, or one of its regions. */
export type Area = Pick<Locality, 'region' | 'country'>;

/** Where the person who typed a name is. */
export interface Origin extends Locality {
  coordinates: Coordinates | null;
}

export interface Address extends Locality {
  postcode?: string | null;
}

function getMilesPerLongitudeDegree(latitude: number): number {
  return MILES_PER_DEGREE * Math.cos(latitude * RADIANS_PER_DEGREE);
}

/** The equirectangular approximation, which is within 0.1% at commuting distances. */
export function measureMiles(first: Coordinates, second: Coordinates): number {
  return Math.hypot(
    (first.latitude - second.latitude) * MILES_PER_DEGREE,
    (first.longitude - second.longitude) * getMilesPerLongitudeDegree((first.latitude + second.latitude) / 2),
  );
}

export function getBoundingBox({ latitude, longitude }: Coordinates, radiusMiles: number) {
  const latitudeSpan = radiusMiles / MILES_PER_DEGREE;
  const longitudeSpan = radiusMiles / getMilesPerLongitudeDegree(latitude);
  return {
    south: latitude - latitudeSpan,
    north: latitude + latitudeSpan,
    west: longitude - longitudeSpan,
    east: longitude + longitudeSpan,
  };
}

/** A region that is not a listed one, such as "West Yorkshire", does not narrow its country. */
export function isInArea(toponym: Area, area: Area): boolean {
  if (toponym.country !== area.country) return false;
  const [toponymRegion, areaRegion] = [findRegion(toponym), findRegion(area)];
  return !toponymRegion || !areaRegion || toponymRegion === areaRegion;
}

export function estimateMiles(toponym: Toponym, origin: Origin): number {
  if (origin.coordinates) return measureMiles(toponym.coordinates, origin.coordinates);
  return isInArea(toponym, origin) ? 100 : toponym.country === origin.country ? 1000 : 10_000;
}

/** Sorts by size over squared distance: in Denver, Louisville is the suburb, but Austin is the one in Texas. */
export function rankToponyms(toponyms: Toponym[], origin?: Origin): Toponym[] {
  const getScore = (toponym: Toponym) =>
    (toponym.zipCount + (toponym.postalCity ? 0.1 : 1)) / (origin ? (estimateMiles(toponym, origin) + 20) ** 2 : 1);
  return toponyms
    .map((toponym) => ({ toponym, score: getScore(toponym) }))
    .sort((first, second) => second.score - first.score)
    .map(({ toponym }) => toponym);
}

function findAddressZipCode(address: Address): Toponym | undefined {
  const zipCode = findZipCode(address.postcode ?? '');
  return zipCode && isInArea(zipCode, address) ? zipCode : undefined;
}

/** Of several towns of one name, returns the one nearest to the ZIP code, or else to `nearCoordinates`. */
export function findAddressCity(address: Address, nearCoordinates: Coordinates | null = null): Toponym | undefined {
  const toponyms = findToponyms(address.city).filter((toponym) => isInArea(toponym, address));
  return rankToponyms(toponyms, {
    ...address,
    coordinates: findAddressZipCode(address)?.coordinates ?? nearCoordinates,
  })[0];
}

/** Returns the coordinates of the city, or of the ZIP code for a town that the gazetteer lacks. */
export function locateAddress(address: Address, nearCoordinates?: Coordinates | null): Coordinates | null {
  return (findAddressCity(address, nearCoordinates) ?? findAddressZipCode(address))?.coordinates ?? null;
}

export function createOrigin(address: Address): Origin {
  const region = address.region ?? findAddressZipCode(address)?.region ?? null;
  return { city: address.city, region, country: address.country, coordinates: locateAddress({ ...address, region }) };
}
