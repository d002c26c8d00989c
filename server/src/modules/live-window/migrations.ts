import { ASCII, ID, TABLE_OPTIONS } from '../../platform/database/ddl';

export const liveWindowMigrations = {
  '0420_create_expiry_notices': `CREATE TABLE IF NOT EXISTS expiry_notices (
    jobId ${ID} NOT NULL,
    daysBefore TINYINT NOT NULL,
    PRIMARY KEY (jobId, daysBefore),
    FOREIGN KEY (jobId) REFERENCES jobs (id) ON DELETE CASCADE
  ) ${TABLE_OPTIONS}`,

  '1500_delete_orphaned_expiry_notices': `DELETE FROM expiry_notices WHERE jobId NOT IN (SELECT id FROM jobs)`,

  '2220_create_scheduled_reposts': `CREATE TABLE IF NOT EXISTS scheduled_reposts (
    jobId ${ID} NOT NULL PRIMARY KEY,
    userId ${ID} NOT NULL,
    expectedTotal BIGINT NOT NULL,
    currency CHAR(3) ${ASCII} NOT NULL,
    postingId ${ID} NOT NULL,
    draftId ${ID} NULL,
    draftVersion INT NULL,
    skipReason VARCHAR(40) ${ASCII} NULL,
    createdAt DATETIME(3) NOT NULL,
    finishedAt DATETIME(3) NULL,
    FOREIGN KEY (jobId) REFERENCES jobs (id) ON DELETE CASCADE,
    FOREIGN KEY (userId) REFERENCES users (id) ON DELETE CASCADE
  ) ${TABLE_OPTIONS}`,
};
