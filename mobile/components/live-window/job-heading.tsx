import { formatJobPay } from '@hirebell/contracts/job-terms';
import { formatJobLocation, type Job } from '@hirebell/contracts/jobs';

import { JobStatusPill } from '@/components/jobs/job-status-pill';
import { AppText } from '@/components/ui/app-text';
import { IconLabel } from '@/components/ui/icon-label';
import { MapPinIcon } from '@/components/ui/icons';
import { Column, flexStyles, Row } from '@/components/ui/layout';

/** The job's other terms are in JobAdSection, so that the applicants start on the first screen. */
export function JobHeading({ job }: { job: Job }) {
  const payText = formatJobPay(job);
  return (
    <Column gap="xs">
      <Row wrap rowGap="xs" justify="space-between">
        <AppText role="heading" aria-level={2} variant="title" style={flexStyles.shrink}>
          {job.title}
        </AppText>
        <JobStatusPill status={job.status} />
      </Row>
      {payText && <AppText variant="label">{payText}</AppText>}
      <IconLabel icon={MapPinIcon} label={formatJobLocation(job)} />
    </Column>
  );
}
