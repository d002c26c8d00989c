import { confirmEmailChangeSchema } from '@hirebell/contracts/accounts';
import { useEffect, type ReactNode } from 'react';

import { AuthForm, type AuthFormProps } from '@/components/auth/auth-form';
import { EMAILED_CODE_PROPS } from '@/components/auth/field-props';
import { FormTextField } from '@/components/ui/form-text-field';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { useStableCallback } from '@/hooks/use-stable-callback';
import { confirmEmailCode } from '@/lib/api/account';
import { refreshUserAfterWrite } from '@/lib/session/session';

interface EmailCodeFormProps extends Omit<AuthFormProps, 'submitButton' | 'errorText' | 'children'> {
  submitLabel: string;
  /** A code that is not empty is submitted at once. */
  linkCode?: string;
  children?: ReactNode;
}

/** Confirms the user's current or new address with the code that was sent to it. */
export function EmailCodeForm({ submitLabel, linkCode = '', children, ...formProps }: EmailCodeFormProps) {
  const { control, submitForm, isSubmitting, errorText } = useSchemaForm({
    schema: confirmEmailChangeSchema,
    defaultValues: { code: linkCode },
    // Refreshes after a failure too: another device, or a request whose response was lost, may have used the code.
    onSubmit: ({ code }) => confirmEmailCode(code).finally(refreshUserAfterWrite),
  });

  const submitLinkCode = useStableCallback(submitForm);
  useEffect(() => {
    if (linkCode) submitLinkCode();
  }, [linkCode, submitLinkCode]);

  return (
    <AuthForm
      {...formProps}
      errorText={errorText}
      submitButton={{ label: submitLabel, loading: isSubmitting, onPress: submitForm }}
    >
      <FormTextField
        {...EMAILED_CODE_PROPS}
        control={control}
        name="code"
        label="Code"
        enterKeyHint="go"
        onSubmitEditing={submitForm}
      />
      {children}
    </AuthForm>
  );
}
