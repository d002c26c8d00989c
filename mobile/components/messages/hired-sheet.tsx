import type { Recipient } from '@hirebell/contracts/messages';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { CloseJobSheet } from '@/components/live-window/close-job-sheet';
import { AppButton } from '@/components/ui/app-button';
import { AppText } from '@/components/ui/app-text';
import { CheckCircleIcon, FlagCheckeredIcon } from '@/components/ui/icons';
import { Column } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/sheet';
import { useMembership } from '@/context/session-provider';
import { useJob } from '@/hooks/use-job';
import { spacing } from '@/lib/theme/metrics';

import { DeclineOthersRow } from './decline-others';

interface HiredSheetProps {
  jobId: string;
  applicant: Recipient;
  visible: boolean;
  onClose(): void;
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

/** Offers the steps that end a hiring round. Neither happens unless the user confirms it. */
export function HiredSheet({ jobId, applicant, visible, onClose }: HiredSheetProps) {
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
        <DeclineOthersRow jobId={jobId} hiredApplicantId={applicant.id} />
      </Column>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  rows: { marginHorizontal: -spacing.lg },
});
