import { createTestApplicant } from '../support/applicant-factories';
import { createTestCompany, createTestDraft, publishTestJob, VALID_JOB_FIELDS } from '../support/factories';
import { applyOperatorCommand, runOperator } from '../support/operator';
import { extractCode, waitForMail } from '../support/wait';
import { expect, getButton, getField, getVisibleText, openApp, test } from './support/fixtures';

const SCAM_TEXT = `${VALID_JOB_FIELDS.description}\nTo apply, send your Social Security number.`;

test('the emailed link verifies the address after sign-in', async ({ page, environment }) => {
  const owner = await createTestCompany(environment, { trustLevel: 'unverified', card: null });
  await page.goto('/sign-up');
  await expect(getButton(page, 'Terms of service')).toBeVisible();
  await page.goto(/http\S+/.exec((await waitForMail(environment, owner.email)).text)[0]);
  await getField(page, 'Email').fill(owner.email);
  await getField(page, 'Password').fill(owner.password);
  await getButton(page, 'Sign in').click();
  await expect(getVisibleText(page, 'Email confirmed')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Jobs', exact: true })).toBeVisible();
  await expect(getButton(page, /^Confirm your email/)).toHaveCount(0);
  await page.goto('/settings');
  await expect(getButton(page, 'Privacy policy')).toBeVisible();
});

test('past the trial quota, checkout leads through verification and back', async ({ page, environment }) => {
  const owner = await createTestCompany(environment, { trustLevel: 'unverified' });
  const code = extractCode(await waitForMail(environment, owner.email));
  for (let index = 0; index < 3; index += 1) await publishTestJob(owner);
  await openApp(page, owner);
  await expect(getButton(page, /^Confirm your email/)).toBeVisible();
  await page.goto(`/jobs/${(await createTestDraft(owner)).id}/checkout`);
  await getButton(page, 'Confirm and publish for free').click();
  await expect(getVisibleText(page, 'The limit is 3 free posts a day')).toBeVisible();
  await getButton(page, 'Confirm your email').click();
  await getField(page, 'Code').fill(code);
  await getButton(page, 'Confirm email').click();
  await getButton(page, 'Confirm and publish for free').click();
  await expect(getVisibleText(page, 'Your job is live')).toBeVisible();
});

test('a refused checkout shows the phrase, and offers a review or an edit', async ({ page, environment }) => {
  const owner = await createTestCompany(environment);
  const draft = await createTestDraft(owner, { description: SCAM_TEXT });
  await openApp(page, owner, `/jobs/${draft.id}/checkout`);
  await getButton(page, 'Confirm and publish for free').click();
  await expect(page.getByRole('dialog')).toContainText('Social Security number');
  await expect(getButton(page, 'Ask support to review')).toBeVisible();
  await getButton(page.getByRole('dialog'), 'Edit').click();
  await expect(getField(page, 'Description')).toHaveValue(SCAM_TEXT);
});

test('a refused edit is reviewed and saved, and a removed job says why', async ({ page, environment }) => {
  const owner = await createTestCompany(environment);
  const job = await publishTestJob(owner);
  await openApp(page, owner, `/jobs/${job.id}/edit`);
  await getField(page, 'Description').fill(SCAM_TEXT);
  await getButton(page, 'Save changes').click();
  await getButton(page, 'Ask support to review').click();
  await getButton(page, 'Done').click();
  const { reviewId } = (await runOperator(environment, 'list-reviews')).find(({ jobId }) => jobId === job.id);
  await applyOperatorCommand(environment, 'approve-ad', reviewId);
  await getButton(page, 'Save changes').click();
  await expect(getVisibleText(page, 'Changes saved')).toBeVisible();

  const applicant = await createTestApplicant(environment, job);
  await applyOperatorCommand(environment, 'remove-job', job.id, '--reason', 'It uses another company’s name.');
  await expect(getVisibleText(page, 'It uses another company’s name.')).toBeVisible();
  await expect(getButton(page, /^Repost/)).toHaveCount(0);
  await page.goto(`/applicants/${applicant.id}/conversation`);
  await expect(getVisibleText(page, 'you can’t message its applicants')).toBeVisible();
  await expect(getField(page, 'Message')).toBeHidden();
  await expect(getVisibleText(page, 'No messages')).toBeVisible();
});

test('a suspended company’s conversation says why it has no composer', async ({ page, environment }) => {
  const owner = await createTestCompany(environment);
  const applicant = await createTestApplicant(environment, await publishTestJob(owner));
  await applyOperatorCommand(environment, 'suspend-company', owner.company.id);
  await openApp(page, owner, `/applicants/${applicant.id}/conversation`);
  await expect(getVisibleText(page, 'Your company is suspended')).toBeVisible();
  await expect(getField(page, 'Message')).toBeHidden();
});
