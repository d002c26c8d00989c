import { randomUUID } from 'node:crypto';

import { afterAll, expect, test } from 'vitest';

import { createTestCompany, createTestDraft, createTestUser, publishDraft } from '../../support/factories';
import { startTestEnvironment } from '../../support/test-environment';

const UNKNOWN_CODES = { country: 'ZZ', currency: 'ABC' };

const environment = await startTestEnvironment({ dependencies: { boardCatalog: new Map() } });
afterAll(() => environment.stop());

test('unknown country and currency codes are field errors for a company and for a draft', async () => {
  const [user, owner] = await Promise.all([createTestUser(environment), createTestCompany(environment)]);
  const fields = { name: 'Brook Bakery', city: 'Denver', postcode: '80202', ...UNKNOWN_CODES };
  for (const { status, body } of [
    await user.api.sendRequest('POST', '/company', fields),
    await owner.api.sendRequest('PATCH', '/company', UNKNOWN_CODES),
    await owner.api.sendRequest('PUT', `/jobs/${randomUUID()}`, UNKNOWN_CODES),
  ]) {
    expect(status).toBe(400);
    expect(body.error.fields).toEqual({ country: 'Choose a country.', currency: 'Choose a currency.' });
  }
  expect(await owner.api.patch('/company', { country: ' xk', currency: 'eur' })).toMatchObject({
    country: 'XK',
    currency: 'EUR',
  });
});

test('a company that has stored unknown codes still opens, saves and publishes its jobs', async () => {
  const owner = await createTestCompany(environment);
  const { database } = environment.server.context;
  await database.updateTable('companies').set(UNKNOWN_CODES).where('id', '=', owner.company.id).execute();
  expect(await owner.api.patch('/company', { name: 'Brook Bakery' })).toMatchObject(UNKNOWN_CODES);

  const { id, title, description } = await createTestDraft(owner, UNKNOWN_CODES);
  await owner.api.patch('/company', { country: 'US', currency: 'USD' });
  await owner.api.put(`/jobs/${id}`, { title, description, payMin: 1800, ...UNKNOWN_CODES });
  expect((await fetch((await publishDraft(owner, id)).publicUrl)).status).toBe(200);
});
