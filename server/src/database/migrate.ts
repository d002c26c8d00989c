import { DEFAULT_MIGRATION_TABLE, Migrator, sql, type Migration } from 'kysely';

import { getErrorCode } from '../errors';
import type { Database } from './connection';
import { accountMigrations } from './migrations/accounts';
import { applicantMigrations } from './migrations/applicants';
import { billingMigrations } from './migrations/billing';
import { boardMigrations } from './migrations/boards';
import { careersMigrations } from './migrations/careers';
import { companyMigrations } from './migrations/companies';
import { infrastructureMigrations } from './migrations/infrastructure';
import { jobMigrations } from './migrations/jobs';
import { messageMigrations } from './migrations/messages';
import { readIndexMigrations } from './migrations/read-indexes';

// One DDL statement per migration, applied in name order: MySQL cannot roll DDL back, so a migration
// that stopped between two statements could not be rerun.
const statementsByName: Record<string, string> = {
  ...infrastructureMigrations,
  ...accountMigrations,
  ...companyMigrations,
  ...jobMigrations,
  ...boardMigrations,
  ...billingMigrations,
  ...careersMigrations,
  ...applicantMigrations,
  ...messageMigrations,
  ...readIndexMigrations,
};

async function loadMigrations(database: Database): Promise<Record<string, Migration>> {
  const migrations: Record<string, Migration> = {};
  // Kysely refuses an applied migration that it is not given, which would stop the previous release from restarting
  // during a rolling deployment or after a rollback.
  const { rows: appliedRows } = await sql<{
    name: string;
  }>`SELECT name FROM ${sql.table(DEFAULT_MIGRATION_TABLE)}`.execute(database);
  for (const { name } of appliedRows) migrations[name] = { up: async () => undefined };

  for (const [name, statement] of Object.entries(statementsByName)) {
    migrations[name] = {
      async up(connection) {
        try {
          await sql.raw(statement).execute(connection);
        } catch (error) {
          // MySQL has no ADD COLUMN IF NOT EXISTS. The statement is atomic, so it completed before a crash.
          if (getErrorCode(error) !== 'ER_DUP_FIELDNAME') throw error;
        }
      },
    };
  }
  return migrations;
}

/**
 * Applies the pending migrations, up to `lastMigrationName` if it is given.
 * Kysely holds a MySQL named lock meanwhile, so instances may start together.
 */
export async function migrateDatabase(database: Database, lastMigrationName?: string): Promise<void> {
  const migrator = new Migrator({ db: database, provider: { getMigrations: () => loadMigrations(database) } });
  const { error } = await (lastMigrationName ? migrator.migrateTo(lastMigrationName) : migrator.migrateToLatest());
  if (error) throw error;
}
