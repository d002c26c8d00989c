import { sql } from 'kysely';

import type { Context } from '../context';

const SEARCH_COPY_KEYS = { applicantName: 'conversations.applicantId', jobTitle: 'conversations.jobId' };

/** Updates the Inbox search's copies of the name or title of the applicant or job `id`. The caller locks the job. */
export async function updateSearchCopies(
  { database }: Context,
  column: keyof typeof SEARCH_COPY_KEYS,
  id: string,
  value: string,
): Promise<void> {
  await sql`
    UPDATE conversations LEFT JOIN unread_conversations AS unread USING (applicantId)
    SET ${sql.id('conversations', column)} = ${value}, ${sql.id('unread', column)} = ${value}
    WHERE ${sql.ref(SEARCH_COPY_KEYS[column])} = ${id}`.execute(database);
}
