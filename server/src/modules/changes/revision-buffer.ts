import { sql } from 'kysely';

import type { ServerDependencies } from '../../platform/context';
import type { Database } from '../../platform/database/connection';
import { WriteBuffer } from '../../platform/database/write-buffer';
import { listSubjectCompanies, SUBJECT_KEYS, type ChangeSubject, type SubjectKey } from './change-subjects';

async function incrementRevisions(database: Database, subjects: ChangeSubject[]): Promise<void> {
  const idsByKey = new Map<SubjectKey, Set<string>>();
  for (const subject of subjects) {
    const key = SUBJECT_KEYS.find((name) => subject[name]);
    const id = key && subject[key];
    if (id) idsByKey.set(key, (idsByKey.get(key) ?? new Set<string>()).add(id));
  }
  const companies = await Promise.all([...idsByKey].map(([key, ids]) => listSubjectCompanies(database, key, [...ids])));
  // Sorted, so that two instances lock rows in the same order.
  const companyIds = [...new Set(companies.flat().map(({ companyId }) => companyId))].sort();
  if (companyIds.length === 0) return;
  await database
    .insertInto('company_revisions')
    .values(companyIds.map((companyId) => ({ companyId, revision: 1 })))
    .onDuplicateKeyUpdate({ revision: sql`revision + 1` })
    .execute();
}

/**
 * Increments revisions outside the transactions that changed the companies, so the 120 board tasks of one job never
 * wait for the company's row. The changes of a lost batch show at the end of the refresh period.
 */
export function createRevisionBuffer({ database, logger }: ServerDependencies): WriteBuffer<ChangeSubject> {
  return new WriteBuffer('company revisions', logger, (subjects) => incrementRevisions(database, subjects));
}
