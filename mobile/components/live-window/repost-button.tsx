import type { Job, JobSummary } from '@hirebell/contracts/jobs';
import { useMutation } from '@tanstack/react-query';
import { router, useNavigation } from 'expo-router';

import { AppButton, type AppButtonProps } from '@/components/ui/app-button';
import { showErrorToast } from '@/components/ui/error-toast';
import { ArrowsClockwiseIcon } from '@/components/ui/icons';
import { showToast } from '@/components/ui/toast';
import { repostJob } from '@/lib/api/live-window';

interface RepostButtonProps extends Pick<AppButtonProps, 'compact' | 'variant' | 'style'> {
  job: JobSummary;
}

export function RepostButton({ job, ...buttonProps }: RepostButtonProps) {
  const navigation = useNavigation();
  const repostMutation = useMutation({ mutationFn: repostJob, onError: showErrorToast });
  const activeRepostId = job.outcome?.activeRepostId;

  function openNextRound({ id, status }: Job): void {
    if (!navigation.isFocused()) return;
    if (status === 'draft') return router.push(`/jobs/${id}/boards`);
    showToast('This job has already been reposted.');
    router.push(`/jobs/${id}`);
  }

  if (job.removalReason) return null;
  if (activeRepostId)
    return <AppButton {...buttonProps} label="Current round" onPress={() => router.push(`/jobs/${activeRepostId}`)} />;
  return (
    <AppButton
      {...buttonProps}
      label="Repost"
      offlineLabel="Connect to repost"
      icon={ArrowsClockwiseIcon}
      loading={repostMutation.isPending}
      onPress={() => repostMutation.mutate(job.id, { onSuccess: openNextRound })}
    />
  );
}
