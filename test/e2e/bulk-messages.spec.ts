import { createTestApplicant } from '../support/applicant-factories';
import { createTestCompany, publishTestJob } from '../support/factories';
import { listReceivedLines, listThread } from '../support/message-factories';
import { createTestMember } from '../support/team-factories';
import { expectNoAxeViolations } from './support/accessibility';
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

async function createHiringRound(environment) {
  const owner = await createTestCompany(environment);
  const job = await publishTestJob(owner);
  const applicants = [];
  for (const name of ['Ana Silva', 'Ben Ortiz', "D'Andre Cole"])
    applicants.push(await createTestApplicant(environment, job, { name }));
  return { owner, job, applicants };
}

async function markHired(page, member, applicant) {
  await openApp(page, member, `/applicants/${applicant.id}`);
  await page.getByRole('button', { name: /^Stage/ }).click();
  await page.getByRole('radio', { name: 'Hired' }).click();
}

test('selected applicants each get a reviewed message, also when it is written offline', async ({
  page,
  environment,
}) => {
  const { owner, job, applicants } = await createHiringRound(environment);
  await openApp(page, owner, `/jobs/${job.id}/applicants`);
  await getButton(page, 'More actions').click();
  await page.getByRole('button', { name: 'Select applicants' }).click();
  await getButton(page, 'Select all').click();
  await getButton(page, 'Message').click();
  await getButton(page, 'Review').click();
  await expect(page.getByRole('dialog').getByRole('alert')).toHaveText('Write a message.');

  await disconnectBackend(page);
  await getButton(page, 'Ask availability').click();
  await getButton(page, 'Dismiss').click();
  await getButton(page, 'Message').click();
  await expect(getField(page, 'Message')).toHaveValue(/^Hi \{first name\},/);
  await getButton(page, 'Review').click();
  await page.getByRole('dialog').getByRole('checkbox', { name: 'Ben Ortiz' }).click();
  await expect(page.getByRole('dialog')).toContainText("Hi D'Andre,");
  await expectNoAxeViolations(page, { selector: '[role=dialog]' });
  await getButton(page, 'Send to 2 applicants').click();
  await expect(page.getByRole('dialog')).toBeHidden();

  await reconnectBackend(page);
  await expect
    .poll(() => applicants.map((applicant) => listReceivedLines(environment, applicant)))
    .toEqual([['Hi Ana,'], [], ["Hi D'Andre,"]]);
});

test('a hire offers to close the job and tell the others, and does neither unasked', async ({ page, environment }) => {
  const { owner, job, applicants } = await createHiringRound(environment);
  await markHired(page, owner, applicants[0]);
  const tellOthersRow = page.getByRole('button', { name: /Tell the others.*2 applicants/ });
  await expect(tellOthersRow).toBeVisible();
  expect((await owner.api.get(`/jobs/${job.id}`)).status).toBe('live');
  expect((await owner.api.get('/conversations')).items).toEqual([]);

  await page.getByRole('button', { name: /^Close the job/ }).click();
  await getButton(page, 'Close job').click();
  await expect(getVisibleText(page, 'The job is closed')).toBeVisible();

  await tellOthersRow.click();
  await getButton(page, 'Review').click();
  await getButton(page, 'Send to 2 applicants').click();
  await expect(getVisibleText(page, 'No one left to tell')).toBeVisible();
  await expect
    .poll(() => applicants.map((applicant) => listReceivedLines(environment, applicant)))
    .toEqual([[], ['Hi Ben,'], ["Hi D'Andre,"]]);
  await expect
    .poll(async () => (await owner.api.get(`/jobs/${job.id}/applicants?sort=name`)).items.map(({ stage }) => stage))
    .toEqual(['hired', 'rejected', 'rejected']);
  expect(await listThread(owner, applicants[0])).toEqual([]);
});

test('the list menu tells the others after an earlier hire, and tells no one twice', async ({ page, environment }) => {
  const { owner, job, applicants } = await createHiringRound(environment);
  await owner.api.patch(`/applicants/${applicants[0].id}`, { stage: 'hired' });
  await openApp(page, owner, `/jobs/${job.id}/applicants`);
  await getButton(page, 'More actions').click();
  await page.getByRole('button', { name: 'Tell the others' }).click();
  await getButton(page, 'Review').click();
  await disconnectBackend(page);
  await getButton(page, 'Send to 2 applicants').click();

  await getButton(page, 'More actions').click();
  await page.getByRole('button', { name: 'Tell the others' }).click();
  await reconnectBackend(page);
  await expect(getVisibleText(page, 'No one left to tell')).toBeVisible();
  await expect
    .poll(() => applicants.map((applicant) => listReceivedLines(environment, applicant)))
    .toEqual([[], ['Hi Ben,'], ["Hi D'Andre,"]]);
});

test('a member who hires is told that only the owner can close the job', async ({ page, environment }) => {
  const { owner, applicants } = await createHiringRound(environment);
  await markHired(page, await createTestMember(environment, owner), applicants[0]);
  await expect(getVisibleText(page, 'Only the owner can close it')).toBeVisible();
  await expect(page.getByRole('button', { name: /^Close the job/ })).toBeHidden();
});
