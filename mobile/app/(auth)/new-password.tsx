import { confirmResetSchema } from '@hirebell/contracts/accounts';
import { Redirect, router, useLocalSearchParams } from 'expo-router';

import { AuthForm } from '@/components/auth/auth-form';
import { CODE_LIFETIME_TEXT, EMAILED_CODE_PROPS, NEW_PASSWORD_PROPS } from '@/components/auth/field-props';
import { useCodeResend } from '@/components/auth/use-code-resend';
import { FormTextField } from '@/components/ui/form-text-field';
import { showToast } from '@/components/ui/toast';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { confirmPasswordReset, requestPasswordReset } from '@/lib/api/auth';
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
  const resendButton = useCodeResend(
    () => requestPasswordReset(email),
    'If that address has an account, a new code is on its way. Use the newest one.',
  );

  if (!email) return <Redirect href="/reset-password" />;

  return (
    <AuthForm
      title="Check your email"
      subtitle={`If ${email} has an account, a code is on its way. ${CODE_LIFETIME_TEXT}`}
      errorText={errorText}
      fallbackHref="/reset-password"
      submitButton={{ label: 'Save and sign in', loading: isSubmitting, onPress: submitForm }}
      footerLink={resendButton}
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
