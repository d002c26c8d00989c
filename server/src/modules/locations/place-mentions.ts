import { findPlaces, type Place } from './gazetteer';
import { isGenericWord, type LocationText } from './location-text';
import { estimateMiles, isInArea, rankPlaces, type Area, type Origin } from './proximity';

const MAX_NAME_WORD_COUNT = 5;
const NEARBY_MILES = 60;
/** A US city of this size is recognized without its state from anywhere in the country. */
export const MAJOR_CITY_ZIP_COUNT = 8;

/** How firmly the text supports a place. */
const EVIDENCE = { nameOnly: 0, statedCountry: 1, statedRegion: 2, followingRegion: 3 };

export interface PlaceMention {
  place: Place;
  /** The name's range of tokens. */
  start: number;
  end: number;
  evidence: number;
}

function getEvidence(place: Place, followingAreas: Area[], statedAreas: Area[]): number {
  const isPlaceRegion = (area: Area) => area.region !== null && isInArea(place, area);
  if (followingAreas.some(isPlaceRegion)) return EVIDENCE.followingRegion;
  if (statedAreas.some(isPlaceRegion)) return EVIDENCE.statedRegion;
  const isCountryStated = [...followingAreas, ...statedAreas].some((area) => isInArea(place, area));
  return isCountryStated ? EVIDENCE.statedCountry : EVIDENCE.nameOnly;
}

/** Returns the places that the tokens from `start` to `end` can name, likeliest first. */
function readMentions(text: LocationText, start: number, end: number, origin?: Origin): PlaceMention[] {
  const places = findPlaces(text.getPhrase(start, end) ?? '');
  if (places.length === 0) return [];
  const statedAreas = text.listStatedAreas();
  const followingAreas = text.readAreasAfter(end);
  const isWholeName = text.isNameStart(start) && text.isNameEnd(end);
  const isGenericName = text.tokens.slice(start, end).every(isGenericWord);
  const precedingRegions = text.isList() ? [] : statedAreas.filter(({ index, region }) => region && index < start);

  const isMentioned = (place: Place) => {
    if (followingAreas.some((area) => isInArea(place, area))) return !isGenericName || place.zipCount > 0;
    // Neither "Boulder, TX" nor "TX - Boulder" is the Boulder in Colorado.
    const areas = [...followingAreas, ...precedingRegions].filter(({ country }) => country === place.country);
    return isWholeName && !isGenericName && (areas.length === 0 || areas.some((area) => isInArea(place, area)));
  };
  return rankPlaces(places.filter(isMentioned), origin).map((place) => ({
    place,
    start,
    end,
    evidence: getEvidence(place, followingAreas, statedAreas),
  }));
}

/** Nearly every word is a town somewhere, so "Belmar" alone is not taken for the one in New Jersey. */
function isPlausible({ place, evidence }: PlaceMention, origin: Origin): boolean {
  if (evidence >= EVIDENCE.statedRegion || estimateMiles(place, origin) <= NEARBY_MILES) return true;
  if (place.country !== origin.country) return evidence === EVIDENCE.statedCountry;
  if (place.country !== 'US' || place.zipCount >= MAJOR_CITY_ZIP_COUNT) return true;
  return isInArea(place, origin) && !place.postalCity;
}

/** Chooses among mentions of different words of `text`. */
function chooseMention(text: LocationText, mentions: PlaceMention[], origin?: Origin): PlaceMention | undefined {
  const isList = text.isList();
  const rankDistance = ({ place }: PlaceMention) => Number(!origin || estimateMiles(place, origin) > NEARBY_MILES);
  // In "Cherry Creek, Boulder", the place with ZIP codes of its own is the city.
  const rankKind = ({ place }: PlaceMention) => Number(place.country === 'US' && place.zipCount === 0);
  return mentions.toSorted(
    (first, second) =>
      Number(text.isLandmark(first.start)) - Number(text.isLandmark(second.start)) ||
      (isList ? first.start - second.start : 0) ||
      second.evidence - first.evidence ||
      rankDistance(first) - rankDistance(second) ||
      rankKind(first) - rankKind(second) ||
      first.start - second.start,
  )[0];
}

/** Returns the places that `text` can mean to someone at `origin`, likeliest first. */
export function listPlaceMentions(text: LocationText, origin?: Origin): PlaceMention[] {
  const allMentions: PlaceMention[] = [];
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
  return bestMention ? [bestMention, ...mentions.filter((mention) => mention !== bestMention)] : [];
}

/** A neighborhood stands for its city, unless it is written as a city is: with the state, and without that city. */
export function getMentionedCity([mention, ...otherMentions]: PlaceMention[]): Place | undefined {
  if (!mention?.place.postalCity) return mention?.place;
  const { place, evidence } = mention;
  const isCityNamed = otherMentions.some((other) => other.place.city === place.postalCity);
  if (evidence === EVIDENCE.followingRegion && !isCityNamed) return place;
  return rankPlaces(findPlaces(place.postalCity ?? '').filter((city) => isInArea(city, place)))[0];
}
