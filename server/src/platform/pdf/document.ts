import { buffer } from 'node:stream/consumers';

import { brandMark, lightColors } from '@hirebell/contracts/design-tokens';
import PDFDocument from 'pdfkit';

export type PdfDocument = PDFKit.PDFDocument;

const LETTER_PAPER_COUNTRIES = new Set('BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' '));

interface PdfOptions {
  title: string;
  /** The reader's ISO 3166 country code, which selects Letter or A4 paper. */
  country: string;
}

/** Creates a document without margins, calls `drawContent` and returns the file. Draw its text with drawText(). */
export function renderPdf(
  { title, country }: PdfOptions,
  drawContent: (document: PdfDocument) => void,
): Promise<Buffer> {
  const document = new PDFDocument({
    size: LETTER_PAPER_COUNTRIES.has(country) ? 'LETTER' : 'A4',
    margin: 0,
    lang: 'en-US',
    displayTitle: true,
    info: { Title: title, Creator: 'Hirebell' },
  });
  drawContent(document);
  document.end();
  return buffer(document);
}

export function drawBrandMark(document: PdfDocument, x: number, y: number, size: number): void {
  const { cornerRadius, bellPath, highlightPath, dot } = brandMark;
  document.save();
  document.translate(x, y).scale(size / 64);
  document.roundedRect(0, 0, 64, 64, cornerRadius).fill(lightColors.primary);
  document.path(bellPath).fill(lightColors.onPrimary);
  document.path(highlightPath).lineWidth(2.5).lineCap('round').stroke(lightColors.primary);
  document.circle(dot.cx, dot.cy, dot.r).fill(lightColors.brandDot);
  document.restore();
}
