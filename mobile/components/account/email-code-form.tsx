import { confirmEmailChangeSchema, type ChangeEmailRequest } from '@hirebell/contracts/accounts';

import { CodeForm } from '@/components/auth/code-form';
import { EMAILED_CODE_PROPS } from '@/components/auth/field-props';
import { FormTextField } from '@/components/ui/form-text-field';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { confirmEmailCode, requestEmailChange } from '@/lib/api/account';
import { refreshUserAfterWrite } from '@/lib/session/session';

export function EmailCodeForm({ request, onBack }: { request: ChangeEmailRequest; onBack(): void }) {
  const { control, submitForm, isSubmitting, errorText } = useSchemaForm({
    schema: confirmEmailChangeSchema,
    defaultValues: { code: '' },
    // Refreshes after a failure too: the code is single-use, and an earlier response may have been lost.
    onSubmit: ({ code }) => confirmEmailCode(code).finally(refreshUserAfterWrite),
  });

  return (
    <CodeForm
      subtitle={`We sent a code to ${request.email}.`}
      errorText={errorText}
      onBack={onBack}
      submitButton={{ label: 'Confirm new email', loading: isSubmitting, onPress: submitForm }}
      requestCode={request.password ? () => requestEmailChange(request) : undefined}
      codeRequestedText="We sent a new code. The old one no longer works."
    >
      <FormTextField
        {...EMAILED_CODE_PROPS}
        control={control}
        name="code"
        label="Code"
        enterKeyHint="go"
        onSubmitEditing={submitForm}
      />
    </CodeForm>
  );
}
