import { pushPayloadSchema, type PushPayload } from '@hirebell/contracts/notifications';
import { z } from 'zod';

import type { Context } from '../../platform/context';
import { defineTask, enqueueTasks } from '../../platform/tasks/task';

/** Checked at send time, so that a removal or a toggle also stops a push that is already queued. */
async function isEligibleRecipient(
  { database }: Context,
  companyId: string,
  userId: string,
  { type }: PushPayload,
): Promise<boolean> {
  const member = await database
    .selectFrom('memberships')
    .innerJoin('users', 'users.id', 'memberships.userId')
    .select(['notifyNewApplicant', 'notifyNewMessage'])
    .where('userId', '=', userId)
    .where('companyId', '=', companyId)
    .where('activeFlag', '=', 1)
    .executeTakeFirst();
  if (!member) return false;
  if (type === 'new_applicant') return member.notifyNewApplicant === 1;
  return type !== 'new_message' || member.notifyNewMessage === 1;
}

export const sendPushTask = defineTask({
  type: 'notifications.send_push',
  queue: 'push',
  payloadSchema: z.object({ companyId: z.string(), userId: z.string(), payload: pushPayloadSchema }),
  maxAttempts: 3,
  async run(context, { companyId, userId, payload }) {
    if (await isEligibleRecipient(context, companyId, userId, payload)) await context.pushService.send(userId, payload);
  },
  async handleExhaustion({ logger }, { userId, payload }) {
    logger.warn({ userId, type: payload.type }, 'Push dropped after its last attempt');
  },
});

/** Queues each payload for each of `userIds`. Those who have the matching toggle off do not receive it. */
export function enqueuePushes(
  context: Context,
  companyId: string,
  userIds: string[],
  ...payloads: PushPayload[]
): Promise<void> {
  return enqueueTasks(
    context,
    sendPushTask,
    payloads.flatMap((payload) => userIds.map((userId) => ({ companyId, userId, payload }))),
  );
}
