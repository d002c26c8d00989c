import { createTestCompany, publishTestJob } from '../support/factories';
import { expect, getButton, getVisibleText, openApp, test } from './support/fixtures';

const DEFERRED_SCRIPT_PATTERN = '**/all-routes-*.js';

test('the job list needs only the first script, and a screen opens once a retry has loaded the second', async ({
  page,
  environment,
}) => {
  const owner = await createTestCompany(environment);
  const job = await publishTestJob(owner);
  await page.route(DEFERRED_SCRIPT_PATTERN, (route) => route.abort('internetdisconnected'));
  await openApp(page, owner);
  await expect(getVisibleText(page, job.title)).toBeVisible();
  await getButton(page, 'Post').click();
  await expect(getVisibleText(page, 'This screen hasn’t loaded yet')).toBeVisible();

  await page.unroute(DEFERRED_SCRIPT_PATTERN);
  await expect(getVisibleText(page, 'Step 1 of 4')).toBeVisible();

  await page.context().setOffline(true);
  await getButton(page, 'Back').click();
  await page.getByRole('tab', { name: 'Settings' }).click();
  await expect(getButton(page, 'Sign out')).toBeVisible();
});

test('the second script is requested at start-up, without a retry', async ({ page }) => {
  await page.clock.pauseAt(new Date());
  const [response] = await Promise.all([page.waitForResponse(DEFERRED_SCRIPT_PATTERN), page.goto('/')]);
  expect(response.status()).toBe(200);
});
