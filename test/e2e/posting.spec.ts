import { createTestCompany, createTestDraft, publishTestJob, VALID_JOB_FIELDS } from '../support/factories';
import { createTestMember } from '../support/team-factories';
import { waitForMail } from '../support/wait';
import { expectNoAxeViolations } from './support/accessibility';
import { expect, getButton, getField, getVisibleText, openApp, test } from './support/fixtures';
import { startInputCounter } from './support/input-counter';
import {
  closeDetailSheet,
  fillLocation,
  listServerDrafts,
  openJobEditor,
  waitForQueuedText,
  waitForServerJob,
} from './support/job-editor';

test('an owner with a saved card publishes an ad in 5 taps and no keystroke', async ({ page, environment }) => {
  const owner = await createTestCompany(environment);
  const inputCounts = await startInputCounter(page);
  await openApp(page, owner);

  for (const name of ['Post', 'Barista', 'Next', 'Publish', /^Confirm/]) await getButton(page, name).click();
  await page.waitForURL(/published/);

  expect(inputCounts).toEqual({ tapCount: 5, keyCount: 0 });
  const [{ id }] = (await owner.api.get('/jobs')).items;
  expect(await owner.api.get(`/jobs/${id}`)).toMatchObject({
    status: 'live',
    title: 'Barista',
    description: expect.stringContaining('Join Larkspur Coffee'),
    location: 'Denver, CO',
    premiumBoardIds: [],
    screeningQuestions: [{ type: 'single_choice' }, { type: 'short_text' }],
  });
  expect(await listServerDrafts(owner)).toEqual([]);
});

test('step 1 filters and searches roles, and an untouched editor leaves no draft', async ({ page, environment }) => {
  const owner = await createTestCompany(environment);
  await openApp(page, owner);
  await getButton(page, 'Post a job').click();
  await page.getByRole('radio', { name: 'Trades' }).click();
  await expect(getButton(page, 'Barista')).toBeHidden();
  await expect(page.getByText('Landscaping and farms')).toBeVisible();
  await expectNoAxeViolations(page);
  await getButton(page, 'Plumber').click();
  await getButton(page, 'Preview').click();
  await getButton(page, 'Dismiss').click();
  await getButton(page, 'Back').click();

  await page.getByRole('searchbox').fill('Kayak Guide & 100% Fun');
  await getButton(page, /^Write your own ad/).click();
  await expect(getField(page, 'Job title')).toHaveValue('Kayak Guide & 100% Fun');
  await getButton(page, 'Back').click();
  await expect(page.getByRole('searchbox')).toBeVisible();
  await getButton(page, 'Back').click();

  await page.getByRole('tab', { name: 'Drafts', exact: true }).click();
  await expect(getVisibleText(page, 'No drafts')).toBeVisible();
  expect(await listServerDrafts(owner)).toEqual([]);
});

test('steps 2 and 3 show errors at their fields and save every field', async ({ page, environment }) => {
  const owner = await createTestCompany(environment);
  await openApp(page, owner, '/post');
  await getButton(page, 'Start with a blank ad').click();
  await getField(page, 'Job title').fill('Cook');
  await getField(page, 'Minimum pay').fill(' 17,15 ');
  await getField(page, 'Maximum pay').fill('$16');
  await getButton(page, /^Screening questions/).click();
  await getButton(page, 'Add a question').click();
  await page.getByRole('radio', { name: 'Single choice' }).click();
  await closeDetailSheet(page);
  await getButton(page, 'Next').click();
  await expect(page.getByRole('alert')).toHaveText([
    'Use at least 5 characters.',
    'The maximum can’t be lower than the minimum.',
    'Describe the job.',
  ]);
  await expect(getButton(page, /^Screening questions/)).toContainText('Write the question, or remove it.');
  await expectNoAxeViolations(page);

  await getButton(page, 'Line Cook').click();
  await getField(page, 'Description').fill(
    `${VALID_JOB_FIELDS.description}\n\nDuties:\r\n•\tOpen at 6\r\n\r\nPerks\v<b>Join us</b> 😂`,
  );
  await getField(page, 'Maximum pay').fill('20');
  await fillLocation(page, 'austin tx');
  await expect(getVisibleText(page, 'Boards will list it in Austin, TX.')).toBeVisible();
  await page.getByRole('switch', { name: /^Remote/ }).click();
  await expectNoAxeViolations(page);
  await closeDetailSheet(page);
  await getButton(page, /^Type and schedule/).click();
  await page.getByRole('radio', { name: 'Part-time' }).click();
  await closeDetailSheet(page);

  await getButton(page, 'Next').click();
  await expect(page.getByRole('alert')).toHaveText([
    'Write the question, or remove it.',
    'Offer at least 2 different choices.',
  ]);
  await getField(page, 'Question 1').fill('Which shift?');
  await getField(page, 'Choices').fill('Early\n\nLate\n');
  await page.getByRole('switch', { name: 'Answer required' }).click();
  await page.getByRole('checkbox', { name: 'Late' }).click();
  await closeDetailSheet(page);

  await getButton(page, 'Preview').click();
  const preview = page.getByRole('dialog', { name: 'Preview' });
  await expect(preview.getByRole('listitem').last()).toContainText('Open at 6');
  await expect(preview).toContainText('<b>Join us</b> 😂');
  await expect(preview).toContainText('$17.15 – $20.00 an hour');
  await getButton(page, 'Dismiss').click();
  await getButton(page, 'Next').click();

  const boards = (await owner.api.get('/boards')).items;
  const includedBoards = boards.filter(({ premium }) => !premium);
  const premiumBoard = boards.find(({ premium }) => premium);
  await getButton(page, new RegExp(`^${includedBoards.length} job boards`)).click();
  await expect(page.getByRole('dialog')).toContainText(includedBoards.at(-1).name);
  await getButton(page, 'Dismiss').click();
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(0);
  await page.getByRole('checkbox', { name: premiumBoard.name }).click();
  await expect(page.getByRole('status', { name: 'Running total' })).toContainText(
    `Total$${(premiumBoard.price / 100).toFixed(2)}`,
  );
  await expectNoAxeViolations(page);

  await waitForServerJob(owner, page.url().split('/').at(-2), {
    title: 'Line Cook',
    payMin: 1715,
    payMax: 2000,
    city: 'Austin',
    region: 'TX',
    remote: true,
    employmentType: 'part_time',
    screeningQuestions: [
      { prompt: 'Which shift?', options: ['Early', 'Late'], required: true, preferredAnswers: ['Late'] },
    ],
    premiumBoardIds: [premiumBoard.id],
  });
});

test('an autosave leaves half-typed text as it is', async ({ page, environment }) => {
  const owner = await createTestCompany(environment);
  const draft = await createTestDraft(owner);
  await openJobEditor(page, owner, draft);
  await getField(page, 'Minimum pay').fill('17.');
  await getField(page, 'Job title').fill('Lead ');
  await waitForServerJob(owner, draft.id, { title: 'Lead', payMin: 1700 });
  await expect(getVisibleText(page, /^Saved$/)).toBeVisible();
  await page.keyboard.type('Baker');
  await expect(getField(page, 'Job title')).toHaveValue('Lead Baker');
  await expect(getField(page, 'Minimum pay')).toHaveValue('17.');
});

test('the title and description grow to show all their text, and the title takes no line break', async ({
  page,
  environment,
}) => {
  const owner = await createTestCompany(environment);
  const fields = { title: 'Barista '.repeat(12).trim(), description: 'Steam milk\n'.repeat(40) };
  await openJobEditor(page, owner, await createTestDraft(owner, fields));
  await getButton(page, 'Show all').click();
  await expect(getButton(page, /^Location/)).not.toBeInViewport();
  for (const label of ['Job title', 'Description'])
    expect(await getField(page, label).evaluate((input) => input.scrollHeight - input.clientHeight)).toBe(0);

  await getField(page, 'Job title').fill('Head\nBarista');
  await page.keyboard.press('Enter');
  await expect(getField(page, 'Job title')).toHaveValue('Head Barista');
});

test('a member copies a past job and asks the owner to publish it', async ({ page, environment }) => {
  const owner = await createTestCompany(environment);
  const premiumBoard = (await owner.api.get('/boards')).items.find(({ premium }) => premium);
  await publishTestJob(owner, { payMin: 1900, premiumBoardIds: [premiumBoard.id] });
  await openApp(page, await createTestMember(environment, owner));
  await expect(getButton(page, /^Live/)).toContainText(
    /Morning Barista.*Denver, CO.*No applicants yet.*30 of 30 days left.*Ends /,
  );
  await expectNoAxeViolations(page);
  for (const name of ['Post', /^Morning Barista/, 'Next', 'Ask the owner to publish'])
    await getButton(page, name).click();

  await expect(page.getByRole('tab', { name: 'Drafts (1)', selected: true })).toBeVisible();
  await waitForMail(environment, owner.email, /Jonas Weber asked you to publish/);
  const [draft] = await listServerDrafts(owner);
  await waitForServerJob(owner, draft.id, { ...VALID_JOB_FIELDS, payMin: 1900, premiumBoardIds: [] });
  await expect(getButton(page, /^Draft/)).toContainText('Waiting for the owner');

  await openApp(page, owner);
  await getButton(page, '1 draft ready to publish').click();
  await expect(getButton(page, /^Draft/)).toContainText('Ready for you to publish');
});

test('a live ad locks its other fields and changes only on Save, also after a restart', async ({
  page,
  environment,
}) => {
  const owner = await createTestCompany(environment);
  const job = await publishTestJob(owner);
  await openJobEditor(page, owner, job);
  await expect(page.getByRole('textbox')).toHaveCount(2);
  await expect(getVisibleText(page, /These were locked when the ad went live/)).toBeVisible();

  await getField(page, 'Job title').fill('Weekend Barista');
  await getButton(page, 'Back').click();
  await getButton(page, 'Keep editing').click();
  await waitForQueuedText(page, 'job_not_draft');
  await page.reload();
  await expect(getField(page, 'Job title')).toHaveValue('Weekend Barista');
  await expect(getVisibleText(page, 'Your changes aren’t in the published ad')).toBeVisible();
  expect((await owner.api.get(`/jobs/${job.id}`)).title).toBe(job.title);

  await getButton(page, 'Save changes').click();
  await page.waitForURL(`/jobs/${job.id}`);
  await waitForServerJob(owner, job.id, { title: 'Weekend Barista' });
});

test('asking for help from the ad check saves an unchanged template and attaches it', async ({ page, environment }) => {
  const owner = await createTestCompany(environment);
  await openApp(page, owner, '/post');
  for (const name of ['Barista', /^Ad check/, 'Get help with my listing']) await getButton(page, name).click();
  await page.waitForURL(/support\?jobId=/);
  const id = new URL(page.url()).searchParams.get('jobId');
  await expect.poll(() => listServerDrafts(owner)).toMatchObject([{ id, title: 'Barista' }]);
});
