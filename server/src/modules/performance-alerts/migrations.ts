import { ASCII, ID, TABLE_OPTIONS } from '../../platform/database/ddl';

export const performanceAlertsMigrations = {
  '2230_create_performance_checks': `CREATE TABLE IF NOT EXISTS performance_checks (
    jobId ${ID} NOT NULL,
    checkpointDay TINYINT NOT NULL,
    recommendation VARCHAR(40) ${ASCII} NULL,
    dismissedAt DATETIME(3) NULL,
    PRIMARY KEY (jobId, checkpointDay),
    FOREIGN KEY (jobId) REFERENCES jobs (id) ON DELETE CASCADE
  ) ${TABLE_OPTIONS}`,
};
