import { createTestCompany } from '../support/factories';
import { createTestMember } from '../support/team-factories';
import { expect, getButton, getField, getVisibleText, openApp, test } from './support/fixtures';

test('a member of a closed company is told why it is gone', async ({ page, environment }) => {
  const owner = await createTestCompany(environment, { card: null });
  await openApp(page, await createTestMember(environment, owner), '/settings');
  await expect(getButton(page, 'Change email')).toBeVisible();
  await owner.api.delete('/company', { password: owner.password });
  await page.reload();
  await expect(getVisibleText(page, 'Larkspur Coffee has left Hirebell')).toBeVisible();
});

test('Close company shows the whole wrong-password text on a small phone', async ({ page, environment }) => {
  await page.setViewportSize({ width: 375, height: 667 });
  await openApp(page, await createTestCompany(environment, { card: null }), '/company/close');
  await getField(page, 'Your password').fill('incorrect');
  await getField(page, 'Your password').evaluate((field) => field.scrollIntoView({ block: 'end' }));
  await getButton(page, 'Close company for good').click();
  await expect(getVisibleText(page, 'That password isn’t right.')).toBeInViewport({ ratio: 1 });
});

test('Send a new code does not claim that an unknown address got one', async ({ page }) => {
  await page.goto('/new-password?email=nobody@example.com');
  await getButton(page, 'Send a new code').click();
  await expect(getVisibleText(page, 'If that address has an account')).toBeVisible();
});
