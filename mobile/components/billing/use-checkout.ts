import type { CheckoutQuote } from '@hirebell/contracts/billing';
import { useMutation, useQuery } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import { confirmCheckout, createQuoteQuery } from '@/lib/api/billing';
import { cacheKeys } from '@/lib/api/cache-keys';
import { invalidateCachedQueries } from '@/lib/api/cache-updates';
import { getErrorText } from '@/lib/api/error-text';
import { hasErrorCode, HttpRequestError } from '@/lib/api/http-error';
import { queryClient } from '@/lib/api/query-client';

const CHECKOUT_ERROR_TEXTS = {
  price_changed: 'The price has changed. You weren’t charged. Please check the new total.',
  version_conflict:
    'This ad was just edited on another device. You weren’t charged. Please check it and confirm again.',
  rate_limited: 'That’s too many tries for this job. Please wait an hour and try again.',
};

/** Returns undefined for an error that the refreshed job or quote already explains. */
function describeCheckoutError(error: Error, hasTrialEnded: boolean): string | undefined {
  if (hasErrorCode(error, 'card_declined', 'card_required', 'payment_pending', 'job_not_draft')) return undefined;
  if (isIndeterminate(error))
    return 'We couldn’t tell if that went through. It’s safe to confirm again: you can’t be charged twice.';
  return hasTrialEnded
    ? 'Your free trial just ended, so the price has changed. Please check the new total.'
    : getErrorText(error, CHECKOUT_ERROR_TEXTS);
}

function isIndeterminate(error: Error): boolean {
  return !(error instanceof HttpRequestError) || error.isTransient;
}

/** Loads a new quote each time that the screen gains focus, and confirms exactly that quote. */
export function useCheckout(jobId: string, { enabled }: { enabled: boolean }) {
  const [postingId, setPostingId] = useState<string>();
  const quoteQuery = useQuery({ ...createQuoteQuery(jobId, postingId), enabled: enabled && postingId !== undefined });
  const quote = enabled ? quoteQuery.data : undefined;

  const { mutate, reset, isPending, error, variables } = useMutation({
    mutationFn: (attempt: { postingId: string; quote: CheckoutQuote }) =>
      confirmCheckout(jobId, {
        postingId: attempt.postingId,
        expectedTotal: attempt.quote.total,
        expectedCurrency: attempt.quote.currency,
        expectedVersion: attempt.quote.jobVersion,
      }),
    async onSettled(_posting, checkoutError) {
      invalidateCachedQueries(cacheKeys.jobLists, cacheKeys.billing, cacheKeys.boards, cacheKeys.currentUser);
      await queryClient.invalidateQueries({ queryKey: cacheKeys.job(jobId) });
      // After an indeterminate failure, the next attempt repeats the same postingId.
      if (checkoutError && !isIndeterminate(checkoutError)) setPostingId(randomUUID());
    },
  });

  useFocusEffect(
    useCallback(() => {
      reset();
      setPostingId(randomUUID());
    }, [reset]),
  );

  return {
    quote,
    quoteQuery,
    isConfirming: isPending,
    errorText: error ? describeCheckoutError(error, variables.quote.trial && quote?.trial === false) : undefined,
    confirmQuote: () => postingId && quote && mutate({ postingId, quote }),
  };
}
