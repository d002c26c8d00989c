import { formatElapsedTime } from '@hirebell/contracts/dates';
import { NEWEST_APPLICANT_COUNT, type Job } from '@hirebell/contracts/jobs';
import { formatCount } from '@hirebell/contracts/text';
import { router } from 'expo-router';

import { ApplicantRow } from '@/components/applicants/applicant-row';
import { describeRowInterview } from '@/components/interviews/interview-status';
import { UnreadPill } from '@/components/jobs/job-pills';
import { UsersIcon } from '@/components/ui/icons';
import { InitialsAvatar } from '@/components/ui/initials-avatar';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { SurfaceCard } from '@/components/ui/surface-card';
import { useMembership } from '@/context/session-provider';
import { useScreenInfiniteQuery } from '@/hooks/use-screen-query';
import { useServerTime } from '@/hooks/use-server-time';
import { createApplicantListQuery } from '@/lib/api/applicants';
import { DEFAULT_CRITERIA } from '@/lib/applicants/criteria';
import { useQueuedApplicantChanges } from '@/lib/applicants/queued-changes';

import { CardTitleRow } from './card-title-row';

export function NewestApplicantsCard({ job }: { job: Job }) {
  const { timeZone } = useMembership().company;
  const now = useServerTime();
  const { applyToApplicant } = useQueuedApplicantChanges(job.id);
  // The Applicants screen shares this query, so it opens without a wait.
  const { data: list } = useScreenInfiniteQuery(createApplicantListQuery(job.id, DEFAULT_CRITERIA));
  const applicants = list?.pages[0]?.items.slice(0, NEWEST_APPLICANT_COUNT).map(applyToApplicant);
  const emptyTitle = job.status === 'live' ? 'No applicants yet' : 'No applicants';

  function openApplicant(applicantId: string): void {
    router.push({ pathname: '/applicants/[applicantId]', params: { applicantId, jobId: job.id } });
  }

  return (
    <ListGroup>
      <SurfaceCard onPress={() => router.push(`/jobs/${job.id}/applicants`)}>
        <CardTitleRow
          icon={UsersIcon}
          title={job.applicantCount > 0 ? formatCount(job.applicantCount, 'applicant') : emptyTitle}
        >
          <UnreadPill job={job} />
        </CardTitleRow>
      </SurfaceCard>
      {applicants
        ? applicants.map((applicant) => (
            <ApplicantRow
              key={applicant.id}
              applicant={applicant}
              questions={job.screeningQuestions}
              appliedText={formatElapsedTime(applicant.appliedAt, now, timeZone)}
              interview={describeRowInterview(applicant, now, timeZone)}
              isSelected={undefined}
              onOpen={openApplicant}
              onToggle={openApplicant}
            />
          ))
        : job.newestApplicantNames.map((name, index) => (
            <ListRow key={index} leading={<InitialsAvatar name={name} />} label={name} />
          ))}
    </ListGroup>
  );
}
