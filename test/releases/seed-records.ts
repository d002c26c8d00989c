// Fills the tables and task types that the sample café leaves empty.
import { randomUUID } from 'node:crypto';

import { addDays } from 'date-fns/addDays';

import { applyOnIndeedBoard } from '../../dev/boards/indeed-apply';
import { waitForMail, waitUntil } from '../../dev/wait';
import { TEST_CARD_NUMBERS } from '../fake-payment-gateway';
import { createCard } from '../support/billing-environment';
import { FORMAT_BOARD_IDS } from '../support/board-support';
import { createPdf } from '../support/document-fixtures';
import { createTestCompany, createTestDraft, createTestEmail, VALID_CARD } from '../support/factories';
import { createInvitationRequest, createStartTimes } from '../support/interview-factories';
import { applyOperatorCommand } from '../support/operator';
import { extractApplicationUrl, submitApplyForm } from '../support/public-pages';
import { createTestMember } from '../support/team-factories';

async function createPdfFile(fileName) {
  return new File([await createPdf()], fileName);
}

function postForm(url, fields = {}) {
  return fetch(url, { method: 'POST', body: new URLSearchParams(fields) });
}

/** Two people apply from one address, and the second uses her private page. Returns its URL. */
async function seedCandidateChanges(environment, publicUrl) {
  const email = createTestEmail();
  await submitApplyForm(publicUrl, { name: 'Luis Ortega', email });
  await waitForMail(environment, email);
  await submitApplyForm(publicUrl, { name: 'Carmen Ortega', email, resume: await createPdfFile('carmen.pdf') });
  const url = extractApplicationUrl(await waitForMailCount(environment, email, 2));
  await postForm(`${url}/phone`, { phone: '303 555 0177' });
  await submitApplyForm(`${url}/certificate`, { resume: await createPdfFile('food-handler.pdf') });
  await postForm(`${url}/message`, { body: 'I found another job.', formId: randomUUID() });
  await postForm(`${url}/withdrawal`);
  return url;
}

async function waitForMailCount({ smtpSink }, to, mailCount) {
  return waitUntil(() => smtpSink.mails.filter((mail) => mail.to === to)[mailCount - 1]);
}

async function refundReceipt(environment, owner) {
  const { id } = (await owner.get('/billing/receipts')).items.find(({ total }) => total > 0);
  await applyOperatorCommand(environment, 'refund-posting', id, '--amount', '5');
}

async function seedClosedCompany(environment) {
  const owner = await createTestCompany(environment, { card: null });
  await createTestMember(environment, owner);
  await owner.api.delete('/company', { password: owner.password });
}

/** Returns the URL of a candidate's private page. */
export async function seedRecords(environment, { owner, jobIds }) {
  const { publicUrl } = await owner.get(`/jobs/${jobIds.live}`);
  await refundReceipt(environment, owner);
  await owner.post(`/jobs/${jobIds.draft}/review-request`, { title: 'Send us your Social Security number' });
  await owner.delete(`/jobs/${(await createTestDraft({ api: owner })).id}`);
  await postForm(`${publicUrl}/report`, { reason: 'impersonation', details: 'This is not the café’s address.' });
  await applyOnIndeedBoard(
    environment.backendUrl,
    environment.boards.catalog.get(FORMAT_BOARD_IDS.indeed),
    jobIds.live,
    {
      fullName: 'José Núñez',
      email: createTestEmail(),
    },
  );
  await fetch(`${environment.backendUrl}/me`, {
    method: 'PATCH',
    headers: {
      authorization: `Bearer ${owner.token}`,
      'content-type': 'application/json',
      'x-request-key': randomUUID(),
    },
    body: JSON.stringify({ name: 'Maya Okafor' }),
  });
  await seedClosedCompany(environment);
  return seedCandidateChanges(environment, publicUrl);
}

/** Performs writes whose tasks stay queued for 10 minutes, and returns the recipients of their mail. */
export async function queueTasks(environment, connection, { owner, jobIds, applicantIds }, ownerLogin) {
  // A board task has a backdated runAt.
  await connection.query(`
    CREATE TRIGGER postpone BEFORE INSERT ON tasks FOR EACH ROW
    SET NEW.runAt = GREATEST(NEW.runAt, NEW.createdAt) + INTERVAL 10 MINUTE`);
  const [applicantEmail, inviteeEmail, newUserEmail, changedEmail] = Array.from({ length: 4 }, () => createTestEmail());
  const { publicUrl } = await owner.patch(`/jobs/${jobIds.live}`, { title: 'Lead Barista', mutationId: randomUUID() });
  const resume = await createPdfFile('résumé.pdf');
  await submitApplyForm(publicUrl, { name: 'Nguyễn Thị An', email: applicantEmail, resume });
  await owner.post(`/applicants/${applicantIds[0]}/messages`, { id: randomUUID(), body: 'See you then.' });
  const interviewee = await owner.get(`/applicants/${applicantIds.at(-1)}`);
  const startTimes = createStartTimes(environment).map((time) => addDays(time, 3).toISOString());
  await owner.post(`/jobs/${jobIds.live}/interview-invitations`, createInvitationRequest([interviewee], startTimes));
  await owner.put(`/applicants/${interviewee.id}/interview`, { startTime: startTimes[0], durationMinutes: 30 });
  await owner.post('/invites', { email: inviteeEmail });
  await owner.post('/support-requests', { id: randomUUID(), jobId: jobIds.live, body: 'How can I improve this ad?' });
  await owner.post('/me/email', { email: changedEmail, password: ownerLogin.password });
  await environment.api.post('/auth/reset', { email: ownerLogin.email });
  await environment.api.post('/auth/signup', { name: 'Ada Brook', email: newUserEmail, password: randomUUID() });
  await owner.put('/billing/card', { ...VALID_CARD, number: '5555555555554444' });
  await owner.put('/billing/card', { ...createCard(TEST_CARD_NUMBERS.setupChallenge), challengeReturn: 'app' });
  const { email: messagedEmail } = await owner.get(`/applicants/${applicantIds[0]}`);
  return [
    applicantEmail,
    inviteeEmail,
    newUserEmail,
    changedEmail,
    messagedEmail,
    interviewee.email,
    'support@hirebell.test',
  ];
}
