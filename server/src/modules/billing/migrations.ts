import { ASCII, BOARD_ID, ID, TABLE_OPTIONS } from '../../platform/database/ddl';

export const billingMigrations = {
  '0500_create_payment_methods': `CREATE TABLE IF NOT EXISTS payment_methods (
    companyId ${ID} NOT NULL PRIMARY KEY,
    paymentMethodRef VARCHAR(200) NOT NULL,
    brand VARCHAR(40) NOT NULL,
    last4 CHAR(4) ${ASCII} NOT NULL,
    expiryMonth TINYINT NOT NULL,
    expiryYear SMALLINT NOT NULL,
    FOREIGN KEY (companyId) REFERENCES companies (id) ON DELETE CASCADE
  ) ${TABLE_OPTIONS}`,

  // No foreign keys: a Posting is a financial record that outlives its job and company.
  '0510_create_postings': `CREATE TABLE IF NOT EXISTS postings (
    id ${ID} NOT NULL PRIMARY KEY,
    companyId ${ID} NOT NULL,
    jobId ${ID} NOT NULL,
    baseAmount INT NOT NULL,
    premiumAmount INT NOT NULL,
    total INT NOT NULL,
    currency CHAR(3) ${ASCII} NOT NULL,
    trial BOOLEAN NOT NULL DEFAULT FALSE,
    paymentMethodRef VARCHAR(200) COLLATE utf8mb4_bin NOT NULL,
    cardBrand VARCHAR(40) NOT NULL,
    cardLast4 CHAR(4) ${ASCII} NOT NULL,
    paymentRef VARCHAR(200) NULL,
    status ENUM('pending', 'succeeded', 'failed') NOT NULL,
    failureReason VARCHAR(40) ${ASCII} NULL,
    escalatedAt DATETIME(3) NULL,
    confirmedNotCharged BOOLEAN NOT NULL DEFAULT FALSE,
    createdAt DATETIME(3) NOT NULL,
    activeFlag TINYINT AS (IF(status = 'failed', NULL, 1)) STORED,
    UNIQUE KEY byActiveJob (jobId, activeFlag),
    KEY byCompany (companyId, status, createdAt)
  ) ${TABLE_OPTIONS}`,

  '0520_create_posting_lines': `CREATE TABLE IF NOT EXISTS posting_lines (
    postingId ${ID} NOT NULL,
    boardId ${BOARD_ID} NOT NULL,
    boardName VARCHAR(80) NOT NULL,
    amount INT NOT NULL,
    lineIndex TINYINT NOT NULL,
    withdrawnAt DATETIME(3) NULL,
    refundedAt DATETIME(3) NULL,
    PRIMARY KEY (postingId, boardId),
    FOREIGN KEY (postingId) REFERENCES postings (id)
  ) ${TABLE_OPTIONS}`,

  '0530_create_receipts': `CREATE TABLE IF NOT EXISTS receipts (
    number INT UNSIGNED NOT NULL AUTO_INCREMENT PRIMARY KEY,
    postingId ${ID} NOT NULL,
    companyId ${ID} NOT NULL,
    jobTitle VARCHAR(100) NOT NULL,
    companyName VARCHAR(80) NOT NULL,
    companyAddress VARCHAR(220) NOT NULL,
    companyCountry CHAR(2) ${ASCII} NOT NULL,
    timeZone VARCHAR(64) NOT NULL,
    issuedAt DATETIME(3) NOT NULL,
    UNIQUE KEY byPosting (postingId),
    KEY byCompany (companyId, number),
    FOREIGN KEY (postingId) REFERENCES postings (id)
  ) ${TABLE_OPTIONS}`,
};
