import { ID, TABLE_OPTIONS } from '../../platform/database/ddl';

export const unreadDigestsMigrations = {
  '2240_create_unread_digests': `CREATE TABLE IF NOT EXISTS unread_digests (
    userId ${ID} NOT NULL PRIMARY KEY,
    sentAt DATETIME(3) NULL,
    unsubscribedAt DATETIME(3) NULL,
    FOREIGN KEY (userId) REFERENCES users (id) ON DELETE CASCADE
  ) ${TABLE_OPTIONS}`,
};
