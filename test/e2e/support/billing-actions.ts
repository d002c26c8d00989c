import { VALID_CARD } from '../../support/factories';
import { getButton, getField, getVisibleText } from './fixtures';

export async function submitCardForm(page, number) {
  await getField(page, 'Card number').fill(number);
  await getField(page, 'Expiration date').fill(`${VALID_CARD.expiryMonth}/${VALID_CARD.expiryYear}`);
  await getField(page, 'Security code').fill(VALID_CARD.cvc);
  await getButton(page, 'Save card').click();
}

export function getSummaryRow(page, label) {
  return getVisibleText(page, new RegExp(`^${label}$`)).locator('..');
}
