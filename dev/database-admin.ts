import { createDatabase } from '@hirebell/server/database/connection';
import { migrateDatabase } from '@hirebell/server/database/migrate';
import { createConnection } from 'mysql2/promise';

export function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

async function executeDatabaseStatement(databaseUrl: string, statement: string): Promise<void> {
  const connection = await createConnection(replaceDatabaseName(databaseUrl, ''));
  await connection.query(statement, [getDatabaseName(databaseUrl)]).finally(() => connection.end());
}

/** Creates the database if it is missing, and migrates it. */
export async function prepareDatabase(databaseUrl: string, lastMigrationName?: string): Promise<void> {
  await executeDatabaseStatement(databaseUrl, 'CREATE DATABASE IF NOT EXISTS ?? CHARACTER SET utf8mb4');
  const database = createDatabase(databaseUrl, 2);
  await migrateDatabase(database, lastMigrationName).finally(() => database.destroy());
}

export function dropDatabase(databaseUrl: string): Promise<void> {
  return executeDatabaseStatement(databaseUrl, 'DROP DATABASE IF EXISTS ??');
}
