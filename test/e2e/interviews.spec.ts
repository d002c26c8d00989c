import { createTestApplicant } from '../support/applicant-factories';
import { createTestCompany, publishDraft, publishTestJob, VALID_CARD } from '../support/factories';
import {
  bookTestInterview,
  createInterviewScenario,
  createStartTimes,
  inviteTestApplicants,
} from '../support/interview-factories';
import { waitForMail } from '../support/wait';
import { expectNoAxeViolations } from './support/accessibility';
import { chooseOption, getApplicantRow } from './support/applicant-actions';
import {
  disconnectBackend,
  expect,
  getButton,
  getField,
  getVisibleText,
  openApp,
  reconnectBackend,
  test,
  waitForPersistedText,
} from './support/fixtures';
import { chooseChip, startSelection } from './support/interview-actions';

test('an invitation and an agreed time wait offline, and outlast a restart', async ({ page, environment }) => {
  const { owner, job, applicants } = await createInterviewScenario(environment);
  await openApp(page, owner, `/jobs/${job.id}/applicants`);
  for (const text of ['Ben Cole', job.title, 'lastSubmittedAt']) await waitForPersistedText(page, text);
  await disconnectBackend(page);

  await startSelection(page);
  await getButton(page, 'Select all').click();
  await getButton(page, 'Interview').click();
  await page.getByRole('group', { name: 'Days' }).getByRole('checkbox').nth(2).click();
  await expect(getField(page, 'Where')).toHaveValue(job.location);
  await expectNoAxeViolations(page, { selector: '[role=dialog]' });
  await getButton(page, 'Invite 2 people').click();

  await getApplicantRow(page, 'Ana Ruiz').click();
  await page.getByRole('button', { name: 'Hasn’t booked yet' }).click();
  await getButton(page, 'Set a time you’ve agreed').click();
  await page.getByRole('radiogroup', { name: 'Day' }).getByRole('radio').nth(2).click();
  await chooseChip(page, 'Time', '1:15 PM');
  await getField(page, 'Where').fill('The back office');
  await getButton(page, 'Book this time').click();
  await expect(page.getByRole('button', { name: 'The back office' })).toBeVisible();

  await page.goto(`/jobs/${job.id}/applicants`);
  await expect(getApplicantRow(page, 'Ana Ruiz')).toContainText(/1:15\sPM P[SD]T/);
  await expect(page.getByRole('tab', { name: 'Interview 2' })).toBeVisible();
  await reconnectBackend(page);

  expect((await waitForMail(environment, applicants[0].email, /is booked/)).text).toMatch(
    /1:15 PM P[SD]T.*The back office/s,
  );
  expect((await waitForMail(environment, applicants[1].email)).text).toContain('pick a time');
});

test('rejecting, declining or deleting someone with a booking asks about it first', async ({ page, environment }) => {
  const { owner, applicants, startTimes } = await createInterviewScenario(environment);
  const [ana, ben] = applicants;
  await inviteTestApplicants(owner, applicants, startTimes);
  for (const [index, applicant] of applicants.entries())
    await bookTestInterview(environment, owner, applicant, startTimes[index]);

  await openApp(page, owner, `/applicants/${ana.id}`);
  await chooseOption(page, /^Stage/, 'Rejected');
  await getButton(page, 'Reject and cancel the interview').click();
  await waitForMail(environment, ana.email, /is canceled/);

  await page.goto(`/applicants/${ben.id}`);
  await chooseOption(page, /^Stage/, 'Rejected');
  await getButton(page, 'Reject but keep the interview').click();
  await expect
    .poll(() => owner.api.get(`/applicants/${ben.id}`))
    .toMatchObject({ stage: 'rejected', interview: { status: 'booked' } });

  await getButton(page, 'Message').click();
  await getButton(page, 'Decline kindly').click();
  await expect(getVisibleText(page, 'also cancels your interview with Ben Cole')).toBeVisible();
  await getButton(page, 'Back').click();

  await getButton(page, 'Delete applicant').click();
  await expect(page.getByRole('switch', { name: 'Email them a cancellation' })).toBeChecked();
  await getButton(page, 'Delete for good').click();
  await waitForMail(environment, ben.email, /is canceled/);
  expect((await owner.api.get('/interviews')).items).toEqual([]);
});

test('offline, a decline warns of a booking that only the list has', async ({ page, environment }) => {
  const { owner, job, applicants, startTimes } = await createInterviewScenario(environment);
  await inviteTestApplicants(owner, applicants, startTimes);
  await bookTestInterview(environment, owner, applicants[0], startTimes[0]);
  await openApp(page, owner, `/jobs/${job.id}/applicants`);
  for (const text of ['Ben Cole', job.title, 'lastSubmittedAt']) await waitForPersistedText(page, text);
  await disconnectBackend(page);

  await page.goto(`/applicants/${applicants[0].id}/conversation?jobId=${job.id}`);
  await getButton(page, 'Decline kindly').click();
  await expect(getVisibleText(page, 'also cancels your interview with Ana Ruiz')).toBeVisible();
});

test('the location, hours and length default to the last ones used, after a restart too', async ({
  page,
  environment,
}) => {
  const { owner, job } = await createInterviewScenario(environment);
  async function openInvitation(name) {
    await startSelection(page);
    await getVisibleText(page, name).click();
    await getButton(page, 'Interview').click();
  }
  await openApp(page, owner, `/jobs/${job.id}/applicants`);
  await openInvitation('Ana Ruiz');
  await page.getByRole('group', { name: 'Days' }).getByRole('checkbox').nth(2).click();
  await chooseChip(page, 'From', '1:30 PM');
  await chooseChip(page, 'Length', '20 min');
  await getField(page, 'Where').fill('12 Alder St');
  await getButton(page, 'Invite 1 person').click();
  await waitForPersistedText(page, 'last-interview-location');

  await page.reload();
  await openInvitation('Ben Cole');
  await expect(getField(page, 'Where')).toHaveValue('12 Alder St');
  await expect(page.getByRole('dialog').getByRole('radio', { checked: true })).toHaveText([/1:30/, /5:00/, '20 min']);

  await owner.api.put('/billing/card', VALID_CARD);
  await publishDraft(owner, job.id);
  await owner.api.post(`/jobs/${job.id}/close`);
  const repost = await owner.api.post(`/jobs/${job.id}/repost`);
  await createTestApplicant(environment, repost, { name: 'Cleo Park' });
  await page.goto(`/jobs/${repost.id}/applicants`);
  await openInvitation('Cleo Park');
  await expect(getField(page, 'Where')).toHaveValue('12 Alder St');
});

test('Text gives an invited walk-in the booking link', async ({ page, context, environment }) => {
  const owner = await createTestCompany(environment);
  const job = await publishTestJob(owner);
  const { id } = await owner.api.post(`/jobs/${job.id}/applicants`, { name: 'Luz Vega', phone: '303 555 0177' });
  await inviteTestApplicants(owner, [{ id, jobId: job.id }], createStartTimes(environment));
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);

  await openApp(page, owner, `/applicants/${id}`);
  await getButton(page, 'Text').click();

  const { bookingUrl } = await owner.api.get(`/applicants/${id}`);
  expect(bookingUrl).toContain('/applications/');
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toContain(`Pick a time here: ${bookingUrl}`);
});
