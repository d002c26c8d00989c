import createBidi from 'bidi-js';
import type { Font } from 'fontkit';

import { findFont, type PdfFontWeight } from './fonts';

/**
 * Text in one font and one direction. A space always takes the first font, so a right-to-left run is at most one
 * word: pdfkit shapes each word separately, and draws the words of a run from left to right.
 */
export interface TextRun {
  font: Font;
  text: string;
}

const REPLACEMENT_CHARACTER = '\uFFFD';
const RIGHT_TO_LEFT_SCRIPT = /[\p{sc=Arabic}\p{sc=Hebrew}]/u;
const PRINTABLE_ASCII = /^[ -~]+$/;
const bidi = createBidi();
const graphemeSegmenter = new Intl.Segmenter('en', { granularity: 'grapheme' });

export function splitGraphemes(text: string): string[] {
  return Array.from(graphemeSegmenter.segment(text), ({ segment }) => segment);
}

/** A letter that no font has is replaced, so that a name never vanishes. Such a symbol is left out. */
function resolveGrapheme(grapheme: string, weight: PdfFontWeight): TextRun | undefined {
  const font = findFont(grapheme, weight);
  if (font) return { font, text: grapheme };
  return /\p{L}/u.test(grapheme) ? resolveGrapheme(REPLACEMENT_CHARACTER, weight) : undefined;
}

/** Returns the runs of one line from left to right, as the Unicode bidirectional algorithm orders them. */
export function splitRuns(line: string, weight: PdfFontWeight = 'regular'): TextRun[] {
  // The first font has every printable ASCII character, so such a line needs no segmentation.
  const asciiFont = PRINTABLE_ASCII.test(line) && findFont(' ', weight);
  if (asciiFont) return [{ font: asciiFont, text: line }];

  const embedding = RIGHT_TO_LEFT_SCRIPT.test(line) ? bidi.getEmbeddingLevels(line) : undefined;
  const runs: (TextRun & { index: number; level: number })[] = [];
  for (const { segment, index } of graphemeSegmenter.segment(line)) {
    const level = embedding?.levels[index] ?? 0;
    const run = resolveGrapheme((level % 2 === 1 && bidi.getMirroredCharacter(segment)) || segment, weight);
    if (!run) continue;
    const lastRun = runs.at(-1);
    if (lastRun?.font === run.font && lastRun.level === level) lastRun.text += run.text;
    else runs.push({ ...run, index, level });
  }
  if (!embedding) return runs;

  const visualOrder = bidi.getReorderedIndices(line, embedding);
  return runs
    .sort((first, second) => visualOrder.indexOf(first.index) - visualOrder.indexOf(second.index))
    .map(({ font, text, level }) => {
      // fontkit takes a run's direction from its script, which is wrong for Arabic digits and for punctuation.
      const isDirectionCorrect = RIGHT_TO_LEFT_SCRIPT.test(text) === (level % 2 === 1);
      return { font, text: isDirectionCorrect ? text : splitGraphemes(text).reverse().join('') };
    });
}
