import { useMutation } from '@tanstack/react-query';

import { showErrorToast } from '@/components/ui/error-toast';
import { showToast } from '@/components/ui/toast';

/** Returns the props of a button that emails a new code. */
export function useCodeResend(requestCode: () => Promise<void>, successText = 'We sent a new code.') {
  const { mutate, isPending } = useMutation({
    mutationFn: requestCode,
    onSuccess: () => showToast(successText),
    onError: showErrorToast,
  });
  return { label: 'Send a new code', loading: isPending, onPress: () => mutate() };
}
