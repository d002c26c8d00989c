import { CHALLENGE_TIMEOUT_MINUTES } from '@hirebell/contracts/billing';

import { HourglassIcon, LifebuoyIcon, ShieldCheckIcon } from '@/components/ui/icons';
import { useScreenQuery } from '@/hooks/use-screen-query';
import { createJobPaymentQuery } from '@/lib/api/billing';

const APPEARANCES_BY_REASON = {
  processor: {
    icon: HourglassIcon,
    title: 'Confirming payment',
    text: 'We’re waiting for the bank. Your job goes live as soon as the payment is confirmed.',
  },
  challenge: {
    icon: ShieldCheckIcon,
    title: 'Confirm with your bank',
    text: `Your bank wants to check that it’s you. Without that, we cancel the payment after ${CHALLENGE_TIMEOUT_MINUTES} minutes and keep your draft.`,
  },
  cancellation: {
    icon: HourglassIcon,
    title: 'Canceling payment',
    text: 'We’re waiting for the bank. If it had already approved the payment, your job goes live instead.',
  },
  support: {
    icon: LifebuoyIcon,
    title: 'Support is checking your payment',
    text: 'The bank still hasn’t answered, so our support team has taken over. Your job isn’t live yet.',
  },
};

/** Describes what the payment of a `pending_payment` job waits for. */
export function usePendingPayment(jobId: string) {
  const { data: payment } = useScreenQuery(createJobPaymentQuery(jobId));
  const challengeUrl = payment?.challengeUrl;
  const pendingReason = payment?.pendingReason ?? 'processor';
  // Only the payer gets the bank's page.
  const reason = pendingReason === 'challenge' && !challengeUrl ? 'processor' : pendingReason;
  return { reason, challengeUrl, ...APPEARANCES_BY_REASON[reason] };
}
