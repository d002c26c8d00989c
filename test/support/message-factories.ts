import { randomUUID } from 'node:crypto';

import { createTestApplicant } from './applicant-factories';
import { createTestCompany, createTestDraft } from './factories';
import { waitForMail, waitUntil } from './wait';

export function postTestMessage(member, applicant, body, id = randomUUID()) {
  return member.api.post(`/applicants/${applicant.id}/messages`, { id, body });
}

export function createBulkRequest(applicants, body = 'Hi {first name}, thanks for applying.') {
  return { body, recipients: applicants.map(({ id }) => ({ messageId: randomUUID(), applicantId: id })) };
}

/** Returns the newest page of a conversation, oldest first. */
export async function listThread(member, applicant) {
  return (await member.api.get(`/applicants/${applicant.id}/messages`)).items.reverse();
}

export function waitForMessageStatus(member, message, expectedStatus) {
  return waitUntil(async () =>
    (await listThread(member, { id: message.applicantId })).find(
      ({ id, status }) => id === message.id && status === expectedStatus,
    ),
  );
}

/** Returns the first line of each email that the applicant has received, in order. */
export function listReceivedLines(environment, applicant) {
  return environment.smtpSink.mails.filter(({ to }) => to === applicant.email).map(({ text }) => text.split('\n')[0]);
}

/** Creates a company with one job and one applicant. */
export async function createTestRecipient(environment, applicantFields = {}) {
  const owner = await createTestCompany(environment, { card: null });
  const job = await createTestDraft(owner);
  return { owner, job, applicant: await createTestApplicant(environment, job, applicantFields) };
}

/** Sends a message and returns it with its captured email. */
export async function sendTestMessage(environment, member, applicant, body = 'Can you come in this week?') {
  const message = await waitForMessageStatus(member, await postTestMessage(member, applicant, body), 'sent');
  return { message, mail: await waitForMail(environment, applicant.email) };
}

export async function createTestConversation(environment, applicantFields = {}) {
  const recipient = await createTestRecipient(environment, applicantFields);
  return { ...recipient, ...(await sendTestMessage(environment, recipient.owner, recipient.applicant)) };
}
