import { idSchema, type Page } from '@hirebell/contracts/common';
import type { ConversationListQuery, ConversationSummary } from '@hirebell/contracts/messages';
import { APOSTROPHES } from '@hirebell/contracts/text';
import { sql, type RawBuilder } from 'kysely';
import { z } from 'zod';

import type { Context } from '../../platform/context';
import { createContainsPattern } from '../../platform/database/columns';
import { prepareQuery } from '../../platform/database/prepared-query';
import type { TableRow } from '../../platform/database/schema';
import { createPage, decodeCursor } from '../../platform/http/pagination';
import type { MemberActor } from '../../platform/sessions/sessions';
import { createSearchCopy } from '../job-search';

const PREVIEW_LENGTH = 140;

const sortKeySchema = z.tuple([z.enum(['unread', 'read']), z.coerce.date(), idSchema]);
const SECTION_START = { beforeTime: new Date('9999-01-01'), beforeId: '' };

interface SectionParameters {
  companyId: string;
  userId: string;
  /** Null lists every conversation. */
  pattern: string | null;
  beforeTime: Date;
  beforeId: string;
  rowLimit: number;
}

type InboxRow = Omit<ConversationSummary, 'lastMessage'> &
  Pick<TableRow<'messages'>, 'position' | 'direction' | 'body' | 'status' | 'isAutoReply' | 'createdAt'> & {
    hasAttachments: 0 | 1;
  };

// STRAIGHT_JOIN keeps `sortTable` first, so that the scan follows its byActivity index and ends at the limit.
// A search tests the copies of the name and title in that index, so that only matches are joined.
function prepareSectionQuery(
  sortTable: 'unread' | 'conversations',
  createSource: (userId: string) => RawBuilder<unknown>,
  condition: RawBuilder<unknown>,
) {
  const sortTime = sql.ref(`${sortTable}.lastMessageAt`);
  const sortId = sql.ref(`${sortTable}.applicantId`);
  const nameCopy = sql.ref(`${sortTable}.applicantName`);
  const titleCopy = sql.ref(`${sortTable}.jobTitle`);
  return prepareQuery(
    (_database, { companyId, userId, pattern, beforeTime, beforeId, rowLimit }: SectionParameters) => sql<InboxRow>`
      SELECT STRAIGHT_JOIN conversations.applicantId, conversations.applicantName, conversations.jobId,
        conversations.jobTitle, COALESCE(unread.unreadCount, 0) AS unreadCount, messages.position,
        messages.direction, LEFT(messages.body, ${PREVIEW_LENGTH}) AS body, messages.status, messages.isAutoReply,
        messages.attachments IS NOT NULL AS hasAttachments, messages.createdAt
      FROM ${createSource(userId)}
      JOIN messages ON messages.applicantId = conversations.applicantId
        AND messages.position = conversations.lastPosition
      WHERE conversations.companyId = ${companyId} AND ${condition}
        AND (${sortTime} < ${beforeTime} OR (${sortTime} = ${beforeTime} AND ${sortId} < ${beforeId}))
        AND (${pattern} IS NULL OR ${nameCopy} LIKE ${pattern} OR ${titleCopy} LIKE ${pattern})
      ORDER BY ${sortTime} DESC, ${sortId} DESC
      LIMIT ${rowLimit}`,
  );
}

const selectUnreadSection = prepareSectionQuery(
  'unread',
  (userId) => sql`unread_conversations AS unread FORCE INDEX (byActivity)
    JOIN conversations ON conversations.applicantId = unread.applicantId AND unread.userId = ${userId}`,
  sql`TRUE`,
);

const selectReadSection = prepareSectionQuery(
  'conversations',
  (userId) => sql`conversations FORCE INDEX (byActivity)
    LEFT JOIN unread_conversations AS unread FORCE INDEX (PRIMARY)
      ON unread.applicantId = conversations.applicantId AND unread.userId = ${userId}`,
  sql`unread.userId IS NULL`,
);

function mapConversation(row: InboxRow): ConversationSummary {
  const { position, direction, body, status, isAutoReply, hasAttachments, createdAt, ...conversation } = row;
  return {
    ...conversation,
    lastMessage: {
      position,
      direction,
      body,
      status,
      isAutoReply: isAutoReply === 1,
      hasAttachments: hasAttachments === 1,
      createdAt: createdAt.toISOString(),
    },
  };
}

/** Lists the user's unread conversations and then the rest, each newest first. */
export async function listConversations(
  context: Context,
  { companyId, userId }: MemberActor,
  { search, cursor, limit }: ConversationListQuery,
): Promise<Page<ConversationSummary>> {
  const [section, beforeTime = SECTION_START.beforeTime, beforeId = SECTION_START.beforeId] = cursor
    ? decodeCursor(cursor, sortKeySchema)
    : [];
  const { database } = context;
  // A phone's keyboard types ’ where the stored name may have ', and the collation distinguishes them.
  const pattern = search ? createContainsPattern(createSearchCopy(search)).replace(APOSTROPHES, '_') : null;
  const parameters = { pattern, companyId, userId, beforeTime, beforeId, rowLimit: limit + 1 };

  const rows = await (section === 'read' ? selectReadSection : selectUnreadSection)(database, parameters);
  if (section !== 'read' && rows.length <= limit) {
    const rowLimit = limit + 1 - rows.length;
    rows.push(...(await selectReadSection(database, { ...parameters, ...SECTION_START, rowLimit })));
  }
  return createPage(
    rows,
    limit,
    (row) => [row.unreadCount > 0 ? 'unread' : 'read', row.createdAt, row.applicantId],
    mapConversation,
  );
}
