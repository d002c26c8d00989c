import { formatJobPay, formatJobTerms } from '@hirebell/contracts/job-terms';
import { EMPLOYMENT_TYPE_LABELS, formatJobLocation, type Job, type JobStatus } from '@hirebell/contracts/jobs';

import { AppText } from '@/components/ui/app-text';
import { LockSimpleIcon } from '@/components/ui/icons';
import { Section } from '@/components/ui/section';
import { StatusPill } from '@/components/ui/status-pill';
import { SummaryRow } from '@/components/ui/summary-row';
import { SurfaceCard } from '@/components/ui/surface-card';

import { FIELD_LABELS } from './field-text';

const LOCK_REASONS: Partial<Record<JobStatus, string>> = {
  pending_payment: 'These are locked while we confirm the payment.',
  live: 'These were locked when the ad went live, because boards and applicants rely on them. To change them, choose “Replace this ad” in the job’s Actions.',
};

export function LockedFields({ job }: { job: Job }) {
  const { schedule, benefits } = formatJobTerms(job);
  return (
    <Section title="Other details" action={<StatusPill tone="neutral" icon={LockSimpleIcon} label="Locked" />}>
      <AppText color="onSurfaceVariant">
        {LOCK_REASONS[job.status] ?? 'These stay as applicants saw them. Repost the job to change them.'}
      </AppText>
      <SurfaceCard>
        <SummaryRow label="Pay" value={formatJobPay(job) ?? 'Not stated'} />
        <SummaryRow label={FIELD_LABELS.employmentType} value={EMPLOYMENT_TYPE_LABELS[job.employmentType]} />
        <SummaryRow label={FIELD_LABELS.location} value={formatJobLocation(job)} />
        {schedule && <SummaryRow label={FIELD_LABELS.schedule} value={schedule} />}
        {benefits && <SummaryRow label={FIELD_LABELS.benefits} value={benefits} />}
        <SummaryRow label={FIELD_LABELS.openingCount} value={String(job.openingCount)} />
        <SummaryRow label={FIELD_LABELS.screeningQuestions} value={String(job.screeningQuestions.length || 'None')} />
        <SummaryRow label={FIELD_LABELS.premiumBoardIds} value={String(job.premiumBoardIds.length || 'None')} />
      </SurfaceCard>
    </Section>
  );
}
