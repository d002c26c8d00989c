import { ASCII, ID, TABLE_OPTIONS } from '../../platform/database/ddl';

export const jobsMigrations = {
  '0300_create_jobs': `CREATE TABLE IF NOT EXISTS jobs (
    id ${ID} NOT NULL PRIMARY KEY,
    companyId ${ID} NOT NULL,
    shortCode CHAR(8) ${ASCII} NOT NULL,
    title VARCHAR(100) NOT NULL,
    description TEXT NOT NULL,
    location VARCHAR(200) NOT NULL,
    city VARCHAR(80) NOT NULL,
    region VARCHAR(80) NULL,
    country CHAR(2) ${ASCII} NOT NULL,
    remote BOOLEAN NOT NULL DEFAULT FALSE,
    employmentType ENUM('full_time', 'part_time', 'contract', 'temporary') NOT NULL,
    payMin BIGINT NULL,
    payMax BIGINT NULL,
    payPeriod ENUM('hour', 'day', 'week', 'month', 'year') NOT NULL,
    currency CHAR(3) ${ASCII} NOT NULL,
    premiumBoardIds TEXT NOT NULL,
    screeningQuestions TEXT NOT NULL,
    status ENUM('draft', 'pending_payment', 'live', 'closed', 'expired') NOT NULL,
    version INT NOT NULL,
    applicantCount INT NOT NULL DEFAULT 0,
    postedAt DATETIME(3) NULL,
    expiresAt DATETIME(3) NULL,
    closedAt DATETIME(3) NULL,
    repostOfJobId ${ID} NULL,
    createdAt DATETIME(3) NOT NULL,
    updatedAt DATETIME(3) NOT NULL,
    listedAt DATETIME(3) AS (COALESCE(postedAt, updatedAt)) STORED,
    UNIQUE KEY byShortCode (shortCode),
    UNIQUE KEY byPreviousRound (repostOfJobId),
    KEY byCompany (companyId, listedAt, id, status, expiresAt),
    KEY byExpiry (status, expiresAt),
    FOREIGN KEY (companyId) REFERENCES companies (id) ON DELETE CASCADE
  ) ${TABLE_OPTIONS}`,

  '0301_create_job_mutations': `CREATE TABLE IF NOT EXISTS job_mutations (
    jobId ${ID} NOT NULL,
    mutationId ${ID} NOT NULL,
    PRIMARY KEY (jobId, mutationId),
    FOREIGN KEY (jobId) REFERENCES jobs (id) ON DELETE CASCADE
  ) ${TABLE_OPTIONS}`,

  '0302_create_deleted_drafts': `CREATE TABLE IF NOT EXISTS deleted_drafts (
    companyId ${ID} NOT NULL,
    jobId ${ID} NOT NULL,
    PRIMARY KEY (companyId, jobId),
    FOREIGN KEY (companyId) REFERENCES companies (id) ON DELETE CASCADE
  ) ${TABLE_OPTIONS}`,

  '0410_create_job_events': `CREATE TABLE IF NOT EXISTS job_events (
    id BIGINT UNSIGNED NOT NULL AUTO_INCREMENT PRIMARY KEY,
    jobId ${ID} NOT NULL,
    type ENUM('posted', 'edited', 'reminded', 'refunded') NOT NULL,
    detail VARCHAR(200) NULL,
    createdAt DATETIME(3) NOT NULL,
    FOREIGN KEY (jobId) REFERENCES jobs (id) ON DELETE CASCADE
  ) ${TABLE_OPTIONS}`,

  '1100_add_job_tab': `ALTER TABLE jobs
    ADD COLUMN storedTab ENUM('drafts', 'active', 'closed') AS (
      CASE WHEN status = 'draft' THEN 'drafts' WHEN status IN ('pending_payment', 'live') THEN 'active' ELSE 'closed' END
    ) STORED INVISIBLE,
    ADD KEY byTab (companyId, storedTab, listedAt, id),
    ADD KEY byTabExpiry (companyId, storedTab, expiresAt, listedAt)`,

  '1110_create_job_counts': `CREATE TABLE IF NOT EXISTS job_counts (
    companyId ${ID} NOT NULL PRIMARY KEY,
    draftCount INT NOT NULL DEFAULT 0,
    activeCount INT NOT NULL DEFAULT 0,
    closedCount INT NOT NULL DEFAULT 0,
    FOREIGN KEY (companyId) REFERENCES companies (id) ON DELETE CASCADE
  ) ${TABLE_OPTIONS}`,

  '1111_fill_job_counts': `REPLACE INTO job_counts (companyId, draftCount, activeCount, closedCount)
    SELECT companyId, SUM(storedTab = 'drafts'), SUM(storedTab = 'active'), SUM(storedTab = 'closed')
    FROM jobs GROUP BY companyId`,

  '1400_add_job_publish_request': `ALTER TABLE jobs ADD COLUMN publishRequestedAt DATETIME(3) NULL`,

  '1500_delete_orphaned_job_mutations': `DELETE FROM job_mutations WHERE jobId NOT IN (SELECT id FROM jobs)`,

  '1500_delete_orphaned_job_events': `DELETE FROM job_events WHERE jobId NOT IN (SELECT id FROM jobs)`,

  '1603_drop_job_applicant_count': `ALTER TABLE jobs DROP COLUMN applicantCount`,

  '1750_add_job_coordinates': `ALTER TABLE jobs
    ADD COLUMN latitude DECIMAL(6, 3) NULL, ADD COLUMN longitude DECIMAL(6, 3) NULL`,

  '1900_drop_job_counts': `DROP TABLE IF EXISTS job_counts`,

  '1901_drop_job_tab': `ALTER TABLE jobs DROP KEY byTab, DROP KEY byTabExpiry, DROP COLUMN storedTab`,

  '2000_add_job_terms': `ALTER TABLE jobs
    ADD COLUMN extraPay VARCHAR(200) ${ASCII} NOT NULL DEFAULT '[]',
    ADD COLUMN schedule VARCHAR(200) ${ASCII} NOT NULL DEFAULT '[]',
    ADD COLUMN benefits VARCHAR(500) ${ASCII} NOT NULL DEFAULT '[]',
    ADD COLUMN openingCount SMALLINT NOT NULL DEFAULT 1`,

  '2001_add_job_town_confirmation': `ALTER TABLE jobs ADD COLUMN isTownConfirmed BOOLEAN NOT NULL DEFAULT FALSE`,

  '2210_add_job_copy_source': `ALTER TABLE jobs
    ADD COLUMN replacesJobId ${ID} NULL, ADD COLUMN sourceJobId ${ID} NULL, ADD COLUMN copiedVersion INT NULL`,

  '2211_fill_job_copy_source': `UPDATE jobs SET sourceJobId = repostOfJobId, copiedVersion = 1
    WHERE repostOfJobId IS NOT NULL AND postedAt IS NULL AND sourceJobId IS NULL`,

  '2520_add_job_removal_reason': `ALTER TABLE jobs ADD COLUMN removalReason TEXT NULL`,
};
