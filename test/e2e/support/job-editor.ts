import { expect, getButton, getField, getVisibleText, openApp, waitForPersistedText } from './fixtures';

/** Opens the editor and waits until the job is also available offline. */
export async function openJobEditor(page, account, job) {
  await openApp(page, account, `/jobs/${job.id}/edit`);
  await expect(getField(page, 'Job title')).toHaveValue(job.title);
  await waitForPersistedText(page, job.shortUrl);
}

export async function fillLocation(page, location) {
  await getButton(page, /^Location/).click();
  await getField(page, 'City or address').fill(location);
}

export async function closeDetailSheet(page) {
  await getButton(page, 'Done').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

export function waitForSaveStatus(page, status) {
  return expect(getVisibleText(page, new RegExp(`^${status}$`))).toBeVisible();
}

/** Waits until a stored entry of the write queue contains `text`. */
export function waitForQueuedText(page, text) {
  return page.waitForFunction(
    (queuedText) =>
      Object.keys(localStorage).some((key) => key.includes(':write:') && localStorage[key].includes(queuedText)),
    text,
  );
}

export async function listServerDrafts(account) {
  return (await account.api.get('/jobs?tab=drafts')).items;
}

export function waitForServerJob(account, jobId, expectedFields) {
  return expect.poll(() => account.api.get(`/jobs/${jobId}`)).toMatchObject(expectedFields);
}
