import type { FailureReason } from '@hirebell/contracts/billing';

import { HttpError } from '../../http/http-error';

export function createDeclineError(reason: FailureReason): HttpError {
  return new HttpError(402, 'card_declined', `The card was declined with reason ${reason}`, { details: { reason } });
}

/** Repeats the route's role check under the company lock, because ownership can be transferred in between. */
export function assertCurrentOwner(company: { id: string; ownerId: string }, userId: string): void {
  if (company.ownerId !== userId)
    throw new HttpError(403, 'owner_required', `userId ${userId} no longer owns companyId ${company.id}`);
}
