import { applyJobInput, JOB_INPUT_NAMES, type JobInputName } from '@hirebell/contracts/job-input';
import type { Job } from '@hirebell/contracts/jobs';
import { useIsFocused } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { router, type Href } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { AdRefusalSheet } from '@/components/moderation/ad-refusal-sheet';
import { NavigationHeader, StepHeader } from '@/components/navigation/headers';
import { AppButton } from '@/components/ui/app-button';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { flexStyles, Row } from '@/components/ui/layout';
import { ListGroup } from '@/components/ui/list-group';
import { PageHeading } from '@/components/ui/page-heading';
import { Screen } from '@/components/ui/screen';
import { showToast } from '@/components/ui/toast';
import { useStableCallback } from '@/hooks/use-stable-callback';
import { enqueueJobEdit } from '@/lib/api/job-writes';
import { discardUnconfirmedEdits, resolveConflict, submitPublishedEdit } from '@/lib/jobs/edit-actions';
import { navigateToDrafts, postAtAnotherLocation } from '@/lib/jobs/job-navigation';
import { navigateBack } from '@/lib/navigation';

import { AdCheck } from './ad-check';
import { AdPreviewSheet } from './ad-preview-sheet';
import { DescriptionField, TitleField } from './ad-text-fields';
import { ConflictSheet } from './conflict-sheet';
import { DeleteDraftButton } from './delete-draft-button';
import { EditNotice } from './edit-notice';
import { LocationRow } from './location-row';
import { LockedFields } from './locked-fields';
import { PayFields } from './pay-fields';
import { QuestionsRow } from './questions-row';
import { SaveStatus } from './save-status';
import { BenefitsRow, OpeningsRow, ScheduleRow } from './term-rows';
import { useEditState } from './use-edit-state';
import { SHEETS_BY_FIELD, useEditorFocus, type EditorSheetName } from './use-editor-focus';
import { useJobForm } from './use-job-form';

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
  const jobId = job.id;
  const isDraft = job.status === 'draft';
  const publishedJob = isDraft ? undefined : job;
  const isFocused = useIsFocused();
  const state = useEditState(job, serverJob, queryError);
  const { form, savedInput, snapshotStore, flushChanges, applyChanges } = useJobForm(job, state.queuedInput);
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  // A copy for another location starts without one.
  const { sheetName, selections, setSheetName, closeSheet, focusField } = useEditorFocus(
    form,
    job.location === '' ? 'location' : undefined,
  );
  const [isConflictDeferred, setIsConflictDeferred] = useState(false);
  const [isRefusalOpen, setIsRefusalOpen] = useState(false);
  const { refusedWrite } = state;
  const hasConflict = state.conflictNames.length > 0;
  const isExistingDraft = state.isStored && !state.isDeleted;
  const detailHref = `/jobs/${jobId}` as const;

  // The notice is above the fields, and what the user types from here on may never reach the ad.
  const isUnsavable = state.noticeType === 'unsavable';
  useEffect(() => {
    if (isUnsavable) scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [isUnsavable]);

  // Publishing on another device removes the rows, along with an open sheet of theirs.
  useEffect(() => {
    if (!isDraft) closeSheet();
  }, [isDraft, closeSheet]);

  const { mutate: savePublishedAd, isPending: isSaving } = useMutation({
    mutationFn: () => submitPublishedEdit(jobId),
  });

  function submitChanges(): void {
    savePublishedAd(undefined, {
      onSuccess(syncState) {
        if (syncState === 'failed') return setIsRefusalOpen(true);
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
      // The form itself focuses an invalid field that is on the screen.
      const sheetNames = JOB_INPUT_NAMES.filter((name) => errors[name]).map((name) => SHEETS_BY_FIELD[name]);
      if (sheetNames.every(Boolean)) setSheetName(sheetNames[0]);
    })();
  });

  async function applyResolution(currentJob: Job, discardedNames: JobInputName[]): Promise<void> {
    await flushChanges();
    await resolveConflict(currentJob, discardedNames);
    if (state.isSubmitted) submitChanges();
  }

  function openSheet(name: EditorSheetName): void {
    void flushChanges();
    setSheetName(name);
  }

  function getRowProps(name: EditorSheetName) {
    return { control: form.control, isOpen: sheetName === name, onOpen: () => openSheet(name), onClose: closeSheet };
  }

  const copyDraft = useStableCallback(() => {
    closeSheet();
    void postAtAnotherLocation(applyJobInput(job, form.getValues()));
  });

  const leavePublishedAd = useStableCallback(() => {
    const { title, description } = form.getValues();
    if (title.trim() === job.title && description.trim() === job.description) navigateBack(detailHref);
    else openSheet('discard');
  });

  async function discardChanges(): Promise<void> {
    closeSheet();
    await discardUnconfirmedEdits(jobId);
    if (isDraft) navigateToDrafts();
    else navigateBack(detailHref);
  }

  const draftActions = isExistingDraft && (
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
    <Row align="stretch">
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
    <Screen header={header} footer={footer} scrollRef={scrollRef}>
      {isDraft && <PageHeading title="Job details" />}
      {state.noticeType && (
        <EditNotice
          {...{ job, state, flushChanges }}
          onCompare={() => setIsConflictDeferred(false)}
          onExplain={() => setIsRefusalOpen(true)}
          onDiscard={() => openSheet('discard')}
        />
      )}
      <AdCheck
        snapshotStore={snapshotStore}
        onOpen={flushChanges}
        onApplyChanges={applyChanges}
        onFocusField={focusField}
        onRequestHelp={() => void saveAndNavigate(`/support?jobId=${jobId}`)}
      />
      <TitleField control={form.control} selection={selections.title} />
      {isDraft && <PayFields control={form.control} snapshotStore={snapshotStore} />}
      <DescriptionField control={form.control} selection={selections.description} />
      {publishedJob ? (
        <LockedFields job={publishedJob} />
      ) : (
        <ListGroup>
          <LocationRow {...getRowProps('location')} onCopy={isExistingDraft ? copyDraft : undefined} />
          <ScheduleRow {...getRowProps('schedule')} />
          <BenefitsRow {...getRowProps('benefits')} />
          <OpeningsRow control={form.control} />
          <QuestionsRow {...getRowProps('questions')} selection={selections.screeningQuestions} />
        </ListGroup>
      )}

      <AdPreviewSheet snapshotStore={snapshotStore} visible={sheetName === 'preview'} onClose={closeSheet} />
      <ConfirmSheet
        title="Discard your changes?"
        text="What you typed hasn’t been saved to the ad."
        cancelLabel="Keep editing"
        visible={sheetName === 'discard'}
        onClose={closeSheet}
        confirmButton={{ variant: 'destructive', label: 'Discard changes', onPress: discardChanges }}
      />
      {refusedWrite?.failure?.code === 'ad_needs_review' && (
        <AdRefusalSheet
          key={refusedWrite.id}
          jobId={jobId}
          details={refusedWrite.failure.details}
          changes={refusedWrite.payload.input}
          visible={isRefusalOpen}
          onEdit={(phrase) => phrase && focusField(phrase.field, phrase.selection)}
          onClose={() => setIsRefusalOpen(false)}
        />
      )}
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
