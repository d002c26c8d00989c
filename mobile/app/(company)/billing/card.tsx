import { formatCardLabel } from '@hirebell/contracts/cards';
import { idSchema } from '@hirebell/contracts/common';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { useFormState } from 'react-hook-form';

import { CardChallengeSheet } from '@/components/billing/card-challenge-sheet';
import { CardFields } from '@/components/billing/card-fields';
import { useCardForm } from '@/components/billing/use-card-form';
import { NavigationHeader } from '@/components/navigation/headers';
import { AppButton } from '@/components/ui/app-button';
import { DiscardChangesSheet } from '@/components/ui/discard-changes-sheet';
import { ShieldCheckIcon } from '@/components/ui/icons';
import { Notice } from '@/components/ui/notice';
import { PageHeading } from '@/components/ui/page-heading';
import { Screen } from '@/components/ui/screen';
import { showToast } from '@/components/ui/toast';
import { useMembership } from '@/context/session-provider';
import { useScreenQuery } from '@/hooks/use-screen-query';
import { billingSummaryQuery } from '@/lib/api/billing';
import { navigateBack } from '@/lib/navigation';

export default function CardRoute() {
  const checkoutJobId = idSchema.safeParse(useLocalSearchParams().checkoutJobId).data;
  const returnHref = checkoutJobId ? (`/jobs/${checkoutJobId}/checkout` as const) : '/billing';
  const { isOwner } = useMembership();
  const currentCard = useScreenQuery({ ...billingSummaryQuery, enabled: isOwner }).data?.card;
  const { form, submitForm, isSubmitting, setup, isSaved, isOutcomeUnknown, errorText } = useCardForm();
  const { isDirty } = useFormState({ control: form.control });

  function leaveForm(): void {
    // Checkout shows the new card itself, and a toast would cover the top of the order.
    if (!checkoutJobId) showToast('Card saved');
    navigateBack(returnHref);
  }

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
      {setup && <CardChallengeSheet key={setup.id} setup={setup} />}
      <DiscardChangesSheet hasChanges={isDirty} isSaved={isSaved} onSaved={leaveForm} />
    </Screen>
  );
}
