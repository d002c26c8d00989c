import { sql } from 'kysely';

import type { ServerDependencies } from '../../platform/context';
import { retryOnDeadlock } from '../../platform/database/transaction';
import { listSubjectCompanies, SUBJECT_KEYS, type ChangeSubject, type SubjectKey } from './change-subjects';

const FLUSH_DELAY_MS = 200;

/**
 * Increments the revisions of changed companies in one statement, outside the transactions that changed them, so
 * the 120 board tasks of one job never wait for the company's row. A crash or a failed write loses a batch, whose
 * changes then show at the end of the refresh period.
 */
export class RevisionWriter {
  private pendingIds = new Map<SubjectKey, Set<string>>();
  private flushTimer: NodeJS.Timeout | undefined;
  private lastFlush = Promise.resolve();

  constructor(private readonly dependencies: Pick<ServerDependencies, 'database' | 'logger'>) {}

  addSubject(subject: ChangeSubject): void {
    const key = SUBJECT_KEYS.find((name) => subject[name]);
    const id = key && subject[key];
    if (!id) return;
    this.pendingIds.set(key, (this.pendingIds.get(key) ?? new Set<string>()).add(id));
    this.flushTimer ??= setTimeout(() => void this.flushSubjects(), FLUSH_DELAY_MS);
  }

  flushSubjects(): Promise<void> {
    this.lastFlush = this.lastFlush
      .then(() => this.incrementRevisions())
      .catch((error: unknown) => this.dependencies.logger.warn({ err: error }, 'Writing company revisions failed'));
    return this.lastFlush;
  }

  private async incrementRevisions(): Promise<void> {
    const { database } = this.dependencies;
    const entries = [...this.pendingIds];
    this.pendingIds = new Map();
    clearTimeout(this.flushTimer);
    this.flushTimer = undefined;

    const companies = await Promise.all(entries.map(([key, ids]) => listSubjectCompanies(database, key, [...ids])));
    // Sorted, so that two instances lock rows in the same order.
    const companyIds = [...new Set(companies.flat().map(({ companyId }) => companyId))].sort();
    if (companyIds.length === 0) return;
    await retryOnDeadlock(() =>
      database
        .insertInto('company_revisions')
        .values(companyIds.map((companyId) => ({ companyId, revision: 1 })))
        .onDuplicateKeyUpdate({ revision: sql`revision + 1` })
        .execute(),
    );
  }
}
