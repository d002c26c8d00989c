import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';

import { createTestApplicant } from '../../support/applicant-factories';
import { listReceipts, startBillingEnvironment } from '../../support/billing-environment';
import { createTestCompany, publishDraft, publishTestJob } from '../../support/factories';
import { waitForMail } from '../../support/wait';

let environment;
let owner;

beforeAll(async () => {
  environment = await startBillingEnvironment();
});
beforeEach(async () => {
  owner = await createTestCompany(environment);
});
afterAll(() => environment.stop());

async function createReviewedApplicant(job, { stars, stage, isShortlisted, ...fields }) {
  const applicant = await createTestApplicant(environment, job, fields);
  if (stars) await owner.api.put(`/applicants/${applicant.id}/rating`, { stars });
  if (stage) await owner.api.patch(`/applicants/${applicant.id}`, { stage });
  if (isShortlisted) await owner.api.put(`/applicants/${applicant.id}/shortlist`);
  return applicant;
}

async function listNames(query, member = owner) {
  return (await member.api.get(`/past-applicants?${new URLSearchParams(query)}`)).items.map(({ name }) => name);
}

test('shortlistedAt keeps its first value, is listed, and can be cleared', async () => {
  const job = await publishTestJob(owner);
  const url = `/applicants/${(await createTestApplicant(environment, job)).id}/shortlist`;
  const shortlistedAt = environment.clock.now().toISOString();
  await owner.api.put(url);
  environment.clock.advanceTime(1000);

  expect(await owner.api.put(url)).toMatchObject({ shortlistedAt, stage: 'new' });
  for (const path of ['applicants', 'waiting-applicants'])
    expect((await owner.api.get(`/jobs/${job.id}/${path}`)).items).toMatchObject([{ shortlistedAt }]);
  expect(await owner.api.delete(url)).toMatchObject({ shortlistedAt: null });
});

test('a title for the same role lists the shortlisted, then the highly rated, once each and without hires', async () => {
  const job = await publishTestJob(owner);
  const otherJob = await publishTestJob(owner, { title: 'Baristas - Downtown' });
  const { email } = await createReviewedApplicant(job, { name: 'Rated Four', stars: 4 });
  await createReviewedApplicant(otherJob, { name: 'Rated Four', email, stars: 4 });
  await createReviewedApplicant(job, { name: 'Rated Five', stars: 5 });
  await createReviewedApplicant(job, { name: 'Rated Three', stars: 3 });
  await createReviewedApplicant(job, { name: 'Unrated' });
  await createReviewedApplicant(job, { name: 'Shortlisted', stage: 'rejected', isShortlisted: true });
  const hire = await createReviewedApplicant(job, { name: 'Hired Later', isShortlisted: true });
  await createReviewedApplicant(otherJob, { name: 'Hired Later', email: hire.email, stars: 5, stage: 'hired' });

  const query = { title: 'Part-time barista' };
  expect(await listNames(query)).toEqual(['Shortlisted']);
  for (const { id } of [job, otherJob]) await owner.api.post(`/jobs/${id}/close`);
  expect(await listNames(query)).toEqual(['Shortlisted', 'Rated Five', 'Rated Four']);
  expect(await listNames({ title: 'Dishwasher' })).toEqual([]);
  expect(await listNames({ ...query, previousJobId: job.id }, await createTestCompany(environment))).toEqual([]);
});

test('previousJobId covers earlier rounds under any title, and messaging their applicants charges nothing', async () => {
  const firstRound = await publishTestJob(owner);
  const applicant = await createReviewedApplicant(firstRound, { name: 'Ada Brook', isShortlisted: true });
  await owner.api.post(`/jobs/${firstRound.id}/close`);
  const secondRound = await publishDraft(owner, (await owner.api.post(`/jobs/${firstRound.id}/repost`)).id);

  const recipients = [{ messageId: crypto.randomUUID(), applicantId: applicant.id }];
  await owner.api.post('/messages/bulk', { body: 'Are you still interested?', recipients });
  expect((await waitForMail(environment, applicant.email)).text).toContain('Are you still interested?');
  expect(
    (await owner.api.get(`/past-applicants?title=Coffee+Maker&previousJobId=${secondRound.id}`)).items,
  ).toMatchObject([{ id: applicant.id, jobId: firstRound.id, lastMessagedAt: environment.clock.now().toISOString() }]);
  expect((await listReceipts(owner)).map(({ total }) => total)).toEqual([0, 0]);
});

test('a hired walk-in without an email address is not listed', async () => {
  const job = await publishTestJob(owner);
  const walkIn = { email: null, sourceBoardId: 'walk-in', stars: 5 };
  await createReviewedApplicant(job, { ...walkIn, name: 'Hired Cook', phone: '303 555 0101', stage: 'hired' });
  await createReviewedApplicant(job, { ...walkIn, name: 'Second Choice', phone: '303 555 0102' });
  await owner.api.post(`/jobs/${job.id}/close`);
  expect(await listNames({ title: job.title })).toEqual(['Second Choice']);
});

test('50 high ratings on a live job do not displace the applicants of an ended one', async () => {
  const endedJob = await publishTestJob(owner);
  await createReviewedApplicant(endedJob, { name: 'Ada Brook', stars: 4 });
  await owner.api.post(`/jobs/${endedJob.id}/close`);
  const liveJob = await publishTestJob(owner);
  for (let index = 0; index < 50; index += 1) await createReviewedApplicant(liveJob, { stars: 5 });
  expect(await listNames({ title: liveJob.title })).toEqual(['Ada Brook']);
});
