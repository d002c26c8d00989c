import { useMutation } from '@tanstack/react-query';

import type { AppButtonProps } from '@/components/ui/app-button';
import type { ChallengeAction } from '@/lib/api/billing';
import { getErrorText } from '@/lib/api/error-text';
import { openBankPage } from '@/lib/platform/bank-page';

/** Opens the bank's page, and has the server ask the processor for the outcome once it closes. */
export function useBankChallenge(
  challengeUrl: string | null | undefined,
  sendAction: (action: ChallengeAction) => Promise<void>,
) {
  const action = useMutation({ mutationFn: (name: ChallengeAction) => sendAction(name) });
  const page = useMutation({ mutationFn: openBankPage, onSuccess: () => action.mutate('refresh') });
  const pageErrorText =
    page.error && 'We couldn’t open your bank’s page. If pop-ups are blocked, allow them and try again.';

  const openButton: AppButtonProps = {
    label: 'Continue to your bank',
    offlineLabel: 'Connect to continue',
    loading: action.isPending && action.variables === 'refresh',
    onPress: () => challengeUrl && page.mutate(challengeUrl),
  };
  return {
    openButton,
    cancelChallenge: () => action.mutate('cancel'),
    isCancelling: action.isPending && action.variables === 'cancel',
    errorText: pageErrorText ?? (action.error ? getErrorText(action.error) : undefined),
  };
}
