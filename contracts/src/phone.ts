import { isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js/min';

// isPossible() checks only the length, which a foreign "0412 345 678" shares with a North American number.
const INVALID_NORTH_AMERICAN_NUMBER = /^\+1(?![2-9]\d{9}$)/;

export interface NormalizedPhone {
  /** E.164, or the input when it does not parse. */
  phone: string;
  /** In national format for a number of the default country, otherwise in international format. */
  formattedPhone: string;
}

/** Normalizes a typed phone number. `defaultCountry` applies to a number without a country code. */
export function normalizePhone(text: string, defaultCountry: string): NormalizedPhone {
  // A number copied from a phone's contacts carries invisible directional marks.
  const input = text
    .replace(/\p{Cf}/gu, '')
    .replace(/^tel: ?/i, '')
    .replace(/^\(\+/, '+(');
  const phoneNumber = parsePhoneNumberFromString(input, {
    defaultCountry: isSupportedCountry(defaultCountry) ? defaultCountry : undefined,
    extract: false,
  });
  if (!phoneNumber?.isPossible() || INVALID_NORTH_AMERICAN_NUMBER.test(phoneNumber.number))
    return { phone: text, formattedPhone: text };

  const isDomestic = phoneNumber.getPossibleCountries().some((country) => country === defaultCountry);
  return { phone: phoneNumber.number, formattedPhone: phoneNumber.format(isDomestic ? 'NATIONAL' : 'INTERNATIONAL') };
}
