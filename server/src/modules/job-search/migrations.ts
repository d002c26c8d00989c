import { ID, TABLE_OPTIONS } from '../../platform/database/ddl';

export const jobSearchMigrations = {
  // The primary key lists one term's jobs in result order, so a search reads one page of rows at any size.
  '0610_create_job_search_terms': `CREATE TABLE IF NOT EXISTS job_search_terms (
    field ENUM('keyword', 'location') NOT NULL,
    term VARCHAR(32) NOT NULL,
    expiresAt DATETIME(3) NOT NULL,
    jobId ${ID} NOT NULL,
    PRIMARY KEY (field, term, expiresAt, jobId),
    KEY byJob (jobId),
    FOREIGN KEY (jobId) REFERENCES jobs (id) ON DELETE CASCADE
  ) ${TABLE_OPTIONS}`,

  '1500_delete_orphaned_job_search_terms': `DELETE FROM job_search_terms WHERE jobId NOT IN (SELECT id FROM jobs)`,

  // reconcileJobIndex() fills the new table at start-up.
  '1760_drop_job_search_terms': `DROP TABLE IF EXISTS job_search_terms`,

  '1761_create_job_search_terms': `CREATE TABLE IF NOT EXISTS job_search_terms (
    term VARCHAR(35) NOT NULL,
    expiresAt DATETIME(3) NOT NULL,
    jobId ${ID} NOT NULL,
    latitude DECIMAL(6, 3) NULL,
    longitude DECIMAL(6, 3) NULL,
    PRIMARY KEY (term, expiresAt, jobId),
    KEY byCity (term, latitude, longitude, expiresAt, jobId),
    KEY byJob (jobId),
    FOREIGN KEY (jobId) REFERENCES jobs (id) ON DELETE CASCADE
  ) ${TABLE_OPTIONS}`,

  '1762_create_job_search_cities': `CREATE TABLE IF NOT EXISTS job_search_cities (
    latitude DECIMAL(6, 3) NOT NULL,
    longitude DECIMAL(6, 3) NOT NULL,
    PRIMARY KEY (latitude, longitude)
  ) ${TABLE_OPTIONS}`,
};
