import { createTestCompany, createTestDraft } from '../support/factories';
import { createTestRecipient, listReceivedLines } from '../support/message-factories';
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
import { openJobEditor, waitForQueuedText, waitForSaveStatus, waitForServerJob } from './support/job-editor';

const STORAGE_WARNING = /storage is full/;

/** Makes every `setItem` fail, as on a full disk, until `restoreStorage()` is called in the page. */
function refuseStorageWrites() {
  const { setItem } = Storage.prototype;
  window.restoreStorage = () => (Storage.prototype.setItem = setItem);
  Storage.prototype.setItem = () => {
    throw new DOMException('The quota has been exceeded.', 'QuotaExceededError');
  };
}

/** Uses up the origin's real quota, so that only deleting a value makes room. */
function fillStorageQuota() {
  let filler = '';
  for (let length = 2 ** 23; length >= 1; length /= 2) {
    try {
      localStorage.setItem('filler', filler + 'x'.repeat(length));
      filler += 'x'.repeat(length);
    } catch {
      continue;
    }
  }
}

test('with full storage, the app starts signed in and sends a message once', async ({ page, environment }) => {
  const { owner, applicant } = await createTestRecipient(environment);
  await openApp(page, owner);
  await page.addInitScript(refuseStorageWrites);
  await page.goto(`/applicants/${applicant.id}/conversation`);

  await getField(page, 'Message').fill('Are you free tomorrow?');
  await getButton(page, 'Send').click();
  await expect(page.getByRole('article')).toContainText('Sent');
  await expect(getField(page, 'Message')).toHaveValue('');
  await expect(getVisibleText(page, STORAGE_WARNING)).toBeHidden();
  expect(listReceivedLines(environment, applicant)).toEqual(['Are you free tomorrow?']);
});

test('an offline edit that cannot be stored shows a warning until space is freed', async ({ page, environment }) => {
  const owner = await createTestCompany(environment);
  const job = await createTestDraft(owner);
  await openJobEditor(page, owner, job);
  await disconnectBackend(page);
  await page.evaluate(refuseStorageWrites);

  await getField(page, 'Job title').fill('Offline Barista');
  await expect(getVisibleText(page, STORAGE_WARNING)).toBeVisible();
  // A focused tab reloads the queue from storage.
  await page.evaluate(() => dispatchEvent(new Event('focus')));
  await waitForSaveStatus(page, 'Not saved');
  await expectNoAxeViolations(page);

  await page.evaluate(() => void window.restoreStorage());
  await waitForSaveStatus(page, 'On this device');
  await expect(getVisibleText(page, STORAGE_WARNING)).toBeHidden();
  await page.reload();
  await reconnectBackend(page);
  await waitForServerJob(owner, job.id, { title: 'Offline Barista' });
});

test('an offline edit takes the space of the query cache when the quota is used up', async ({ page, environment }) => {
  const owner = await createTestCompany(environment);
  const job = await createTestDraft(owner);
  await openJobEditor(page, owner, job);
  await disconnectBackend(page);
  await page.evaluate(fillStorageQuota);

  await getField(page, 'Job title').fill('Offline Barista');
  await waitForQueuedText(page, 'Offline Barista');
  await page.reload();
  await reconnectBackend(page);
  await waitForServerJob(owner, job.id, { title: 'Offline Barista' });
});

test('a sign-in that cannot be stored names the storage as the cause', async ({ page, environment }) => {
  const owner = await createTestCompany(environment, { card: null });
  await page.addInitScript(refuseStorageWrites);
  await page.goto('/sign-in');
  await getField(page, 'Email').fill(owner.email);
  await getField(page, 'Password').fill(owner.password);
  await getButton(page, 'Sign in').click();
  await expect(getVisibleText(page, /Free up some storage/)).toBeVisible();
});
