import { findToponyms, type Toponym } from './gazetteer';
import { isGenericWord, type LocationText } from './location-text';
import { estimateMiles, isInArea, rankToponyms, type Area, type Origin } from './proximity';

const MAX_NAME_WORD_COUNT = 5;
const NEARBY_MILES = 60;
/** A US city of this size is recognized without its state from anywhere in the country. */
export const MAJOR_CITY_ZIP_COUNT = 8;

/** How firmly the text supports a toponym. */
const EVIDENCE = { nameOnly: 0, statedCountry: 1, statedRegion: 2, followingRegion: 3 };

export interface ToponymMention {
  toponym: Toponym;
  /** The name's range of tokens. */
  start: number;
  end: number;
  evidence: number;
}

function isNearby(toponym: Toponym, origin?: Origin): boolean {
  return origin !== undefined && estimateMiles(toponym, origin) <= NEARBY_MILES;
}

function getEvidence(toponym: Toponym, followingAreas: Area[], statedAreas: Area[]): number {
  const isToponymRegion = (area: Area) => area.region !== null && isInArea(toponym, area);
  if (followingAreas.some(isToponymRegion)) return EVIDENCE.followingRegion;
  if (statedAreas.some(isToponymRegion)) return EVIDENCE.statedRegion;
  const isCountryStated = [...followingAreas, ...statedAreas].some((area) => isInArea(toponym, area));
  return isCountryStated ? EVIDENCE.statedCountry : EVIDENCE.nameOnly;
}

/** Returns the toponyms that the tokens from `start` to `end` can name, likeliest first. */
function readMentions(text: LocationText, start: number, end: number, origin?: Origin): ToponymMention[] {
  const toponyms = findToponyms(text.getPhrase(start, end) ?? '');
  if (toponyms.length === 0) return [];
  const statedAreas = text.listStatedAreas();
  const followingAreas = text.readAreasAfter(end);
  const isWholeName = text.isNameStart(start) && text.isNameEnd(end);
  const isGenericName = text.tokens.slice(start, end).every(isGenericWord);
  const precedingRegions = text.isList() ? [] : statedAreas.filter(({ index, region }) => region && index < start);

  const isMentioned = (toponym: Toponym) => {
    if (followingAreas.some((area) => isInArea(toponym, area))) return !isGenericName || toponym.zipCount > 0;
    // Neither "Boulder, TX" nor "TX - Boulder" is the Boulder in Colorado.
    const areas = [...followingAreas, ...precedingRegions].filter(({ country }) => country === toponym.country);
    // A large city nearby is recognized beside any word: "Whole Foods Boulder", but not "Golden Triangle".
    const isName =
      isWholeName ||
      (isNearby(toponym, origin) && toponym.zipCount >= MAJOR_CITY_ZIP_COUNT && !text.isStreetOrCounty(end));
    return isName && !isGenericName && (areas.length === 0 || areas.some((area) => isInArea(toponym, area)));
  };
  return rankToponyms(toponyms.filter(isMentioned), origin).map((toponym) => ({
    toponym,
    start,
    end,
    evidence: getEvidence(toponym, followingAreas, statedAreas),
  }));
}

/** Nearly every word is a town somewhere, so "Belmar" alone is not taken for the one in New Jersey. */
function isPlausible({ toponym, evidence }: ToponymMention, origin: Origin): boolean {
  if (evidence >= EVIDENCE.statedRegion || isNearby(toponym, origin)) return true;
  if (toponym.country !== origin.country) return evidence === EVIDENCE.statedCountry;
  if (toponym.country !== 'US' || toponym.zipCount >= MAJOR_CITY_ZIP_COUNT) return true;
  return isInArea(toponym, origin) && toponym.zipCount > 0;
}

/** In Denver, "6th & Santa Fe" is an intersection. */
function isCrossStreet(text: LocationText, { toponym, start, end, evidence }: ToponymMention, origin: Origin): boolean {
  return evidence === EVIDENCE.nameOnly && !isNearby(toponym, origin) && text.isPairedName(start, end);
}

/** Chooses among mentions of different words of `text`. */
function chooseMention(text: LocationText, mentions: ToponymMention[], origin?: Origin): ToponymMention | undefined {
  const isList = text.isList();
  const rankDistance = ({ toponym }: ToponymMention) => Number(!isNearby(toponym, origin));
  // In "Cherry Creek, Boulder", the toponym with ZIP codes of its own is the city.
  const rankKind = ({ toponym }: ToponymMention) => Number(toponym.country === 'US' && toponym.zipCount === 0);
  // In "Denver Biscuit Company, Golden", the name that stands alone is the city.
  const rankPartialName = ({ start, end, evidence }: ToponymMention) =>
    Number(evidence !== EVIDENCE.followingRegion && !(text.isNameStart(start) && text.isNameEnd(end)));
  return mentions.toSorted(
    (first, second) =>
      Number(text.isLandmark(first.start)) - Number(text.isLandmark(second.start)) ||
      rankPartialName(first) - rankPartialName(second) ||
      (isList ? first.start - second.start : 0) ||
      second.evidence - first.evidence ||
      rankDistance(first) - rankDistance(second) ||
      rankKind(first) - rankKind(second) ||
      first.start - second.start,
  )[0];
}

/** Returns the toponyms that `text` can mean to someone at `origin`, likeliest first. */
export function listToponymMentions(text: LocationText, origin?: Origin): ToponymMention[] {
  const allMentions: ToponymMention[] = [];
  for (const start of text.tokens.keys()) {
    for (let end = start + MAX_NAME_WORD_COUNT; end > start; end -= 1)
      allMentions.push(...readMentions(text, start, end, origin));
  }
  const mentions = allMentions
    .filter((mention) => !origin || isPlausible(mention, origin))
    .sort((first, second) => second.evidence - first.evidence);

  // "North Miami" hides "Miami", and the likeliest Springfield hides the others.
  const distinctMentions = mentions.filter(
    (mention) => mention === mentions.find(({ start, end }) => start <= mention.start && end >= mention.end),
  );
  const bestMention = chooseMention(text, distinctMentions, origin);
  if (!bestMention) return [];
  if (origin && distinctMentions.length === 1 && isCrossStreet(text, bestMention, origin)) return [];
  return [bestMention, ...mentions.filter((mention) => mention !== bestMention)];
}

/** A neighborhood stands for its city, unless it is written as a city is: with the state, and without that city. */
export function getMentionedCity([mention, ...otherMentions]: ToponymMention[]): Toponym | undefined {
  if (!mention?.toponym.postalCity) return mention?.toponym;
  const { toponym, evidence } = mention;
  const isCityNamed = otherMentions.some((other) => other.toponym.city === toponym.postalCity);
  if (evidence === EVIDENCE.followingRegion && !isCityNamed) return toponym;
  return rankToponyms(findToponyms(toponym.postalCity ?? '').filter((city) => isInArea(city, toponym)))[0];
}
