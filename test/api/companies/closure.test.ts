import { randomUUID } from 'node:crypto';

import { afterAll, expect, test } from 'vitest';

import { prepareDatabase } from '../../../dev/database-admin';
import { createTestCompany, createTestUser, publishTestJob } from '../../support/factories';
import { createTestInvite, createTestMember } from '../../support/team-factories';
import { startTestEnvironment } from '../../support/test-environment';
import { waitForIdleTasks } from '../../support/wait';

const COMPANY_FIELDS = { name: 'Brook Bakery', city: 'Denver', postcode: '80202' };

const environment = await startTestEnvironment({ dependencies: { boardCatalog: new Map() } });
const { database } = environment.server.context;
afterAll(() => environment.stop());

const createOwner = (fields) => createTestCompany(environment, { card: null, ...fields });
const closeCompany = ({ api, password }) => api.delete('/company', { password });

async function listMailSubjects({ email }) {
  await waitForIdleTasks(environment);
  return environment.smtpSink.mails.filter(({ to }) => to === email).map(({ subject }) => subject);
}

test.each([
  ['/company', createOwner],
  ['/me', () => createTestUser(environment)],
])('DELETE %s without the password returns 400 and deletes nothing', async (path, createAccount) => {
  const { api } = await createAccount();
  for (const body of [undefined, {}, { password: '' }, { password: 'incorrect' }])
    expect((await api.sendRequest('DELETE', path, body)).status).toBe(400);
  expect((await api.sendRequest('GET', path)).status).toBe(200);
});

test('the owner gets one email for the closure and one for the deletion of the account', async () => {
  const owner = await createOwner();
  const requestDeletion = () => owner.api.sendRequest('DELETE', '/me', { password: owner.password });
  expect((await requestDeletion()).body.error.code).toBe('user_is_owner');
  await closeCompany(owner);
  await requestDeletion();
  expect((await listMailSubjects(owner)).toSorted()).toEqual([
    'Your Hirebell account was deleted',
    'Your company on Hirebell was closed',
  ]);
});

test('repeated closures succeed, and send one address at most 5 emails a day', async () => {
  const user = await createTestUser(environment);
  for (let index = 0; index < 7; index += 1) {
    await user.api.post('/company', COMPANY_FIELDS);
    await closeCompany(user);
  }
  expect(await listMailSubjects(user)).toHaveLength(5);
});

test('a member learns that the company was closed, until they join another', async () => {
  const [owner, nextOwner] = await Promise.all([createOwner(), createOwner(COMPANY_FIELDS)]);
  const member = await createTestMember(environment, owner);
  await closeCompany(owner);
  expect(await member.api.get('/me/former-company')).toEqual({ name: 'Larkspur Coffee', isClosed: true });
  expect((await owner.api.get('/me/former-company')).name).toBeNull();

  const { code } = await createTestInvite(environment, nextOwner, member.email);
  await member.api.post('/invites/accept', { code });
  await member.api.post('/company/leave');
  expect(await member.api.get('/me/former-company')).toEqual({ name: 'Brook Bakery', isClosed: false });
});

test('the page of a closed company does not pass to the next company of that name', async () => {
  const owner = await createOwner({ name: 'Corner Deli' });
  await closeCompany(owner);
  expect((await createOwner({ name: 'Corner Deli' })).company.slug).toMatch(/^corner-deli-\w{6}$/);
  expect((await fetch(owner.company.publicUrl)).status).toBe(404);
});

test('the migrations reserve the slugs of existing companies, and of closed ones that have a receipt', async () => {
  const existingOwner = await createOwner({ name: `Shop ${randomUUID().slice(0, 8)}` });
  const formerOwner = await createTestCompany(environment, { name: 'Zoë’s Café & Bar' });
  await publishTestJob(formerOwner);
  await closeCompany(formerOwner);
  await waitForIdleTasks(environment);
  await database.schema.dropTable('company_slugs').ifExists().execute();
  await database.deleteFrom('kysely_migration').where('name', '>=', '1800').execute();
  await prepareDatabase(environment.databaseUrl);

  await closeCompany(existingOwner);
  for (const { company } of [existingOwner, formerOwner])
    expect((await createOwner({ name: company.name })).company.slug).not.toBe(company.slug);
});
