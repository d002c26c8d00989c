import type { ApplicantSummary } from '@hirebell/contracts/applicants';

import { GlobeIcon, SignOutIcon, WarningIcon } from '@/components/ui/icons';
import { Row } from '@/components/ui/layout';
import { StatusPill } from '@/components/ui/status-pill';

const WITHDRAWN_PILL = { tone: 'warning', icon: SignOutIcon, label: 'Withdrew' } as const;
const SPANISH_PILL = { tone: 'neutral', icon: GlobeIcon, label: 'Prefers Spanish' } as const;
export const POSSIBLE_SPAM_LABEL = 'Possible spam';
const SPAM_PILL = { tone: 'warning', icon: WarningIcon, label: POSSIBLE_SPAM_LABEL } as const;

export function listCandidatePills({ withdrawnAt, language, possibleSpam }: ApplicantSummary) {
  return [
    ...(withdrawnAt ? [WITHDRAWN_PILL] : []),
    ...(language === 'es' ? [SPANISH_PILL] : []),
    ...(possibleSpam ? [SPAM_PILL] : []),
  ];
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
