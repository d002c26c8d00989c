import { createTestCompany, createTestEmail } from '../support/factories';
import { extractCode, waitForMail } from '../support/wait';
import { expect, getButton, getField, getVisibleText, openApp, test } from './support/fixtures';
import { dropNextResponse } from './support/lost-response';

test('the owner changes a mistyped email, even when the response is lost', async ({ page, environment }) => {
  const owner = await createTestCompany(environment, { card: null });
  const email = createTestEmail();
  await dropNextResponse(page, environment, '/me/email/confirm');
  await openApp(page, owner, '/settings');
  await getButton(page, 'Change email').click();
  await getField(page, 'New email').fill(createTestEmail('mistyped'));
  await getField(page, 'Your password').fill(owner.password);
  // The padding keeps a long password clear of the button that reveals it.
  await expect(getField(page, 'Your password')).toHaveCSS('padding-right', '48px');
  await getButton(page, 'Send code').click();
  await expect(getVisibleText(page, 'We sent a code to mistyped')).toBeVisible();

  await getButton(page, 'Back').click();
  await getField(page, 'New email').fill(email);
  await getButton(page, 'Send code').click();
  await getField(page, 'Code').fill(extractCode(await waitForMail(environment, email)));
  await getButton(page, 'Confirm new email').click();
  await expect(page).toHaveURL('/settings');
  await expect(getVisibleText(page, email)).toBeVisible();
});

test('the code field is still there after the app restarts', async ({ page, environment }) => {
  const owner = await createTestCompany(environment, { card: null });
  const email = createTestEmail();
  await openApp(page, owner, '/change-email');
  await getField(page, 'New email').fill(email);
  await getField(page, 'Your password').fill(owner.password);
  await getButton(page, 'Send code').click();
  await expect(getField(page, 'Code')).toBeVisible();

  await page.reload();
  await expect(getField(page, 'Code')).toBeVisible();
  // The password is not stored, so a new code needs it again.
  await getButton(page, 'Send a new code').click();
  await expect(getField(page, 'New email')).toHaveValue(email);

  await page.goto('/settings');
  await getButton(page, 'Change email').click();
  await getField(page, 'Code').fill(extractCode(await waitForMail(environment, email)));
  await getButton(page, 'Confirm new email').click();
  await expect(page).toHaveURL('/settings');
  await expect(getVisibleText(page, email)).toBeVisible();
});
