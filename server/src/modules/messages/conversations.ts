// A transaction locks a conversation before it changes that conversation's messages or unread rows.

import { getCatalog } from '@hirebell/contracts/i18n/catalog';
import type { Language } from '@hirebell/contracts/i18n/language';
import { sql, type Insertable } from 'kysely';

import type { Context } from '../../platform/context';
import type { DatabaseSchema } from '../../platform/database/schema';
import { runTransaction } from '../../platform/database/transaction';
import { createNotFoundError } from '../../platform/http/http-error';
import type { MemberActor } from '../../platform/sessions/sessions';
import { generateRelayToken, getReplyAddress } from './relay-addresses';

export type NewMessage = Omit<Insertable<DatabaseSchema['messages']>, 'position' | 'createdAt'>;

function formatSubject(language: Language, jobTitle: string, companyName: string): string {
  const { mail, jobPage } = getCatalog(language);
  return `${mail.message.subjectPrefix}: ${jobPage.formatTitle(jobTitle, companyName)}`;
}

/** The caller holds the applicants' row locks. */
export async function createMissingConversations({ database, clock }: Context, applicantIds: string[]): Promise<void> {
  const rows = await database
    .selectFrom('applicants')
    .innerJoin('jobs', 'jobs.id', 'applicants.jobId')
    .innerJoin('companies', 'companies.id', 'applicants.companyId')
    .leftJoin('conversations', 'conversations.applicantId', 'applicants.id')
    .select([
      'applicants.id',
      'applicants.companyId',
      'applicants.language',
      'jobs.title',
      'companies.name as companyName',
    ])
    .where('applicants.id', 'in', applicantIds)
    .where('conversations.applicantId', 'is', null)
    .execute();
  if (rows.length === 0) return;
  await database
    .insertInto('conversations')
    .values(
      rows.map(({ id, companyId, language, title, companyName }) => ({
        applicantId: id,
        companyId,
        replyToken: generateRelayToken(),
        subject: formatSubject(language, title, companyName),
        lastPosition: 0,
        lastMessageAt: clock.now(),
      })),
    )
    .execute();
}

/** Returns the address at which the applicant's replies reach the team. The caller holds the applicant's row lock. */
export async function ensureReplyAddress(transaction: Context, applicantId: string): Promise<string> {
  await createMissingConversations(transaction, [applicantId]);
  const { slug, replyToken } = await transaction.database
    .selectFrom('conversations')
    .innerJoin('companies', 'companies.id', 'companyId')
    .select(['slug', 'replyToken'])
    .where('applicantId', '=', applicantId)
    .executeTakeFirstOrThrow();
  return getReplyAddress(transaction.settings, slug, replyToken);
}

/** Returns the `lastPosition` of each conversation that exists, by applicantId. */
export async function lockConversations({ database }: Context, applicantIds: string[]): Promise<Map<string, number>> {
  const rows = await database
    .selectFrom('conversations')
    .select(['applicantId', 'lastPosition'])
    .where('applicantId', 'in', applicantIds)
    .orderBy('applicantId')
    .forUpdate()
    .execute();
  return new Map(rows.map((row) => [row.applicantId, row.lastPosition]));
}

/** Appends one message to each of several conversations. `lastPositions` is the result of lockConversations(). */
export async function appendMessages(
  { database, clock }: Context,
  lastPositions: Map<string, number>,
  messages: NewMessage[],
): Promise<void> {
  const createdAt = clock.now();
  const applicantIds = messages.map((message) => message.applicantId);
  await database
    .insertInto('messages')
    .values(
      messages.map((message) => ({
        ...message,
        position: (lastPositions.get(message.applicantId) ?? 0) + 1,
        createdAt,
      })),
    )
    .execute();
  await database
    .updateTable('conversations')
    .set({ lastPosition: sql`lastPosition + 1`, lastMessageAt: createdAt })
    .where('applicantId', 'in', applicantIds)
    .execute();
}

/** Adds one to the unread count of each of `userIds`, in a locked conversation. */
export async function incrementUnreadCounts(
  { database }: Context,
  applicantId: string,
  userIds: string[],
): Promise<void> {
  if (userIds.length === 0) return;
  await database
    .insertInto('unread_conversations')
    .values(userIds.map((userId) => ({ userId, applicantId, unreadCount: 1 })))
    .onDuplicateKeyUpdate({ unreadCount: sql`unreadCount + 1` })
    .execute();
}

/** Replies after `position` stay unread, because a mark that waited offline can arrive after them. */
export function saveReadMark(
  context: Context,
  { companyId, userId }: MemberActor,
  applicantId: string,
  position: number,
): Promise<void> {
  return runTransaction(context, async ({ database }) => {
    await database
      .selectFrom('conversations')
      .select('subject')
      .where('applicantId', '=', applicantId)
      .where('companyId', '=', companyId)
      .forUpdate()
      .executeTakeFirstOrThrow(() => createNotFoundError('Conversation', applicantId));
    const { laterReplyCount } = await database
      .selectFrom('messages')
      .select(({ fn }) => fn.countAll<number>().as('laterReplyCount'))
      .where('applicantId', '=', applicantId)
      .where('position', '>', position)
      .where('direction', '=', 'in')
      .executeTakeFirstOrThrow();

    const isUnreadRow = sql<boolean>`userId = ${userId} AND applicantId = ${applicantId}`;
    if (laterReplyCount === 0) {
      await database.deleteFrom('unread_conversations').where(isUnreadRow).execute();
    } else {
      await database
        .updateTable('unread_conversations')
        .set({ unreadCount: sql`LEAST(unreadCount, ${laterReplyCount})` })
        .where(isUnreadRow)
        .execute();
    }
  });
}
