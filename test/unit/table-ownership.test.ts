import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { expect, test } from 'vitest';

const sourceDirectory = join(import.meta.dirname, '../../server/src');

const TABLE_CREATION_PATTERN = /CREATE TABLE IF NOT EXISTS (\w+)/g;
const TABLE_WRITE_PATTERN =
  /(?:(?:insertInto|replaceInto|updateTable|deleteFrom)\('|(?:INSERT(?: IGNORE)? INTO|REPLACE INTO|UPDATE|DELETE(?: \w+)? FROM|ALTER TABLE) )(\w+)/g;

/** Returns each table that `pattern` finds, with the module or top-level directory of the file that names it. */
function findTableReferences(pattern) {
  return readdirSync(sourceDirectory, { recursive: true })
    .filter((path) => path.endsWith('.ts'))
    .flatMap((path) =>
      [...readFileSync(join(sourceDirectory, path), 'utf8').matchAll(pattern)].map(([, table]) => ({
        table,
        path,
        owner: /^(?:modules\/)?([^/]+)/.exec(path)[1],
      })),
    );
}

test('a table is written only by the module that creates it', () => {
  const ownersByTable = new Map(findTableReferences(TABLE_CREATION_PATTERN).map(({ table, owner }) => [table, owner]));
  const writes = findTableReferences(TABLE_WRITE_PATTERN).filter(({ table }) => ownersByTable.has(table));

  expect(writes).toContainEqual({ table: 'jobs', path: 'modules/jobs/life-cycle.ts', owner: 'jobs' });
  expect(writes.filter(({ table, owner }) => owner !== ownersByTable.get(table))).toEqual([]);
});
