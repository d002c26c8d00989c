import { randomUUID } from 'node:crypto';

import { generateCode } from '@hirebell/server/platform/crypto/secrets';

/** Inserts and returns copies of a job's row. Publishing them through the API would make 120 board calls each. */
export async function insertJobCopies(database, jobId, copyCount) {
  const { listedAt: _listedAt, ...sourceRow } = await database
    .selectFrom('jobs')
    .selectAll()
    .where('id', '=', jobId)
    .executeTakeFirstOrThrow();
  const rows = Array.from({ length: copyCount }, () => ({
    ...sourceRow,
    id: randomUUID(),
    shortCode: generateCode().toLowerCase(),
  }));
  await database.insertInto('jobs').values(rows).execute();
  return rows;
}
