import { ASCII, EMAIL, ID, TABLE_OPTIONS } from './ddl';

export const accountMigrations = {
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

  '0110_create_sessions': `CREATE TABLE IF NOT EXISTS sessions (
    tokenHash BINARY(32) NOT NULL PRIMARY KEY,
    userId ${ID} NOT NULL,
    pushToken VARCHAR(512) ${ASCII} NULL,
    pushPlatform ENUM('ios', 'android') NULL,
    createdAt DATETIME(3) NOT NULL,
    expiresAt DATETIME(3) NOT NULL,
    UNIQUE KEY byPushToken (pushToken),
    FOREIGN KEY (userId) REFERENCES users (id) ON DELETE CASCADE
  ) ${TABLE_OPTIONS}`,

  '0120_create_password_resets': `CREATE TABLE IF NOT EXISTS password_resets (
    userId ${ID} NOT NULL PRIMARY KEY,
    codeHash BINARY(32) NOT NULL,
    expiresAt DATETIME(3) NOT NULL,
    FOREIGN KEY (userId) REFERENCES users (id) ON DELETE CASCADE
  ) ${TABLE_OPTIONS}`,

  // jobId has no foreign key: a request outlives a deleted draft.
  '0900_create_support_requests': `CREATE TABLE IF NOT EXISTS support_requests (
    referenceNumber INT UNSIGNED NOT NULL AUTO_INCREMENT PRIMARY KEY,
    id ${ID} NOT NULL,
    companyId ${ID} NOT NULL,
    userId ${ID} NOT NULL,
    jobId ${ID} NULL,
    jobTitle VARCHAR(100) NULL,
    topic VARCHAR(20) ${ASCII} NULL,
    body TEXT NOT NULL,
    createdAt DATETIME(3) NOT NULL,
    UNIQUE KEY byId (id),
    FOREIGN KEY (companyId) REFERENCES companies (id) ON DELETE CASCADE,
    FOREIGN KEY (userId) REFERENCES users (id) ON DELETE CASCADE
  ) ${TABLE_OPTIONS} AUTO_INCREMENT=1001`,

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
};
