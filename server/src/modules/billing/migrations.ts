import { ASCII, BOARD_ID, EMAIL, ID, TABLE_OPTIONS } from '../../platform/database/ddl';
import { createTaskRowsMigration } from '../../platform/tasks/task-migration';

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

  '2100_add_posting_challenges': `ALTER TABLE postings
    ADD COLUMN payerId ${ID} NULL,
    ADD COLUMN returnUrl VARCHAR(300) NULL,
    ADD COLUMN challengeUrl TEXT NULL,
    ADD COLUMN cancelRequestedAt DATETIME(3) NULL`,

  // A transfer removes the card, so a Posting on the current card was paid by the current owner.
  '2101_fill_posting_payers': `UPDATE postings
    JOIN payment_methods ON payment_methods.companyId = postings.companyId
      AND payment_methods.paymentMethodRef = postings.paymentMethodRef COLLATE utf8mb4_bin
    JOIN companies ON companies.id = postings.companyId
    SET payerId = ownerId
    WHERE payerId IS NULL`,

  // No foreign key: a card that the bank approves after the company has been closed must still be deleted.
  '2110_create_card_setups': `CREATE TABLE IF NOT EXISTS card_setups (
    id ${ID} NOT NULL PRIMARY KEY,
    companyId ${ID} NOT NULL,
    last4 CHAR(4) ${ASCII} NOT NULL,
    expiryMonth TINYINT NOT NULL,
    expiryYear SMALLINT NOT NULL,
    status ENUM('pending', 'saved', 'failed', 'cancelled') NOT NULL,
    failureReason VARCHAR(40) ${ASCII} NULL,
    returnUrl VARCHAR(300) NULL,
    challengeUrl TEXT NULL,
    cancelRequestedAt DATETIME(3) NULL,
    createdAt DATETIME(3) NOT NULL,
    KEY byCompany (companyId)
  ) ${TABLE_OPTIONS}`,

  '2120_create_refunds': `CREATE TABLE IF NOT EXISTS refunds (
    id VARCHAR(43) ${ASCII} NOT NULL PRIMARY KEY,
    postingId ${ID} NOT NULL,
    refundIndex SMALLINT NOT NULL,
    type ENUM('undelivered_boards', 'operator', 'processor', 'chargeback') NOT NULL,
    amount INT NOT NULL,
    status ENUM('pending', 'succeeded', 'failed') NOT NULL,
    escalatedAt DATETIME(3) NULL,
    createdAt DATETIME(3) NOT NULL,
    completedAt DATETIME(3) NULL,
    UNIQUE KEY byPosting (postingId, refundIndex),
    FOREIGN KEY (postingId) REFERENCES postings (id)
  ) ${TABLE_OPTIONS}`,

  '2121_fill_refunds': `INSERT IGNORE INTO refunds
      (id, postingId, refundIndex, type, amount, status, escalatedAt, createdAt, completedAt)
    SELECT CONCAT(postingId, ':refund'), postingId, 0, 'undelivered_boards', SUM(amount),
      IF(MAX(refundedAt) IS NULL, 'pending', 'succeeded'), MAX(escalatedAt), MAX(withdrawnAt), MAX(refundedAt)
    FROM posting_lines JOIN postings ON postings.id = postingId
    WHERE withdrawnAt IS NOT NULL
    GROUP BY postingId`,

  // Spread over six hours, so that the first runs do not delay pending charges.
  '2122_queue_charge_syncs': createTaskRowsMigration(`
    SELECT 'payments', 'billing.sync_charges', CONCAT('{"companyId":"', companyId, '"}'),
      CONCAT('billing.sync_charges:', companyId),
      (SELECT MAX(createdAt) FROM postings) + INTERVAL (CRC32(companyId) % 21600) SECOND, MAX(createdAt)
    FROM postings
    WHERE status = 'succeeded' AND total > 0
    GROUP BY companyId`),

  '2130_add_receipt_details': `ALTER TABLE receipts
    ADD COLUMN numberSuffix INT NULL,
    ADD COLUMN jobLocation VARCHAR(300) NULL,
    ADD COLUMN seller VARCHAR(400) NULL`,

  '2131_fill_receipt_locations': `UPDATE receipts
    JOIN postings ON postings.id = receipts.postingId
    JOIN jobs ON jobs.id = postings.jobId
    SET jobLocation = CONCAT_WS(' · ', IF(remote AND location NOT LIKE '%remote%', 'Remote', NULL), NULLIF(location, ''))
    WHERE jobLocation IS NULL`,

  '2140_create_receipt_recipients': `CREATE TABLE IF NOT EXISTS receipt_recipients (
    companyId ${ID} NOT NULL PRIMARY KEY,
    email ${EMAIL} NOT NULL,
    FOREIGN KEY (companyId) REFERENCES companies (id) ON DELETE CASCADE
  ) ${TABLE_OPTIONS}`,

  '2750_add_canceled_refund_status': `ALTER TABLE refunds
    MODIFY status ENUM('pending', 'succeeded', 'failed', 'canceled') NOT NULL`,
};
