import { randomUUID } from 'node:crypto';

import { afterAll, describe, expect, test } from 'vitest';

import { createTestApplicant } from '../../support/applicant-factories';
import { createTestCompany, createTestEmail, publishTestJob } from '../../support/factories';
import { createTestMember } from '../../support/team-factories';
import { startTestEnvironment } from '../../support/test-environment';
import { waitForIdleTasks } from '../../support/wait';

const environment = await startTestEnvironment({ dependencies: { boardCatalog: new Map() } });
afterAll(() => environment.stop());

const owner = await createTestCompany(environment);
const member = await createTestMember(environment, owner);
const question = { id: randomUUID(), type: 'short_text', prompt: 'When can you start?' };
const job = await publishTestJob(owner, { screeningQuestions: [question] });
const listPath = `/jobs/${job.id}/applicants`;

const FULL_APPLICATION = {
  name: 'Ana Reyes',
  phone: '303 555 0142',
  coverLetter: 'Letter from Ana',
  answers: { [question.id]: 'Monday' },
  resume: { fileName: 'ana.txt', content: Buffer.from('Ana') },
};

const submitApplication = (fields) => createTestApplicant(environment, job, fields);
const fetchApplicant = (id, account = owner) => account.api.get(`/applicants/${id}`);

async function countNotifications({ id, email }) {
  await waitForIdleTasks(environment);
  return {
    pushCount: environment.pushService.sentPushes.filter(({ payload }) => payload.applicantId === id).length,
    mailCount: environment.smtpSink.mails.filter(({ to }) => to === email).length,
  };
}

describe('under the same first name', () => {
  test('a change makes the applicant unread for every member, and an identical repeat does not', async () => {
    const { id, email } = await submitApplication(FULL_APPLICATION);
    await owner.api.put(`/applicants/${id}/read`);
    await submitApplication({ ...FULL_APPLICATION, email });
    expect((await fetchApplicant(id)).unread).toBe(false);

    await submitApplication({ ...FULL_APPLICATION, email, coverLetter: 'New letter' });
    for (const account of [owner, member]) expect((await fetchApplicant(id, account)).unread).toBe(true);
    expect((await countNotifications({ id, email })).pushCount).toBe(2);
  });

  test.each(['ana reyes', 'REYES, ANA', 'Ana Reyes-Ortiz'])('%s stays rejected and keeps her file', async (name) => {
    const { id, email } = await submitApplication(FULL_APPLICATION);
    await owner.api.patch(`/applicants/${id}`, { stage: 'rejected' });
    await submitApplication({ name, email });
    expect(await fetchApplicant(id)).toMatchObject({ name, stage: 'rejected', resume: { fileName: 'ana.txt' } });
  });
});

describe('under a different first name', () => {
  test('the applicant is new, unread and not declined, with nothing of the earlier submission', async () => {
    const { database } = environment.server.context;
    const { id, email } = await submitApplication(FULL_APPLICATION);
    const { appliedAt } = await owner.api.patch(`/applicants/${id}`, { stage: 'rejected' });
    await database.updateTable('applicants').set({ declinedAt: new Date() }).where('id', '=', id).execute();
    await owner.api.put(`/applicants/${id}/read`);

    await submitApplication({ name: 'Ben Reyes', email, sourceBoardId: 'flyer' });

    const applicant = await fetchApplicant(id);
    expect(applicant).toMatchObject({
      name: 'Ben Reyes',
      stage: 'new',
      unread: true,
      appliedAt,
      sourceBoardId: 'hirebell',
      phone: null,
      coverLetter: null,
      hasCoverLetter: false,
      answers: [{ answer: null }],
      resumeFileUrl: null,
      earlierSubmissions: [{ name: 'Ana Reyes', coverLetter: 'Letter from Ana' }],
    });
    expect(await (await fetch(applicant.earlierSubmissions[0].resume.fileUrl)).text()).toBe('Ana');
    expect(await database.selectFrom('applicants').select('declinedAt').where('id', '=', id).execute()).toEqual([
      { declinedAt: null },
    ]);
    const { items } = await owner.api.get(`${listPath}?search=${encodeURIComponent(`${email} 3035550142`)}`);
    expect(items).toEqual([]);
  });

  test('any other stage stays', async () => {
    const { id, email } = await submitApplication(FULL_APPLICATION);
    await owner.api.patch(`/applicants/${id}`, { stage: 'hired' });
    await submitApplication({ name: 'Ben Reyes', email });
    expect((await fetchApplicant(id)).stage).toBe('hired');
  });

  test('an application to another job carries its own name', async () => {
    const { id, email } = await submitApplication(FULL_APPLICATION);
    await createTestApplicant(environment, await publishTestJob(owner), { name: 'Ben Reyes', email });
    expect((await fetchApplicant(id)).otherApplications).toMatchObject([{ name: 'Ben Reyes' }]);
  });
});

describe('a read mark that was queued before a repeated application', () => {
  test.each([
    ['one applicant', (id) => `/applicants/${id}/read`],
    ['all applicants', () => `${listPath}/read`],
  ])('of %s leaves the applicant unread', async (_description, getReadPath) => {
    const { id, email } = await submitApplication();
    const { submittedAt } = await fetchApplicant(id);
    environment.clock.advanceTime(1000);
    await submitApplication({ email, coverLetter: 'I can start sooner' });

    await owner.api.put(getReadPath(id), { appliedUntil: submittedAt });
    const applicant = await fetchApplicant(id);
    expect(applicant.unread).toBe(true);
    expect((await owner.api.get(`${listPath}/counts`)).lastSubmittedAt).toBe(applicant.submittedAt);

    await owner.api.put(getReadPath(id), { appliedUntil: applicant.submittedAt });
    expect((await fetchApplicant(id)).unread).toBe(false);
  });
});

describe('a walk-in with the email address of an applicant', () => {
  test('answers 409 with the name of that applicant, until the request confirms the update', async () => {
    const { id, email } = await submitApplication(FULL_APPLICATION);
    await owner.api.put(`/applicants/${id}/read`);
    const walkIn = { name: 'Ben Reyes', email: email.toUpperCase() };

    for (const updateApplicantId of [undefined, randomUUID()]) {
      expect(await owner.api.sendRequest('POST', listPath, { ...walkIn, updateApplicantId })).toMatchObject({
        status: 409,
        body: { error: { code: 'applicant_exists', details: { id, name: 'Ana Reyes' } } },
      });
    }
    expect(await fetchApplicant(id)).toMatchObject({ name: 'Ana Reyes', earlierSubmissions: [] });

    expect(await owner.api.post(listPath, { ...walkIn, updateApplicantId: id })).toEqual({ id, isNew: false });
    expect(await fetchApplicant(id)).toMatchObject({ name: 'Ben Reyes', resume: null, unread: false });
  });

  test('succeeds when it changes nothing, as a replay does', async () => {
    const walkIn = { name: 'Rosa Vega', email: createTestEmail(), resume: { fileName: 'cv.txt', base64: 'Um9zYQ==' } };
    const { id } = await owner.api.post(listPath, walkIn);
    expect(await owner.api.post(listPath, walkIn)).toEqual({ id, isNew: false });
  });
});

describe('possible spam', () => {
  function submitWithConfirmation({ email = createTestEmail(), ...fields }) {
    const mail = { to: email, subject: 'We got your application', heading: 'Thanks', paragraphs: ['Thanks'] };
    return submitApplication({ ...fields, email, confirmation: { mail, ipAddress: '127.0.0.1' } });
  }

  test('is kept and marked, and notifies nobody until a genuine application follows', async () => {
    const { id, email } = await submitWithConfirmation({ possibleSpam: true });
    expect((await owner.api.get(listPath)).items[0]).toMatchObject({ id, possibleSpam: true, unread: true });
    expect((await fetchApplicant(id)).possibleSpam).toBe(true);
    expect(await countNotifications({ id, email })).toEqual({ pushCount: 0, mailCount: 0 });

    await submitWithConfirmation({ email });
    expect((await fetchApplicant(id)).possibleSpam).toBe(false);
    expect(await countNotifications({ id, email })).toEqual({ pushCount: 2, mailCount: 1 });
  });

  test('is kept beside the record of a genuine applicant, which does not change', async () => {
    const { id, email } = await submitWithConfirmation(FULL_APPLICATION);
    const { submittedAt } = await owner.api.patch(`/applicants/${id}`, { stage: 'rejected' });
    const resume = { fileName: 'offer.txt', content: Buffer.from('Cheap watches') };
    await submitWithConfirmation({ email, name: 'Best Deals', coverLetter: 'Buy now', resume, possibleSpam: true });

    const applicant = await fetchApplicant(id);
    expect(applicant).toMatchObject({
      name: 'Ana Reyes',
      coverLetter: 'Letter from Ana',
      resume: { fileName: 'ana.txt' },
      stage: 'rejected',
      submittedAt,
      possibleSpam: false,
      earlierSubmissions: [{ name: 'Best Deals', phone: null, possibleSpam: true }],
    });
    expect(await (await fetch(applicant.earlierSubmissions[0].resume.fileUrl)).text()).toBe('Cheap watches');
    expect(await countNotifications({ id, email })).toEqual({ pushCount: 2, mailCount: 1 });
  });
});
