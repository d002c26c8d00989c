import { createTestCompany, createTestDraft } from '../support/factories';
import { createJobWithApplicants } from './support/applicant-actions';
import { expect, getButton, openApp, test } from './support/fixtures';

/**
 * Clicks `button`, then clicks the center of the control labeled `nextLabel` in the first frame that shows it.
 * The second click runs in the page, so that a slow test runner cannot delay it.
 */
async function doubleTapButton(page, button, nextLabel) {
  await button.hover();
  const secondClick = page.waitForFunction((label) => {
    const control = [...document.querySelectorAll('[role=button], [role=radio]')].find(({ textContent }) =>
      textContent.startsWith(label),
    );
    if (!control?.checkVisibility()) return false;
    const { x, y, width, height } = control.getBoundingClientRect();
    document.elementFromPoint(x + width / 2, y + height / 2).dispatchEvent(new MouseEvent('click', { bubbles: true }));
    return true;
  }, nextLabel);
  await button.click();
  await secondClick;
}

test('a double tap on Publish does not confirm the payment', async ({ page, environment }) => {
  const owner = await createTestCompany(environment);
  const job = await createTestDraft(owner, { premiumBoardIds: ['apron-ladle'] });
  await openApp(page, owner, `/jobs/${job.id}/boards`);

  await doubleTapButton(page, getButton(page, 'Publish'), 'Confirm and pay');

  await getButton(page, 'Edit ad').click();
  await expect(getButton(page, 'Next')).toBeVisible();
  expect(environment.paymentGateway.listCharges(owner.company.id)).toEqual([]);
});

test('a double tap on Change stage rejects no one', async ({ page, environment }) => {
  const { owner, listPath } = await createJobWithApplicants(environment, [{ name: 'Ana Silva' }]);
  await openApp(page, owner, listPath);
  for (const name of ['More actions', /^Select applicants/, 'Select all']) await getButton(page, name).click();

  await doubleTapButton(page, getButton(page, 'Change stage'), 'Rejected');

  await page.getByRole('radio', { name: 'Interview' }).click();
  await expect.poll(async () => (await owner.api.get(listPath)).items).toMatchObject([{ stage: 'interview' }]);
});
