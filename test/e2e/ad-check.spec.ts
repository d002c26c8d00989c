import { createTestCompany, createTestDraft, VALID_JOB_FIELDS } from '../support/factories';
import { expectNoAxeViolations } from './support/accessibility';
import { expect, getButton, getField, getVisibleText, openApp, test } from './support/fixtures';
import { openJobEditor, waitForServerJob } from './support/job-editor';

test('the ad check applies a fix, undoes it after the sheet closes, and never blocks', async ({
  page,
  environment,
}) => {
  const owner = await createTestCompany(environment);
  const description = `${VALID_JOB_FIELDS.description} No pregnant women.`;
  const draft = await createTestDraft(owner, { title: 'HEAD BARISTA', description });
  await openJobEditor(page, owner, draft);
  await getButton(page, /^Ad check: \d suggestions/).click();
  await expect(getVisibleText(page, 'Colorado requires pay in job ads.')).toBeVisible();
  await expectNoAxeViolations(page);
  await getButton(page, 'Use “Head Barista”').click();
  await waitForServerJob(owner, draft.id, { title: 'Head Barista' });

  await getButton(page, 'Edit these words').click();
  const descriptionField = getField(page, 'Description');
  await expect(descriptionField).toBeFocused();
  await expect
    .poll(() => descriptionField.evaluate((field) => field.value.slice(field.selectionStart, field.selectionEnd)))
    .toBe('No pregnant women');

  await getButton(page, /^Undo last fix/).click();
  await waitForServerJob(owner, draft.id, { title: 'HEAD BARISTA', description });
  await getButton(page, 'Next').click();
  await expect(getButton(page, 'Publish')).toBeEnabled();
});

test('a mistyped role with extra words opens its template', async ({ page, environment }) => {
  await openApp(page, await createTestCompany(environment));
  await getButton(page, 'Post').click();
  await page.getByLabel('Search roles').fill('part time buser');
  await getButton(page, 'Busser').click();
  await expect(getField(page, 'Description')).toHaveValue(/reset tables/);
});
