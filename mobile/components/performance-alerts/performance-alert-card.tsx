import type { Job } from '@hirebell/contracts/jobs';
import { describeAlert } from '@hirebell/contracts/performance-alert-text';
import { formatAlertHeading, type PerformanceAlert, type Recommendation } from '@hirebell/contracts/performance-alerts';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ReplaceJobSheet } from '@/components/repost/replace-job-sheet';
import { ShareJobSheet } from '@/components/share/share-job-sheet';
import { AppButton, type AppButtonProps } from '@/components/ui/app-button';
import { AppIconButton } from '@/components/ui/app-icon-button';
import { AppText } from '@/components/ui/app-text';
import { showErrorToast } from '@/components/ui/error-toast';
import { IconTile } from '@/components/ui/icon-tile';
import { LightbulbIcon, XIcon } from '@/components/ui/icons';
import { Column, Row } from '@/components/ui/layout';
import { SurfaceCard } from '@/components/ui/surface-card';
import { showToast } from '@/components/ui/toast';
import { useScreenQuery } from '@/hooks/use-screen-query';
import { retryBoards } from '@/lib/api/boards';
import { alertDismissalWrite, createPerformanceAlertQuery } from '@/lib/api/performance-alerts';
import { enqueueWrite, usePendingPayloads } from '@/lib/offline/write-queue';
import { spacing } from '@/lib/theme/metrics';

import { AddPaySheet } from './add-pay-sheet';

type SheetName = 'pay' | 'replace' | 'share';

const ALTERNATIVES: Partial<Record<Recommendation, Recommendation>> = {
  add_pay: 'replace_job',
  add_benefits: 'replace_job',
  share_job: 'contact_support',
};

function AlertActions({
  job,
  alert,
  onOpenSheet,
}: {
  job: Job;
  alert: PerformanceAlert;
  onOpenSheet(name: SheetName): void;
}) {
  const failedBoardIds = job.distributions.flatMap(({ boardId, status }) => (status === 'failed' ? boardId : []));
  const retryMutation = useMutation({
    mutationFn: () => retryBoards(job.id, failedBoardIds),
    onSuccess: () => showToast('Sending your ad again.'),
    onError: showErrorToast,
  });
  const openEditor = () => router.push(`/jobs/${job.id}/edit`);

  function openSupportForm(): void {
    const body = `My ${job.title} ad has ${formatAlertHeading(alert).toLowerCase()}. What should I change?`;
    router.push({ pathname: '/support', params: { jobId: job.id, topic: 'few_applicants', body } });
  }

  const buttons: Record<Recommendation, AppButtonProps> = {
    retry_boards: {
      label: alert.failedBoardCount === 1 ? 'Retry that board' : 'Retry those boards',
      offlineLabel: 'Connect to retry',
      loading: retryMutation.isPending,
      disabled: failedBoardIds.length === 0,
      onPress: () => retryMutation.mutate(),
    },
    improve_text: { label: 'Improve the title and text', onPress: openEditor },
    add_pay: { label: 'Add the pay', onPress: () => onOpenSheet('pay') },
    add_benefits: { label: 'Edit the description', onPress: openEditor },
    replace_job: { label: 'Replace this ad', onPress: () => onOpenSheet('replace') },
    share_job: { label: 'Share this ad', onPress: () => onOpenSheet('share') },
    contact_support: { label: 'Get help with my listing', onPress: openSupportForm },
  };
  const alternative = ALTERNATIVES[alert.recommendation];
  return (
    <Column gap="xs">
      <AppButton compact {...buttons[alert.recommendation]} />
      {alternative && <AppButton compact variant="text" {...buttons[alternative]} style={styles.alternative} />}
    </Column>
  );
}

/** The "Check-up" of a live job with few applicants. Renders `fallback` for any other job. */
export function PerformanceAlertCard({ job, fallback }: { job: Job; fallback?: ReactNode }) {
  const isLive = job.status === 'live';
  const alert = useScreenQuery({ ...createPerformanceAlertQuery(job.id), enabled: isLive }).data?.alert;
  const isDismissed = usePendingPayloads(alertDismissalWrite).some(({ jobId }) => jobId === job.id);
  const [visibleSheet, setVisibleSheet] = useState<SheetName | null>(null);
  if (!isLive || !alert || isDismissed) return fallback;

  const { evidence, advice } = describeAlert(alert, job.title);
  const getSheetProps = (name: SheetName) => ({
    job,
    visible: visibleSheet === name,
    onClose: () => setVisibleSheet(null),
  });
  return (
    <SurfaceCard style={styles.card}>
      <Row gap="md">
        <IconTile icon={LightbulbIcon} tone="info" size={44} />
        <Column fill>
          <AppText variant="metadata" color="onSurfaceVariant">
            Check-up
          </AppText>
          <AppText role="heading" aria-level={2} variant="cardTitle">
            {formatAlertHeading(alert)}
          </AppText>
        </Column>
        <Column style={styles.dismissButton}>
          <AppIconButton
            icon={XIcon}
            label="Hide this check-up"
            onPress={() =>
              void enqueueWrite(alertDismissalWrite, { jobId: job.id, checkpointDay: alert.checkpointDay })
            }
          />
        </Column>
      </Row>
      <AppText color="onSurfaceVariant">{`${evidence} ${advice}`}</AppText>
      <AlertActions job={job} alert={alert} onOpenSheet={setVisibleSheet} />
      <AddPaySheet {...getSheetProps('pay')} />
      <ReplaceJobSheet {...getSheetProps('replace')} />
      <ShareJobSheet {...getSheetProps('share')} />
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  dismissButton: { marginHorizontal: -spacing.sm },
  alternative: { marginBottom: -spacing.sm },
});
