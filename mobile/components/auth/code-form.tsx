import { ACCOUNT_CODE_LIFETIME_MINUTES } from '@hirebell/contracts/accounts';
import { useMutation } from '@tanstack/react-query';

import { showToast } from '@/components/ui/toast';
import { getErrorText } from '@/lib/api/error-text';

import { AuthForm, type AuthFormProps } from './auth-form';

interface CodeFormProps extends Omit<AuthFormProps, 'title' | 'footerLink'> {
  /** Omit it when a new code needs input from the previous step: the link then calls `onBack`. */
  requestCode?(): Promise<unknown>;
  codeRequestedText: string;
}

/** An AuthForm for an emailed code: it states the code's lifetime and offers a new one. */
export function CodeForm({ subtitle, requestCode, codeRequestedText, ...formProps }: CodeFormProps) {
  const { mutate, isPending } = useMutation({
    mutationFn: requestCode,
    onSuccess: () => showToast(codeRequestedText),
    onError: (error) => showToast(getErrorText(error)),
  });
  return (
    <AuthForm
      {...formProps}
      title="Check your email"
      subtitle={`${subtitle} It works for ${ACCOUNT_CODE_LIFETIME_MINUTES} minutes.`}
      footerLink={{
        label: 'Send a new code',
        loading: isPending,
        onPress: () => (requestCode ? mutate() : formProps.onBack?.()),
      }}
    />
  );
}
