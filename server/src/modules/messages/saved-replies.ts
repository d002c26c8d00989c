import { idParamsSchema } from '@hirebell/contracts/common';
import {
  MAX_SAVED_REPLIES,
  savedReplyFieldsSchema,
  savedReplyPageSchema,
  savedReplySchema,
  type SavedReply,
} from '@hirebell/contracts/saved-replies';

import type { Context } from '../../platform/context';
import { runTransaction } from '../../platform/database/transaction';
import { getMember } from '../../platform/http/access';
import { HttpError } from '../../platform/http/http-error';
import type { HttpApp } from '../../platform/server-module';
import { lockCompanyRow } from '../companies';

export async function listSavedReplies({ database }: Context, companyId: string): Promise<SavedReply[]> {
  const rows = await database
    .selectFrom('saved_replies')
    .select(['id', 'title', 'body', 'isDecline'])
    .where('companyId', '=', companyId)
    .orderBy('title')
    .execute();
  return rows.map((row) => ({ ...row, isDecline: row.isDecline === 1 }));
}

function saveReply(context: Context, companyId: string, reply: SavedReply): Promise<SavedReply> {
  return runTransaction(context, async (transaction) => {
    await lockCompanyRow(transaction, companyId);
    const otherReplies = (await listSavedReplies(transaction, companyId)).filter(({ id }) => id !== reply.id);
    if (otherReplies.length >= MAX_SAVED_REPLIES)
      throw new HttpError(409, 'too_many_replies', `A company can have at most ${MAX_SAVED_REPLIES} saved replies`);
    await transaction.database
      .insertInto('saved_replies')
      .values({ ...reply, companyId })
      .onDuplicateKeyUpdate(reply)
      .execute();
    return reply;
  });
}

/** An id is unique only within its company. Both writes can be replayed. */
export function registerSavedReplyRoutes(app: HttpApp, context: Context): void {
  const config = { access: 'member' } as const;
  const params = idParamsSchema;

  app.get('/saved-replies', { config, schema: { response: { 200: savedReplyPageSchema } } }, async (request) => ({
    items: await listSavedReplies(context, getMember(request).companyId),
    nextCursor: null,
  }));

  app.put(
    '/saved-replies/:id',
    { config, schema: { params, body: savedReplyFieldsSchema, response: { 200: savedReplySchema } } },
    (request) => saveReply(context, getMember(request).companyId, { ...request.body, ...request.params }),
  );

  app.delete('/saved-replies/:id', { config, schema: { params } }, async (request, reply) => {
    const { companyId } = getMember(request);
    await context.database
      .deleteFrom('saved_replies')
      .where(({ and }) => and({ companyId, ...request.params }))
      .execute();
    return reply.code(204).send();
  });
}
