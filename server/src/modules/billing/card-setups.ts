// A setup is recorded before its card is sent, so that neither a challenge nor a crash leaves an unknown card at the processor.

import { randomUUID } from 'node:crypto';

import type { CardSetup, SaveCardRequest } from '@hirebell/contracts/billing';
import { getCardExpiryError } from '@hirebell/contracts/cards';
import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import type { Updateable } from 'kysely';
import { z } from 'zod';

import type { SaveCardResult } from '../../adapters/payment-gateway';
import type { Context } from '../../platform/context';
import type { DatabaseSchema, TableRow } from '../../platform/database/schema';
import { runTransaction } from '../../platform/database/transaction';
import { createNotFoundError, createValidationError, HttpError } from '../../platform/http/http-error';
import { enforceRateLimit, type RateLimit } from '../../platform/http/rate-limit';
import type { MemberActor } from '../../platform/sessions/sessions';
import { getUserContact } from '../../platform/sessions/user-rows';
import { defineTask, enqueueTasks } from '../../platform/tasks/task';
import { assertCurrentOwner, getCompanyRow, lockOwnedCompany } from '../companies';
import { cancelAbandonedChallenge, CHALLENGE_POLL_INTERVAL_MS, findReturnUrl } from './challenges';
import { createDeclineError, deleteCardTask, replacePaymentMethod } from './payment-methods';
import { isWithinReplayWindow, PAYMENT_TASK_OPTIONS } from './unresolved-payments';

// Both limits keep the route from being used to test stolen card numbers; one client can create many companies.
const SAVE_CARD_LIMIT: RateLimit = { name: 'card_saves_per_company', maxCount: 20, windowMs: millisecondsInHour };
const SAVE_CARD_ADDRESS_LIMIT: RateLimit = {
  name: 'card_saves_per_address',
  maxCount: 200,
  windowMs: millisecondsInDay,
};

/** Well above the gateway's timeout, because a setup that has not reached the processor yet reads as declined. */
const SETUP_RECONCILIATION_DELAY_MS = 30_000;

type CardSetupRow = TableRow<'card_setups'>;
type CardSetupChanges = Updateable<DatabaseSchema['card_setups']>;

function selectCardSetup({ database }: Context, companyId: string, id: string) {
  return database
    .selectFrom('card_setups')
    .selectAll()
    .where((eb) => eb.and({ id, companyId }));
}

export function getCardSetup(context: Context, companyId: string, id: string): Promise<CardSetupRow> {
  return selectCardSetup(context, companyId, id).executeTakeFirstOrThrow(() => createNotFoundError('Card setup', id));
}

async function updateCardSetup(
  { database }: Context,
  setup: CardSetupRow,
  changes: CardSetupChanges,
): Promise<CardSetupRow> {
  await database.updateTable('card_setups').set(changes).where('id', '=', setup.id).execute();
  return { ...setup, ...changes };
}

async function applySetupResult(
  transaction: Context,
  setup: CardSetupRow,
  result: SaveCardResult,
): Promise<CardSetupChanges> {
  if (result.status === 'requires_action') return { challengeUrl: result.challengeUrl };
  if (result.status === 'declined') return { status: 'failed', failureReason: result.reason, challengeUrl: null };

  const { companyId, last4, expiryMonth, expiryYear, cancelRequestedAt } = setup;
  const { paymentMethodRef, brand } = result;
  if (cancelRequestedAt) await enqueueTasks(transaction, deleteCardTask, [{ companyId, paymentMethodRef }]);
  else await replacePaymentMethod(transaction, { companyId, paymentMethodRef, brand, last4, expiryMonth, expiryYear });
  return { status: cancelRequestedAt ? 'cancelled' : 'saved', challengeUrl: null };
}

/** Stores the setup's state at the processor, which is fetched unless `knownResult` gives it. */
async function advanceCardSetup(
  context: Context,
  setup: CardSetupRow,
  knownResult?: SaveCardResult,
): Promise<CardSetupRow> {
  if (setup.status !== 'pending') return setup;
  const { id, companyId } = setup;
  const fetchResult = () => context.paymentGateway.getCardSetup(id);
  const result = await cancelAbandonedChallenge(context, setup, knownResult ?? (await fetchResult()), fetchResult);

  return runTransaction(context, async (transaction) => {
    // The company may have been closed, which has cancelled the setup.
    await transaction.database.selectFrom('companies').select('id').where('id', '=', companyId).forUpdate().execute();
    const lockedSetup = await selectCardSetup(transaction, companyId, id).forUpdate().executeTakeFirstOrThrow();
    if (lockedSetup.status !== 'pending') return lockedSetup;
    return updateCardSetup(transaction, lockedSetup, await applySetupResult(transaction, lockedSetup, result));
  });
}

export const reconcileCardSetupTask = defineTask({
  ...PAYMENT_TASK_OPTIONS,
  type: 'billing.reconcile_card_setup',
  payloadSchema: z.object({ companyId: z.string(), setupId: z.string() }),
  async run(context, { companyId, setupId }) {
    const setup = await selectCardSetup(context, companyId, setupId).executeTakeFirst();
    if (setup && isWithinReplayWindow(context, setup.createdAt)) {
      const { status } = await advanceCardSetup(context, setup);
      // A finished setup stays for a day, so that the app can read its outcome.
      return { deferMs: status === 'pending' ? CHALLENGE_POLL_INTERVAL_MS : millisecondsInDay };
    }
    if (setup) await refreshCardSetup(context, setup);
    await context.database.deleteFrom('card_setups').where('id', '=', setupId).execute();
  },
});

/** Asks the processor now. If it does not answer, the setup is returned unchanged. */
export function refreshCardSetup(context: Context, setup: CardSetupRow): Promise<CardSetupRow> {
  return advanceCardSetup(context, setup).catch((error: unknown) => {
    context.logger.warn({ err: error, setupId: setup.id }, 'Card setup is unresolved');
    return setup;
  });
}

/** From here on the card is never stored, even if the bank has approved it. */
export async function cancelCardSetup(context: Context, setup: CardSetupRow): Promise<CardSetupRow> {
  await updateCardSetup(context, setup, { cancelRequestedAt: context.clock.now() });
  return refreshCardSetup(context, await getCardSetup(context, setup.companyId, setup.id));
}

async function beginCardSetup(
  transaction: Context,
  owner: MemberActor,
  request: SaveCardRequest,
): Promise<CardSetupRow> {
  const { id: companyId } = await lockOwnedCompany(transaction, owner);
  const setup: CardSetupRow = {
    id: randomUUID(),
    companyId,
    last4: request.number.slice(-4),
    expiryMonth: request.expiryMonth,
    expiryYear: request.expiryYear,
    status: 'pending',
    failureReason: null,
    returnUrl: findReturnUrl(transaction, request.challengeReturn),
    challengeUrl: null,
    cancelRequestedAt: null,
    createdAt: transaction.clock.now(),
  };
  await transaction.database.insertInto('card_setups').values(setup).execute();
  const payload = { companyId, setupId: setup.id };
  await enqueueTasks(transaction, reconcileCardSetupTask, [payload], { delayMs: SETUP_RECONCILIATION_DELAY_MS });
  return setup;
}

/** Replaces the company's card once the processor has accepted the new one. Returns the setup if the bank challenges it. */
export async function savePaymentMethod(
  context: Context,
  owner: MemberActor,
  request: SaveCardRequest,
  client: { ipAddress: string; userAgent: string },
): Promise<CardSetup | undefined> {
  const { companyId, userId } = owner;
  const { challengeReturn, ...card } = request;
  const expiryError = getCardExpiryError(card, context.clock.now());
  if (expiryError) throw createValidationError({ expiryYear: expiryError });
  await enforceRateLimit(context, SAVE_CARD_LIMIT, companyId);
  await enforceRateLimit(context, SAVE_CARD_ADDRESS_LIMIT, client.ipAddress);

  const { name, email } = await getUserContact(context, userId);
  let setup = await runTransaction(context, (transaction) => beginCardSetup(transaction, owner, request));
  try {
    const result = await context.paymentGateway.saveCard(companyId, card, {
      idempotencyKey: setup.id,
      returnUrl: setup.returnUrl ?? undefined,
      currency: context.settings.billingCurrency,
      cardholder: { name, email, ...client },
    });
    setup = await advanceCardSetup(context, setup, result);
  } catch (error) {
    context.logger.warn({ err: error, companyId }, 'saveCard failed');
    await updateCardSetup(context, setup, { cancelRequestedAt: context.clock.now() });
    throw new HttpError(424, 'processor_unavailable', 'The card processor did not answer saveCard');
  }

  if (setup.status === 'pending') {
    if (challengeReturn) return setup;
    await updateCardSetup(context, setup, { cancelRequestedAt: context.clock.now() });
    throw createDeclineError('authentication_required');
  }
  await context.database.deleteFrom('card_setups').where('id', '=', setup.id).execute();
  if (setup.failureReason) throw createDeclineError(setup.failureReason);
  // A transfer or a closure cancels a setup, as does another card that is saved meanwhile and so replaces this one.
  if (setup.status === 'cancelled') assertCurrentOwner(await getCompanyRow(context, companyId), userId);
}
