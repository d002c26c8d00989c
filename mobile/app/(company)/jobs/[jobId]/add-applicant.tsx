import { RESUME_TOO_LARGE_MESSAGE, walkInSchema, type ResumeUpload } from '@hirebell/contracts/applications';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';
import { useFormState } from 'react-hook-form';

import { ResumeField } from '@/components/applicants/resume-field';
import { DiscardChangesSheet } from '@/components/settings/discard-changes-sheet';
import { NavigationHeader } from '@/components/navigation/headers';
import { AppButton } from '@/components/ui/app-button';
import { AppText } from '@/components/ui/app-text';
import { FormTextField } from '@/components/ui/form-text-field';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { EMAIL_INPUT_PROPS } from '@/components/ui/text-field';
import { showToast } from '@/components/ui/toast';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { addWalkIn } from '@/lib/api/applicants';

const WALK_IN_ERROR_TEXTS = {
  job_not_published: 'Publish this job before adding applicants.',
  payload_too_large: RESUME_TOO_LARGE_MESSAGE,
};

export default function AddApplicantRoute() {
  const { jobId } = useLocalSearchParams<{ jobId: string }>();
  const [resume, setResume] = useState<ResumeUpload | null>(null);
  const [savedApplicantId, setSavedApplicantId] = useState<string>();
  const { form, control, submitForm, isSubmitting, errorText } = useSchemaForm({
    schema: walkInSchema,
    defaultValues: { name: '', email: '', phone: '' },
    errorTexts: WALK_IN_ERROR_TEXTS,
    async onSubmit(values) {
      const { id, isNew } = await addWalkIn(jobId, { ...values, resume });
      showToast(isNew ? 'Applicant added.' : 'That email had already applied, so we updated the application.');
      setSavedApplicantId(id);
    },
  });
  const { isDirty } = useFormState({ control });

  // Runs after the render that turns the guard off.
  useEffect(() => {
    if (savedApplicantId) router.replace(`/applicants/${savedApplicantId}`);
  }, [savedApplicantId]);

  const footer = (
    <>
      {errorText && <Notice tone="error" text={errorText} />}
      <AppButton label="Add applicant" offlineLabel="Connect to add" loading={isSubmitting} onPress={submitForm} />
    </>
  );

  return (
    <Screen
      header={<NavigationHeader title="Add a walk-in" fallbackHref={`/jobs/${jobId}/applicants`} />}
      footer={footer}
    >
      <AppText color="onSurfaceVariant">
        For someone who applied in person or by phone. Adding them sends no email.
      </AppText>
      <FormTextField
        control={control}
        name="name"
        label="Name"
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('email')}
      />
      <FormTextField
        {...EMAIL_INPUT_PROPS}
        control={control}
        name="email"
        label="Email"
        autoComplete="off"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('phone')}
      />
      <FormTextField
        optional
        control={control}
        name="phone"
        label="Phone"
        inputMode="tel"
        autoComplete="off"
        onSubmitEditing={submitForm}
      />
      <ResumeField value={resume} onChange={setResume} />
      <DiscardChangesSheet hasChanges={(isDirty || resume !== null) && !savedApplicantId} />
    </Screen>
  );
}
