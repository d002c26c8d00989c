import { checkoutQuoteSchema, checkoutRequestSchema, postingSchema, pricingSchema } from '@hirebell/contracts/billing';
import { idParamsSchema } from '@hirebell/contracts/common';

import type { Context } from '../../platform/context';
import { getMember, getSender } from '../../platform/http/access';
import type { HttpApp } from '../../platform/server-module';
import { confirmCheckout } from './checkout';
import { cancelJobPayment, getJobPayment, refreshJobPayment } from './job-payments';
import { getCheckoutQuote, getPricing } from './quotes';

export function registerCheckoutRoutes(app: HttpApp, context: Context): void {
  const memberConfig = { access: 'member' } as const;
  const config = { access: 'owner' } as const;
  const paymentSchema = { params: idParamsSchema, response: { 200: postingSchema } };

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
      const posting = await confirmCheckout(context, getSender(request), request.params.id, request.body);
      return reply.code(posting.status === 'pending' ? 202 : 200).send(posting);
    },
  );

  app.get('/jobs/:id/payment', { config: memberConfig, schema: paymentSchema }, (request) =>
    getJobPayment(context, getMember(request), request.params.id),
  );

  app.post('/jobs/:id/payment/refresh', { config, schema: paymentSchema }, (request) =>
    refreshJobPayment(context, getMember(request), request.params.id),
  );

  app.post('/jobs/:id/payment/cancel', { config, schema: paymentSchema }, (request) =>
    cancelJobPayment(context, getMember(request), request.params.id),
  );
}
