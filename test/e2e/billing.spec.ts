import { readFile } from 'node:fs/promises';

import { TEST_CARD_NUMBERS } from '../fake-payment-gateway';
import { createTestCompany, publishTestJob, VALID_CARD } from '../support/factories';
import { renderFirstPdfPage } from '../support/pdf-page';
import { createTestMember } from '../support/team-factories';
import { waitForMail } from '../support/wait';
import { getSummaryRow, submitCardForm } from './support/billing-actions';
import { expect, getButton, getField, getVisibleText, openApp, test, waitForPersistedText } from './support/fixtures';

test('the card form formats and validates as the owner types', async ({ page, environment }) => {
  await openApp(page, await createTestCompany(environment, { card: null }), '/billing');
  await expect(getVisibleText(page, 'Free trial not started')).toBeVisible();
  await getButton(page, 'Add a card').click();
  const numberField = getField(page, 'Card number');

  await numberField.pressSequentially('4242424242424241');
  await expect(page.getByRole('alert')).toHaveText('Check the card number for a typo.');
  await numberField.press('Backspace');
  await numberField.press('2');
  await expect(numberField).toHaveValue('4242 4242 4242 4242');
  await expect(page.getByRole('alert')).toHaveCount(0);

  await getField(page, 'Expiration date').pressSequentially('321');
  await expect(getField(page, 'Expiration date')).toHaveValue('03/21');
  await expect(page.getByRole('alert')).toHaveText('This card has expired.');

  await getButton(page, 'Back').click();
  await getButton(page, 'Keep editing').click();
  await expect(numberField).toHaveValue('4242 4242 4242 4242');
});

test('a refused replacement keeps the old card, and no card number is stored on the device', async ({
  page,
  environment,
}) => {
  const now = environment.clock.now();
  const card = { ...VALID_CARD, expiryMonth: now.getUTCMonth() + 1, expiryYear: now.getUTCFullYear() };
  await openApp(page, await createTestCompany(environment, { card }), '/billing');
  await expect(getVisibleText(page, 'Your card expires soon')).toBeVisible();
  await getButton(page, 'Replace card').click();

  await submitCardForm(page, TEST_CARD_NUMBERS.incorrectCvc);
  await expect(page.getByRole('alert')).toContainText(
    'security code is incorrect. Your Visa ending in 4242 is still on file.',
  );
  await submitCardForm(page, '5555-5555-5555-4444');

  await expect(page.getByRole('heading', { name: 'Mastercard ending in 4444' })).toBeVisible();
  await expect(getVisibleText(page, 'Your card expires soon')).toHaveCount(0);
  await waitForPersistedText(page, 'Mastercard');
  const storedText = JSON.stringify([
    await page.context().storageState({ indexedDB: true }),
    await page.evaluate(() => [{ ...sessionStorage }, history.state, location.href]),
  ]);
  expect(storedText.replace(/[ -]/g, '')).not.toMatch(new RegExp(`5555555555554444|${TEST_CARD_NUMBERS.incorrectCvc}`));
});

test('a receipt shows its refund and downloads as a PDF', async ({ page, environment }) => {
  const owner = await createTestCompany(environment);
  environment.boards.setResponseMode('deskfinch', 'rejecting');
  try {
    await publishTestJob(owner, { premiumBoardIds: ['deskfinch'] });
    await environment.advanceClock(73);
    await waitForMail(environment, owner.email, /refund/);
  } finally {
    environment.boards.setResponseMode('deskfinch', 'ok');
  }
  await openApp(page, owner, '/billing');
  await expect(getVisibleText(page, 'Free trial: 7 days left')).toBeVisible();

  await page.getByRole('button', { name: /Morning Barista.*\$45\.00 refunded/ }).click();
  await expect(getSummaryRow(page, 'Total after refund')).toContainText('$0.00');
  const [download] = await Promise.all([page.waitForEvent('download'), getButton(page, 'Download PDF').click()]);

  expect(download.suggestedFilename()).toMatch(/^Hirebell receipt HB-\d+\.pdf$/);
  expect((await renderFirstPdfPage(await readFile(await download.path()))).text).toContain('Refund for Deskfinch');
});

test('correcting digits in the middle of a card field keeps the cursor there', async ({ page, environment }) => {
  await openApp(page, await createTestCompany(environment), '/billing/card');

  for (const [label, digits, cursorIndex, expectedText] of [
    ['Expiration date', '1231', 2, '03/31'],
    ['Card number', '4242424242424242', 8, '4242 4032 4242 4242'],
  ]) {
    const field = getField(page, label);
    await field.pressSequentially(digits);
    await field.evaluate((input, index) => input.setSelectionRange(index, index), cursorIndex);
    for (const key of ['Backspace', 'Backspace', '0', '3']) await page.keyboard.press(key);

    await expect(field).toHaveValue(expectedText);
    await expect(field).toHaveJSProperty('selectionStart', cursorIndex);
  }
});

test('Billing downloads the statement, and sets and removes the second address', async ({ page, environment }) => {
  const owner = await createTestCompany(environment);
  await openApp(page, owner, '/billing');
  await expect(getButton(page, /^Receipt copies/)).toBeVisible();
  await expect(getButton(page, /statement/)).toBeHidden();
  await publishTestJob(owner, { premiumBoardIds: ['apron-ladle'] });

  await page.getByRole('button', { name: /^\d{4} statement.*\$15\.00/ }).click();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', { name: /^CSV/ }).click(),
  ]);
  expect(await readFile(await download.path(), 'utf8')).toContain('15.00,USD');

  for (const [text, expectedDescription] of [
    ['Books@example.com', 'books@example.com'],
    ['', 'For your bookkeeper'],
  ]) {
    const row = page.getByRole('button', { name: /^Receipt copies/ });
    await row.click();
    await getField(page, 'Email').fill(text);
    await getButton(page, 'Save').click();
    await expect(row).toContainText(expectedDescription);
  }
});

test('Close early names the refund that it forfeits', async ({ page, environment }) => {
  const owner = await createTestCompany(environment);
  environment.boards.setResponseMode('deskfinch', 'rejecting');
  try {
    const job = await publishTestJob(owner, { premiumBoardIds: ['deskfinch', 'apron-ladle'] });
    await environment.advanceClock(70);
    await openApp(page, owner, `/jobs/${job.id}`);

    await getButton(page, 'Actions').click();
    await getButton(page, 'Close early').click();

    await expect(page.getByRole('dialog', { name: 'Close this job early?' })).toContainText(
      /give up a \$45\.00 refund.*live on Deskfinch\./,
    );
  } finally {
    environment.boards.setResponseMode('deskfinch', 'ok');
  }
});

test('a former owner’s receipt closes and leaves the device', async ({ page, environment }) => {
  const owner = await createTestCompany(environment);
  const member = await createTestMember(environment, owner);
  await publishTestJob(owner);
  const [receipt] = (await owner.api.get('/billing/receipts')).items;
  await openApp(page, owner, `/billing/receipts/${receipt.id}`);
  await waitForPersistedText(page, receipt.number);

  await owner.api.post('/company/transfer', { userId: member.user.id, password: owner.password });

  await expect(page).toHaveURL(/\/settings$/);
  await expect
    .poll(async () => JSON.stringify(await page.context().storageState({ indexedDB: true })))
    .not.toContain(receipt.number);
});
