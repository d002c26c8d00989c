import { formatDate, formatElapsedTime } from '@hirebell/contracts/dates';
import { formatJobLocation, formatJobTitle } from '@hirebell/contracts/jobs';
import { getDaysLeft, getEffectiveStatus } from '@hirebell/contracts/live-window';
import { formatCount } from '@hirebell/contracts/text';
import { router } from 'expo-router';

import { AppText } from '@/components/ui/app-text';
import { IconLabel } from '@/components/ui/icon-label';
import {
  CalendarBlankIcon,
  ClockIcon,
  MapPinIcon,
  PencilSimpleIcon,
  UsersIcon,
  WarningIcon,
} from '@/components/ui/icons';
import { Row } from '@/components/ui/layout';
import { StatusPill } from '@/components/ui/status-pill';
import { SurfaceCard } from '@/components/ui/surface-card';
import { useQueuedReadCount } from '@/lib/applicants/queued-changes';

import { DaysLeftBar } from './days-left-bar';
import { JobStatusPill } from './job-status-pill';
import { PublishRequestPill } from './publish-request-pill';
import type { ListedJob } from './use-job-list';

export function JobListItem({ job, now, timeZone }: { job: ListedJob; now: Date; timeZone: string }) {
  // A cached card can be days old, so its status and days left follow the clock.
  const expiresAt = job.expiresAt === null ? null : new Date(job.expiresAt);
  const status = getEffectiveStatus({ status: job.status, expiresAt }, now);
  const newApplicantCount = job.newApplicantCount - useQueuedReadCount(job.id);
  const isDraft = status === 'draft';
  const isLive = status === 'live';

  return (
    <SurfaceCard onPress={() => router.push(isDraft ? `/jobs/${job.id}/edit` : `/jobs/${job.id}`)}>
      <Row wrap justify="space-between">
        <JobStatusPill status={status} />
        {job.paymentFailed && <StatusPill tone="error" icon={WarningIcon} label="Payment failed" />}
        {isDraft && <PublishRequestPill job={job} />}
        {job.syncState === 'pending' && <StatusPill tone="info" icon={ClockIcon} label="Waiting to sync" />}
        {job.syncState === 'failed' && <StatusPill tone="warning" icon={WarningIcon} label="Unsaved changes" />}
        {newApplicantCount > 0 && (
          <StatusPill tone="primary" label={formatCount(newApplicantCount, 'unread applicant')} />
        )}
      </Row>
      <AppText variant="cardTitle">{formatJobTitle(job)}</AppText>
      <Row wrap gap="md" rowGap="xs">
        <IconLabel icon={MapPinIcon} label={formatJobLocation(job)} />
        {isDraft && !job.syncState && (
          <IconLabel icon={PencilSimpleIcon} label={formatElapsedTime(job.updatedAt, now, timeZone)} />
        )}
        {expiresAt && <IconLabel icon={UsersIcon} label={formatCount(job.applicantCount, 'applicant')} />}
        {expiresAt && !isLive && (
          <IconLabel icon={CalendarBlankIcon} label={`Ended ${formatDate(job.closedAt ?? expiresAt, timeZone)}`} />
        )}
      </Row>
      {isLive && expiresAt && (
        <DaysLeftBar
          daysLeft={Math.min(job.daysLeft ?? Infinity, getDaysLeft(expiresAt, now))}
          endDate={formatDate(expiresAt, timeZone, 'day')}
        />
      )}
    </SurfaceCard>
  );
}
