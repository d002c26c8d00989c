import { randomUUID } from 'node:crypto';

import { createTestApplicant } from '../support/applicant-factories';
import { createTestCompany, createTestDraft } from '../support/factories';
import { chooseFilters, expectListedNames, getApplicantRow } from './support/applicant-actions';
import { disconnectBackend, expect, getButton, getVisibleText, openApp, test } from './support/fixtures';

test('rows show the answers, and Meets requirements filters by them, also offline', async ({ page, environment }) => {
  const weekends = { id: randomUUID(), type: 'yes_no', prompt: 'Can you work weekends?', preferredAnswers: ['Yes'] };
  const experience = {
    id: randomUUID(),
    type: 'single_choice',
    prompt: 'How much experience do you have?',
    options: ['None yet', 'More than 3 years'],
  };
  const owner = await createTestCompany(environment, { card: null });
  const job = await createTestDraft(owner, { screeningQuestions: [weekends, experience] });
  for (const fields of [
    { name: 'Ada', answers: { [weekends.id]: 'Yes', [experience.id]: 'More than 3 years' } },
    { name: 'Ben', answers: { [weekends.id]: 'No' }, coverLetter: 'I drive a forklift.' },
    { name: 'Cleo' },
  ]) {
    await createTestApplicant(environment, job, fields);
    environment.clock.advanceTime(60_000);
  }
  await openApp(page, owner, `/jobs/${job.id}/applicants`);
  await expect(getApplicantRow(page, 'Ada')).toContainText('Weekends ✓ · 3+ years');
  await expect(getApplicantRow(page, 'Ben')).toContainText('Weekends ✗');
  await expect(getApplicantRow(page, 'Cleo')).toHaveAccessibleName(/Weekends: unknown/);

  await page.getByRole('searchbox').fill('forklift');
  await expectListedNames(page, ['Ben']);
  await getButton(page, 'Clear search').click();
  await expectListedNames(page, ['Cleo', 'Ben', 'Ada']);

  await disconnectBackend(page);
  await chooseFilters(page, 'Meets requirements');
  await expectListedNames(page, ['Cleo', 'Ada']);
  await page.getByRole('searchbox').fill('drive');
  await expect(getVisibleText(page, /search covers only the names, emails and phones/)).toBeVisible();
});
