import { ASCII, EMAIL, ID, TABLE_OPTIONS } from '../../platform/database/ddl';

export const accountsMigrations = {
  '0100_create_users': `CREATE TABLE IF NOT EXISTS users (
    id ${ID} NOT NULL PRIMARY KEY,
    email ${EMAIL} NOT NULL,
    name VARCHAR(120) NOT NULL,
    phone VARCHAR(40) NULL,
    passwordHash VARCHAR(255) ${ASCII} NOT NULL,
    notifyNewApplicant BOOLEAN NOT NULL DEFAULT TRUE,
    notifyNewMessage BOOLEAN NOT NULL DEFAULT TRUE,
    createdAt DATETIME(3) NOT NULL,
    UNIQUE KEY byEmail (email)
  ) ${TABLE_OPTIONS}`,

  '0120_create_password_resets': `CREATE TABLE IF NOT EXISTS password_resets (
    userId ${ID} NOT NULL PRIMARY KEY,
    codeHash BINARY(32) NOT NULL,
    expiresAt DATETIME(3) NOT NULL,
    FOREIGN KEY (userId) REFERENCES users (id) ON DELETE CASCADE
  ) ${TABLE_OPTIONS}`,

  '1300_add_user_trial': `ALTER TABLE users ADD COLUMN trialStartedAt DATETIME(3) NULL`,

  '1310_backfill_user_trials': `UPDATE users JOIN companies ON companies.ownerId = users.id
    SET users.trialStartedAt = companies.trialStartedAt`,

  '1320_create_email_changes': `CREATE TABLE IF NOT EXISTS email_changes (
    userId ${ID} NOT NULL PRIMARY KEY,
    email ${EMAIL} NOT NULL,
    codeHash BINARY(32) NULL,
    expiresAt DATETIME(3) NOT NULL,
    FOREIGN KEY (userId) REFERENCES users (id) ON DELETE CASCADE
  ) ${TABLE_OPTIONS}`,

  '2500_add_email_verification': `ALTER TABLE users ADD COLUMN emailVerifiedAt DATETIME(3) NULL`,

  '2501_create_email_verifications': `CREATE TABLE IF NOT EXISTS email_verifications (
    userId ${ID} NOT NULL PRIMARY KEY,
    codeHash BINARY(32) NOT NULL,
    expiresAt DATETIME(3) NOT NULL,
    FOREIGN KEY (userId) REFERENCES users (id) ON DELETE CASCADE
  ) ${TABLE_OPTIONS}`,

  '2502_verify_invited_and_paying_users': `UPDATE users SET emailVerifiedAt = createdAt
    WHERE id IN (
      SELECT userId FROM (
        SELECT userId FROM memberships WHERE role = 'member'
        UNION SELECT payerId FROM postings WHERE status = 'succeeded' AND total > 0
      ) AS trustedUsers
    )`,
};
