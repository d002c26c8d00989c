import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';

import { sql } from 'kysely';
import { createConnection } from 'mysql2/promise';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';

import { ApiClient } from '../../../dev/api-client';
import { postToGateway } from '../../../dev/applicants/board-applicants';
import { getDatabaseName, replaceDatabaseName } from '../../../dev/database-admin';
import { createTestCompany, createTestEmail, VALID_JOB_FIELDS } from '../../support/factories';
import { listThread } from '../../support/message-factories';
import { startProductionEnvironment } from '../../support/production-server';
import { waitUntil } from '../../support/wait';

const CLIENT_COUNT = 8;
const JOBS_PER_CLIENT = 6;
const SIGKILL_CHARGE_COUNT = 18;
const REQUESTS_PER_CONNECTION_KILL = 60;
const MAX_CONNECTION_KILL_COUNT = 8;

let environment;
let boards;
let adminConnection;
let instances;
let requestCount = 0;
let failedRequestCount = 0;
let killedConnectionCount = 0;
const instanceUrlsByPostingId = new Map();

beforeAll(async () => {
  environment = await startProductionEnvironment();
  const catalogBoards = [...environment.boards.catalog.values()];
  boards = [catalogBoards.find(({ premium }) => premium), ...catalogBoards.slice(0, 3)];
  await writeFile(environment.variables.BOARD_CATALOG_FILE, JSON.stringify({ boards }));
  adminConnection = await createConnection(replaceDatabaseName(environment.databaseUrl, ''));
  instances = await Promise.all([environment.startInstance(), environment.startAdditionalInstance()]);
});
afterAll(() => Promise.all([adminConnection.end(), environment.stop()]));

/** Kills the connections to this test's database, and no others. */
async function killDatabaseConnections() {
  const [rows] = await adminConnection.query('SELECT ID AS id FROM information_schema.PROCESSLIST WHERE DB = ?', [
    getDatabaseName(environment.databaseUrl),
  ]);
  for (const { id } of rows) {
    await adminConnection.query('KILL CONNECTION ?', [id]).then(
      () => (killedConnectionCount += 1),
      (error) => expect(error.code).toBe('ER_NO_SUCH_THREAD'),
    );
  }
}

/** The instances use the system clock, so this shortens the leases and retry delays that would take minutes. */
async function advanceTaskSchedule() {
  const { database } = environment;
  const tasks = await database
    .selectFrom('tasks')
    .select('id')
    .where('runAt', '<', new Date(Date.now() + 3_600_000))
    .execute();
  for (const { id } of tasks)
    await database
      .updateTable('tasks')
      .set({ runAt: sql`runAt - INTERVAL 5 SECOND` })
      .where('id', '=', id)
      .execute();
}

/** Like the app behind a load balancer: repeats a request on alternating instances until one answers it. */
function sendUntilAnswered(sendRequest) {
  return waitUntil(
    async () => {
      requestCount += 1;
      const killIndex = requestCount / REQUESTS_PER_CONNECTION_KILL;
      const [response] = await Promise.all([
        sendRequest(instances[requestCount % 2].url).catch(() => undefined),
        Number.isInteger(killIndex) && killIndex <= MAX_CONNECTION_KILL_COUNT && killDatabaseConnections(),
      ]);
      if (response?.status < 500) return response;
      failedRequestCount += 1;
    },
    { timeoutMs: 60_000 },
  );
}

async function sendWrite({ token }, method, path, requestBody) {
  const { status, body } = await sendUntilAnswered((url) =>
    new ApiClient(url, token).sendRequest(method, path, requestBody),
  );
  expect(status, `${method} ${path}: ${JSON.stringify(body)}`).toBeLessThan(300);
}

/** An app that was restarted confirms again with a new postingId; any other repeats the same one. */
async function confirmCheckout({ token }, jobId, usesNewPostingIds) {
  const firstPostingId = randomUUID();
  const { status, body } = await sendUntilAnswered((url) => {
    const postingId = usesNewPostingIds ? randomUUID() : firstPostingId;
    instanceUrlsByPostingId.set(postingId, url);
    return new ApiClient(url, token).sendRequest('POST', `/jobs/${jobId}/checkout`, {
      postingId,
      expectedTotal: boards[0].price,
    });
  });
  expect(body.error?.code ?? status).toBeOneOf([
    200,
    202,
    ...(usesNewPostingIds ? ['payment_pending', 'job_not_draft'] : []),
  ]);
}

/** Returns once every write of one job has been acknowledged. */
async function writeJobRecords(owner, jobIndex) {
  const [jobId, noteId, messageId] = [randomUUID(), randomUUID(), randomUUID()];
  await sendWrite(owner, 'PUT', `/jobs/${jobId}`, {
    ...VALID_JOB_FIELDS,
    premiumBoardIds: [boards[0].id],
    mutationId: randomUUID(),
  });
  await confirmCheckout(owner, jobId, jobIndex % 2 === 0);
  await waitUntil(async () => (await owner.api.sendRequest('GET', `/jobs/${jobId}`)).body.status === 'live', {
    timeoutMs: 60_000,
  });

  const email = createTestEmail('sam');
  const resume = { fileName: 'resume.txt', base64: btoa(jobId) };
  const { body: applicant } = await sendUntilAnswered((backendUrl) =>
    postToGateway({ backendUrl, clock: environment.clock }, boards[0], { jobId, name: 'Sam Rivera', email, resume }),
  );
  const title = `Barista ${jobId}`;
  await sendWrite(owner, 'PATCH', `/jobs/${jobId}`, { title, mutationId: randomUUID() });
  await sendWrite(owner, 'POST', `/applicants/${applicant.id}/notes`, { id: noteId, body: 'Call on Monday.' });
  await sendWrite(owner, 'PUT', `/applicants/${applicant.id}/rating`, { stars: 4 });
  await sendWrite(owner, 'PATCH', `/applicants/${applicant.id}`, { stage: 'interview' });
  await sendWrite(owner, 'POST', `/applicants/${applicant.id}/messages`, { id: messageId, body: 'Can you come in?' });
  return { owner, jobId, title, applicant, email, noteId, messageId };
}

async function runClient(owner) {
  const records = [];
  for (let jobIndex = 0; jobIndex < JOBS_PER_CLIENT; jobIndex += 1)
    records.push(await writeJobRecords(owner, jobIndex));
  return records;
}

async function expectStoredRecords({ owner, jobId, title, applicant, email, noteId, messageId }) {
  expect(await owner.api.get(`/jobs/${jobId}`)).toMatchObject({
    status: 'live',
    title,
    applicantCount: 1,
    distributions: boards.map(() => ({ status: 'live' })),
  });
  for (const { id } of boards)
    expect(environment.boards.listAds(id).find((ad) => ad.jobId === jobId)?.title).toBe(title);

  const detail = await owner.api.get(`/applicants/${applicant.id}`);
  expect(detail).toMatchObject({ stage: 'interview', myRating: 4, ratingCount: 1, notes: [{ id: noteId }] });
  expect(await owner.api.get(detail.resumeFileUrl)).toBe(jobId);
  expect(await listThread(owner, applicant)).toMatchObject([{ id: messageId, status: 'sent' }]);
  expect(environment.smtpSink.mails.map(({ to }) => to)).toContain(email);
}

test(
  'a killed instance and killed database connections lose no acknowledged write and charge nothing twice',
  { timeout: 240_000 },
  async ({ onTestFinished }) => {
    const { paymentGateway, database } = environment;
    const [survivingInstance, killedInstance] = instances;
    const owners = await Promise.all(Array.from({ length: CLIENT_COUNT }, () => createTestCompany(environment)));

    // The worst moment for either fault: the card is charged, and the database does not know yet.
    const charge = paymentGateway.charge.bind(paymentGateway);
    const chargeSpy = vi.spyOn(paymentGateway, 'charge').mockImplementation(async (amount, currency, options) => {
      const chargeCount = chargeSpy.mock.calls.length;
      const result = await charge(amount, currency, options);
      const isFromKilledInstance = instanceUrlsByPostingId.get(options.idempotencyKey) === killedInstance.url;
      if (chargeCount >= SIGKILL_CHARGE_COUNT && isFromKilledInstance) await killedInstance.stop('SIGKILL');
      if (chargeCount % 12 === 0) await killDatabaseConnections();
      return result;
    });
    // The connections of this timer are killed too, and its next run makes up for a failed one.
    const scheduleTimer = setInterval(() => advanceTaskSchedule().catch(() => undefined), 500);
    onTestFinished(() => clearInterval(scheduleTimer));

    const records = (await Promise.all(owners.map(runClient))).flat();
    await waitUntil(
      async () => {
        const tasks = await database
          .selectFrom('tasks')
          .select('runAt')
          .where('type', '!=', 'billing.sync_charges')
          .execute();
        return tasks.every(({ runAt }) => runAt > Date.now() + 3_600_000);
      },
      { timeoutMs: 90_000 },
    );

    expect([survivingInstance.isRunning(), killedInstance.isRunning()]).toEqual([true, false]);
    expect(Math.min(killedConnectionCount, failedRequestCount)).toBeGreaterThan(0);
    for (const record of records) await expectStoredRecords(record);
    for (const { api, company } of owners) {
      const receipts = (await api.get('/billing/receipts')).items;
      expect(new Set(receipts.map(({ jobId }) => jobId)).size).toBe(JOBS_PER_CLIENT);
      expect(receipts).toHaveLength(JOBS_PER_CLIENT);
      expect(
        paymentGateway
          .listCharges(company.id)
          .map(({ idempotencyKey }) => idempotencyKey)
          .toSorted(),
      ).toEqual(receipts.map(({ id }) => id).toSorted());
    }
  },
);
