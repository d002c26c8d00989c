// Writes the web fonts of the public pages and emails to server/assets/fonts: npx tsx dev/generate-web-fonts.ts

import { copyFile, mkdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { resolveAssetPath, resolvePackagePath } from '@hirebell/server/assets';
import subsetFont from 'subset-font';

const SOURCE_PACKAGE = '@fontsource-variable/geist';
const FONT_FACE_PATTERN = /url\(\.\/(files\/(geist[\w-]+)-wght-normal\.woff2)\)[^}]+unicode-range: ([^;]+)/g;
// Without the unused weights and alternate glyphs, the Latin file is a third smaller.
const SUBSET_OPTIONS = { variationAxes: { wght: { min: 400, max: 700 } }, noLayoutClosure: true };
/** The two Latin subsets are each split into these characters and the rest, which few pages need. */
const COMMON_CHARACTER = /(?![ÆÐ×Þæð÷þŒœ])[ -~\u00a0¡£¥«·»¿-žȘ-ț\u1ea0-\u1ef9–—‘’“”„•…€]/u;

function expandUnicodeRange(unicodeRange: string): number[] {
  return [...unicodeRange.matchAll(/U\+(\w+)(?:-(\w+))?/g)].flatMap(([, first = '', last = first]) => {
    const firstCodePoint = parseInt(first, 16);
    return Array.from({ length: parseInt(last, 16) - firstCodePoint + 1 }, (_, index) => firstCodePoint + index);
  });
}

/** `codePoints` must be in ascending order. */
function formatUnicodeRange(codePoints: number[]): string {
  const listBounds = (step: number) =>
    codePoints.filter((codePoint) => !codePoints.includes(codePoint + step)).map((bound) => bound.toString(16));
  const rangeEnds = listBounds(1);
  return listBounds(-1)
    .map((start, index) => (start === rangeEnds[index] ? `U+${start}` : `U+${start}-${rangeEnds[index]}`))
    .join(',');
}

function splitSubset(subsetName: string, codePoints: number[]): [fileName: string, codePoints: number[]][] {
  if (!subsetName.includes('latin')) return [[`${subsetName}.woff2`, codePoints]];
  const isCommon = (codePoint: number) => COMMON_CHARACTER.test(String.fromCodePoint(codePoint));
  return [
    [`${subsetName}-rare.woff2`, codePoints.filter((codePoint) => !isCommon(codePoint))],
    [`${subsetName.replace(/-latin$/, '')}.woff2`, codePoints.filter(isCommon)],
  ];
}

const outputDirectory = resolveAssetPath('fonts');
await mkdir(outputDirectory, { recursive: true });
await copyFile(resolvePackagePath(`${SOURCE_PACKAGE}/LICENSE`), join(outputDirectory, 'LICENSE'));

const sourceCss = await readFile(resolvePackagePath(`${SOURCE_PACKAGE}/index.css`), 'utf8');
const unicodeRangesByFileName: Record<string, string> = {};
for (const [, sourcePath, subsetName = '', unicodeRange = ''] of sourceCss.matchAll(FONT_FACE_PATTERN)) {
  const source = await readFile(resolvePackagePath(`${SOURCE_PACKAGE}/${sourcePath}`));
  for (const [fileName, codePoints] of splitSubset(subsetName, expandUnicodeRange(unicodeRange))) {
    const content = await subsetFont(source, String.fromCodePoint(...codePoints), SUBSET_OPTIONS);
    await writeFile(join(outputDirectory, fileName), content);
    unicodeRangesByFileName[fileName] = formatUnicodeRange(codePoints);
  }
}
await writeFile(join(outputDirectory, 'unicode-ranges.json'), `${JSON.stringify(unicodeRangesByFileName, null, 2)}\n`);
