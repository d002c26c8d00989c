import { countCodePoints, normalizeUnicode, removeInvisibleCharacters } from '@hirebell/contracts/text';
import { sql } from 'kysely';

import type { Context } from '../../platform/context';

const SEARCH_COPY_KEYS = { applicantName: 'conversations.applicantId', jobTitle: 'conversations.jobId' };

/** LIKE compares one code point at a time, so a combining accent or an invisible character would prevent a match. */
export function createSearchCopy(text: string): string {
  const copy = normalizeUnicode(removeInvisibleCharacters(text), 'NFC');
  // NFC expands a few characters, and a copy must fit a column of the original's length.
  return countCodePoints(copy) <= countCodePoints(text) ? copy : text;
}

/** Updates the Inbox search's copies of the name or title of the applicant or job `id`. The caller locks the job. */
export async function updateSearchCopies(
  { database }: Context,
  column: keyof typeof SEARCH_COPY_KEYS,
  id: string,
  value: string,
): Promise<void> {
  const copy = createSearchCopy(value);
  await sql`
    UPDATE conversations LEFT JOIN unread_conversations AS unread USING (applicantId)
    SET ${sql.id('conversations', column)} = ${copy}, ${sql.id('unread', column)} = ${copy}
    WHERE ${sql.ref(SEARCH_COPY_KEYS[column])} = ${id}`.execute(database);
}
