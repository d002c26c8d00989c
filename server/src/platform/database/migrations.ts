import type { Database } from './connection';
import { ASCII, ID, TABLE_OPTIONS } from './ddl';

/** An idempotent statement, or a function for a change that SQL cannot express. */
export type MigrationStep = string | ((database: Database) => Promise<void>);

export const platformMigrations = {
  '0010_create_tasks': `CREATE TABLE IF NOT EXISTS tasks (
    id BIGINT UNSIGNED NOT NULL AUTO_INCREMENT PRIMARY KEY,
    queue VARCHAR(20) ${ASCII} NOT NULL,
    type VARCHAR(60) ${ASCII} NOT NULL,
    payload MEDIUMTEXT NOT NULL,
    uniqueKey VARCHAR(160) ${ASCII} NULL,
    generation INT NOT NULL DEFAULT 0,
    runAt DATETIME(3) NULL,
    leaseId ${ID} NULL,
    attemptCount INT NOT NULL DEFAULT 0,
    lastError VARCHAR(500) NULL,
    failedAt DATETIME(3) NULL,
    createdAt DATETIME(3) NOT NULL,
    UNIQUE KEY byUniqueKey (uniqueKey),
    KEY byQueue (queue, runAt)
  ) ${TABLE_OPTIONS}`,

  '0020_create_rate_limits': `CREATE TABLE IF NOT EXISTS rate_limits (
    keyHash BINARY(32) NOT NULL PRIMARY KEY,
    hitCount INT NOT NULL,
    expiresAt DATETIME(3) NOT NULL
  ) ${TABLE_OPTIONS}`,

  '0110_create_sessions': `CREATE TABLE IF NOT EXISTS sessions (
    tokenHash BINARY(32) NOT NULL PRIMARY KEY,
    userId ${ID} NOT NULL,
    pushToken VARCHAR(512) ${ASCII} NULL,
    pushPlatform ENUM('ios', 'android') NULL,
    createdAt DATETIME(3) NOT NULL,
    expiresAt DATETIME(3) NOT NULL,
    UNIQUE KEY byPushToken (pushToken),
    FOREIGN KEY (userId) REFERENCES users (id) ON DELETE CASCADE
  ) ${TABLE_OPTIONS}`,

  // The 1500 migrations do the work of these tasks.
  '1510_delete_purge_tasks': `DELETE FROM tasks WHERE type = 'companies.purge_deleted_jobs'`,

  '1850_create_request_outcomes': `CREATE TABLE IF NOT EXISTS request_outcomes (
    keyHash BINARY(32) NOT NULL PRIMARY KEY,
    state ENUM('pending', 'succeeded', 'not_applied', 'unknown') NOT NULL,
    status SMALLINT NOT NULL DEFAULT 0,
    body MEDIUMBLOB NULL,
    expiresAt DATETIME(3) NOT NULL
  ) ${TABLE_OPTIONS}`,

  '2600_partition_tasks': `ALTER TABLE tasks
    ADD COLUMN partitionKey VARCHAR(40) ${ASCII} NOT NULL DEFAULT '',
    DROP KEY byQueue, ADD KEY byDueTime (queue, runAt, partitionKey), ADD KEY byPartition (queue, partitionKey, runAt)`,

  '2601_partition_board_tasks': `UPDATE tasks
    SET partitionKey = JSON_UNQUOTE(JSON_EXTRACT(payload, '$.boardId')) WHERE type = 'boards.deliver'`,
};
