import { signUpSchema } from '@hirebell/contracts/accounts';
import { router, useLocalSearchParams } from 'expo-router';

import { LegalLinks } from '@/components/account/legal-links';
import { AuthForm } from '@/components/auth/auth-form';
import { ACCOUNT_EMAIL_PROPS, NEW_PASSWORD_PROPS } from '@/components/auth/field-props';
import { FormTextField } from '@/components/ui/form-text-field';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { signUp } from '@/lib/api/auth';
import { startSession } from '@/lib/session/session';

export default function SignUpRoute() {
  const { email = '' } = useLocalSearchParams<{ email?: string }>();
  const { form, control, submitForm, isSubmitting, errorText } = useSchemaForm({
    schema: signUpSchema,
    defaultValues: { name: '', email, password: '' },
    onSubmit: async (values) => startSession(await signUp(values)),
  });

  return (
    <AuthForm
      title="Create your account"
      subtitle="No subscription. You pay only when you post a job."
      errorText={errorText}
      submitButton={{ label: 'Create account', loading: isSubmitting, onPress: submitForm }}
      footerLink={{
        label: 'Have an account? Sign in',
        onPress: () => router.replace({ pathname: '/sign-in', params: { email: form.getValues('email') } }),
      }}
    >
      <FormTextField
        control={control}
        name="name"
        label="Your name"
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('email')}
      />
      <FormTextField
        {...ACCOUNT_EMAIL_PROPS}
        control={control}
        name="email"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormTextField
        {...NEW_PASSWORD_PROPS}
        control={control}
        name="password"
        label="Password"

        enterKeyHint="go"
        onSubmitEditing={submitForm}
      />
      <LegalLinks />
    </AuthForm>
  );
}
