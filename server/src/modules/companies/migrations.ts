import { ASCII, EMAIL, ID, TABLE_OPTIONS } from '../../platform/database/ddl';
import { reserveClosedCompanySlugs } from './slugs';

export const companiesMigrations = {
  '0200_create_companies': `CREATE TABLE IF NOT EXISTS companies (
    id ${ID} NOT NULL PRIMARY KEY,
    name VARCHAR(80) NOT NULL,
    slug VARCHAR(60) ${ASCII} NOT NULL,
    city VARCHAR(80) NOT NULL,
    postcode VARCHAR(48) NOT NULL,
    region VARCHAR(80) NULL,
    country CHAR(2) ${ASCII} NOT NULL,
    timeZone VARCHAR(64) NOT NULL,
    currency CHAR(3) ${ASCII} NOT NULL,
    logoId ${ID} NULL,
    ownerId ${ID} NOT NULL,
    trialStartedAt DATETIME(3) NULL,
    trialEndsAt DATETIME(3) NULL,
    createdAt DATETIME(3) NOT NULL,
    updatedAt DATETIME(3) NOT NULL,
    UNIQUE KEY bySlug (slug),
    FOREIGN KEY (ownerId) REFERENCES users (id)
  ) ${TABLE_OPTIONS}`,

  // byActiveUser limits a user to one active company, and byOwner limits a company to one owner.
  '0210_create_memberships': `CREATE TABLE IF NOT EXISTS memberships (
    id ${ID} NOT NULL PRIMARY KEY,
    companyId ${ID} NOT NULL,
    userId ${ID} NULL,
    role ENUM('owner', 'member') NOT NULL,
    status ENUM('invited', 'active', 'removed') NOT NULL,
    invitedEmail ${EMAIL} NOT NULL,
    inviteCodeHash BINARY(32) NULL,
    inviteExpiresAt DATETIME(3) NULL,
    inviteDeliveryFailed BOOLEAN NOT NULL DEFAULT FALSE,
    createdAt DATETIME(3) NOT NULL,
    removedAt DATETIME(3) NULL,
    activeFlag TINYINT AS (IF(status = 'active', 1, NULL)) STORED,
    ownerFlag TINYINT AS (IF(role = 'owner', 1, NULL)) STORED,
    UNIQUE KEY byActiveUser (userId, activeFlag),
    UNIQUE KEY byOwner (companyId, ownerFlag),
    UNIQUE KEY byEmail (invitedEmail, companyId),
    KEY byCompany (companyId, createdAt, id),
    FOREIGN KEY (companyId) REFERENCES companies (id) ON DELETE CASCADE,
    FOREIGN KEY (userId) REFERENCES users (id) ON DELETE CASCADE
  ) ${TABLE_OPTIONS}`,

  '1800_create_company_slugs': `CREATE TABLE IF NOT EXISTS company_slugs (
    slug VARCHAR(60) ${ASCII} NOT NULL PRIMARY KEY
  ) ${TABLE_OPTIONS}`,

  '1801_reserve_company_slugs': `INSERT IGNORE INTO company_slugs (slug) SELECT slug FROM companies`,

  '1802_reserve_closed_company_slugs': reserveClosedCompanySlugs,

  '1810_create_closure_notices': `CREATE TABLE IF NOT EXISTS closure_notices (
    userId ${ID} NOT NULL PRIMARY KEY,
    companyName VARCHAR(80) NOT NULL,
    FOREIGN KEY (userId) REFERENCES users (id) ON DELETE CASCADE
  ) ${TABLE_OPTIONS}`,

  '2510_add_company_standing': `ALTER TABLE companies
    ADD COLUMN approvedAt DATETIME(3) NULL, ADD COLUMN suspendedAt DATETIME(3) NULL`,

  '2511_approve_paying_companies': `UPDATE companies SET approvedAt = createdAt
    WHERE id IN (SELECT companyId FROM postings WHERE status = 'succeeded' AND total > 0)`,
};
