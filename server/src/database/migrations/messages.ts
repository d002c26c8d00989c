import { ID, TABLE_OPTIONS } from './ddl';

export const messageMigrations = {
  '0850_create_unread_conversations': `CREATE TABLE IF NOT EXISTS unread_conversations (
    userId ${ID} NOT NULL,
    applicantId ${ID} NOT NULL,
    unreadCount INT NOT NULL,
    PRIMARY KEY (userId, applicantId),
    FOREIGN KEY (userId) REFERENCES users (id) ON DELETE CASCADE,
    FOREIGN KEY (applicantId) REFERENCES applicants (id) ON DELETE CASCADE
  ) ${TABLE_OPTIONS}`,
};
