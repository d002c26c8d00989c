import type { Locality } from '@hirebell/contracts/location';
import { findRegion } from '@hirebell/contracts/regions';
import { normalizeSearchText } from '@hirebell/contracts/text';

import { findPostcode } from '../locations';

/** The columns that getJobPostcode() reads, in a query that joins `jobs` with `companies`. */
export const COMPANY_ADDRESS_COLUMNS = [
  'companies.city as companyCity',
  'companies.region as companyRegion',
  'companies.country as companyCountry',
  'companies.postcode as companyPostcode',
] as const;

interface JobAddressRow extends Locality {
  location: string;
  companyCity: string;
  companyRegion: string | null;
  companyCountry: string;
  companyPostcode: string;
}

/** The region is optional, and one region may be stored as "CO" or as "Colorado". */
function hasConflictingRegions({ region, companyRegion, country }: JobAddressRow): boolean {
  if (!region || !companyRegion || region === companyRegion) return false;
  const [jobKey, companyKey] = [region, companyRegion].map(
    (name) => findRegion({ region: name, country })?.code ?? normalizeSearchText(name),
  );
  return jobKey !== companyKey;
}

/** Returns the postcode that `location` states, or else the company's for a job in the company's own city. */
export function getJobPostcode(row: JobAddressRow): string | null {
  const isCompanyCity =
    row.country === row.companyCountry &&
    normalizeSearchText(row.city) === normalizeSearchText(row.companyCity) &&
    !hasConflictingRegions(row);
  return findPostcode(row.location) ?? (isCompanyCity ? row.companyPostcode : null);
}
