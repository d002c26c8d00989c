import { createTestCompany, createTestDraft, createTestEmail } from '../support/factories';
import { createJobWithApplicants, getApplicantRow } from './support/applicant-actions';
import { expect, getButton, getField, openApp, test } from './support/fixtures';

/**
 * Clicks `control`, then clicks the same point in the first frame that shows `nextText`. Returns the name of the
 * control that got the second click, which runs in the page so that a slow test runner cannot delay it.
 */
async function doubleTap(control, nextText) {
  const page = control.page();
  await control.hover();
  await page.evaluate((text) => {
    window.secondClick = new Promise((resolve) => {
      function repeatClick({ clientX, clientY }) {
        if (!document.body.innerText.includes(text))
          return requestAnimationFrame(() => repeatClick({ clientX, clientY }));
        const element = document.elementFromPoint(clientX, clientY);
        const target = element.closest('[role=button], [role=radio], [role=link], [role=tab]');
        resolve(target && (target.ariaLabel ?? target.textContent));
        element.dispatchEvent(new MouseEvent('click', { bubbles: true, clientX, clientY }));
      }
      addEventListener('click', (event) => requestAnimationFrame(() => repeatClick(event)), {
        once: true,
        capture: true,
      });
    });
  }, nextText);
  await control.click();
  return page.evaluate(() => window.secondClick);
}

test('a double tap on Publish does not confirm the payment', async ({ page, environment }) => {
  const owner = await createTestCompany(environment);
  const job = await createTestDraft(owner, { premiumBoardIds: ['apron-ladle'] });
  await openApp(page, owner, `/jobs/${job.id}/boards`);

  expect(await doubleTap(getButton(page, 'Publish'), 'Confirm and pay')).toBeNull();

  await getButton(page, 'Edit ad').click();
  await expect(getButton(page, 'Next')).toBeVisible();
  expect(environment.paymentGateway.listCharges(owner.company.id)).toEqual([]);
});

test('a double tap reaches neither a sheet that opens nor the screen behind one that closes', async ({
  page,
  environment,
}) => {
  const { owner, listPath } = await createJobWithApplicants(environment, [{ name: 'Ana Silva' }]);
  await openApp(page, owner, listPath);
  for (const name of ['More actions', /^Select applicants/, 'Select all']) await getButton(page, name).click();

  expect(await doubleTap(getButton(page, 'Change stage'), 'Rejected')).toBeNull();
  expect(await doubleTap(page.getByRole('radio', { name: 'Interview' }), 'Ana Silva')).toBeNull();

  await expect.poll(async () => (await owner.api.get(listPath)).items).toMatchObject([{ stage: 'interview' }]);
});

test('a double tap on a row rates no one, and the next star can be tapped at once', async ({ page, environment }) => {
  const names = ['Ada', 'Ben', 'Cleo'];
  const { owner, listPath } = await createJobWithApplicants(
    environment,
    names.map((name) => ({ name })),
  );
  for (const name of names) {
    await openApp(page, owner, listPath);
    expect(await doubleTap(getApplicantRow(page, name), 'Application')).toBeNull();
  }

  const nextStar = await page.getByRole('radio', { name: '4 stars' }).boundingBox();
  await page.getByRole('radio', { name: '3 stars' }).click();
  await page.mouse.click(nextStar.x + nextStar.width / 2, nextStar.y + nextStar.height / 2);

  const listRatings = async () => (await owner.api.get(listPath)).items.map(({ myRating }) => myRating);
  await expect.poll(listRatings).toEqual([4, null, null]);
});

test('a double tap on Next or Send request does not press the button that replaces it', async ({
  page,
  environment,
}) => {
  const owner = await createTestCompany(environment);
  await openApp(page, owner, `/jobs/${(await createTestDraft(owner)).id}/edit`);
  expect.soft(await doubleTap(getButton(page, 'Next'), 'Where it goes')).toBeNull();

  await page.goto('/support');
  await page.getByRole('textbox').fill('Is the pay too low for Denver?');
  expect(await doubleTap(getButton(page, 'Send request'), 'Done')).toBeNull();
});

test('a double tap on Send invite sends one invite', async ({ page, environment }) => {
  const owner = await createTestCompany(environment, { card: null });
  const email = createTestEmail();
  let requestCount = 0;
  page.on('request', (request) => request.method() === 'POST' && request.url().endsWith('/invites') && requestCount++);
  await openApp(page, owner, '/team');
  await getField(page, 'Email').fill(email);

  // Both clicks arrive before a render, as on a phone whose JavaScript thread is busy.
  await getButton(page, 'Send invite').evaluate((button) => [button.click(), button.click()]);

  await expect(page.getByRole('button', { name: email })).toBeVisible();
  expect(requestCount).toBe(1);
});

test('a double tap on a role does not press Next', async ({ page, environment }) => {
  await openApp(page, await createTestCompany(environment), '/post');
  const role = getButton(page, /^Cashier/);
  await role.evaluate((element) => element.scrollIntoView({ block: 'end' }));

  expect(await doubleTap(role, 'Job title')).toBeNull();

  await expect(getField(page, 'Job title')).toHaveValue('Cashier');
});
