import { declineDetailsSchema, FAILURE_REASON_TEXTS } from '@hirebell/contracts/billing';
import { createCardFormSchema } from '@hirebell/contracts/cards';
import { useState } from 'react';

import { useSchemaForm } from '@/hooks/use-schema-form';
import { useScreenQuery } from '@/hooks/use-screen-query';
import { useServerTime } from '@/hooks/use-server-time';
import { createCardSetupQuery, saveCard } from '@/lib/api/billing';
import { hasErrorCode } from '@/lib/api/http-error';

import { EMPTY_CARD_FORM } from './card-fields';

const ERROR_TEXTS = {
  processor_unavailable: 'We couldn’t check this card just now. Please try again in a moment.',
  rate_limited: 'That’s too many cards in a short time. Please try again in an hour.',
};

/** Saves a card, and follows its `setup` if the bank challenges it. */
export function useCardForm() {
  const [setupId, setSetupId] = useState<string>();
  const { data: setup } = useScreenQuery(createCardSetupQuery(setupId));
  const { isSaved, error, errorText, ...formState } = useSchemaForm({
    schema: createCardFormSchema(useServerTime()),
    defaultValues: EMPTY_CARD_FORM,
    errorTexts: ERROR_TEXTS,
    onSubmit: async (card) => setSetupId((await saveCard(card))?.id),
  });

  // While a later card is being submitted, `setup` is still the earlier one's.
  const currentSetup = isSaved ? setup : undefined;
  const failureReason = hasErrorCode(error, 'card_declined')
    ? declineDetailsSchema.safeParse(error.details).data?.reason
    : currentSetup?.failureReason;
  return {
    ...formState,
    setup: currentSetup,
    isSaved: isSaved && (!setupId || setup?.status === 'saved'),
    isOutcomeUnknown: hasErrorCode(error, 'outcome_unknown'),
    errorText: failureReason ? FAILURE_REASON_TEXTS[failureReason] : errorText,
  };
}
