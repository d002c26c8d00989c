import type { Job } from '@hirebell/contracts/jobs';
import { isEndedStatus } from '@hirebell/contracts/live-window';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { AppButton } from '@/components/ui/app-button';
import { ArrowsClockwiseIcon } from '@/components/ui/icons';
import { Row } from '@/components/ui/layout';
import { showToast } from '@/components/ui/toast';
import { useJob } from '@/hooks/use-job';
import { getErrorText } from '@/lib/api/error-text';
import { repostJob } from '@/lib/api/live-window';

function openNextRound({ id, status }: Job): void {
  if (status === 'draft') return router.push(`/jobs/${id}/boards`);
  showToast('This job has already been reposted.');
  router.push(`/jobs/${id}`);
}

function RepostButton({ job }: { job: Job }) {
  const { job: laterRound } = useJob(job.repostedAsJobId ?? job.id);
  const repostMutation = useMutation({ mutationFn: repostJob, onError: (error) => showToast(getErrorText(error)) });

  if (laterRound?.status === 'live' || laterRound?.status === 'pending_payment')
    return (
      <AppButton label="Current round" style={styles.button} onPress={() => router.push(`/jobs/${laterRound.id}`)} />
    );
  return (
    <AppButton
      label="Repost"
      offlineLabel="Connect to repost"
      icon={ArrowsClockwiseIcon}
      loading={repostMutation.isPending}
      style={styles.button}
      // A callback of mutate() does not run once the user has left the screen.
      onPress={() => repostMutation.mutate(job.id, { onSuccess: openNextRound })}
    />
  );
}

export function JobDetailFooter({ job }: { job: Job }) {
  const hasEnded = isEndedStatus(job.status);
  return (
    <Row wrap>
      <AppButton
        label="View applicants"
        variant={hasEnded ? 'secondary' : 'primary'}
        style={styles.button}
        onPress={() => router.push(`/jobs/${job.id}/applicants`)}
      />
      {hasEnded && <RepostButton job={job} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, flexShrink: 1 },
});
