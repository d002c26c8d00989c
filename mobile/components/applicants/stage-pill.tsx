import { STAGE_LABELS, type Stage } from '@hirebell/contracts/applicants';

import { StatusPill } from '@/components/ui/status-pill';
import type { Tone } from '@/lib/theme/colors';

const STAGE_TONES: Record<Stage, Tone> = {
  new: 'neutral',
  reviewing: 'info',
  interview: 'primary',
  offer: 'warning',
  hired: 'success',
  rejected: 'error',
};

export function StagePill({ stage }: { stage: Stage }) {
  return <StatusPill tone={STAGE_TONES[stage]} label={STAGE_LABELS[stage]} />;
}
