import { readdir } from 'node:fs/promises';
import { join } from 'node:path';

import { acceptInviteSchema } from '@hirebell/contracts/team';
import { acceptInvite } from '@hirebell/server/modules/companies/accept-invite';
import { runTransaction } from '@hirebell/server/platform/database/transaction';
import { sql } from 'kysely';
import { afterAll, expect, test, vi } from 'vitest';

import { createReplyHeaders, deliverInboundMail, replyToMail } from '../../../dev/mail-reply';
import { createTestCompany } from '../../support/factories';
import { createTestConversation } from '../../support/message-factories';
import { createTestInvite, createTestMember } from '../../support/team-factories';
import { startTestEnvironment } from '../../support/test-environment';
import { waitForIdleTasks, waitUntil } from '../../support/wait';

const environment = await startTestEnvironment();
const { context } = environment.server;
afterAll(() => environment.stop());

test('a reply that arrives while its applicant is deleted leaves no attachment on disk', async () => {
  const { owner, applicant, mail } = await createTestConversation(environment);
  const { writeFile } = context.fileStore;
  vi.spyOn(context.fileStore, 'writeFile').mockImplementationOnce(async (key, ...chunks) => {
    await owner.api.delete(`/applicants/${applicant.id}`);
    await writeFile(key, ...chunks);
  });
  const attachments = [{ filename: 'passport.pdf', content: 'Passport' }];
  await Promise.allSettled([deliverInboundMail(environment, { ...createReplyHeaders(mail), attachments })]);

  await waitForIdleTasks(environment);
  expect(await readdir(join(environment.stateDirectory, 'files/companies', owner.company.id, 'documents'))).toEqual([]);
});

test('a reply that arrives while a member moves to another company is not unread for that member', async () => {
  const { owner, mail } = await createTestConversation(environment);
  const member = await createTestMember(environment, owner);
  const otherOwner = await createTestCompany(environment, { card: null });
  const { code } = await createTestInvite(environment, otherOwner, member.email);

  const { delivery } = await runTransaction(context, async (transaction) => {
    await acceptInvite(transaction, member.user.id, acceptInviteSchema.parse({ code, leaveCurrentCompany: true }));
    const pendingDelivery = replyToMail(environment, mail, { text: 'Yes.' });
    const blockedQueries = sql`
      SELECT 1 FROM information_schema.processlist
      WHERE db = DATABASE() AND info REGEXP 'SHARE MODE$|^insert into .unread_conversations'`;
    await waitUntil(async () => (await blockedQueries.execute(transaction.database)).rows.length > 0);
    return { delivery: pendingDelivery };
  });
  await delivery;

  expect((await owner.api.get('/me/unread-counts')).unreadConversationCount).toBe(1);
  expect((await member.api.get('/me/unread-counts')).unreadConversationCount).toBe(0);
});
