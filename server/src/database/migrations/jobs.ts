import { ASCII, ID, TABLE_OPTIONS } from './ddl';

export const jobMigrations = {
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

  '1400_add_job_publish_request': `ALTER TABLE jobs ADD COLUMN publishRequestedAt DATETIME(3) NULL`,
};
