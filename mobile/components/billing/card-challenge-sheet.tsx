import type { CardSetup } from '@hirebell/contracts/billing';
import { useState } from 'react';

import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { sendCardSetupAction } from '@/lib/api/billing';

import { useBankChallenge } from './use-bank-challenge';

export function CardChallengeSheet({ setup }: { setup: CardSetup }) {
  const [isDismissed, setIsDismissed] = useState(false);
  const { openButton, cancelChallenge, errorText } = useBankChallenge(setup.challengeUrl, (action) =>
    sendCardSetupAction(setup.id, action),
  );
  return (
    <ConfirmSheet
      visible={setup.status === 'pending' && !isDismissed}
      title="Confirm with your bank"
      text="Your bank wants to check that it’s you before we save this card. You won’t be charged."
      errorText={errorText}
      confirmButton={openButton}
      onClose={() => {
        cancelChallenge();
        setIsDismissed(true);
      }}
    />
  );
}
