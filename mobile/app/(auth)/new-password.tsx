import { confirmResetSchema, RESET_CODE_LIFETIME_MINUTES } from '@hirebell/contracts/accounts';
import { useMutation } from '@tanstack/react-query';
import { Redirect, router, useLocalSearchParams } from 'expo-router';

import { AuthForm } from '@/components/auth/auth-form';
import { EMAILED_CODE_PROPS, NEW_PASSWORD_PROPS } from '@/components/auth/field-props';
import { FormTextField } from '@/components/ui/form-text-field';
import { showToast } from '@/components/ui/toast';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { confirmPasswordReset, requestPasswordReset } from '@/lib/api/auth';
import { getErrorText } from '@/lib/api/error-text';
import { getReturnHref } from '@/lib/navigation';
import { startSession } from '@/lib/session/session';

export default function NewPasswordRoute() {
  const { email = '' } = useLocalSearchParams<{ email?: string }>();
  const { form, control, submitForm, isSubmitting, errorText } = useSchemaForm({
    schema: confirmResetSchema,
    defaultValues: { email, code: '', password: '' },
    async onSubmit(values) {
      await startSession(await confirmPasswordReset(values));
      showToast('Password changed');
      router.dismissTo(getReturnHref());
    },
  });
  const resendCode = useMutation({
    mutationFn: () => requestPasswordReset(email),
    onSuccess: () => showToast('We sent a new code. The old one no longer works.'),
    onError: (error) => showToast(getErrorText(error)),
  });
  if (!email) return <Redirect href="/reset-password" />;

  return (
    <AuthForm
      title="Check your email"
      subtitle={`If ${email} has an account, a code is on its way. It works for ${RESET_CODE_LIFETIME_MINUTES} minutes.`}
      errorText={errorText}
      fallbackHref="/reset-password"
      submitButton={{ label: 'Save and sign in', loading: isSubmitting, onPress: submitForm }}
      footerLink={{ label: 'Send a new code', loading: resendCode.isPending, onPress: () => resendCode.mutate() }}
    >
      <FormTextField
        {...EMAILED_CODE_PROPS}
        control={control}
        name="code"
        label="Code"

        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormTextField
        {...NEW_PASSWORD_PROPS}
        control={control}
        name="password"
        label="New password"

        enterKeyHint="go"
        onSubmitEditing={submitForm}
      />
    </AuthForm>
  );
}
