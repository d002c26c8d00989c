import { unreadCountsSchema } from '@hirebell/contracts/notifications';

import { getMember } from '../../http/access';
import type { ServerModule } from '../../server-module';
import { sendNoticeMailTask } from './mail';
import { sendPushTask } from './push';
import { getUnreadCounts } from './unread-counts';

export const notificationsModule: ServerModule = {
  tasks: [sendNoticeMailTask, sendPushTask],
  registerRoutes(app, context) {
    app.get(
      '/me/unread-counts',
      { config: { access: 'member' }, schema: { response: { 200: unreadCountsSchema } } },
      (request) => getUnreadCounts(context, getMember(request).userId),
    );
  },
};
