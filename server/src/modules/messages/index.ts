import { idParamsSchema, pageQuerySchema } from '@hirebell/contracts/common';
import { waitingApplicantsQuerySchema, waitingApplicantsSchema } from '@hirebell/contracts/declines';
import {
  bulkMessageResultSchema,
  bulkMessageSchema,
  conversationListQuerySchema,
  conversationPageSchema,
  createMessageSchema,
  fullEmailSchema,
  messagePageSchema,
  messageSchema,
  readMarkSchema,
  retryAllResultSchema,
} from '@hirebell/contracts/messages';
import { z } from 'zod';

import { getMember, getSender } from '../../platform/http/access';
import type { ServerModule } from '../../platform/server-module';
import { saveReadMark } from './conversations';
import { deliverMessagesTask } from './delivery';
import { listConversations } from './inbox';
import { getFullEmailText, getMessage, listMessages } from './message-queries';
import { messagesMigrations } from './migrations';
import { createBulkMessages, createOutboundMessage } from './outbound-messages';
import { retryAllMessages, retryMessage } from './retries';
import { registerSavedReplyRoutes } from './saved-replies';
import { startSmtpListener } from './smtp-listener';
import { listWaitingApplicants } from './waiting-applicants';

export { ensureReplyAddress } from './conversations';
export { createBulkMessages } from './outbound-messages';
export { receivePageMessage } from './page-messages';
export { listSavedReplies } from './saved-replies';
export { enforceSendingLimits, type MessageSender } from './sending-limits';

export const messagesModule: ServerModule = {
  migrations: messagesMigrations,
  eventHandlers: {
    async membershipEnded({ database }, { userId }) {
      await database.deleteFrom('unread_conversations').where('userId', '=', userId).execute();
    },
  },
  tasks: [deliverMessagesTask],
  startService: startSmtpListener,
  registerRoutes(app, context) {
    const config = { access: 'member' } as const;
    const params = idParamsSchema;

    registerSavedReplyRoutes(app, context);

    app.get(
      '/conversations',
      { config, schema: { querystring: conversationListQuerySchema, response: { 200: conversationPageSchema } } },
      (request) => listConversations(context, getMember(request), request.query),
    );

    app.get(
      '/applicants/:id/messages',
      { config, schema: { params, querystring: pageQuerySchema, response: { 200: messagePageSchema } } },
      (request) => listMessages(context, getMember(request), request.params.id, request.query),
    );

    app.post(
      '/applicants/:id/messages',
      { config, schema: { params, body: createMessageSchema, response: { 200: messageSchema } } },
      async (request) => {
        const sender = getSender(request);
        await createOutboundMessage(context, sender, request.params.id, request.body);
        return getMessage(context, sender, request.body.id);
      },
    );

    app.put(
      '/applicants/:id/messages/read',
      { config, schema: { params, body: readMarkSchema, response: { 204: z.undefined() } } },
      async (request, reply) => {
        await saveReadMark(context, getMember(request), request.params.id, request.body.position);
        return reply.code(204).send();
      },
    );

    app.post(
      '/messages/bulk',
      { config, schema: { body: bulkMessageSchema, response: { 200: bulkMessageResultSchema, 204: z.undefined() } } },
      async (request, reply) => {
        const sender = getSender(request);
        const skippedRecipients = await createBulkMessages(context, sender, request.body);
        return skippedRecipients.length > 0 ? { skippedRecipients } : reply.code(204).send();
      },
    );

    app.post('/messages/retry', { config, schema: { response: { 200: retryAllResultSchema } } }, async (request) => ({
      retriedCount: await retryAllMessages(context, getMember(request).companyId),
    }));

    app.post(
      '/messages/:id/retry',
      { config, schema: { params, response: { 200: messageSchema } } },
      async (request) => {
        const member = getMember(request);
        await retryMessage(context, member, request.params.id);
        return getMessage(context, member, request.params.id);
      },
    );

    app.get(
      '/messages/:id/full-text',
      { config, schema: { params, response: { 200: fullEmailSchema } } },
      async (request) => ({ text: await getFullEmailText(context, getMember(request).companyId, request.params.id) }),
    );

    app.get(
      '/jobs/:id/waiting-applicants',
      {
        config,
        schema: { params, querystring: waitingApplicantsQuerySchema, response: { 200: waitingApplicantsSchema } },
      },
      (request) => listWaitingApplicants(context, getMember(request).companyId, request.params.id, request.query),
    );
  },
};
