import type { Recipient } from '@hirebell/contracts/messages';
import { formatCount, formatInteger } from '@hirebell/contracts/text';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { CloseJobSheet } from '@/components/live-window/close-job-sheet';
import { AppButton } from '@/components/ui/app-button';
import { AppText } from '@/components/ui/app-text';
import { ChatTextIcon, CheckCircleIcon, FlagCheckeredIcon } from '@/components/ui/icons';
import { Column } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/list-row';
import { LoadingIndicator } from '@/components/ui/loading-indicator';
import { Sheet } from '@/components/ui/sheet';
import { useMembership } from '@/context/session-provider';
import { useJob } from '@/hooks/use-job';
import { stageWrite } from '@/lib/api/applicant-writes';
import { getErrorText } from '@/lib/api/error-text';
import { createWaitingApplicantsQuery } from '@/lib/api/messages';
import { markAllApplicantsRead, useQueuedReadCount } from '@/lib/applicants/queued-changes';
import { useIsOnline } from '@/lib/offline/connectivity';
import { enqueueWrite, listQueuedWrites } from '@/lib/offline/write-queue';
import { spacing } from '@/lib/theme/metrics';

import { BulkMessageSheet } from './bulk-message-sheet';

interface HireProps {
  jobId: string;
  applicant: Recipient;
}

function CloseJobRow({ jobId }: { jobId: string }) {
  const { isOwner } = useMembership();
  const status = useJob(jobId).job?.status;
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      {status === 'closed' && <ListRow icon={CheckCircleIcon} tone="success" label="The job is closed" />}
      {status === 'live' && (
        <ListRow
          icon={FlagCheckeredIcon}
          label={isOwner ? 'Close the job' : 'The job is still live'}
          description={isOwner ? 'Take the ad down from every board' : 'Only the owner can close it'}
          onPress={isOwner ? () => setIsSheetOpen(true) : undefined}
        />
      )}
      <CloseJobSheet jobId={jobId} visible={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </>
  );
}

function listQueuedDecisions(): string[] {
  return listQueuedWrites(stageWrite).flatMap(({ payload: { stage, applicantIds } }) =>
    stage === 'offer' || stage === 'hired' ? applicantIds : [],
  );
}

function DeclineOthersRow({ jobId, applicant }: HireProps) {
  const isOnline = useIsOnline();
  const unreadCount = (useJob(jobId).job?.newApplicantCount ?? 0) - useQueuedReadCount(jobId);
  const { data, error, refetch } = useQuery(createWaitingApplicantsQuery(jobId, applicant.id));
  // The sheet keeps the list that it opened with, so that a refetch cannot add someone after the review.
  const [sheet, setSheet] = useState({ visible: false, applicants: [] as Recipient[] });
  const [declinedIds, setDeclinedIds] = useState<string[]>([]);
  // The server may not have had these stage changes when it answered.
  const [decidedIds] = useState(listQueuedDecisions);
  const applicants = data?.items.filter(({ id }) => !declinedIds.includes(id) && !decidedIds.includes(id)) ?? [];
  const waitingCount = data ? data.totalCount - data.items.length + applicants.length : undefined;

  async function rejectRecipients(recipients: Recipient[]): Promise<void> {
    const applicantIds = recipients.map(({ id }) => id);
    await enqueueWrite(stageWrite, { jobId, applicantIds, stage: 'rejected' });
    // The round is over, so unopened applicants would only leave a badge behind.
    await markAllApplicantsRead(jobId, Math.max(unreadCount, 0));
    setDeclinedIds([...declinedIds, ...applicantIds]);
  }

  function renderRow() {
    const rowProps = { icon: ChatTextIcon, label: 'Tell the others' };
    if (waitingCount === 0) return <ListRow icon={CheckCircleIcon} tone="success" label="No one left to tell" />;
    if (!isOnline) return <ListRow {...rowProps} description="Connect to see who is waiting" />;
    if (error) return <ListRow {...rowProps} description={getErrorText(error)} onPress={() => void refetch()} />;
    if (!waitingCount || applicants.length === 0) return <ListRow {...rowProps} trailing={<LoadingIndicator />} />;

    const batchText = waitingCount > applicants.length ? `, ${formatInteger(applicants.length)} at a time` : '';
    return (
      <ListRow
        {...rowProps}
        description={`Send a kind note to ${formatCount(waitingCount, 'applicant')}${batchText}`}
        onPress={() => setSheet({ visible: true, applicants })}
      />
    );
  }

  return (
    <>
      {renderRow()}
      <BulkMessageSheet
        {...sheet}
        isDecline
        jobId={jobId}
        onSent={rejectRecipients}
        onClose={() => setSheet({ ...sheet, visible: false })}
      />
    </>
  );
}

/** Offers the steps that end a hiring round. Neither happens unless the user confirms it. */
export function HiredSheet({ jobId, applicant, visible, onClose }: HireProps & { visible: boolean; onClose(): void }) {
  return (
    <Sheet
      floating
      visible={visible}
      title="You made a hire"
      footer={<AppButton variant="secondary" label="Done" onPress={onClose} />}
      onClose={onClose}
    >
      <AppText color="onSurfaceVariant">
        {`Congratulations on hiring ${applicant.name}. If you don’t need anyone else, you can wrap up now.`}
      </AppText>
      <Column style={styles.rows}>
        <CloseJobRow jobId={jobId} />
        <DeclineOthersRow jobId={jobId} applicant={applicant} />
      </Column>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  rows: { marginHorizontal: -spacing.lg },
});
