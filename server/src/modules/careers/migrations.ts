import { BOARD_ID, ID, TABLE_OPTIONS } from '../../platform/database/ddl';

export const careersMigrations = {
  '0600_create_page_views': `CREATE TABLE IF NOT EXISTS page_views (
    jobId ${ID} NOT NULL,
    sourceId ${BOARD_ID} NOT NULL,
    viewCount INT NOT NULL,
    PRIMARY KEY (jobId, sourceId),
    FOREIGN KEY (jobId) REFERENCES jobs (id) ON DELETE CASCADE
  ) ${TABLE_OPTIONS}`,

  '1500_delete_orphaned_page_views': `DELETE FROM page_views WHERE jobId NOT IN (SELECT id FROM jobs)`,
};
