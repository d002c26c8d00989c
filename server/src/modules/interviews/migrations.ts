import { ID, TABLE_OPTIONS } from '../../platform/database/ddl';

export const interviewsMigrations = {
  '2360_create_interview_invitations': `CREATE TABLE IF NOT EXISTS interview_invitations (
    jobId ${ID} NOT NULL,
    id ${ID} NOT NULL,
    startTimes TEXT NOT NULL,
    PRIMARY KEY (jobId, id),
    FOREIGN KEY (jobId) REFERENCES jobs (id) ON DELETE CASCADE
  ) ${TABLE_OPTIONS}`,

  '2361_create_interviews': `CREATE TABLE IF NOT EXISTS interviews (
    id ${ID} NOT NULL PRIMARY KEY,
    applicantId ${ID} NOT NULL,
    companyId ${ID} NOT NULL,
    latestFlag TINYINT NULL DEFAULT 1,
    status ENUM('invited', 'booked', 'candidate_canceled', 'canceled', 'no_show') NOT NULL,
    invitationId ${ID} NULL,
    lastOfferedTime DATETIME(3) NULL,
    interviewerId ${ID} NULL,
    startTime DATETIME(3) NULL,
    endTime DATETIME(3) NULL,
    durationMinutes SMALLINT NOT NULL,
    location VARCHAR(500) NOT NULL,
    sequence INT NOT NULL DEFAULT 0,
    createdAt DATETIME(3) NOT NULL,
    UNIQUE KEY byApplicant (applicantId, latestFlag),
    KEY byCompany (companyId, endTime),
    FOREIGN KEY (applicantId) REFERENCES applicants (id) ON DELETE CASCADE,
    FOREIGN KEY (interviewerId) REFERENCES users (id) ON DELETE SET NULL
  ) ${TABLE_OPTIONS}`,

  '2362_create_interview_locks': `CREATE TABLE IF NOT EXISTS interview_locks (
    companyId ${ID} NOT NULL PRIMARY KEY,
    FOREIGN KEY (companyId) REFERENCES companies (id) ON DELETE CASCADE
  ) ${TABLE_OPTIONS}`,
};
