import { DEFAULT_LOCALE_FIELDS, type LocaleFields } from '@hirebell/contracts/companies';
import { rawTimeZones, type RawTimeZone } from '@vvo/tzdb';
import { getCountryDataList } from 'countries-list';
import { currencies } from 'countries-list/currencies';

const countries = getCountryDataList();

function findCountry(country: string | null) {
  return countries.find(({ iso2 }) => iso2 === country);
}

function findTimeZone(timeZone: string | null): RawTimeZone | undefined {
  return rawTimeZones.find(({ group }) => timeZone !== null && group.includes(timeZone));
}

function sortByLabel<Option extends { label: string }>(options: Option[]): Option[] {
  const collator = new Intl.Collator('en');
  return options.sort((first, second) => collator.compare(first.label, second.label));
}

/** Returns the usual currency of `country`, and its time zone that is nearest to `timeZone`. */
export function getCountryLocale(country: string, timeZone: string): LocaleFields {
  const currentZone = findTimeZone(timeZone);
  const getDistance = (zone: RawTimeZone) =>
    zone === currentZone ? -1 : Math.abs(zone.rawOffsetInMinutes - (currentZone?.rawOffsetInMinutes ?? 0));
  const [nearestZone] = rawTimeZones
    .filter(({ countryCode }) => countryCode === country)
    .sort((first, second) => getDistance(first) - getDistance(second));
  return {
    country,
    timeZone: nearestZone?.name ?? timeZone,
    currency: findCountry(country)?.currency[0] ?? DEFAULT_LOCALE_FIELDS.currency,
  };
}

/** The time zone decides the country before `regionCode` does, because many devices outside the US are set to en-US. */
export function inferLocale(regionCode: string | null, timeZone: string | null): LocaleFields {
  const country = findTimeZone(timeZone)?.countryCode ?? findCountry(regionCode)?.iso2 ?? DEFAULT_LOCALE_FIELDS.country;
  return getCountryLocale(country, timeZone ?? DEFAULT_LOCALE_FIELDS.timeZone);
}

export function formatLocale({ country, timeZone, currency }: LocaleFields): string {
  return [findCountry(country)?.name ?? country, findTimeZone(timeZone)?.alternativeName ?? timeZone, currency].join(
    ' · ',
  );
}

/** A picker renders only the start of a long list, which must include the selected option. */
function sortSelectedFirst<Option extends { value: string }>(options: Option[], selectedValue: string): Option[] {
  return options.sort(
    (first, second) => Number(second.value === selectedValue) - Number(first.value === selectedValue),
  );
}

export function listCountryOptions(country: string) {
  return sortSelectedFirst(sortByLabel(countries.map(({ iso2, name }) => ({ value: iso2, label: name }))), country);
}

/** Lists the zones of `country` first. The list includes `timeZone`, also when it is an alias or has no country. */
export function listTimeZoneOptions({ country, timeZone }: LocaleFields) {
  const currentZone = findTimeZone(timeZone);
  const options = [...rawTimeZones]
    .sort((first, second) => Number(second.countryCode === country) - Number(first.countryCode === country))
    .map((zone) => ({
      value: zone === currentZone ? timeZone : zone.name,
      label: zone.alternativeName,
      description: `${zone.countryCode === country ? '' : `${zone.countryName}: `}${zone.mainCities.join(', ')}`,
    }));
  return currentZone ? options : [{ value: timeZone, label: timeZone }, ...options];
}

/** Lists the main currency of every country, starting with the current one. */
export function listCurrencyOptions(currency: string) {
  const codes = new Set([currency, ...countries.map((country) => country.currency[0])]);
  const options = Object.entries(currencies)
    .filter(([code]) => codes.has(code))
    .map(([code, { name }]) => ({ value: code, label: `${name} (${code})` }));
  return sortSelectedFirst(sortByLabel(options), currency);
}
