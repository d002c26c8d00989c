import { FAILURE_REASON_TEXTS, type CheckoutQuote } from '@hirebell/contracts/billing';
import { formatCardExpiry, formatCardLabel } from '@hirebell/contracts/cards';
import type { Job } from '@hirebell/contracts/jobs';
import { formatMoney } from '@hirebell/contracts/money';
import { formatCount } from '@hirebell/contracts/text';
import { router } from 'expo-router';
import { useEffect, useRef } from 'react';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { SpotIllustration } from '@/components/illustrations/spot-illustration';
import { StepHeader } from '@/components/navigation/headers';
import { ReplacementNotice } from '@/components/repost/replacement-notice';
import { AppButton } from '@/components/ui/app-button';
import { EmptyState } from '@/components/ui/empty-state';
import { CreditCardIcon, WifiSlashIcon } from '@/components/ui/icons';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { PageHeading } from '@/components/ui/page-heading';
import { QueryFallback } from '@/components/ui/query-fallback';
import { Screen } from '@/components/ui/screen';
import { useMembership } from '@/context/session-provider';
import { useIsOnline } from '@/lib/offline/connectivity';

import { CardExpiryNotice } from './card-expiry-notice';
import { CheckoutError } from './checkout-error';
import { OrderSummary, OrderTerms } from './order-summary';
import { useCheckout } from './use-checkout';

function openCardForm(jobId: string): void {
  router.push({ pathname: '/billing/card', params: { checkoutJobId: jobId } });
}

function getConfirmLabel(quote: CheckoutQuote | undefined, country: string): string {
  if (!quote) return 'Confirm';
  return quote.total > 0
    ? `Confirm and pay ${formatMoney(quote.total, quote.currency, country)}`
    : 'Confirm and publish for free';
}

function QuoteNotices({ jobId, quote }: { jobId: string; quote: CheckoutQuote }) {
  const { card, total, failureReason, unavailableBoardCount } = quote;
  return (
    <>
      {total > 0 && failureReason && (
        <Notice
          tone="error"
          title="Your payment didn’t go through"
          text={`${FAILURE_REASON_TEXTS[failureReason]} You weren’t charged, and your draft is saved.`}
        >
          <AppButton compact variant="inverse" label="Use another card" onPress={() => openCardForm(jobId)} />
        </Notice>
      )}
      {total > 0 && !failureReason && card?.expiryStatus === 'expired' && (
        <CardExpiryNotice card={card}>
          <AppButton compact variant="inverse" label="Replace card" onPress={() => openCardForm(jobId)} />
        </CardExpiryNotice>
      )}
      {unavailableBoardCount > 0 && (
        <Notice
          tone="info"
          text={`We left out ${formatCount(unavailableBoardCount, 'premium board')} that we no longer offer. You only pay for what’s listed here.`}
        />
      )}
    </>
  );
}

function PaymentMethodRow({ jobId, quote: { card, total } }: { jobId: string; quote: CheckoutQuote }) {
  const expiryVerb = card?.expiryStatus === 'expired' ? 'Expired' : 'Expires';
  const expiryText = card ? `${expiryVerb} ${formatCardExpiry(card)}` : 'Add one to publish';
  return (
    <ListGroup>
      <ListRow
        icon={CreditCardIcon}
        label={card ? formatCardLabel(card) : 'No card yet'}
        description={card && total === 0 ? 'Not charged for this post' : expiryText}
        actionLabel={card ? 'Change' : 'Add'}
        onPress={() => openCardForm(jobId)}
      />
    </ListGroup>
  );
}

/** Step 4 of posting, for the owner and a complete draft. The quote waits until the draft `isSynced`. */
export function CheckoutReview({ job, isSynced }: { job: Job; isSynced: boolean }) {
  const jobId = job.id;
  const { company } = useMembership();
  const isOnline = useIsOnline();
  const { quote, quoteQuery, isConfirming, error, errorText, confirmQuote } = useCheckout(jobId, { enabled: isSynced });

  // The card form opens by itself only once, so that Back can leave it.
  const isCardMissing = quote?.card === null;
  const hasOpenedCardFormRef = useRef(false);
  useEffect(() => {
    if (!isCardMissing || hasOpenedCardFormRef.current) return;
    hasOpenedCardFormRef.current = true;
    openCardForm(jobId);
  }, [isCardMissing, jobId]);

  // Confirm is pinned, so it can be pressed while the notices at the top are scrolled out of view.
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const hasError = Boolean(errorText ?? quote?.failureReason);
  useEffect(() => {
    if (hasError) scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [hasError]);

  const editButton = (
    <AppButton
      compact
      variant="text"
      label="Edit ad"
      disabled={isConfirming}
      onPress={() => router.dismissTo(`/jobs/${jobId}/edit`)}
    />
  );
  const footer = isCardMissing ? (
    <AppButton label="Add a card" onPress={() => openCardForm(jobId)} />
  ) : (
    <AppButton
      label={getConfirmLabel(quote, company.country)}
      offlineLabel="Confirm needs a connection"
      disabled={!quote}
      loading={isConfirming}
      onPress={confirmQuote}
    />
  );
  const fallback = isOnline ? (
    <QueryFallback query={quoteQuery} />
  ) : (
    <EmptyState
      illustration={<SpotIllustration icon={WifiSlashIcon} />}
      title="Connect to see the price"
      text="Your draft is saved. The total will appear as soon as you’re back online."
    />
  );

  return (
    <Screen
      gap="md"
      scrollRef={scrollRef}
      header={<StepHeader step={4} fallbackHref={`/jobs/${jobId}/boards`} actions={editButton} />}
      footer={footer}
    >
      <PageHeading title="Checkout" />
      {quote ? (
        <>
          {errorText && <CheckoutError jobId={jobId} error={error} text={errorText} />}
          <QuoteNotices jobId={jobId} quote={quote} />
          <ReplacementNotice job={job} />
          <OrderSummary job={job} quote={quote} company={company} />
          <PaymentMethodRow jobId={jobId} quote={quote} />
          <OrderTerms quote={quote} company={company} />
        </>
      ) : (
        fallback
      )}
    </Screen>
  );
}
