import { find as findLinks } from 'linkifyjs';

const OMISSION = '…';
/** At least seven digits of any script. A comma, colon or currency sign ends a number, as in dates and amounts. */
const PHONE_NUMBER = /[+(]{0,2}\p{N}(?:[^\p{L}\p{N}\p{Sc},:\n]{0,3}\p{N}){6,}/gu;
/** A ZIP+4 code, an ISO date, a range of years, or thousands grouped with periods. */
const OTHER_NUMBER = /^\(?(?:\d{5}-\d{4}|20\d\d-\d\d-\d\d|20\d\d ?[-–/] ?20\d\d|\d{1,3}(?:\.\d{3}){2})$/;
/** The digits of a number that is spelled, such as 1-800-FLOWERS. */
const TOLL_FREE_PREFIX = /\b(?:1[-. ]8(?:00|([3-8])\1)[-. ]|8(?:00|([3-8])\2)[-.])(?=[\d-]{0,4}\p{L})/gu;
const BARE_DOMAIN = /^(?!www\.)[^/:@?#]+$/i;

function removeLinks(text: string): string {
  return findLinks(text).reduceRight(
    (result, { start, end, value }) =>
      result.slice(0, start) + (BARE_DOMAIN.test(value) ? value.replaceAll('.', ' ') : OMISSION) + result.slice(end),
    text,
  );
}

/** Removes links, email addresses and phone numbers. A name that is a domain or a spelled number keeps its words. */
export function removeContactDetails(text: string): string {
  // Joiners are part of some scripts and emoji, so format characters are dropped only after ASCII.
  return removeLinks(text.replace(/(?<=[!-~])\p{Cf}+/gu, ''))
    .replace(PHONE_NUMBER, (number) => (OTHER_NUMBER.test(number) ? number : OMISSION))
    .replace(TOLL_FREE_PREFIX, '');
}
