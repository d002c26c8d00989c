import { findPhoneNumbersInText, isSupportedCountry } from 'libphonenumber-js/min';
import { find as findLinks } from 'linkifyjs';

/** A stranger wrote the text, so it may not link to a file or to another app's scheme. */
const ALLOWED_URL = /^(?:https?|mailto|tel):/i;
/** The search for phone numbers is slow on a long run of digits, so it covers only the lines within this length. */
const MAX_PHONE_SEARCH_LENGTH = 2000;

export interface TextSegment {
  /** The index of `text` in the whole. */
  start: number;
  text: string;
  url?: string;
}

/** Splits `text` at its web addresses, email addresses and phone numbers. `country` applies to a national number. */
export function splitTextAtLinks(text: string, country: string): TextSegment[] {
  const firstLines = text.slice(0, `${text}\n`.lastIndexOf('\n', MAX_PHONE_SEARCH_LENGTH) + 1);
  const phoneLinks = findPhoneNumbersInText(firstLines, isSupportedCountry(country) ? country : undefined).map(
    ({ startsAt, endsAt, number }) => ({ start: startsAt, end: endsAt, href: `tel:${number.number}` }),
  );
  const links = [...findLinks(text, { defaultProtocol: 'https' }), ...phoneLinks];

  const segments: TextSegment[] = [];
  let index = 0;
  for (const { start, end, href } of links.sort((first, second) => first.start - second.start)) {
    if (start < index || !ALLOWED_URL.test(href)) continue;
    const url = href.replace(ALLOWED_URL, (scheme) => scheme.toLowerCase());
    segments.push({ start: index, text: text.slice(index, start) }, { start, text: text.slice(start, end), url });
    index = end;
  }
  return [...segments, { start: index, text: text.slice(index) }].filter((segment) => segment.text !== '');
}
