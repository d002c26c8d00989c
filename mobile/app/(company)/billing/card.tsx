import { declineDetailsSchema, FAILURE_REASON_TEXTS } from '@hirebell/contracts/billing';
import { createCardFormSchema, formatCardLabel, type CardDetails } from '@hirebell/contracts/cards';
import { idSchema } from '@hirebell/contracts/common';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useFormState } from 'react-hook-form';

import { CardFields, EMPTY_CARD_FORM } from '@/components/billing/card-fields';
import { NavigationHeader } from '@/components/navigation/headers';
import { AppButton } from '@/components/ui/app-button';
import { DiscardChangesSheet } from '@/components/ui/discard-changes-sheet';
import { ShieldCheckIcon } from '@/components/ui/icons';
import { Notice } from '@/components/ui/notice';
import { PageHeading } from '@/components/ui/page-heading';
import { Screen } from '@/components/ui/screen';
import { showToast } from '@/components/ui/toast';
import { useMembership } from '@/context/session-provider';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { useScreenQuery } from '@/hooks/use-screen-query';
import { useServerTime } from '@/hooks/use-server-time';
import { billingSummaryQuery, saveCard } from '@/lib/api/billing';
import { hasErrorCode } from '@/lib/api/http-error';
import { navigateBack } from '@/lib/navigation';

export default function CardRoute() {
  const checkoutJobId = idSchema.safeParse(useLocalSearchParams().checkoutJobId).data;
  const returnHref = checkoutJobId ? (`/jobs/${checkoutJobId}/checkout` as const) : '/billing';
  const { isOwner } = useMembership();
  const currentCard = useScreenQuery({ ...billingSummaryQuery, enabled: isOwner }).data?.card;
  const [declineText, setDeclineText] = useState(FAILURE_REASON_TEXTS.other);

  async function submitCard(card: CardDetails): Promise<void> {
    await saveCard(card).catch((error: unknown) => {
      if (hasErrorCode(error, 'card_declined'))
        setDeclineText(FAILURE_REASON_TEXTS[declineDetailsSchema.parse(error.details).reason]);
      throw error;
    });
    // Checkout shows the new card itself, and a toast would cover the top of the order.
    if (!checkoutJobId) showToast('Card saved');
  }

  const { form, submitForm, isSubmitting, isSaved, error, errorText } = useSchemaForm({
    schema: createCardFormSchema(useServerTime()),
    defaultValues: EMPTY_CARD_FORM,
    onSubmit: submitCard,
    errorTexts: {
      card_declined: declineText,
      processor_unavailable: 'We couldn’t check this card just now. Please try again in a moment.',
      rate_limited: 'That’s too many cards in a short time. Please try again in an hour.',
    },
  });
  const { isDirty } = useFormState({ control: form.control });
  const isOutcomeUnknown = hasErrorCode(error, 'outcome_unknown');

  if (!isOwner) return <Redirect href="/billing" />;
  return (
    <Screen
      header={<NavigationHeader title="Billing" fallbackHref={returnHref} />}
      footer={
        <AppButton
          label="Save card"
          offlineLabel="Connect to save this card"
          loading={isSubmitting}
          onPress={submitForm}
        />
      }
    >
      {currentCard ? (
        <PageHeading
          title="Replace your card"
          subtitle={`This card takes over from your ${formatCardLabel(currentCard)}.`}
        />
      ) : (
        <PageHeading title="Add a card" subtitle="We need a card on file before you publish, even for a free post." />
      )}
      {errorText && isOutcomeUnknown && <Notice tone="warning" text={errorText} />}
      {errorText && !isOutcomeUnknown && (
        <Notice
          tone="error"
          title="This card wasn’t saved"
          text={currentCard ? `${errorText} Your ${formatCardLabel(currentCard)} is still on file.` : errorText}
        />
      )}
      <CardFields form={form} onSubmit={submitForm} />
      <Notice
        tone="success"
        icon={ShieldCheckIcon}
        text="Saving a card is free. You only pay when you confirm a total, and Hirebell never stores your full card number."
      />
      <DiscardChangesSheet hasChanges={isDirty} isSaved={isSaved} onSaved={() => navigateBack(returnHref)} />
    </Screen>
  );
}
