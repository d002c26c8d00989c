import { ASCII, TABLE_OPTIONS } from '../../platform/database/ddl';

export const operatorMigrations = {
  '2540_create_operator_actions': `CREATE TABLE IF NOT EXISTS operator_actions (
    id INT UNSIGNED NOT NULL AUTO_INCREMENT PRIMARY KEY,
    command VARCHAR(40) ${ASCII} NOT NULL,
    target TEXT NOT NULL,
    operatorName TEXT NOT NULL,
    reason TEXT NULL,
    createdAt DATETIME(3) NOT NULL
  ) ${TABLE_OPTIONS}`,
};
