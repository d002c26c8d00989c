// Plain JavaScript outside src/, because generate-gazetteer.js imports it on a server that has only dist/ and assets/.

const ABBREVIATIONS = new Map([
  ['saint', 'st'],
  ['sainte', 'ste'],
  ['fort', 'ft'],
  ['mount', 'mt'],
]);

/**
 * Returns the form in which the spellings of a name are equal: "St. Louis" and "saint louis", "Mc Lean" and "McLean".
 * @param {string} name
 */
export function createNameKey(name) {
  const words =
    name
      .toLowerCase()
      .normalize('NFD')
      .replace(/\p{M}/gu, '')
      .match(/[\p{L}\d]+/gu) ?? [];
  return words.map((word) => ABBREVIATIONS.get(word) ?? word).join('');
}
