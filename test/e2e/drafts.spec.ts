import { createTestCompany, createTestDraft, publishDraft, publishTestJob } from '../support/factories';
import { createTestMember } from '../support/team-factories';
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
import {
  closeDetailSheet,
  fillLocation,
  listServerDrafts,
  openJobEditor,
  waitForQueuedText,
  waitForSaveStatus,
  waitForServerJob,
} from './support/job-editor';

/** Opens a job as a member, who then types a new title while offline. The owner is the teammate. */
async function editTitleOffline(page, environment, createJob = createTestDraft) {
  const owner = await createTestCompany(environment);
  const job = await createJob(owner);
  await openJobEditor(page, await createTestMember(environment, owner), job);
  await disconnectBackend(page);
  await getField(page, 'Job title').fill('Offline Barista');
  await waitForQueuedText(page, 'Offline Barista');
  return { owner, job };
}

function getConflictSheet(page) {
  return page.getByRole('dialog', { name: 'Choose what to keep' });
}

test('a draft written offline through steps 1 to 3 survives a reload and reaches the server once', async ({
  page,
  environment,
}) => {
  const owner = await createTestCompany(environment);
  await openApp(page, owner);
  for (const text of ['audience', 'basePrice']) await waitForPersistedText(page, text);
  await disconnectBackend(page);
  await page.reload();

  await getButton(page, 'Post').click();
  await getButton(page, 'Baker').click();
  await getField(page, 'Job title').fill('Sourdough Baker');
  await fillLocation(page, 'Boulder - Main Store');
  await closeDetailSheet(page);
  await getButton(page, 'Next').click();
  await page.getByRole('checkbox').first().click();
  await expect(getButton(page, 'Connect to publish')).toBeDisabled();
  await getButton(page, 'Finish later').click();
  await page.waitForURL(/tab=drafts/);
  await page.reload();

  const card = getButton(page, /Sourdough Baker/);
  await expect(card).toContainText('Waiting to sync');
  await expect(page.getByRole('tab', { name: 'Drafts (1)' })).toBeVisible();
  expect(await listServerDrafts(owner)).toEqual([]);

  await reconnectBackend(page);
  await expect(card).not.toContainText('Waiting to sync');
  await expect(page.getByRole('tab', { name: 'Drafts (1)' })).toBeVisible();
  const drafts = await listServerDrafts(owner);
  expect(drafts).toMatchObject([{ title: 'Sourdough Baker' }]);
  await waitForServerJob(owner, drafts[0].id, {
    description: expect.stringContaining('proof doughs'),
    city: 'Boulder',
    premiumBoardIds: [expect.any(String)],
  });
});

test('an unsynced draft survives a 401 and syncs after the next sign-in', async ({ page, environment }) => {
  const owner = await createTestCompany(environment);
  const member = await createTestMember(environment, owner);
  await openApp(page, member, '/post');
  await getButton(page, 'Start with a blank ad').click();
  await disconnectBackend(page);
  await getField(page, 'Job title').fill('Night Baker');
  await member.api.post('/auth/logout');
  await reconnectBackend(page);

  await getButton(page, 'Sign in').click();
  expect(await listServerDrafts(owner)).toEqual([]);
  await getField(page, 'Email').fill(member.email);
  await getField(page, 'Password').fill(member.password);
  await getButton(page, 'Sign in').click();
  await expect.poll(() => listServerDrafts(owner)).toMatchObject([{ title: 'Night Baker' }]);
});

test('over-limit and half-typed input survives an immediate reload, and valid fields still sync', async ({
  page,
  environment,
}) => {
  const owner = await createTestCompany(environment);
  const draft = await createTestDraft(owner);
  const longText = 'word '.repeat(2100);
  await openJobEditor(page, owner, draft);
  await getField(page, 'Job title').fill('Evening Barista');
  await getField(page, 'Description').fill(longText);
  await getField(page, 'Minimum pay').fill('17 to');
  await page.reload();

  await waitForServerJob(owner, draft.id, { title: 'Evening Barista', description: draft.description, payMin: null });
  await waitForSaveStatus(page, 'On this device');
  await expect(page.getByRole('alert')).toHaveText([/only an amount/, /499 too many/]);
  await page.goto('/');
  await getButton(page, 'Review changes').click();
  await expect(getField(page, 'Description')).toHaveValue(longText);
  await expect(getField(page, 'Minimum pay')).toHaveValue('17 to');

  await getField(page, 'Description').fill(longText.slice(0, 9999));
  await getField(page, 'Minimum pay').fill('17');
  await waitForServerJob(owner, draft.id, { description: longText.slice(0, 9999), payMin: 1700 });
  await waitForSaveStatus(page, 'Saved');
  await expect(page.getByRole('alert')).toHaveCount(0);
});

test('saves of different fields by two people are merged', async ({ page, environment }) => {
  const { owner, job } = await editTitleOffline(page, environment);
  await owner.api.put(`/jobs/${job.id}`, { payMin: 2150 });
  await reconnectBackend(page);
  await waitForServerJob(owner, job.id, { title: 'Offline Barista', payMin: 2150 });
  await expect(getField(page, 'Minimum pay')).toHaveValue('21.50');
});

test('a conflicting save offers both texts of each field', async ({ page, environment }) => {
  const { owner, job } = await editTitleOffline(page, environment);
  await getField(page, 'Description').fill('Written offline');
  await waitForQueuedText(page, 'Written offline');
  await owner.api.put(`/jobs/${job.id}`, { title: 'Head Barista', description: 'Written by the owner' });
  await reconnectBackend(page);

  const sheet = getConflictSheet(page);
  await expect(sheet).toContainText(/Offline Barista.*Head Barista.*Written offline.*Written by the owner/);
  await sheet
    .getByRole('radiogroup', { name: 'Description' })
    .getByRole('radio', { name: /other device/ })
    .click();
  await getButton(sheet, 'Keep selected').click();
  await waitForServerJob(owner, job.id, { title: 'Offline Barista', description: 'Written by the owner' });
  await expect(getField(page, 'Description')).toHaveValue('Written by the owner');
  await waitForSaveStatus(page, 'Saved');
});

test('the save after a replayed write does not overwrite a teammate who saved in between', async ({
  page,
  environment,
}) => {
  const { owner, job } = await editTitleOffline(page, environment);
  // Applies the queued write as if only its response had been lost.
  const [request] = await Promise.all([
    page.waitForRequest((candidate) => candidate.method() === 'PUT'),
    page.reload(),
  ]);
  await owner.api.put(`/jobs/${job.id}`, request.postDataJSON());
  await owner.api.put(`/jobs/${job.id}`, { title: 'Head Barista' });
  await getField(page, 'Job title').fill('Offline Barista II');
  await waitForQueuedText(page, 'Offline Barista II');
  await reconnectBackend(page);

  await waitForQueuedText(page, 'version_conflict');
  await expect(getConflictSheet(page)).toContainText(/Offline Barista II.*Head Barista/);
  expect(await owner.api.get(`/jobs/${job.id}`)).toMatchObject({ title: 'Head Barista', version: job.version + 2 });
});

test('an edit of a live ad that was saved offline offers both texts after a conflict', async ({
  page,
  environment,
}) => {
  const { owner, job } = await editTitleOffline(page, environment, publishTestJob);
  await getButton(page, 'Save changes').click();
  await page.waitForURL(`/jobs/${job.id}`);
  await page.goto('/');
  await owner.api.patch(`/jobs/${job.id}`, { title: 'Head Barista' });
  await reconnectBackend(page);

  await getButton(page, 'Review changes').click();
  await expect(getConflictSheet(page)).toContainText(/Offline Barista.*Head Barista/);
  await getButton(page, 'Keep selected').click();
  await waitForServerJob(owner, job.id, { title: 'Offline Barista', status: 'live' });
});

test('text typed into a draft that was meanwhile published can be saved to the ad or kept as a draft', async ({
  page,
  environment,
}) => {
  const { owner, job } = await editTitleOffline(page, environment);
  await fillLocation(page, 'Boulder, CO');
  await waitForQueuedText(page, 'Boulder');
  await publishDraft(owner, job.id);
  await reconnectBackend(page);

  await expect(getVisibleText(page, 'This ad was published without your changes')).toBeInViewport();
  expect((await owner.api.get(`/jobs/${job.id}`)).title).toBe(job.title);
  await getButton(page, 'Save changes').click();
  await waitForServerJob(owner, job.id, { title: 'Offline Barista', location: 'Denver, CO' });
  await expect(getVisibleText(page, 'Title and description saved')).toBeVisible();
  await getButton(page, 'Keep as a new draft').click();
  await expect
    .poll(() => listServerDrafts(owner))
    .toMatchObject([{ title: 'Offline Barista', location: 'Boulder, CO' }]);
});

test('a queued save does not restore a deleted draft, and its text can become a new one', async ({
  page,
  environment,
}) => {
  const { owner, job } = await editTitleOffline(page, environment);
  await owner.api.delete(`/jobs/${job.id}`);
  await reconnectBackend(page);
  await waitForQueuedText(page, 'job_deleted');
  expect(await listServerDrafts(owner)).toEqual([]);

  await page.goto('/');
  await getButton(page, 'Review changes').click();
  await getButton(page, 'Keep as a new draft').click();
  await waitForSaveStatus(page, 'Saved');
  const [draft] = await listServerDrafts(owner);
  expect(draft.id).not.toBe(job.id);
  await waitForServerJob(owner, draft.id, { title: 'Offline Barista', description: job.description });
});

test('deleting a draft straight after typing removes it from the list and the server', async ({
  page,
  environment,
}) => {
  const owner = await createTestCompany(environment);
  await createTestDraft(owner);
  await openApp(page, owner, '/?tab=drafts');
  await getButton(page, /Morning Barista/).click();
  await getField(page, 'Job title').fill('Abandoned');
  await getButton(page, 'Delete draft').click();
  await getButton(page, 'Delete').click();

  await expect(getVisibleText(page, 'No drafts')).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Drafts', exact: true })).toBeVisible();
  expect(await listServerDrafts(owner)).toEqual([]);
});

test('a cached list of drafts shrinks after a restart without an error', async ({ page, environment }) => {
  const owner = await createTestCompany(environment, { card: null });
  const drafts = [];
  for (const title of ['Line Cook', 'Dishwasher', 'Shift Lead']) drafts.push(await createTestDraft(owner, { title }));
  await openApp(page, owner, '/?tab=drafts');
  await waitForPersistedText(page, 'Shift Lead');
  await page.goto('/metadata.json');
  for (const { id } of drafts.slice(0, 2)) await owner.api.delete(`/jobs/${id}`);

  await page.goto('/?tab=drafts');

  await expect(getVisibleText(page, 'Shift Lead')).toBeVisible();
  await expect(getVisibleText(page, /Line Cook|Dishwasher/)).toHaveCount(0);
});

test('Discard keeps an earlier offline save of a live ad', async ({ page, environment }) => {
  const { owner, job } = await editTitleOffline(page, environment, publishTestJob);
  await getButton(page, 'Save changes').click();
  await expect(getVisibleText(page, 'We’ll send it as soon as we can')).toBeVisible();
  await page.goto(`/jobs/${job.id}/edit`);
  await getField(page, 'Job title').fill('Discarded Barista');

  for (const name of ['Back', 'Discard changes']) await getButton(page, name).click();
  await reconnectBackend(page);

  await waitForServerJob(owner, job.id, { title: 'Offline Barista' });
});
