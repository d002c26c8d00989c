import { createTestCompany, createTestDraft } from '../support/factories';
import { extractCode, waitForMail } from '../support/wait';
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

test('sign-in explains a wrong password, then resumes the link that was opened', async ({ page, environment }) => {
  const owner = await createTestCompany(environment, { card: null });
  await createTestDraft(owner, { title: 'Weekend Baker' });
  await page.goto('/?tab=drafts');
  await getButton(page, 'Sign in').click();
  await getField(page, 'Email').fill(` ${owner.email.toUpperCase()} `);
  await getField(page, 'Password').fill('incorrect');
  await getButton(page, 'Sign in').click();
  await expect(page.getByRole('alert')).toContainText('don’t match');

  await getField(page, 'Password').fill(owner.password);
  await getButton(page, 'Sign in').click();
  await expect(getVisibleText(page, 'Weekend Baker')).toBeVisible();
});

test('a password is reset with the emailed code', async ({ page, environment }) => {
  const owner = await createTestCompany(environment, { card: null });
  await page.goto('/sign-in');
  await getField(page, 'Email').fill(owner.email);
  await getButton(page, 'Forgot password?').click();
  await getButton(page, 'Email me a code').click();
  await getField(page, 'Code').fill(extractCode(await waitForMail(environment, owner.email)));
  await getField(page, 'New password').fill('a new password');
  await getButton(page, 'Save and sign in').click();
  await expect(page.getByRole('heading', { name: 'No jobs yet' })).toBeVisible();
});

test('a signed-in user resets a forgotten password without signing out', async ({ page, environment }) => {
  const owner = await createTestCompany(environment, { card: null });
  await openApp(page, owner, '/account/password');
  await getButton(page, 'Forgot your current password?').click();
  await getButton(page, 'Email me a code').click();
  await getField(page, 'Code').fill(extractCode(await waitForMail(environment, owner.email)));
  await getField(page, 'New password').fill('a new password');
  await getButton(page, 'Save and sign in').click();
  await expect(page.getByRole('heading', { name: 'No jobs yet' })).toBeVisible();
});

test('a 401 clears the token and returns to Welcome', async ({ page, environment }) => {
  const owner = await createTestCompany(environment, { card: null });
  await openApp(page, owner);
  await expect(page.getByRole('heading', { name: 'No jobs yet' })).toBeVisible();
  await owner.api.post('/auth/logout');
  await expect(getButton(page, 'Create account')).toBeVisible();
  expect(await page.evaluate(() => localStorage.getItem('hirebell.token'))).toBeNull();
});

test('cached jobs show under the Offline banner after a restart without a connection', async ({
  page,
  environment,
}) => {
  const owner = await createTestCompany(environment, { card: null });
  await createTestDraft(owner, { title: 'Weekend Baker' });
  await openApp(page, owner, '/?tab=drafts');
  await waitForPersistedText(page, 'Weekend Baker');

  await disconnectBackend(page);
  await page.reload();
  await expect(getVisibleText(page, 'Offline')).toBeVisible();
  await expect(getVisibleText(page, 'Weekend Baker')).toBeVisible();
  await reconnectBackend(page);
  await expect(getVisibleText(page, 'Offline')).toBeHidden();
});

test('the app goes back online while only the server’s file store is failing', async ({ page, environment }) => {
  await openApp(page, await createTestCompany(environment, { card: null }));
  await disconnectBackend(page);
  await expect(getVisibleText(page, 'Offline')).toBeVisible();

  await page.route(/\/health$/, (route) =>
    route.fulfill({
      status: 503,
      headers: { 'access-control-allow-origin': '*' },
      json: { error: { code: 'file_store_unavailable' } },
    }),
  );
  await reconnectBackend(page);
  await expect(getVisibleText(page, 'Offline')).toBeHidden();
});

test('a request without a response shows the loading state, then Retry after 15 s', async ({ page, environment }) => {
  const owner = await createTestCompany(environment, { card: null });
  await page.route('**/jobs?*', () => undefined);
  // A successful change check would repeat the failed request before Retry is pressed.
  await page.route('**/me/revision', (route) => route.fulfill({ status: 500 }));
  await openApp(page, owner);
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await expect(getVisibleText(page, 'That took too long')).toBeVisible({ timeout: 30_000 });
  await page.unroute('**/jobs?*');
  await getButton(page, 'Retry').click();
  await expect(page.getByRole('heading', { name: 'No jobs yet' })).toBeVisible();
});
