import { isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js/min';

export interface NormalizedPhone {
  /** E.164, or the input when it does not parse. */
  phone: string;
  /** In national format for a number of the default country, otherwise in international format. */
  formattedPhone: string;
}

/** Normalizes a typed phone number. `defaultCountry` applies to a number without a country code. */
export function normalizePhone(text: string, defaultCountry: string): NormalizedPhone {
  // A number copied from a phone's contacts carries invisible directional marks.
  const phoneNumber = parsePhoneNumberFromString(text.replace(/\p{Cf}/gu, ''), {
    defaultCountry: isSupportedCountry(defaultCountry) ? defaultCountry : undefined,
    extract: false,
  });
  if (!phoneNumber?.isPossible()) return { phone: text, formattedPhone: text };

  const isDomestic = phoneNumber.getPossibleCountries().some((country) => country === defaultCountry);
  return { phone: phoneNumber.number, formattedPhone: phoneNumber.format(isDomestic ? 'NATIONAL' : 'INTERNATIONAL') };
}
