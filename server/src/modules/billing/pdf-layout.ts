// The layout of receipts and statements.

import { lightColors } from '@hirebell/contracts/design-tokens';
import type { ReceiptRow } from '@hirebell/contracts/receipts';

import { drawBrandMark, renderPdf, type PdfDocument } from '../../platform/pdf/document';
import { drawText, measureText, type PdfTextOptions } from '../../platform/pdf/text';

const PAGE_MARGIN = 56;
const FOOTER_HEIGHT = 24;
const ROW_PADDING = 9;

interface BillingDocument {
  title: string;
  country: string;
  /** One or two amounts, shown large. */
  figures: ReceiptRow[];
  detailRows: ReceiptRow[];
  itemRows: ReceiptRow[];
  footer: string;
}

type Cell = Omit<PdfTextOptions, 'y'> & { text: string };

function getContentWidth(document: PdfDocument): number {
  return document.page.width - 2 * PAGE_MARGIN;
}

function drawHeader(document: PdfDocument, { title, figures }: BillingDocument): number {
  const width = getContentWidth(document);
  drawBrandMark(document, PAGE_MARGIN, PAGE_MARGIN, 34);
  drawText(document, 'Hirebell', { x: PAGE_MARGIN + 44, y: PAGE_MARGIN + 4, size: 20, weight: 'semibold' });
  drawText(document, title, { x: PAGE_MARGIN, y: PAGE_MARGIN + 9, width, size: 12, align: 'right' });

  const panel = { y: PAGE_MARGIN + 62, height: 96 };
  document.roundedRect(PAGE_MARGIN, panel.y, width, panel.height, 14).fill(lightColors.primaryContainer);
  for (const [index, { label, value }] of figures.entries()) {
    const align = index === 0 ? 'left' : 'right';
    const options = { x: PAGE_MARGIN + 22, width: width - 44, align, color: lightColors.onPrimaryContainer } as const;
    drawText(document, label, { ...options, y: panel.y + 20, size: 12 });
    drawText(document, value, { ...options, y: panel.y + 38, size: 30, weight: 'semibold' });
  }
  return panel.y + panel.height;
}

function canFitRow(document: PdfDocument, cells: Cell[], top: number): boolean {
  const availableHeight = document.page.height - PAGE_MARGIN - FOOTER_HEIGHT - top;
  return cells.every((cell) => measureText(document, cell.text, cell).height + ROW_PADDING <= availableHeight);
}

function drawCaption(document: PdfDocument, caption: string, top: number): number {
  return drawText(document, caption, { x: PAGE_MARGIN, y: top, size: 13, weight: 'semibold' }) + ROW_PADDING;
}

/** Continues on a new page when a row does not fit. Returns the y coordinate below the table. */
function drawTable(
  document: PdfDocument,
  top: number,
  { caption, rows, labelFraction }: { caption: string; rows: ReceiptRow[]; labelFraction: number },
): number {
  const width = getContentWidth(document);
  const labelWidth = width * labelFraction;
  const mutedColor = lightColors.onSurfaceVariant;
  let y = drawCaption(document, caption, top + 26);

  for (const { label, value, isTotal } of rows) {
    const size = isTotal ? 13 : 11;
    const cells: Cell[] = [
      {
        text: label,
        x: PAGE_MARGIN,
        width: labelWidth,
        size,
        ...(isTotal ? { weight: 'semibold' } : { color: mutedColor }),
      },
      {
        text: value,
        x: PAGE_MARGIN + labelWidth,
        width: width - labelWidth,
        size,
        weight: isTotal ? 'semibold' : 'regular',
        align: 'right',
      },
    ];
    if (!canFitRow(document, cells, y)) {
      document.addPage();
      y = drawCaption(document, `${caption}, continued`, PAGE_MARGIN);
    }
    document.rect(PAGE_MARGIN, y, width, 0.75).fill(lightColors.outlineVariant);
    y = Math.max(...cells.map((cell) => drawText(document, cell.text, { ...cell, y: y + ROW_PADDING }))) + ROW_PADDING;
  }
  return y;
}

export function renderBillingPdf(content: BillingDocument): Promise<Buffer> {
  return renderPdf({ title: `${content.title} – Hirebell`, country: content.country }, (document) => {
    const detailsBottom = drawTable(document, drawHeader(document, content), {
      caption: 'Details',
      rows: content.detailRows,
      labelFraction: 0.25,
    });
    drawTable(document, detailsBottom, { caption: 'Items', rows: content.itemRows, labelFraction: 0.75 });
    drawText(document, content.footer, {
      x: PAGE_MARGIN,
      y: document.page.height - PAGE_MARGIN - FOOTER_HEIGHT / 2,
      width: getContentWidth(document),
      size: 10,
      color: lightColors.onSurfaceVariant,
    });
  });
}
