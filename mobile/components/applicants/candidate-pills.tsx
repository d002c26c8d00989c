import type { ApplicantSummary } from '@hirebell/contracts/applicants';

import { GlobeIcon, SignOutIcon } from '@/components/ui/icons';
import { Row } from '@/components/ui/layout';
import { StatusPill } from '@/components/ui/status-pill';

const WITHDRAWN_PILL = { tone: 'warning', icon: SignOutIcon, label: 'Withdrew' } as const;
const SPANISH_PILL = { tone: 'neutral', icon: GlobeIcon, label: 'Prefers Spanish' } as const;

export function listCandidatePills({ withdrawnAt, language }: ApplicantSummary) {
  return [...(withdrawnAt ? [WITHDRAWN_PILL] : []), ...(language === 'es' ? [SPANISH_PILL] : [])];
}

export function CandidatePills({ applicant }: { applicant: ApplicantSummary }) {
  const pills = listCandidatePills(applicant);
  if (pills.length === 0) return null;
  return (
    <Row wrap gap="xs">
      {pills.map((pill) => (
        <StatusPill key={pill.label} {...pill} />
      ))}
    </Row>
  );
}
