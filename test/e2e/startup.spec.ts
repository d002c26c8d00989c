import { brandMark } from '@hirebell/contracts/design-tokens';

import { createTestCompany, createTestDraft } from '../support/factories';
import { expect, getVisibleText, openApp, test } from './support/fixtures';

/** Delays the requests that match `pattern`. Returns the function that releases them. */
async function holdRequests(page, pattern) {
  let releaseRequests;
  const release = new Promise((resolve) => (releaseRequests = resolve));
  await page.route(pattern, (route) => release.then(() => route.continue()));
  return releaseRequests;
}

test('the splash shows the brand mark before the script arrives, and leaves with the first screen', async ({
  page,
}) => {
  const releaseScript = await holdRequests(page, '**/*.js');
  await page.goto('/', { waitUntil: 'commit' });
  const splash = page.getByRole('img', { name: 'Loading Hirebell' });
  await expect(splash.locator('path').first()).toHaveAttribute('d', brandMark.bellPath);

  releaseScript();
  await expect(page.getByRole('heading').first()).toBeVisible();
  await expect(splash).toBeHidden();
});

test('the job list loads before the fonts, which then replace the browser’s', async ({ page, environment }) => {
  const owner = await createTestCompany(environment, { card: null });
  const job = await createTestDraft(owner);
  const releaseFonts = await holdRequests(page, '**/*.ttf');
  await openApp(page, owner, '/metadata.json');
  await page.goto('/?tab=drafts', { waitUntil: 'commit' });
  await expect(getVisibleText(page, job.title)).toHaveCSS('font-family', /^Geist_\w+, system-ui/);

  releaseFonts();
  const listFontStates = () => [...document.fonts].map(({ display, status }) => `${display} ${status}`);
  await expect.poll(() => page.evaluate(listFontStates)).toContain('swap loaded');
});
