import { useMutation } from '@tanstack/react-query';

import type { AppButtonProps } from '@/components/ui/app-button';
import { showToast } from '@/components/ui/toast';
import { getErrorText } from '@/lib/api/error-text';

export function useResendCodeButton(requestCode: () => Promise<unknown>): AppButtonProps {
  const { mutate, isPending } = useMutation({
    mutationFn: requestCode,
    onSuccess: () => showToast('We sent a new code. The old one no longer works.'),
    onError: (error) => showToast(getErrorText(error)),
  });
  return { label: 'Send a new code', loading: isPending, onPress: () => mutate() };
}
