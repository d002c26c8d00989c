// The rules of a bank challenge (3-D Secure) that charges and card setups share.

import { CHALLENGE_TIMEOUT_MINUTES, getChallengeReturnUrl, type ChallengeReturn } from '@hirebell/contracts/billing';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';

import type { ChargeResult, SaveCardResult } from '../../adapters/payment-gateway';
import type { Context } from '../../platform/context';

/** The app asks at once when the bank's page closes. This covers an approval that it does not see. */
export const CHALLENGE_POLL_INTERVAL_MS = 15_000;

export interface ChallengeColumns {
  /** The idempotency key at the processor. */
  id: string;
  /** Null when no user can answer a challenge. */
  returnUrl: string | null;
  challengeUrl: string | null;
  cancelRequestedAt: Date | null;
  createdAt: Date;
}

export function findReturnUrl({ settings }: Context, challengeReturn: ChallengeReturn | undefined): string | null {
  return challengeReturn ? getChallengeReturnUrl(challengeReturn, settings.appUrl) : null;
}

export function isChallengeAbandoned(
  { returnUrl, cancelRequestedAt, createdAt }: ChallengeColumns,
  now: Date,
): boolean {
  return !returnUrl || cancelRequestedAt !== null || differenceInMinutes(now, createdAt) >= CHALLENGE_TIMEOUT_MINUTES;
}

/** Cancels `result` if it is an abandoned challenge. An approval can come first, so the processor is then asked again. */
export async function cancelAbandonedChallenge<Result extends ChargeResult | SaveCardResult>(
  { paymentGateway, clock }: Context,
  operation: ChallengeColumns,
  result: Result,
  fetchResult: () => Promise<Result>,
): Promise<Result> {
  if (result.status !== 'requires_action' || !isChallengeAbandoned(operation, clock.now())) return result;
  await paymentGateway.cancelChallenge(operation.id);
  return fetchResult();
}
