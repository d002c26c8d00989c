import type { ApplicantSummary, OtherApplication } from '@hirebell/contracts/applicants';
import { formatDate } from '@hirebell/contracts/dates';
import { hasSameFirstName } from '@hirebell/contracts/names';

import { AppText } from '@/components/ui/app-text';
import { ClockCounterClockwiseIcon } from '@/components/ui/icons';
import { InitialsAvatar } from '@/components/ui/initials-avatar';
import { Column, Row } from '@/components/ui/layout';
import { StatusPill } from '@/components/ui/status-pill';
import { useMembership } from '@/context/session-provider';

import { CandidatePills } from './candidate-pills';

interface ApplicantHeadingProps {
  applicant: ApplicantSummary;
  otherApplications: OtherApplication[] | undefined;
}

export function ApplicantHeading({ applicant, otherApplications = [] }: ApplicantHeadingProps) {
  const { timeZone } = useMembership().company;
  const { name, appliedAt, sourceName } = applicant;

  return (
    <Row gap="lg">
      <InitialsAvatar name={name} size={64} />
      <Column fill gap="xs">
        <AppText role="heading" aria-level={2} variant="title" selectable>
          {name}
        </AppText>
        <AppText variant="metadata" weight="regular" color="onSurfaceVariant">
          {`Applied ${formatDate(appliedAt, timeZone)} · ${sourceName}`}
        </AppText>
        <CandidatePills applicant={applicant} />
        {otherApplications.some((other) => other.appliedAt < appliedAt && hasSameFirstName(other.name, name)) && (
          <Row>
            <StatusPill tone="info" icon={ClockCounterClockwiseIcon} label="Applied before" />
          </Row>
        )}
      </Column>
    </Row>
  );
}
