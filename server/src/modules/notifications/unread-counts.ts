// A member's unread applicants are a stored total, plus the changes of the jobs that had any since the last rollup.
// The result is exact at any time, and an application never locks a row that is shared between jobs.

import type { UnreadCounts } from '@hirebell/contracts/notifications';
import { sql } from 'kysely';

import type { Context } from '../../platform/context';
import { prepareQuery } from '../../platform/database/prepared-query';
import { runTransaction } from '../../platform/database/transaction';
import type { MemberActor } from '../../platform/sessions/sessions';

const selectUnreadCounts = prepareQuery(
  (_database, { userId, companyId }: MemberActor) => sql<UnreadCounts>`
    SELECT
      COALESCE(SUM(unreadCount - rolledUpCount), 0) + COALESCE(
        (SELECT rolledUpCount FROM unread_applicant_totals WHERE userId = ${userId} AND companyId = ${companyId}), 0
      ) AS unreadApplicantCount,
      (SELECT COUNT(*) FROM unread_conversations WHERE userId = ${userId}) AS unreadConversationCount
    FROM unread_applicant_counts FORCE INDEX (byDirtyFlag) WHERE isDirty = 1 AND userId = ${userId}`,
);

export async function getUnreadCounts({ database }: Context, member: MemberActor): Promise<UnreadCounts> {
  const [counts] = await selectUnreadCounts(database, member);
  return counts ?? { unreadApplicantCount: 0, unreadConversationCount: 0 };
}

async function rollUpMemberCounts({ database }: Context, userId: string): Promise<void> {
  // The lock excludes another instance's rollup, and the deletion of the counts when the membership ends.
  const membership = await database
    .selectFrom('memberships')
    .select('companyId')
    .where('userId', '=', userId)
    .where('activeFlag', '=', 1)
    .forUpdate()
    .executeTakeFirst();
  if (!membership) return;

  await sql`
    UPDATE unread_applicant_counts FORCE INDEX (PRIMARY) SET rolledUpCount = unreadCount
    WHERE userId = ${userId} AND isDirty = 1`.execute(database);
  const { rolledUpCount } = await database
    .selectFrom('unread_applicant_counts')
    .select(sql<number>`COALESCE(SUM(rolledUpCount), 0)`.as('rolledUpCount'))
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow();
  await database
    .insertInto('unread_applicant_totals')
    .values({ userId, companyId: membership.companyId, rolledUpCount })
    .onDuplicateKeyUpdate({ rolledUpCount })
    .execute();
}

export async function rollUpUnreadCounts(context: Context): Promise<void> {
  const members = await context.database
    .selectFrom('unread_applicant_counts')
    .select('userId')
    .distinct()
    .where('isDirty', '=', 1)
    .execute();
  for (const { userId } of members)
    await runTransaction(context, (transaction) => rollUpMemberCounts(transaction, userId));
}
