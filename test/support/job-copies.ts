import { randomUUID } from 'node:crypto';

import { generateCode } from '@hirebell/server/platform/crypto/secrets';

async function readWritableColumns(database, jobId) {
  const { listedAt: _listedAt, ...columns } = await database
    .selectFrom('jobs')
    .selectAll()
    .where('id', '=', jobId)
    .executeTakeFirstOrThrow();
  return columns;
}

/** Inserts and returns copies of a job's row. Publishing them through the API would make 120 board calls each. */
export async function insertJobCopies(database, jobId, copyCount) {
  const sourceRow = await readWritableColumns(database, jobId);
  const rows = Array.from({ length: copyCount }, () => ({
    ...sourceRow,
    id: randomUUID(),
    shortCode: generateCode().toLowerCase(),
  }));
  await database.insertInto('jobs').values(rows).execute();
  return rows;
}

/** Returns a function that restores the job's row and its distributions to their present state. */
export async function backUpJob(database, jobId) {
  const jobRow = await readWritableColumns(database, jobId);
  const distributions = await database.selectFrom('distributions').selectAll().where('jobId', '=', jobId).execute();
  return async () => {
    await database.updateTable('jobs').set(jobRow).where('id', '=', jobId).execute();
    await database.deleteFrom('distributions').where('jobId', '=', jobId).execute();
    if (distributions.length > 0) await database.insertInto('distributions').values(distributions).execute();
  };
}
