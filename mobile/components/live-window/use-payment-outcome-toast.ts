import type { JobStatus } from '@hirebell/contracts/jobs';
import { useEffect, useRef } from 'react';

import { showToast } from '@/components/ui/toast';

const TOAST_DURATION_MS = 8000;

const OUTCOME_TEXTS: Partial<Record<JobStatus, string>> = {
  live: 'Payment confirmed. Your job is live.',
  draft: 'The payment didn’t go through, so this job is a draft again. Nothing was charged.',
};

/** Announces the outcome of a payment that settles while the screen is open. */
export function usePaymentOutcomeToast(status: JobStatus | undefined): void {
  const previousStatusRef = useRef(status);
  useEffect(() => {
    const text = previousStatusRef.current === 'pending_payment' && status && OUTCOME_TEXTS[status];
    if (text) showToast(text, TOAST_DURATION_MS);
    previousStatusRef.current = status;
  }, [status]);
}
