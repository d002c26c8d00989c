// Indexes and counters that bound the rows a read visits.

import { ID, TABLE_OPTIONS } from './ddl';

export const readIndexMigrations = {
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

  // A flag instead of the difference, so that only the first change after a rollup writes to the index.
  '1120_add_unread_rollup_columns': `ALTER TABLE unread_applicant_counts
    ADD COLUMN rolledUpCount INT NOT NULL DEFAULT 0,
    ADD COLUMN isDirty BOOLEAN AS (unreadCount != rolledUpCount) STORED,
    ADD KEY byDirtyFlag (isDirty, userId)`,

  '1121_create_unread_applicant_totals': `CREATE TABLE IF NOT EXISTS unread_applicant_totals (
    userId ${ID} NOT NULL,
    companyId ${ID} NOT NULL,
    rolledUpCount INT NOT NULL,
    PRIMARY KEY (userId, companyId),
    FOREIGN KEY (userId) REFERENCES users (id) ON DELETE CASCADE,
    FOREIGN KEY (companyId) REFERENCES companies (id) ON DELETE CASCADE
  ) ${TABLE_OPTIONS}`,

  '1130_add_messaged_facet': `ALTER TABLE applicant_counts
    MODIFY facet ENUM('stage', 'source', 'interval', 'messaged') NOT NULL`,

  '1131_fill_messaged_facet': `REPLACE INTO applicant_counts (jobId, facet, facetValue, applicantCount)
    SELECT applicants.jobId, 'messaged', stage, COUNT(*)
    FROM conversations JOIN applicants ON applicants.id = applicantId GROUP BY applicants.jobId, stage`,

  '1140_add_conversation_search_columns': `ALTER TABLE conversations
    ADD COLUMN applicantName VARCHAR(120) NOT NULL,
    ADD COLUMN jobTitle VARCHAR(100) NOT NULL,
    DROP KEY byActivity,
    ADD KEY byActivity (companyId, lastMessageAt, applicantId, jobId, lastPosition, applicantName, jobTitle),
    ADD KEY byJob (jobId)`,

  '1141_fill_conversation_search_columns': `UPDATE conversations
    JOIN applicants ON applicants.id = applicantId JOIN jobs ON jobs.id = conversations.jobId
    SET applicantName = applicants.name, jobTitle = jobs.title`,

  '1142_add_unread_conversation_search_columns': `ALTER TABLE unread_conversations
    ADD COLUMN applicantName VARCHAR(120) NOT NULL,
    ADD COLUMN jobTitle VARCHAR(100) NOT NULL,
    DROP KEY byActivity,
    ADD KEY byActivity (userId, lastMessageAt, applicantId, jobId, unreadCount, applicantName, jobTitle)`,

  '1143_fill_unread_conversation_search_columns': `UPDATE unread_conversations AS unread
    JOIN conversations USING (applicantId)
    SET unread.applicantName = conversations.applicantName, unread.jobTitle = conversations.jobTitle`,

  '1150_add_search_term_date': `ALTER TABLE applicant_search_terms
    ADD COLUMN appliedAt DATETIME(3) NOT NULL DEFAULT '1970-01-01'`,

  '1151_fill_search_term_date': `UPDATE applicant_search_terms AS terms SET appliedAt = COALESCE(
    (SELECT appliedAt FROM applicants FORCE INDEX (PRIMARY) WHERE jobId = terms.jobId AND id = terms.applicantId),
    terms.appliedAt)`,

  '1152_order_search_terms_by_date': `ALTER TABLE applicant_search_terms
    ALTER COLUMN appliedAt DROP DEFAULT, DROP PRIMARY KEY, ADD PRIMARY KEY (jobId, term, appliedAt, applicantId)`,
};
