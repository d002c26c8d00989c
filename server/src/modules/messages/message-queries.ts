import type { PageQuery } from '@hirebell/contracts/common';
import type { Message, MessagePage } from '@hirebell/contracts/messages';
import { sql, type InferResult } from 'kysely';
import { z } from 'zod';

import type { Context } from '../../platform/context';
import { parseJsonColumn } from '../../platform/database/columns';
import type { Database } from '../../platform/database/connection';
import { createNotFoundError } from '../../platform/http/http-error';
import { createPage, decodeCursor } from '../../platform/http/pagination';
import type { MemberActor } from '../../platform/sessions/sessions';
import { createDocumentLinks } from '../documents';

const sortKeySchema = z.tuple([z.int()]);

function selectMessages(database: Database, companyId: string) {
  return database
    .selectFrom('conversations')
    .innerJoin('messages', 'messages.applicantId', 'conversations.applicantId')
    .leftJoin('memberships', (join) =>
      join
        .onRef('memberships.userId', '=', 'senderUserId')
        .on('activeFlag', '=', 1)
        .on('memberships.companyId', '=', companyId),
    )
    .leftJoin('users', 'users.id', 'memberships.userId')
    .select([
      'messages.id',
      'messages.applicantId',
      'messages.position',
      'direction',
      'senderUserId',
      'users.name as senderName',
      'senderEmail',
      'body',
      'messages.status',
      'failureReason',
      'declineType',
      'isAutoReply',
      sql<0 | 1>`fullEmailText IS NOT NULL`.as('hasFullText'),
      'attachments',
      'messages.createdAt',
    ])
    .where('conversations.companyId', '=', companyId);
}

function mapMessage(
  context: Context,
  userId: string,
  row: InferResult<ReturnType<typeof selectMessages>>[number],
): Message {
  const documents = row.attachments ? parseJsonColumn(row.attachments) : [];
  return {
    ...row,
    isAutoReply: row.isAutoReply === 1,
    hasFullText: row.hasFullText === 1,
    attachments: documents.map((document) => createDocumentLinks(context, userId, document)),
    createdAt: row.createdAt.toISOString(),
  };
}

export async function getMessage(
  context: Context,
  { companyId, userId }: MemberActor,
  messageId: string,
): Promise<Message> {
  const row = await selectMessages(context.database, companyId)
    .where('messages.id', '=', messageId)
    .executeTakeFirstOrThrow(() => createNotFoundError('Message', messageId));
  return mapMessage(context, userId, row);
}

export async function listMessages(
  context: Context,
  { companyId, userId }: MemberActor,
  applicantId: string,
  { cursor, limit }: PageQuery,
): Promise<MessagePage> {
  const [beforePosition] = cursor ? decodeCursor(cursor, sortKeySchema) : [Number.MAX_SAFE_INTEGER];
  const applicant = await context.database
    .selectFrom('applicants')
    .leftJoin('unread_conversations', (join) => join.onRef('applicantId', '=', 'id').on('userId', '=', userId))
    .select('unreadCount')
    .where('id', '=', applicantId)
    .where('companyId', '=', companyId)
    .executeTakeFirstOrThrow(() => createNotFoundError('Applicant', applicantId));
  const rows = await selectMessages(context.database, companyId)
    .where('conversations.applicantId', '=', applicantId)
    .where('messages.position', '<', beforePosition)
    .orderBy('messages.position', 'desc')
    .limit(limit + 1)
    .execute();

  const page = createPage(
    rows,
    limit,
    (row) => [row.position],
    (row) => mapMessage(context, userId, row),
  );
  return { ...page, unreadCount: applicant.unreadCount ?? 0 };
}

export async function getFullEmailText({ database }: Context, companyId: string, messageId: string): Promise<string> {
  const { body, fullEmailText } = await database
    .selectFrom('messages')
    .innerJoin('conversations', 'conversations.applicantId', 'messages.applicantId')
    .select(['body', 'fullEmailText'])
    .where('id', '=', messageId)
    .where('companyId', '=', companyId)
    .executeTakeFirstOrThrow(() => createNotFoundError('Message', messageId));
  return fullEmailText ?? body;
}
