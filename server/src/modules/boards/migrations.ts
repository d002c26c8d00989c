import { BOARD_ID, ID, TABLE_OPTIONS } from '../../platform/database/ddl';

export const boardsMigrations = {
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

  '1500_delete_orphaned_distributions': `DELETE FROM distributions WHERE jobId NOT IN (SELECT id FROM jobs)`,
};
