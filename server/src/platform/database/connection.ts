import { CompiledQuery, Kysely, MysqlDialect, sql } from 'kysely';
import { createPool } from 'mysql2';

import type { DatabaseSchema } from './schema';

export type Database = Kysely<DatabaseSchema>;

export function createDatabase(databaseUrl: string, connectionLimit = 20): Database {
  return new Kysely<DatabaseSchema>({
    dialect: new MysqlDialect({
      // `trace` captures a stack for every query; Kysely already extends the stack of a failed one.
      pool: createPool({
        uri: databaseUrl,
        connectionLimit,
        timezone: 'Z',
        charset: 'utf8mb4_unicode_520_ci',
        decimalNumbers: true,
        trace: false,
      }),
      async onCreateConnection(connection) {
        for (const statement of SESSION_STATEMENTS) await connection.executeQuery(CompiledQuery.raw(statement));
      },
    }),
  });
}

const SESSION_STATEMENTS = [
  "SET time_zone = '+00:00', sql_mode = 'STRICT_ALL_TABLES,ERROR_FOR_DIVISION_BY_ZERO,NO_ENGINE_SUBSTITUTION'",
  // Under REPEATABLE READ, the gap locks of a task claim block concurrent task inserts.
  'SET SESSION TRANSACTION ISOLATION LEVEL READ COMMITTED',
];

export async function pingDatabase(database: Database): Promise<void> {
  await sql`SELECT 1`.execute(database);
}
