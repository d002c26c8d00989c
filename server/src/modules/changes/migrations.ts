import { ID, TABLE_OPTIONS } from '../../platform/database/ddl';

export const changesMigrations = {
  // No foreign key: its check would wait for every transaction that has locked the company.
  '1870_create_company_revisions': `CREATE TABLE IF NOT EXISTS company_revisions (
    companyId ${ID} NOT NULL PRIMARY KEY,
    revision BIGINT UNSIGNED NOT NULL
  ) ${TABLE_OPTIONS}`,
};
