import { createTestApplicant, withdrawTestApplicant } from '../support/applicant-factories';
import { resetResponseModes } from '../support/board-support';
import { createTestCompany, publishTestJob } from '../support/factories';
import { createTestMember } from '../support/team-factories';
import { waitForIdleTasks } from '../support/wait';
import { expectNoAxeViolations } from './support/accessibility';
import { chooseOption, getApplicantRow } from './support/applicant-actions';
import { expect, getButton, getVisibleText, openApp, test } from './support/fixtures';

test.afterEach(({ environment }) => resetResponseModes(environment));

test('closing and telling the others are offered only once the openings are filled', async ({ page, environment }) => {
  const owner = await createTestCompany(environment);
  const job = await publishTestJob(owner, { openingCount: 2, payMin: 1800, payMax: 1800, extraPay: ['tips'] });
  for (const name of ['Ana Ruiz', 'Ben Ode', 'Cleo Park']) await createTestApplicant(environment, job, { name });
  const hiredSheet = page.getByRole('dialog', { name: 'You made a hire' });
  async function hireApplicant(name, expectedText) {
    await getApplicantRow(page, name).click();
    await chooseOption(page, /^Stage/, 'Hired');
    await expect(hiredSheet).toContainText(expectedText);
  }
  async function returnToJob() {
    await getButton(hiredSheet, 'Done').click();
    await getButton(page, 'Back').click();
  }

  await openApp(page, owner);
  await getButton(page, /^Live \$18 an hour .* Tips .*3 applicants 3 unread/).click();
  await hireApplicant('Ana Ruiz', '1 of 2 hired');
  await expect(hiredSheet).not.toContainText(/Close the job|Tell the others/);
  await returnToJob();
  await expect(getButton(page, '1 of 2 hired Ana Ruiz')).toBeVisible();
  await expect(getButton(page, /Close the job|Tell the others/)).toHaveCount(0);

  await hireApplicant('Ben Ode', /2 of 2 hired.*Close the job.*Tell the others/);
  await returnToJob();
  await getButton(page, 'Close the job').click();
  await getButton(page, 'Close job').click();
  await expect(getButton(page, 'Repost')).toBeVisible();
  await getButton(page, 'Tell the others').click();
  await getButton(page, 'Review').click();
  await withdrawTestApplicant(environment, owner, await createTestApplicant(environment, job));
  await getButton(page, 'Send to 1 applicant').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(getButton(page, 'Tell the others')).toBeHidden();
});

test('two jobs with one title are told apart by their location', async ({ page, environment }) => {
  const owner = await createTestCompany(environment);
  await publishTestJob(owner);
  await createTestApplicant(environment, await publishTestJob(owner, { location: 'Boulder, CO' }), {
    name: 'Ana Ruiz',
  });
  await environment.advanceClock(72);
  await openApp(page, owner);
  await expect(getVisibleText(page, 'Morning Barista (Denver) · See the check-up')).toBeVisible();
  await getButton(page, /Boulder, CO/).click();
  for (const target of [
    getButton(page, 'View applicants'),
    getApplicantRow(page, 'Ana Ruiz'),
    getButton(page, 'Message'),
  ]) {
    await target.click();
    await expect(getVisibleText(page, 'Morning Barista (Boulder)')).toBeVisible();
  }
});

test('a closed job shows its hire, cost, receipt and unconfirmed removal', async ({ page, environment }) => {
  const owner = await createTestCompany(environment);
  const job = await publishTestJob(owner, { premiumBoardIds: ['apron-ladle'] });
  const hire = await createTestApplicant(environment, job, { name: 'Ana Ruiz', sourceBoardId: 'apron-ladle' });
  await createTestApplicant(environment, job);
  await owner.api.patch(`/applicants/${hire.id}`, { stage: 'hired' });
  await waitForIdleTasks(environment);
  environment.boards.setResponseMode('alderway-jobs', 'unreachable');
  await owner.api.post(`/jobs/${job.id}/close`);

  await openApp(page, owner, '/?tab=closed');
  await getButton(page, 'Receipt').click();
  await expect(getVisibleText(page, 'Total paid')).toBeVisible();
  await getButton(page, 'Back').click();
  await expectNoAxeViolations(page);
  await getButton(page, /^Closed .* Cost \$15\.00 .* Ana Ruiz 1 hired · 2 applicants$/).click();
  await getButton(page, /^Removed from 126 of 127 boards/).click();
  await expect(page.getByRole('group', { name: 'Alderway Jobs' })).toContainText('It may still show your ad');
  await getButton(page, 'Back').click();
  await getButton(page, /^Results/).click();
  const totals = page.getByRole('list', { name: 'Totals' }).getByRole('listitem');
  await expect(totals).toHaveText(['Applicants2', 'Interview1', 'Hire1', 'Cost per hire$15.00']);
  await expect(getVisibleText(page, 'Where your hire came from').locator('..')).toContainText('Apron & Ladle');

  await openApp(page, await createTestMember(environment, owner), '/?tab=closed');
  await expect(getButton(page, 'Repost')).toBeVisible();
  await expect(getButton(page, 'Receipt')).toBeHidden();
  await getButton(page, 'Repost').click();
  await expect(getButton(page, 'Ask the owner to publish')).toBeVisible();
});

test('Results attributes a lack of applicants to the boards’ delay only on the first day', async ({
  page,
  environment,
}) => {
  const owner = await createTestCompany(environment);
  const job = await publishTestJob(owner, { title: 'Journeyman Plumber' });
  await openApp(page, owner, `/jobs/${job.id}/results`);
  await expect(getVisibleText(page, /^Boards can take up to a day\. Text the link to your crew/)).toBeVisible();
  await environment.advanceClock(25);
  await expect(getVisibleText(page, /^Text the link to your crew/)).toBeVisible();
});
