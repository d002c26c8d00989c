import type { Locality } from '@hirebell/contracts/location';

import { createNameKey } from '../../../assets/name-key.js';

/** Well-known neighborhoods that the gazetteer lacks, and whose names would be read as towns elsewhere. */
const NEIGHBORHOODS_BY_CITY: Record<string, string[]> = {
  'Atlanta, GA': ['Buckhead', 'Lenox'],
  'Austin, TX': ['Clarksville', 'Riverside'],
  'Baltimore, MD': ['Canton', 'Hamilton', 'Mount Vernon', 'Riverside'],
  'Bronx, NY': ['Belmont', 'Riverdale'],
  'Brooklyn, NY': ['Kensington', 'Red Hook'],
  'Charlotte, NC': ['Providence'],
  'Chicago, IL': ['Austin', 'Oakland'],
  'Dallas, TX': ['Henderson'],
  'Denver, CO': ['Berkeley', 'Whittier'],
  'Houston, TX': ['Spring Branch'],
  'Los Angeles, CA': ['Atwater', 'Del Rey', 'Fairfax', 'Marina'],
  'Miami, FL': ['Edgewater'],
  'Minneapolis, MN': ['Holland', 'Whittier'],
  'Nashville, TN': ['Germantown', 'Hillsboro', 'Inglewood'],
  'New York, NY': ['Belmont', 'Chelsea', 'Clinton', 'Inwood', 'Kensington', 'Red Hook', 'Riverdale', 'Yorkville'],
  'Oakland, CA': ['Lakeshore', 'Montclair'],
  'Philadelphia, PA': ['Mantua', 'Richmond', 'Tioga'],
  'Phoenix, AZ': ['Roosevelt'],
  'Pittsburgh, PA': ['Arlington', 'Knoxville', 'Lawrenceville', 'Manchester', 'Oakland', 'Shadyside'],
  'Portland, OR': ['Brooklyn', 'Hollywood', 'Richmond'],
  'Sacramento, CA': ['Oak Park', 'Woodlake'],
  'San Antonio, TX': ['Woodlawn'],
  'San Diego, CA': ['Carmel Valley', 'Marina', 'Mission Hills', 'Oak Park'],
  'San Francisco, CA': [
    'Bayview',
    'Fillmore',
    'Forest Hill',
    'Lakeshore',
    'Lakeside',
    'Marina',
    'Portola',
    'Potrero',
    'Richmond',
    'Twin Peaks',
  ],
  'Seattle, WA': ['Bryant', 'Rainier', 'Roosevelt'],
  'St. Louis, MO': ['Dutchtown'],
  'Washington, DC': ['Edgewood'],
};

const neighborhoodKeys = new Set(
  Object.entries(NEIGHBORHOODS_BY_CITY).flatMap(([city, names]) =>
    names.map((name) => createNameKey(`${name} ${city}`)),
  ),
);

export function isNeighborhood(name: string, { city, region }: Locality): boolean {
  return neighborhoodKeys.has(createNameKey(`${name} ${city} ${region}`));
}
