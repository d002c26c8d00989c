import { changePasswordSchema } from '@hirebell/contracts/accounts';
import { router } from 'expo-router';

import { NEW_PASSWORD_PROPS } from '@/components/auth/field-props';
import { NavigationHeader } from '@/components/navigation/headers';
import { AppButton } from '@/components/ui/app-button';
import { AppText } from '@/components/ui/app-text';
import { FormTextField } from '@/components/ui/form-text-field';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { showToast } from '@/components/ui/toast';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { replacePassword } from '@/lib/api/account';
import { navigateBack } from '@/lib/navigation';

export default function ChangePasswordRoute() {
  const { form, control, submitForm, isSubmitting, errorText } = useSchemaForm({
    schema: changePasswordSchema,
    defaultValues: { currentPassword: '', newPassword: '' },
    async onSubmit(values) {
      await replacePassword(values);
      showToast('Password changed');
    },
    onSaved: () => navigateBack('/settings'),
  });

  return (
    <Screen
      header={<NavigationHeader title="Change password" fallbackHref="/settings" />}
      footer={
        <AppButton
          label="Save password"
          offlineLabel="Connect to change it"
          loading={isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <AppText color="onSurfaceVariant">You’ll stay signed in here. Your other devices will be signed out.</AppText>
      {errorText && <Notice tone="error" text={errorText} />}
      <FormTextField
        control={control}
        name="currentPassword"
        label="Current password"
        secureTextEntry
        autoComplete="current-password"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('newPassword')}
      />
      <FormTextField
        {...NEW_PASSWORD_PROPS}
        control={control}
        name="newPassword"
        label="New password"
        enterKeyHint="go"
        onSubmitEditing={submitForm}
      />
      <AppButton
        compact
        variant="text"
        label="Forgot your current password?"
        onPress={() => router.push('/reset-password')}
      />
    </Screen>
  );
}
