import { createTestApplicant } from '../support/applicant-factories';
import { advanceClockAndWait, listReceipts } from '../support/billing-environment';
import { findAd } from '../support/board-support';
import { createTestCompany, publishTestJob } from '../support/factories';
import { waitForMail } from '../support/wait';
import { expectNoAxeViolations } from './support/accessibility';
import { createJobWithApplicants } from './support/applicant-actions';
import {
  disconnectBackend,
  expect,
  getButton,
  getField,
  getVisibleText,
  openApp,
  reconnectBackend,
  test,
} from './support/fixtures';
import { waitForQueuedText, waitForServerJob } from './support/job-editor';

test('a failing ad goes from its day-3 alert to a replacement with pay', async ({ page, environment }) => {
  const owner = await createTestCompany(environment);
  const job = await publishTestJob(owner);
  await advanceClockAndWait(environment, 72);
  await openApp(page, owner);

  await getButton(page, /^No applicants after 3 days/).click();
  await expect(getVisibleText(page, 'Your ad doesn’t say what the job pays.')).toBeVisible();
  await expectNoAxeViolations(page);
  await getButton(page, 'Add the pay').click();
  await getField(page, 'What does the job pay?').fill('$19 an hour');
  await getButton(page, 'Add to my ad').click();
  await waitForServerJob(owner, job.id, { description: `Pay: $19 an hour\n\n${job.description}` });

  await expect(getVisibleText(page, 'Pay is locked on a live ad.')).toBeVisible();
  await getButton(page, 'Replace this ad').click();
  await expect(page.getByRole('dialog')).toContainText('Free – trial');
  await getButton(page, 'Edit a copy').click();
  await getField(page, 'Minimum pay').fill('19');
  await getButton(page, 'Next').click();
  await getButton(page, 'Publish').click();
  await expect(getVisibleText(page, 'This replaces your earlier ad')).toBeVisible();
  expect((await owner.api.get(`/jobs/${job.id}`)).status).toBe('live');
  await getButton(page, /^Confirm and publish/).click();

  await getButton(page, 'View job').click();
  await expect(getButton(page, /^Previous round/)).toContainText('Closed');
  const { repostedAsJobId } = await owner.api.get(`/jobs/${job.id}`);
  await waitForServerJob(owner, repostedAsJobId, { status: 'live', payMin: 1900 });
  expect((await fetch(job.shortUrl)).url).toContain(repostedAsJobId);
});

test('a repost scheduled from the reminder runs at expiry with exactly one receipt', async ({ page, environment }) => {
  const owner = await createTestCompany(environment);
  const job = await publishTestJob(owner, { payMin: 1900 });
  const applicant = await createTestApplicant(environment, job, { name: 'Ana Silva' });
  await owner.api.put(`/applicants/${applicant.id}/shortlist`);
  await advanceClockAndWait(environment, 600);
  const reminder = await waitForMail(environment, owner.email, /5 days left/);
  await openApp(page, owner, /Repost when it ends: (\S+)/.exec(reminder.text)[1]);

  for (const name of [/^Ask people you liked first Ana Silva/, 'Review', 'Send to 1 applicant'])
    await getButton(page, name).click();
  expect((await waitForMail(environment, applicant.email)).text).toContain('Are you still interested?');
  await getButton(page, 'Confirm $49.00 repost').click();
  await getButton(page, /^Repost scheduled/).click();
  await getButton(page, 'Cancel the repost').click();
  await getButton(page, /^Repost when it ends/).click();
  await getButton(page, 'Confirm $49.00 repost').click();
  await expect(getButton(page, /^Repost scheduled/)).toContainText('$49.00');

  await Promise.all([environment.advanceClock(120), environment.advanceClock(0)]);
  await getButton(page, 'Current round').click();
  await expect(getVisibleText(page, /^30 days left$/)).toBeVisible();
  await expect(getButton(page, /^Repost when it ends/)).toBeVisible();
  await advanceClockAndWait(environment, 1);
  expect(await listReceipts(owner)).toMatchObject([{ total: 4900 }, { total: 0, jobId: job.id }]);
  expect(environment.paymentGateway.listCharges(owner.company.id)).toHaveLength(1);
});

test('an alert on Results retries a board, prefills a support request, and can be dismissed', async ({
  page,
  environment,
}) => {
  const owner = await createTestCompany(environment);
  environment.boards.setResponseMode('alderway-jobs', 'rejecting');
  const job = await publishTestJob(owner, { title: 'Plumber', payMin: 3200 });
  await advanceClockAndWait(environment, 8 * 24);
  environment.boards.setResponseMode('alderway-jobs', 'ok');
  await openApp(page, owner, `/jobs/${job.id}/applicants`);
  await expect(getVisibleText(page, 'supply house')).toBeVisible();
  await expect(getVisibleText(page, 'up to a day')).toBeHidden();

  await page.goto(`/jobs/${job.id}/results`);
  await getButton(page, 'Retry that board').click();
  await expect.poll(() => findAd(environment, 'alderway-jobs', job.id)?.title).toBe('Plumber');
  await getButton(page, 'Get help with my listing').click();
  await expect(getField(page, 'How can we help?')).toHaveValue(/^My Plumber ad has no applicants after 8 days/);
  await page.goBack();
  await getButton(page, 'Hide this check-up').click();
  await expect.poll(() => owner.api.get(`/jobs/${job.id}/performance-alert`)).toEqual({ alert: null });
  await expect(getVisibleText(page, 'Check-up')).toBeHidden();
});

test('applicants shortlisted offline or while declining can be messaged from a repost', async ({
  page,
  environment,
}) => {
  const owner = await createTestCompany(environment);
  const job = await publishTestJob(owner);
  const ana = await createTestApplicant(environment, job, { name: 'Ana Silva' });
  const ben = await createTestApplicant(environment, job, { name: 'Ben Ortiz' });
  await owner.api.post(`/jobs/${job.id}/close`);
  await openApp(page, owner, `/applicants/${ana.id}`);

  const shortlistSwitch = page.getByRole('switch', { name: 'Keep for next time' });
  await expect(shortlistSwitch).not.toBeChecked();
  await disconnectBackend(page);
  await shortlistSwitch.click();
  await expect(shortlistSwitch).toBeChecked();
  await waitForQueuedText(page, 'applicant.shortlist');
  await reconnectBackend(page);

  await page.goto(`/applicants/${ben.id}/conversation`);
  await getButton(page, 'Decline kindly').click();
  await page.getByRole('checkbox', { name: 'Keep for next time' }).click();
  await getButton(page, 'Send').click();
  await expect.poll(async () => (await owner.api.get('/past-applicants?title=Barista')).items).toHaveLength(2);
  await waitForMail(environment, ben.email);

  await page.goto(`/jobs/${job.id}`);
  await getButton(page, 'Repost').click();
  for (const { name } of [ana, ben]) await expect(getButton(page, new RegExp(name))).toContainText('Kept');
  await getButton(page, /^Ask them first/).click();
  await getButton(page, 'Review').click();
  await getButton(page, 'Send to 2 applicants').click();
  expect((await waitForMail(environment, ana.email)).text).toMatch(/^Hi Ana,[^]*Are you still interested\?/);
  expect(await listReceipts(owner)).toHaveLength(1);
});

test('the review of a bulk decline shortlists one of its recipients', async ({ page, environment }) => {
  const { owner, listPath } = await createJobWithApplicants(environment, [
    { name: 'Ana Silva' },
    { name: 'Ben Ortiz' },
  ]);
  await openApp(page, owner, listPath);
  for (const name of ['More actions', /^Tell the others/, 'Review']) await getButton(page, name).click();
  await page.getByRole('group', { name: 'Ben Ortiz' }).getByRole('checkbox', { name: 'Keep' }).click();
  await getButton(page, 'Send to 2 applicants').click();
  await expect
    .poll(async () => (await owner.api.get(`${listPath}?sort=name`)).items)
    .toMatchObject([
      { stage: 'rejected', shortlistedAt: null },
      { stage: 'rejected', shortlistedAt: expect.any(String) },
    ]);
});

test('the unread digest’s link unsubscribes, and subscribes again', async ({ page, environment }) => {
  const { owner } = await createJobWithApplicants(environment, [{ name: 'Ana Silva' }]);
  await advanceClockAndWait(environment, 24);
  const digest = await waitForMail(environment, owner.email, /waiting for you/);
  await page.goto(/Unsubscribe: (\S+)/.exec(digest.text)[1]);
  await getButton(page, 'Unsubscribe').click();
  await getButton(page, 'Turn these emails back on').click();
  await expect(page.getByRole('heading')).toHaveText('These emails are back on');
});
