import { randomUUID } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { findApplicationUrl } from '@hirebell/server/modules/application-links/index';
import { createLogger } from '@hirebell/server/platform/logger';
import MailComposer from 'nodemailer/lib/mail-composer';
import { afterAll, expect, test } from 'vitest';

import { replyToMail } from '../../../dev/mail-reply';
import { startBillingEnvironment } from '../../support/billing-environment';
import { createTestCompany, publishTestJob } from '../../support/factories';
import { bookTestInterview, createStartTimes, inviteTestApplicants } from '../../support/interview-factories';
import { postTestMessage, sendTestMessage } from '../../support/message-factories';
import { applyOperatorCommand, runOperator } from '../../support/operator';
import { listTablesContaining } from '../../support/table-scan';
import { waitForIdleTasks } from '../../support/wait';

const environment = await startBillingEnvironment({ logger: createLogger('silent') });
afterAll(() => environment.stop());

const EMAIL = 'quillfeather@example.com';

async function submitApplication(job, name, email) {
  const form = new FormData();
  for (const [field, value] of Object.entries({ name, email, coverLetter: `I am ${name}.` })) form.set(field, value);
  form.set('resume', new Blob([`Career of ${name} ${randomUUID()}`], { type: 'text/plain' }), `${name}.txt`);
  expect((await fetch(job.publicUrl, { method: 'POST', body: form })).status).toBe(200);
  await waitForIdleTasks(environment);
}

function countFilesContaining(text) {
  return readdirSync(join(environment.stateDirectory, 'files'), { recursive: true, withFileTypes: true }).filter(
    (entry) => entry.isFile() && readFileSync(join(entry.parentPath, entry.name)).includes(text),
  ).length;
}

test('an erased candidate leaves no trace in any table or file, and other candidates stay', async () => {
  const [owner, otherOwner] = await Promise.all([createTestCompany(environment), createTestCompany(environment)]);
  const [job, otherJob] = await Promise.all([publishTestJob(owner), publishTestJob(otherOwner)]);
  await submitApplication(job, 'Ada Bystander', 'ada@example.com');
  await submitApplication(job, 'Zora Quillfeather', EMAIL);
  await submitApplication(job, 'Zora B. Quillfeather', EMAIL);
  const [{ applicantId }] = await runOperator(environment, 'find-candidate', EMAIL);
  const applicant = { id: applicantId, jobId: job.id, email: EMAIL };
  await owner.api.post(`/applicants/${applicantId}/notes`, { id: randomUUID(), body: 'Ms. Quillfeather was great.' });
  await owner.api.put(`/applicants/${applicantId}/rating`, { stars: 5 });
  const { mail } = await sendTestMessage(environment, owner, applicant);
  const attachments = [{ filename: 'reference.txt', content: 'We recommend Zora Quillfeather.' }];
  const reply = new MailComposer({ from: EMAIL, text: 'Yes. Zora Quillfeather', attachments });
  await replyToMail(environment, mail, { raw: await reply.compile().build() });
  const startTimes = createStartTimes(environment);
  await inviteTestApplicants(owner, [applicant], startTimes);
  await bookTestInterview(environment, owner, applicant, startTimes[0]);
  const form = new FormData();
  form.set('file', new Blob(['Awarded to Zora Quillfeather'], { type: 'text/plain' }), 'certificate.txt');
  const pageUrl = await findApplicationUrl(environment.server.context, applicantId, EMAIL);
  await fetch(`${pageUrl}/certificate`, { method: 'POST', body: form });

  // The relay's outage leaves a failed confirmation, and a queued message and report.
  environment.smtpSink.failureResponse = { responseCode: 451, text: '4.3.0 Temporary local problem' };
  await submitApplication(otherJob, 'Zora Quillfeather', EMAIL);
  const mailTasks = environment.server.context.database.updateTable('tasks').where('queue', '=', 'mail');
  await mailTasks.set({ runAt: null, failedAt: environment.clock.now() }).execute();
  await postTestMessage(owner, applicant, 'See you soon, Ms. Quillfeather.');
  await fetch(`${job.publicUrl}/report`, {
    method: 'POST',
    body: new URLSearchParams({ reason: 'other', email: EMAIL }),
  });
  await waitForIdleTasks(environment);

  const applications = await runOperator(environment, 'find-candidate', EMAIL);
  const traces = ['uillfeather', ...applications.map((application) => application.applicantId)];
  expect(await listTablesContaining(environment, ...traces)).toEqual(
    expect.arrayContaining([
      'applicants',
      'documents',
      'earlier_submissions',
      'interviews',
      'applicant_words',
      'job_reports',
      'messages',
      'notes',
      'tasks',
    ]),
  );
  expect(countFilesContaining('Quillfeather')).toBe(5);

  const result = await applyOperatorCommand(
    environment,
    'erase-candidate',
    EMAIL.toUpperCase(),
    '--reason',
    `${EMAIL} asked`,
  );
  expect(result.erasedApplications).toHaveLength(2);
  environment.smtpSink.failureResponse = undefined;
  await environment.advanceClock(1);
  await waitForIdleTasks(environment);
  expect(await listTablesContaining(environment, ...traces)).toEqual([]);
  expect([countFilesContaining('Quillfeather'), countFilesContaining('Bystander')]).toEqual([0, 1]);
  expect((await owner.api.get(`/jobs/${job.id}/applicants`)).items).toMatchObject([{ name: 'Ada Bystander' }]);
});
