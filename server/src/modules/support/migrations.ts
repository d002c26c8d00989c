import { ASCII, ID, TABLE_OPTIONS } from '../../platform/database/ddl';

export const supportMigrations = {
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
};
