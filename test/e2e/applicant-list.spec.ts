import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import { sendBoardApplicant } from '../../dev/applicants/board-applicants';
import { createPdf } from '../support/document-fixtures';
import { createTestCompany, publishTestJob } from '../support/factories';
import { insertSyntheticApplicants } from '../support/synthetic-applicants';
import { createTestMember } from '../support/team-factories';
import { waitForMail, waitUntil } from '../support/wait';
import { expectNoAxeViolations } from './support/accessibility';
import {
  chooseFilters,
  chooseOption,
  createJobWithApplicants,
  expectListedNames,
  getApplicantRow,
} from './support/applicant-actions';
import { disconnectBackend, expect, getButton, getField, getVisibleText, openApp, test } from './support/fixtures';

test('Acceptance check 8: a gateway applicant causes a push and appears as unread', async ({ page, environment }) => {
  const owner = await createTestCompany(environment);
  await owner.api.put('/me/push-token', { token: `token-${owner.user.id}`, platform: 'ios' });
  const job = await publishTestJob(owner);
  await openApp(page, owner, `/jobs/${job.id}/applicants`);
  await expect(getVisibleText(page, 'No applicants yet – boards can take up to a day')).toBeVisible();

  const { body } = await sendBoardApplicant(environment, { jobId: job.id, name: 'Rosa Vega' });
  const push = await waitUntil(
    () => environment.pushService.sentPushes.find(({ payload }) => payload.applicantId === body.id),
    {
      timeoutMs: 60_000,
    },
  );
  expect(push).toMatchObject({
    userId: owner.user.id,
    payload: { type: 'new_applicant', body: expect.stringContaining('Rosa Vega') },
  });
  await expect(getApplicantRow(page, 'Rosa Vega')).toHaveAccessibleName(/, unread,/);

  await getApplicantRow(page, 'Rosa Vega').click();
  await expect(getVisibleText(page, 'No résumé')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getApplicantRow(page, 'Rosa Vega')).toHaveAccessibleName(/^Rosa Vega, New,/);
  await expect.poll(() => owner.api.get('/me/unread-counts')).toMatchObject({ unreadApplicantCount: 0 });
});

test('Acceptance check 9: rating ≥ 4 sorted by newest shows only matches, in date order', async ({
  page,
  environment,
}) => {
  const starsByName = { Ada: [5, 5], Ben: [4, 3], Cleo: [5, 3], Dev: [], Esme: [2], Finn: [4, 5] };
  const { owner, applicants, listPath } = await createJobWithApplicants(
    environment,
    Object.keys(starsByName).map((name) => ({ name })),
  );
  const raters = [owner, await createTestMember(environment, owner)];
  for (const { id, name } of applicants)
    await Promise.all(
      starsByName[name].map((stars, index) => raters[index].api.put(`/applicants/${id}/rating`, { stars })),
    );
  await openApp(page, owner, listPath);

  await chooseFilters(page, '4+ stars', 'Newest');
  await expectListedNames(page, ['Finn', 'Cleo', 'Ada']);

  await page.reload();
  await expectListedNames(page, ['Finn', 'Cleo', 'Ada']);
  await chooseFilters(page, 'Top rated');
  await expectListedNames(page, ['Ada', 'Finn', 'Cleo']);
  await expectNoAxeViolations(page);
});

for (const connection of ['online', 'offline']) {
  test(`search, filters and sorting work ${connection}`, async ({ page, environment }) => {
    const { owner, applicants, listPath } = await createJobWithApplicants(environment, [
      { name: 'Nguyễn Thị An', coverLetter: 'Hello' },
      { name: 'Ben Ito', sourceBoardId: 'flyer' },
      { name: 'Cleo Park' },
    ]);
    await owner.api.patch(`/applicants/${applicants[2].id}`, { stage: 'interview' });
    await owner.api.put(`/applicants/${applicants[2].id}/read`);
    await openApp(page, owner, listPath);
    await expectListedNames(page, ['Cleo Park', 'Ben Ito', 'Nguyễn Thị An']);
    await expect(page.getByRole('tab', { name: 'New 2' })).toBeVisible();
    if (connection === 'offline') await disconnectBackend(page);

    await page.getByRole('searchbox').fill('nguyen');
    await expectListedNames(page, ['Nguyễn Thị An']);
    await page.getByRole('tab', { name: 'Interview 1' }).click();
    await expect(getVisibleText(page, 'No matches')).toBeVisible();
    await getButton(page, 'Clear filters').click();
    await chooseFilters(page, 'Name');
    await expectListedNames(page, ['Ben Ito', 'Cleo Park', 'Nguyễn Thị An']);

    await chooseFilters(page, 'Unread (2)');
    await expectListedNames(page, ['Ben Ito', 'Nguyễn Thị An']);
    await chooseFilters(page, 'Flyer');
    await expectListedNames(page, ['Ben Ito']);
    await chooseFilters(page, 'Any source', 'Cover letter');
    await expectListedNames(page, ['Nguyễn Thị An']);
    await getButton(page, 'Reset filters').click();
    await expectListedNames(page, ['Cleo Park', 'Ben Ito', 'Nguyễn Thị An']);
  });
}

test('an empty stage has its own empty state, which leads to all applicants', async ({ page, environment }) => {
  const { owner, listPath } = await createJobWithApplicants(environment, [{ name: 'Ada' }]);
  await openApp(page, owner, listPath);
  await page.getByRole('tab', { name: 'Interview 0' }).click();
  await expect(page.getByRole('heading', { name: 'No one to interview' })).toBeVisible();
  await getButton(page, 'Show everyone').click();
  await expectListedNames(page, ['Ada']);
});

test('the selected stage tab scrolls into view', async ({ page, environment }) => {
  const { owner, listPath } = await createJobWithApplicants(environment, [{ name: 'Ada' }]);
  await openApp(page, owner, `${listPath}?stage=hired`);
  await expect(page.getByRole('tab', { name: 'Hired 0' })).toBeInViewport({ ratio: 0.99 });
  await getButton(page, 'Show everyone').click();
  await expect(page.getByRole('tab', { name: 'All 1' })).toBeInViewport({ ratio: 0.99 });
});

test('the list of a missing job has no controls, and keeps its error during a refetch', async ({
  page,
  environment,
}) => {
  const listPath = `/jobs/${randomUUID()}/applicants`;
  await openApp(page, await createTestCompany(environment, { card: null }), listPath);
  await expect(page.getByRole('heading', { name: 'Not available' })).toBeVisible();
  await expect(page.getByRole('searchbox').or(page.getByRole('tab')).or(page.getByRole('checkbox'))).toHaveCount(0);
  await expect(getButton(page, 'More actions')).toBeHidden();

  // The intercepted request stays pending.
  await new Promise((resolve) => void page.route(`**${listPath}?*`, resolve));
  await expect(page.getByRole('heading', { name: 'Not available' })).toBeVisible({ timeout: 1000 });
});

test('a refused stage change names the applicant', async ({ page, environment }) => {
  const { owner, applicants, listPath } = await createJobWithApplicants(environment, [{ name: 'Ada Lind' }]);
  await openApp(page, owner, `/applicants/${applicants[0].id}`);
  await page.route(`**${listPath}`, (route) => route.continue({ postData: '{}' }));
  await chooseOption(page, /^Stage/, 'Interview');
  await page.getByRole('button', { name: '1 change couldn’t be saved' }).click();
  await expect(page.getByRole('dialog', { name: 'Not saved' })).toContainText('Move Ada Lind to Interview');
});

test('selected applicants change stage together and can be messaged', async ({ page, environment }) => {
  const { owner, applicants, listPath } = await createJobWithApplicants(environment, [
    { name: 'Ada' },
    { name: 'Ben' },
    { name: 'Cleo' },
  ]);
  await openApp(page, owner, listPath);

  await getApplicantRow(page, 'Ada').hover();
  await page.mouse.down();
  await expect(page.getByRole('heading', { name: '1 selected' })).toBeVisible();
  await page.mouse.up();
  await page.getByRole('checkbox', { name: 'Ben,' }).click();
  await chooseOption(page, 'Change stage', 'Interview');
  await page.getByRole('tab', { name: 'Interview 2' }).click();
  await expectListedNames(page, ['Ben', 'Ada']);
  await expect.poll(() => owner.api.get(`${listPath}/counts`)).toMatchObject({ stages: { new: 1, interview: 2 } });

  await getButton(page, 'More actions').click();
  await page.getByRole('button', { name: 'Select applicants' }).click();
  await getButton(page, 'Select all').click();
  await getButton(page, 'Message').click();
  await getField(page, 'Message').fill('Can you come in on Friday?');
  await getButton(page, 'Review').click();
  await getButton(page, 'Send to 2 applicants').click();
  for (const { email } of applicants.slice(0, 2))
    expect((await waitForMail(environment, email)).text).toContain('on Friday?');
  await expect(page.getByRole('heading', { name: 'Applicants' })).toBeVisible();
});

test('a walk-in is added with a résumé, listed and exported', async ({ page, environment }) => {
  const owner = await createTestCompany(environment);
  await openApp(page, owner, `/jobs/${(await publishTestJob(owner)).id}/applicants`);
  await getButton(page, 'More actions').click();
  await page.getByRole('button', { name: 'Add a walk-in' }).click();

  await getField(page, 'Name').fill('李娜');
  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), getButton(page, 'Choose a file').click()]);
  await fileChooser.setFiles({
    name: 'cv.pdf',
    mimeType: 'application/pdf',
    buffer: await createPdf((pdf) => pdf.text('Pastry chef')),
  });
  await expect(getButton(page, 'Remove résumé')).toBeVisible();
  await getButton(page, 'Add applicant').click();
  await expect(getVisibleText(page, 'Enter a phone number or an email.')).toBeVisible();
  await getButton(page, 'Back').click();
  await getButton(page, 'Keep editing').click();
  await getField(page, 'Email').fill('li.na@example.com');
  await getButton(page, 'Add applicant').click();
  await expect(page.locator('iframe').contentFrame().locator('body')).toContainText('Pastry chef');

  await getButton(page, 'Back').click();
  await expect(getApplicantRow(page, '李娜')).toContainText('Walk-in');
  await getButton(page, 'More actions').click();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', { name: 'Export all as CSV' }).click(),
  ]);
  expect(download.suggestedFilename()).toBe('Morning Barista applicants.csv');
  expect(await readFile(await download.path(), 'utf8')).toMatch(/^\ufeffName,.*\r\n李娜,li\.na@example\.com,/);
});

test('a long list loads pages as it scrolls and keeps few rows mounted', async ({ page, environment }) => {
  const { owner, job, listPath } = await createJobWithApplicants(environment, [{ name: 'Zzyzx Last' }]);
  await insertSyntheticApplicants(environment.server.context.database, {
    companyId: job.companyId,
    jobId: job.id,
    memberIds: [owner.user.id],
    count: 229,
    seed: 1,
  });
  await openApp(page, owner, `${listPath}?sort=name`);

  await page.getByRole('link').first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 6000);
    await expect(getApplicantRow(page, 'Zzyzx Last')).toBeInViewport({ timeout: 500 });
  }).toPass();
  expect(await page.getByRole('link').count()).toBeLessThan(50);

  await getButton(page, 'More actions').click();
  await page.getByRole('button', { name: 'Select applicants' }).click();
  await getButton(page, 'Select all').click();
  await expect(page.getByRole('heading', { name: '230 selected' })).toBeVisible();

  await page.getByRole('tab', { name: /^New/ }).click();
  await expect(getVisibleText(page, 'Name A–Z')).toBeInViewport();
});
