import { formatJobTitle, type JobSummary } from '@hirebell/contracts/jobs';
import { router } from 'expo-router';

import { AppButton } from '@/components/ui/app-button';
import { Notice } from '@/components/ui/notice';

/** For a job whose sync state is `failed`. The editor has the reason and the remedies. */
export function UnsavedEditNotice({ job }: { job: Pick<JobSummary, 'id' | 'title'> }) {
  return (
    <Notice tone="warning" text={`Your changes to “${formatJobTitle(job)}” are only on this device.`}>
      <AppButton compact variant="inverse" label="Review changes" onPress={() => router.push(`/jobs/${job.id}/edit`)} />
    </Notice>
  );
}
