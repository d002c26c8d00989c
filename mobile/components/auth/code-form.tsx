import { ACCOUNT_CODE_LIFETIME_MINUTES } from '@hirebell/contracts/accounts';
import { useMutation } from '@tanstack/react-query';

import { showToast } from '@/components/ui/toast';
import { getErrorText } from '@/lib/api/error-text';

import { AuthForm, type AuthFormProps } from './auth-form';

interface CodeFormProps extends Omit<AuthFormProps, 'title' | 'footerLink'> {
  requestCode(): Promise<unknown>;
}

/** An AuthForm for an emailed code: it states the code's lifetime and offers a new one. */
export function CodeForm({ subtitle, requestCode, ...formProps }: CodeFormProps) {
  const { mutate, isPending } = useMutation({
    mutationFn: requestCode,
    onSuccess: () => showToast('We sent a new code. The old one no longer works.'),
    onError: (error) => showToast(getErrorText(error)),
  });
  return (
    <AuthForm
      {...formProps}
      title="Check your email"
      subtitle={`${subtitle} It works for ${ACCOUNT_CODE_LIFETIME_MINUTES} minutes.`}
      footerLink={{ label: 'Send a new code', loading: isPending, onPress: () => mutate() }}
    />
  );
}
