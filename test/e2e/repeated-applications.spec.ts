import { createTestApplicant } from '../support/applicant-factories';
import { createTestCompany, publishTestJob } from '../support/factories';
import { createJobWithApplicants, expectListedNames, getApplicantRow } from './support/applicant-actions';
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

async function listUnreadNames(owner, listPath) {
  return (await owner.api.get(`${listPath}?unread=true&sort=name`)).items.map(({ name }) => name);
}

function listStoredWrites(page) {
  return page.evaluate(() => Object.entries(localStorage).filter(([key]) => key.includes(':write:')));
}

async function openListOffline(page, owner, listPath) {
  await openApp(page, owner, listPath);
  await expectListedNames(page, ['Ben', 'Ada']);
  await expect(page.getByRole('tab', { name: 'All 2' })).toBeVisible();
  await disconnectBackend(page);
}

test('Mark all as read, offline, leaves unread those who applied since the list was loaded', async ({
  page,
  environment,
}) => {
  const { owner, job, listPath } = await createJobWithApplicants(environment, [{ name: 'Ada' }, { name: 'Ben' }]);
  await openListOffline(page, owner, listPath);
  await createTestApplicant(environment, job, { name: 'Cleo' });
  await getButton(page, 'More actions').click();
  await page.getByRole('button', { name: 'Mark all as read' }).click();
  await expect(getApplicantRow(page, 'Ada')).not.toHaveAccessibleName(/unread/);
  await createTestApplicant(environment, job, { name: 'Dev' });

  await reconnectBackend(page);
  await expect.poll(() => listUnreadNames(owner, listPath)).toEqual(['Cleo', 'Dev']);
  await getButton(page, 'Filter and sort').click();
  await expect(page.getByRole('checkbox', { name: 'Unread (2)' })).toBeVisible();
});

test('a queued read mark does not cover a later application', async ({ page, environment }) => {
  const { owner, job, applicants, listPath } = await createJobWithApplicants(environment, [
    { name: 'Ada' },
    { name: 'Ben' },
  ]);
  await openListOffline(page, owner, listPath);
  await getApplicantRow(page, 'Ben').click();
  await getButton(page, 'Next applicant').click();
  await expect.poll(() => listStoredWrites(page)).toHaveLength(2);
  await getButton(page, 'Back').click();
  await expect(getApplicantRow(page, 'Ada')).not.toHaveAccessibleName(/unread/);
  await createTestApplicant(environment, job, { name: 'Ada', email: applicants[0].email, coverLetter: 'An update' });

  await reconnectBackend(page);
  await page.goto(listPath);

  await expect.poll(() => listStoredWrites(page)).toEqual([]);
  expect(await listUnreadNames(owner, listPath)).toEqual(['Ada']);
});

test('offline search finds a phone number, and a possible spam row says so', async ({ page, environment }) => {
  const fields = [{ name: 'Ada', phone: '(808) 555-0177', possibleSpam: true }, { name: 'Ben' }];
  const { owner, listPath } = await createJobWithApplicants(environment, fields);
  await openListOffline(page, owner, listPath);
  await page.getByRole('searchbox').fill('5550177');
  await expectListedNames(page, ['Ada']);
  await expect(getApplicantRow(page, 'Ada')).toContainText('Possible spam');
  await getApplicantRow(page, 'Ada').click();
  await expect(page.getByRole('heading', { name: 'Ada' })).toBeVisible();
  await expect(getVisibleText(page, 'Possible spam')).toBeVisible();
});

test('a walk-in with a listed email address asks first, and the detail then names both people', async ({
  page,
  environment,
}) => {
  const owner = await createTestCompany(environment);
  const job = await publishTestJob(owner);
  const { id, email } = await createTestApplicant(environment, job, { name: 'Ana Reyes' });
  await openApp(page, owner, `/jobs/${job.id}/add-applicant`);
  await getField(page, 'Name').fill('Ben Reyes');
  await getField(page, 'Email').fill(email);
  const question = page.getByRole('dialog', { name: 'Replace Ana Reyes?' });

  await getButton(page, 'Add applicant').click();
  await getButton(question, 'Keep editing').click();
  await expect(getField(page, 'Name')).toHaveValue('Ben Reyes');
  expect((await owner.api.get(`/applicants/${id}`)).name).toBe('Ana Reyes');

  await getButton(page, 'Add applicant').click();
  await getButton(question, 'Replace applicant').click();
  await expect(getVisibleText(page, 'Ben Reyes and Ana Reyes share this email')).toBeVisible();
});
