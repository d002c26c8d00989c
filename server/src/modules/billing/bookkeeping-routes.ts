import {
  bookkeepingSchema,
  getStatementFileName,
  STATEMENT_MIME_TYPES,
  statementQuerySchema,
  updateBookkeepingSchema,
} from '@hirebell/contracts/bookkeeping';
import { idParamsSchema, pageQuerySchema } from '@hirebell/contracts/common';
import { getReceiptFileName, receiptPageSchema, receiptSchema } from '@hirebell/contracts/receipts';

import type { Context } from '../../platform/context';
import { getMember } from '../../platform/http/access';
import { sendDownload } from '../../platform/http/download';
import type { HttpApp } from '../../platform/server-module';
import { getBookkeeping, setReceiptEmail } from './bookkeeping';
import { renderReceiptPdf } from './receipt-pdf';
import { getReceipt, listReceipts } from './receipt-queries';
import { renderStatementPdf } from './statement-pdf';
import { getStatement, renderStatementCsv } from './statements';

export function registerBookkeepingRoutes(app: HttpApp, context: Context): void {
  const config = { access: 'owner' } as const;

  app.get('/billing/bookkeeping', { config, schema: { response: { 200: bookkeepingSchema } } }, (request) =>
    getBookkeeping(context, getMember(request).companyId),
  );

  app.patch(
    '/billing/bookkeeping',
    { config, schema: { body: updateBookkeepingSchema, response: { 200: bookkeepingSchema } } },
    async (request) => {
      const owner = getMember(request);
      await setReceiptEmail(context, owner, request.body.receiptEmail);
      return getBookkeeping(context, owner.companyId);
    },
  );

  for (const format of ['csv', 'pdf'] as const)
    app.get(
      `/billing/statement.${format}`,
      { config, schema: { querystring: statementQuerySchema } },
      async (request, reply) => {
        const statement = await getStatement(context, getMember(request).companyId, request.query.year);
        return sendDownload(reply, {
          fileName: getStatementFileName(statement.year, format),
          mimeType: STATEMENT_MIME_TYPES[format],
          content: format === 'csv' ? renderStatementCsv(statement) : await renderStatementPdf(context, statement),
        });
      },
    );

  app.get(
    '/billing/receipts',
    { config, schema: { querystring: pageQuerySchema, response: { 200: receiptPageSchema } } },
    (request) => listReceipts(context, getMember(request).companyId, request.query),
  );

  app.get(
    '/billing/receipts/:id',
    { config, schema: { params: idParamsSchema, response: { 200: receiptSchema } } },
    (request) => getReceipt(context, getMember(request).companyId, request.params.id),
  );

  app.get('/billing/receipts/:id/pdf', { config, schema: { params: idParamsSchema } }, async (request, reply) => {
    const receipt = await getReceipt(context, getMember(request).companyId, request.params.id);
    const content = await renderReceiptPdf(context, receipt);
    return sendDownload(reply, { fileName: getReceiptFileName(receipt), mimeType: 'application/pdf', content });
  });
}
