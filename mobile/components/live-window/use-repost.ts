import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';

import { showToast } from '@/components/ui/toast';
import { getErrorText } from '@/lib/api/error-text';
import { repostJob } from '@/lib/api/live-window';

/** Prepares the next round of a job and opens it at the boards step. */
export function useRepost() {
  return useMutation({
    mutationFn: repostJob,
    onSuccess(nextRound) {
      if (nextRound.status === 'draft') return router.push(`/jobs/${nextRound.id}/boards`);
      showToast('This job has already been reposted.');
      router.push(`/jobs/${nextRound.id}`);
    },
    onError: (error) => showToast(getErrorText(error)),
  });
}
