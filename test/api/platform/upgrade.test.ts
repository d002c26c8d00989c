import { isBuiltInSourceId } from '@hirebell/contracts/sources';
import { serverModules } from '@hirebell/server/modules/index';
import { createDatabase } from '@hirebell/server/platform/database/connection';
import { migrateDatabase } from '@hirebell/server/platform/database/migrate';
import { platformMigrations } from '@hirebell/server/platform/database/migrations';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { ApiClient } from '../../../dev/api-client';
import { waitForIdleTasks, waitForMail } from '../../../dev/wait';
import {
  getSnapshotContents,
  readSnapshot,
  restoreSnapshotDatabase,
  restoreSnapshotFiles,
  snapshotFileNames,
} from '../../support/release-snapshots';
import { startTestEnvironment } from '../../support/test-environment';

/** Replaces each URL with a matcher, because its origin and signature depend on the server. */
function createResponseMatcher(response) {
  return JSON.parse(JSON.stringify(response), (key, value) =>
    /url$/i.test(key) && value ? expect.any(String) : value,
  );
}

/** Applies each pending migration twice in a row, as after a crash between its statement and its record. */
async function migrateWithRepeats(databaseUrl, lastAppliedName) {
  const repeatedEntries = [platformMigrations, ...serverModules.map((module) => module.migrations ?? {})]
    .flatMap((stepsByName) => Object.entries(stepsByName))
    .filter(([name]) => name > lastAppliedName)
    .map(([name, step]) => [`${name}_repeated`, step]);
  const database = createDatabase(databaseUrl, 2);
  const modules = [...serverModules, { migrations: Object.fromEntries(repeatedEntries) }];
  await migrateDatabase(database, modules).finally(() => database.destroy());
}

describe.each(snapshotFileNames)('the data in %s', (fileName) => {
  const snapshot = readSnapshot(fileName);
  let environment;
  let owner;

  beforeAll(async () => {
    const databaseUrl = await restoreSnapshotDatabase(snapshot);
    await migrateWithRepeats(databaseUrl, snapshot.lastMigrationName);

    // The first start has a fixed clock, so that its scheduled jobs do not expire the snapshot's ads and sessions.
    const snapshotTime = new Date(snapshot.time);
    environment = await startTestEnvironment({ databaseUrl, dependencies: { clock: { now: () => snapshotTime } } });
    // A crawl would change the recorded status of a feed board.
    for (const { id, delivery } of environment.boards.catalog.values())
      if (delivery === 'feed') environment.boards.setResponseMode(id, 'unreachable');
    environment.clock.freezeTime(snapshotTime);
    await restoreSnapshotFiles(snapshot, environment.server.context.fileStore);
    await environment.restartBackend({ dependencies: {} });
    owner = new ApiClient(environment.backendUrl, snapshot.owner.token);
  });
  afterAll(() => environment.stop());

  test('gives the recorded responses to the stored session', async () => {
    for (const [path, response] of Object.entries(snapshot.responses))
      expect(await owner.get(path), path).toMatchObject(createResponseMatcher(response));
  });

  test('finds each stored applicant by the current search rule', async () => {
    const listPath = `/jobs/${snapshot.jobIds.live}/applicants`;
    const searchIds = async (search) =>
      (await owner.get(`${listPath}?${new URLSearchParams({ search })}`)).items.map(({ id }) => id);
    const { items } = await owner.get(listPath);
    expect(items.some(({ phone }) => phone)).toBe(true);
    await waitForIdleTasks(environment);

    for (const { id, name, email, phone } of items)
      for (const search of [name, email, phone?.slice(-7) ?? name])
        expect(await searchIds(search), search).toContain(id);
    expect(await searchIds('com')).toEqual([]);
  });

  test('finds stored applicants by the words of their résumés', async () => {
    const listPath = `/jobs/${snapshot.jobIds.live}/applicants`;
    const applicants = await Promise.all(
      (await owner.get(listPath)).items.map(({ id }) => owner.get(`/applicants/${id}`)),
    );
    // Each canned résumé has the heading "Experience".
    const expectedIds = applicants
      .filter(({ resumeMime, sourceBoardId }) => /pdf|word/.test(resumeMime) && !isBuiltInSourceId(sourceBoardId))
      .map(({ id }) => id);
    expect(expectedIds).not.toEqual([]);
    // The first start lacked the files, so some extractions wait for a retry.
    environment.clock.advanceTime(60_000);
    await waitForIdleTasks(environment);

    const { items } = await owner.get(`${listPath}?search=experience`);
    expect(items.map(({ id }) => id)).toEqual(expect.arrayContaining(expectedIds));
  });

  test('accepts the stored password', async () => {
    const { email, password } = snapshot.owner;
    expect((await environment.api.post('/auth/login', { email, password })).user.email).toBe(email);
  });

  test.runIf(snapshot.applicationPath)('accepts a candidate’s stored link', async () => {
    expect(await environment.api.get(snapshot.applicationPath)).toContain('You withdrew this application');
  });

  test('serves the logo and every résumé unchanged', async () => {
    const fileUrls = [(await owner.get('/company')).logoUrl];
    for (const [path, { resumeFileUrl }] of Object.entries(snapshot.responses))
      if (resumeFileUrl) fileUrls.push((await owner.get(path)).resumeFileUrl);
    expect(fileUrls.length).toBeGreaterThan(1);

    const storedContents = Object.values(getSnapshotContents(snapshot));
    for (const fileUrl of fileUrls) {
      const content = Buffer.from(await (await fetch(fileUrl)).arrayBuffer());
      expect(
        storedContents.some((storedContent) => storedContent.equals(content)),
        fileUrl,
      ).toBe(true);
    }
  });

  test('completes the queued tasks', async () => {
    await environment.advanceClock(0.25);
    for (const recipient of snapshot.pendingRecipients) await waitForMail(environment, recipient);
    await waitForIdleTasks(environment);

    const { distributions } = await owner.get(`/jobs/${snapshot.jobIds.live}`);
    const isApiBoard = ({ boardId }) => environment.boards.catalog.get(boardId)?.delivery === 'api';
    expect(new Set(distributions.filter(isApiBoard).map(({ status }) => status))).toEqual(new Set(['live']));
    const { database } = environment.server.context;
    expect(await database.selectFrom('tasks').selectAll().where('lastError', 'is not', null).execute()).toEqual([]);
  });

  test.runIf(fileName < '1.2')('puts no daily quota on a company that paid before quotas', async () => {
    for (let index = 0; index < 6; index += 1) await owner.post('/invites', { email: `new-${index}@example.com` });
    const { id } = await owner.get('/company');
    const companies = environment.server.context.database.selectFrom('companies').select('approvedAt');
    expect(await companies.where('id', '=', id).execute()).toEqual([{ approvedAt: expect.any(Date) }]);
  });

  test('counts the stored trial as its owner’s, and no member’s', async () => {
    const { ownerId, trialStartedAt } = await owner.get('/company');
    const users = environment.server.context.database.selectFrom('users').select(['id', 'trialStartedAt']);
    expect(await users.where('trialStartedAt', 'is not', null).execute()).toEqual([
      { id: ownerId, trialStartedAt: new Date(trialStartedAt) },
    ]);
  });
});
