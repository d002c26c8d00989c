import { formatDate } from '@hirebell/contracts/dates';
import type { Job } from '@hirebell/contracts/jobs';
import { formatCount } from '@hirebell/contracts/text';
import { router } from 'expo-router';

import { JobStatusPill } from '@/components/jobs/job-status-pill';
import { AppIcon } from '@/components/ui/app-icon';
import { ArrowsClockwiseIcon, CaretRightIcon, ClockCounterClockwiseIcon } from '@/components/ui/icons';
import { Row } from '@/components/ui/layout';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow, type ListRowProps } from '@/components/ui/list-row';
import { useMembership } from '@/context/session-provider';
import { useJob } from '@/hooks/use-job';

function describeRound({ postedAt, applicantCount }: Job, timeZone: string): string {
  return postedAt
    ? `${formatDate(postedAt, timeZone, 'day')} · ${formatCount(applicantCount, 'applicant')}`
    : 'Not published yet';
}

function RoundRow({ jobId, ...rowProps }: { jobId: string } & Pick<ListRowProps, 'label' | 'icon'>) {
  const { company } = useMembership();
  const { job } = useJob(jobId);
  return (
    <ListRow
      {...rowProps}
      description={job && describeRound(job, company.timeZone)}
      trailing={
        <Row>
          {job && <JobStatusPill status={job.status} />}
          <AppIcon icon={CaretRightIcon} size={16} />
        </Row>
      }
      onPress={() => router.push(`/jobs/${jobId}`)}
    />
  );
}

export function RoundLinks({ job: { repostOfJobId, repostedAsJobId } }: { job: Job }) {
  if (!repostOfJobId && !repostedAsJobId) return null;
  return (
    <ListGroup>
      {repostedAsJobId && <RoundRow jobId={repostedAsJobId} label="Next round" icon={ArrowsClockwiseIcon} />}
      {repostOfJobId && <RoundRow jobId={repostOfJobId} label="Previous round" icon={ClockCounterClockwiseIcon} />}
    </ListGroup>
  );
}
