import { randomUUID } from 'node:crypto';

import { createTestApplicant } from '../support/applicant-factories';
import { createPdf } from '../support/document-fixtures';
import { createTestCompany, createTestDraft, publishTestJob } from '../support/factories';
import { createTestMember } from '../support/team-factories';
import { expectNoAxeViolations } from './support/accessibility';
import { chooseOption, createJobWithApplicants, expectListedNames, getApplicantRow } from './support/applicant-actions';
import {
  disconnectBackend,
  expect,
  getButton,
  getField,
  getVisibleText,
  openApp,
  reconnectBackend,
  test,
  waitForPersistedText,
} from './support/fixtures';

async function addNote(page, body) {
  await page.getByRole('tab', { name: 'Notes' }).click();
  await getField(page, 'Note').fill(body);
  await getButton(page, 'Add note').click();
  await expect(getField(page, 'Note')).toHaveValue('');
}

function expectOpenApplicant(page, name) {
  return expect(page.getByRole('heading', { name, exact: true })).toBeVisible();
}

test('Acceptance check 10: a teammate sees the note and the average, but not the rating as their own', async ({
  page,
  environment,
}) => {
  const { owner, applicants } = await createJobWithApplicants(environment, [{ name: 'Rosa Vega' }]);
  const member = await createTestMember(environment, owner);
  const path = `/applicants/${applicants[0].id}`;
  await openApp(page, owner, path);
  await page.getByRole('radio', { name: '5 stars' }).click();
  await addNote(page, 'Great with the regulars.');
  await expect.poll(() => owner.api.get(path)).toMatchObject({ myRating: 5, notes: [{}] });

  await openApp(page, member, path);
  await page.getByRole('tab', { name: 'Notes (1)' }).click();
  await expect(getVisibleText(page, 'Great with the regulars.')).toBeVisible();
  await expect(getVisibleText(page, owner.name)).toBeVisible();
  await expect(getButton(page, 'Delete note')).toHaveCount(0);
  await expect(getVisibleText(page, /^5\.0$/)).toBeVisible();
  await expect(getVisibleText(page, '(1 rating)')).toBeVisible();
  await expect(page.getByRole('radio', { checked: false })).toHaveCount(5);
  await expectNoAxeViolations(page);

  await page.getByRole('radio', { name: '2 stars' }).click();
  await expect(getVisibleText(page, /^3\.5$/)).toBeVisible();
  await expect.poll(() => owner.api.get(path)).toMatchObject({ myRating: 5, averageRating: 3.5 });
  await page.getByRole('radio', { name: '2 stars' }).click();
  await expect.poll(() => member.api.get(path)).toMatchObject({ myRating: null, averageRating: 5 });
});

test('the owner reads the résumé and answers that a candidate sent through the public form', async ({
  page,
  environment,
}) => {
  const owner = await createTestCompany(environment);
  const job = await publishTestJob(owner, {
    screeningQuestions: [{ id: randomUUID(), type: 'short_text', prompt: 'When can you start?' }],
  });
  await page.goto(job.publicUrl);
  await page.getByRole('textbox', { name: /name/i }).fill('D’Andre Hall');
  await getField(page, 'Email').fill('dandre@example.com');
  await page.getByRole('textbox', { name: 'Phone' }).fill('303.555.0142');
  await page.getByLabel('When can you start?').fill('Next Monday');
  await page.getByLabel('Cover letter').fill('I have opened a café for three years.');
  await page.getByLabel('Résumé').setInputFiles({
    name: 'резюме.pdf',
    mimeType: 'application/pdf',
    buffer: await createPdf((pdf) => pdf.text('Six years of latte art')),
  });
  await getButton(page, 'Send application').click();
  await expect(page.getByRole('heading', { name: 'Application sent' })).toBeVisible();

  await openApp(page, owner, `/jobs/${job.id}`);
  await page.getByRole('button', { name: /^View .*applicant/ }).click();
  await getApplicantRow(page, 'D’Andre Hall').click();
  await expect(page.locator('iframe').contentFrame().locator('body')).toContainText('Six years of latte art');
  for (const text of ['резюме.pdf', '(303) 555-0142', 'Next Monday', 'I have opened a café for three years.'])
    await expect(getVisibleText(page, text)).toBeVisible();
});

test('a rating, note, stage and read mark made offline show at once, survive a restart and sync', async ({
  page,
  environment,
}) => {
  const { owner, applicants, listPath } = await createJobWithApplicants(environment, [{ name: 'Rosa Vega' }]);
  const path = `/applicants/${applicants[0].id}`;
  await openApp(page, owner, listPath);
  await Promise.all([waitForPersistedText(page, 'Rosa Vega'), waitForPersistedText(page, '"stages"')]);
  await disconnectBackend(page);

  await getApplicantRow(page, 'Rosa Vega').click();
  await page.getByRole('radio', { name: '4 stars' }).click();
  await chooseOption(page, 'Stage New', 'Interview');
  await addNote(page, 'Free on weekends');
  await page.reload();
  await expect(page.getByRole('radio', { name: '4 stars' })).toBeChecked();
  await page.getByRole('tab', { name: 'Notes (1)' }).click();
  await expect(getVisibleText(page, 'Waiting to sync')).toBeVisible();

  await getButton(page, 'Back').click();
  await expect(getApplicantRow(page, 'Rosa Vega')).toHaveAccessibleName(/^Rosa Vega, Interview, .*rated 4\.0$/);
  await expect(page.getByRole('tab', { name: 'Interview 1' })).toBeVisible();
  expect(await owner.api.get(path)).toMatchObject({ stage: 'new', unread: true });

  await reconnectBackend(page);
  await expect
    .poll(() => owner.api.get(path))
    .toMatchObject({ stage: 'interview', myRating: 4, unread: false, notes: [{ body: 'Free on weekends' }] });
});

test('next and previous follow the filtered list, although opening an applicant removes them from it', async ({
  page,
  environment,
}) => {
  const { owner, listPath } = await createJobWithApplicants(
    environment,
    ['Cleo', 'Ada', 'Dev', 'Ben'].map((name) => ({ name })),
  );
  await openApp(page, owner, `${listPath}?sort=name&unread=true`);
  await getApplicantRow(page, 'Ada').click();
  await expect(getButton(page, 'Previous applicant')).toBeDisabled();

  for (const [name, unread] of [
    ['Ben', 2],
    ['Cleo', 1],
  ]) {
    await getButton(page, 'Next applicant').click();
    await expectOpenApplicant(page, name);
    await expect.poll(() => owner.api.get(`${listPath}/counts`)).toMatchObject({ unread });
  }
  await getButton(page, 'Previous applicant').click();
  await expectOpenApplicant(page, 'Ben');
  await getButton(page, 'Back').click();
  await expectListedNames(page, ['Dev']);
});

test('next loads the following page of the list', async ({ page, environment }) => {
  const names = Array.from({ length: 51 }, (_, index) => ({ name: `Candidate ${index}` }));
  const { owner, applicants } = await createJobWithApplicants(environment, names);
  await openApp(page, owner, `/applicants/${applicants[1].id}`);
  await getButton(page, 'Next applicant').click();
  await expectOpenApplicant(page, 'Candidate 0');
  await expect(getButton(page, 'Next applicant')).toBeDisabled();
});

test('Call is hidden without a number, and shows the number where there is no dialer', async ({
  page,
  environment,
}) => {
  const { owner, applicants } = await createJobWithApplicants(environment, [
    { phone: '+13035550142' },
    { name: 'Ben' },
  ]);
  await openApp(page, owner, `/applicants/${applicants[1].id}`);
  await expect(getButton(page, 'Email')).toBeVisible();
  await expect(getButton(page, 'Call')).toHaveCount(0);

  await getButton(page, 'Next applicant').click();
  await getButton(page, 'Call').click();
  await expect(getVisibleText(page, 'The number is (303) 555-0142')).toBeVisible();
});

test.describe('in a phone browser', () => {
  test.use({
    userAgent: 'Mozilla/5.0 (Linux; Android 10; K) AppleWebKit/537.36 Chrome/140.0.0.0 Mobile Safari/537.36',
  });

  test('Call and Email hand off to the dialer and the mail app', async ({ page, environment }) => {
    const { owner, applicants } = await createJobWithApplicants(environment, [
      { phone: '(303) 555-0142', email: 'sam+jobs?@example.com' },
    ]);
    await openApp(page, owner, `/applicants/${applicants[0].id}`);
    await expect(getButton(page, 'Call')).toBeVisible();
    await page.evaluate(() => {
      window.handedOffUrls = [];
      window.navigation.addEventListener('navigate', (event) => {
        if (event.destination.url.startsWith('http')) return;
        window.handedOffUrls.push(event.destination.url);
        event.preventDefault();
      });
    });

    await getButton(page, 'Call').click();
    await getButton(page, 'Email').click();
    await expect
      .poll(() => page.evaluate(() => window.handedOffUrls))
      .toEqual([
        'tel:+13035550142',
        'mailto:sam%2Bjobs%3F@example.com?subject=Your%20application%20to%20Larkspur%20Coffee',
      ]);
  });
});

test('an unfinished note survives a reload, and a saved one can be deleted', async ({ page, environment }) => {
  const { owner, applicants } = await createJobWithApplicants(environment, [{}]);
  const path = `/applicants/${applicants[0].id}`;
  await openApp(page, owner, path);
  await page.getByRole('tab', { name: 'Notes' }).click();
  await getField(page, 'Note').fill('Ask about Sundays');
  await page.reload();
  await page.getByRole('tab', { name: 'Notes' }).click();
  await getButton(page, 'Add note').click();
  await expect.poll(() => owner.api.get(path)).toMatchObject({ notes: [{ body: 'Ask about Sundays' }] });

  await getButton(page, 'Delete note').click();
  await getButton(page, 'Delete').click();
  await expect(getVisibleText(page, 'No notes yet')).toBeVisible();
  await expect.poll(() => owner.api.get(path)).toMatchObject({ notes: [] });
});

test('earlier submissions and another round can be opened, and a hire offers the next steps', async ({
  page,
  environment,
}) => {
  const email = 'rosa@example.com';
  const { owner } = await createJobWithApplicants(environment, [{ email, coverLetter: 'Letter from last spring' }]);
  const job = await createTestDraft(owner, { title: 'Weekend Baker' });
  await createTestApplicant(environment, job, { email, coverLetter: 'First letter' });
  const { id } = await createTestApplicant(environment, job, { email, coverLetter: 'Second letter' });
  await openApp(page, owner, `/applicants/${id}`);

  await expect(getVisibleText(page, 'Applied before')).toBeVisible();
  await page.getByRole('button', { name: /^Sent / }).click();
  await expect(getVisibleText(page, 'First letter')).toBeVisible();

  await chooseOption(page, 'Stage New', 'Hired');
  await getButton(page.getByRole('dialog', { name: 'You made a hire' }), 'Done').click();
  await page.getByRole('button', { name: 'Morning Barista' }).click();
  await expect(getVisibleText(page, 'Letter from last spring')).toBeVisible();
});

test('a deleted applicant leaves the list, and their link says so', async ({ page, environment }) => {
  const { owner, applicants, listPath } = await createJobWithApplicants(environment, [
    { name: 'Ada' },
    { name: 'Ben' },
  ]);
  await openApp(page, owner, listPath);
  await getApplicantRow(page, 'Ada').click();
  await getButton(page, 'Delete applicant').click();
  await getButton(page, 'Delete for good').click();
  await expectListedNames(page, ['Ben']);
  await expect(page.getByRole('tab', { name: 'All 1' })).toBeVisible();

  await page.goto(`/applicants/${applicants[0].id}`);
  await expect(getVisibleText(page, 'Not available')).toBeVisible();
});
