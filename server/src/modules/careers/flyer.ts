import { lightColors } from '@hirebell/contracts/design-tokens';
import { getCatalog } from '@hirebell/contracts/i18n/catalog';
import type { Language } from '@hirebell/contracts/i18n/language';
import { encode } from 'uqr';

import type { Context } from '../../platform/context';
import { drawBrandMark, renderPdf, type PdfDocument } from '../../platform/pdf/document';
import { drawText, measureText, type PdfTextStyle } from '../../platform/pdf/text';
import { getShortUrl } from '../ads';
import { getLogoKey } from '../companies';
import { createJobCard, formatJobFacts, type JobCard } from './job-cards';
import type { PublicJob } from './public-jobs';

// Lengths are in points. The margin keeps the artwork inside a desktop printer's printable area.
const MARGIN = 36;
const LOGO_SIZE = 52;
const BANNER_TOP = MARGIN + LOGO_SIZE + 16;
const BANNER_HEIGHT = 132;
const COLUMN_GAP = 24;
/** Of the job's title, above one column of facts per language. */
const SHARED_TITLE_HEIGHT = 66;
const QR_SIZE = 216;
/** From the top of the QR code to the bottom of the page. */
const APPLY_SECTION_HEIGHT = 372;

type CenteredText = PdfTextStyle & { text: string; color?: string };

function getContentWidth(document: PdfDocument): number {
  return document.page.width - 2 * MARGIN;
}

/** Draws centered paragraphs as one block that is centered between `top` and `bottom`. */
function drawCenteredBlock(
  document: PdfDocument,
  paragraphs: CenteredText[],
  top: number,
  bottom: number,
  { x, width } = { x: MARGIN, width: getContentWidth(document) },
): void {
  const height = paragraphs.reduce(
    (sum, paragraph) => sum + measureText(document, paragraph.text, { ...paragraph, width }).height,
    0,
  );
  let y = (top + bottom - height) / 2;
  for (const paragraph of paragraphs)
    y = drawText(document, paragraph.text, { ...paragraph, x, y, width, align: 'center' });
}

/** Returns `style` with the largest font size at which `text` is at most `maxHeight` high. */
function fitFontSize(document: PdfDocument, text: string, style: PdfTextStyle, maxHeight: number): PdfTextStyle {
  let { size } = style;
  while (measureText(document, text, { ...style, size }).height > maxHeight) size *= 0.85;
  return { ...style, size };
}

function drawCompany(document: PdfDocument, name: string, logo: Buffer | undefined): void {
  const logoWidth = logo ? LOGO_SIZE + 14 : 0;
  const maxWidth = getContentWidth(document) - logoWidth;
  const style = fitFontSize(document, name, { size: 28, weight: 'semibold', width: maxWidth }, LOGO_SIZE);
  const { width, height } = measureText(document, name, style);
  const y = MARGIN + (LOGO_SIZE - height) / 2;
  if (!logo) {
    drawText(document, name, { ...style, x: MARGIN, y, align: 'center' });
    return;
  }
  const x = (document.page.width - logoWidth - width) / 2;
  document.save();
  document.roundedRect(x, MARGIN, LOGO_SIZE, LOGO_SIZE, LOGO_SIZE / 4).clip();
  document.image(logo, x, MARGIN, { fit: [LOGO_SIZE, LOGO_SIZE], align: 'center', valign: 'center' });
  document.restore();
  drawText(document, name, { ...style, x: x + logoWidth, y });
}

function drawBanner(document: PdfDocument, headings: string[]): void {
  document.roundedRect(MARGIN, BANNER_TOP, getContentWidth(document), BANNER_HEIGHT, 24).fill(lightColors.primary);
  document.circle(document.page.width - MARGIN - 26, BANNER_TOP + 26, 8).fill(lightColors.brandDot);
  drawCenteredBlock(
    document,
    headings.map((text) => ({
      text,
      size: headings.length > 1 ? 44 : 76,
      weight: 'bold',
      lineHeight: 1.2,
      color: lightColors.onPrimary,
    })),
    BANNER_TOP,
    BANNER_TOP + BANNER_HEIGHT,
  );
}

function formatTerms({ openings, schedule, benefits }: JobCard): string {
  return [openings, schedule, benefits].filter(Boolean).join(' · ');
}

function listFactParagraphs(document: PdfDocument, card: JobCard, width: number, fontScale: number): CenteredText[] {
  const paragraphs: (CenteredText & { maxHeight: number })[] = [
    {
      text: card.pay ?? '',
      size: 26,
      weight: 'semibold',
      lineHeight: 1.5 * fontScale,
      color: lightColors.primary,
      maxHeight: 40,
    },
    {
      text: formatJobFacts(card),
      size: 18,
      lineHeight: 1.6,
      maxLines: 1,
      color: lightColors.onSurfaceVariant,
      maxHeight: 30,
    },
    { text: formatTerms(card), size: 18, weight: 'medium', lineHeight: 1.3, maxHeight: 40 },
  ];
  return paragraphs
    .filter(({ text }) => text)
    .map(({ text, maxHeight, ...style }) => ({
      text,
      ...fitFontSize(document, text, { ...style, size: style.size * fontScale, width }, maxHeight),
    }));
}

/** `cards` holds the job in each language. Two or more stand side by side. */
function drawJobSummary(document: PdfDocument, title: string, cards: JobCard[], bottom: number): void {
  const top = BANNER_TOP + BANNER_HEIGHT;
  const titleStyle = { size: 46, weight: 'bold', lineHeight: 1.15, width: getContentWidth(document) } as const;
  const fitTitle = (maxHeight: number) => ({ text: title, ...fitFontSize(document, title, titleStyle, maxHeight) });
  if (cards.length === 1) {
    const facts = cards.flatMap((card) => listFactParagraphs(document, card, titleStyle.width, 1));
    drawCenteredBlock(document, [fitTitle(cards.some(formatTerms) ? 66 : 92), ...facts], top, bottom);
    return;
  }
  const columnTop = top + SHARED_TITLE_HEIGHT;
  const width = (titleStyle.width + COLUMN_GAP) / cards.length - COLUMN_GAP;
  drawCenteredBlock(document, [fitTitle(SHARED_TITLE_HEIGHT - 10)], top + 10, columnTop);
  cards.forEach((card, index) => {
    const column = { x: MARGIN + index * (width + COLUMN_GAP), width };
    drawCenteredBlock(document, listFactParagraphs(document, card, width, 0.75), columnTop, bottom - 8, column);
  });
}

function drawQrCode(document: PdfDocument, url: string, top: number): void {
  // The standard requires a border of 4 modules. Level Q tolerates glare on a window.
  const { data, size } = encode(url, { ecc: 'Q', border: 4 });
  const left = (document.page.width - QR_SIZE) / 2;
  document.roundedRect(left, top, QR_SIZE, QR_SIZE, 16).lineWidth(1.5).stroke(lightColors.outlineVariant);
  document.save();
  document.translate(left, top).scale(QR_SIZE / size);
  // One path, so that a renderer leaves no seams between modules.
  data.forEach((row, y) => row.forEach((isDark, x) => isDark && document.rect(x, y, 1, 1)));
  document.fill(lightColors.onSurface);
  document.restore();
}

function drawFooter(document: PdfDocument, top: number): void {
  const markSize = 18;
  const textOffset = markSize + 6;
  const text = 'Hiring with Hirebell';
  const style = { size: 12, weight: 'medium', lineHeight: 1.5 } as const;
  const x = (document.page.width - textOffset - measureText(document, text, style).width) / 2;
  drawBrandMark(document, x, top, markSize);
  drawText(document, text, { ...style, x: x + textOffset, y: top, color: lightColors.onSurfaceVariant });
}

/** Renders a one-page window sign. It shows no date, because its link also leads to later hiring rounds. */
export async function renderFlyer(
  { settings, fileStore }: Context,
  job: PublicJob,
  languages: Language[],
): Promise<Buffer> {
  const texts = languages.map((language) => getCatalog(language).flyer);
  const headings = texts.map(({ heading }) => heading);
  const cards = languages.map((language) => createJobCard({ settings, language }, job));
  const logo = job.logoId ? await fileStore.readFile(getLogoKey(job.companyId, job.logoId)) : undefined;

  return renderPdf({ title: `${headings.join(' / ')}: ${job.title}`, country: job.country }, (document) => {
    const qrTop = document.page.height - APPLY_SECTION_HEIGHT;
    const footerTop = document.page.height - MARGIN - 18;
    drawCompany(document, job.companyName, logo);
    drawBanner(document, headings);
    drawJobSummary(document, job.title, cards, qrTop);
    drawQrCode(document, getShortUrl(settings, job.shortCode, 'flyer'), qrTop);
    const shortLink = getShortUrl(settings, job.shortCode).replace(/^https?:\/\//, '');
    drawCenteredBlock(
      document,
      [
        ...texts.map(({ scanHint }): CenteredText => ({
          text: scanHint,
          size: texts.length > 1 ? 19 : 24,
          weight: 'semibold',
          lineHeight: 1.3,
        })),
        {
          text: `${texts.map(({ linkHint }) => linkHint).join(' / ')} ${shortLink}`,
          size: 17,
          color: lightColors.onSurfaceVariant,
        },
      ],
      qrTop + QR_SIZE,
      footerTop - 16,
    );
    drawFooter(document, footerTop);
  });
}
