import type { Job } from '@hirebell/contracts/jobs';

import { JobFacts } from '@/components/jobs/job-facts';
import { JobStatusPill } from '@/components/jobs/job-status-pill';
import { AppText } from '@/components/ui/app-text';
import { Column, Row } from '@/components/ui/layout';

export function JobHeading({ job }: { job: Job }) {
  return (
    <Column gap="sm">
      <Row>
        <JobStatusPill status={job.status} />
      </Row>
      <AppText role="heading" aria-level={2} variant="title">
        {job.title}
      </AppText>
      <JobFacts job={job} />
    </Column>
  );
}
