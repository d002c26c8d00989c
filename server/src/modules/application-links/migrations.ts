import { ID, TABLE_OPTIONS } from '../../platform/database/ddl';

export const applicationLinksMigrations = {
  '2350_create_application_links': `CREATE TABLE IF NOT EXISTS application_links (
    applicantId ${ID} NOT NULL PRIMARY KEY,
    generation INT NOT NULL,
    FOREIGN KEY (applicantId) REFERENCES applicants (id) ON DELETE CASCADE
  ) ${TABLE_OPTIONS}`,

  '2830_add_booking_link_generation':
    'ALTER TABLE application_links ADD COLUMN bookingGeneration INT NOT NULL DEFAULT 0',

  // An email that was attached before this release may show the link to the team.
  '2832_revoke_links_of_attached_emails': `INSERT INTO application_links (applicantId, generation)
    SELECT DISTINCT applicantId, 1 FROM messages WHERE LOWER(attachments) LIKE '%.eml"%'
    ON DUPLICATE KEY UPDATE generation = generation + 1`,
};
