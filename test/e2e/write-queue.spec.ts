import { createTestCompany, createTestDraft } from '../support/factories';
import { postTestMessage } from '../support/message-factories';
import { createTestMember } from '../support/team-factories';
import { chooseOption, createJobWithApplicants } from './support/applicant-actions';
import { expect, getButton, getField, getVisibleText, openApp, test, waitForPersistedText } from './support/fixtures';

function serializeEntry(entryId, type, payload) {
  const state = { createdAt: new Date().toISOString(), attemptCount: 0, mayBeApplied: false, failure: null };
  return JSON.stringify({ id: entryId, entryId, sequence: 1, type, orderingKey: entryId, payload, ...state });
}

function readStorage(page) {
  return page.evaluate(() => JSON.stringify(localStorage));
}

test('unreadable queue entries show their text until they are discarded', async ({ page, environment }) => {
  const owner = await createTestCompany(environment, { card: null });
  const entries = {
    truncated: serializeEntry('truncated', 'applicant.note', { body: 'Says "yes" to weekends, but' }).split(', but')[0],
    unknownType: serializeEntry('unknownType', 'applicant.tag', { label: 'Call back in May' }),
    invalidPayload: serializeEntry('invalidPayload', 'jobs.autosave', { title: 'Weekend Baker' }),
  };
  await page.goto('/metadata.json');
  for (const [entryId, json] of Object.entries(entries))
    await page.evaluate(
      (entry) => localStorage.setItem(...entry),
      [`hirebell:user:${owner.user.id}:write:${entryId}`, json],
    );
  await openApp(page, owner);

  await getButton(page, /^3 changes couldn’t be saved/).click();

  for (const text of ['Says "yes" to weekends', 'Call back in May', 'Weekend Baker'])
    await expect(page.getByRole('dialog').getByText(text, { exact: true })).toBeVisible();
  await expect(getButton(page, /^Retry/)).toHaveCount(0);
  for (const expectedCount of [2, 1, 0]) {
    await getButton(page, 'Discard').first().click();
    await expect(getButton(page, 'Discard')).toHaveCount(expectedCount);
  }
  expect(await readStorage(page)).not.toContain(':write:');
});

test('deleting an applicant deletes their unsent note, queued writes and cached conversation', async ({
  page,
  environment,
}) => {
  const { owner, applicants } = await createJobWithApplicants(environment, [{ name: 'Ana Silva' }]);
  await postTestMessage(owner, applicants[0], 'Sent remark');
  await page.route(/\/(read|notes|applicants)$/, (route) =>
    route.request().method() === 'GET'
      ? route.fallback()
      : route.fulfill({ status: 503, headers: { 'access-control-allow-origin': '*' } }),
  );
  await openApp(page, owner, '/inbox');
  await waitForPersistedText(page, 'Sent remark');
  await page.goto(`/applicants/${applicants[0].id}`);
  await chooseOption(page, /^Stage/, 'Reviewing');
  await page.getByRole('tab', { name: 'Notes' }).click();
  await getField(page, 'Note').fill('Queued remark');
  await getButton(page, 'Add note').click();
  await expect(getField(page, 'Note')).toHaveValue('');
  await getField(page, 'Note').fill('Unsent remark');
  await page.getByRole('tab', { name: 'Application' }).click();

  for (const name of ['Delete applicant', 'Delete for good']) await getButton(page, name).click();

  await expect(getVisibleText(page, 'Applicant deleted.')).toBeVisible();
  await expect.poll(() => readStorage(page)).not.toMatch(/remark|:write:/);
});

test('a repeated publish request says that the owner was already asked', async ({ page, environment }) => {
  const member = await createTestMember(environment, await createTestCompany(environment));
  const job = await createTestDraft(member);
  await openApp(page, member, `/jobs/${job.id}/boards`);
  await getButton(page, 'Ask the owner to publish').click();
  await expect(getVisibleText(page, 'We’re letting the owner know')).toBeVisible();

  for (const name of [/^Draft/, 'Next', 'Ask the owner to publish']) await getButton(page, name).click();

  await expect(getVisibleText(page, 'The owner has already been asked')).toBeVisible();
});
