import { BOARD_ID, ID, TABLE_OPTIONS } from '../../platform/database/ddl';

export const gatewayMigrations = {
  '2620_create_board_applications': `CREATE TABLE IF NOT EXISTS board_applications (
    applicantId ${ID} NOT NULL,
    boardId ${BOARD_ID} NOT NULL,
    PRIMARY KEY (applicantId, boardId),
    FOREIGN KEY (applicantId) REFERENCES applicants (id) ON DELETE CASCADE
  ) ${TABLE_OPTIONS}`,
};
