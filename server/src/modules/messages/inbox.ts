import { idSchema } from '@hirebell/contracts/common';
import type { ConversationListQuery, ConversationPage, ConversationSummary } from '@hirebell/contracts/messages';
import { APOSTROPHES, normalizeUnicode } from '@hirebell/contracts/text';
import { sql, type InferResult } from 'kysely';
import { z } from 'zod';

import type { Context } from '../../platform/context';
import { createContainsPattern } from '../../platform/database/columns';
import { createPage, decodeCursor } from '../../platform/http/pagination';
import type { MemberActor } from '../../platform/sessions/sessions';
import { countRetryableMessages } from './retries';

const PREVIEW_LENGTH = 140;
/** LIKE compares one code point at a time, so a combining accent or an invisible character would prevent a match. */
const IGNORED_CHARACTERS = '[\u0300-\u036f\\p{Cf}]';
const IS_UNREAD = sql<0 | 1>`(unreadCount IS NOT NULL)`;
const IS_UNANSWERED_DECLINE = sql<0 | 1>`(declineType <=> 'bulk' AND messages.status <> 'failed' AND NOT ${IS_UNREAD})`;

const sortKeySchema = z.tuple([z.literal([0, 1]), z.coerce.date(), idSchema]);

function selectLastMessages({ database }: Context, { companyId, userId }: MemberActor) {
  return database
    .selectFrom('conversations')
    .innerJoin('messages', (join) =>
      join.onRef('messages.applicantId', '=', 'conversations.applicantId').onRef('position', '=', 'lastPosition'),
    )
    .leftJoin('unread_conversations as unread', (join) =>
      join.onRef('unread.applicantId', '=', 'conversations.applicantId').on('unread.userId', '=', userId),
    )
    .where('conversations.companyId', '=', companyId);
}

function selectConversations(context: Context, member: MemberActor) {
  return selectLastMessages(context, member)
    .innerJoin('applicants', 'applicants.id', 'conversations.applicantId')
    .innerJoin('jobs', 'jobs.id', 'applicants.jobId')
    .select([
      'conversations.applicantId',
      'applicants.name as applicantName',
      'applicants.jobId',
      'jobs.title as jobTitle',
      'unreadCount',
      IS_UNANSWERED_DECLINE.as('isUnansweredDecline'),
      'lastMessageAt',
      'messages.position',
      'direction',
      sql<string>`LEFT(body, ${PREVIEW_LENGTH})`.as('body'),
      'messages.status',
      'isAutoReply',
      sql<0 | 1>`attachments IS NOT NULL`.as('hasAttachments'),
    ]);
}

function createSearchCondition(search: string) {
  const text = normalizeUnicode(search, 'NFC').replace(new RegExp(IGNORED_CHARACTERS, 'gu'), '');
  // A phone's keyboard types ’ where the stored name may have ', and the collation distinguishes them.
  const pattern = createContainsPattern(text).replace(APOSTROPHES, '_');
  return sql<boolean>`REGEXP_REPLACE(CONCAT(applicants.name, ' ', jobs.title), ${IGNORED_CHARACTERS}, '') LIKE ${pattern}`;
}

function createCursorCondition(cursor: string) {
  const [isUnread, time, id] = decodeCursor(cursor, sortKeySchema);
  return sql<boolean>`(${IS_UNREAD}, lastMessageAt, conversations.applicantId) < (${isUnread}, ${time}, ${id})`;
}

function mapConversation(row: InferResult<ReturnType<typeof selectConversations>>[number]): ConversationSummary {
  const { position, direction, body, status, isAutoReply, hasAttachments, lastMessageAt, ...conversation } = row;
  return {
    ...conversation,
    unreadCount: row.unreadCount ?? 0,
    isUnansweredDecline: row.isUnansweredDecline === 1,
    lastMessage: {
      position,
      direction,
      body,
      status,
      isAutoReply: isAutoReply === 1,
      hasAttachments: hasAttachments === 1,
      createdAt: lastMessageAt.toISOString(),
    },
  };
}

async function countUnansweredDeclines(context: Context, member: MemberActor): Promise<number> {
  const { conversationCount } = await selectLastMessages(context, member)
    .select(({ fn }) => fn.countAll<number>().as('conversationCount'))
    .where(IS_UNANSWERED_DECLINE, '=', 1)
    .executeTakeFirstOrThrow();
  return conversationCount;
}

/** Lists the user's unread conversations and then the rest, each newest first. */
export async function listConversations(
  context: Context,
  member: MemberActor,
  { search, isUnansweredDecline, cursor, limit }: ConversationListQuery,
): Promise<ConversationPage> {
  const { database } = context;
  const isFiltered = isUnansweredDecline !== undefined;
  let query = selectConversations(context, member);
  if (isFiltered) query = query.where(IS_UNANSWERED_DECLINE, '=', isUnansweredDecline ? 1 : 0);
  if (search) query = query.where(createSearchCondition(search));
  if (cursor) query = query.where(createCursorCondition(cursor));
  query = query
    .orderBy('lastMessageAt', 'desc')
    .orderBy('conversations.applicantId', 'desc')
    .limit(limit + 1);
  // Sorting by IS_UNREAD would read every conversation.
  const unreadPage = query.where('unreadCount', 'is not', null).as('unreadPage');
  const readPage = query.where('unreadCount', 'is', null).as('readPage');

  const [rows, retryableMessageCount, unansweredDeclineCount] = await Promise.all([
    database
      .selectFrom(unreadPage)
      .selectAll()
      .unionAll(database.selectFrom(readPage).selectAll())
      .orderBy(IS_UNREAD, 'desc')
      .orderBy('lastMessageAt', 'desc')
      .orderBy('applicantId', 'desc')
      .limit(limit + 1)
      .execute(),
    countRetryableMessages(context, member.companyId),
    isFiltered && !cursor ? countUnansweredDeclines(context, member) : undefined,
  ]);
  return {
    ...createPage(rows, limit, (row) => [row.unreadCount ? 1 : 0, row.lastMessageAt, row.applicantId], mapConversation),
    retryableMessageCount,
    unansweredDeclineCount,
  };
}
