import { formatHiringProgress } from '@hirebell/contracts/job-outcome';
import type { Job } from '@hirebell/contracts/jobs';
import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { useDeclineOthersSheet } from '@/components/messages/decline-others';
import { AppButton } from '@/components/ui/app-button';
import { CheckCircleIcon } from '@/components/ui/icons';
import { Column, flexStyles, Row } from '@/components/ui/layout';
import { ListGroup } from '@/components/ui/list-group';
import { ProgressTrack } from '@/components/ui/progress-track';
import { StatusPill } from '@/components/ui/status-pill';
import { SurfaceCard } from '@/components/ui/surface-card';
import { useMembership } from '@/context/session-provider';
import { useScreenQuery } from '@/hooks/use-screen-query';
import { createWaitingCountQuery } from '@/lib/api/waiting-applicants';
import { formatNameList } from '@/lib/applicants/name-list';
import { useHiredApplicantIds } from '@/lib/applicants/queued-changes';
import { spacing } from '@/lib/theme/metrics';

import { CardTitleRow } from './card-title-row';

/** Who is hired so far. Once the openings are filled, it offers the steps that remain to end the round. */
export function HiringProgressCard({ job, onCloseJob }: { job: Job; onCloseJob(): void }) {
  const { isOwner } = useMembership();
  const hiredIds = useHiredApplicantIds(job);
  const isFilled = hiredIds.size >= job.openingCount;
  const { data: waitingCount = 0 } = useScreenQuery({ ...createWaitingCountQuery(job.id), enabled: isFilled });
  const { openDeclineSheet, declineSheet } = useDeclineOthersSheet(job.id);
  if (hiredIds.size === 0) return null;

  const hiredNames = (job.outcome?.hires ?? []).filter(({ id }) => hiredIds.has(id)).map(({ name }) => name);
  const canClose = isOwner && job.status === 'live';
  const canDecline = waitingCount > 0 && !job.removalReason;
  const buttonProps = { compact: true, variant: 'secondary', style: flexStyles.grow } as const;

  return (
    <ListGroup>
      <Column>
        <SurfaceCard style={styles.card} onPress={() => router.push(`/jobs/${job.id}/applicants?stage=hired`)}>
          <CardTitleRow
            icon={CheckCircleIcon}
            tone="success"
            title={formatHiringProgress(hiredIds.size, job.openingCount)}
            subtitle={hiredNames.length > 0 ? formatNameList(hiredNames) : undefined}
          >
            {isFilled && <StatusPill tone="success" label="Filled" />}
          </CardTitleRow>
          {!isFilled && <ProgressTrack height={6} color="success" fraction={hiredIds.size / job.openingCount} />}
        </SurfaceCard>
        {isFilled && (canClose || canDecline) && (
          <Row wrap style={styles.buttons}>
            {canClose && <AppButton {...buttonProps} label="Close the job" onPress={onCloseJob} />}
            {canDecline && <AppButton {...buttonProps} label="Tell the others" onPress={openDeclineSheet} />}
          </Row>
        )}
        {declineSheet}
      </Column>
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  buttons: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
