import { ASCII, EMAIL, ID, TABLE_OPTIONS } from '../../platform/database/ddl';

export const messagesMigrations = {
  '0800_create_conversations': `CREATE TABLE IF NOT EXISTS conversations (
    applicantId ${ID} NOT NULL PRIMARY KEY,
    companyId ${ID} NOT NULL,
    jobId ${ID} NOT NULL,
    replyToken CHAR(24) ${ASCII} NOT NULL,
    subject VARCHAR(255) NOT NULL,
    lastPosition INT NOT NULL,
    lastMessageAt DATETIME(3) NOT NULL,
    UNIQUE KEY byReplyToken (replyToken),
    KEY byActivity (companyId, lastMessageAt, applicantId, jobId, lastPosition),
    FOREIGN KEY (applicantId) REFERENCES applicants (id) ON DELETE CASCADE
  ) ${TABLE_OPTIONS}`,

  '0810_create_messages': `CREATE TABLE IF NOT EXISTS messages (
    applicantId ${ID} NOT NULL,
    position INT NOT NULL,
    id ${ID} NOT NULL,
    direction ENUM('out', 'in') NOT NULL,
    senderUserId ${ID} NULL,
    senderEmail ${EMAIL} NULL,
    body TEXT NOT NULL,
    fullEmailText MEDIUMTEXT NULL,
    attachments MEDIUMTEXT NULL,
    status ENUM('queued', 'sent', 'delivered', 'failed') NOT NULL,
    failureReason VARCHAR(300) NULL,
    isAutoReply BOOLEAN NOT NULL DEFAULT FALSE,
    mailMessageId VARCHAR(255) ${ASCII} NULL,
    deduplicationHash BINARY(32) NULL,
    bounceToken CHAR(24) ${ASCII} NULL,
    attemptCount TINYINT NOT NULL DEFAULT 0,
    nextAttemptAt DATETIME(3) NULL,
    createdAt DATETIME(3) NOT NULL,
    PRIMARY KEY (applicantId, position),
    UNIQUE KEY byId (id),
    UNIQUE KEY byBounceToken (bounceToken),
    UNIQUE KEY byDeduplicationHash (deduplicationHash),
    KEY byStatus (applicantId, status),
    FOREIGN KEY (applicantId) REFERENCES conversations (applicantId) ON DELETE CASCADE,
    FOREIGN KEY (senderUserId) REFERENCES users (id) ON DELETE SET NULL
  ) ${TABLE_OPTIONS}`,

  // jobId and lastMessageAt copy the conversation's, so that byActivity alone sorts and filters these rows.
  '0850_create_unread_conversations': `CREATE TABLE IF NOT EXISTS unread_conversations (
    userId ${ID} NOT NULL,
    applicantId ${ID} NOT NULL,
    unreadCount INT NOT NULL,
    jobId ${ID} NOT NULL,
    lastMessageAt DATETIME(3) NOT NULL,
    PRIMARY KEY (userId, applicantId),
    KEY byActivity (userId, lastMessageAt, applicantId, jobId, unreadCount),
    FOREIGN KEY (userId) REFERENCES users (id) ON DELETE CASCADE,
    FOREIGN KEY (applicantId) REFERENCES conversations (applicantId) ON DELETE CASCADE
  ) ${TABLE_OPTIONS}`,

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

  '1651_drop_conversation_copies': `ALTER TABLE conversations
    DROP KEY byActivity, DROP KEY byJob, DROP COLUMN jobId, DROP COLUMN applicantName, DROP COLUMN jobTitle,
    ADD KEY byActivity (companyId, lastMessageAt)`,

  '1652_drop_unread_conversation_copies': `ALTER TABLE unread_conversations
    DROP KEY byActivity, DROP COLUMN jobId, DROP COLUMN lastMessageAt, DROP COLUMN applicantName, DROP COLUMN jobTitle`,

  '1653_add_message_decline_and_failure_columns': `ALTER TABLE messages
    ADD COLUMN declineType ENUM('single', 'bulk') NULL,
    ADD COLUMN relayFailedAt DATETIME(3) NULL,
    ADD KEY byRelayFailure (relayFailedAt)`,

  // Earlier declines are known only by the template's wording. The messages of one bulk request share a timestamp.
  '1654_fill_message_decline_type': `UPDATE messages
    JOIN (
      SELECT id, COUNT(*) OVER (PARTITION BY senderUserId, createdAt) AS recipientCount FROM messages
      WHERE direction = 'out' AND body LIKE '%decided to move forward with someone else%'
    ) AS declines USING (id)
    SET declineType = IF(recipientCount > 1, 'bulk', 'single')`,

  '2310_create_saved_replies': `CREATE TABLE IF NOT EXISTS saved_replies (
    companyId ${ID} NOT NULL,
    id ${ID} NOT NULL,
    title VARCHAR(30) NOT NULL,
    body TEXT NOT NULL,
    isDecline BOOLEAN NOT NULL DEFAULT FALSE,
    PRIMARY KEY (companyId, id),
    FOREIGN KEY (companyId) REFERENCES companies (id) ON DELETE CASCADE
  ) ${TABLE_OPTIONS}`,

  '2831_redact_quoted_reply_addresses': `UPDATE messages JOIN conversations USING (applicantId)
    SET body = REPLACE(body, replyToken, REPEAT('x', 24)), fullEmailText = REPLACE(fullEmailText, replyToken, REPEAT('x', 24))
    WHERE direction = 'in'`,
};
