// Reads the file that server/assets/generate-gazetteer.js writes: one line per name or ZIP code, sorted by key.
// It is searched as bytes, because parsed objects would take ten times its 10 MB.

import { readFileSync } from 'node:fs';

import type { Coordinates, Locality } from '@hirebell/contracts/location';
import { findRegion } from '@hirebell/contracts/regions';
import { normalizeParserInput } from '@hirebell/contracts/text';

import { createNameKey } from '../../../assets/name-key.js';
import { resolveAssetPath } from '../../platform/assets/asset-files';

export interface Toponym extends Locality {
  coordinates: Coordinates;
  /** The number of ZIP codes, which stands for the population that the data lacks. 0 outside the US. */
  zipCount: number;
  /** For a neighborhood, the city that it is part of. */
  postalCity?: string;
}

const content = readFileSync(resolveAssetPath('gazetteer/places.tsv'));

function readLine(offset: number) {
  const start = offset === 0 ? 0 : content.lastIndexOf('\n', offset - 1) + 1;
  const end = content.indexOf('\n', start);
  return { start, nextStart: end + 1, text: content.toString('utf8', start, end) };
}

/** Returns the offset of the first line that does not sort before `prefix`. */
function findLowerBound(prefix: string): number {
  let [low, high] = [0, content.length];
  while (low < high) {
    const line = readLine((low + high) >> 1);
    if (line.text < prefix) low = line.nextStart;
    else high = line.start;
  }
  return low;
}

function parseToponym(line: string): Toponym {
  const [, city = '', region = '', country = '', latitude, longitude, zipCount, postalCity] = line.split('\t');
  return {
    city,
    region: country === 'US' ? region : (findRegion({ region, country })?.code ?? null),
    country,
    coordinates: { latitude: Number(latitude), longitude: Number(longitude) },
    zipCount: Number(zipCount),
    postalCity: postalCity || undefined,
  };
}

function readToponyms(linePrefix: string): Toponym[] {
  const text = content.toString('utf8', findLowerBound(linePrefix), findLowerBound(`${linePrefix}\uffff`));
  return text.split('\n').slice(0, -1).map(parseToponym);
}

/** A key without a letter is a ZIP code's. */
function readNamedToponyms(name: string, keySuffix: string): Toponym[] {
  const key = createNameKey(name);
  return /\D/.test(key) ? readToponyms(key + keySuffix) : [];
}

export function findToponyms(name: string): Toponym[] {
  return readNamedToponyms(name, '\t');
}

export function findToponymsByPrefix(namePrefix: string): Toponym[] {
  return readNamedToponyms(namePrefix, '');
}

/** Returns the postal city of a ZIP or ZIP+4 code, with the coordinates of the code's own area. */
export function findZipCode(postcode: string): Toponym | undefined {
  const zipCode = /^(\d{5})(?:[- ]?\d{4})?$/.exec(normalizeParserInput(postcode).trim())?.[1];
  return zipCode ? readToponyms(`${zipCode}\t`)[0] : undefined;
}
