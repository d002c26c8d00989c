import { afterAll, expect, test } from 'vitest';

import { createTestApplicant } from '../../support/applicant-factories';
import { createTestCompany, createTestEmail, publishTestJob } from '../../support/factories';
import { bookTestInterview, createStartTimes, inviteTestApplicants } from '../../support/interview-factories';
import { sendTestMessage } from '../../support/message-factories';
import { createTestInvite, createTestMember } from '../../support/team-factories';
import { startTestEnvironment } from '../../support/test-environment';
import { waitForIdleTasks, waitForMail } from '../../support/wait';

const environment = await startTestEnvironment({ dependencies: { boardCatalog: new Map() } });
afterAll(() => environment.stop());

test('no name carries a link or a phone number into any email', async () => {
  const owner = await createTestCompany(environment, {
    name: 'URGENT: call 1-800-555-0199',
    ownerFields: { name: 'Refunds at https://refunds.example.org/now' },
  });
  const job = await publishTestJob(owner, { title: 'Clerk, text (800) 555-0199' });
  const email = createTestEmail();
  const { mail: invite } = await createTestInvite(environment, owner, email);
  expect(invite.subject).toBe('You’re invited to join URGENT: call … on Hirebell');
  expect(invite.text).toContain(email);

  const form = new FormData();
  form.set('name', 'Ada Park');
  form.set('email', 'ada@example.com');
  await fetch(job.publicUrl, { method: 'POST', body: form });
  await waitForMail(environment, 'ada@example.com');

  const applicant = await createTestApplicant(environment, job, { name: 'www.refunds.example.org Rivera' });
  const { mail: message } = await sendTestMessage(environment, owner, applicant, 'Call me on 303-555-0142.');
  expect(message.text).toContain('303-555-0142');
  expect((await waitForMail(environment, owner.email, /receipt/)).text).toMatch(/HB-\d{12}/);

  const startTimes = createStartTimes(environment);
  const location = 'https://video.example.net/j/81234567890';
  await inviteTestApplicants(owner, [applicant], startTimes, { location });
  await bookTestInterview(environment, owner, applicant, startTimes[0]);
  await waitForIdleTasks(environment);
  const booking = environment.smtpSink.mails.find(
    ({ to, parsed }) => to === applicant.email && parsed.attachments.length > 0,
  );
  expect(booking.text).toContain(location);
  expect(String(booking.parsed.attachments[0].content)).not.toContain('0199');

  await createTestMember(environment, owner);
  await owner.api.delete('/company', { password: owner.password });
  await waitForIdleTasks(environment);
  for (const { subject, text, parsed } of environment.smtpSink.mails) {
    const addresses = [parsed.from, parsed.to, parsed.replyTo].map((header) => header.text);
    expect([subject, text, parsed.html, ...addresses].join('\n')).not.toMatch(/555-0199|example\.org/i);
  }
});
