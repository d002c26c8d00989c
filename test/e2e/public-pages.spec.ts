import { hash, randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import { darkColors } from '@hirebell/contracts/design-tokens';
import { DESCRIPTION_LENGTH } from '@hirebell/contracts/jobs';
import { resolvePackagePath } from '@hirebell/server/platform/assets/asset-files';

import { createTestApplicant } from '../support/applicant-factories';
import { createDocx, createPdf } from '../support/document-fixtures';
import { createTestCompany, publishTestJob } from '../support/factories';
import { createTestImage, uploadTestLogo } from '../support/logo-factories';
import { sendTestMessage } from '../support/message-factories';
import { startAdditionalBackend } from '../support/test-environment';
import { waitForMail } from '../support/wait';
import { expectNoAxeViolations } from './support/accessibility';
import { getLaunchOptions } from './support/chromium';
import { expect, getButton, getField, test } from './support/fixtures';
import { startInputCounter } from './support/input-counter';
import { TEST_API_HOST } from './support/web-app';

const SCREENING_QUESTIONS = [
  { id: randomUUID(), type: 'yes_no', prompt: 'Can you work weekends?', required: true },
  { id: randomUUID(), type: 'single_choice', prompt: 'Which shift suits you?', options: ['Opening', 'Closing'] },
  { id: randomUUID(), type: 'short_text', prompt: 'When can you start?' },
];

async function getOnlyApplicant(owner, job) {
  const { items } = await owner.api.get(`/jobs/${job.id}/applicants`);
  expect(items).toHaveLength(1);
  return owner.api.get(`/applicants/${items[0].id}`);
}

/** Draws from 2,000 characters by Zipf's law. Without words, it compresses less than real text does. */
function createChineseText(length) {
  const getRank = (index) => Math.floor(2000 ** (hash('md5', String(index), 'buffer').readUInt32BE() / 2 ** 32));
  return Array.from({ length }, (_, index) => String.fromCodePoint(0x4e00 + 7 * getRank(index))).join('');
}

function countLoadedFonts(page) {
  return page.evaluate(() => [...document.fonts].filter((font) => font.status === 'loaded').length);
}

async function expectAccessibleInBothThemes(page, { allRules = true } = {}) {
  for (const [colorScheme, width] of [
    ['light', 320],
    ['dark', 1280],
  ]) {
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize({ width, height: 800 });
    await expectNoAxeViolations(page, { allRules });
    expect(await page.evaluate(() => document.documentElement.scrollWidth), page.url()).toBeLessThanOrEqual(width);
  }
}

test('a candidate applies from the short link in 3 taps', async ({ page, environment }) => {
  const owner = await createTestCompany(environment);
  const job = await publishTestJob(owner);
  const inputCounts = await startInputCounter(page);
  await page.goto(job.shortUrl);

  await page.getByRole('link', { name: 'Apply now' }).click();
  await page.keyboard.type('Sam Rivera');
  await getField(page, 'Email').click();
  await page.keyboard.type('sam@example.com');
  await getButton(page, 'Send application').click();

  await expect(page.getByRole('heading', { name: 'Application sent' })).toBeVisible();
  expect(inputCounts.tapCount).toBe(3);
  expect(await getOnlyApplicant(owner, job)).toMatchObject({
    name: 'Sam Rivera',
    sourceBoardId: 'link',
    resumeFileUrl: null,
  });
});

test('a search on a small phone scrolls to its results', async ({ page, environment }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await page.goto(`${environment.backendUrl}/careers`);
  await page.getByRole('searchbox', { name: 'Keyword' }).fill('zzz');
  await getButton(page, 'Search').click();
  await expect(page.getByRole('heading', { name: 'No jobs match' })).toBeInViewport();
});

test('a lost connection, a proxy error and a field error each keep the text and the file', async ({
  page,
  environment,
}) => {
  const owner = await createTestCompany(environment);
  const job = await publishTestJob(owner);
  await page.goto(job.shortUrl);
  await getField(page, 'Name').fill('Sam Rivera');
  await page
    .getByLabel('Résumé')
    .setInputFiles({ name: 'cv.pdf', mimeType: 'application/pdf', buffer: await createPdf() });

  for (const failRequest of [
    (route) => route.abort(),
    (route) => route.fulfill({ status: 502, body: 'Bad Gateway' }),
  ]) {
    await page.route('**/careers/**', failRequest, { times: 1 });
    await getButton(page, 'Send application').click();
    await expect(page.getByRole('alert').filter({ hasText: 'We couldn’t send it' })).toBeFocused();
  }
  await getButton(page, 'Send application').click();
  await expect(page.getByRole('alert').filter({ hasText: 'Not sent yet' })).toBeFocused();
  await getField(page, 'Email').fill('sam@example.com');
  await getButton(page, 'Send application').click();

  await expect(page.getByRole('heading', { name: 'Application sent' })).toBeVisible();
  expect(await getOnlyApplicant(owner, job)).toMatchObject({
    name: 'Sam Rivera',
    sourceBoardId: 'link',
    resume: { fileName: 'cv.pdf' },
  });
});

test.describe('without JavaScript at 320 px', () => {
  test.use({ javaScriptEnabled: false, viewport: { width: 320, height: 568 } });

  test('a blank email shows its error at the field and keeps the text and the file', async ({ page, environment }) => {
    const owner = await createTestCompany(environment);
    const job = await publishTestJob(owner, { title: 'Chocolatier', screeningQuestions: SCREENING_QUESTIONS });
    const resume = { name: 'Sam "final" CV?.pdf', mimeType: 'application/pdf', buffer: Buffer.from('%PDF-1.4 résumé') };
    await page.goto(environment.backendUrl);
    await page.getByLabel('Keyword').fill('chocolatier');
    await getButton(page, 'Search').click();
    await page.getByRole('link', { name: 'Chocolatier' }).click();

    await getField(page, 'Name').fill("D’Andre O'Neil");
    await page.getByRole('radio', { name: 'Yes' }).check();
    await page.getByLabel('Résumé').setInputFiles(resume);
    await page.getByLabel('Cover letter').fill('Hello,\nI can start Monday.');
    await getButton(page, 'Send application').click();

    await expect(page.getByText('Enter an email address.')).toBeInViewport();
    await expect(getField(page, 'Email')).toHaveAccessibleDescription('Enter an email address.');
    await expect(page.getByRole('checkbox', { name: resume.name })).toBeChecked();
    await getField(page, 'Email').fill('dandre@example.com');
    await getButton(page, 'Send application').click();
    await expect(page.getByRole('heading', { name: 'Application sent' })).toBeVisible();

    const applicant = await getOnlyApplicant(owner, job);
    expect(applicant).toMatchObject({
      name: "D’Andre O'Neil",
      coverLetter: 'Hello,\nI can start Monday.',
      answers: [{ answer: 'Yes' }, { answer: null }, { answer: null }],
      resume: { fileName: resume.name },
    });
    expect(await (await fetch(applicant.resumeFileUrl)).text()).toBe(resume.buffer.toString());
  });
});

test('on plain HTTP, the longest English and Chinese job pages load within 40 KB and 4 requests', async ({
  playwright,
  environment,
}) => {
  const owner = await createTestCompany(environment, { name: 'Łukasz & Nguyễn' });
  await uploadTestLogo(owner, await createTestImage().png().toBuffer());
  // English prose, because repeated or random text does not compress as a real description does.
  const prose = (await readFile(resolvePackagePath('pdfjs-dist/LICENSE'), 'utf8')).replace(/ +/g, ' ');
  const job = await publishTestJob(owner, {
    description: prose.padEnd(DESCRIPTION_LENGTH.maxLength, prose.toUpperCase()),
    screeningQuestions: SCREENING_QUESTIONS,
  });
  const chineseJob = await publishTestJob(await createTestCompany(environment, { name: '李记面馆' }), {
    description: createChineseText(DESCRIPTION_LENGTH.maxLength),
    screeningQuestions: SCREENING_QUESTIONS,
  });
  // Unlike a loopback name, this one is an insecure origin, as a LAN address is: Chromium offers it no Brotli.
  const host = 'hirebell.test';
  const instance = await startAdditionalBackend(environment, { settings: { publicUrl: `http://${host}` } });
  const launchOptions = getLaunchOptions(new URL(instance.url).port);
  const args = launchOptions.args.map((argument) => argument.replace(TEST_API_HOST, host));
  const browser = await playwright.chromium.launch({ ...launchOptions, args });

  try {
    for (const [{ publicUrl }, locale, expectedFontCount] of [
      [job, 'en-US', 2],
      [job, 'es-MX', 2],
      [chineseJob, 'es-MX', 1],
    ]) {
      const page = await browser.newPage({ locale });
      const requests = [];
      page.on('request', (request) => request.url().includes('/logos/') || requests.push(request));
      await page.goto(`http://${host}${new URL(publicUrl).pathname}`);
      await expect(page.locator('.logo')).not.toHaveJSProperty('naturalWidth', 0);
      await expect.poll(() => countLoadedFonts(page)).toBe(expectedFontCount);

      const sizes = await Promise.all(requests.map((request) => request.sizes()));
      expect(requests.length).toBeLessThanOrEqual(4);
      expect(sizes.reduce((sum, size) => sum + size.responseBodySize, 0)).toBeLessThanOrEqual(40 * 1024);
    }
  } finally {
    await browser.close();
    await instance.stop();
  }
});

test('no page has an axe violation or overflows, in light and dark at phone and desktop widths', async ({
  page,
  environment,
}) => {
  const owner = await createTestCompany(environment, { name: 'M'.repeat(80) });
  const job = await publishTestJob(owner, {
    title: 'W'.repeat(100),
    remote: true,
    payMin: 1800,
    screeningQuestions: SCREENING_QUESTIONS,
  });
  const closedJob = await publishTestJob(owner);
  await owner.api.post(`/jobs/${closedJob.id}/close`);

  const otherUrls = ['/careers', '/careers?q=zzz', '/careers/unknown'].map((path) => environment.backendUrl + path);
  for (const url of [
    ...otherUrls,
    owner.company.publicUrl,
    (await createTestCompany(environment, { card: null })).company.publicUrl,
    closedJob.publicUrl,
    `${job.publicUrl}/applied`,
    job.publicUrl,
  ]) {
    await page.goto(url);
    await expectAccessibleInBothThemes(page);
  }

  await page.route(job.publicUrl, (route) => route.abort(), { times: 1 });
  for (const alertText of ['We couldn’t send it', 'Not sent yet']) {
    await getButton(page, 'Send application').click();
    await expect(page.getByRole('alert')).toContainText(alertText);
    await expectAccessibleInBothThemes(page);
  }

  const resume = { fileName: 'cv.docx', content: await createDocx() };
  const applicant = await createTestApplicant(environment, job, { resume });
  await page.goto((await owner.api.get(`/applicants/${applicant.id}`)).resumeViewerUrl);
  await expect(page.getByRole('article')).toHaveCSS('font-family', /Geist/);
  // The viewer is a frame of the app, so the best practices for a whole page do not apply.
  await expectAccessibleInBothThemes(page, { allRules: false });
  await environment.advanceClock(48);
  await page.reload();
  await expect(page.getByRole('status')).toContainText('This link has expired');
  await expectAccessibleInBothThemes(page, { allRules: false });
});

test('a notice and a message load Geist and the mark from another origin, and have both themes', async ({
  page,
  environment,
}) => {
  const owner = await createTestCompany(environment, { name: 'M'.repeat(80) });
  const job = await publishTestJob(owner, { title: 'W'.repeat(100) });
  const message = await sendTestMessage(environment, owner, await createTestApplicant(environment, job));
  const expectedTextColor = `rgb(${Buffer.from(darkColors.onSurface.slice(1), 'hex').join(', ')})`;

  for (const mail of [await waitForMail(environment, owner.email, /receipt/), message.mail]) {
    await page.goto('/metadata.json');
    await page.setContent(mail.parsed.html);
    await expect.poll(() => countLoadedFonts(page)).toBe(1);
    await expect(page.locator('img')).not.toHaveJSProperty('naturalWidth', 0);
    await expectAccessibleInBothThemes(page, { allRules: false });
    await expect(page.locator('h1, div')).toHaveCSS('color', expectedTextColor);
  }
});
