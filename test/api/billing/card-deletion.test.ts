import { afterAll, afterEach, beforeAll, expect, test, vi } from 'vitest';

import {
  advanceClockAndWait,
  createCard,
  createPayableDraft,
  expectChargedOnce,
  sendCheckout,
  startBillingEnvironment,
  transferCompany,
} from '../../support/billing-environment';
import { createTestCompany } from '../../support/factories';
import { waitForIdleTasks } from '../../support/wait';

const MASTERCARD = createCard('5555555555554444');
let environment;

beforeAll(async () => {
  environment = await startBillingEnvironment();
});
afterEach(() => vi.restoreAllMocks());
afterAll(() => environment.stop());

async function listProcessorBrands(owner) {
  await waitForIdleTasks(environment);
  return environment.paymentGateway.listCards(owner.company.id).map(({ brand }) => brand);
}

test.each([
  ['a replacement', ['Mastercard'], (owner) => owner.api.put('/billing/card', MASTERCARD)],
  ['a transfer', [], (owner) => transferCompany(environment, owner)],
  ['closing', [], (owner) => owner.api.delete('/company', { password: owner.password })],
])('%s deletes the card at the processor, also after a failed attempt', async (_name, expectedBrands, removeCard) => {
  const owner = await createTestCompany(environment);
  vi.spyOn(environment.paymentGateway, 'deleteCard').mockRejectedValueOnce(new Error('HTTP 503'));

  await removeCard(owner);
  await advanceClockAndWait(environment, 0.1);

  expect(await listProcessorBrands(owner)).toEqual(expectedBrands);
});

test('a replaced card is deleted only after its pending payment', async () => {
  const { owner, job } = await createPayableDraft(environment);
  vi.spyOn(environment.paymentGateway, 'charge').mockRejectedValueOnce(new Error('HTTP 503'));
  await sendCheckout(owner, job);

  await owner.api.put('/billing/card', MASTERCARD);

  expect(await listProcessorBrands(owner)).toEqual(['Visa', 'Mastercard']);
  for (const durationHours of [0.1, 0.1]) await advanceClockAndWait(environment, durationHours);
  await expectChargedOnce(environment, owner, job);
  expect(await listProcessorBrands(owner)).toEqual(['Mastercard']);
});

test('a card that is saved again under its earlier reference is kept', async () => {
  const saveCardSpy = vi.spyOn(environment.paymentGateway, 'saveCard');
  const owner = await createTestCompany(environment, { card: MASTERCARD });
  saveCardSpy.mockReturnValueOnce(saveCardSpy.mock.results[0].value);

  await owner.api.put('/billing/card', MASTERCARD);

  expect(await listProcessorBrands(owner)).toEqual(['Mastercard']);
});

test('a card whose saveCard response was lost is deleted', async () => {
  const owner = await createTestCompany(environment);
  vi.spyOn(environment.paymentGateway, 'saveCard').mockImplementationOnce(async (...saveArguments) => {
    await environment.paymentGateway.saveCard(...saveArguments);
    throw new Error('saveCard response timed out');
  });

  expect((await owner.api.sendRequest('PUT', '/billing/card', MASTERCARD)).status).toBe(424);
  await advanceClockAndWait(environment, 0.1);

  expect(await listProcessorBrands(owner)).toEqual(['Visa']);
  expect((await owner.api.get('/billing')).card.brand).toBe('Visa');
});
