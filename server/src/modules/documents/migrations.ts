import { ASCII, ID, TABLE_OPTIONS } from '../../platform/database/ddl';

export const documentsMigrations = {
  '1700_create_documents': `CREATE TABLE IF NOT EXISTS documents (
    companyId ${ID} NOT NULL,
    id ${ID} NOT NULL,
    fileName TEXT NOT NULL,
    mimeType VARCHAR(255) NOT NULL,
    byteCount INT NOT NULL,
    contentHash CHAR(64) ${ASCII} NOT NULL,
    PRIMARY KEY (companyId, id),
    FOREIGN KEY (companyId) REFERENCES companies (id) ON DELETE CASCADE
  ) ${TABLE_OPTIONS}`,

  '1701_create_unmigrated_documents': `CREATE TABLE IF NOT EXISTS unmigrated_documents (
    id BIGINT UNSIGNED NOT NULL AUTO_INCREMENT PRIMARY KEY,
    documents MEDIUMTEXT NOT NULL
  ) ${TABLE_OPTIONS}`,

  // A repeat adds duplicates, which migrateLegacyFiles() accepts.
  '1702_list_unmigrated_documents': `INSERT INTO unmigrated_documents (documents)
    SELECT CONCAT('[', resume, ']') FROM applicants WHERE resume IS NOT NULL
    UNION ALL SELECT CONCAT('[', resume, ']') FROM earlier_submissions WHERE resume IS NOT NULL
    UNION ALL SELECT attachments FROM messages WHERE attachments IS NOT NULL`,
};
