import { randomUUID } from 'node:crypto';

import { lockActiveMemberIds } from '@hirebell/server/modules/notifications/recipients';
import { runTransaction } from '@hirebell/server/platform/database/transaction';
import { sql } from 'kysely';
import { afterAll, expect, test, vi } from 'vitest';

import { createTestApplicant } from '../../support/applicant-factories';
import { createTestCompany, createTestDraft, createTestUser, publishTestJob } from '../../support/factories';
import { createTestInvite, createTestMember } from '../../support/team-factories';
import { listTablesContaining } from '../../support/table-scan';
import { startTestEnvironment } from '../../support/test-environment';
import { waitForIdleTasks, waitForMail, waitUntil } from '../../support/wait';

const RACE_ROUND_COUNT = 4;

const environment = await startTestEnvironment({ dependencies: { boardCatalog: new Map() } });
const { database } = environment.server.context;
afterAll(() => environment.stop());

async function createTeam(companyFields = { card: null }) {
  const owner = await createTestCompany(environment, companyFields);
  return { owner, member: await createTestMember(environment, owner, { name: `Jonas ${randomUUID()}` }) };
}

async function createReviewedApplicant({ owner, member }) {
  const job = await createTestDraft(owner);
  const applicant = await createTestApplicant(environment, job);
  await member.api.post(`/applicants/${applicant.id}/notes`, { id: randomUUID(), body: 'Great latte art' });
  await member.api.put(`/applicants/${applicant.id}/rating`, { stars: 4 });
  return { job, applicant };
}

function requestTransfer(owner, member, password = owner.password) {
  return owner.api.sendRequest('POST', '/company/transfer', { userId: member.user.id, password });
}

function requestDeletion({ api, password }) {
  return api.sendRequest('DELETE', '/me', { password });
}

/** Holds the rows that the requests lock until all of them wait, so that they always overlap. Returns their statuses. */
async function runConcurrently({ owner, member }, requests) {
  const { responses } = await database.transaction().execute(async (transaction) => {
    await sql`SELECT 1 FROM companies, users WHERE companies.id = ${owner.company.id} AND users.id = ${member.user.id} FOR UPDATE`.execute(
      transaction,
    );
    const pendingResponses = [];
    for (const sendRequest of requests) {
      pendingResponses.push(sendRequest());
      await vi.waitFor(async () => {
        const { rows } = await sql`
          SELECT 1 FROM information_schema.processlist WHERE db = DATABASE() AND info REGEXP '^select .* from .(companies|users). .* for update$'`.execute(
          transaction,
        );
        expect(rows).toHaveLength(pendingResponses.length);
      }, 30_000);
    }
    return { responses: Promise.all(pendingResponses) };
  });
  return (await responses).map(({ status }) => status);
}

async function expectOneActiveOwner(companyId) {
  const owners = await database
    .selectFrom('memberships')
    .innerJoin('companies', 'companies.id', 'companyId')
    .select(['status', 'userId', 'ownerId'])
    .where('companyId', '=', companyId)
    .where('role', '=', 'owner')
    .execute();
  expect(owners).toMatchObject([{ status: 'active', userId: owners[0]?.ownerId }]);
}

test('removal ends access, queued pushes and unread rows at once, and keeps the notes', async () => {
  const team = await createTeam();
  const { owner, member } = team;
  const sendPush = vi.spyOn(environment.pushService, 'send').mockRejectedValue(new Error('The relay is unavailable'));
  const { applicant } = await createReviewedApplicant(team);
  await waitForIdleTasks(environment);
  expect((await member.api.get('/me/unread-counts')).unreadApplicantCount).toBe(1);

  await owner.api.delete(`/members/${member.user.id}`);
  expect((await member.api.sendRequest('GET', `/applicants/${applicant.id}`)).status).toBe(403);
  expect(await member.api.get('/me')).toMatchObject({ role: null, company: null });
  expect(await member.api.get('/me/former-company')).toEqual({ name: owner.company.name, isClosed: false });
  expect(
    (await listTablesContaining(environment, member.user.id)).filter((name) => name.startsWith('unread_')),
  ).toEqual([]);
  expect((await owner.api.get(`/applicants/${applicant.id}`)).notes).toMatchObject([{ authorName: 'Former member' }]);

  sendPush.mockRestore();
  await environment.advanceClock(0.1);
  await waitForIdleTasks(environment);
  const pushes = environment.pushService.sentPushes.filter(({ payload }) => payload.applicantId === applicant.id);
  expect(pushes.map(({ userId }) => userId)).toEqual([owner.user.id]);
});

test('a removal that waits for an application does not hold the user row that the application locks next', async () => {
  const { owner, member } = await createTeam();
  const { removal } = await runTransaction(environment.server.context, async (transaction) => {
    await lockActiveMemberIds(transaction, owner.company.id);
    const pendingRemoval = owner.api.delete(`/members/${member.user.id}`);
    const blockedQueries = sql`
      SELECT 1 FROM information_schema.processlist
      WHERE db = DATABASE() AND info REGEXP '^[[:space:]]*(SELECT userId FROM |update .)memberships'`;
    await waitUntil(async () => (await blockedQueries.execute(transaction.database)).rows.length > 0);
    const userLock = sql`SELECT 1 FROM users WHERE id = ${member.user.id} FOR UPDATE SKIP LOCKED`;
    expect((await userLock.execute(transaction.database)).rows).toHaveLength(1);
    return { removal: pendingRemoval };
  });
  await removal;
});

test('the owner cannot leave or be removed, and another company cannot remove a member', async () => {
  const [{ owner, member }, otherTeam] = await Promise.all([createTeam(), createTeam()]);
  const responses = await Promise.all([
    member.api.sendRequest('DELETE', `/members/${owner.user.id}`),
    owner.api.sendRequest('DELETE', `/members/${owner.user.id}`),
    owner.api.sendRequest('POST', '/company/leave'),
    requestDeletion(owner),
    otherTeam.owner.api.sendRequest('DELETE', `/members/${member.user.id}`),
    requestTransfer(otherTeam.owner, member),
  ]);
  expect(responses.map(({ status }) => status)).toEqual([403, 409, 409, 409, 404, 404]);

  await member.api.post('/company/leave');
  expect((await owner.api.get('/members')).items).toMatchObject([{ userId: owner.user.id }]);
});

test('GET /members returns every row once across pages, including equal timestamps', async () => {
  const owner = await createTestCompany(environment, { card: null });
  environment.clock.freezeTime();
  for (const index of [1, 2, 3, 4]) await owner.api.post('/invites', { email: `paged-${index}@example.com` });
  environment.clock.resumeTime();
  const firstPage = await owner.api.get('/members?limit=3');
  const secondPage = await owner.api.get(`/members?limit=3&cursor=${firstPage.nextCursor}`);
  expect([...firstPage.items, ...secondPage.items]).toEqual((await owner.api.get('/members')).items);
  expect([secondPage.items.length, secondPage.nextCursor]).toEqual([2, null]);
});

test('a transfer needs the password, swaps the roles, removes the card and keeps the trial', async () => {
  const { owner, member } = await createTeam({});
  await publishTestJob(owner);
  const { trialEndsAt } = await owner.api.get('/billing');
  expect(await requestTransfer(owner, member, 'incorrect')).toMatchObject({
    status: 400,
    body: { error: { fields: { password: 'That password isn’t right.' } } },
  });

  expect((await requestTransfer(owner, member)).body.ownerId).toBe(member.user.id);
  expect([(await owner.api.get('/me')).role, (await member.api.get('/me')).role]).toEqual(['member', 'owner']);
  expect(await member.api.get('/billing')).toMatchObject({ card: null, trialEndsAt });
  expect((await owner.api.sendRequest('GET', '/billing')).status).toBe(403);
  await waitForMail(environment, member.email, /now the owner/);
  expect((await requestDeletion(owner)).status).toBe(204);
});

test('a user’s trial continues in a company that they create or receive later', async () => {
  const { owner, member } = await createTeam({});
  await publishTestJob(owner);
  const { trialEndsAt } = await owner.api.get('/pricing');
  const companyFields = { name: 'Brook Bakery', city: 'Denver', postcode: '80202' };
  await owner.api.delete('/company', { password: owner.password });
  await owner.api.post('/company', companyFields);
  expect(await owner.api.get('/pricing')).toMatchObject({ trial: true, trialEndsAt });

  await environment.advanceClock(10 * 24);
  const draft = await createTestDraft(owner);
  expect(await owner.api.get(`/jobs/${draft.id}/quote`)).toMatchObject({ trial: false, trialEndsAt, total: 4900 });

  await member.api.post('/company', companyFields);
  expect(await member.api.get('/pricing')).toMatchObject({ trial: true, trialEndsAt: null });
  await owner.api.delete('/company', { password: owner.password });
  await owner.api.post('/invites/accept', { code: (await createTestInvite(environment, member, owner.email)).code });
  await requestTransfer(member, owner);
  expect(await owner.api.get('/pricing')).toMatchObject({ trial: false, trialEndsAt });
});

test('password confirmations are throttled', async () => {
  const user = await createTestUser(environment);
  await Promise.all(Array.from({ length: 10 }, () => requestDeletion({ ...user, password: 'incorrect' })));
  expect((await requestDeletion(user)).status).toBe(429);
});

test('deleting an account erases its name and email from every table, and keeps the notes', async () => {
  const team = await createTeam();
  const { owner, member } = team;
  const { applicant } = await createReviewedApplicant(team);
  await member.api.post('/support-requests', { id: randomUUID(), body: 'Please check the wording of our ad.' });
  await waitForIdleTasks(environment);

  expect((await requestDeletion(member)).status).toBe(204);
  expect((await member.api.sendRequest('GET', '/me')).status).toBe(401);
  await waitForIdleTasks(environment);
  expect(await listTablesContaining(environment, member.email, member.name)).toEqual([]);
  expect(await owner.api.get(`/applicants/${applicant.id}`)).toMatchObject({
    averageRating: 4,
    notes: [{ authorName: 'Former member', body: 'Great latte art' }],
  });
  expect((await createTestUser(environment, { email: member.email })).user.company).toBeNull();
});

const COMPETING_REQUESTS = {
  'a transfer to another member': async ({ owner }) => {
    const otherMember = await createTestMember(environment, owner);
    return () => requestTransfer(owner, otherMember);
  },
  'the removal of its recipient':
    ({ owner, member }) =>
    () =>
      owner.api.sendRequest('DELETE', `/members/${member.user.id}`),
  'its recipient leaving':
    ({ member }) =>
    () =>
      member.api.sendRequest('POST', '/company/leave'),
  'the deletion of its recipient':
    ({ member }) =>
    () =>
      requestDeletion(member),
  'its recipient joining another company': async ({ member }) => {
    const { code } = await createTestInvite(
      environment,
      await createTestCompany(environment, { card: null }),
      member.email,
    );
    return () => member.api.sendRequest('POST', '/invites/accept', { code, leaveCurrentCompany: true });
  },
};

test.each(Object.entries(COMPETING_REQUESTS))(
  'a transfer concurrent with %s leaves exactly one owner',
  async (_name, prepareRequest) => {
    for (let round = 0; round < RACE_ROUND_COUNT; round += 1) {
      const team = await createTeam();
      const requests = [() => requestTransfer(team.owner, team.member), await prepareRequest(team)];
      const statuses = await runConcurrently(team, round % 2 ? requests.toReversed() : requests);
      expect(statuses.map((status) => Math.floor(status / 100)).toSorted()).toEqual([2, 4]);
      await expectOneActiveOwner(team.owner.company.id);
    }
  },
);

test('a transfer concurrent with closing the company applies only one of them', async () => {
  const team = await createTeam();
  const { owner, member } = team;
  const statuses = await runConcurrently(team, [
    () => requestTransfer(owner, member),
    () => owner.api.sendRequest('DELETE', '/company', { password: owner.password }),
  ]);
  expect([
    [200, 403, 'owner'],
    [404, 204, null],
  ]).toContainEqual([...statuses, (await member.api.get('/me')).role]);
});
