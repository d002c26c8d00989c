import { readFile } from 'node:fs/promises';

import { ExternalHyperlink, ImageRun, Paragraph, TextRun } from 'docx';

import { createTestApplicant } from '../support/applicant-factories';
import {
  createDocx,
  createDocxTable,
  createLayoutTableDocx,
  createLegacyDoc,
  createPdf,
  createPhoto,
  editDocxParts,
  encodeTextFiles,
} from '../support/document-fixtures';
import { createTestCompany, createTestDraft } from '../support/factories';
import { hasDarkPixel, listUnreadableWords } from '../support/viewer-checks';
import { expectNoAxeViolations } from './support/accessibility';
import { expect, getButton, getVisibleText, openApp, test, waitForPersistedText } from './support/fixtures';

async function openResume(page, environment, fileName, content) {
  const owner = await createTestCompany(environment, { card: null });
  const applicant = await createTestApplicant(environment, await createTestDraft(owner), {
    resume: { fileName, content },
  });
  await openApp(page, owner, `/applicants/${applicant.id}`);
  return page.locator('iframe').first().contentFrame();
}

test('a PDF opens in full screen, zooms, and reflows as text', async ({ page, environment }) => {
  const content = await createPdf((pdf) => pdf.text('Six years of latte art').addPage().text('References'));
  const preview = await openResume(page, environment, 'CV.PDF', content);
  await expect(preview.locator('.page').first()).toContainText('Six years of latte art');
  await expect(getVisibleText(page, /PDF · 2 pages/)).toBeVisible();
  expect(await preview.locator('canvas').first().evaluate(hasDarkPixel)).toBe(true);

  await getButton(page, 'Full screen').click();
  const dialog = page.getByRole('dialog', { name: 'CV.PDF' });
  const viewer = dialog.locator('iframe').contentFrame();
  const textModeChip = dialog.getByRole('checkbox', { name: 'Text only' });
  await expect(textModeChip).toBeVisible();
  await getButton(dialog, 'Zoom in').click();
  await expect
    .poll(async () => (await viewer.locator('canvas').first().boundingBox())?.width)
    .toBeGreaterThan(page.viewportSize().width);

  await textModeChip.click();
  await expect(viewer.getByRole('paragraph')).toHaveText(['Six years of latte art', 'References']);
  await expectNoAxeViolations(page, { selector: '[role=dialog]' });

  await page.setViewportSize({ width: 1280, height: 800 });
  await expect.poll(() => dialog.locator('iframe').boundingBox()).toMatchObject({ x: 320, width: 640 });
  await getButton(dialog, 'Close').click();
  await expect(dialog).toBeHidden();
});

test('a Word 97 file shows its text', async ({ page, environment }) => {
  const preview = await openResume(page, environment, 'cv.doc', createLegacyDoc('Nguyễn Thị An\r<b>Baker</b>\r'));
  await expect(preview.getByRole('paragraph')).toHaveText(['Nguyễn Thị An', '<b>Baker</b>']);
});

test('a UTF-16 text file shows its lines', async ({ page, environment }) => {
  const content = encodeTextFiles('Nguyễn Thị An\r\n<b>Baker</b>')['UTF-16 LE'];
  const preview = await openResume(page, environment, 'cv.txt', content);
  await expect(preview.getByRole('paragraph')).toHaveText(['Nguyễn Thị An', '<b>Baker</b>']);
});

test('a DOCX layout table fits the width', async ({ page, environment }) => {
  const preview = await openResume(page, environment, 'cv.docx', await createLayoutTableDocx());
  expect(await preview.getByRole('article').evaluate(listUnreadableWords)).toEqual([]);
});

test('a DOCX table of short cells keeps its columns', async ({ page, environment }) => {
  const table = createDocxTable([
    [['Day'], ['Hours']],
    [['Wednesday'], ['6 to 2']],
  ]);
  const preview = await openResume(page, environment, 'cv.docx', await createDocx([table]));
  const getLeftEdge = async (text) => (await preview.getByText(text).boundingBox()).x;
  await expect.poll(async () => (await getLeftEdge('Hours')) - (await getLeftEdge('6 to 2'))).toBe(0);
});

test('a photo fits the width', async ({ page, environment }) => {
  const preview = await openResume(page, environment, 'IMG_0412.jpg', await createPhoto());
  const photo = preview.getByRole('img', { name: 'IMG_0412.jpg' });
  await expect(photo).toHaveJSProperty('naturalWidth', 1200);
  expect((await photo.boundingBox()).width).toBeLessThan(page.viewportSize().width);
});

test('a DOCX shows its header and body, and can neither run a script nor fetch', async ({ page, environment }) => {
  const trackingUrl = `${environment.backendUrl}/health?tracking`;
  const portfolioUrl = `${environment.backendUrl}/health?portfolio`;
  const createLink = (text, link) => new ExternalHyperlink({ link, children: [new TextRun(text)] });
  const image = new ImageRun({ type: 'jpg', data: await createPhoto(), transformation: { width: 9, height: 9 } });
  const paragraphs = [
    new TextRun('<script>alert(1)</script>'),
    createLink('Script link', 'javascript:alert(1)'),
    createLink('Portfolio', portfolioUrl),
    image,
  ].map((child) => new Paragraph({ children: [child] }));
  const content = editDocxParts(await createDocx(paragraphs, 'Sam Rivera · Denver'), {
    'word/document.xml': (xml) => xml.replace('r:embed', 'r:link'),
    'word/_rels/document.xml.rels': (xml) =>
      xml.replace(/Target="media[^"]+"/, `Target="${trackingUrl}" TargetMode="External"`),
  });
  const respondedUrls = [];
  page.context().on('response', (response) => respondedUrls.push(response.url()));

  const preview = await openResume(page, environment, 'резюме.docx', content);
  await expect(preview.getByRole('paragraph')).toHaveText([
    'Sam Rivera · Denver',
    '<script>alert(1)</script>',
    'Script link',
    'Portfolio',
  ]);
  await expect(preview.getByRole('link')).toHaveText(['Portfolio']);
  expect(respondedUrls).not.toContain(trackingUrl);

  const popupOpening = page.context().waitForEvent('page');
  await preview.getByRole('link').click();
  await expect(await popupOpening).toHaveURL(portfolioUrl);
  await expect(preview.getByRole('link')).toBeVisible();
});

const DOWNLOAD_CASES = [
  {
    fileName: 'locked.pdf',
    expectedText: 'This file has a password',
    createContent: () => createPdf(undefined, { userPassword: 'secret' }),
  },
  {
    fileName: 'truncated.pdf',
    expectedText: 'We couldn’t show this file',
    createContent: async () => (await createPdf()).subarray(0, 500),
  },
  {
    fileName: 'truncated.doc',
    expectedText: 'We couldn’t show this file',
    createContent: () => createLegacyDoc('Sam').subarray(0, 2000),
  },
  {
    fileName: 'expanding.docx',
    expectedText: 'We couldn’t show this file',
    createContent: async () =>
      editDocxParts(await createDocx(), { 'word/document.xml': (xml) => xml + ' '.repeat(2 ** 26) }),
  },
  {
    fileName: 'Resume.pages',
    expectedText: 'No preview for this kind of file',
    createContent: () => Buffer.from('\0An unknown format'),
  },
];

for (const { fileName, expectedText, createContent } of DOWNLOAD_CASES) {
  test(`${fileName} falls back to a download of the same bytes`, async ({ page, environment }) => {
    const content = await createContent();
    await openResume(page, environment, fileName, content);
    await expect(getVisibleText(page, expectedText)).toBeVisible();

    const downloadStart = page.waitForEvent('download');
    await getButton(page, 'Download').click();
    const download = await downloadStart;
    expect(download.suggestedFilename()).toBe(fileName);
    expect((await readFile(await download.path())).equals(content)).toBe(true);
  });
}

test('a cached applicant whose signed URLs have expired still shows the résumé', async ({ page, environment }) => {
  const preview = await openResume(page, environment, 'cv.docx', await createDocx());
  await waitForPersistedText(page, 'cv.docx');
  await environment.advanceClock(1);
  await page.reload();
  await expect(preview.getByText('Sam Rivera, barista')).toBeVisible();
});

test('a failed load offers a retry', async ({ page, environment }) => {
  await page.route(/\/file\?/, (route) => route.abort(), { times: 1 });
  const preview = await openResume(page, environment, 'cv.docx', await createDocx());
  await getButton(page, 'Try again').click();
  await expect(preview.getByText('Sam Rivera, barista')).toBeVisible();
});
