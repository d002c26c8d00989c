import type { FailureReason } from '@hirebell/contracts/billing';

import { HttpError } from '../../platform/http/http-error';

export function createDeclineError(reason: FailureReason): HttpError {
  return new HttpError(402, 'card_declined', `The card was declined with reason ${reason}`, { details: { reason } });
}
