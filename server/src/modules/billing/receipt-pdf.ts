import { formatDate } from '@hirebell/contracts/dates';
import { lightColors } from '@hirebell/contracts/design-tokens';
import { formatMoney } from '@hirebell/contracts/money';
import {
  listReceiptAmountRows,
  listReceiptDetailRows,
  type Receipt,
  type ReceiptRow,
} from '@hirebell/contracts/receipts';

import type { Context } from '../../context';
import { drawBrandMark, renderPdf, type PdfDocument } from '../../pdf/document';
import { drawText, type PdfTextOptions } from '../../pdf/text';

const PAGE_MARGIN = 56;
const FOOTER_HEIGHT = 24;
const ROW_PADDING = 9;
/** Three lines, which hold the longest board name. Measuring each row would shape its text twice. */
const MAX_ITEM_ROW_HEIGHT = 62;

function getContentWidth(document: PdfDocument): number {
  return document.page.width - 2 * PAGE_MARGIN;
}

function drawHeader(document: PdfDocument, receipt: Receipt): number {
  const width = getContentWidth(document);
  drawBrandMark(document, PAGE_MARGIN, PAGE_MARGIN, 34);
  drawText(document, 'Hirebell', { x: PAGE_MARGIN + 44, y: PAGE_MARGIN + 4, size: 20, weight: 'semibold' });
  const numberOptions = { x: PAGE_MARGIN, y: PAGE_MARGIN + 9, width, size: 12 };
  drawText(document, `Receipt ${receipt.number}`, { ...numberOptions, align: 'right' });

  const panel = { y: PAGE_MARGIN + 62, height: 96 };
  document.roundedRect(PAGE_MARGIN, panel.y, width, panel.height, 14).fill(lightColors.primaryContainer);
  const textOptions = { x: PAGE_MARGIN + 22, color: lightColors.onPrimaryContainer };
  const dateText = `${receipt.total > 0 ? 'Paid' : 'Issued'} on ${formatDate(receipt.issuedAt, receipt.timeZone)}`;
  drawText(document, dateText, { ...textOptions, y: panel.y + 20, size: 12 });
  const amountText = formatMoney(receipt.total, receipt.currency);
  drawText(document, amountText, { ...textOptions, y: panel.y + 38, size: 30, weight: 'semibold' });
  return panel.y + panel.height;
}

/** Continues on a new page when a row might not fit. Returns the y coordinate below the table. */
function drawTable(
  document: PdfDocument,
  top: number,
  { caption, rows, labelFraction }: { caption: string; rows: ReceiptRow[]; labelFraction: number },
): number {
  const width = getContentWidth(document);
  const labelWidth = width * labelFraction;
  const mutedColor = lightColors.onSurfaceVariant;
  let y = drawText(document, caption, { x: PAGE_MARGIN, y: top + 26, size: 13, weight: 'semibold' }) + ROW_PADDING;

  for (const { label, value, isTotal } of rows) {
    const size = isTotal ? 13 : 11;
    const cells: (Omit<PdfTextOptions, 'y'> & { text: string })[] = [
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
    if (y + MAX_ITEM_ROW_HEIGHT > document.page.height - PAGE_MARGIN - FOOTER_HEIGHT) {
      document.addPage();
      y = PAGE_MARGIN;
    }
    document.rect(PAGE_MARGIN, y, width, 0.75).fill(lightColors.outlineVariant);
    y = Math.max(...cells.map((cell) => drawText(document, cell.text, { ...cell, y: y + ROW_PADDING }))) + ROW_PADDING;
  }
  return y;
}

export function renderReceiptPdf({ settings }: Context, receipt: Receipt): Promise<Buffer> {
  return renderPdf({ title: `Hirebell receipt ${receipt.number}`, country: receipt.companyCountry }, (document) => {
    const detailsBottom = drawTable(document, drawHeader(document, receipt), {
      caption: 'Details',
      rows: listReceiptDetailRows(receipt),
      labelFraction: 0.25,
    });
    drawTable(document, detailsBottom, { caption: 'Items', rows: listReceiptAmountRows(receipt), labelFraction: 0.75 });
    drawText(document, `This post does not renew. Questions? Write to ${settings.supportEmail}.`, {
      x: PAGE_MARGIN,
      y: document.page.height - PAGE_MARGIN - FOOTER_HEIGHT / 2,
      width: getContentWidth(document),
      size: 10,
      color: lightColors.onSurfaceVariant,
    });
  });
}
