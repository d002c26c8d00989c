import { ASCII, BOARD_ID, ID, TABLE_OPTIONS } from './ddl';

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
    paymentRef VARCHAR(200) NULL,
    status ENUM('pending', 'succeeded', 'failed') NOT NULL,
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
    refundedAt DATETIME(3) NULL,
    PRIMARY KEY (postingId, boardId),
    FOREIGN KEY (postingId) REFERENCES postings (id)
  ) ${TABLE_OPTIONS}`,
};
