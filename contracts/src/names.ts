const HONORIFIC = /^(?:mr|mrs|ms|mx|miss|dr|prof)\.?$/i;
/** An initial, or the abbreviation of María or Muhammad that precedes the name that a person goes by. */
const ABBREVIATION = /^(?:\p{LC}\.?|(?:ma|md|mohd)\.|mª|md|mohd)$/iu;
const KNOWN_SUFFIX =
  /^(?:[js]r|i{2,3}|iv|esq|phd|md|rn|np|l[pv]n|[bm]sn|c[dmnp]a|mba|msw|lcsw|emt|cdl|dds|rd[ah]|hha|lmt)$/i;
/** Such as "SHRM-CP" or "CPhT". */
const CREDENTIAL = /^\p{Lu}{2}/u;
/** Such as "TJ" or "AJ". */
const JOINED_INITIALS = /^(?:[A-Z]J|[B-DF-HJ-NP-TV-XZ]{2})$/;

const baseLetterCollator = new Intl.Collator('en', { sensitivity: 'base', ignorePunctuation: true });

/** Returns the words of `fullName` that can be given names, from "Given Family" or "Family, Given". */
function listGivenNames(fullName: string): string[] {
  const [firstPart = [], ...laterParts] = fullName.split(',').map((part) => part.match(/\S+/g) ?? []);
  const canHaveCredential = firstPart.length > 1 && /\p{Ll}/u.test(firstPart.join(''));
  const invertedPart = laterParts.find(
    ([word]) => word && !KNOWN_SUFFIX.test(word.replaceAll('.', '')) && !(canHaveCredential && CREDENTIAL.test(word)),
  );
  const words = invertedPart ?? (firstPart.length > 1 ? firstPart.slice(0, -1) : firstPart);
  return words.filter((word) => !HONORIFIC.test(word));
}

/** Returns the first given name that is written out. "J. Ortiz" and "Ms. Nair" have none. */
function findFirstName(fullName: string): string | undefined {
  return listGivenNames(fullName).find((word) => !ABBREVIATION.test(word));
}

/** Returns the name to greet a person by: the first name, capitalized if it was typed in one case, or else `fullName`. */
export function getGreetingName(fullName: string): string {
  const firstName = findFirstName(fullName);
  if (!firstName) return fullName;
  const isMixedCase = /\p{Lu}/u.test(firstName) && /\p{Ll}/u.test(firstName);
  if (isMixedCase || JOINED_INITIALS.test(firstName)) return firstName;
  return firstName.toLowerCase().replace(/(?:^|[-'’.])\p{L}/gu, (wordStart) => wordStart.toUpperCase());
}

/** Whether two full names can be one person's. Ignores case and accents, and matches an initial to any name that it starts. */
export function hasSameFirstName(firstFullName: string, secondFullName: string): boolean {
  const fullNames = [firstFullName, secondFullName];
  const firstNames = fullNames.map(findFirstName);
  const [first, second] = firstNames.every(Boolean)
    ? firstNames
    : fullNames.map((fullName) => listGivenNames(fullName)[0]?.charAt(0));
  return !first || !second || baseLetterCollator.compare(first, second) === 0;
}
