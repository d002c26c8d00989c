import { normalizeSearchText } from '@hirebell/contracts/text';
import { sql } from 'kysely';

import type { Database } from '../../platform/database/connection';

// Chinese, Japanese and Korean names have no spaces, so each of their characters is a word.
const UNSPACED_CHARACTERS = /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Hangul}]/gu;
// A word longer than applicant_search_terms.term is split, in a record and in a query alike.
const WORDS = /[\p{L}\p{M}]{1,32}|\p{N}{1,32}/gu;
// Unicode classifies the ʻokina and the modifier apostrophe as letters.
const NAME_PUNCTUATION = /['’‘´`ʻʼ-]/g;

export function splitSearchWords(text: string): string[] {
  return normalizeSearchText(text).normalize('NFC').replace(UNSPACED_CHARACTERS, ' $& ').match(WORDS) ?? [];
}

interface SearchableFields {
  name: string;
  email: string;
  phone: string | null;
  formattedPhone: string | null;
}

/** Returns the value of applicants.searchText. "O’Neil" gives o, neil and oneil; a phone number also gives its digits. */
export function createSearchText({ name, email, phone, formattedPhone }: SearchableFields): string {
  const nameVariants = [name, name.replace(NAME_PUNCTUATION, ' '), name.replace(NAME_PUNCTUATION, '')];
  const variants = [...nameVariants, email, phone, formattedPhone, formattedPhone?.replace(/\D/g, '')];
  return ['', ...new Set(splitSearchWords(variants.join(' ')))].join(' ');
}

interface IndexedApplicant {
  jobId: string;
  id: string;
  appliedAt: Date;
  searchText: string;
}

function parseSearchText(searchText: string): string[] {
  return searchText.slice(1).split(' ');
}

export async function insertSearchTerms(database: Database, applicants: IndexedApplicant[]): Promise<void> {
  const rows = applicants.flatMap(({ jobId, id, appliedAt, searchText }) =>
    parseSearchText(searchText).map((term) => [jobId, term, appliedAt, id]),
  );
  // The collation can equate two terms of one applicant, such as "łukasz" and "lukasz".
  await sql`INSERT IGNORE INTO applicant_search_terms (jobId, term, appliedAt, applicantId) VALUES ${sql.val(rows)}`.execute(
    database,
  );
}

export async function deleteSearchTerms(
  database: Database,
  { jobId, id, appliedAt, searchText }: IndexedApplicant,
): Promise<void> {
  await database
    .deleteFrom('applicant_search_terms')
    .where('jobId', '=', jobId)
    .where('term', 'in', parseSearchText(searchText))
    .where('appliedAt', '=', appliedAt)
    .where('applicantId', '=', id)
    .execute();
}
