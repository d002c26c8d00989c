import { randomUUID } from 'node:crypto';

import { afterAll, describe, expect, test } from 'vitest';

import {
  createTestCompany,
  createTestDraft,
  publishDraft,
  publishTestJob,
  VALID_JOB_FIELDS,
} from '../../support/factories';
import { createTestMember } from '../../support/team-factories';
import { startTestEnvironment } from '../../support/test-environment';
import { waitForIdleTasks, waitForMail } from '../../support/wait';

const boardCatalog = new Map();
const environment = await startTestEnvironment({ dependencies: { boardCatalog } });
afterAll(() => environment.stop());

const [board] = environment.boards.catalog.values();
boardCatalog.set(board.id, { ...board, premium: false, price: 0 });
const owner = await createTestCompany(environment);
const member = await createTestMember(environment, owner);

async function getOutcome(account, method, path, body) {
  const response = await account.api.sendRequest(method, path, body);
  return [response.status, response.body.error?.code].join(' ').trim();
}

describe('PUT /jobs/:id', () => {
  test('derives the city and region from a changed location unless the request states them', async () => {
    const draft = await createTestDraft(owner, { location: 'Austin, TX' });
    const path = `/jobs/${draft.id}`;
    expect(draft).toMatchObject({ city: 'Austin', region: 'TX', country: 'US' });
    expect(await owner.api.put(path, { title: 'Baker' })).toMatchObject({ city: 'Austin', region: 'TX' });
    expect(await owner.api.put(path, { location: 'The airport', city: 'Aurora' })).toMatchObject({
      city: 'Aurora',
      region: 'CO',
    });
  });

  test('stores text at its limit in code points and names a field over it', async () => {
    const text = { title: '😂'.repeat(100), description: '😂'.repeat(10_000) };
    const draft = await createTestDraft(owner, text);
    expect(draft).toMatchObject(text);
    const { body } = await owner.api.sendRequest('PUT', `/jobs/${draft.id}`, { description: 'x'.repeat(10_001) });
    expect(body.error.fields).toEqual({ description: 'Use at most 10,000 characters. That’s 1 too many.' });
  });

  test('accepts exactly one of several concurrent saves of one version', async () => {
    const { id, version } = await createTestDraft(owner);
    const outcomes = await Promise.all(
      ['First', 'Second', 'Third'].map((title) => getOutcome(owner, 'PUT', `/jobs/${id}`, { title, version })),
    );
    expect(outcomes.sort()).toEqual(['200', '409 version_conflict', '409 version_conflict']);
  });

  test('answers 200 to a replay after the draft was published', async () => {
    const request = { ...VALID_JOB_FIELDS, version: 0, mutationId: randomUUID() };
    const { id } = await createTestDraft(member, request);
    await publishDraft(owner, id);
    expect(await member.api.put(`/jobs/${id}`, request)).toMatchObject({ status: 'live', version: 1 });
  });
});

describe.each(['PUT', 'PATCH'])('%s with a mutationId', (method) => {
  test('answers 200 to a replay after a teammate saved, and keeps that save', async () => {
    const { id, version } = await createTestDraft(owner);
    const request = { title: 'Lead Barista', version, mutationId: randomUUID() };
    expect(await getOutcome(owner, method, `/jobs/${id}`, request)).toBe('200');
    await member.api.put(`/jobs/${id}`, { title: 'Head Barista', mutationId: randomUUID() });

    expect(await getOutcome(owner, method, `/jobs/${id}`, request)).toBe('200');
    expect(await owner.api.get(`/jobs/${id}`)).toMatchObject({ title: 'Head Barista', version: version + 2 });
  });

  test('applies a write whose earlier attempt was refused', async () => {
    const { id, version } = await createTestDraft(owner);
    const request = { title: 'Lead Barista', mutationId: randomUUID() };
    expect(await getOutcome(owner, method, `/jobs/${id}`, { ...request, version: 0 })).toBe('409 version_conflict');
    expect(await getOutcome(owner, method, `/jobs/${id}`, { ...request, version })).toBe('200');
    expect((await owner.api.get(`/jobs/${id}`)).title).toBe('Lead Barista');
  });
});

describe('editing a published job', () => {
  test('a member changes the text on the boards without moving the dates', async () => {
    const { id, postedAt, expiresAt } = await publishTestJob(owner);
    await waitForIdleTasks(environment);
    expect(await member.api.patch(`/jobs/${id}`, { title: 'Weekend Barista' })).toMatchObject({
      status: 'live',
      postedAt,
      expiresAt,
    });
    await waitForIdleTasks(environment);
    expect(environment.boards.listAds(board.id).find(({ jobId }) => jobId === id).title).toBe('Weekend Barista');
  });

  test('the other fields are locked, and minimum lengths apply', async () => {
    const job = await publishTestJob(owner);
    const path = `/jobs/${job.id}`;
    expect(await getOutcome(owner, 'PUT', path, { payMin: 100 })).toBe('409 job_not_draft');
    for (const changes of [{ payMin: 100 }, { title: 'Cook' }, { description: 'Too short' }])
      expect(await getOutcome(owner, 'PATCH', path, changes)).toBe('400 validation_failed');
    expect((await owner.api.get(path)).version).toBe(job.version);
  });

  test('no board is called for unchanged text or for a job that has ended', async () => {
    const [liveJob, closedJob] = [await publishTestJob(owner), await publishTestJob(owner)];
    await owner.api.post(`/jobs/${closedJob.id}/close`);
    await waitForIdleTasks(environment);
    const requestCount = environment.boards.getRequestCount(board.id);

    await owner.api.patch(`/jobs/${liveJob.id}`, { title: ` ${liveJob.title} ` });
    expect(await owner.api.patch(`/jobs/${closedJob.id}`, { title: 'Former Barista' })).toMatchObject({
      title: 'Former Barista',
      status: 'closed',
    });
    await waitForIdleTasks(environment);
    expect(environment.boards.getRequestCount(board.id)).toBe(requestCount);
  });

  test('pasted lines, markup and emoji survive in the job, the public page and a repost', async () => {
    const pastedText = 'Duties:\r\n•\tOpen at 6\r\n•\tPull shots\r\n\r\nPerks\v<b> </script> ]]> Join us 😂';
    const job = await publishTestJob(owner, { description: `${VALID_JOB_FIELDS.description}\n\n${pastedText}` });
    expect(job.description.endsWith(pastedText.replace(/\r\n|\v/g, '\n'))).toBe(true);

    const html = await environment.api.get(job.publicUrl);
    expect(html).toMatch(/<li>Open at 6<\/li>\s*<li>Pull shots<\/li>/);
    expect(html).toContain('&lt;b&gt; &lt;/script&gt; ]]&gt; Join us 😂');
    await owner.api.post(`/jobs/${job.id}/close`);
    expect((await owner.api.post(`/jobs/${job.id}/repost`)).description).toBe(job.description);
  });
});

describe('DELETE /jobs/:id', () => {
  test('a later save does not create the draft again', async () => {
    const request = { ...VALID_JOB_FIELDS, version: 0, mutationId: randomUUID() };
    const path = `/jobs/${(await createTestDraft(owner, request)).id}`;
    expect(await getOutcome(member, 'DELETE', path)).toBe('204');
    expect(await getOutcome(member, 'DELETE', path)).toBe('204');
    expect(await getOutcome(owner, 'PUT', path, request)).toBe('410 job_deleted');
    expect(await getOutcome(owner, 'GET', path)).toBe('404 not_found');
  });

  test('a first save that arrives after the deletion is refused', async () => {
    const path = `/jobs/${randomUUID()}`;
    await owner.api.delete(path);
    expect(await getOutcome(owner, 'PUT', path, VALID_JOB_FIELDS)).toBe('410 job_deleted');
  });

  test('refuses a published job', async () => {
    expect(await getOutcome(owner, 'DELETE', `/jobs/${(await publishTestJob(owner)).id}`)).toBe('409 job_not_draft');
  });
});

describe('POST /jobs/:id/publish-request', () => {
  test('notifies the owner once by push and by email', async () => {
    const { id } = await createTestDraft(member, { title: 'Barista & Cashier' });
    await Promise.all([1, 2].map(() => member.api.post(`/jobs/${id}/publish-request`)));
    await waitForIdleTasks(environment);

    const mail = await waitForMail(environment, owner.email, /asked you to publish “Barista & Cashier”/);
    expect(mail.text).toContain(`/jobs/${id}/edit`);
    expect(environment.pushService.sentPushes.filter(({ payload }) => payload.jobId === id)).toMatchObject([
      { userId: owner.user.id, payload: { type: 'publish_request' } },
    ]);
  });

  test('marks the draft and lists it first, until it is published', async () => {
    const { id, version } = await createTestDraft(member);
    const laterDraft = await createTestDraft(member);
    environment.clock.advanceTime(1000);
    await member.api.post(`/jobs/${id}/publish-request`);

    expect((await owner.api.get('/jobs?tab=drafts&limit=2')).items).toMatchObject([
      { id, publishRequestedAt: expect.any(String) },
      { id: laterDraft.id, publishRequestedAt: null },
    ]);
    expect(await publishDraft(owner, id)).toMatchObject({ status: 'live', version, publishRequestedAt: null });
  });

  test('refuses an incomplete draft', async () => {
    const { id } = await createTestDraft(member, { description: '' });
    expect(await getOutcome(member, 'POST', `/jobs/${id}/publish-request`)).toBe('400 validation_failed');
  });
});

test('every write to a job of another company answers 404', async () => {
  const path = `/jobs/${(await createTestDraft(owner)).id}`;
  const otherOwner = await createTestCompany(environment, { card: null });
  expect(await getOutcome(otherOwner, 'PATCH', path, { title: 'Overwritten' })).toBe('404 not_found');
  expect(await getOutcome(otherOwner, 'POST', `${path}/publish-request`)).toBe('404 not_found');
  expect(await getOutcome(otherOwner, 'DELETE', path)).toBe('404 not_found');
  expect((await owner.api.get(path)).title).toBe(VALID_JOB_FIELDS.title);
});

test('the id of a closed company’s job cannot be reused to read its Posting', async () => {
  const formerOwner = await createTestCompany(environment);
  const path = `/jobs/${(await publishTestJob(formerOwner)).id}`;
  await formerOwner.api.delete('/company', { password: formerOwner.password });
  expect(await getOutcome(owner, 'PUT', path, VALID_JOB_FIELDS)).toBe('404 not_found');
  expect(await getOutcome(owner, 'GET', `${path}/results`)).toBe('404 not_found');
});
