import { listReceivedLines } from '../support/message-factories';
import { insertSyntheticApplicants } from '../support/synthetic-applicants';
import { waitForIdleTasks } from '../support/wait';
import { chooseOption, createJobWithApplicants } from './support/applicant-actions';
import {
  disconnectBackend,
  expect,
  getButton,
  getField,
  getVisibleText,
  openApp,
  pressButtons,
  reconnectBackend,
  test,
} from './support/fixtures';

async function createHiringRound(environment) {
  const round = await createJobWithApplicants(environment, [{ name: 'Ana Silva' }, { name: 'Ben Ortiz' }]);
  const { owner, applicants, listPath } = round;
  return {
    ...round,
    hireAna: () => owner.api.patch(`/applicants/${applicants[0].id}`, { stage: 'hired' }),
    listStages: async () => (await owner.api.get(`${listPath}?sort=name`)).items.map(({ stage }) => stage),
    listDeliveries: () => applicants.map((applicant) => listReceivedLines(environment, applicant)),
  };
}

test('an edited “Decline kindly” counts as a decline after a restart', async ({ page, environment }) => {
  const { owner, applicants, listPath, listDeliveries } = await createHiringRound(environment);
  await openApp(page, owner, `/applicants/${applicants[0].id}/conversation`);
  await pressButtons(page, 'Decline kindly');
  await getField(page, 'Message').fill('Sorry, Ana.');
  await page.reload();
  await pressButtons(page, 'Send');
  await expect.poll(listDeliveries).toEqual([['Sorry, Ana.'], []]);

  await page.goto(listPath);
  await pressButtons(page, 'More actions', /^Tell the others/, 'Review', /^Send to/);
  await expect.poll(listDeliveries).toEqual([['Sorry, Ana.'], ['Hi Ben,']]);
});

test('a failed bulk decline is shown, and sending again and then retrying sends one', async ({ page, environment }) => {
  const { owner, applicants, listPath, listStages, listDeliveries } = await createHiringRound(environment);
  const headers = { 'access-control-allow-origin': '*' };
  await page.route('**/messages/bulk', (route) => route.fulfill({ status: 429, headers }), { times: 1 });
  await openApp(page, owner, `/applicants/${applicants[0].id}`);
  await chooseOption(page, /^Stage/, 'Hired');
  await pressButtons(page, /^Tell the others/, 'Review', 'Send to 1 applicant');
  await expect(getButton(page, /^Your note didn’t go out/)).toBeVisible();
  expect(await listStages()).toEqual(['hired', 'new']);

  await page.goto(listPath);
  await pressButtons(page, 'More actions', /^Tell the others/, 'Review', 'Send to 1 applicant');
  await expect.poll(listDeliveries).toEqual([[], ['Hi Ben,']]);
  await pressButtons(page, /Review$/, 'Retry');
  await expect(getVisibleText(page, /Ben Ortiz.*already had a decline/)).toBeVisible();
  await waitForIdleTasks(environment);
  expect(listDeliveries()).toEqual([[], ['Hi Ben,']]);
});

test('a decline queued offline spares a teammate’s hire, and says so', async ({ page, environment }) => {
  const { owner, listPath, hireAna, listStages, listDeliveries } = await createHiringRound(environment);
  await openApp(page, owner, listPath);
  await pressButtons(page, 'More actions', /^Tell the others/, 'Review');
  await disconnectBackend(page);
  await pressButtons(page, 'Send to 2 applicants');
  await hireAna();
  await reconnectBackend(page);

  await expect.poll(listDeliveries).toEqual([[], ['Hi Ben,']]);
  const notice = getVisibleText(page, /didn’t send your message to Ana Silva/);
  await expect(notice).toBeVisible();
  expect(await listStages()).toEqual(['hired', 'rejected']);
  await pressButtons(page, 'Dismiss notice');
  await expect(notice).toBeHidden();
});

test('a stage change queued offline leaves a teammate’s hire, and says so', async ({ page, environment }) => {
  const { owner, listPath, hireAna, listStages } = await createHiringRound(environment);
  await openApp(page, owner, listPath);
  await pressButtons(page, 'More actions', /^Select applicants/, 'Select all');
  await disconnectBackend(page);
  await chooseOption(page, 'Change stage', 'Rejected');
  await hireAna();
  await reconnectBackend(page);

  await expect(getVisibleText(page, 'We didn’t move Ana Silva (Hired) to Rejected')).toBeVisible();
  expect(await listStages()).toEqual(['hired', 'rejected']);
});

test('rejecting a selection with a hire asks first, and can be undone', async ({ page, environment }) => {
  const { owner, listPath, hireAna, listStages } = await createHiringRound(environment);
  await hireAna();
  await openApp(page, owner, listPath);
  for (const [buttonName, expectedStages] of [
    ['Move only the other 1', ['hired', 'rejected']],
    ['Move all 2', ['rejected', 'rejected']],
  ]) {
    await pressButtons(page, 'More actions', /^Select applicants/, 'Select all');
    await chooseOption(page, 'Change stage', 'Rejected');
    await expect(getVisibleText(page, 'Ana Silva (Hired)')).toBeVisible();
    await pressButtons(page, buttonName);
    await expect.poll(listStages).toEqual(expectedStages);
    await pressButtons(page, 'Undo');
    await expect.poll(listStages).toEqual(['hired', 'new']);
  }
});

test('a selection is kept across searches', async ({ page, environment }) => {
  const { owner, listPath, listStages } = await createHiringRound(environment);
  await openApp(page, owner, listPath);
  await pressButtons(page, 'More actions', /^Select applicants/);
  await page.getByRole('checkbox', { name: 'Ana Silva,' }).click();
  await page.getByRole('searchbox').fill('ben');
  await expect(page.getByRole('checkbox', { name: 'Ana Silva,' })).toBeHidden();
  await page.getByRole('checkbox', { name: 'Ben Ortiz,' }).click();
  await chooseOption(page, 'Change stage', 'Interview');
  await expect.poll(listStages).toEqual(['interview', 'interview']);
});

test('all of 230 applicants are rejected and told', async ({ page, environment }) => {
  const { owner, job, listPath } = await createHiringRound(environment);
  const { database } = environment.server.context;
  await insertSyntheticApplicants(database, { companyId: job.companyId, jobId: job.id, memberIds: [], count: 228 });
  await database.updateTable('applicants').set({ stage: 'new' }).where('jobId', '=', job.id).execute();
  await openApp(page, owner, listPath);
  await pressButtons(page, 'More actions', /^Select applicants/, 'Select all');
  await expect(page.getByRole('heading', { name: '230 selected' })).toBeVisible();
  await chooseOption(page, 'Change stage', 'Rejected');
  await expect.poll(() => owner.api.get(`${listPath}/counts`)).toMatchObject({ stages: { rejected: 230 } });

  await pressButtons(page, 'More actions', /^Tell the others/, 'Review', 'Send to 230 applicants');
  await expect.poll(() => owner.api.get(`/jobs/${job.id}/waiting-applicants`)).toMatchObject({ totalCount: 0 });
  await waitForIdleTasks(environment);
});
