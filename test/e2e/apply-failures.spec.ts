import { utimes, writeFile } from 'node:fs/promises';

import { MAX_RESUME_BYTES } from '@hirebell/contracts/applicants';

import { listApplicantDetails } from '../support/applicant-factories';
import { createTestCompany, publishTestJob } from '../support/factories';
import { expectNoAxeViolations } from './support/accessibility';
import { expect, getButton, getField, test } from './support/fixtures';

let owner;
let job;

test.beforeEach(async ({ page, environment }) => {
  owner = await createTestCompany(environment);
  job = await publishTestJob(owner);
  await page.goto(job.publicUrl);
  await getField(page, 'Name').fill('Sam Rivera');
  await getField(page, 'Email').fill('sam@example.com');
});

async function sendApplication(page, buttonName = 'Send application') {
  await getButton(page, buttonName).click();
  await expect(page.getByRole('heading', { name: 'Application sent' })).toBeVisible();
  return listApplicantDetails(owner, job.id);
}

test('a file that changed after it was chosen is sent as chosen', async ({ page }, testInfo) => {
  const filePath = testInfo.outputPath('cv.txt');
  await writeFile(filePath, 'Two years as a barista');
  await page.getByLabel('Résumé').setInputFiles(filePath);
  await page.getByLabel('Cover letter').pressSequentially('I can start Monday.');
  await utimes(filePath, new Date(0), new Date(1000));

  const [applicant] = await sendApplication(page);
  expect(await (await fetch(applicant.resumeFileUrl)).text()).toBe('Two years as a barista');
});

test('a file that cannot be read is asked for again', async ({ page }) => {
  await page.evaluate(() => {
    File.prototype.arrayBuffer = () => Promise.reject(new DOMException('Simulated failure', 'NotReadableError'));
  });
  await page.getByLabel('Résumé').setInputFiles({ name: 'cv.txt', mimeType: 'text/plain', buffer: Buffer.from('CV') });
  await getButton(page, 'Send application').click();
  await expect(page.getByRole('alert')).toContainText('Choose it again');
  expect(await listApplicantDetails(owner, job.id)).toEqual([]);
});

test('a résumé over the limit is left out only after a question', async ({ page }) => {
  const resumeInput = page.getByLabel('Résumé');
  const buffer = Buffer.alloc(MAX_RESUME_BYTES + 1);
  await resumeInput.setInputFiles({ name: 'scan.pdf', mimeType: 'application/pdf', buffer });
  await expect(resumeInput).toHaveAccessibleDescription(/over 10 MB/);

  await getButton(page, 'Send application').click();
  await expect(page.getByRole('alert').filter({ hasText: 'Send without your résumé?' })).toBeFocused();
  await expectNoAxeViolations(page, { allRules: true });
  expect(await listApplicantDetails(owner, job.id)).toEqual([]);
  await Promise.all([page.waitForEvent('filechooser'), getButton(page, 'Choose a file').click()]);

  expect(await sendApplication(page, 'Send without it')).toMatchObject([{ name: 'Sam Rivera', resume: null }]);
});

test('a server that never answers ends in a timeout, and the form can be sent again', async ({ page }) => {
  await page.clock.install();
  await page.route(job.publicUrl, () => undefined, { times: 1 });
  await Promise.all([page.waitForRequest(job.publicUrl), getButton(page, 'Send application').click()]);
  await page.clock.fastForward('01:00');

  await expect(page.getByRole('alert').filter({ hasText: 'We got no answer' })).toBeFocused();
  expect(await sendApplication(page)).toMatchObject([{ name: 'Sam Rivera' }]);
});

test('the candidate is told that nothing was sent to a company that closed meanwhile', async ({ page }) => {
  await owner.api.delete('/company', { password: owner.password });
  await getButton(page, 'Send application').click();
  await expect(page.getByRole('heading', { name: 'Your application wasn’t sent' })).toBeVisible();
});
