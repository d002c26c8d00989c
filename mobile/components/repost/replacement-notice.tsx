import type { Job } from '@hirebell/contracts/jobs';

import { ArrowsLeftRightIcon } from '@/components/ui/icons';
import { Notice } from '@/components/ui/notice';

/** Says what publishing a replacement draft does. Renders nothing for any other draft. */
export function ReplacementNotice({ job }: { job: Job }) {
  if (!job.replacesJobId) return null;
  return (
    <Notice
      tone="info"
      icon={ArrowsLeftRightIcon}
      text="This replaces your earlier ad, which closes once this one is live. You keep its applicants."
    />
  );
}
