import { BOARD_ID, EMAIL, ID, TABLE_OPTIONS } from './ddl';

export const applicantMigrations = {
  // Clustered on (jobId, id), so that one job's applicants share pages.
  '0700_create_applicants': `CREATE TABLE IF NOT EXISTS applicants (
    jobId ${ID} NOT NULL,
    id ${ID} NOT NULL,
    companyId ${ID} NOT NULL,
    name VARCHAR(120) NOT NULL,
    email ${EMAIL} NOT NULL,
    phone VARCHAR(40) NULL,
    sourceBoardId ${BOARD_ID} NOT NULL,
    stage ENUM('new', 'reviewing', 'interview', 'offer', 'hired', 'rejected') NOT NULL DEFAULT 'new',
    appliedAt DATETIME(3) NOT NULL,
    PRIMARY KEY (jobId, id),
    UNIQUE KEY byId (id),
    UNIQUE KEY byEmail (jobId, email),
    FOREIGN KEY (jobId) REFERENCES jobs (id) ON DELETE CASCADE
  ) ${TABLE_OPTIONS}`,

  '0710_create_unread_applicants': `CREATE TABLE IF NOT EXISTS unread_applicants (
    userId ${ID} NOT NULL,
    jobId ${ID} NOT NULL,
    applicantId ${ID} NOT NULL,
    PRIMARY KEY (userId, jobId, applicantId),
    FOREIGN KEY (userId) REFERENCES users (id) ON DELETE CASCADE,
    FOREIGN KEY (applicantId) REFERENCES applicants (id) ON DELETE CASCADE
  ) ${TABLE_OPTIONS}`,

  // The row count of unread_applicants per user and job, so that badges cost the same at any size.
  '0720_create_unread_applicant_counts': `CREATE TABLE IF NOT EXISTS unread_applicant_counts (
    userId ${ID} NOT NULL,
    jobId ${ID} NOT NULL,
    unreadCount INT NOT NULL,
    PRIMARY KEY (userId, jobId),
    FOREIGN KEY (userId) REFERENCES users (id) ON DELETE CASCADE,
    FOREIGN KEY (jobId) REFERENCES jobs (id) ON DELETE CASCADE
  ) ${TABLE_OPTIONS}`,
};
