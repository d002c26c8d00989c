import { TEST_CARD_NUMBERS } from '../fake-payment-gateway';
import { createTestCompany } from '../support/factories';
import { getHeading, listChargedAmounts, openPremiumCheckout, submitCardForm } from './support/billing-actions';
import { expect, getButton, getVisibleText, openApp, test } from './support/fixtures';

async function openBankPage(page) {
  const [bankPage] = await Promise.all([page.waitForEvent('popup'), getButton(page, 'Continue to your bank').click()]);
  await getHeading(bankPage, 'Test Bank').waitFor();
  return bankPage;
}

async function answerChallenge(page, buttonName) {
  const bankPage = await openBankPage(page);
  await Promise.all([bankPage.waitForEvent('close'), getButton(bankPage, buttonName).click()]);
}

test('a payment goes live after the bank’s page approves it', async ({ page, environment }) => {
  const { owner } = await openPremiumCheckout(page, environment, TEST_CARD_NUMBERS.chargeChallenge);
  await getButton(page, 'Confirm and pay $15.00').click();

  await answerChallenge(page, 'Approve');

  await expect(getHeading(page, 'Your job is live')).toBeVisible();
  expect(listChargedAmounts(environment, owner)).toEqual([1500]);
});

test('an abandoned challenge ends as a draft, at the owner’s request or after 30 minutes', async ({
  page,
  environment,
}) => {
  const { owner } = await openPremiumCheckout(page, environment, TEST_CARD_NUMBERS.chargeChallenge);
  await getButton(page, 'Confirm and pay $15.00').click();
  await (await openBankPage(page)).close();

  await getButton(page, 'Cancel payment').click();
  await getButton(page, 'Confirm and pay $15.00').click();
  await getButton(page, 'Continue to your bank').waitFor();
  await environment.advanceClock(0.5);

  await expect(page.getByRole('alert')).toContainText('Your bank needed a confirmation');
  expect(listChargedAmounts(environment, owner)).toEqual([]);
  await page.goto(new URL('/?tab=drafts', page.url()).href);
  await expect(getVisibleText(page, /^Payment failed$/).first()).toBeVisible();
});

test('a challenged card is saved on the processor’s word, not the return link’s', async ({ page, environment }) => {
  await openApp(page, await createTestCompany(environment), '/billing/card');
  await submitCardForm(page, TEST_CARD_NUMBERS.setupChallenge);

  await answerChallenge(page, 'Refuse');
  await expect(page.getByRole('alert')).toContainText('Your Visa ending in 4242 is still on file.');
  await getButton(page, 'Save card').click();
  await answerChallenge(page, 'Approve');

  await expect(getHeading(page, 'Visa ending in 3155')).toBeVisible();
});
