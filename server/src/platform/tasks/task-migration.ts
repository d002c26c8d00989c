import { escape } from 'mysql2';

/** Returns a migration that enqueues each row of `selectStatement`, whose columns are those listed here. */
export function createTaskRowsMigration(selectStatement: string): string {
  return `INSERT IGNORE INTO tasks (queue, type, payload, uniqueKey, runAt, createdAt) ${selectStatement}`;
}

/** Returns a migration that enqueues one maintenance task, unless `tableName` is empty. */
export function createTaskMigration(type: string, payload: object, tableName: string): string {
  return createTaskRowsMigration(`
    SELECT 'maintenance', ${escape([type, JSON.stringify(payload), type])}, '1970-01-01', '1970-01-01'
    FROM ${tableName} LIMIT 1`);
}
