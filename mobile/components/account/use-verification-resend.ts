import { useMutation } from '@tanstack/react-query';

import { showToast } from '@/components/ui/toast';
import { requestVerificationCode } from '@/lib/api/account';
import { getErrorText } from '@/lib/api/error-text';

/** Returns the props of a button that emails a new code. */
export function useVerificationResend() {
  const { mutate, isPending } = useMutation({
    mutationFn: requestVerificationCode,
    onSuccess: () => showToast('We sent a new code.'),
    onError: (error) => showToast(getErrorText(error)),
  });
  return { loading: isPending, onPress: () => mutate() };
}
