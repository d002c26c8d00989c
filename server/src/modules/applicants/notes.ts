import { FORMER_MEMBER_NAME, type CreateNoteRequest, type Note } from '@hirebell/contracts/applicants';
import { sql } from 'kysely';

import type { Context } from '../../platform/context';
import { createNotFoundError, HttpError } from '../../platform/http/http-error';
import type { MemberActor } from '../../platform/sessions/sessions';
import { getApplicantJobId } from './applicant-rows';

/** The author's columns are null unless the author is still an active member of the company. */
export async function listNotes({ database }: Context, companyId: string, applicantIds: string[]): Promise<Note[]> {
  const rows = await database
    .selectFrom('notes')
    .leftJoin('memberships', (join) =>
      join.onRef('memberships.userId', '=', 'authorId').on('activeFlag', '=', 1).on('companyId', '=', companyId),
    )
    .leftJoin('users', 'users.id', 'memberships.userId')
    .select(['notes.id', 'applicantId', 'users.id as authorId', 'users.name as authorName', 'body', 'notes.createdAt'])
    .where('applicantId', 'in', applicantIds)
    // Ordered by sequence alone, the optimizer reads the whole table in primary-key order.
    .orderBy('applicantId')
    .orderBy('sequence')
    .execute();
  return rows.map((row) => ({
    ...row,
    authorName: row.authorName ?? FORMER_MEMBER_NAME,
    createdAt: row.createdAt.toISOString(),
  }));
}

/** A replay with the same `id` returns the stored note. */
export async function createNote(
  context: Context,
  { companyId, userId }: MemberActor,
  applicantId: string,
  { id, body }: CreateNoteRequest,
): Promise<Note> {
  const { database, clock } = context;
  await getApplicantJobId(context, companyId, applicantId);
  await database
    .insertInto('notes')
    .values({ id, applicantId, authorId: userId, body, createdAt: clock.now() })
    .onDuplicateKeyUpdate({ id: sql`id` })
    .execute();
  const note = (await listNotes(context, companyId, [applicantId])).find((storedNote) => storedNote.id === id);
  if (!note) throw createNotFoundError('Note', id);
  return note;
}

/** Deleting a note that no longer exists succeeds, so a replay is harmless. */
export async function deleteNote(
  context: Context,
  { companyId, userId }: MemberActor,
  applicantId: string,
  noteId: string,
): Promise<void> {
  await getApplicantJobId(context, companyId, applicantId);
  const note = await context.database
    .selectFrom('notes')
    .select(['sequence', 'authorId'])
    .where(({ and }) => and({ applicantId, id: noteId }))
    .executeTakeFirst();
  if (!note) return;
  if (note.authorId !== userId)
    throw new HttpError(403, 'author_required', `userId ${userId} is not the author of note ${noteId}`);
  await context.database.deleteFrom('notes').where('sequence', '=', note.sequence).execute();
}
