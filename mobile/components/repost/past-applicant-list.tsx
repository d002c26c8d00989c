import { formatAverageRating } from '@hirebell/contracts/applicants';
import { formatDate } from '@hirebell/contracts/dates';
import type { Job } from '@hirebell/contracts/jobs';
import { getGreetingName } from '@hirebell/contracts/names';
import type { PastApplicant } from '@hirebell/contracts/past-applicants';
import { router } from 'expo-router';
import { useState } from 'react';

import { BulkMessageSheet } from '@/components/messages/bulk-message-sheet';
import { ChatCircleIcon } from '@/components/ui/icons';
import { InitialsAvatar } from '@/components/ui/initials-avatar';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { useCollapsedRows } from '@/components/ui/use-collapsed-rows';
import { useMembership } from '@/context/session-provider';
import { useScreenQuery } from '@/hooks/use-screen-query';
import { createPastApplicantsQuery } from '@/lib/api/past-applicants';

function describeApplicant(
  { shortlistedAt, averageRating, appliedAt, lastMessagedAt }: PastApplicant,
  timeZone: string,
) {
  return [
    shortlistedAt && 'Kept',
    averageRating && `${formatAverageRating(averageRating)} stars`,
    `${lastMessagedAt ? 'Messaged' : 'Applied'} ${formatDate(lastMessagedAt ?? appliedAt, timeZone)}`,
  ]
    .filter(Boolean)
    .join(' · ');
}

/** The shortlisted and highly rated people from earlier rounds of a draft's role. Renders nothing without any. */
export function PastApplicantList({ job }: { job: Job }) {
  const { company } = useMembership();
  const [isMessaging, setIsMessaging] = useState(false);
  const { data: applicants = [] } = useScreenQuery(
    createPastApplicantsQuery({ title: job.title, previousJobId: job.repostOfJobId ?? job.replacesJobId ?? undefined }),
  );
  const { visibleItems, expansionRow } = useCollapsedRows(applicants);
  if (applicants.length === 0) return null;

  const recipients = applicants.filter(({ email }) => email !== null);
  const [firstRecipient] = recipients;
  return (
    <>
      <ListGroup caption="People you already liked">
        {visibleItems.map((applicant) => (
          <ListRow
            key={applicant.id}
            leading={<InitialsAvatar name={applicant.name} size={32} />}
            label={applicant.name}
            description={describeApplicant(applicant, company.timeZone)}
            onPress={() => router.push(`/applicants/${applicant.id}`)}
          />
        ))}
        {expansionRow}
        {firstRecipient && (
          <ListRow
            icon={ChatCircleIcon}
            label={`Ask ${recipients.length === 1 ? getGreetingName(firstRecipient.name) : 'them'} first`}
            description="It’s free, and your draft is saved"
            actionLabel="Message"
            onPress={() => setIsMessaging(true)}
          />
        )}
      </ListGroup>
      <BulkMessageSheet
        isNewRound
        jobId={job.id}
        applicants={recipients}
        visible={isMessaging}
        onClose={() => setIsMessaging(false)}
      />
    </>
  );
}
