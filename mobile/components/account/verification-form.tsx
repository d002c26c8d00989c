import { confirmEmailChangeSchema } from '@hirebell/contracts/accounts';
import { router } from 'expo-router';
import { useEffect } from 'react';

import { AuthForm } from '@/components/auth/auth-form';
import { EMAILED_CODE_PROPS } from '@/components/auth/field-props';
import { AppButton } from '@/components/ui/app-button';
import { FormTextField } from '@/components/ui/form-text-field';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { useStableCallback } from '@/hooks/use-stable-callback';
import { confirmEmailCode } from '@/lib/api/account';
import { refreshUserAfterWrite } from '@/lib/session/session';

import { useVerificationResend } from './use-verification-resend';

/** A `linkCode` that is not empty is submitted at once. */
export function VerificationForm({ email, linkCode }: { email: string; linkCode: string }) {
  const resendButton = useVerificationResend();
  const { control, submitForm, isSubmitting, errorText } = useSchemaForm({
    schema: confirmEmailChangeSchema,
    defaultValues: { code: linkCode },
    // Refreshes after a failure too: another device may have used the code.
    onSubmit: ({ code }) => confirmEmailCode(code).finally(refreshUserAfterWrite),
  });

  const submitLinkCode = useStableCallback(submitForm);
  useEffect(() => {
    if (linkCode) submitLinkCode();
  }, [linkCode, submitLinkCode]);

  return (
    <AuthForm
      title="Confirm your email"
      subtitle={`Enter the code that we sent to ${email}.`}
      errorText={errorText}
      fallbackHref="/"
      submitButton={{ label: 'Confirm email', loading: isSubmitting, onPress: submitForm }}
      footerLink={{ label: 'Send a new code', ...resendButton }}
    >
      <FormTextField
        {...EMAILED_CODE_PROPS}
        control={control}
        name="code"
        label="Code"
        enterKeyHint="go"
        onSubmitEditing={submitForm}
      />
      <AppButton
        compact
        variant="text"
        label="Wrong address? Change it"
        onPress={() => router.replace('/change-email')}
      />
    </AuthForm>
  );
}
