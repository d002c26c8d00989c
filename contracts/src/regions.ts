import { normalizeSearchText } from './text';

export interface Region {
  code: string;
  name: string;
  country: string;
}

/** Postal abbreviations, for the countries whose addresses use them. */
const REGION_LISTS = {
  US: `AL Alabama, AK Alaska, AZ Arizona, AR Arkansas, CA California, CO Colorado, CT Connecticut, DE Delaware,
    DC District of Columbia, FL Florida, GA Georgia, HI Hawaii, ID Idaho, IL Illinois, IN Indiana, IA Iowa, KS Kansas,
    KY Kentucky, LA Louisiana, ME Maine, MD Maryland, MA Massachusetts, MI Michigan, MN Minnesota, MS Mississippi,
    MO Missouri, MT Montana, NE Nebraska, NV Nevada, NH New Hampshire, NJ New Jersey, NM New Mexico, NY New York,
    NC North Carolina, ND North Dakota, OH Ohio, OK Oklahoma, OR Oregon, PA Pennsylvania, PR Puerto Rico,
    RI Rhode Island, SC South Carolina, SD South Dakota, TN Tennessee, TX Texas, UT Utah, VT Vermont, VA Virginia,
    WA Washington, WV West Virginia, WI Wisconsin, WY Wyoming`,
  CA: `AB Alberta, BC British Columbia, MB Manitoba, NB New Brunswick, NL Newfoundland and Labrador, NS Nova Scotia,
    NT Northwest Territories, NU Nunavut, ON Ontario, PE Prince Edward Island, QC Quebec, SK Saskatchewan, YT Yukon`,
  AU: `ACT Australian Capital Territory, NSW New South Wales, NT Northern Territory, QLD Queensland,
    SA South Australia, TAS Tasmania, VIC Victoria, WA Western Australia`,
};

/** The abbreviations of newspapers and older addresses, such as "Calif.". */
const US_REGION_ALIASES = new Map(
  Object.entries({
    ariz: 'az',
    calif: 'ca',
    colo: 'co',
    conn: 'ct',
    fla: 'fl',
    ill: 'il',
    mass: 'ma',
    mich: 'mi',
    minn: 'mn',
    okla: 'ok',
    penn: 'pa',
    tenn: 'tn',
    tex: 'tx',
    wis: 'wi',
  }),
);

const REGIONS: Region[] = Object.entries(REGION_LISTS).flatMap(([country, list]) =>
  list.split(/,\s+/).map((entry) => {
    const spaceIndex = entry.indexOf(' ');
    return { code: entry.slice(0, spaceIndex), name: entry.slice(spaceIndex + 1), country };
  }),
);

const REGIONS_BY_KEY = new Map<string, Region[]>();
for (const region of REGIONS) {
  for (const key of [region.code, region.code.toLowerCase(), region.name.toLowerCase()])
    REGIONS_BY_KEY.set(key, [...(REGIONS_BY_KEY.get(key) ?? []), region]);
}

/** Returns the regions with this abbreviation or name. "WA" matches one in the US and one in Australia. */
export function findRegions(text: string): Region[] {
  const key = REGIONS_BY_KEY.has(text) ? text : normalizeSearchText(text).replaceAll('.', '');
  return REGIONS_BY_KEY.get(US_REGION_ALIASES.get(key) ?? key) ?? [];
}

/** Looks up a region that may be stored as "CO" or as "Colorado". */
export function findRegion({ region, country }: { region: string | null; country: string }): Region | undefined {
  return region ? findRegions(region).find((match) => match.country === country) : undefined;
}
