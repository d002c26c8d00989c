import { formatDate, formatElapsedTime } from '@hirebell/contracts/dates';
import { formatExtraPay } from '@hirebell/contracts/job-terms';
import { formatJobLocation, formatJobTitle } from '@hirebell/contracts/jobs';
import { getDaysLeft, getEffectiveStatus, isEndedStatus } from '@hirebell/contracts/live-window';
import { formatPayRange } from '@hirebell/contracts/money';
import { formatCount } from '@hirebell/contracts/text';
import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { IconLabel } from '@/components/ui/icon-label';
import { MapPinIcon, MoneyIcon, PencilSimpleIcon, UsersIcon, WarningIcon } from '@/components/ui/icons';
import { flexStyles, Row } from '@/components/ui/layout';
import { StatusPill } from '@/components/ui/status-pill';
import { SurfaceCard } from '@/components/ui/surface-card';
import { spacing } from '@/lib/theme/metrics';
import { MAX_FONT_SCALES } from '@/lib/theme/typography';

import { AvatarStack } from './avatar-stack';
import { DaysLeftBar } from './days-left-bar';
import { EndedJobCard } from './ended-job-card';
import { SyncStatePill, UnreadPill } from './job-pills';
import { JobStatusPill } from './job-status-pill';
import { PublishRequestPill } from './publish-request-pill';
import type { ListedJob } from './use-job-list';

export function JobListItem({ job, now, timeZone }: { job: ListedJob; now: Date; timeZone: string }) {
  // A cached card can be days old, so its status and days left follow the clock.
  const expiresAt = job.expiresAt === null ? null : new Date(job.expiresAt);
  const status = getEffectiveStatus({ status: job.status, expiresAt }, now);
  if (job.expiresAt && isEndedStatus(status))
    return <EndedJobCard job={{ ...job, status }} endedAt={job.closedAt ?? job.expiresAt} />;

  const isDraft = status === 'draft';
  const payText = formatPayRange(job);
  const extraPayText = formatExtraPay(job.extraPay);
  return (
    <SurfaceCard onPress={() => router.push(isDraft ? `/jobs/${job.id}/edit` : `/jobs/${job.id}`)}>
      <Row wrap justify="space-between">
        <JobStatusPill status={status} />
        {payText && (
          <AppText weight="semibold" maxFontSizeMultiplier={MAX_FONT_SCALES.control} style={flexStyles.shrink}>
            {payText}
          </AppText>
        )}
      </Row>
      <AppText variant="cardTitle">{formatJobTitle(job)}</AppText>
      <Row wrap gap="md" rowGap="sm">
        <IconLabel icon={MapPinIcon} label={formatJobLocation(job)} />
        {extraPayText && <IconLabel icon={MoneyIcon} label={extraPayText} />}
        {isDraft && !job.syncState && (
          <IconLabel icon={PencilSimpleIcon} label={formatElapsedTime(job.updatedAt, now, timeZone)} />
        )}
        {expiresAt && job.applicantCount === 0 && <IconLabel icon={UsersIcon} label="No applicants yet" />}
        {job.paymentFailed && <StatusPill tone="error" icon={WarningIcon} label="Payment failed" />}
        {isDraft && <PublishRequestPill job={job} />}
        <SyncStatePill syncState={job.syncState} />
      </Row>
      {job.applicantCount > 0 && (
        <Row style={styles.applicants}>
          <AvatarStack names={job.newestApplicantNames} />
          <Row fill wrap rowGap="xs" justify="space-between">
            <AppText variant="label">{formatCount(job.applicantCount, 'applicant')}</AppText>
            <UnreadPill job={job} />
          </Row>
        </Row>
      )}
      {expiresAt && (
        <DaysLeftBar
          daysLeft={Math.min(job.daysLeft ?? Infinity, getDaysLeft(expiresAt, now))}
          endDate={formatDate(expiresAt, timeZone, 'day')}
        />
      )}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  applicants: { marginVertical: spacing.xs },
});
