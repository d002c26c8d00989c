import { getCardExpiryError, getCardExpiryStatus, type CardDetails, type SavedCard } from '@hirebell/contracts/cards';
import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';

import type { Context } from '../../platform/context';
import type { TableRow } from '../../platform/database/schema';
import { runTransaction } from '../../platform/database/transaction';
import { createValidationError, HttpError } from '../../platform/http/http-error';
import { enforceRateLimit, type RateLimit } from '../../platform/http/rate-limit';
import type { MemberActor } from '../../platform/sessions/sessions';
import { lockOwnedCompany } from '../companies';
import { createDeclineError } from './billing-errors';

// Both limits keep the route from being used to test stolen card numbers; one client can create many companies.
const SAVE_CARD_LIMIT: RateLimit = { name: 'card_saves_per_company', maxCount: 20, windowMs: millisecondsInHour };
const SAVE_CARD_ADDRESS_LIMIT: RateLimit = {
  name: 'card_saves_per_address',
  maxCount: 200,
  windowMs: millisecondsInDay,
};

type PaymentMethodRow = TableRow<'payment_methods'>;

export async function findPaymentMethod({ database }: Context, companyId: string): Promise<PaymentMethodRow | null> {
  return (
    (await database.selectFrom('payment_methods').selectAll().where('companyId', '=', companyId).executeTakeFirst()) ??
    null
  );
}

export function mapSavedCard(row: PaymentMethodRow, now: Date): SavedCard {
  const { brand, last4, expiryMonth, expiryYear } = row;
  return { brand, last4, expiryMonth, expiryYear, expiryStatus: getCardExpiryStatus(row, now) };
}

/** Replaces the company's card once the processor has accepted the new one. */
export async function savePaymentMethod(
  context: Context,
  owner: MemberActor,
  card: CardDetails,
  ipAddress: string,
): Promise<void> {
  const { companyId } = owner;
  const expiryError = getCardExpiryError(card, context.clock.now());
  if (expiryError) throw createValidationError({ expiryYear: expiryError });
  await enforceRateLimit(context, SAVE_CARD_LIMIT, companyId);
  await enforceRateLimit(context, SAVE_CARD_ADDRESS_LIMIT, ipAddress);

  const result = await context.paymentGateway.saveCard(companyId, card).catch((error: unknown) => {
    context.logger.warn({ err: error, companyId }, 'saveCard failed');
    throw new HttpError(424, 'processor_unavailable', 'The card processor did not answer saveCard');
  });
  if (result.status === 'declined') throw createDeclineError(result.reason);

  const columns = {
    paymentMethodRef: result.paymentMethodRef,
    brand: result.brand,
    last4: card.number.slice(-4),
    expiryMonth: card.expiryMonth,
    expiryYear: card.expiryYear,
  };
  await runTransaction(context, async (transaction) => {
    await lockOwnedCompany(transaction, owner);
    await transaction.database
      .insertInto('payment_methods')
      .values({ companyId, ...columns })
      .onDuplicateKeyUpdate(columns)
      .execute();
  });
}
