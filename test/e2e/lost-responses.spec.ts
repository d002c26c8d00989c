import { createTestCompany, createTestEmail, createTestUser, publishTestJob } from '../support/factories';
import { createJobWithApplicants } from './support/applicant-actions';
import { submitCardForm } from './support/billing-actions';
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
import { dropNextResponse } from './support/lost-response';

const UNKNOWN_OUTCOME_TEXT = 'We don’t know yet if that went through';
const MASTERCARD_NUMBER = '5555555555554444';

async function openCardForm(page, environment) {
  const owner = await createTestCompany(environment);
  await openApp(page, owner, '/billing/card');
  await expect(getVisibleText(page, 'Replace your card')).toBeVisible();
  return owner;
}

test('a card whose response is lost is unconfirmed while offline, and then saved', async ({ page, environment }) => {
  await openCardForm(page, environment);
  await dropNextResponse(page, environment, '/billing/card', () => disconnectBackend(page));

  await submitCardForm(page, MASTERCARD_NUMBER);

  await expect(getVisibleText(page, UNKNOWN_OUTCOME_TEXT)).toBeVisible();
  await expect(getVisibleText(page, 'wasn’t saved')).toBeHidden();
  await getButton(page, 'Back').click();
  await expect(page.getByRole('dialog')).toContainText('may already be saved');
  await getButton(page, 'Stay here').click();
  await reconnectBackend(page);
  await expect(getVisibleText(page, 'Card saved')).toBeVisible();
  await expect(getVisibleText(page, '4444')).toBeVisible();
});

test('a card that never reached the server is reported as not saved', async ({ page, environment }) => {
  const owner = await openCardForm(page, environment);
  await page.route('**/billing/card', (route) => route.abort('connectionreset'), { times: 1 });

  await submitCardForm(page, MASTERCARD_NUMBER);

  await expect(page.getByRole('alert')).toContainText(/This card wasn’t saved.*didn’t go through/);
  expect((await owner.api.get('/billing')).card.last4).toBe('4242');
});

test('a password change whose response is lost is confirmed', async ({ page, environment }) => {
  const owner = await createTestCompany(environment, { card: null });
  await openApp(page, owner, '/account/password');
  await dropNextResponse(page, environment, '/me/password');
  await getField(page, 'Current password').fill(owner.password);
  await getField(page, 'New password').fill(`new-${owner.password}`);

  await getButton(page, 'Save password').click();

  await expect(getVisibleText(page, 'Password changed')).toBeVisible();
  await expect(page).toHaveURL('/settings');
});

test('a deleted account whose response is lost is confirmed, and leaves nothing on the device', async ({
  page,
  environment,
}) => {
  const account = await createTestUser(environment);
  await openApp(page, account, '/delete-account');
  await getField(page, 'Your password').fill(account.password);
  await page.evaluate(
    (userId) => localStorage.setItem(`hirebell:user:${userId}:text:support`, 'Help'),
    account.user.id,
  );
  await dropNextResponse(page, environment, '/me', () => disconnectBackend(page));

  await getButton(page, 'Delete my account').click();
  await expect(getVisibleText(page, UNKNOWN_OUTCOME_TEXT)).toBeVisible();
  await reconnectBackend(page);

  await expect(getVisibleText(page, 'Your account has been deleted.')).toBeVisible();
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).not.toContain(account.user.id);
});

test('a sign-up whose response is lost signs in', async ({ page, environment }) => {
  await dropNextResponse(page, environment, '/auth/signup');
  await page.goto('/sign-up');
  await getField(page, 'Your name').fill('Ada Obi');
  await getField(page, 'Email').fill(createTestEmail());
  await getField(page, 'Password').fill('espresso-at-dawn-41');

  await getButton(page, 'Create account').click();

  await expect(getButton(page, 'Create company')).toBeVisible();
});

test('a sheet says that its outcome is unknown, and then confirms it', async ({ page, environment }) => {
  const owner = await createTestCompany(environment);
  const job = await publishTestJob(owner);
  await openApp(page, owner, `/jobs/${job.id}`);
  await dropNextResponse(page, environment, `/jobs/${job.id}/close`, () => disconnectBackend(page));

  for (const name of ['Actions', 'Close early', 'Close job']) await getButton(page, name).click();

  await expect(page.getByRole('dialog')).toContainText(UNKNOWN_OUTCOME_TEXT);
  await reconnectBackend(page);
  await expect(getVisibleText(page, 'Job closed.')).toBeVisible();
});

test('the sheet of an unconfirmed deletion can be left, and the deletion then ends', async ({ page, environment }) => {
  const { owner, applicants, listPath } = await createJobWithApplicants(environment, [{ name: 'Ana Silva' }]);
  const path = `/applicants/${applicants[0].id}`;
  await openApp(page, owner, path);
  await getButton(page, 'Delete applicant').click();
  await dropNextResponse(page, environment, path, () => disconnectBackend(page));

  for (const name of ['Delete for good', 'Go back']) await getButton(page, name).click();

  await expect(page.getByRole('dialog')).toBeHidden();
  await reconnectBackend(page);
  await expect(page).toHaveURL(listPath);
});
