import type { JobSummary } from '@hirebell/contracts/jobs';
import { formatCount } from '@hirebell/contracts/text';
import { router } from 'expo-router';

import { AppText } from '@/components/ui/app-text';
import { IconLabel } from '@/components/ui/icon-label';
import { MapPinIcon } from '@/components/ui/icons';
import { Row } from '@/components/ui/layout';
import { StatusPill } from '@/components/ui/status-pill';
import { SurfaceCard } from '@/components/ui/surface-card';

import { DaysLeftBar } from './days-left-bar';
import { JobStatusPill } from './job-status-pill';

export function JobListItem({ job }: { job: JobSummary }) {
  return (
    <SurfaceCard onPress={() => router.push(job.status === 'draft' ? `/jobs/${job.id}/edit` : `/jobs/${job.id}`)}>
      <Row wrap justify="space-between">
        <JobStatusPill status={job.status} />
        {job.newApplicantCount > 0 && (
          <StatusPill tone="primary" label={formatCount(job.newApplicantCount, 'new applicant')} />
        )}
      </Row>
      <AppText variant="cardTitle">{job.title || 'Untitled job'}</AppText>
      <IconLabel icon={MapPinIcon} label={job.location} />
      {job.daysLeft !== null && <DaysLeftBar daysLeft={job.daysLeft} />}
    </SurfaceCard>
  );
}
