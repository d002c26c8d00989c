import type { JobInputName } from '@hirebell/contracts/job-input';
import type { Job } from '@hirebell/contracts/jobs';
import { useIsFocused } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { router, type Href } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { NavigationHeader, StepHeader } from '@/components/navigation/headers';
import { AppButton } from '@/components/ui/app-button';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { Column, flexStyles, Row } from '@/components/ui/layout';
import { PageHeading } from '@/components/ui/page-heading';
import { Screen } from '@/components/ui/screen';
import { showToast } from '@/components/ui/toast';
import { useStableCallback } from '@/hooks/use-stable-callback';
import { enqueueJobEdit } from '@/lib/api/job-writes';
import { discardUnconfirmedEdits, resolveConflict, submitPublishedEdit } from '@/lib/jobs/edit-actions';
import { navigateToDrafts } from '@/lib/jobs/job-navigation';
import { navigateBack } from '@/lib/navigation';

import { AdCheck } from './ad-check';
import { AdPreviewSheet } from './ad-preview-sheet';
import { DescriptionField, TitleField } from './ad-text-fields';
import { ConflictSheet } from './conflict-sheet';
import { DeleteDraftButton } from './delete-draft-button';
import { EditNotice } from './edit-notice';
import { LockedFields } from './locked-fields';
import { PayFields } from './pay-fields';
import { QuestionFields } from './question-fields';
import { SaveStatus } from './save-status';
import { useEditState } from './use-edit-state';
import { useJobForm } from './use-job-form';
import { WorkplaceFields } from './workplace-fields';

interface JobEditorProps {
  /** The server's job with the queued edits applied. */
  job: Job;
  serverJob: Job | undefined;
  queryError: Error | null;
}

/**
 * Step 2 for a draft, and the title and description of a published ad. A job can go from one to the other while it is open.
 * Each autosave changes `job` and `state`. No element of a draft without a notice may depend on either object, or on a
 * callback that is not stable: the compiler then reuses the whole Screen.
 */
export function JobEditor({ job, serverJob, queryError }: JobEditorProps) {
  const { id: jobId, currency } = job;
  const isDraft = job.status === 'draft';
  const publishedJob = isDraft ? undefined : job;
  const isFocused = useIsFocused();
  const state = useEditState(job, serverJob, queryError);
  const { form, savedInput, snapshotStore, flushChanges, applyChanges } = useJobForm(job, state.queuedInput);
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const [sheetName, setSheetName] = useState<'preview' | 'discard'>();
  const [isConflictDeferred, setIsConflictDeferred] = useState(false);
  const hasConflict = state.conflictNames.length > 0;
  const isDeletable = state.isStored && !state.isDeleted;
  const detailHref = `/jobs/${jobId}` as const;

  // The notice is above the fields, and what the user types from here on may never reach the ad.
  const isUnsavable = state.noticeType === 'unsavable';
  useEffect(() => {
    if (isUnsavable) scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [isUnsavable]);

  const { mutate: savePublishedAd, isPending: isSaving } = useMutation({
    mutationFn: () => submitPublishedEdit(jobId),
  });

  function submitChanges(): void {
    savePublishedAd(undefined, {
      onSuccess(syncState) {
        if (syncState === 'failed') return;
        const savedText = isUnsavable ? 'Title and description saved. The other details are locked.' : 'Changes saved';
        showToast(syncState === 'synced' ? savedText : 'Saved on this device. We’ll send it as soon as we can.');
        // The notice still offers a new draft for the input of the locked fields.
        if (!isUnsavable) navigateBack(detailHref);
      },
    });
  }

  const saveAndNavigate = useStableCallback(async (href: Href) => {
    // An empty edit creates an unchanged template's draft, and resends a failed write.
    if (!state.isStored || state.hasFailedWrite) await enqueueJobEdit({ jobId, base: job, input: {} });
    router.navigate(href);
  });

  const submitForm = useStableCallback(async () => {
    await flushChanges();
    setIsConflictDeferred(false);
    if (hasConflict || state.isDeleted) return scrollRef.current?.scrollTo({ y: 0 });
    await form.handleSubmit(isDraft ? () => saveAndNavigate(`/jobs/${jobId}/boards`) : submitChanges, (errors) => {
      // The form focuses any other invalid field by itself.
      if (Object.keys(errors).join() === 'screeningQuestions') scrollRef.current?.scrollToEnd();
    })();
  });

  async function applyResolution(currentJob: Job, discardedNames: JobInputName[]): Promise<void> {
    await flushChanges();
    await resolveConflict(currentJob, discardedNames);
    if (state.isSubmitted) submitChanges();
  }

  function openSheet(name: typeof sheetName): void {
    void flushChanges();
    setSheetName(name);
  }

  const leavePublishedAd = useStableCallback(() => {
    const { title, description } = form.getValues();
    if (title.trim() === job.title && description.trim() === job.description) navigateBack(detailHref);
    else openSheet('discard');
  });

  async function discardChanges(): Promise<void> {
    setSheetName(undefined);
    await discardUnconfirmedEdits(jobId);
    if (isDraft) navigateToDrafts();
    else navigateBack(detailHref);
  }

  const draftActions = isDeletable && (
    <>
      <SaveStatus jobId={jobId} />
      <DeleteDraftButton jobId={jobId} onOpen={flushChanges} />
    </>
  );
  const header = isDraft ? (
    <StepHeader step={2} fallbackHref="/?tab=drafts" actions={draftActions} />
  ) : (
    <NavigationHeader title="Edit ad" onBack={leavePublishedAd} />
  );
  const footer = (
    <Row>
      <AppButton variant="secondary" label="Preview" onPress={() => openSheet('preview')} />
      <AppButton
        label={isDraft ? 'Next' : 'Save changes'}
        loading={isSaving}
        onPress={submitForm}
        style={flexStyles.fill}
      />
    </Row>
  );

  return (
    <Screen header={header} footer={footer} scrollRef={scrollRef} gap="xl">
      <Column gap="lg">
        {isDraft && <PageHeading title="Job details" subtitle="Make it yours. We save as you type." />}
        {state.noticeType && (
          <EditNotice
            {...{ job, state, flushChanges }}
            onCompare={() => setIsConflictDeferred(false)}
            onDiscard={() => openSheet('discard')}
          />
        )}
        <AdCheck
          snapshotStore={snapshotStore}
          onOpen={flushChanges}
          onApplyChanges={applyChanges}
          onFocusField={form.setFocus}
          onRequestHelp={() => void saveAndNavigate(`/support?jobId=${jobId}`)}
        />
        <TitleField control={form.control} />
      </Column>
      {isDraft && (
        <>
          <PayFields control={form.control} currency={currency} />
          <WorkplaceFields control={form.control} />
        </>
      )}
      <DescriptionField control={form.control} />
      {publishedJob ? <LockedFields job={publishedJob} /> : <QuestionFields control={form.control} />}

      <AdPreviewSheet
        snapshotStore={snapshotStore}
        visible={sheetName === 'preview'}
        onClose={() => setSheetName(undefined)}
      />
      <ConfirmSheet
        title="Discard your changes?"
        text="What you typed hasn’t been saved to the ad."
        cancelLabel="Keep editing"
        visible={sheetName === 'discard'}
        onClose={() => setSheetName(undefined)}
        confirmButton={{ variant: 'destructive', label: 'Discard changes', onPress: discardChanges }}
      />
      {hasConflict && serverJob && (
        <ConflictSheet
          names={state.conflictNames}
          input={savedInput}
          serverJob={serverJob}
          visible={isFocused && !isConflictDeferred && !sheetName}
          onClose={() => setIsConflictDeferred(true)}
          onResolve={(discardedNames) => void applyResolution(serverJob, discardedNames)}
        />
      )}
    </Screen>
  );
}
