import { pushTokenSchema, unreadCountsSchema } from '@hirebell/contracts/notifications';

import { getActor, getMember } from '../../platform/http/access';
import type { ServerModule } from '../../platform/server-module';
import { sendNoticeMailTask } from './mail';
import { sendPushTask } from './push';
import { registerPushToken } from './push-registration';
import { getUnreadCounts } from './unread-counts';

export { getNoticeAddress, parseNoticeLocalPart, recordNoticeBounce } from './bounces';
export { enqueueNoticeMail, MAX_MAIL_ATTEMPTS, noticeMailSchema, sendNoticeMail, type NoticeMail } from './mail';
export { enqueuePushes } from './push';
export { findOwner, lockActiveMemberIds, notifyOwner } from './recipients';

export const notificationsModule: ServerModule = {
  tasks: [sendNoticeMailTask, sendPushTask],
  registerRoutes(app, context) {
    app.put(
      '/me/push-token',
      { config: { access: 'user' }, schema: { body: pushTokenSchema } },
      async (request, reply) => {
        await registerPushToken(context, getActor(request), request.body);
        return reply.code(204).send();
      },
    );

    app.get(
      '/me/unread-counts',
      { config: { access: 'member' }, schema: { response: { 200: unreadCountsSchema } } },
      (request) => getUnreadCounts(context, getMember(request)),
    );
  },
};
