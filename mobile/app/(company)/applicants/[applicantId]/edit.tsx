import type { Applicant } from '@hirebell/contracts/applicants';
import { getContactSchema } from '@hirebell/contracts/applications';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { FormProvider, useFormState } from 'react-hook-form';

import { ContactFields } from '@/components/applicants/contact-fields';
import { NavigationHeader } from '@/components/navigation/headers';
import { AppText } from '@/components/ui/app-text';
import { DiscardChangesSheet } from '@/components/ui/discard-changes-sheet';
import { QueryFallback } from '@/components/ui/query-fallback';
import { Screen } from '@/components/ui/screen';
import { SubmitButton } from '@/components/ui/submit-button';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { useScreenQuery } from '@/hooks/use-screen-query';
import { createApplicantQuery } from '@/lib/api/applicants';
import { assertEmailAvailable, contactWrite } from '@/lib/api/contact-write';
import { useQueuedCorrections } from '@/lib/applicants/queued-changes';
import { navigateBack } from '@/lib/navigation';
import { enqueueWrite } from '@/lib/offline/write-queue';

function ContactForm({ applicant, header }: { applicant: Applicant; header: ReactElement }) {
  const { id: applicantId, jobId } = applicant;
  const [initialValues] = useState({
    name: applicant.name,
    email: applicant.email ?? '',
    phone: applicant.formattedPhone ?? '',
  });
  const { form, control, submitForm, isSubmitting, isSaved, errorText } = useSchemaForm({
    schema: getContactSchema(applicant.sourceBoardId),
    defaultValues: initialValues,
    async onSubmit({ name, email, phone }) {
      const changes = {
        ...(name !== initialValues.name && { name }),
        ...((email ?? '') !== initialValues.email && { email }),
        ...(phone !== initialValues.phone && { phone: phone || null }),
      };
      if (changes.email) await assertEmailAvailable(jobId, applicantId, changes.email);
      if (Object.keys(changes).length > 0)
        await enqueueWrite(contactWrite, { jobId, applicantId, applicantName: name, changes });
    },
  });
  const { isDirty } = useFormState({ control });

  return (
    <Screen
      header={header}
      footer={<SubmitButton label="Save" loading={isSubmitting} errorText={errorText} onPress={submitForm} />}
    >
      <AppText color="onSurfaceVariant">
        Saving sends them nothing. If you change the email, links sent to the old address stop working.
      </AppText>
      <FormProvider {...form}>
        <ContactFields onSubmit={submitForm} />
      </FormProvider>
      <DiscardChangesSheet
        hasChanges={isDirty}
        isSaved={isSaved}
        onSaved={() => navigateBack(`/applicants/${applicantId}`)}
      />
    </Screen>
  );
}

export default function EditApplicantRoute() {
  const { applicantId } = useLocalSearchParams<{ applicantId: string }>();
  const query = useScreenQuery(createApplicantQuery(applicantId));
  const applyCorrections = useQueuedCorrections();
  const header = <NavigationHeader title="Edit details" fallbackHref={`/applicants/${applicantId}`} />;

  if (query.data) return <ContactForm applicant={applyCorrections(query.data)} header={header} />;
  return (
    <Screen header={header}>
      <QueryFallback query={query} />
    </Screen>
  );
}
