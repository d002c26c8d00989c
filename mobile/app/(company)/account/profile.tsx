import { profileSchema } from '@hirebell/contracts/accounts';
import { router } from 'expo-router';
import { useFormState } from 'react-hook-form';

import { NavigationHeader } from '@/components/navigation/headers';
import { useCurrentProfile } from '@/components/settings/use-current-profile';
import { AppButton } from '@/components/ui/app-button';
import { DiscardChangesSheet } from '@/components/ui/discard-changes-sheet';
import { FormTextField } from '@/components/ui/form-text-field';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { showToast } from '@/components/ui/toast';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { profileWrite } from '@/lib/api/account-writes';
import { navigateBack } from '@/lib/navigation';
import { useIsOnline } from '@/lib/offline/connectivity';
import { enqueueWrite } from '@/lib/offline/write-queue';

export default function ProfileRoute() {
  const profile = useCurrentProfile();
  const isOnline = useIsOnline();
  const savedValues = { name: profile.name, phone: profile.phone ?? '' };
  const { form, control, submitForm, isSubmitting, isSaved, errorText } = useSchemaForm({
    schema: profileSchema,
    defaultValues: savedValues,
    savedValues,
    async onSubmit(values) {
      await enqueueWrite(profileWrite, values);
      showToast(isOnline ? 'Profile saved' : 'Saved. It will sync when you’re back online.');
    },
  });
  const { isDirty } = useFormState({ control });

  return (
    <Screen
      header={<NavigationHeader title="Edit profile" fallbackHref="/settings" />}
      footer={<AppButton label="Save profile" loading={isSubmitting} onPress={submitForm} />}
    >
      {errorText && <Notice tone="error" text={errorText} />}
      <FormTextField
        control={control}
        name="name"
        label="Your name"
        helperText="Shown on your notes and messages."
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('phone')}
      />
      <FormTextField
        control={control}
        name="phone"
        label="Phone"
        optional
        helperText="So support can call you. Applicants never see it."
        inputMode="tel"
        autoComplete="tel"
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
      <ListGroup>
        <ListRow
          label="Email"
          description={profile.email}
          actionLabel="Change"
          onPress={() => router.push('/change-email')}
        />
      </ListGroup>
      <DiscardChangesSheet hasChanges={isDirty} isSaved={isSaved} onSaved={() => navigateBack('/settings')} />
    </Screen>
  );
}
