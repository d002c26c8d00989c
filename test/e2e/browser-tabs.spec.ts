import { createTestCompany } from '../support/factories';
import { submitSignIn } from './support/account-actions';
import {
  disconnectBackend,
  expect,
  getButton,
  getVisibleText,
  openApp,
  reconnectBackend,
  test,
} from './support/fixtures';

test('a tab follows a sign-out and another user’s sign-in in a second tab', async ({ page, context, environment }) => {
  const firstOwner = await createTestCompany(environment, { card: null });
  const secondOwner = await createTestCompany(environment, { card: null, name: 'Juniper Bikes' });
  await openApp(page, firstOwner, '/settings');
  await expect(getVisibleText(page, firstOwner.email)).toBeVisible();
  // Without a connection, no 401 tells this tab about the sign-out.
  await disconnectBackend(page);

  const secondTab = await context.newPage();
  await secondTab.goto('/settings');
  await getButton(secondTab, 'Sign out').click();
  await getButton(secondTab.getByRole('dialog'), 'Sign out').click();
  await submitSignIn(secondTab, secondOwner);

  await expect(getVisibleText(page, 'Juniper Bikes')).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(firstOwner.user.id);
});

test('a tab sends the writes that a closed tab left in the queue, after its own', async ({
  page,
  context,
  environment,
}) => {
  const owner = await createTestCompany(environment, { card: null });
  await openApp(page, owner, '/settings');
  await disconnectBackend(context);
  await expect(getVisibleText(page, 'Offline')).toBeVisible();
  await page.getByRole('switch', { name: 'New applicant' }).click();

  const secondTab = await context.newPage();
  await secondTab.goto('/settings');
  await expect(getVisibleText(secondTab, 'Offline')).toBeVisible();
  await secondTab.getByRole('switch', { name: 'New applicant' }).click();
  await secondTab.getByRole('switch', { name: 'New message' }).click();
  await secondTab.close();

  // Playwright keeps every page focused, so closing a tab fires no event in the other.
  await page.evaluate(() => dispatchEvent(new Event('focus')));
  await reconnectBackend(context);
  await expect.poll(() => owner.api.get('/me')).toMatchObject({ notifyNewApplicant: true, notifyNewMessage: false });
});
