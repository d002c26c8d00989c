import {
  billingSummarySchema,
  checkoutQuoteSchema,
  checkoutRequestSchema,
  postingSchema,
  pricingSchema,
} from '@hirebell/contracts/billing';
import { cardDetailsSchema } from '@hirebell/contracts/cards';
import { idParamsSchema, pageQuerySchema } from '@hirebell/contracts/common';
import { getReceiptFileName, receiptPageSchema, receiptSchema } from '@hirebell/contracts/receipts';

import { getMember } from '../../platform/http/access';
import { sendDownload } from '../../platform/http/download';
import type { ServerModule } from '../../platform/server-module';
import { confirmCheckout } from './checkout';
import { billingMigrations } from './migrations';
import { savePaymentMethod } from './payment-methods';
import { getBillingSummary, getCheckoutQuote, getPricing } from './quotes';
import { sendReceiptMailTask } from './receipt-mail';
import { renderReceiptPdf } from './receipt-pdf';
import { getReceipt, listReceipts } from './receipt-queries';
import { reconcilePostingTask } from './reconciliation';
import { auditPremiumBoardsTask, refundPostingTask } from './refunds';

export { markPostingNotCharged } from './posting-rows';
export { renderReceiptPdf } from './receipt-pdf';
export { listReceipts } from './receipt-queries';

export const billingModule: ServerModule = {
  migrations: billingMigrations,
  eventHandlers: {
    async ownershipTransferred({ database }, { companyId }) {
      await database.deleteFrom('payment_methods').where('companyId', '=', companyId).execute();
    },
  },
  tasks: [reconcilePostingTask, auditPremiumBoardsTask, refundPostingTask, sendReceiptMailTask],
  registerRoutes(app, context) {
    const memberConfig = { access: 'member' } as const;
    const config = { access: 'owner' } as const;

    app.get('/pricing', { config: memberConfig, schema: { response: { 200: pricingSchema } } }, (request) =>
      getPricing(context, getMember(request).companyId),
    );

    app.get(
      '/jobs/:id/quote',
      { config: memberConfig, schema: { params: idParamsSchema, response: { 200: checkoutQuoteSchema } } },
      (request) => getCheckoutQuote(context, getMember(request), request.params.id),
    );

    app.post(
      '/jobs/:id/checkout',
      {
        config,
        schema: {
          params: idParamsSchema,
          body: checkoutRequestSchema,
          response: { 200: postingSchema, 202: postingSchema },
        },
      },
      async (request, reply) => {
        const posting = await confirmCheckout(context, getMember(request), request.params.id, request.body);
        return reply.code(posting.status === 'pending' ? 202 : 200).send(posting);
      },
    );

    app.get('/billing', { config, schema: { response: { 200: billingSummarySchema } } }, (request) =>
      getBillingSummary(context, getMember(request).companyId),
    );

    app.put(
      '/billing/card',
      { config, schema: { body: cardDetailsSchema, response: { 200: billingSummarySchema } } },
      async (request) => {
        const owner = getMember(request);
        await savePaymentMethod(context, owner, request.body, request.ip);
        return getBillingSummary(context, owner.companyId);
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
  },
};
