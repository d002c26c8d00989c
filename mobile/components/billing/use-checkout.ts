import type { BillingSummary, CheckoutQuote } from '@hirebell/contracts/billing';
import { isSameCard } from '@hirebell/contracts/cards';
import { useMutation, useQuery } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import { useScreenQuery } from '@/hooks/use-screen-query';
import { billingSummaryQuery, confirmCheckout, createQuoteQuery, refreshAfterPayment } from '@/lib/api/billing';
import { getErrorText } from '@/lib/api/error-text';
import { hasErrorCode, HttpRequestError } from '@/lib/api/http-error';

const CHECKOUT_ERROR_TEXTS = {
  price_changed: 'The price has changed. You weren’t charged. Please check the new total.',
  round_pending:
    'A payment for another version of this ad is still being confirmed. This one wasn’t charged. Check that one in Jobs first.',
  card_changed:
    'Your card was just replaced on another device. You weren’t charged. Please check it and confirm again.',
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

/** The prices stay as quoted, but the card follows a replacement on another device. */
function applyCurrentCard(quote: CheckoutQuote, { card }: BillingSummary = quote): CheckoutQuote {
  return isSameCard(quote.card, card) ? quote : { ...quote, card, failureReason: null };
}

/** Loads a new quote each time that the screen gains focus, and confirms exactly that quote. */
export function useCheckout(jobId: string, { enabled }: { enabled: boolean }) {
  const [postingId, setPostingId] = useState<string>();
  const quoteQuery = useQuery({ ...createQuoteQuery(jobId, postingId), enabled: enabled && postingId !== undefined });
  const { data: summary } = useScreenQuery({ ...billingSummaryQuery, enabled: quoteQuery.isSuccess });
  const quote = enabled && quoteQuery.data ? applyCurrentCard(quoteQuery.data, summary) : undefined;

  const { mutate, reset, isPending, error, variables } = useMutation({
    mutationFn: (attempt: { postingId: string; quote: CheckoutQuote }) =>
      confirmCheckout(jobId, {
        postingId: attempt.postingId,
        expectedTotal: attempt.quote.total,
        expectedCurrency: attempt.quote.currency,
        expectedVersion: attempt.quote.jobVersion,
        expectedCard: attempt.quote.card ?? undefined,
      }),
    async onSettled(_result, checkoutError) {
      await refreshAfterPayment(jobId);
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
    error,
    errorText: error ? describeCheckoutError(error, variables.quote.trial && quote?.trial === false) : undefined,
    confirmQuote: () => postingId && quote && mutate({ postingId, quote }),
  };
}
