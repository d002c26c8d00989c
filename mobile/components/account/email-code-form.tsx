import {
  ACCOUNT_CODE_LIFETIME_MINUTES,
  confirmEmailChangeSchema,
  type ChangeEmailRequest,
} from '@hirebell/contracts/accounts';

import { AuthForm } from '@/components/auth/auth-form';
import { EMAILED_CODE_PROPS } from '@/components/auth/field-props';
import { useResendCodeButton } from '@/components/auth/use-resend-code-button';
import { FormTextField } from '@/components/ui/form-text-field';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { confirmEmailChange, requestEmailChange } from '@/lib/api/account';
import { refreshSessionUser } from '@/lib/session/session';

export function EmailCodeForm({ request, onBack }: { request: ChangeEmailRequest; onBack(): void }) {
  const { control, submitForm, isSubmitting, errorText } = useSchemaForm({
    schema: confirmEmailChangeSchema,
    defaultValues: { code: '' },
    // Refreshes after a failure too: the code is single-use, and an earlier response may have been lost.
    onSubmit: ({ code }) => confirmEmailChange(code).finally(refreshSessionUser),
  });
  const resendButton = useResendCodeButton(() => requestEmailChange(request));

  return (
    <AuthForm
      title="Check your email"
      subtitle={`We sent a code to ${request.email}. It works for ${ACCOUNT_CODE_LIFETIME_MINUTES} minutes.`}
      errorText={errorText}
      onBack={onBack}
      submitButton={{ label: 'Confirm new email', loading: isSubmitting, onPress: submitForm }}
      footerLink={resendButton}
    >
      <FormTextField
        {...EMAILED_CODE_PROPS}
        control={control}
        name="code"
        label="Code"
        enterKeyHint="go"
        onSubmitEditing={submitForm}
      />
    </AuthForm>
  );
}
