// Notices about a charge. The owner may have left Checkout at any point after Confirm.

import { FAILURE_REASON_TEXTS, type FailureReason } from '@hirebell/contracts/billing';

import type { Context } from '../../platform/context';
import { getAppUrl } from '../../platform/http/app-url';
import type { JobRow } from '../jobs';
import { notifyOwner } from '../notifications';

/** The receipt is the email for this outcome. */
export function notifyPaymentSucceeded(transaction: Context, { id: jobId, companyId, title }: JobRow): Promise<void> {
  return notifyOwner(transaction, companyId, {
    push: { type: 'payment_succeeded', jobId, title: 'Payment confirmed', body: `${title} is now live.` },
  });
}

export function notifyPaymentFailed(
  transaction: Context,
  { id: jobId, companyId, title }: JobRow,
  reason: FailureReason,
): Promise<void> {
  const heading = 'Your payment didn’t go through';
  const body = `${title} isn’t live. You weren’t charged, and it’s saved as a draft.`;
  return notifyOwner(transaction, companyId, {
    push: { type: 'payment_failed', jobId, title: heading, body },
    mail: {
      subject: `${heading}: ${title}`,
      heading,
      paragraphs: [FAILURE_REASON_TEXTS[reason], body],
      action: { label: 'Finish publishing', url: getAppUrl(transaction.settings, `/jobs/${jobId}/checkout`) },
    },
  });
}

export function notifyPaymentChallenged(transaction: Context, { id: jobId, companyId, title }: JobRow): Promise<void> {
  const body = `${title} goes live once you’ve confirmed the payment.`;
  return notifyOwner(transaction, companyId, {
    push: { type: 'payment_pending', jobId, title: 'Confirm with your bank', body },
  });
}

export function notifyPaymentEscalated(transaction: Context, { id: jobId, companyId, title }: JobRow): Promise<void> {
  const heading = 'Our support team is checking your payment';
  const body = `${title} isn’t live yet, because the bank still hasn’t confirmed the payment.`;
  return notifyOwner(transaction, companyId, {
    push: { type: 'payment_pending', jobId, title: heading, body },
    mail: {
      subject: `${heading}: ${title}`,
      heading,
      paragraphs: [
        body,
        'There’s no need to pay again. We’ll email you the outcome, and you can reply here to reach us.',
      ],
    },
  });
}
