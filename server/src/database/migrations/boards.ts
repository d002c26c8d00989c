import { BOARD_ID, ID, TABLE_OPTIONS } from './ddl';

export const boardMigrations = {
  '0400_create_distributions': `CREATE TABLE IF NOT EXISTS distributions (
    jobId ${ID} NOT NULL,
    boardId ${BOARD_ID} NOT NULL,
    id ${ID} NOT NULL,
    boardName VARCHAR(80) NOT NULL,
    premium BOOLEAN NOT NULL DEFAULT FALSE,
    delivery ENUM('api', 'feed') NOT NULL,
    status ENUM('pending', 'live', 'failed', 'removed') NOT NULL,
    revision INT NOT NULL DEFAULT 1,
    externalRef VARCHAR(200) NULL,
    error VARCHAR(300) NULL,
    failureType ENUM('unreachable', 'rejected') NULL,
    firstLiveAt DATETIME(3) NULL,
    PRIMARY KEY (jobId, boardId),
    FOREIGN KEY (jobId) REFERENCES jobs (id) ON DELETE CASCADE
  ) ${TABLE_OPTIONS}`,

  '0410_create_job_events': `CREATE TABLE IF NOT EXISTS job_events (
    id BIGINT UNSIGNED NOT NULL AUTO_INCREMENT PRIMARY KEY,
    jobId ${ID} NOT NULL,
    type ENUM('posted', 'edited', 'reminded', 'refunded') NOT NULL,
    detail VARCHAR(200) NULL,
    createdAt DATETIME(3) NOT NULL,
    FOREIGN KEY (jobId) REFERENCES jobs (id) ON DELETE CASCADE
  ) ${TABLE_OPTIONS}`,

  '0420_create_expiry_notices': `CREATE TABLE IF NOT EXISTS expiry_notices (
    jobId ${ID} NOT NULL,
    daysBefore TINYINT NOT NULL,
    PRIMARY KEY (jobId, daysBefore),
    FOREIGN KEY (jobId) REFERENCES jobs (id) ON DELETE CASCADE
  ) ${TABLE_OPTIONS}`,
};
