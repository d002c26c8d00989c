import { formatDateTime } from '@hirebell/contracts/dates';

import { REJECTION_REASON } from '../../dev/boards/fake-boards';
import { TEST_CARD_NUMBERS } from '../fake-payment-gateway';
import { createTestApplicant } from '../support/applicant-factories';
import {
  disableBoardTimeout,
  findAd,
  listShownTitles,
  resetResponseModes,
  STANDARD_BOARD_IDS,
} from '../support/board-support';
import { createTestCompany, createTestDraft, publishTestJob, VALID_CARD } from '../support/factories';
import { createTestMember } from '../support/team-factories';
import { waitForIdleTasks, waitForMail } from '../support/wait';
import { expectNoAxeViolations } from './support/accessibility';
import {
  disconnectBackend,
  expect,
  getButton,
  getField,
  getVisibleText,
  openApp,
  test,
  waitForPersistedText,
} from './support/fixtures';
import { startInputCounter } from './support/input-counter';

test.afterEach(({ environment }) => {
  environment.clock.resumeTime();
  resetResponseModes(environment);
});

async function createLiveJob(environment, fields) {
  const owner = await createTestCompany(environment);
  const job = await publishTestJob(owner, fields);
  await waitForIdleTasks(environment);
  return { owner, job };
}

function getBoardRow(page, boardName) {
  return page.getByRole('group', { name: boardName, exact: true });
}

test('Acceptance check 6: an edited title updates, and each board goes from pending to live or failed', async ({
  page,
  environment,
}) => {
  await disableBoardTimeout(environment);
  const { owner, job } = await createLiveJob(environment);
  environment.boards.setResponseMode('alderway-jobs', 'hanging');
  environment.boards.setResponseMode('alderway-careers', 'rejecting');
  await openApp(page, owner, `/jobs/${job.id}`);

  await getButton(page, 'Edit').click();
  await getField(page, 'Job title').fill('Weekend Barista');
  await getButton(page, 'Save changes').click();
  await expect(page.getByRole('heading', { name: 'Weekend Barista' })).toBeVisible();

  await page.getByRole('button', { name: /^Live on \d+ of 126 boards/ }).click();
  await page.getByRole('searchbox', { name: 'Search boards' }).fill(' ALDER ');
  await expect(getBoardRow(page, 'Alderway Jobs')).toContainText('Pending');
  environment.boards.setResponseMode('alderway-jobs', 'ok');
  await expect(getBoardRow(page, 'Alderway Jobs')).toContainText('Live');
  expect(findAd(environment, 'alderway-jobs', job.id).title).toBe('Weekend Barista');
  await expect(page.getByRole('group')).toHaveCount(5);

  const rejectingRow = getBoardRow(page, 'Alderway Careers');
  for (const text of ['Failed', REJECTION_REASON, 'may still show your earlier text'])
    await expect(rejectingRow).toContainText(text);
  await expectNoAxeViolations(page);
  await page.getByRole('searchbox', { name: 'Search boards' }).clear();
  await expect(page.getByRole('group')).toHaveCount(1);
  await getButton(page, 'Retry Alderway Careers').click();
  await expect(rejectingRow).toContainText('We tried again, and it still failed');
  resetResponseModes(environment);
  await getButton(page, 'Retry Alderway Careers').click();
  await expect(page.getByRole('heading', { name: 'Live on 126 of 126 boards' })).toBeVisible();
  await expect(rejectingRow).toContainText('The retry worked');
});

test('Acceptance check 7: on day 30 the job is expired, its boards are removed and Repost is available', async ({
  page,
  environment,
}) => {
  const { owner, job } = await createLiveJob(environment);
  await openApp(page, owner, `/jobs/${job.id}`);
  const endTime = formatDateTime(job.expiresAt, 'America/Denver');
  await expect(getVisibleText(page, '30 days left')).toBeVisible();
  await expect(getVisibleText(page, `Ends ${endTime}`)).toBeVisible();
  await expect(getButton(page, 'Repost')).toBeHidden();
  await expectNoAxeViolations(page);

  await environment.advanceClock(720);
  await expect(getVisibleText(page, /^Expired$/)).toBeVisible();
  await expect(getVisibleText(page, `Ended ${endTime}`)).toBeVisible();
  await expect(getButton(page, 'Repost')).toBeEnabled();

  await getButton(page, 'Removed from 126 boards').click();
  await getButton(page, '126 boards All removed Show').click();
  await getBoardRow(page, 'Alderway Jobs').hover();
  await page.mouse.wheel(0, 4000);
  await expect(getBoardRow(page, 'Alderway Jobs')).not.toBeInViewport();
  await page.getByRole('searchbox', { name: 'Search boards' }).fill('jobs');
  await expect(getBoardRow(page, 'Alderway Jobs')).toBeInViewport();
  await expect(getBoardRow(page, 'Alderway Jobs')).toContainText('Removed');
  await waitForIdleTasks(environment);
  expect(listShownTitles(environment, STANDARD_BOARD_IDS, job.id)).toEqual([null, null, null]);
});

test('hiring again from the expiry email takes three taps', async ({ page, environment }) => {
  const { owner, job } = await createLiveJob(environment, { premiumBoardIds: ['apron-ladle'] });
  for (const sourceBoardId of ['apron-ladle', 'apron-ladle', 'flyer'])
    await createTestApplicant(environment, job, { sourceBoardId });
  await environment.advanceClock(720);
  const mail = await waitForMail(environment, owner.email, /has expired/);
  const inputCounts = await startInputCounter(page);
  await openApp(page, owner, /Repost this job: (\S+)/.exec(mail.text)[1]);

  await getButton(page, 'Repost').click();
  await expect(getVisibleText(page, 'Last time: 2 applicants, $7.50 each')).toBeVisible();
  await expect(getVisibleText(page, 'Last time: 3 applicants. Add the pay')).toBeVisible();
  await getButton(page, 'Publish').click();
  await page.getByRole('button', { name: /^Confirm.*\$64/ }).click();
  await expect(getVisibleText(page, 'Your job is live')).toBeVisible();
  expect(inputCounts).toEqual({ tapCount: 3, keyCount: 0 });

  await getButton(page, 'View job').click();
  await expect(getVisibleText(page, /^30 days left$/)).toBeVisible();
  await page.getByRole('button', { name: /^Previous round/ }).click();
  await expect(page.getByRole('button', { name: /^Next round/ })).toContainText('Live');
  await expect(page.getByRole('list', { name: 'Timeline' })).toContainText('Reposted');
  await expect(getButton(page, 'Current round')).toBeVisible();

  await page.getByRole('button', { name: /^Results/ }).click();
  await expect(page.getByRole('img', { name: /^Applicants per day/ })).toBeVisible();
  await expect(getVisibleText(page, /^2 applicants, \$7.50 each$/)).toBeVisible();
  await expect(page.getByRole('list', { name: 'Totals' })).toContainText('Per applicant$5.00');
  await expectNoAxeViolations(page);
});

test('the pay of a repost can be changed before it is published', async ({ page, environment }) => {
  const { owner, job } = await createLiveJob(environment, { payMin: 1800, payMax: null });
  await owner.api.post(`/jobs/${job.id}/close`);
  await openApp(page, owner, `/jobs/${job.id}`);

  await getButton(page, 'Repost').click();
  await getButton(page, /\$18 an hour.* Edit$/s).click();
  await getField(page, 'Minimum pay').fill('19.50');
  await getButton(page, 'Next').click();
  await expect(getButton(page, /\$19\.50 an hour.* Edit$/s)).toBeVisible();
  expect((await owner.api.get(`/jobs/${job.id}`)).payMin).toBe(1800);
});

test('the owner closes a job after a warning that there is no refund, and a member cannot', async ({
  page,
  environment,
}) => {
  const { owner, job } = await createLiveJob(environment);
  await openApp(page, await createTestMember(environment, owner), `/jobs/${job.id}`);
  await getButton(page, 'Actions').click();
  await expect(getButton(page, 'Get help with my listing')).toBeVisible();
  await expect(getButton(page, 'Close early')).toBeHidden();

  await openApp(page, owner, `/jobs/${job.id}`);
  await getButton(page, 'Actions').click();
  await getButton(page, 'Close early').click();
  await expect(getVisibleText(page, 'no refund')).toBeVisible();
  await getButton(page, 'Close job').click();
  await expect(page.getByRole('list', { name: 'Timeline' })).toContainText('Closed early');

  await waitForPersistedText(page, '"status":"closed"');
  await disconnectBackend(page);
  await page.reload();
  await expect(getButton(page, 'Removed from 126 boards')).toBeVisible();
  await expect(getButton(page, 'Connect to repost')).toBeDisabled();
});

test('a draft opens its editor, and a pending payment turns live without a reload', async ({ page, environment }) => {
  const owner = await createTestCompany(environment, { card: { ...VALID_CARD, number: TEST_CARD_NUMBERS.timeout } });
  const draft = await createTestDraft(owner);
  await openApp(page, owner, `/jobs/${draft.id}`);
  await expect(getField(page, 'Job title')).toHaveValue(draft.title);

  // A frozen clock holds back the reconciler.
  environment.clock.freezeTime();
  const job = await publishTestJob(owner, { premiumBoardIds: ['apron-ladle'] });
  await page.goto(`/jobs/${job.id}`);
  await expect(getVisibleText(page, 'Confirming payment')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Job details' })).toBeVisible();
  await environment.advanceClock(1);
  await expect(getVisibleText(page, '30 days left')).toBeVisible();
});
