import { readFile } from 'node:fs/promises';

import { createTestCompany, publishTestJob } from '../support/factories';
import { renderFirstPdfPage } from '../support/pdf-page';
import { expectNoAxeViolations } from './support/accessibility';
import { expect, getButton, openApp, test } from './support/fixtures';

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

test('the share sheet sends a shared link, copies the short link and downloads the flyer', async ({
  page,
  environment,
}) => {
  const owner = await createTestCompany(environment);
  const job = await publishTestJob(owner);
  // Headless Chromium has no share dialog.
  await page.addInitScript(() => {
    navigator.share = async (content) => void (window.sharedContent = content);
  });
  await openApp(page, owner, `/jobs/${job.id}/published`);
  const sheet = page.getByRole('dialog', { name: 'Share this job' });

  async function chooseAction(name) {
    await getButton(page, /^Share/).click();
    await sheet.getByRole('button', { name }).click();
    await expect(sheet).toBeHidden();
  }

  await chooseAction('Send or post');
  expect(await page.evaluate(() => window.sharedContent)).toMatchObject({
    text: expect.stringContaining('Larkspur Coffee is hiring: Morning Barista'),
    url: `${job.shortUrl}?source=share`,
  });

  await chooseAction('Copy short link');
  await expect(page.getByText('Link copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(job.shortUrl);

  const [download] = await Promise.all([page.waitForEvent('download'), chooseAction('Print flyer')]);
  expect(download.suggestedFilename()).toBe('Morning Barista flyer.pdf');
  expect((await renderFirstPdfPage(await readFile(await download.path()))).text).toContain('We’re hiring');

  await getButton(page, /^Share/).click();
  await expect(sheet).toBeVisible();
  await expectNoAxeViolations(page, { selector: '[role=dialog]', allRules: true });
});
