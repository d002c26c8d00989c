import type { FailureReason } from '@hirebell/contracts/billing';
import { getCardExpiryStatus, type SavedCard } from '@hirebell/contracts/cards';
import { millisecondsInMinute } from 'date-fns/constants';
import { z } from 'zod';

import type { Context } from '../../platform/context';
import type { TableRow } from '../../platform/database/schema';
import { HttpError } from '../../platform/http/http-error';
import { defineTask, enqueueTasks } from '../../platform/tasks/task';

const DELETION_RECHECK_DELAY_MS = 5 * millisecondsInMinute;
/** About a week of retries with the default backoff. */
const MAX_DELETION_ATTEMPTS = 180;

type PaymentMethodRow = TableRow<'payment_methods'>;

export function findPaymentMethod({ database }: Context, companyId: string): Promise<PaymentMethodRow | undefined> {
  return database.selectFrom('payment_methods').selectAll().where('companyId', '=', companyId).executeTakeFirst();
}

export async function getPaymentMethod(context: Context, companyId: string): Promise<PaymentMethodRow> {
  const card = await findPaymentMethod(context, companyId);
  if (!card) throw new HttpError(409, 'card_required', `companyId ${companyId} has no saved card`);
  return card;
}

export function createDeclineError(reason: FailureReason): HttpError {
  return new HttpError(402, 'card_declined', `The card was declined with reason ${reason}`, { details: { reason } });
}

export function mapSavedCard(row: PaymentMethodRow, now: Date): SavedCard {
  const { brand, last4, expiryMonth, expiryYear } = row;
  return { brand, last4, expiryMonth, expiryYear, expiryStatus: getCardExpiryStatus(row, now) };
}

/** A pending charge is replayed with its card, and a pending setup may turn out to save the same card again. */
async function hasPendingOperation(
  { database }: Context,
  companyId: string,
  paymentMethodRef: string,
): Promise<boolean> {
  const setups = database
    .selectFrom('card_setups')
    .select('id')
    .where((eb) => eb.and({ companyId, status: 'pending' }));
  const operation = await database
    .selectFrom('postings')
    .select('id')
    .where((eb) => eb.and({ companyId, status: 'pending', paymentMethodRef }))
    .unionAll(setups)
    .executeTakeFirst();
  return operation !== undefined;
}

export const deleteCardTask = defineTask({
  type: 'billing.delete_card',
  queue: 'payments',
  payloadSchema: z.object({ companyId: z.string(), paymentMethodRef: z.string() }),
  maxAttempts: MAX_DELETION_ATTEMPTS,
  async run(context, { companyId, paymentMethodRef }) {
    if (await hasPendingOperation(context, companyId, paymentMethodRef)) return { deferMs: DELETION_RECHECK_DELAY_MS };
    // A processor may give a card that is saved again its earlier reference.
    if ((await findPaymentMethod(context, companyId))?.paymentMethodRef === paymentMethodRef) return;
    await context.paymentGateway.deleteCard(paymentMethodRef);
  },
});

/** Deletes the card of a locked company, cancels its unfinished setups, and queues the deletion at the processor. */
export async function removePaymentMethod(transaction: Context, { companyId }: { companyId: string }): Promise<void> {
  const { database, clock } = transaction;
  await database
    .updateTable('card_setups')
    .set({ cancelRequestedAt: clock.now() })
    .where((eb) => eb.and({ companyId, status: 'pending' }))
    .execute();

  const card = await findPaymentMethod(transaction, companyId);
  if (!card) return;
  await database.deleteFrom('payment_methods').where('companyId', '=', companyId).execute();
  await enqueueTasks(transaction, deleteCardTask, [{ companyId, paymentMethodRef: card.paymentMethodRef }]);
}

export async function replacePaymentMethod(transaction: Context, card: PaymentMethodRow): Promise<void> {
  await removePaymentMethod(transaction, card);
  await transaction.database.insertInto('payment_methods').values(card).execute();
}
