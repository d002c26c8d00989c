import { randomUUID } from 'node:crypto';

import { MAX_RESUME_BYTES, stageSchema } from '@hirebell/contracts/applicants';
import MailComposer from 'nodemailer/lib/mail-composer';
import { afterAll, describe, expect, test } from 'vitest';

import { replyToMail } from '../../../dev/mail-reply';
import { createTestApplicant } from '../../support/applicant-factories';
import { createTestCompany, createTestDraft, createTestEmail, publishTestJob } from '../../support/factories';
import { createTestMember } from '../../support/team-factories';
import { startTestEnvironment } from '../../support/test-environment';
import { waitForIdleTasks, waitForMail } from '../../support/wait';

const environment = await startTestEnvironment({ dependencies: { boardCatalog: new Map() } });
afterAll(() => environment.stop());

const owner = await createTestCompany(environment);
const member = await createTestMember(environment, owner);
const job = await publishTestJob(owner);

async function createApplicantPath() {
  return `/applicants/${(await createTestApplicant(environment, job)).id}`;
}

async function getStatus(account, method, path, body) {
  return (await account.api.sendRequest(method, path, body)).status;
}

describe('ratings', () => {
  test('each member sees their own stars, the average and the count', async () => {
    const path = await createApplicantPath();
    await owner.api.put(`${path}/rating`, { stars: 5 });
    const memberView = await member.api.get(path);
    expect(memberView).toMatchObject({ myRating: null, averageRating: 5, ratingCount: 1 });
    expect(JSON.stringify(memberView)).not.toContain(owner.user.id);

    await member.api.put(`${path}/rating`, { stars: 1 });
    expect(await member.api.put(`${path}/rating`, { stars: 2 })).toMatchObject({
      myRating: 2,
      averageRating: 3.5,
      ratingCount: 2,
    });
    expect(await owner.api.delete(`${path}/rating`)).toMatchObject({
      myRating: null,
      averageRating: 2,
      ratingCount: 1,
    });
  });

  test('concurrent ratings all count', async () => {
    const paths = await Promise.all(Array.from({ length: 10 }, createApplicantPath));
    await Promise.all(
      paths.flatMap((path) => [
        owner.api.put(`${path}/rating`, { stars: 5 }),
        member.api.put(`${path}/rating`, { stars: 4 }),
      ]),
    );
    for (const path of paths) expect(await owner.api.get(path)).toMatchObject({ averageRating: 4.5, ratingCount: 2 });
  });

  test.each([0, 6, 4.5, '5'])('stars %j answers 400', async (stars) => {
    expect(await getStatus(owner, 'PUT', `${await createApplicantPath()}/rating`, { stars })).toBe(400);
  });
});

describe('notes', () => {
  test('a replay stores one note, and every member sees the thread in order', async () => {
    const path = await createApplicantPath();
    const note = { id: randomUUID(), body: 'Great latte art 😂\n<b>Call</b> back' };
    await Promise.all([owner.api.post(`${path}/notes`, note), owner.api.post(`${path}/notes`, note)]);
    await member.api.post(`${path}/notes`, { id: randomUUID(), body: 'Agreed' });
    expect((await member.api.get(path)).notes).toMatchObject([
      { ...note, authorId: owner.user.id, authorName: owner.name },
      { body: 'Agreed', authorName: member.name },
    ]);
  });

  test('the limit is 2,000 code points, and a blank note is refused', async () => {
    const path = `${await createApplicantPath()}/notes`;
    const postNote = (body) => getStatus(owner, 'POST', path, { id: randomUUID(), body });
    expect(await Promise.all(['😂'.repeat(2000), '😂'.repeat(2001), ' \n'].map(postNote))).toEqual([200, 400, 400]);
  });

  test('only the author deletes a note, and a replay succeeds', async () => {
    const path = await createApplicantPath();
    const { id } = await member.api.post(`${path}/notes`, { id: randomUUID(), body: 'Wrong person' });
    expect(await getStatus(owner, 'DELETE', `${path}/notes/${id}`)).toBe(403);
    expect(await getStatus(member, 'DELETE', `${path}/notes/${id}`)).toBe(204);
    expect(await getStatus(member, 'DELETE', `${path}/notes/${id}`)).toBe(204);
    expect((await owner.api.get(path)).notes).toEqual([]);
  });

  test.each([
    ['is removed', (author) => owner.api.delete(`/members/${author.user.id}`)],
    ['deletes their account', (author) => author.api.delete('/me', { password: author.password })],
  ])('the note and rating of a member who %s stay, as "Former member"', async (_description, removeAuthor) => {
    const author = await createTestMember(environment, owner);
    const path = await createApplicantPath();
    await author.api.put(`${path}/rating`, { stars: 3 });
    await author.api.post(`${path}/notes`, { id: randomUUID(), body: 'Met her on Tuesday' });
    await removeAuthor(author);
    expect(await owner.api.put(`${path}/rating`, { stars: 5 })).toMatchObject({
      averageRating: 4,
      notes: [{ body: 'Met her on Tuesday', authorId: null, authorName: 'Former member' }],
    });
  });
});

describe('stages and read marks', () => {
  test('a stage change emails no one', async () => {
    const { id, email } = await createTestApplicant(environment, job);
    expect(await member.api.patch(`/applicants/${id}`, { stage: 'rejected' })).toMatchObject({ stage: 'rejected' });
    await waitForIdleTasks(environment);
    expect(environment.smtpSink.mails.filter(({ to }) => to === email)).toEqual([]);
  });

  test('a bulk change skips an applicant of another job, and refuses over 200 ids', async () => {
    const { id } = await createTestApplicant(environment, job);
    const outsider = await createTestApplicant(environment, await createTestDraft(owner));
    const changeStage = (applicantIds) =>
      owner.api.sendRequest('PATCH', `/jobs/${job.id}/applicants`, { applicantIds, stage: 'offer' });

    expect((await changeStage([outsider.id])).status).toBe(404);
    expect((await changeStage(Array(201).fill(id))).body.error.fields).toEqual({
      applicantIds: 'Select at most 200 applicants.',
    });
    await changeStage([id, outsider.id]);
    expect((await owner.api.get(`/applicants/${id}`)).stage).toBe('offer');
    expect((await owner.api.get(`/applicants/${outsider.id}`)).stage).toBe('new');
  });

  test('counts are exact under concurrent applications, stage changes and repeated read marks', async () => {
    const busyJob = await createTestDraft(owner);
    const createApplicants = () =>
      Promise.all(Array.from({ length: 12 }, () => createTestApplicant(environment, busyJob)));
    const ids = (await createApplicants()).map(({ id }) => id);
    const listPath = `/jobs/${busyJob.id}/applicants`;

    await Promise.all([
      createApplicants(),
      ...stageSchema.options.map((stage, index) =>
        member.api.patch(listPath, { stage, applicantIds: [ids[index], ...ids.slice(index, index + 6)] }),
      ),
      ...[...ids, ...ids].map((id) => owner.api.put(`/applicants/${id}/read`)),
      ...ids.map((id) => owner.api.put(`/applicants/${id}/rating`, { stars: 3 })),
    ]);

    const { items } = await owner.api.get(listPath);
    const stages = Object.fromEntries(
      stageSchema.options.map((stage) => [stage, items.filter((item) => item.stage === stage).length]),
    );
    expect(await owner.api.get(`${listPath}/counts`)).toMatchObject({ total: 24, unread: 12, stages });
    expect(await member.api.get(`/jobs/${busyJob.id}`)).toMatchObject({ applicantCount: 24, newApplicantCount: 24 });
  });
});

test('marking all as read leaves later applicants and other members unread', async () => {
  const otherJob = await createTestDraft(owner);
  const jobId = otherJob.id;
  const readPath = `/jobs/${jobId}/applicants/read`;
  const earlierApplicants = await Promise.all([1, 2, 3].map(() => createTestApplicant(environment, otherJob)));
  const appliedUntil = environment.clock.now().toISOString();
  environment.clock.advanceTime(60_000);
  const laterApplicant = await createTestApplicant(environment, otherJob);

  await Promise.all([
    owner.api.put(readPath, { appliedUntil }),
    owner.api.put(readPath, { appliedUntil }),
    owner.api.put(`/applicants/${earlierApplicants[0].id}/read`),
  ]);

  expect((await owner.api.get(`/jobs/${jobId}/applicants?unread=true`)).items).toMatchObject([
    { id: laterApplicant.id },
  ]);
  expect((await owner.api.get(`/jobs/${jobId}`)).newApplicantCount).toBe(1);
  expect((await member.api.get(`/jobs/${jobId}`)).newApplicantCount).toBe(4);
  expect(await getStatus(owner, 'PUT', readPath, { appliedUntil: 'yesterday' })).toBe(400);
});

describe('a walk-in', () => {
  const path = `/jobs/${job.id}/applicants`;

  test('is unread for, and pushed to, everyone except the member who adds it', async () => {
    const { id } = await member.api.post(path, { name: 'Rosa Vega', email: createTestEmail(), phone: '' });
    expect(await member.api.get(`/applicants/${id}`)).toMatchObject({ sourceName: 'Walk-in', unread: false });
    expect((await owner.api.get(`/applicants/${id}`)).unread).toBe(true);
    await waitForIdleTasks(environment);
    expect(environment.pushService.sentPushes.filter(({ payload }) => payload.applicantId === id)).toMatchObject([
      { userId: owner.user.id },
    ]);
  });

  test('is refused for a draft, or with a résumé over 10 MB', async () => {
    const fields = { name: 'Rosa Vega', email: createTestEmail() };
    expect(await getStatus(owner, 'POST', `/jobs/${(await createTestDraft(owner)).id}/applicants`, fields)).toBe(409);
    const resume = { fileName: 'cv.jpg', base64: Buffer.alloc(MAX_RESUME_BYTES + 1).toString('base64') };
    expect((await owner.api.sendRequest('POST', path, { ...fields, resume })).body.error.fields.resume).toMatch(
      '10 MB',
    );
  });

  test('with a line break in the name adds no mail header', async () => {
    const email = createTestEmail();
    const { id } = await owner.api.post(path, { name: 'Sam\r\nBcc: other@example.com', email });
    expect((await owner.api.get(`/applicants/${id}`)).name).toBe('Sam Bcc: other@example.com');
    await owner.api.post(`/applicants/${id}/messages`, { id: randomUUID(), body: 'Hello' });
    await waitForMail(environment, email);
    expect(environment.smtpSink.mails.filter(({ to }) => to === 'other@example.com')).toEqual([]);
  });
});

test('the owner deletes an applicant with every file, and the counts follow', async () => {
  const otherJob = await createTestDraft(owner);
  const email = createTestEmail();
  const submitResume = (text) =>
    createTestApplicant(environment, otherJob, {
      email,
      sourceBoardId: 'flyer',
      resume: { fileName: 'cv.txt', content: Buffer.from(text) },
    });
  await createTestApplicant(environment, otherJob);
  await submitResume('First');
  const path = `/applicants/${(await submitResume('Second')).id}`;
  await owner.api.put(`${path}/read`);
  await owner.api.post(`${path}/messages`, { id: randomUUID(), body: 'Do you have a certificate?' });
  const reply = new MailComposer({
    from: email,
    text: 'Attached',
    attachments: [{ filename: 'card.pdf', content: 'Card' }],
  });
  await replyToMail(environment, await waitForMail(environment, email), { raw: await reply.compile().build() });

  const { resume, earlierSubmissions } = await owner.api.get(path);
  const attachments = (await owner.api.get(`${path}/messages`)).items.flatMap((message) => message.attachments);
  expect(await getStatus(member, 'DELETE', path)).toBe(403);
  const statuses = await Promise.all([getStatus(owner, 'DELETE', path), getStatus(owner, 'DELETE', path)]);
  expect(statuses.sort()).toEqual([204, 404]);

  await waitForIdleTasks(environment);
  const downloads = [resume, earlierSubmissions[0].resume, ...attachments].map(({ fileUrl }) =>
    getStatus(owner, 'GET', fileUrl),
  );
  expect(await Promise.all(downloads)).toEqual([404, 404, 404]);
  for (const { api } of [owner, member]) {
    expect(await api.get(`/jobs/${otherJob.id}`)).toMatchObject({ applicantCount: 1, newApplicantCount: 1 });
    expect(await api.get(`/jobs/${otherJob.id}/applicants/counts`)).toMatchObject({
      total: 1,
      sources: [{ id: 'hirebell' }],
    });
  }
  expect((await submitResume('Third')).isNew).toBe(true);
});

test('another company gets 404 from every route, and no link through a shared email address', async () => {
  const { id, email } = await createTestApplicant(environment, job);
  const stranger = await createTestCompany(environment, { card: null });
  const requests = [
    ['GET', `/jobs/${job.id}/applicants`],
    ['GET', `/jobs/${job.id}/applicants?stage=new`],
    ['GET', `/jobs/${job.id}/applicants/counts`],
    ['GET', `/jobs/${job.id}/applicants.csv`],
    ['POST', `/jobs/${job.id}/applicants`, { name: 'Rosa Vega', email }],
    ['PATCH', `/jobs/${job.id}/applicants`, { applicantIds: [id], stage: 'hired' }],
    ['GET', `/applicants/${id}`],
    ['PATCH', `/applicants/${id}`, { stage: 'hired' }],
    ['DELETE', `/applicants/${id}`],
    ['PUT', `/applicants/${id}/rating`, { stars: 1 }],
    ['DELETE', `/applicants/${id}/rating`],
    ['PUT', `/applicants/${id}/read`],
    ['POST', `/applicants/${id}/notes`, { id: randomUUID(), body: 'Hello' }],
    ['DELETE', `/applicants/${id}/notes/${randomUUID()}`],
  ];
  for (const request of requests) expect(await getStatus(stranger, ...request), request.join(' ')).toBe(404);

  const ownApplicant = await createTestApplicant(environment, await createTestDraft(stranger), { email });
  expect((await stranger.api.get(`/applicants/${ownApplicant.id}`)).otherApplications).toEqual([]);
});
