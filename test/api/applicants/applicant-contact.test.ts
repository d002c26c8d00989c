import { randomUUID } from 'node:crypto';

import { afterAll, describe, expect, test } from 'vitest';

import { createTestApplicant } from '../../support/applicant-factories';
import { createTestCompany, createTestEmail, publishTestJob } from '../../support/factories';
import { createBulkRequest, sendTestMessage, waitForMessageStatus } from '../../support/message-factories';
import { createTestMember } from '../../support/team-factories';
import { startTestEnvironment } from '../../support/test-environment';

const environment = await startTestEnvironment({ dependencies: { boardCatalog: new Map() } });
afterAll(() => environment.stop());

const owner = await createTestCompany(environment);
const member = await createTestMember(environment, owner);
const job = await publishTestJob(owner);
const listPath = `/jobs/${job.id}/applicants`;

const identityEvents = [];
environment.server.context.eventHandlers.push({
  applicantIdentityChanged: async (_transaction, event) => void identityEvents.push(event),
});

const listEventReasons = (id) => identityEvents.filter((event) => event.applicantId === id).map(({ reason }) => reason);
const addWalkIn = (fields) => owner.api.post(listPath, fields);
const fetchApplicant = (id) => owner.api.get(`/applicants/${id}`);
const correctApplicant = (id, changes) => member.api.patch(`/applicants/${id}`, changes);
const searchIds = async (search) => (await owner.api.get(`${listPath}?search=${search}`)).items.map(({ id }) => id);

describe('a walk-in without an email address', () => {
  test.each([undefined, null, '', ' '])('is stored with a null email when email is %j', async (email) => {
    const { id } = await addWalkIn({ name: `N${randomUUID()}`, email, phone: '303 555 0100' });
    expect(await fetchApplicant(id)).toMatchObject({ email: null, phone: '+13035550100', sourceBoardId: 'walk-in' });
    expect(await searchIds('5550100')).toContain(id);
  });

  test.each([
    [{}, { phone: 'Enter a phone number or an email.' }],
    [{ phone: 'n/a' }, { phone: 'Enter the whole phone number, or add an email.' }],
    [{ phone: '303 555 0101', email: 'rosa@' }, { email: 'Enter an email address like name@example.com.' }],
  ])('is refused for %j', async (contact, fields) => {
    await expect(addWalkIn({ name: 'Rosa Díaz', ...contact })).rejects.toThrow(JSON.stringify(fields));
  });

  test('is matched by phone in any format, and by first name', async () => {
    const { id } = await addWalkIn({ name: 'Rosa Díaz', phone: '303.555.0102' });
    expect(await addWalkIn({ name: 'Rosa Díaz', phone: '+1 (303) 555-0102' })).toEqual({ id, isNew: false });
    expect(await addWalkIn({ name: 'Luis Díaz', phone: '3035550102' })).toMatchObject({ isNew: true });

    const update = { name: 'Rosa Díaz', phone: '3035550102', email: createTestEmail('rosa') };
    await expect(addWalkIn(update)).rejects.toThrow(/answered 409.*applicant_exists/);
    expect(await addWalkIn({ ...update, updateApplicantId: id })).toEqual({ id, isNew: false });
    expect((await fetchApplicant(id)).email).toBe(update.email);
  });

  test('matches someone who applied online, and keeps their email address', async () => {
    const { id, email } = await createTestApplicant(environment, job, { name: 'Ben Cho', phone: '303 555 0103' });
    await addWalkIn({ name: 'Ben Cho Jr', phone: '3035550103', updateApplicantId: id });
    expect(await fetchApplicant(id)).toMatchObject({ name: 'Ben Cho Jr', email });
  });

  test('is not changed by a public application with the same name and phone', async () => {
    const contact = { name: 'Ivy Lam', phone: '303 555 0104' };
    const { id } = await addWalkIn(contact);
    expect((await createTestApplicant(environment, job, contact)).isNew).toBe(true);
    expect((await fetchApplicant(id)).email).toBeNull();
  });

  test('lists as other applications only those with the same phone', async () => {
    const otherPath = `/jobs/${(await publishTestJob(owner)).id}/applicants`;
    const earlier = await owner.api.post(otherPath, { name: 'Tom Ek', phone: '303 555 0105' });
    await owner.api.post(otherPath, { name: 'Uma Rao', phone: '303 555 0106' });
    const { id } = await addWalkIn({ name: 'Tom Ek', phone: '303 555 0105' });
    expect((await fetchApplicant(id)).otherApplications).toMatchObject([{ applicantId: earlier.id }]);
  });

  test('gets no message, is skipped by a bulk message, and is not listed as waiting', async () => {
    const walkIn = await addWalkIn({ name: 'Zoe Kim', phone: '303 555 0107' });
    const applicant = await createTestApplicant(environment, job);
    const request = owner.api.post(`/applicants/${walkIn.id}/messages`, { id: randomUUID(), body: 'Hello' });
    await expect(request).rejects.toThrow(/answered 409.*no_email/);
    expect(await owner.api.post('/messages/bulk', createBulkRequest([walkIn, applicant]))).toEqual({
      skippedRecipients: [{ applicantId: walkIn.id, reason: 'no_email' }],
    });
    const waitingIds = (await owner.api.get(`/jobs/${job.id}/waiting-applicants`)).items.map(({ id }) => id);
    expect(waitingIds).toContain(applicant.id);
    expect(waitingIds).not.toContain(walkIn.id);
  });
});

describe('PATCH /applicants/:id with contact fields', () => {
  test('changes only the given fields, and search and messages follow them', async () => {
    const { id, email: oldEmail } = await createTestApplicant(environment, job, {
      name: 'Jhon Oz',
      phone: '3035550110',
    });
    await owner.api.put(`/applicants/${id}/read`);
    await correctApplicant(id, { name: ' John  Oz ' });
    expect(await fetchApplicant(id)).toMatchObject({
      name: 'John Oz',
      email: oldEmail,
      phone: '+13035550110',
      unread: false,
      earlierSubmissions: [],
    });
    expect(listEventReasons(id)).toEqual([]);

    const changes = { email: 'John.Oz@Example.test', phone: '720.555.0111' };
    await correctApplicant(id, changes);
    const applicant = await correctApplicant(id, changes);
    expect(applicant).toMatchObject({ email: 'john.oz@example.test', formattedPhone: '(720) 555-0111' });
    expect(listEventReasons(id)).toEqual(['email_corrected']);
    expect([await searchIds('jhon'), await searchIds('john 0111')]).toEqual([[], [id]]);
    expect((await sendTestMessage(environment, owner, applicant)).mail.to).toBe('john.oz@example.test');
  });

  test('refuses the email address of another applicant, and then changes nothing', async () => {
    const first = await createTestApplicant(environment, job);
    const second = await createTestApplicant(environment, job);
    await expect(correctApplicant(second.id, { email: first.email, stage: 'offer' })).rejects.toThrow(
      /answered 409.*applicant_exists/,
    );
    expect(await fetchApplicant(second.id)).toMatchObject({ email: second.email, stage: 'new' });
  });

  test('removes the email address only of a walk-in who has a phone number', async () => {
    const applicant = await createTestApplicant(environment, job, { phone: '303 555 0112' });
    await expect(correctApplicant(applicant.id, { email: '' })).rejects.toThrow('answered 400');
    await expect(correctApplicant(applicant.id, {})).rejects.toThrow('answered 400');

    const email = createTestEmail('none');
    const { id } = await addWalkIn({ name: 'Ada Fox', email });
    const { message } = await sendTestMessage(environment, owner, { id, email });
    await expect(correctApplicant(id, { email: null })).rejects.toThrow('answered 400');
    expect(await correctApplicant(id, { email: null, phone: '303 555 0113' })).toMatchObject({ email: null });
    await expect(correctApplicant(id, { phone: '' })).rejects.toThrow('answered 400');

    const { database } = environment.server.context;
    await database.updateTable('messages').set({ status: 'failed' }).where('id', '=', message.id).execute();
    await owner.api.post(`/messages/${message.id}/retry`);
    expect((await waitForMessageStatus(owner, message, 'failed')).failureReason).toBe('They have no email address.');
  });
});

test('applicantIdentityChanged is published when another person applies from the same address', async () => {
  const { id, email } = await createTestApplicant(environment, job, { name: 'Ana Reyes' });
  await createTestApplicant(environment, job, { name: 'Ana Reyes', email, coverLetter: 'Again' });
  expect(listEventReasons(id)).toEqual([]);
  await createTestApplicant(environment, job, { name: 'Luis Reyes', email });
  expect(listEventReasons(id)).toEqual(['person_changed_unverified']);
});
