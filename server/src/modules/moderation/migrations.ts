import { ASCII, EMAIL, ID, TABLE_OPTIONS } from '../../platform/database/ddl';

export const moderationMigrations = {
  // jobId has no foreign key: an approval also covers the reposts and copies of a deleted draft.
  '2530_create_ad_reviews': `CREATE TABLE IF NOT EXISTS ad_reviews (
    id ${ID} NOT NULL PRIMARY KEY,
    companyId ${ID} NOT NULL,
    jobId ${ID} NOT NULL,
    adText MEDIUMTEXT NOT NULL,
    textHash BINARY(32) NOT NULL,
    createdAt DATETIME(3) NOT NULL,
    approvedAt DATETIME(3) NULL,
    UNIQUE KEY byText (companyId, textHash),
    FOREIGN KEY (companyId) REFERENCES companies (id) ON DELETE CASCADE
  ) ${TABLE_OPTIONS}`,

  '2531_create_job_reports': `CREATE TABLE IF NOT EXISTS job_reports (
    id INT UNSIGNED NOT NULL AUTO_INCREMENT PRIMARY KEY,
    jobId ${ID} NOT NULL,
    reason VARCHAR(20) ${ASCII} NOT NULL,
    details TEXT NOT NULL,
    reporterEmail ${EMAIL} NULL,
    createdAt DATETIME(3) NOT NULL,
    FOREIGN KEY (jobId) REFERENCES jobs (id) ON DELETE CASCADE
  ) ${TABLE_OPTIONS}`,
};
