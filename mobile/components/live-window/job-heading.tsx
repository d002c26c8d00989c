import { EMPLOYMENT_TYPE_LABELS, formatJobLocation, type Job } from '@hirebell/contracts/jobs';
import { formatPayRange } from '@hirebell/contracts/money';

import { JobStatusPill } from '@/components/jobs/job-status-pill';
import { AppText } from '@/components/ui/app-text';
import { BriefcaseIcon, MapPinIcon, MoneyIcon } from '@/components/ui/icons';
import { IconLabel } from '@/components/ui/icon-label';
import { Column, Row } from '@/components/ui/layout';

export function JobHeading({ job }: { job: Job }) {
  const pay = formatPayRange(job);
  return (
    <Column gap="sm">
      <Row>
        <JobStatusPill status={job.status} />
      </Row>
      <AppText role="heading" aria-level={2} variant="title">
        {job.title}
      </AppText>
      <Row wrap gap="md" rowGap="xs">
        <IconLabel icon={MapPinIcon} label={formatJobLocation(job)} />
        <IconLabel icon={BriefcaseIcon} label={EMPLOYMENT_TYPE_LABELS[job.employmentType]} />
        {pay && <IconLabel icon={MoneyIcon} label={pay} />}
      </Row>
    </Column>
  );
}
