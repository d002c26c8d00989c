import { createTestApplicant } from '../../support/applicant-factories';
import { createTestCompany, createTestDraft } from '../../support/factories';
import { expect, getButton } from './fixtures';

/** Creates a company and an unpublished job whose applicants arrive a minute apart, in the given order. */
export async function createJobWithApplicants(environment, applicantFields) {
  const owner = await createTestCompany(environment, { card: null });
  const job = await createTestDraft(owner);
  const applicants = [];
  for (const fields of applicantFields) {
    applicants.push(await createTestApplicant(environment, job, fields));
    environment.clock.advanceTime(60_000);
  }
  return { owner, job, applicants, listPath: `/jobs/${job.id}/applicants` };
}

export function getApplicantRow(page, name) {
  return page.getByRole('link', { name: `${name},` });
}

export function expectListedNames(page, expectedNames) {
  const readNames = () => page.getByRole('link').evaluateAll((rows) => rows.map((row) => row.ariaLabel.split(',')[0]));
  return expect.poll(readNames).toEqual(expectedNames);
}

export async function chooseOption(page, buttonName, optionName) {
  await getButton(page, buttonName).click();
  await page.getByRole('dialog').getByRole('radio', { name: optionName }).click();
}

/** Presses each named choice of the applicant list's filter sheet, and closes the sheet. */
export async function chooseFilters(page, ...names) {
  await getButton(page, 'Filter and sort').click();
  const sheet = page.getByRole('dialog', { name: 'Filter and sort' });
  for (const name of names) await sheet.getByRole('radio', { name }).or(sheet.getByRole('checkbox', { name })).click();
  await getButton(sheet, 'Show applicants').click();
}
