import { TEST_CARD_NUMBERS } from '../../fake-payment-gateway';
import { createTestCompany, createTestDraft, VALID_CARD } from '../../support/factories';
import { getButton, getField, getVisibleText, openApp } from './fixtures';

export const PREMIUM_DRAFT_FIELDS = { premiumBoardIds: ['apron-ladle'] };

export function getHeading(page, name) {
  return page.getByRole('heading', { name, exact: true });
}

export async function openPremiumCheckout(page, environment, number = TEST_CARD_NUMBERS.approved) {
  const owner = await createTestCompany(environment, { card: { ...VALID_CARD, number } });
  const job = await createTestDraft(owner, PREMIUM_DRAFT_FIELDS);
  await openApp(page, owner, `/jobs/${job.id}/checkout`);
  await getButton(page, 'Confirm and pay $15.00').waitFor();
  return { owner, job };
}

export function listChargedAmounts(environment, owner) {
  return environment.paymentGateway.listCharges(owner.company.id).map(({ amount }) => amount);
}

export async function submitCardForm(page, number) {
  await getField(page, 'Card number').fill(number);
  await getField(page, 'Expiration date').fill(`${VALID_CARD.expiryMonth}/${VALID_CARD.expiryYear}`);
  await getField(page, 'Security code').fill(VALID_CARD.cvc);
  await getButton(page, 'Save card').click();
}

export function getSummaryRow(page, label) {
  return getVisibleText(page, new RegExp(`^${label}$`)).locator('..');
}
