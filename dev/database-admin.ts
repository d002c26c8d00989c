import { serverModules } from '@hirebell/server/modules/index';
import { createDatabase } from '@hirebell/server/platform/database/connection';
import { migrateDatabase } from '@hirebell/server/platform/database/migrate';
import { createConnection, type QueryError, type RowDataPacket } from 'mysql2/promise';

export function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

/** `??` in `statement` stands for the database's name. */
async function executeDatabaseStatement(databaseUrl: string, statement: string): Promise<RowDataPacket[]> {
  const connection = await createConnection(replaceDatabaseName(databaseUrl, ''));
  const [rows] = await connection
    .query<RowDataPacket[]>(statement, [getDatabaseName(databaseUrl)])
    .finally(() => connection.end());
  return rows;
}

/** Returns no rows when the database or the table is missing. */
export function selectExistingRows(databaseUrl: string, statement: string): Promise<RowDataPacket[]> {
  return executeDatabaseStatement(databaseUrl, statement).catch((error: QueryError) => {
    if (error.code === 'ER_BAD_DB_ERROR' || error.code === 'ER_NO_SUCH_TABLE') return [];
    throw error;
  });
}

/** Creates the database if it is missing, and migrates it. */
export async function prepareDatabase(databaseUrl: string, lastMigrationName?: string): Promise<void> {
  await executeDatabaseStatement(databaseUrl, 'CREATE DATABASE IF NOT EXISTS ?? CHARACTER SET utf8mb4');
  const database = createDatabase(databaseUrl, 2);
  await migrateDatabase(database, serverModules, lastMigrationName).finally(() => database.destroy());
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  await executeDatabaseStatement(databaseUrl, 'DROP DATABASE IF EXISTS ??');
}
