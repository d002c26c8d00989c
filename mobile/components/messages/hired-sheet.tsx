import { formatHiringProgress } from '@hirebell/contracts/job-outcome';
import type { Job } from '@hirebell/contracts/jobs';
import type { Recipient } from '@hirebell/contracts/messages';
import { formatCount } from '@hirebell/contracts/text';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { CloseJobSheet } from '@/components/live-window/close-job-sheet';
import { AppButton } from '@/components/ui/app-button';
import { AppText } from '@/components/ui/app-text';
import { CheckCircleIcon, FlagCheckeredIcon } from '@/components/ui/icons';
import { Column, Row } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/list-row';
import { ProgressTrack } from '@/components/ui/progress-track';
import { Sheet } from '@/components/ui/sheet';
import { useMembership } from '@/context/session-provider';
import { useJob } from '@/hooks/use-job';
import { formatNameList } from '@/lib/applicants/name-list';
import { useHiredApplicantIds } from '@/lib/applicants/queued-changes';
import { spacing } from '@/lib/theme/metrics';

import { DeclineOthersRow } from './decline-others';

interface HiredSheetProps {
  jobId: string;
  applicants: [Recipient, ...Recipient[]];
  visible: boolean;
  onClose(): void;
}

function CloseJobRow({ job: { id: jobId, status } }: { job: Job }) {
  const { isOwner } = useMembership();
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

/** Once the openings are filled, offers the steps that end a hiring round. Neither happens unless the user confirms it. */
export function HiredSheet({ jobId, applicants, visible, onClose }: HiredSheetProps) {
  const { job } = useJob(jobId);
  // Between the write's response and the job's refetch, neither the queue nor the cached job has these hires.
  const hiredCount = new Set([...useHiredApplicantIds(job), ...applicants.map(({ id }) => id)]).size;
  const isFilled = job !== undefined && hiredCount >= job.openingCount;

  return (
    <Sheet
      floating
      visible={visible}
      title="You made a hire"
      footer={<AppButton variant="secondary" label="Done" onPress={onClose} />}
      onClose={onClose}
    >
      <AppText color="onSurfaceVariant">
        {`Congratulations on hiring ${formatNameList(applicants.map(({ name }) => name))}.`}
        {isFilled && ' If you don’t need anyone else, you can wrap up now.'}
      </AppText>
      {job && job.openingCount > 1 && (
        <Column gap="sm">
          <Row wrap justify="space-between">
            <AppText variant="cardTitle">{formatHiringProgress(hiredCount, job.openingCount)}</AppText>
            {!isFilled && (
              <AppText color="onSurfaceVariant">{`${formatCount(job.openingCount - hiredCount, 'opening')} left`}</AppText>
            )}
          </Row>
          <ProgressTrack height={6} color="success" fraction={hiredCount / job.openingCount} />
        </Column>
      )}
      {isFilled && (
        <Column style={styles.rows}>
          <CloseJobRow job={job} />
          <DeclineOthersRow jobId={jobId} hiredApplicantId={applicants[0].id} />
        </Column>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  rows: { marginHorizontal: -spacing.lg },
});
