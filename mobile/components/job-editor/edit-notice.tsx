import type { Job } from '@hirebell/contracts/jobs';
import { router } from 'expo-router';

import { AppButton } from '@/components/ui/app-button';
import { Notice } from '@/components/ui/notice';
import { moveEditsToNewDraft } from '@/lib/jobs/edit-actions';
import { retryWrite } from '@/lib/offline/write-queue';

import type { EditState } from './use-edit-state';

interface EditNoticeProps {
  job: Job;
  state: EditState;
  flushChanges(): Promise<void>;
  onCompare(): void;
  onExplain(): void;
  onDiscard(): void;
}

/** Says why the server does not have what the user typed, and offers the ways to keep it. */
export function EditNotice({ job, state, flushChanges, onCompare, onExplain, onDiscard }: EditNoticeProps) {
  const { noticeType, isDeleted, refusedWrite } = state;
  const discardButton = <AppButton compact variant="inverse" label="Discard" onPress={onDiscard} />;

  async function keepAsNewDraft(): Promise<void> {
    await flushChanges();
    router.replace(`/jobs/${await moveEditsToNewDraft(job)}/edit`);
  }

  if (noticeType === 'unsavable') {
    return (
      <Notice
        tone="warning"
        title={isDeleted ? 'This draft was deleted' : 'This ad was published without your changes'}
        text={
          isDeleted
            ? 'Everything you wrote is still on this device.'
            : 'Some details that you changed are now locked. A new draft keeps everything.'
        }
      >
        <AppButton compact variant="inverse" label="Keep as a new draft" onPress={keepAsNewDraft} />
        {discardButton}
      </Notice>
    );
  }
  if (noticeType === 'conflict') {
    return (
      <Notice
        tone="warning"
        title="This ad was also changed on another device"
        text="Both versions are safe until you choose."
      >
        <AppButton compact variant="inverse" label="Compare versions" onPress={onCompare} />
      </Notice>
    );
  }
  if (refusedWrite?.failure) {
    return (
      <Notice tone="error" title="Your changes are only on this device" text={refusedWrite.failure.text}>
        {refusedWrite.failure.code === 'ad_needs_review' && (
          <AppButton compact variant="inverse" label="See why" onPress={onExplain} />
        )}
        <AppButton compact variant="inverse" label="Retry" onPress={() => void retryWrite(refusedWrite.id)} />
        {discardButton}
      </Notice>
    );
  }
  return (
    <Notice
      tone="info"
      title="Your changes aren’t in the published ad"
      text="We kept what you typed. Job seekers see it once you save."
    >
      {discardButton}
    </Notice>
  );
}
