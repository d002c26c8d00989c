import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { afterAll, expect, test } from 'vitest';

import { createPdf } from '../support/document-fixtures';
import { createTestCompany, createTestDraft, createTestEmail, publishTestJob } from '../support/factories';
import { pressButton, signIn, waitForText } from './support/actions';
import { startWebKit } from './support/webkit';

const { driver, environment, appUrl, stop } = await startWebKit();
afterAll(stop);

test('an owner signs in and publishes a job', async () => {
  const owner = await createTestCompany(environment);
  const job = await createTestDraft(owner);
  await signIn(driver, appUrl, owner);

  await driver.get(`${appUrl}/jobs/${job.id}/boards`);
  await pressButton(driver, 'Publish');
  await waitForText(driver, 'Free – trial');
  await pressButton(driver, 'Confirm and publish for free');
  await waitForText(driver, 'Your job is live');
  expect((await owner.api.get(`/jobs/${job.id}`)).status).toBe('live');
});

test('a candidate applies with a résumé', async () => {
  const owner = await createTestCompany(environment);
  const job = await publishTestJob(owner);
  const [email, resume] = [createTestEmail(), await createPdf()];
  const resumePath = join(environment.stateDirectory, 'Sam "final" CV.pdf');
  await writeFile(resumePath, resume);

  await driver.get(job.publicUrl);
  for (const [name, value] of Object.entries({ name: 'Sam Rivera', email, resume: resumePath }))
    await driver.findElement({ css: `input[name=${name}]` }).sendKeys(value);
  await pressButton(driver, 'Send application');
  await waitForText(driver, 'Application sent');

  const { items } = await owner.api.get(`/jobs/${job.id}/applicants`);
  const applicant = await owner.api.get(`/applicants/${items[0].id}`);
  expect(applicant).toMatchObject({ name: 'Sam Rivera', email, resume: { fileName: 'Sam "final" CV.pdf' } });
  expect(Buffer.from(await (await fetch(applicant.resumeFileUrl)).arrayBuffer())).toEqual(resume);
});
