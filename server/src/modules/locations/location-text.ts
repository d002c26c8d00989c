// The grammar of a typed location. Which words are a city is left to the gazetteer.

import { findCountryCode, findCountryName } from '@hirebell/contracts/countries';
import { findRegions } from '@hirebell/contracts/regions';
import { normalizeParserInput } from '@hirebell/contracts/text';

import type { Area } from './proximity';

const MAX_TOKEN_COUNT = 32;
const MAX_AREA_WORD_COUNT = 4;

const POSTCODE = String.raw`\d{4,6}(?:-\d{4})?|[A-Z]\d[A-Z] ?\d[A-Z]\d|[A-Z]{1,2}\d[A-Z\d]? ?\d[A-Z]{2}`;
const POSTCODE_TOKEN = new RegExp(`^(?:${POSTCODE})$`, 'i');
const TOKEN_PATTERN = new RegExp(
  String.raw`(?:${POSTCODE})\b|#?[\p{L}\d][\p{L}\p{M}\d'’‘ʻ.]*|[,;:()[\]/|•·&@–—]|(?<=\s)-|-(?=\s)`,
  'giu',
);

function createWordTest(words: string): (token?: string) => boolean {
  const pattern = new RegExp(`^(?:${words.trim().split(/\s+/).join('|')})\\.?$`, 'i');
  return (token = '') => pattern.test(token);
}

const isPostcode = (token = '') => POSTCODE_TOKEN.test(token);
const isPunctuation = (token?: string) => token === undefined || !/[\p{L}\d]/u.test(token);
const isConnector = createWordTest('or and in at of on near to from outside');
const isListConnector = createWordTest('or and & /');
const isCrossingConnector = createWordTest('and &');
const isLandmarkPreposition = createWordTest('near to from outside');
const isStreetSuffix = createWordTest(`st street ave avenue rd road blvd boulevard dr drive ln lane way pkwy parkway
  hwy highway ct court pl plaza mall broadway`);
const isDistrictWord = createWordTest(`park square heights hills? creek lakes? valley triangle village gate point
  river beach bay gardens? yards?`);
const isUnitWord = createWordTest('suite ste unit store box room apt');
/** Words that stand beside a city without changing which one it is. */
export const isGenericWord = createWordTest(`the our all greater metro metropolitan area region city downtown uptown
  midtown central center centre (north|south)?(east|west)(ern)? (north|south)(ern)? [ns][ew]? [ew] side shore suburbs?
  surrounding main stores? shop cafe restaurant office branch campus warehouse hq locations? various multiple remote
  remotely fully only hybrid onsite site person based anywhere work home wfh olde? town airport kitchen bakery salon clinic`);

export interface StatedArea extends Area {
  /** The index of its first token. */
  index: number;
}

export class LocationText {
  readonly tokens: string[];
  private readonly areasByIndex: Area[][] = [];

  constructor(text: string) {
    this.tokens = normalizeParserInput(text).match(TOKEN_PATTERN)?.slice(0, MAX_TOKEN_COUNT) ?? [];
  }

  /** Returns undefined when the range crosses punctuation or the end of the text. */
  getPhrase(start: number, end: number): string | undefined {
    const words = this.tokens.slice(start, end);
    return end > this.tokens.length || words.some(isPunctuation) ? undefined : words.join(' ');
  }

  /** Whether a name can start at `index`: "downtown Boulder" and "900 Pearl St Boulder", but not "Big Boulder". */
  isNameStart(index: number): boolean {
    const previousToken = this.tokens[index - 1];
    if (isGenericWord(previousToken)) return this.isNameStart(index - 1);
    if (isPunctuation(previousToken) || isConnector(previousToken)) return true;
    return /\d/.test(previousToken ?? '') || (isStreetSuffix(previousToken) && !isPunctuation(this.tokens[index - 2]));
  }

  /** Whether a name can end before `index`: "Golden store", but not "Golden Triangle" or "Boulder Ave". */
  isNameEnd(index: number): boolean {
    const token = this.tokens[index];
    if (isGenericWord(token) || isPostcode(token) || token?.startsWith('#')) return this.isNameEnd(index + 1);
    return isPunctuation(token) || isConnector(token);
  }

  /** Whether the name that ends before `index` is a street's or a county's, as in "Boulder Ave". */
  isStreetOrCounty(index: number): boolean {
    return isStreetSuffix(this.tokens[index]) || this.tokens[index]?.toLowerCase() === 'county';
  }

  /** Whether the word at `index` makes a district of the name before it, as in "Golden Triangle". */
  isDistrictSuffix(index: number): boolean {
    return isDistrictWord(this.tokens[index]);
  }

  /** Whether the name from `start` to `end` is joined to another name, as the streets in "Colfax and Madison" are. */
  isPairedName(start: number, end: number): boolean {
    const isPair = (connector?: string, word?: string) => isCrossingConnector(connector) && !isGenericWord(word);
    return isPair(this.tokens[start - 1], this.tokens[start - 2]) || isPair(this.tokens[end], this.tokens[end + 1]);
  }

  /** Whether the name at `index` is only a landmark, as in "Lakewood (near Denver)". */
  isLandmark(index: number): boolean {
    return isLandmarkPreposition(this.tokens.slice(0, index).findLast((token) => !isGenericWord(token)));
  }

  /** Whether the text lists alternatives, as in "Aurora, Golden, and Lakewood". */
  isList(): boolean {
    return this.tokens.some((token, index) => isListConnector(token) && this.readAreas(index).length === 0);
  }

  /** Returns the regions and countries that the words at `index` can name. "CA" is California or Canada. */
  readAreas(index: number): Area[] {
    return (this.areasByIndex[index] ??= this.parseAreas(index));
  }

  private parseAreas(index: number): Area[] {
    for (let end = index + MAX_AREA_WORD_COUNT; end > index; end -= 1) {
      const phrase = this.getPhrase(index, end);
      if (!phrase) continue;
      const country = findCountryCode(phrase) ?? (findCountryName(phrase) && phrase);
      const areas: Area[] = findRegions(phrase).map((region) => ({ region: region.code, country: region.country }));
      if (country) areas.push({ region: null, country });
      if (areas.length === 0) continue;
      const nextToken = this.tokens[end];
      // In "Portland or remote", "or" is not Oregon, and "in:" is not Indiana.
      const endsAddress = (isPunctuation(nextToken) && nextToken !== ':') || isPostcode(nextToken);
      const isComplete = isConnector(phrase) ? endsAddress : this.isNameEnd(end);
      if (isComplete || this.readAreas(end).some((area) => !area.region)) return areas;
    }
    return [];
  }

  /** Returns the areas that follow the name that ends before `index`. */
  readAreasAfter(index: number): Area[] {
    const isSkipped = (token: string) => isPostcode(token) || (isPunctuation(token) && !isListConnector(token));
    const areaIndex = this.tokens.findIndex((token, tokenIndex) => tokenIndex >= index && !isSkipped(token));
    return areaIndex < 0 ? [] : this.readAreas(areaIndex);
  }

  /** Returns each area that stands alone or in capitals, so not the "Co" of "Larkspur Coffee Co". */
  listStatedAreas(): StatedArea[] {
    return this.tokens.flatMap((token, index) =>
      this.isNameStart(index) || token === token.toUpperCase()
        ? this.readAreas(index).map((area) => ({ ...area, index }))
        : [],
    );
  }

  /** Returns the words between the previous punctuation and `end`, unless they are generic or a street address. */
  readNameBefore(end: number): string | undefined {
    const isNameWord = (token: string) => !isPunctuation(token) && !isPostcode(token);
    const lastIndex = this.tokens.slice(0, end).findLastIndex(isNameWord);
    const firstIndex = this.tokens.slice(0, lastIndex + 1).findLastIndex(isPunctuation) + 1;
    const words = this.tokens.slice(firstIndex, lastIndex + 1);
    const name = words.join(' ');
    return /\d/.test(name) || words.every((word) => isGenericWord(word) || isConnector(word)) ? undefined : name;
  }

  /** A house number or a unit, as in "Suite 1200", is not a postcode. */
  findPostcode(): string | undefined {
    const isAddressEnd = (index: number) =>
      isPunctuation(this.tokens[index]) || this.readAreas(index).some((area) => !area.region);
    return this.tokens
      .findLast((token, index) => isPostcode(token) && !isUnitWord(this.tokens[index - 1]) && isAddressEnd(index + 1))
      ?.toUpperCase();
  }
}

export function findPostcode(location: string): string | undefined {
  return new LocationText(location).findPostcode();
}
