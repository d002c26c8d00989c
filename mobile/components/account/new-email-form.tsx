import { changeEmailSchema, type ChangeEmailRequest } from '@hirebell/contracts/accounts';

import { ACCOUNT_EMAIL_PROPS } from '@/components/auth/field-props';
import { PasswordConfirmationField } from '@/components/company/password-confirmation-field';
import { NavigationHeader } from '@/components/navigation/headers';
import { FormTextField } from '@/components/ui/form-text-field';
import { EnvelopeSimpleIcon } from '@/components/ui/icons';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { Screen } from '@/components/ui/screen';
import { SubmitButton } from '@/components/ui/submit-button';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { requestEmailChange } from '@/lib/api/account';

interface NewEmailFormProps {
  currentEmail: string;
  defaultValues: ChangeEmailRequest;
  onCodeSent(request: ChangeEmailRequest): void;
}

export function NewEmailForm({ currentEmail, defaultValues, onCodeSent }: NewEmailFormProps) {
  const { form, control, submitForm, isSubmitting, errorText } = useSchemaForm({
    schema: changeEmailSchema,
    defaultValues,
    async onSubmit(values) {
      await requestEmailChange(values);
      onCodeSent(values);
    },
  });

  const footer = (
    <SubmitButton
      label="Send code"
      offlineLabel="Connect to continue"
      loading={isSubmitting}
      errorText={errorText}
      onPress={submitForm}
    />
  );

  return (
    <Screen header={<NavigationHeader title="Change email" fallbackHref="/settings" />} footer={footer}>
      <ListGroup>
        <ListRow icon={EnvelopeSimpleIcon} tone="neutral" label="Current email" description={currentEmail} />
      </ListGroup>
      <FormTextField
        {...ACCOUNT_EMAIL_PROPS}
        control={control}
        name="email"
        label="New email"
        helperText="We’ll send a code there to check that it’s yours."
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordConfirmationField control={control} onSubmitEditing={submitForm} />
    </Screen>
  );
}
