import type { UnreadCounts } from '@hirebell/contracts/notifications';
import { sql } from 'kysely';

import type { Context } from '../../platform/context';
import type { MemberActor } from '../../platform/sessions/sessions';

export function getUnreadCounts({ database }: Context, { userId }: MemberActor): Promise<UnreadCounts> {
  return database
    .selectNoFrom([
      sql<number>`(SELECT COUNT(*) FROM unread_applicants WHERE userId = ${userId})`.as('unreadApplicantCount'),
      sql<number>`(SELECT COUNT(*) FROM unread_conversations WHERE userId = ${userId})`.as('unreadConversationCount'),
    ])
    .executeTakeFirstOrThrow();
}
