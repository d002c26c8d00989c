import {
  existingApplicantSchema,
  RESUME_TOO_LARGE_MESSAGE,
  walkInSchema,
  type ExistingApplicant,
  type ResumeUpload,
} from '@hirebell/contracts/applications';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { FormProvider, useFormState } from 'react-hook-form';

import { ContactFields } from '@/components/applicants/contact-fields';
import { ExistingApplicantSheet } from '@/components/applicants/existing-applicant-sheet';
import { ResumeField } from '@/components/applicants/resume-field';
import { NavigationHeader } from '@/components/navigation/headers';
import { AppText } from '@/components/ui/app-text';
import { DiscardChangesSheet } from '@/components/ui/discard-changes-sheet';
import { Screen } from '@/components/ui/screen';
import { SubmitButton } from '@/components/ui/submit-button';
import { showToast } from '@/components/ui/toast';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { useSheetItem } from '@/hooks/use-sheet-item';
import { addWalkIn } from '@/lib/api/applicants';
import { hasErrorCode } from '@/lib/api/http-error';

const WALK_IN_ERROR_TEXTS = {
  job_not_published: 'Publish this job before adding applicants.',
  payload_too_large: RESUME_TOO_LARGE_MESSAGE,
};

export default function AddApplicantRoute() {
  const { jobId } = useLocalSearchParams<{ jobId: string }>();
  const [resume, setResume] = useState<ResumeUpload | null>(null);
  const [savedApplicantId, setSavedApplicantId] = useState<string>();
  const { item: conflict, openSheet, sheetProps } = useSheetItem<ExistingApplicant & { enteredName: string }>();
  const { form, control, submitForm, isSubmitting, errorText } = useSchemaForm({
    schema: walkInSchema,
    defaultValues: { name: '', email: '', phone: '' },
    errorTexts: WALK_IN_ERROR_TEXTS,
    async onSubmit(values) {
      try {
        const { id, isNew } = await addWalkIn(jobId, { ...values, resume });
        if (isNew) showToast('Applicant added.');
        else
          showToast(
            id === values.updateApplicantId ? 'Application updated.' : `${values.name} is already in your list.`,
          );
        setSavedApplicantId(id);
      } catch (error) {
        if (!hasErrorCode(error, 'applicant_exists')) throw error;
        openSheet({ ...existingApplicantSchema.parse(error.details), enteredName: values.name });
      }
    },
  });
  const { isDirty } = useFormState({ control });

  function confirmUpdate(applicantId: string): void {
    form.setValue('updateApplicantId', applicantId);
    submitForm();
  }

  const footer = (
    <SubmitButton
      label="Add applicant"
      offlineLabel="Connect to add"
      loading={isSubmitting}
      errorText={errorText}
      onPress={submitForm}
    />
  );

  return (
    <Screen
      header={<NavigationHeader title="Add a walk-in" fallbackHref={`/jobs/${jobId}/applicants`} />}
      footer={footer}
    >
      <AppText color="onSurfaceVariant">
        For someone who applied in person or by phone. An email or a phone number is enough. Adding them sends nothing.
      </AppText>
      <FormProvider {...form}>
        <ContactFields onSubmit={submitForm} />
      </FormProvider>
      <ResumeField value={resume} onChange={setResume} />
      {conflict && (
        <ExistingApplicantSheet
          {...sheetProps}
          existingName={conflict.name}
          enteredName={conflict.enteredName}
          onConfirm={() => confirmUpdate(conflict.id)}
        />
      )}
      <DiscardChangesSheet
        hasChanges={isDirty || resume !== null}
        isSaved={savedApplicantId !== undefined}
        onSaved={() => router.replace(`/applicants/${savedApplicantId}`)}
      />
    </Screen>
  );
}
