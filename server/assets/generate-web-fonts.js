// Writes the web fonts of the public pages and emails to server/assets/fonts. It runs after every install,
// also one without development dependencies, so it is plain JavaScript.

import { copyFile, mkdir, readFile, writeFile } from 'node:fs/promises';

import subsetFont from 'subset-font';

const FONT_FACE_PATTERN = /url\(\.\/(files\/(geist[\w-]+)-wght-normal\.woff2)\)[^}]+unicode-range: ([^;]+)/g;
// Without the unused weights and alternate glyphs, the Latin file is a third smaller.
const SUBSET_OPTIONS = { variationAxes: { wght: { min: 400, max: 700 } }, noLayoutClosure: true };
/** The two Latin subsets are each split into these characters and the rest, which few pages need. */
const COMMON_CHARACTER = /(?![ÆÐ×Þæð÷þŒœ])[ -~\u00a0¡£¥«·»¿-žȘ-ț\u1ea0-\u1ef9–—‘’“”„•…€]/u;

/** @param {string} unicodeRange */
function expandUnicodeRange(unicodeRange) {
  return [...unicodeRange.matchAll(/U\+(\w+)(?:-(\w+))?/g)].flatMap(([, first = '', last = first]) => {
    const firstCodePoint = parseInt(first, 16);
    return Array.from({ length: parseInt(last, 16) - firstCodePoint + 1 }, (_, index) => firstCodePoint + index);
  });
}

/** @param {number[]} codePoints In ascending order. */
function formatUnicodeRange(codePoints) {
  const listBounds = (/** @type {number} */ step) =>
    codePoints.filter((codePoint) => !codePoints.includes(codePoint + step)).map((bound) => bound.toString(16));
  const rangeEnds = listBounds(1);
  return listBounds(-1)
    .map((start, index) => (start === rangeEnds[index] ? `U+${start}` : `U+${start}-${rangeEnds[index]}`))
    .join(',');
}

/**
 * @param {string} subsetName
 * @param {number[]} codePoints
 * @returns {[fileName: string, codePoints: number[]][]}
 */
function splitSubset(subsetName, codePoints) {
  if (!subsetName.includes('latin')) return [[`${subsetName}.woff2`, codePoints]];
  const isCommon = (/** @type {number} */ codePoint) => COMMON_CHARACTER.test(String.fromCodePoint(codePoint));
  return [
    [`${subsetName}-rare.woff2`, codePoints.filter((codePoint) => !isCommon(codePoint))],
    [`${subsetName.replace(/-latin$/, '')}.woff2`, codePoints.filter(isCommon)],
  ];
}

const sourceCssUrl = new URL(import.meta.resolve('@fontsource-variable/geist/index.css'));
const outputDirectory = new URL('fonts/', import.meta.url);
await mkdir(outputDirectory, { recursive: true });
await copyFile(new URL('LICENSE', sourceCssUrl), new URL('LICENSE', outputDirectory));

const sourceCss = await readFile(sourceCssUrl, 'utf8');
/** @type {Record<string, string>} */
const unicodeRangesByFileName = {};
for (const [, sourcePath = '', subsetName = '', unicodeRange = ''] of sourceCss.matchAll(FONT_FACE_PATTERN)) {
  const source = await readFile(new URL(sourcePath, sourceCssUrl));
  for (const [fileName, codePoints] of splitSubset(subsetName, expandUnicodeRange(unicodeRange))) {
    const content = await subsetFont(source, String.fromCodePoint(...codePoints), SUBSET_OPTIONS);
    await writeFile(new URL(fileName, outputDirectory), content);
    unicodeRangesByFileName[fileName] = formatUnicodeRange(codePoints);
  }
}
await writeFile(
  new URL('unicode-ranges.json', outputDirectory),
  `${JSON.stringify(unicodeRangesByFileName, null, 2)}\n`,
);
