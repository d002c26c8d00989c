import sharp from 'sharp';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { createTestApplicant } from '../support/applicant-factories';
import {
  createDocx,
  createLayoutTableDocx,
  createLegacyDoc,
  createPdf,
  createPhoto,
  encodeTextFiles,
} from '../support/document-fixtures';
import { createTestCompany, createTestDraft } from '../support/factories';
import { hasDarkPixel, listUnreadableWords } from '../support/viewer-checks';
import { signIn, switchToFrame, waitForText } from './support/actions';
import { startWebKit } from './support/webkit';

const { driver, environment, appUrl, stop } = await startWebKit();
afterAll(stop);

let job;
beforeAll(async () => {
  const owner = await createTestCompany(environment, { card: null });
  job = await createTestDraft(owner);
  await signIn(driver, appUrl, owner);
});

async function openApplicant(fileName, content) {
  const { id } = await createTestApplicant(environment, job, { resume: { fileName, content } });
  await driver.get(`${appUrl}/applicants/${id}`);
}

async function openResume(fileName, content) {
  await openApplicant(fileName, content);
  await switchToFrame(driver);
}

async function isFirstPageDrawn() {
  return driver.executeScript(hasDarkPixel, await driver.findElement({ css: '.page canvas' }));
}

test('a PDF shows its pages and their text', async () => {
  await openApplicant(
    'cv.pdf',
    await createPdf((pdf) => pdf.text('Six years of latte art').addPage().text('References')),
  );
  await waitForText(driver, 'PDF · 2 pages');
  await switchToFrame(driver);
  await waitForText(driver, 'Six years of latte art');
  await expect.poll(isFirstPageDrawn).toBe(true);
});

test('a scanned PDF shows its image', async () => {
  const scan = await sharp(await createPhoto())
    .negate()
    .toBuffer();
  await openApplicant('scan.pdf', await createPdf((pdf) => pdf.image(scan, { width: 400 })));
  await waitForText(driver, 'PDF · 1 page');
  await switchToFrame(driver);
  await expect.poll(isFirstPageDrawn).toBe(true);
});

test('a PDF with a password says so', async () => {
  await openApplicant('cv.pdf', await createPdf(undefined, { userPassword: 'secret' }));
  await waitForText(driver, 'has a password');
});

test('a DOCX shows its header and body', async () => {
  await openResume('cv.docx', await createDocx(undefined, 'sam@example.com'));
  await waitForText(driver, 'sam@example.com\n\nSam Rivera, barista');
});

test('a DOCX layout table fits the width', async () => {
  await openResume('cv.docx', await createLayoutTableDocx());
  await waitForText(driver, 'Responsibilities');
  expect(await driver.executeScript(listUnreadableWords, await driver.findElement({ css: '.sheet' }))).toEqual([]);
});

test('a Word 97 file shows its text', async () => {
  await openResume('cv.doc', createLegacyDoc('Nguyễn Thị An\r'));
  await waitForText(driver, 'Nguyễn Thị An');
});

test.each(Object.entries(encodeTextFiles('Nguyễn Thị An\r\n<b>Baker</b>')))(
  'a text file in %s shows its lines',
  async (_encoding, content) => {
    await openResume('cv.txt', content);
    await waitForText(driver, 'Nguyễn Thị An\n\n<b>Baker</b>');
  },
);

function getPhotoWidth() {
  return driver.executeScript(() => document.querySelector('.photo')?.naturalWidth);
}

test.each(['jpeg', 'png', 'webp', 'gif', 'avif'])('a photo in %s format is decoded', async (format) => {
  await openResume(
    'IMG_0412',
    await sharp(await createPhoto())
      .resize(300)
      .toFormat(format)
      .toBuffer(),
  );
  await expect.poll(getPhotoWidth).toBe(300);
});

test('a bitmap of one pixel is decoded', async () => {
  await openResume(
    'scan',
    Buffer.from('Qk06AAAAAAAAADYAAAAoAAAAAQAAAAEAAAABABgAAAAAAAQAAAAAAAAAAAAAAAAAAAAAAAAAAAD/AA==', 'base64'),
  );
  await expect.poll(getPhotoWidth).toBe(1);
});
