import { ID, TABLE_OPTIONS } from '../../platform/database/ddl';

export const liveWindowMigrations = {
  '0420_create_expiry_notices': `CREATE TABLE IF NOT EXISTS expiry_notices (
    jobId ${ID} NOT NULL,
    daysBefore TINYINT NOT NULL,
    PRIMARY KEY (jobId, daysBefore),
    FOREIGN KEY (jobId) REFERENCES jobs (id) ON DELETE CASCADE
  ) ${TABLE_OPTIONS}`,

  '1500_delete_orphaned_expiry_notices': `DELETE FROM expiry_notices WHERE jobId NOT IN (SELECT id FROM jobs)`,
};
