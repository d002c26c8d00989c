import type { UnreadCounts } from '@hirebell/contracts/notifications';

import type { Context } from '../../context';
import { prepareQuery } from '../../database/prepared-query';

const selectUnreadCounts = prepareQuery((database, { userId }: { userId: string }) =>
  database.selectNoFrom([
    database
      .selectFrom('unread_applicant_counts')
      .select(({ fn }) => fn.sum<number>('unreadCount').as('total'))
      .where('userId', '=', userId)
      .as('applicantCount'),
    database
      .selectFrom('unread_conversations')
      .select(({ fn }) => fn.countAll<number>().as('total'))
      .where('userId', '=', userId)
      .as('conversationCount'),
  ]),
);

export async function getUnreadCounts({ database }: Context, userId: string): Promise<UnreadCounts> {
  const [counts] = await selectUnreadCounts(database, { userId });
  return { unreadApplicantCount: counts?.applicantCount ?? 0, unreadConversationCount: counts?.conversationCount ?? 0 };
}
