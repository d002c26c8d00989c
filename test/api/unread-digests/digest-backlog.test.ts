import { randomUUID } from 'node:crypto';

import { sendDigestTask } from '@hirebell/server/modules/unread-digests/digests';
import { QUEUE_CONCURRENCY } from '@hirebell/server/platform/tasks/queues';
import { enqueueTasks } from '@hirebell/server/platform/tasks/task';
import { createConnection } from 'mysql2/promise';
import { expect, onTestFinished, test } from 'vitest';

import { createTestApplicant } from '../../support/applicant-factories';
import { createTestCompany, publishTestJob } from '../../support/factories';
import { sendTestMessage } from '../../support/message-factories';
import { startTestEnvironment } from '../../support/test-environment';

test('a message is sent while a backlog of digests is blocked', async () => {
  const environment = await startTestEnvironment();
  onTestFinished(() => environment.stop());
  const owner = await createTestCompany(environment);
  const applicant = await createTestApplicant(environment, await publishTestJob(owner));
  const connection = await createConnection(environment.databaseUrl);
  onTestFinished(() => connection.end());

  await connection.query('LOCK TABLES unread_digests WRITE');
  const payloads = Array.from({ length: 2 * QUEUE_CONCURRENCY.mail }, () => ({ recipientId: randomUUID() }));
  await enqueueTasks(environment.server.context, sendDigestTask, payloads);

  const { mail } = await sendTestMessage(environment, owner, applicant, 'Can you come in on Friday?');
  expect(mail.text).toContain('Can you come in on Friday?');
});
