import { BOARD_ID, ID, TABLE_OPTIONS } from './ddl';

export const careersMigrations = {
  '0600_create_page_views': `CREATE TABLE IF NOT EXISTS page_views (
    jobId ${ID} NOT NULL,
    sourceId ${BOARD_ID} NOT NULL,
    viewCount INT NOT NULL,
    PRIMARY KEY (jobId, sourceId),
    FOREIGN KEY (jobId) REFERENCES jobs (id) ON DELETE CASCADE
  ) ${TABLE_OPTIONS}`,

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
};
