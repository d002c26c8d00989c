import { millisecondsInDay } from 'date-fns/constants';

import { TEST_CARD_NUMBERS } from '../fake-payment-gateway';
import { createTestCompany, createTestDraft, publishTestJob, VALID_CARD } from '../support/factories';
import {
  getHeading,
  getSummaryRow,
  listChargedAmounts,
  openPremiumCheckout,
  PREMIUM_DRAFT_FIELDS,
  submitCardForm,
} from './support/billing-actions';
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
import { dropNextResponse } from './support/lost-response';

test('Acceptance check 2: with no card, Billing opens first and Checkout then shows "Free – trial"', async ({
  page,
  environment,
}) => {
  const owner = await createTestCompany(environment, { card: null });
  const job = await createTestDraft(owner);
  await openApp(page, owner, `/jobs/${job.id}/boards`);

  await getButton(page, 'Publish').click();

  await expect(getHeading(page, 'Billing')).toBeVisible();
  await submitCardForm(page, TEST_CARD_NUMBERS.approved);
  await expect(getHeading(page, 'Checkout')).toBeVisible();
  await expect(getSummaryRow(page, 'Standard post')).toContainText('Free – trial');
  await getButton(page, 'Confirm and publish for free').click();
  await expect(getHeading(page, 'Your job is live')).toBeVisible();
  expect(listChargedAmounts(environment, owner)).toEqual([]);
});

test('Acceptance check 3: in the trial the total is the premium price, and the job is live for 30 days', async ({
  page,
  environment,
}) => {
  const owner = await createTestCompany(environment);
  const job = await createTestDraft(owner);
  await openApp(page, owner, `/jobs/${job.id}/boards`);

  await page.getByRole('checkbox', { name: /^Apron & Ladle/ }).click();
  await getButton(page, 'Publish').click();

  await expect(getButton(page, 'Confirm and pay $15.00')).toBeVisible();
  await expect(getSummaryRow(page, 'Standard post')).toContainText('Free – trial');
  await expect(getSummaryRow(page, 'Apron & Ladle')).toContainText('$15.00');
  await expect(getSummaryRow(page, 'Total')).toContainText('$15.00');
  await getButton(page, 'Confirm and pay $15.00').click();
  await expect(getVisibleText(page, '127 of 127 boards live')).toBeVisible();
  const { status, postedAt, expiresAt } = await owner.api.get(`/jobs/${job.id}`);
  expect(status).toBe('live');
  expect(Date.parse(expiresAt) - Date.parse(postedAt)).toBe(30 * millisecondsInDay);
  expect(listChargedAmounts(environment, owner)).toEqual([1500]);
});

test('Acceptance check 4: 11 days after the first post the base fee is charged and a receipt appears', async ({
  page,
  environment,
}) => {
  const owner = await createTestCompany(environment);
  await publishTestJob(owner);
  await environment.advanceClock(11 * 24);
  const job = await createTestDraft(owner, { title: 'Weekend Baker' });
  await openApp(page, owner, `/jobs/${job.id}/boards`);

  await getButton(page, 'Publish').click();
  await getButton(page, 'Confirm and pay $49.00').click();
  await getButton(page, 'Back to Jobs').click();
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: /^Billing/ }).click();

  await expect(getSummaryRow(page, 'Spent this year')).toContainText('$49.00');
  await page.getByRole('button', { name: /Weekend Baker.*\$49\.00/ }).click();
  await expect(getSummaryRow(page, 'Standard post')).toContainText('$49.00');
  await expect(getSummaryRow(page, 'Paid with')).toContainText('Visa ending in 4242');
  expect(listChargedAmounts(environment, owner)).toEqual([4900]);
});

test('Acceptance check 5: a decline shows its reason and leaves a draft with no distribution', async ({
  page,
  environment,
}) => {
  await page.setViewportSize({ width: 320, height: 480 });
  const { owner, job } = await openPremiumCheckout(page, environment, TEST_CARD_NUMBERS.declined);
  await getVisibleText(page, /hours are refunded/).scrollIntoViewIfNeeded();

  await getButton(page, 'Confirm and pay $15.00').click();

  await expect(page.getByRole('alert')).toContainText('declined because it doesn’t have enough funds');
  await expect(page.getByRole('alert')).toBeInViewport({ ratio: 1 });
  expect(await owner.api.get(`/jobs/${job.id}`)).toMatchObject({ status: 'draft', distributions: [] });

  await getButton(page, 'Use another card').click();
  await submitCardForm(page, TEST_CARD_NUMBERS.approved);
  await expect(page.getByRole('button', { name: /^Visa ending in 4242/ })).toBeVisible();
  await expect(page.getByRole('alert')).toHaveCount(0);
  await getButton(page, 'Confirm and pay $15.00').click();
  await expect(getHeading(page, 'Your job is live')).toBeVisible();
  expect(listChargedAmounts(environment, owner)).toEqual([1500]);
});

test('Checkout shows the details that will lock, and leads back to them', async ({ page, environment }) => {
  await openPremiumCheckout(page, environment);
  await expect(getVisibleText(page, 'Pay not stated')).toBeVisible();

  await getButton(page, 'Edit ad').click();
  await getField(page, 'Minimum pay').fill('19');
  for (const name of ['Next', 'Publish']) await getButton(page, name).click();

  await expect(getButton(page, 'Confirm and pay $15.00')).toBeVisible();
  await expect(getVisibleText(page, /^\$19 an hour$/)).toBeVisible();
});

test('a trial that ends before Confirm asks again at the new price', async ({ page, environment }) => {
  const owner = await createTestCompany(environment);
  await publishTestJob(owner);
  await openApp(page, owner, `/jobs/${(await createTestDraft(owner)).id}/checkout`);
  await getButton(page, 'Confirm and publish for free').waitFor();
  await environment.advanceClock(10 * 24);

  await getButton(page, 'Confirm and publish for free').click();

  await expect(page.getByRole('alert')).toContainText('Your free trial just ended');
  expect(listChargedAmounts(environment, owner)).toEqual([]);
  await getButton(page, 'Confirm and pay $49.00').click();
  await expect(getHeading(page, 'Your job is live')).toBeVisible();
});

test('a timeout shows "Confirming payment" across a reload until the reconciler settles it', async ({
  page,
  environment,
}) => {
  const { owner } = await openPremiumCheckout(page, environment, TEST_CARD_NUMBERS.timeout);
  environment.clock.freezeTime();
  try {
    await getButton(page, 'Confirm and pay $15.00').click();
    await expect(getHeading(page, 'Confirming payment')).toBeVisible();
    await page.reload();
    await expect(getHeading(page, 'Confirming payment')).toBeVisible();
  } finally {
    environment.clock.resumeTime();
  }

  await environment.advanceClock(0.1);

  await expect(getHeading(page, 'Your job is live')).toBeVisible();
  expect(listChargedAmounts(environment, owner)).toEqual([1500]);
});

test('a pending payment that is declined returns to Checkout with the reason', async ({ page, environment }) => {
  await openPremiumCheckout(page, environment, TEST_CARD_NUMBERS.declined);
  environment.paymentGateway.charge = () => Promise.reject(new Error('Charge request timed out'));
  try {
    await getButton(page, 'Confirm and pay $15.00').click();
    await expect(getHeading(page, 'Confirming payment')).toBeVisible();
  } finally {
    delete environment.paymentGateway.charge;
  }

  await environment.advanceClock(0.1);

  await expect(page.getByRole('alert')).toContainText('doesn’t have enough funds');
  await expect(getButton(page, 'Use another card')).toBeVisible();
});

test('a lost response to Confirm still ends on Published with one charge', async ({ page, environment }) => {
  const { owner, job } = await openPremiumCheckout(page, environment);
  await dropNextResponse(page, environment, `/jobs/${job.id}/checkout`);

  await getButton(page, 'Confirm and pay $15.00').click();

  await expect(getHeading(page, 'Your job is live')).toBeVisible();
  expect(listChargedAmounts(environment, owner)).toEqual([1500]);
});

test('offline, Confirm needs a connection and no earlier quote is shown', async ({ page, environment }) => {
  const { owner, job } = await openPremiumCheckout(page, environment);
  await disconnectBackend(page);
  await expect(getButton(page, 'Confirm needs a connection')).toBeDisabled();
  await page.getByRole('button', { name: /^Visa ending in 4242/ }).click();
  await expect(getButton(page, 'Connect to save this card')).toBeDisabled();

  await getButton(page, 'Back').click();

  await expect(getButton(page, 'Confirm needs a connection')).toBeDisabled();
  await expect(getVisibleText(page, '$15.00')).toHaveCount(0);
  await owner.api.put(`/jobs/${job.id}`, { premiumBoardIds: ['shiftlark'] });
  await reconnectBackend(page);
  await expect(getButton(page, 'Confirm and pay $25.00')).toBeEnabled();
});

test('Back from Published or from the job leads to Jobs, not to the posting steps', async ({ page, environment }) => {
  await openApp(page, await createTestCompany(environment));

  for (const [role, viewsJob] of [
    ['Barista', false],
    ['Line Cook', true],
  ]) {
    await page.getByRole('button', { name: /^Post/ }).last().click();
    await page
      .getByRole('button', { name: new RegExp(`^${role}`) })
      .first()
      .click();
    await getButton(page, 'Next').click();
    await getButton(page, 'Publish').click();
    await getButton(page, 'Confirm and publish for free').click();
    await expect(page).toHaveURL(/\/published$/);
    if (viewsJob) {
      await getButton(page, 'View job').click();
      await getButton(page, 'Back').click();
    } else {
      await page.goBack();
    }

    await expect(getHeading(page, 'Jobs')).toBeVisible();
    await expect(page.getByRole('button', { name: new RegExp(`${role}.*30 of 30 days left`) })).toBeVisible();
  }
});

test('leaving the card form without a card returns to Checkout, which offers it again', async ({
  page,
  environment,
}) => {
  const owner = await createTestCompany(environment, { card: null });
  await openApp(page, owner, `/jobs/${(await createTestDraft(owner)).id}/checkout`);
  await getField(page, 'Card number').waitFor();

  await getButton(page, 'Back').click();

  await expect(getSummaryRow(page, 'Standard post')).toContainText('Free – trial');
  await getButton(page, 'Add a card').click();
  await getField(page, 'Card number').waitFor();
  await page.reload();
  await submitCardForm(page, TEST_CARD_NUMBERS.approved);
  await expect(getButton(page, 'Confirm and publish for free')).toBeEnabled();
});

test('Published counts up to every board, and shares the job and its flyer', async ({ page, environment }) => {
  await page.emulateMedia({ reducedMotion: 'no-preference' });
  await openPremiumCheckout(page, environment);
  await getButton(page, 'Confirm and pay $15.00').click();
  await expect(getVisibleText(page, '127 of 127 boards live')).toBeVisible();

  const [download] = await Promise.all([page.waitForEvent('download'), getButton(page, 'Print flyer').click()]);
  await getButton(page, 'Share').click();

  expect(download.suggestedFilename()).toMatch(/\.pdf$/);
  await expect(page.getByRole('dialog', { name: 'Share this job' })).toBeVisible();
});

test('a board price that changes before Confirm also changes in step 3', async ({ page, environment }) => {
  const owner = await createTestCompany(environment);
  await openApp(page, owner, `/jobs/${(await createTestDraft(owner, PREMIUM_DRAFT_FIELDS)).id}/boards`);
  await expect(getSummaryRow(page, 'Total')).toContainText('$15.00');
  await getButton(page, 'Publish').click();
  await getButton(page, 'Confirm and pay $15.00').waitFor();
  const { boardCatalog } = environment.server.context;
  const board = boardCatalog.get('apron-ladle');
  boardCatalog.set(board.id, { ...board, price: 2200 });
  try {
    await getButton(page, 'Confirm and pay $15.00').click();
    await expect(getButton(page, 'Confirm and pay $22.00')).toBeVisible();

    await getButton(page, 'Back').click();

    await expect(page.getByRole('status', { name: 'Running total' })).toContainText('$22.00');
  } finally {
    boardCatalog.set(board.id, board);
  }
});

test('Checkout writes US$ for a Canadian owner, and follows a card replaced on another device', async ({
  page,
  environment,
}) => {
  const owner = await createTestCompany(environment, {
    country: 'CA',
    city: 'Toronto',
    region: 'ON',
    postcode: 'M5V 2T6',
  });
  await openApp(page, owner, `/jobs/${(await createTestDraft(owner, PREMIUM_DRAFT_FIELDS)).id}/checkout`);
  await expect(getSummaryRow(page, 'Total')).toContainText('US$15.00');

  await owner.api.put('/billing/card', { ...VALID_CARD, number: '5555555555554444' });

  await expect(page.getByRole('button', { name: /^Mastercard ending in 4444/ })).toBeVisible();
  await getButton(page, 'Confirm and pay US$15.00').click();
  await expect(getHeading(page, 'Your job is live')).toBeVisible();
});
