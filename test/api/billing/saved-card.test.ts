import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { createLogger } from '@hirebell/server/platform/logger';
import { afterAll, afterEach, beforeAll, expect, onTestFinished, test, vi } from 'vitest';

import { TEST_CARD_NUMBERS } from '../../fake-payment-gateway';
import {
  advanceClockAndWait,
  createCard,
  createPayableDraft,
  sendCheckout,
  startBillingEnvironment,
} from '../../support/billing-environment';
import { createTestCompany, VALID_CARD } from '../../support/factories';
import { listTablesContaining } from '../../support/table-scan';
import { createTestMember } from '../../support/team-factories';

const MASTERCARD = createCard('5555555555554444');
const logLines = [];
let environment;

beforeAll(async () => {
  environment = await startBillingEnvironment({
    logger: createLogger('trace', { write: (line) => logLines.push(line) }),
  });
});
afterEach(() => vi.restoreAllMocks());
afterAll(() => environment.stop());

function sendCard(account, card) {
  return account.api.sendRequest('PUT', '/billing/card', card);
}

test('a number with separators and a two-digit year save the same card', async () => {
  const owner = await createTestCompany(environment, { card: null });
  expect(await owner.api.get('/billing')).toMatchObject({ card: null, trialEndsAt: null });
  const saveCardSpy = vi.spyOn(environment.paymentGateway, 'saveCard');

  const { body } = await sendCard(owner, {
    ...MASTERCARD,
    number: ' 5555-5555 5555\u00a04444\n',
    expiryYear: MASTERCARD.expiryYear % 100,
  });

  expect(saveCardSpy).toHaveBeenCalledExactlyOnceWith(
    owner.company.id,
    MASTERCARD,
    expect.objectContaining({ currency: 'USD' }),
  );
  expect(body.card).toEqual({
    brand: 'Mastercard',
    last4: '4444',
    expiryMonth: 12,
    expiryYear: MASTERCARD.expiryYear,
    expiryStatus: 'valid',
  });
});

test('an invalid card, a decline and a processor failure each keep the old card', async () => {
  const owner = await createTestCompany(environment);

  const typo = await sendCard(owner, createCard('5555555555554445'));
  const expired = await sendCard(owner, { ...MASTERCARD, expiryYear: 2020 });
  const declined = await sendCard(owner, createCard(TEST_CARD_NUMBERS.incorrectCvc));
  vi.spyOn(environment.paymentGateway, 'saveCard').mockRejectedValueOnce(new Error('HTTP 503'));
  const failed = await sendCard(owner, MASTERCARD);

  expect(typo.body.error.fields).toEqual({ number: 'Check the card number for a typo.' });
  expect(expired.body.error.fields).toEqual({ expiryYear: 'This card has expired.' });
  expect([declined.status, declined.body.error.details]).toEqual([402, { reason: 'incorrect_cvc' }]);
  expect(failed.body.error.code).toBe('processor_unavailable');
  expect((await owner.api.get('/billing')).card.last4).toBe('4242');
});

test('the saved card is reported as expiring, then as expired, and its charge is then declined', async () => {
  const now = environment.clock.now();
  const card = { ...VALID_CARD, expiryMonth: now.getUTCMonth() + 1, expiryYear: now.getUTCFullYear() };
  const { owner, job } = await createPayableDraft(environment, card);
  expect((await owner.api.get('/billing')).card.expiryStatus).toBe('expiring');

  await advanceClockAndWait(environment, 32 * 24);

  expect((await owner.api.get('/billing')).card.expiryStatus).toBe('expired');
  expect((await sendCheckout(owner, job)).body.error.details).toEqual({ reason: 'expired_card' });
});

test('a member can read the pricing but no other billing route', async () => {
  const member = await createTestMember(environment, await createTestCompany(environment));

  expect(await member.api.get('/pricing')).toEqual({
    basePrice: 4900,
    currency: 'USD',
    trial: true,
    trialEndsAt: null,
  });
  expect((await sendCard(member, MASTERCARD)).status).toBe(403);
  for (const path of ['/billing', '/billing/receipts'])
    expect((await member.api.sendRequest('GET', path)).status).toBe(403);
});

test('a company can try 20 cards an hour', async () => {
  const owner = await createTestCompany(environment, { card: null });
  for (let index = 0; index < 20; index += 1)
    expect((await sendCard(owner, createCard(TEST_CARD_NUMBERS.incorrectCvc))).status).toBe(402);

  expect((await sendCard(owner, VALID_CARD)).status).toBe(429);
});

test('no card number reaches a response, the database, the logs or the state of the fake processor', async () => {
  const cardNumbers = [...Object.values(TEST_CARD_NUMBERS), '4242424242424241'];
  const responseBodies = [];
  for (const number of cardNumbers) {
    const { owner, job } = await createPayableDraft(environment, null);
    const malformedResponse = await fetch(`${environment.backendUrl}/billing/card`, {
      method: 'PUT',
      headers: { authorization: `Bearer ${owner.token}`, 'content-type': 'application/json' },
      body: `x${number}`,
    });
    responseBodies.push(
      await malformedResponse.text(),
      (await sendCard(owner, createCard(number))).body,
      (await sendCheckout(owner, job)).body,
    );
  }

  const stateFileNames = (await readdir(environment.stateDirectory)).filter((name) => name.endsWith('.json'));
  const stateFiles = await Promise.all(
    stateFileNames.map((name) => readFile(join(environment.stateDirectory, name), 'utf8')),
  );
  const storedText = JSON.stringify([responseBodies, logLines, stateFiles]);

  expect(await listTablesContaining(environment, '"0119"')).toEqual(['payment_methods', 'postings']);
  expect(await listTablesContaining(environment, ...cardNumbers)).toEqual([]);
  expect(logLines.join()).toContain('/billing/card');
  expect(cardNumbers.filter((number) => storedText.includes(number))).toEqual([]);
});

test('one IP address can try 200 cards a day across companies', async () => {
  await advanceClockAndWait(environment, 25);
  onTestFinished(() => advanceClockAndWait(environment, 25));
  const card = createCard(TEST_CARD_NUMBERS.incorrectCvc);
  for (let index = 0; index < 10; index += 1) {
    const owner = await createTestCompany(environment, { card: null });
    const responses = await Promise.all(Array.from({ length: 20 }, () => sendCard(owner, card)));
    expect(responses.map(({ status }) => status)).toEqual(Array(20).fill(402));
  }

  expect((await sendCard(await createTestCompany(environment, { card: null }), VALID_CARD)).status).toBe(429);
});
