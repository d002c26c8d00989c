import { DEFAULT_MIGRATION_TABLE, Migrator, sql, type Migration } from 'kysely';

import { getErrorCode } from '../errors';
import type { ServerModule } from '../server-module';
import type { Database } from './connection';
import { platformMigrations, type MigrationStep } from './migrations';

/** MySQL has no IF [NOT] EXISTS for columns and keys. A DDL statement is atomic, so these mean that it has been applied. */
const ALREADY_APPLIED_CODES = ['ER_DUP_FIELDNAME', 'ER_DUP_KEYNAME', 'ER_CANT_DROP_FIELD_OR_KEY'];

async function applyStep(database: Database, step: MigrationStep): Promise<void> {
  try {
    await (typeof step === 'string' ? sql.raw(step).execute(database) : step(database));
  } catch (error) {
    if (!ALREADY_APPLIED_CODES.includes(getErrorCode(error) ?? '')) throw error;
  }
}

async function loadMigrations(database: Database, modules: ServerModule[]): Promise<Record<string, Migration>> {
  const migrations: Record<string, Migration> = {};
  // Kysely refuses an applied migration that it is not given, which would stop the previous release from restarting
  // during a rolling deployment or after a rollback.
  const { rows: appliedRows } = await sql<{
    name: string;
  }>`SELECT name FROM ${sql.table(DEFAULT_MIGRATION_TABLE)}`.execute(database);
  for (const { name } of appliedRows) migrations[name] = { up: async () => undefined };

  for (const stepsByName of [platformMigrations, ...modules.map((module) => module.migrations ?? {})]) {
    for (const [name, step] of Object.entries(stepsByName))
      migrations[name] = { up: (connection) => applyStep(connection, step) };
  }
  return migrations;
}

/**
 * Applies the pending migrations of `modules` in name order, up to `lastMigrationName` if it is given.
 * Kysely holds a MySQL named lock meanwhile, so instances may start together.
 */
export async function migrateDatabase(
  database: Database,
  modules: ServerModule[],
  lastMigrationName?: string,
): Promise<void> {
  const migrator = new Migrator({ db: database, provider: { getMigrations: () => loadMigrations(database, modules) } });
  const { error } = await (lastMigrationName ? migrator.migrateTo(lastMigrationName) : migrator.migrateToLatest());
  if (error) throw error;
}
