// pdfkit draws a string in one font and has no fallback, so lines are broken and drawn here, run by run.

import { lightColors } from '@hirebell/contracts/design-tokens';

import type { PdfDocument } from './document';
import type { PdfFontWeight } from './fonts';
import { splitGraphemes, splitRuns, type TextRun } from './text-runs';

export interface PdfTextStyle {
  /** In points, like every other length. */
  size: number;
  weight?: PdfFontWeight;
  /** Wraps at this width. Without it the text is one line. */
  width?: number;
  /** A multiple of `size`. */
  lineHeight?: number;
  /** Ends the last line with an ellipsis when the text needs more lines. */
  maxLines?: number;
}

export interface PdfTextOptions extends PdfTextStyle {
  x: number;
  /** The top of the first line. */
  y: number;
  color?: string;
  /** Relative to `width`. */
  align?: keyof typeof ALIGNMENT_FACTORS;
}

const ALIGNMENT_FACTORS = { left: 0, center: 0.5, right: 1 };
const DEFAULT_LINE_HEIGHT = 1.3;
/** Half of Geist's cap height in em: the distance from the middle of a line to its baseline. */
const BASELINE_OFFSET = 0.355;

function measureRun(document: PdfDocument, { font, text }: TextRun, size: number): number {
  return document.font(font).fontSize(size).widthOfString(text);
}

function measureLine(document: PdfDocument, line: string, style: PdfTextStyle): number {
  return splitRuns(line, style.weight).reduce((width, run) => width + measureRun(document, run, style.size), 0);
}

/** Lines keep their trailing space. A word wider than `style.width` is broken between graphemes. */
function wrapParagraph(document: PdfDocument, paragraph: string, style: PdfTextStyle): string[] {
  const { width } = style;
  if (width === undefined || measureLine(document, paragraph, style) <= width) return [paragraph];

  const segments = paragraph
    .split(/( )/)
    .flatMap((word) => (measureLine(document, word, style) <= width ? word : splitGraphemes(word)));
  const lines = [''];
  let lineWidth = 0;
  for (const segment of segments) {
    const segmentWidth = measureLine(document, segment, style);
    if (segment !== ' ' && lineWidth > 0 && lineWidth + segmentWidth > width) {
      lines.push('');
      lineWidth = 0;
    }
    lines[lines.length - 1] += segment;
    lineWidth += segmentWidth;
  }
  return lines;
}

function appendEllipsis(document: PdfDocument, text: string, style: PdfTextStyle): string {
  let remainingWidth = (style.width ?? Infinity) - measureLine(document, '…', style);
  let line = '';
  for (const grapheme of splitGraphemes(text)) {
    remainingWidth -= measureLine(document, grapheme, style);
    if (remainingWidth < 0) break;
    line += grapheme;
  }
  return `${line.trimEnd()}…`;
}

function breakLines(document: PdfDocument, text: string, style: PdfTextStyle): string[] {
  const { maxLines = Infinity } = style;
  const paragraphs = text.normalize('NFC').split('\n');
  const lines = paragraphs.flatMap((paragraph) => wrapParagraph(document, paragraph.trimEnd(), style));
  if (lines.length > maxLines) lines.push(appendEllipsis(document, lines.splice(maxLines - 1).join(''), style));
  return lines.map((line) => line.trimEnd());
}

function getLineHeight({ size, lineHeight = DEFAULT_LINE_HEIGHT }: PdfTextStyle): number {
  return size * lineHeight;
}

/** Returns the size of the box that drawText() fills. */
export function measureText(document: PdfDocument, text: string, style: PdfTextStyle) {
  const lines = breakLines(document, text, style);
  return {
    width: Math.max(...lines.map((line) => measureLine(document, line, style))),
    height: lines.length * getLineHeight(style),
  };
}

/** Draws `text` and returns the y coordinate below its last line. It never adds a page. */
export function drawText(document: PdfDocument, text: string, options: PdfTextOptions): number {
  const { size, width = 0, color = lightColors.onSurface, align = 'left' } = options;
  const lineHeight = getLineHeight(options);
  let { y } = options;
  document.fillColor(color);
  for (const line of breakLines(document, text, options)) {
    let x = options.x + (width - measureLine(document, line, options)) * ALIGNMENT_FACTORS[align];
    const baselineY = y + lineHeight / 2 + size * BASELINE_OFFSET;
    for (const run of splitRuns(line, options.weight)) {
      document.font(run.font).fontSize(size).text(run.text, x, baselineY, { lineBreak: false, baseline: 'alphabetic' });
      x += measureRun(document, run, size);
    }
    y += lineHeight;
  }
  return y;
}
