import { afterAll, beforeEach, describe, expect, test } from 'vitest';

import { createTestCompany, createTestEmail, publishTestJob } from '../../support/factories';
import { createStartTimes, inviteTestApplicants } from '../../support/interview-factories';
import { extractApplicationUrl, fetchPage, submitApplyForm } from '../../support/public-pages';
import { startTestEnvironment } from '../../support/test-environment';
import { waitForIdleTasks, waitForMail } from '../../support/wait';

const environment = await startTestEnvironment({ dependencies: { boardCatalog: new Map() } });
afterAll(() => environment.stop());
let owner, job, applicant, url;

const submitApplication = (fields) => submitApplyForm(job.publicUrl, { email: applicant.email, ...fields });
const postForm = (formName, fields, pageUrl = url) =>
  submitApplyForm(`${pageUrl}/${formName}`, { ...fields, unused: '' });
const postBooking = (startTime) => postForm('interview', { startTime });
const getApplicant = () => owner.api.get(`/applicants/${applicant.id}`);

async function getLatestMail() {
  await waitForIdleTasks(environment);
  return waitForMail(environment, applicant.email);
}

/** Presses the page's button for the other person whose name starts with `firstName`. */
async function switchPerson(firstName, pageUrl = url) {
  const { html } = await fetchPage(pageUrl);
  const [, submissionId] = new RegExp(`name="submissionId" value="(\\d+)">[^<]*${firstName}`).exec(html);
  return fetchPage(`${pageUrl}/person`, { method: 'POST', body: new URLSearchParams({ submissionId }) });
}

beforeEach(async () => {
  owner = await createTestCompany(environment);
  job = await publishTestJob(owner);
  applicant = { email: createTestEmail(), jobId: job.id };
  await submitApplication({ name: 'Ana Ruiz', phone: '303 555 0100' });
  [{ id: applicant.id }] = (await owner.api.get(`/jobs/${job.id}/applicants`)).items;
  url = extractApplicationUrl(await getLatestMail());
});

describe('an unverified application under another first name', () => {
  test('replaces the record and keeps the link, whose holder can switch back', async () => {
    await postForm('resume', { file: new File(['Barista'], 'ana.txt') });
    await submitApplication({ name: 'Luis Ruiz', phone: '303 555 0199' });
    expect(await getApplicant()).toMatchObject({ name: 'Luis Ruiz', resumeFileUrl: null });

    await switchPerson('Ana');
    const { name, phone, resumeFileUrl, earlierSubmissions } = await getApplicant();
    expect({ name, phone }).toEqual({ name: 'Ana Ruiz', phone: '+13035550100' });
    expect(await (await fetch(resumeFileUrl)).text()).toBe('Barista');
    expect(earlierSubmissions.map((submission) => submission.name)).toEqual(['Luis Ruiz', 'Ana Ruiz']);
  });

  test.each([
    ['an invitation', () => undefined],
    ['a booking', (startTime) => postBooking(startTime)],
  ])('is kept once beside a record with %s, which it leaves unchanged', async (_name, prepareInterview) => {
    const startTimes = createStartTimes(environment);
    await inviteTestApplicants(owner, [applicant], startTimes);
    await prepareInterview(startTimes[0]);
    await owner.api.put(`/applicants/${applicant.id}/read`);
    const { name, phone, interview, bookingUrl } = await getApplicant();

    for (let index = 0; index < 2; index += 1) await submitApplication({ name: 'Luis Ruiz', phone: '303 555 0199' });
    expect(await getApplicant()).toMatchObject({
      ...{ name, phone, interview, bookingUrl },
      unread: true,
      earlierSubmissions: [{ name: 'Luis Ruiz', phone: '+13035550199' }],
    });
    expect(extractApplicationUrl(await getLatestMail())).toBe(url);
    expect((await fetchPage(bookingUrl)).html).not.toContain('Luis');
    expect((await postForm('person', { submissionId: '1' }, bookingUrl)).status).toBe(404);
  });

  test('is not offered on the page when it is possible spam', async () => {
    await submitApplication({ name: 'Luis Ruiz', homepage: 'https://example.com' });
    expect((await fetchPage(url)).html).not.toContain('Luis');
  });
});

describe('a switch of person on the page', () => {
  test('ends the link, and the second person inherits no certificate or withdrawal', async () => {
    await postForm('certificate', { file: new File(['card'], 'ana-card.txt') });
    await postForm('withdrawal');
    await submitApplication({ name: 'Luis Ruiz' });
    expect(await getApplicant()).toMatchObject({ name: 'Ana Ruiz', withdrawnAt: expect.any(String) });

    const { location } = await switchPerson('Luis', extractApplicationUrl(await getLatestMail()));
    const newUrl = extractApplicationUrl(await getLatestMail());
    expect((await fetchPage(url)).status).toBe(404);
    expect(location).toBe(`${newUrl}?saved=person`);
    const { html } = await fetchPage(newUrl);
    expect(html).toContain('Luis Ruiz');
    expect(html).not.toContain('ana-card');
    expect(await getApplicant()).toMatchObject({
      withdrawnAt: null,
      candidateChanges: [{ isSuperseded: true }, { isSuperseded: true }],
    });
  });

  test('cancels the booking, and clears the kept mark', async () => {
    const startTimes = createStartTimes(environment);
    await inviteTestApplicants(owner, [applicant], startTimes);
    await postBooking(startTimes[0]);
    await owner.api.put(`/applicants/${applicant.id}/shortlist`);
    await submitApplication({ name: 'Luis Ruiz' });
    await switchPerson('Luis');

    expect(await getApplicant()).toMatchObject({ name: 'Luis Ruiz', interview: null, shortlistedAt: null });
    expect((await owner.api.get('/interviews')).items).toEqual([]);
    expect((await waitForMail(environment, owner.email, /canceled/)).subject).toBe('Interview canceled: Ana Ruiz');
    await waitForMail(environment, applicant.email, /is canceled/);
    await inviteTestApplicants(owner, [applicant], startTimes);
    expect((await getApplicant()).interview.status).toBe('invited');
  });
});
