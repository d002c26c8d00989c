import { signInSchema } from '@hirebell/contracts/accounts';
import { router, useLocalSearchParams } from 'expo-router';
import { StyleSheet } from 'react-native';

import { AuthForm } from '@/components/auth/auth-form';
import { ACCOUNT_EMAIL_PROPS } from '@/components/auth/field-props';
import { AppButton } from '@/components/ui/app-button';
import { FormTextField } from '@/components/ui/form-text-field';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { signIn } from '@/lib/api/auth';
import { startSession } from '@/lib/session/session';
import { spacing } from '@/lib/theme/metrics';

const ERROR_TEXTS = {
  invalid_credentials: 'That email and password don’t match. Check them, or reset your password.',
  rate_limited: 'Too many tries. Wait 15 minutes, or reset your password.',
};

export default function SignInRoute() {
  const { email = '' } = useLocalSearchParams<{ email?: string }>();
  const { form, control, submitForm, isSubmitting, errorText } = useSchemaForm({
    schema: signInSchema,
    defaultValues: { email, password: '' },
    onSubmit: async (values) => startSession(await signIn(values)),
    errorTexts: ERROR_TEXTS,
  });

  return (
    <AuthForm
      title="Welcome back"
      subtitle="Sign in to see your jobs and applicants."
      errorText={errorText}
      submitButton={{ label: 'Sign in', loading: isSubmitting, onPress: submitForm }}
      footerLink={{
        label: 'New here? Create an account',
        onPress: () => router.replace({ pathname: '/sign-up', params: { email: form.getValues('email') } }),
      }}
    >
      <FormTextField
        {...ACCOUNT_EMAIL_PROPS}
        control={control}
        name="email"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormTextField
        control={control}
        name="password"
        label="Password"
        secureTextEntry
        autoComplete="current-password"
        enterKeyHint="go"
        onSubmitEditing={submitForm}
      />
      <AppButton
        compact
        variant="text"
        label="Forgot password?"
        onPress={() => router.push({ pathname: '/reset-password', params: { email: form.getValues('email') } })}
        style={styles.resetLink}
      />
    </AuthForm>
  );
}

const styles = StyleSheet.create({
  resetLink: { alignSelf: 'flex-end', marginTop: -spacing.sm, marginRight: -spacing.md },
});
