import { formatDate } from '@hirebell/contracts/dates';
import { lightColors } from '@hirebell/contracts/design-tokens';
import { formatMoney } from '@hirebell/contracts/money';
import {
  listReceiptAmountRows,
  listReceiptDetailRows,
  type Receipt,
  type ReceiptRow,
} from '@hirebell/contracts/receipts';

import type { Context } from '../../platform/context';
import { drawBrandMark, renderPdf, type PdfDocument } from '../../platform/pdf/document';
import { drawText, measureText, type PdfTextOptions } from '../../platform/pdf/text';

const PAGE_MARGIN = 56;
const FOOTER_HEIGHT = 24;
const ROW_PADDING = 9;

type Cell = Omit<PdfTextOptions, 'y'> & { text: string };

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
  function drawAmount(verb: string, date: string, amount: number, align: 'left' | 'right'): void {
    const options = { x: PAGE_MARGIN + 22, width: width - 44, align, color: lightColors.onPrimaryContainer };
    drawText(document, `${verb} on ${formatDate(date, receipt.timeZone)}`, { ...options, y: panel.y + 20, size: 12 });
    const amountText = formatMoney(amount, receipt.currency);
    drawText(document, amountText, { ...options, y: panel.y + 38, size: 30, weight: 'semibold' });
  }
  drawAmount(receipt.total > 0 ? 'Paid' : 'Issued', receipt.issuedAt, receipt.total, 'left');
  if (receipt.refundedAt) drawAmount('Refunded', receipt.refundedAt, receipt.refundedAmount, 'right');
  return panel.y + panel.height;
}

function isRowFitting(document: PdfDocument, cells: Cell[], top: number): boolean {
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
    if (!isRowFitting(document, cells, y)) {
      document.addPage();
      y = drawCaption(document, `${caption}, continued`, PAGE_MARGIN);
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
