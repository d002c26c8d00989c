import type { JobStatus } from '@hirebell/contracts/jobs';

import { StatusPill } from '@/components/ui/status-pill';
import type { Tone } from '@/lib/theme/colors';

const STATUS_APPEARANCE: Record<JobStatus, { label: string; tone: Tone }> = {
  draft: { label: 'Draft', tone: 'neutral' },
  pending_payment: { label: 'Confirming payment', tone: 'warning' },
  live: { label: 'Live', tone: 'success' },
  closed: { label: 'Closed', tone: 'neutral' },
  expired: { label: 'Expired', tone: 'neutral' },
};

export function JobStatusPill({ status }: { status: JobStatus }) {
  return <StatusPill {...STATUS_APPEARANCE[status]} />;
}
