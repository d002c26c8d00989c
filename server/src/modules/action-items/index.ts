import { actionItemPageSchema, type ActionItem } from '@hirebell/contracts/action-items';

import type { Context } from '../../platform/context';
import { getMember } from '../../platform/http/access';
import type { ServerModule } from '../../platform/server-module';
import type { MemberActor } from '../../platform/sessions/sessions';
import { listInterviewItems } from '../interviews';
import { listPerformanceAlertItems } from '../performance-alerts';
import { listExpiringJobItems, listFailedPaymentItems } from './job-items';

/** In display order. Each returns only what `member` can act on. */
const ITEM_SOURCES: ((context: Context, member: MemberActor) => Promise<ActionItem[]>)[] = [
  listInterviewItems,
  listFailedPaymentItems,
  listExpiringJobItems,
  listPerformanceAlertItems,
];

export const actionItemsModule: ServerModule = {
  registerRoutes(app, context) {
    const schema = { response: { 200: actionItemPageSchema } };
    app.get('/action-items', { config: { access: 'member' }, schema }, async (request) => {
      const itemLists = await Promise.all(ITEM_SOURCES.map((listItems) => listItems(context, getMember(request))));
      return { items: itemLists.flat(), nextCursor: null };
    });
  },
};
