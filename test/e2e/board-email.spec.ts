import { createTestCompany, createTestDraft } from '../support/factories';
import { extractCode, waitForMail } from '../support/wait';
import { expect, getButton, getVisibleText, openApp, test } from './support/fixtures';

test('a board that requires the owner’s email says so, and waits until it is confirmed', async ({
  page,
  environment,
}) => {
  const owner = await createTestCompany(environment, { trustLevel: 'unverified' });
  const code = extractCode(await waitForMail(environment, owner.email, /Confirm your email/));
  const draft = await createTestDraft(owner);
  await openApp(page, owner, `/jobs/${draft.id}/boards`);
  await expect(getVisibleText(page, /Wanderquill gets the owner’s email, once confirmed/)).toBeVisible();

  await getButton(page, 'Publish').click();
  await getButton(page, /^Confirm and/).click();
  await getVisibleText(page, 'Wanderquill is waiting for you to confirm your email.').waitFor();
  await getVisibleText(page, 'Wanderquill is waiting for you to confirm your email.').click();
  const boardRow = page.getByRole('group', { name: 'Wanderquill' });
  await expect(boardRow).toContainText('Waiting for the owner to confirm their email address');

  await getButton(boardRow, 'Confirm email').click();
  await expect(page).toHaveURL(/verify-email/);
  await owner.api.post('/me/email/confirm', { code });
  await page.goto(`/jobs/${draft.id}/distribution`);
  await page.getByLabel('Search boards').fill('wanderquill');
  await expect(boardRow).toContainText('Picked up by the board. It gets the owner’s email address');
});
