// Text without a state or a ZIP code that can mean either another town or somewhere in the company's own city.

import { findToponyms, type Toponym } from './gazetteer';
import type { LocationText } from './location-text';
import { isNeighborhood } from './neighborhoods';
import { estimateMiles, isInArea, rankToponyms, type Origin } from './proximity';

/** The company knows the towns within this distance, and would not use one's name for something else. */
const LOCAL_MILES = 40;
/** A town of this size is known throughout its state, and a metropolis throughout the country. */
const LARGE_TOWN_ZIP_COUNT = 3;
const METROPOLIS_ZIP_COUNT = 40;
/** Unlike "Golden", such a name is not also an ordinary word. */
const DISTINCTIVE_NAME = / |(?:wood|ville|ton|field|mont|dale|burg|boro|ford|port)$/;

export interface AmbiguousTown {
  town: Toponym;
  /** Whether the town is likelier than the company's city. */
  isLikely: boolean;
}

/** Returns undefined when the name of `town` can mean nothing else to someone at `origin`. */
export function assessNamedTown(town: Toponym, origin: Origin): AmbiguousTown | undefined {
  if (isNeighborhood(town.city, origin)) return { town, isLikely: false };
  const isKnown =
    estimateMiles(town, origin) <= LOCAL_MILES ||
    town.zipCount >= (isInArea(town, origin) ? LARGE_TOWN_ZIP_COUNT : METROPOLIS_ZIP_COUNT);
  return isKnown ? undefined : { town, isLikely: true };
}

/** Returns the local town whose name starts a longer name, as in "Lakewood Belmar" and "Golden Corral". */
export function findLeadingTown(text: LocationText, origin: Origin): AmbiguousTown | undefined {
  for (const end of [2, 1]) {
    const localTowns = findToponyms(text.getPhrase(0, end) ?? '').filter(
      (toponym) => !toponym.postalCity && estimateMiles(toponym, origin) <= LOCAL_MILES,
    );
    const [town] = rankToponyms(localTowns, origin);
    if (!town) continue;
    const isOtherName = text.isStreetOrCounty(end) || text.isDistrictSuffix(end);
    return isOtherName ? undefined : { town, isLikely: DISTINCTIVE_NAME.test(town.city) };
  }
  return undefined;
}
