import { requestResetSchema } from '@hirebell/contracts/accounts';
import { router, useLocalSearchParams } from 'expo-router';

import { AuthForm } from '@/components/auth/auth-form';
import { ACCOUNT_EMAIL_PROPS } from '@/components/auth/field-props';
import { FormTextField } from '@/components/ui/form-text-field';
import { useSessionUser } from '@/context/session-provider';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { requestPasswordReset } from '@/lib/api/auth';

export default function ResetPasswordRoute() {
  const params = useLocalSearchParams<{ email?: string }>();
  const user = useSessionUser();
  const { control, submitForm, isSubmitting, errorText } = useSchemaForm({
    schema: requestResetSchema,
    defaultValues: { email: params.email ?? user?.email ?? '' },
    async onSubmit({ email }) {
      await requestPasswordReset(email);
      router.push({ pathname: '/new-password', params: { email } });
    },
  });

  return (
    <AuthForm
      title="Reset your password"
      subtitle="We’ll email you a code to choose a new one."
      errorText={errorText}
      fallbackHref="/sign-in"
      submitButton={{ label: 'Email me a code', loading: isSubmitting, onPress: submitForm }}
    >
      <FormTextField
        {...ACCOUNT_EMAIL_PROPS}
        control={control}
        name="email"
        enterKeyHint="send"
        onSubmitEditing={submitForm}
      />
    </AuthForm>
  );
}
