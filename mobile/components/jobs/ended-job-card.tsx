import { formatDate } from '@hirebell/contracts/dates';
import { formatHiringProgress } from '@hirebell/contracts/job-outcome';
import { formatJobLocation, formatJobTitle, JOB_STATUS_LABELS } from '@hirebell/contracts/jobs';
import { formatCost } from '@hirebell/contracts/results';
import { formatCount } from '@hirebell/contracts/text';
import { router } from 'expo-router';

import { RepostButton } from '@/components/live-window/repost-button';
import { AppButton } from '@/components/ui/app-button';
import { AppIcon } from '@/components/ui/app-icon';
import { AppText } from '@/components/ui/app-text';
import { IconLabel } from '@/components/ui/icon-label';
import { MapPinIcon, ReceiptIcon, UsersIcon } from '@/components/ui/icons';
import { Column, flexStyles, Row } from '@/components/ui/layout';
import { StatusPill } from '@/components/ui/status-pill';
import { Touchable } from '@/components/ui/touchable';
import { useMembership } from '@/context/session-provider';
import { formatNameList } from '@/lib/applicants/name-list';
import { createStylesHook } from '@/lib/theme/colors';
import { radii, spacing } from '@/lib/theme/metrics';

import { AvatarStack } from './avatar-stack';
import { SyncStatePill, UnreadPill } from './job-pills';
import type { ListedJob } from './use-job-list';

function OutcomeSummary({ job, hiredNames }: { job: ListedJob; hiredNames: string[] }) {
  const styles = useStyles();
  const applicantText = job.applicantCount > 0 ? formatCount(job.applicantCount, 'applicant') : 'Nobody applied';
  const { names, title, detail } =
    hiredNames.length > 0
      ? {
          names: hiredNames,
          title: formatNameList(hiredNames),
          detail: `${formatHiringProgress(hiredNames.length, job.openingCount)} · ${applicantText}`,
        }
      : { names: job.newestApplicantNames, title: applicantText, detail: job.outcome && 'No one marked as hired' };

  return (
    <Row gap="md" style={styles.outcome}>
      {names.length > 0 ? <AvatarStack names={names} /> : <AppIcon icon={UsersIcon} />}
      <Column fill>
        <AppText variant="label" numberOfLines={2}>
          {title}
        </AppText>
        {names.length > 0 && detail && (
          <AppText variant="metadata" weight="regular" color="onSurfaceVariant">
            {detail}
          </AppText>
        )}
      </Column>
    </Row>
  );
}

/** `job.outcome` is missing for a cached live job that has expired since. */
export function EndedJobCard({ job, endedAt }: { job: ListedJob; endedAt: string }) {
  const styles = useStyles();
  const { company, isOwner } = useMembership();
  const { outcome } = job;
  const hiredNames = outcome?.hires.map(({ name }) => name) ?? [];
  const buttonProps = { compact: true, variant: 'secondary', style: flexStyles.grow } as const;

  return (
    <Column role="group" aria-label={formatJobTitle(job)} style={styles.card}>
      <Touchable style={styles.summary} onPress={() => router.push(`/jobs/${job.id}`)}>
        <Row wrap justify="space-between">
          <StatusPill
            tone={hiredNames.length > 0 ? 'success' : 'neutral'}
            label={`${JOB_STATUS_LABELS[job.status]} · ${formatDate(endedAt, company.timeZone)}`}
          />
          {outcome && (
            <AppText variant="cardTitle">
              {outcome.totalCost > 0 && (
                <AppText variant="metadata" weight="regular" color="onSurfaceVariant">
                  {'Cost '}
                </AppText>
              )}
              {formatCost(outcome.totalCost, outcome.currency, company.country)}
            </AppText>
          )}
        </Row>
        <AppText variant="cardTitle">{formatJobTitle(job)}</AppText>
        <Row wrap justify="space-between">
          <IconLabel icon={MapPinIcon} label={formatJobLocation(job)} />
          <SyncStatePill syncState={job.syncState} />
          <UnreadPill job={job} />
        </Row>
        <OutcomeSummary job={job} hiredNames={hiredNames} />
      </Touchable>
      <Row wrap style={styles.buttons}>
        <RepostButton {...buttonProps} job={job} />
        {isOwner && outcome && (
          <AppButton
            {...buttonProps}
            variant="inverse"
            icon={ReceiptIcon}
            label="Receipt"
            onPress={() => router.push(`/billing/receipts/${outcome.receiptId}`)}
          />
        )}
      </Row>
    </Column>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { borderRadius: radii.card, backgroundColor: colors.surface },
  summary: { gap: spacing.sm, padding: spacing.lg, paddingBottom: spacing.md, borderRadius: radii.card },
  outcome: {
    marginTop: spacing.xs,
    padding: spacing.md,
    borderRadius: radii.button,
    backgroundColor: colors.background,
  },
  buttons: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
}));
