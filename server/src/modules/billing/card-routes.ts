import { billingSummarySchema, cardSetupSchema, saveCardRequestSchema } from '@hirebell/contracts/billing';
import { idParamsSchema } from '@hirebell/contracts/common';

import type { Context } from '../../platform/context';
import { getMember } from '../../platform/http/access';
import type { HttpApp } from '../../platform/server-module';
import { cancelCardSetup, getCardSetup, refreshCardSetup, savePaymentMethod } from './card-setups';
import { getBillingSummary } from './quotes';

export function registerCardRoutes(app: HttpApp, context: Context): void {
  const config = { access: 'owner' } as const;
  const setupOptions = { config, schema: { params: idParamsSchema, response: { 200: cardSetupSchema } } };

  app.get('/billing', { config, schema: { response: { 200: billingSummarySchema } } }, (request) =>
    getBillingSummary(context, getMember(request).companyId),
  );

  app.put(
    '/billing/card',
    { config, schema: { body: saveCardRequestSchema, response: { 200: billingSummarySchema, 202: cardSetupSchema } } },
    async (request, reply) => {
      const owner = getMember(request);
      const client = { ipAddress: request.ip, userAgent: request.headers['user-agent'] ?? 'Unknown' };
      const challengedSetup = await savePaymentMethod(context, owner, request.body, client);
      return challengedSetup ? reply.code(202).send(challengedSetup) : getBillingSummary(context, owner.companyId);
    },
  );

  app.get('/billing/card-setups/:id', setupOptions, (request) =>
    getCardSetup(context, getMember(request).companyId, request.params.id),
  );

  app.post('/billing/card-setups/:id/refresh', setupOptions, async (request) =>
    refreshCardSetup(context, await getCardSetup(context, getMember(request).companyId, request.params.id)),
  );

  app.post('/billing/card-setups/:id/cancel', setupOptions, async (request) =>
    cancelCardSetup(context, await getCardSetup(context, getMember(request).companyId, request.params.id)),
  );
}
