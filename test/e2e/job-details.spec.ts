import { randomUUID } from 'node:crypto';

import {
  createTestCompany,
  createTestDraft,
  createTestUser,
  publishTestJob,
  VALID_JOB_FIELDS,
} from '../support/factories';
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
import {
  closeDetailSheet,
  fillLocation,
  listServerDrafts,
  openJobEditor,
  waitForQueuedText,
  waitForSaveStatus,
  waitForServerJob,
} from './support/job-editor';

test('an owner publishes a tipped weekend job for three servers at a second location', async ({
  page,
  environment,
}) => {
  const owner = await createTestCompany(environment);
  const description = `Join Larkspur Coffee in Denver as our next Restaurant Server.\n${VALID_JOB_FIELDS.description}`;
  const firstJob = await publishTestJob(owner, { title: 'Restaurant Server', description });
  await openApp(page, owner, `/jobs/${firstJob.id}`);
  for (const name of ['Actions', 'Post at another location']) await getButton(page, name).click();
  await getField(page, 'City or address').fill('boul');
  await getButton(page, 'Boulder, CO').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);

  await getField(page, 'Minimum pay').fill('16.27 + tips');
  await expect(page.getByRole('checkbox', { name: 'Tips' })).toBeChecked();
  await getButton(page, /^Type and schedule/).click();
  await page.getByRole('checkbox', { name: 'Weekends' }).click();
  await closeDetailSheet(page);
  await expect(getField(page, 'Minimum pay')).toHaveValue('16.27');
  await getButton(page, /^Benefits/).click();
  await page.getByRole('checkbox', { name: 'Free meals' }).click();
  await closeDetailSheet(page);
  for (const name of ['More openings', 'More openings', 'Preview']) await getButton(page, name).click();
  await expect(page.getByRole('dialog')).toContainText(/\$16\.27 an hour plus tips.*Weekends.*3 openings.*Free meals/);

  for (const name of ['Dismiss', 'Next', 'Publish']) await getButton(page, name).click();
  await expect(getVisibleText(page, 'Boards will list it in Boulder, CO.')).toBeVisible();
  await getButton(page, /^Confirm/).click();
  await page.waitForURL(/published/);

  const job = await owner.api.get(`/jobs/${page.url().split('/').at(-2)}`);
  expect(job).toMatchObject({
    status: 'live',
    title: 'Restaurant Server',
    description: description.replace(' in Denver', ''),
    city: 'Boulder',
    payMin: 1627,
    payMax: 1627,
    extraPay: ['tips'],
    schedule: ['weekends'],
    benefits: ['free_meals'],
    openingCount: 3,
  });
  expect(await owner.api.get(`/jobs/${firstJob.id}`)).toMatchObject({ status: 'live', city: 'Denver', extraPay: [] });
});

test('Pay shows the nearby range, keeps a stored minimum, and reads a typed range', async ({ page, environment }) => {
  const [owner, ...otherOwners] = await Promise.all(Array.from({ length: 6 }, () => createTestCompany(environment)));
  for (const [index, otherOwner] of otherOwners.entries())
    await publishTestJob(otherOwner, { title: 'Cheesemonger', payMin: 1700 + index * 100 });
  const draft = await createTestDraft(owner, { payMin: 1600 });
  await openJobEditor(page, owner, draft);

  await getField(page, 'Minimum pay').focus();
  await getField(page, 'Job title').fill('Cheesemonger');
  await expect(getVisibleText(page, 'Similar ads nearby pay $18 – $20 an hour.')).toBeVisible();
  await expect(getVisibleText(page, 'Job seekers see “From $16 an hour”.')).toBeVisible();
  await waitForServerJob(owner, draft.id, { title: 'Cheesemonger', payMin: 1600, payMax: null });

  await getField(page, 'Minimum pay').fill('$700-850/wk');
  await page.keyboard.press('Tab');
  await waitForServerJob(owner, draft.id, { payMin: 70_000, payMax: 85_000, payPeriod: 'week' });
  await expect(getField(page, 'Minimum pay')).toHaveValue('700');
  await expect(getField(page, 'Maximum pay')).toHaveValue('850');
});

test('"Remote" turns the switch on, and an unlisted or ambiguous town can be confirmed', async ({
  page,
  environment,
}) => {
  const owner = await createTestCompany(environment);
  const draft = await createTestDraft(owner, { title: 'Barista - Quillby Flats' });
  await openJobEditor(page, owner, draft);
  await fillLocation(page, 'Remote');
  await expect(page.getByRole('switch', { name: /^Remote/ })).toBeChecked();

  await getField(page, 'City or address').fill('Quillby Flats');
  await expect(getVisibleText(page, 'Boards will list it in Denver, CO.')).toBeVisible();
  await page.getByRole('checkbox', { name: /^Use “Quillby Flats”/ }).click();
  await expect(getVisibleText(page, 'Boards will list it in Quillby Flats, CO.')).toBeVisible();
  await waitForServerJob(owner, draft.id, { city: 'Quillby Flats', region: 'CO', remote: false });
  await closeDetailSheet(page);
  await getButton(page, /^Ad check/).click();
  await getButton(page, 'Use “Barista”').click();
  await getButton(page, 'Dismiss').click();

  await fillLocation(page, 'Berkeley');
  await expect(getVisibleText(page, 'Boards will list it in Denver, CO.')).toBeVisible();
  await getButton(page, 'Berkeley, CA').click();
  await waitForServerJob(owner, draft.id, { location: 'Berkeley, CA', city: 'Berkeley', region: 'CA' });
});

test('nine choices in one question do not keep the others off the server', async ({ page, environment }) => {
  const owner = await createTestCompany(environment);
  const question = { id: randomUUID(), type: 'single_choice', prompt: 'Which shift?', options: ['A', 'B'] };
  const draft = await createTestDraft(owner, { screeningQuestions: [question] });
  await openJobEditor(page, owner, draft);
  for (const name of [/^Screening questions/, /^Which shift/]) await getButton(page, name).click();
  await getField(page, 'Choices').fill([...'ABCDEFGHI'].join('\n'));
  await expect(page.getByRole('alert')).toHaveText('Offer at most 8 choices.');
  await getButton(page, 'Add a question').click();
  await getField(page, 'Question 2').fill('Can you work weekends?');
  const otherQuestion = { prompt: 'Can you work weekends?' };
  await waitForServerJob(owner, draft.id, { screeningQuestions: [{ options: [...'ABCDEFGH'] }, otherQuestion] });
  await expect(getField(page, 'Choices')).toHaveValue(/I$/);

  await getField(page, 'Choices').fill('H\nI');
  await waitForServerJob(owner, draft.id, { screeningQuestions: [{ options: ['H', 'I'] }, otherQuestion] });
  await closeDetailSheet(page);
  await waitForSaveStatus(page, 'Saved');
});

test('a pay conflict with the owner’s second device is one choice, and blames no teammate', async ({
  page,
  environment,
}) => {
  const owner = await createTestCompany(environment);
  const draft = await createTestDraft(owner);
  await openJobEditor(page, owner, draft);
  await disconnectBackend(page);
  await getField(page, 'Minimum pay').fill('18');
  await waitForQueuedText(page, '"payMin":"18"');
  await owner.api.put(`/jobs/${draft.id}`, { payMin: 2000, payMax: 2400 });
  await reconnectBackend(page);

  const sheet = page.getByRole('dialog', { name: 'Choose what to keep' });
  await expect(sheet.getByRole('radiogroup')).toHaveText([/^Pay.*18.*20 – 24$/]);
  await expect(page.getByText(/teammate/)).toHaveCount(0);
  await sheet.getByRole('radio', { name: 'From the other device' }).click();
  await getButton(sheet, 'Keep selected').click();
  await expect(getField(page, 'Minimum pay')).toHaveValue('20');
  await expect(getField(page, 'Maximum pay')).toHaveValue('24');
  await waitForSaveStatus(page, 'Saved');
  await waitForServerJob(owner, draft.id, { payMin: 2000, payMax: 2400 });
});

test('a draft is copied to another location while offline', async ({ page, environment }) => {
  const owner = await createTestCompany(environment);
  await openJobEditor(page, owner, await createTestDraft(owner));
  await disconnectBackend(page);
  for (const name of [/^Location/, /^Post at another location/]) await getButton(page, name).click();
  await expect(getButton(page, /^Post at another location/)).toHaveCount(0);
  await getField(page, 'City or address').fill('Golden');
  await closeDetailSheet(page);
  await reconnectBackend(page);

  await expect
    .poll(() => listServerDrafts(owner))
    .toMatchObject([
      { title: 'Morning Barista', location: 'Golden' },
      { title: 'Morning Barista', location: 'Denver, CO' },
    ]);
});

test('a ZIP code fills in the city and state of a new company, but never a typed city', async ({
  page,
  environment,
}) => {
  await openApp(page, await createTestUser(environment));
  for (const [postcode, city, region] of [
    ['80202', 'Denver', 'CO'],
    ['78701', 'Austin', 'TX'],
  ]) {
    await getField(page, 'ZIP or postcode').fill(postcode);
    await expect(getField(page, 'City')).toHaveValue(city);
    await expect(getField(page, 'State')).toHaveValue(region);
  }
  await getField(page, 'City').fill('Glendale');
  await getField(page, 'ZIP or postcode').fill('80246');
  await expect(getField(page, 'State')).toHaveValue('CO');
  await expect(getField(page, 'City')).toHaveValue('Glendale');
});
