import { expect, onTestFinished, test } from 'vitest';

import { createCard, listReceipts, PREMIUM_BOARD } from '../../support/billing-environment';
import { createTestCompany, publishTestJob } from '../../support/factories';
import { startProductionServer } from '../../support/production-server';
import { waitUntil } from '../../support/wait';

test('the production build publishes a paid job through Hyperswitch with settings alone', async () => {
  const environment = await startProductionServer({
    variables: { PAYMENT_GATEWAY_TYPE: 'hyperswitch', SELLER_NAME: 'Bell Jobs LLC', SELLER_TAX_ID: '12-3456789' },
  });
  onTestFinished(() => environment.stop());
  const { paymentGateway } = environment;
  const owner = await createTestCompany(environment);
  await owner.api.put('/billing/card', createCard('5555555555554444'));

  const job = await publishTestJob(owner, { premiumBoardIds: [PREMIUM_BOARD.id] });

  const [receipt] = await listReceipts(owner);
  expect(job.status).toBe('live');
  expect(receipt).toMatchObject({ seller: 'Bell Jobs LLC, Tax ID 12-3456789', card: { brand: 'Mastercard' } });
  expect(paymentGateway.listCharges()).toMatchObject([{ idempotencyKey: receipt.id, amount: PREMIUM_BOARD.price }]);
  await waitUntil(() => paymentGateway.listCards(owner.company.id).length === 1);
});
