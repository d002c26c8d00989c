// Records what this release stores, and what its API answers, for test/api/platform/upgrade.test.ts of later releases.
import { randomUUID } from 'node:crypto';
import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join, relative } from 'node:path';
import { gzipSync } from 'node:zlib';

import { createConnection } from 'mysql2/promise';

import { seedCafe } from '../../dev/seed/seed-cafe';
import { waitForIdleTasks, waitUntil } from '../../dev/wait';
import packageJson from '../../package.json';
import { createTestEmail } from '../support/factories';
import { startTestEnvironment } from '../support/test-environment';
import { queueTasks, seedRecords } from './seed-records';

/** The stand-in boards crawl at start-up, which would change a recorded `pending` status. */
async function areFeedsCrawled({ owner, jobIds }) {
  const { distributions } = await owner.get(`/jobs/${jobIds.live}`);
  return !distributions.some(({ delivery, status }) => delivery === 'feed' && status === 'pending');
}

async function recordResponses({ owner, jobIds }) {
  const responses = {};
  const recordResponse = async (path) => (responses[path] = await owner.get(path));
  const paths = ['/me', '/me/unread-counts', '/members', '/billing', '/billing/receipts', '/support-requests'];
  paths.push('/jobs/counts', '/jobs?tab=active', '/jobs?tab=drafts', '/jobs?tab=closed');
  paths.push('/saved-replies', '/interviews', '/billing/bookkeeping', `/jobs/${jobIds.endingSoon}/scheduled-repost`);
  for (const path of paths) await recordResponse(path);

  for (const { applicantName } of (await recordResponse('/conversations')).items)
    await recordResponse(`/conversations?search=${encodeURIComponent(applicantName)}`);
  for (const jobId of Object.values(jobIds)) {
    for (const suffix of ['', '/timeline', '/applicants/counts', '/waiting-applicants'])
      await recordResponse(`/jobs/${jobId}${suffix}`);
    for (const { id, name } of (await recordResponse(`/jobs/${jobId}/applicants`)).items) {
      await recordResponse(`/jobs/${jobId}/applicants?search=${encodeURIComponent(name)}`);
      for (const suffix of ['', '/messages']) await recordResponse(`/applicants/${id}${suffix}`);
    }
  }
  await recordResponse(`/jobs/${jobIds.live}/results`);
  return responses;
}

async function createInsertStatements(connection) {
  const [tables] = await connection.query(`
    SELECT TABLE_NAME AS name, GROUP_CONCAT(COLUMN_NAME) AS columnList FROM information_schema.COLUMNS
    WHERE TABLE_SCHEMA = DATABASE() AND EXTRA NOT LIKE '%GENERATED%' AND TABLE_NAME NOT LIKE 'kysely%'
    GROUP BY TABLE_NAME`);
  const statements = [];
  for (const { name, columnList } of tables) {
    const columns = columnList.split(',');
    const [rows] = await connection.query({ sql: 'SELECT ?? FROM ??', rowsAsArray: true }, [columns, name]);
    if (rows.length > 0) statements.push(connection.format('INSERT INTO ?? (??) VALUES ?', [name, columns, rows]));
    else console.warn(`Table ${name} has no row, so the snapshot does not cover it`);
  }
  return statements;
}

async function readFiles(directory) {
  const base64ByKey = {};
  for (const entry of await readdir(directory, { recursive: true, withFileTypes: true })) {
    const filePath = join(entry.parentPath, entry.name);
    if (entry.isFile()) base64ByKey[relative(directory, filePath)] = await readFile(filePath, 'base64');
  }
  return base64ByKey;
}

const environment = await startTestEnvironment();
const connection = await createConnection({ uri: environment.databaseUrl, dateStrings: true, jsonStrings: true });
try {
  const [owner, member] = ['Maya Okafor', 'Jonas Weber'].map((name) => ({
    name,
    email: createTestEmail(),
    password: randomUUID(),
  }));
  const cafe = await seedCafe(environment, { owner, member });
  const applicationUrl = await seedRecords(environment, cafe);
  await waitForIdleTasks(environment);
  const pendingRecipients = await queueTasks(environment, connection, cafe, owner);
  await waitUntil(() => areFeedsCrawled(cafe));
  const [[{ lastMigrationName }]] = await connection.query(
    'SELECT MAX(name) AS lastMigrationName FROM kysely_migration',
  );

  const snapshot = {
    time: environment.clock.now(),
    owner: { ...owner, token: cafe.owner.token },
    jobIds: cafe.jobIds,
    pendingRecipients,
    applicationPath: new URL(applicationUrl).pathname,
    responses: await recordResponses(cafe),
    lastMigrationName,
    insertStatements: await createInsertStatements(connection),
    files: await readFiles(join(environment.stateDirectory, 'files')),
  };
  await writeFile(join(import.meta.dirname, `${packageJson.version}.json.gz`), gzipSync(JSON.stringify(snapshot)));
} finally {
  await connection.end();
  await environment.stop();
}
