import { formatMoney } from '@hirebell/contracts/money';
import fastify from 'fastify';
import { z } from 'zod';

import { LOOPBACK_HOST } from '../dev/ports';
import type { FakePaymentGateway } from './fake-payment-gateway';

const paramsSchema = z.object({ key: z.string(), answer: z.enum(['approve', 'refuse']).optional() });

function renderPage(content: string): string {
  return `<!doctype html><html lang="en"><meta charset="utf-8"><meta name="viewport" content="width=device-width">
    <title>Test Bank</title><style>body { font: 17px system-ui; margin: 24px } button { font: inherit; padding: 12px 20px }</style>
    <h1>Test Bank</h1>${content}</html>`;
}

/** Serves the page on which a cardholder answers one of the fake processor's challenges. */
export async function startFakeBank(gateway: FakePaymentGateway, port: number): Promise<{ stop(): Promise<void> }> {
  const app = fastify({ forceCloseConnections: true });
  app.addContentTypeParser('application/x-www-form-urlencoded', (_request, _body, done) => done(null));

  app.all('/challenges/:key/:answer?', (request, reply) => {
    const { key, answer } = paramsSchema.parse(request.params);
    const challenge = gateway.listChallenges().find(({ idempotencyKey }) => idempotencyKey === key);
    if (!challenge) return reply.code(404).type('text/html').send(renderPage('<p>This request has ended.</p>'));
    if (answer && request.method === 'POST') {
      gateway.answerChallenge(key, answer === 'approve');
      // Always claims success, so that a client that trusts the link fails its tests.
      return reply.redirect(`${challenge.returnUrl}?status=succeeded`, 303);
    }

    const { challengeUrl } = challenge;
    const action =
      'card' in challenge
        ? 'save your card'
        : `charge ${formatMoney(challenge.charge.amount, challenge.charge.currency)}`;
    return reply.type('text/html').send(
      renderPage(`<p>Hirebell wants to ${action}.</p><form method="post">
        <button formaction="${challengeUrl}/approve">Approve</button>
        <button formaction="${challengeUrl}/refuse">Refuse</button></form>`),
    );
  });

  await app.listen({ host: LOOPBACK_HOST, port });
  return { stop: () => app.close() };
}
