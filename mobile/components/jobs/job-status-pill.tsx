import { JOB_STATUS_LABELS, type JobStatus } from '@hirebell/contracts/jobs';

import { StatusPill } from '@/components/ui/status-pill';
import type { Tone } from '@/lib/theme/colors';

const STATUS_TONES: Record<JobStatus, Tone> = {
  draft: 'neutral',
  pending_payment: 'warning',
  live: 'success',
  closed: 'neutral',
  expired: 'neutral',
};

export function JobStatusPill({ status }: { status: JobStatus }) {
  return <StatusPill label={JOB_STATUS_LABELS[status]} tone={STATUS_TONES[status]} />;
}
