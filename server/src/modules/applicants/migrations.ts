import { BOARD_ID, EMAIL, ID, TABLE_OPTIONS } from '../../platform/database/ddl';
import { createTaskMigration } from '../../platform/tasks/task-migration';

const SUBMISSION_COLUMNS = `
    name VARCHAR(120) NOT NULL,
    phone VARCHAR(40) NULL,
    formattedPhone VARCHAR(60) NULL,
    coverLetter TEXT NULL,
    answers TEXT NOT NULL,
    resume TEXT NULL,
    resumeTooLarge BOOLEAN NOT NULL DEFAULT FALSE,
    submittedAt DATETIME(3) NOT NULL`;

const WIDENED_SUBMISSION_COLUMNS = `MODIFY phone VARCHAR(255) NULL, MODIFY formattedPhone VARCHAR(255) NULL,
    MODIFY coverLetter MEDIUMTEXT NULL, MODIFY answers MEDIUMTEXT NOT NULL`;

export const applicantsMigrations = {
  // Clustered on (jobId, id), so that one job's applicants share pages. Each list index ends with the
  // other filter columns, so that a filtered scan reads no table rows.
  '0700_create_applicants': `CREATE TABLE IF NOT EXISTS applicants (
    jobId ${ID} NOT NULL,
    id ${ID} NOT NULL,
    companyId ${ID} NOT NULL,
    email ${EMAIL} NOT NULL,
    sourceBoardId ${BOARD_ID} NOT NULL,
    stage ENUM('new', 'reviewing', 'interview', 'offer', 'hired', 'rejected') NOT NULL DEFAULT 'new',
    appliedAt DATETIME(3) NOT NULL,
    ratingSum INT NOT NULL DEFAULT 0,
    ratingCount INT NOT NULL DEFAULT 0,
    hasEarlierSubmissions BOOLEAN NOT NULL DEFAULT FALSE,
    searchText TEXT NOT NULL,${SUBMISSION_COLUMNS},
    ratingScore INT AS (ratingSum * 1000000 DIV GREATEST(ratingCount, 1)) STORED,
    hasCoverLetter BOOLEAN AS (coverLetter IS NOT NULL) STORED,
    PRIMARY KEY (jobId, id),
    UNIQUE KEY byId (id),
    UNIQUE KEY byEmail (companyId, email, jobId),
    KEY byDate (jobId, appliedAt, id, stage, sourceBoardId, ratingScore, hasCoverLetter),
    KEY byName (jobId, name, id, stage, sourceBoardId, ratingScore, hasCoverLetter),
    KEY byRating (jobId, ratingScore, appliedAt, id, stage, sourceBoardId, hasCoverLetter, name),
    KEY byStage (jobId, stage, appliedAt, id, sourceBoardId, ratingScore, hasCoverLetter, name),
    KEY bySource (jobId, sourceBoardId, appliedAt, id, stage, ratingScore, hasCoverLetter, name),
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

  // The number of a job's applicants in each stage, from each source and in each time interval.
  '0730_create_applicant_counts': `CREATE TABLE IF NOT EXISTS applicant_counts (
    jobId ${ID} NOT NULL,
    facet ENUM('stage', 'source', 'interval') NOT NULL,
    facetValue ${BOARD_ID} NOT NULL,
    applicantCount INT NOT NULL,
    PRIMARY KEY (jobId, facet, facetValue),
    FOREIGN KEY (jobId) REFERENCES jobs (id) ON DELETE CASCADE
  ) ${TABLE_OPTIONS}`,

  // The inverted index of applicants.searchText. FULLTEXT cannot be scoped to one job.
  '0740_create_applicant_search_terms': `CREATE TABLE IF NOT EXISTS applicant_search_terms (
    jobId ${ID} NOT NULL,
    term VARCHAR(32) NOT NULL,
    applicantId ${ID} NOT NULL,
    PRIMARY KEY (jobId, term, applicantId),
    FOREIGN KEY (jobId) REFERENCES jobs (id) ON DELETE CASCADE
  ) ${TABLE_OPTIONS}`,

  '0750_create_earlier_submissions': `CREATE TABLE IF NOT EXISTS earlier_submissions (
    id BIGINT UNSIGNED NOT NULL AUTO_INCREMENT PRIMARY KEY,
    applicantId ${ID} NOT NULL,${SUBMISSION_COLUMNS},
    FOREIGN KEY (applicantId) REFERENCES applicants (id) ON DELETE CASCADE
  ) ${TABLE_OPTIONS}`,

  // No foreign key on userId: a rating stays in the average after its author's account is deleted.
  '0760_create_ratings': `CREATE TABLE IF NOT EXISTS ratings (
    applicantId ${ID} NOT NULL,
    userId ${ID} NOT NULL,
    stars TINYINT NOT NULL,
    updatedAt DATETIME(3) NOT NULL,
    PRIMARY KEY (applicantId, userId),
    FOREIGN KEY (applicantId) REFERENCES applicants (id) ON DELETE CASCADE
  ) ${TABLE_OPTIONS}`,

  '0770_create_notes': `CREATE TABLE IF NOT EXISTS notes (
    sequence BIGINT UNSIGNED NOT NULL AUTO_INCREMENT PRIMARY KEY,
    id ${ID} NOT NULL,
    applicantId ${ID} NOT NULL,
    authorId ${ID} NULL,
    body TEXT NOT NULL,
    createdAt DATETIME(3) NOT NULL,
    UNIQUE KEY byApplicant (applicantId, id),
    FOREIGN KEY (applicantId) REFERENCES applicants (id) ON DELETE CASCADE,
    FOREIGN KEY (authorId) REFERENCES users (id) ON DELETE SET NULL
  ) ${TABLE_OPTIONS}`,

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

  '1150_add_search_term_date': `ALTER TABLE applicant_search_terms
    ADD COLUMN appliedAt DATETIME(3) NOT NULL DEFAULT '1970-01-01'`,

  '1151_fill_search_term_date': `UPDATE applicant_search_terms AS terms SET appliedAt = COALESCE(
    (SELECT appliedAt FROM applicants FORCE INDEX (PRIMARY) WHERE jobId = terms.jobId AND id = terms.applicantId),
    terms.appliedAt)`,

  '1152_order_search_terms_by_date': `ALTER TABLE applicant_search_terms
    ALTER COLUMN appliedAt DROP DEFAULT, DROP PRIMARY KEY, ADD PRIMARY KEY (jobId, term, appliedAt, applicantId)`,

  '1500_delete_orphaned_applicants': `DELETE FROM applicants WHERE jobId NOT IN (SELECT id FROM jobs)`,

  '1600_drop_applicant_counters': `DROP TABLE IF EXISTS
    applicant_counts, unread_applicant_counts, unread_applicant_totals, applicant_search_terms`,

  // searchText is binary, so that LIKE matches exactly what the app's offline search does.
  '1601_simplify_applicants': `ALTER TABLE applicants
    DROP KEY byName, DROP KEY byRating, DROP KEY byStage, DROP KEY bySource, DROP COLUMN hasEarlierSubmissions,
    MODIFY searchText TEXT COLLATE utf8mb4_bin NOT NULL`,

  '1602_queue_search_text_rebuild': createTaskMigration(
    'applicants.rebuild_search_text',
    { afterId: '' },
    'applicants',
  ),

  '1610_add_applicant_possible_spam': `ALTER TABLE applicants ADD COLUMN possibleSpam BOOLEAN NOT NULL DEFAULT FALSE`,

  '1611_add_submission_possible_spam': `ALTER TABLE earlier_submissions
    ADD COLUMN possibleSpam BOOLEAN NOT NULL DEFAULT FALSE`,

  '1650_add_applicant_declined_at': `ALTER TABLE applicants ADD COLUMN declinedAt DATETIME(3) NULL`,

  // A rejected applicant's earlier message in the sender's own words may be a decline, so it counts as one.
  // The app's two other templates are not.
  '1655_fill_applicant_declined_at': `UPDATE applicants
    JOIN (
      SELECT applicantId, MAX(createdAt) AS lastSentAt, MAX(declineType IS NOT NULL) AS hasDecline FROM messages
      WHERE direction = 'out' AND body NOT LIKE '%like to invite you to an interview%'
        AND body NOT LIKE '%Which days and hours can you work%'
      GROUP BY applicantId
    ) AS sent ON sent.applicantId = applicants.id
    SET declinedAt = lastSentAt
    WHERE declinedAt IS NULL AND (hasDecline OR stage = 'rejected')`,

  '2200_add_applicant_shortlisted_at': `ALTER TABLE applicants ADD COLUMN shortlistedAt DATETIME(3) NULL`,

  '2260_add_applicant_reached_interview': `ALTER TABLE applicants
    ADD COLUMN reachedInterview BOOLEAN NOT NULL DEFAULT FALSE`,

  '2261_fill_applicant_reached_interview': `UPDATE applicants
    SET reachedInterview = TRUE WHERE stage IN ('interview', 'offer', 'hired')`,

  '2300_allow_applicant_without_email': `ALTER TABLE applicants MODIFY email ${EMAIL} NULL`,

  '2301_add_applicant_meets_requirements': `ALTER TABLE applicants
    ADD COLUMN meetsRequirements BOOLEAN NOT NULL DEFAULT TRUE`,

  // Apart from `applicants`, so that only a search reads these rows. The words are bytes, so LIKE decodes no UTF-8.
  '2302_create_applicant_words': `CREATE TABLE IF NOT EXISTS applicant_words (
    jobId ${ID} NOT NULL,
    applicantId ${ID} NOT NULL,
    formWords BLOB NOT NULL,
    resumeId ${ID} NULL,
    resumeWords BLOB NOT NULL,
    PRIMARY KEY (jobId, applicantId),
    FOREIGN KEY (jobId, applicantId) REFERENCES applicants (jobId, id) ON DELETE CASCADE
  ) ${TABLE_OPTIONS}`,

  '2303_queue_search_words_rebuild': createTaskMigration(
    'applicants.rebuild_search_words',
    { afterId: '' },
    'applicants',
  ),

  '2400_add_applicant_language_and_withdrawal': `ALTER TABLE applicants
    ADD COLUMN language VARCHAR(8) NOT NULL DEFAULT 'en', ADD COLUMN withdrawnAt DATETIME(3) NULL`,

  '2401_create_candidate_changes': `CREATE TABLE IF NOT EXISTS candidate_changes (
    id BIGINT NOT NULL AUTO_INCREMENT PRIMARY KEY,
    applicantId ${ID} NOT NULL,
    type VARCHAR(20) NOT NULL,
    certificate TEXT NULL,
    isSuperseded BOOLEAN NOT NULL DEFAULT FALSE,
    createdAt DATETIME(3) NOT NULL,
    FOREIGN KEY (applicantId) REFERENCES applicants (id) ON DELETE CASCADE
  ) ${TABLE_OPTIONS}`,

  '2610_widen_applicant_text': `ALTER TABLE applicants ${WIDENED_SUBMISSION_COLUMNS}`,

  '2611_widen_submission_text': `ALTER TABLE earlier_submissions ${WIDENED_SUBMISSION_COLUMNS}`,
};
