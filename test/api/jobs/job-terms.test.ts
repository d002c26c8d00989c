import { randomUUID } from 'node:crypto';

import { benefitSchema, extraPaySchema, scheduleSchema } from '@hirebell/contracts/job-terms';
import { afterAll, expect, test, vi } from 'vitest';

import { PREMIUM_BOARD_IDS, restrictCatalog } from '../../support/board-support';
import { createTestCompany, createTestDraft, publishTestJob } from '../../support/factories';
import { fetchFlyer } from '../../support/pdf-page';
import { fetchPage, parseJsonLd } from '../../support/public-pages';
import { startTestEnvironment } from '../../support/test-environment';
import { waitForIdleTasks } from '../../support/wait';

const TERMS = {
  extraPay: ['tips', 'bonus'],
  schedule: ['evenings', 'weekends'],
  benefits: ['paid_sick_leave', 'free_meals'],
  openingCount: 3,
};
const question = { id: randomUUID(), type: 'yes_no', prompt: 'Weekends?', options: [], required: false };
const screeningQuestions = [{ ...question, preferredAnswers: ['Yes'] }];

const environment = await startTestEnvironment();
const sendBoardMessage = vi.fn(async () => ({ outcome: 'accepted', externalRef: null }));
await restrictCatalog(environment, PREMIUM_BOARD_IDS, { boardClient: { sendBoardMessage } });
const owner = await createTestCompany(environment);
afterAll(() => environment.stop());

test('a draft has no terms until they are saved, and a later save of another field keeps them', async () => {
  const draft = await createTestDraft(owner);
  expect(draft).toMatchObject({ extraPay: [], schedule: [], benefits: [], openingCount: 1 });

  await owner.api.put(`/jobs/${draft.id}`, { ...TERMS, schedule: ['weekends', 'evenings', 'weekends'] });
  expect(await owner.api.put(`/jobs/${draft.id}`, { title: 'Server' })).toMatchObject(TERMS);
});

test.each([
  [{ extraPay: ['equity'] }, 'extraPay.0'],
  [{ openingCount: 0 }, 'openingCount'],
  [{ openingCount: 100 }, 'openingCount'],
  [{ screeningQuestions: [{ ...question, preferredAnswers: ['Maybe'] }] }, 'screeningQuestions.0.preferredAnswers'],
  [{ screeningQuestions: [{ ...screeningQuestions[0], type: 'short_text' }] }, 'screeningQuestions.0.preferredAnswers'],
])('PUT /jobs/:id refuses %j', async (fields, expectedPath) => {
  const { status, body } = await owner.api.sendRequest('PUT', `/jobs/${randomUUID()}`, fields);
  expect(status).toBe(400);
  expect(Object.keys(body.error.fields)).toEqual([expectedPath]);
});

test('terms lock at publishing, and a repost copies them with the preferred answers', async () => {
  const job = await publishTestJob(owner, { ...TERMS, screeningQuestions });
  expect((await owner.api.sendRequest('PUT', `/jobs/${job.id}`, { openingCount: 4 })).status).toBe(409);
  expect((await owner.api.sendRequest('PATCH', `/jobs/${job.id}`, { extraPay: [] })).status).toBe(400);

  await owner.api.post(`/jobs/${job.id}/close`);
  expect(await owner.api.post(`/jobs/${job.id}/repost`)).toMatchObject({ ...TERMS, screeningQuestions });
});

test('a board receives the terms as fields and in the description, and no preferred answer', async () => {
  const job = await publishTestJob(owner, { ...TERMS, screeningQuestions, premiumBoardIds: PREMIUM_BOARD_IDS });
  await waitForIdleTasks(environment);

  const [, { ad }] = sendBoardMessage.mock.calls.find(([, { jobId }]) => jobId === job.id);
  expect(ad).toMatchObject({ ...TERMS, description: job.description });
  expect(ad.screeningQuestions).toEqual([question]);
  expect(ad.descriptionHtml).toContain(
    '<p>Extra pay: Tips and bonus<br>Schedule: Evenings and weekends<br>Benefits: Paid sick leave and free meals<br>3 openings</p>',
  );
});

test('the public page, listing card, flyer and JSON-LD state the terms', async () => {
  const job = await publishTestJob(owner, {
    ...TERMS,
    screeningQuestions,
    title: 'Sommelier',
    payMin: 1627,
    payMax: 1627,
  });
  const { html } = await fetchPage(job.publicUrl);
  const listing = await fetchPage(`${environment.backendUrl}/careers?q=weekend+sommelier`);

  for (const text of [
    html.replace(/<(script|head)\b.*?<\/\1>/gs, ''),
    listing.html,
    (await fetchFlyer(environment, owner, job)).text,
  ]) {
    expect(text).toContain('$16.27 an hour plus tips and bonus');
    expect(text).toContain('Evenings and weekends');
    expect(text).toContain('Paid sick leave and free meals');
    expect(text).toContain('3 openings');
  }
  expect(html).not.toMatch(/preferred/i);
  expect(parseJsonLd(html)).toMatchObject({
    baseSalary: { value: { value: 16.27 } },
    incentiveCompensation: 'Tips and bonus',
    workHours: 'Evenings and weekends',
    jobBenefits: 'Paid sick leave and free meals',
    totalJobOpenings: 3,
  });
});

test('a flyer with every term fits on one page with a readable QR code', async () => {
  const terms = { extraPay: extraPaySchema.options, schedule: scheduleSchema.options, benefits: benefitSchema.options };
  const job = await publishTestJob(owner, { ...terms, title: 'W'.repeat(100), payMin: 1800, openingCount: 99 });
  expect(await fetchFlyer(environment, owner, job)).toMatchObject({
    pageCount: 1,
    qrText: expect.stringContaining(job.shortUrl),
  });
});

test('isTownConfirmed makes an unlisted town the city, until the location changes', async () => {
  const draft = await createTestDraft(owner, { location: 'Quillby Flats' });
  const saveDraft = (fields) => owner.api.put(`/jobs/${draft.id}`, fields);
  expect(draft.city).toBe('Denver');
  expect(await saveDraft({ isTownConfirmed: true })).toMatchObject({ city: 'Quillby Flats', region: 'CO' });
  expect(await saveDraft({ title: 'Server' })).toMatchObject({ city: 'Quillby Flats' });
  expect(await saveDraft({ location: 'Financial District' })).toMatchObject({ city: 'Denver', isTownConfirmed: false });

  await publishTestJob(owner, { location: 'Quillby Flats, TX', isTownConfirmed: true });
  expect((await owner.api.get('/locations/suggestions?text=quillby')).items).toMatchObject([
    { label: 'Quillby Flats, TX', city: 'Quillby Flats', region: 'TX', isTownConfirmed: true },
  ]);
});
