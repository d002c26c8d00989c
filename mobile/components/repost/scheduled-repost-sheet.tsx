import { formatCardLabel } from '@hirebell/contracts/cards';
import type { Job } from '@hirebell/contracts/jobs';
import { LIVE_WINDOW_DAYS } from '@hirebell/contracts/live-window';
import { formatMoney } from '@hirebell/contracts/money';
import type { RepostSchedule, ScheduleRepostRequest } from '@hirebell/contracts/scheduled-reposts';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';

import { AppButton } from '@/components/ui/app-button';
import { AppText } from '@/components/ui/app-text';
import { Notice } from '@/components/ui/notice';
import { Sheet, type SheetProps } from '@/components/ui/sheet';
import { showToast } from '@/components/ui/toast';
import { useMembership } from '@/context/session-provider';
import { useScreenQuery } from '@/hooks/use-screen-query';
import { useSheetDismissal } from '@/hooks/use-sheet-dismissal';
import { billingSummaryQuery } from '@/lib/api/billing';
import { getErrorText } from '@/lib/api/error-text';
import { updateRepostSchedule } from '@/lib/api/scheduled-reposts';
import { formatDateTime } from '@/lib/time-text';

import { PastApplicantSummary } from './past-applicant-summary';
import { PriceSummary } from './price-summary';

const ERROR_TEXTS = {
  job_not_live: 'This job has already ended.',
  price_changed: 'The price has just changed. Please check the new total.',
  card_required: 'Add a card first.',
};

interface ScheduledRepostSheetProps extends Pick<SheetProps, 'visible' | 'onClose'> {
  job: Job;
  expiresAt: string;
  schedule: RepostSchedule;
}

export function ScheduledRepostSheet({ job, expiresAt, schedule, visible, onClose }: ScheduledRepostSheetProps) {
  const { company } = useMembership();
  const card = useScreenQuery({ ...billingSummaryQuery, enabled: visible }).data?.card;
  const { runAfterDismissal, onDismiss } = useSheetDismissal(onClose);
  const { mutate, reset, isPending, variables, error } = useMutation({
    mutationFn: (request: ScheduleRepostRequest | undefined) => updateRepostSchedule(job.id, request),
    onSuccess(_result, request) {
      onClose();
      showToast(request ? 'We’ll repost it when it ends.' : 'Repost canceled. Nothing will be charged.');
    },
  });

  function dismissSheet(): void {
    reset();
    onClose();
  }

  const { scheduledRepost, quote } = schedule;
  const isConfirmed = scheduledRepost?.expectedTotal === quote.total;
  const confirmButton =
    card === null ? (
      <AppButton label="Add a card" onPress={() => runAfterDismissal(() => router.push('/billing/card'))} />
    ) : (
      <AppButton
        label={`Confirm ${formatMoney(quote.total, quote.currency, company.country)} repost`}
        offlineLabel="Confirm needs a connection"
        loading={isPending && variables !== undefined}
        onPress={() => mutate({ expectedTotal: quote.total, expectedCurrency: quote.currency })}
      />
    );
  const footer = (
    <>
      {!isConfirmed && confirmButton}
      {scheduledRepost && (
        <AppButton
          variant="destructive"
          label="Cancel the repost"
          offlineLabel="Connect to cancel the repost"
          loading={isPending && variables === undefined}
          onPress={() => mutate(undefined)}
        />
      )}
      <AppButton variant="secondary" label={isConfirmed ? 'Keep it' : 'Not now'} onPress={dismissSheet} />
    </>
  );

  return (
    <Sheet
      {...{ visible, footer, onDismiss }}
      floating
      title={isConfirmed ? 'Repost scheduled' : 'Repost when it ends?'}
      onClose={dismissSheet}
    >
      <AppText color="onSurfaceVariant">
        {`On ${formatDateTime(expiresAt, company.timeZone)}, we’ll charge ${card ? formatCardLabel(card) : 'your card'} and run this ad for ${LIVE_WINDOW_DAYS} more days. Your links and flyers keep working.`}
      </AppText>
      <PastApplicantSummary job={job} />
      <PriceSummary quote={quote} />
      <AppText variant="metadata" weight="regular" color="onSurfaceVariant">
        It happens once, and you can cancel until then. You pay nothing if you fill or close the job, or if the price
        changes.
      </AppText>
      {error && <Notice tone="error" text={getErrorText(error, ERROR_TEXTS)} />}
    </Sheet>
  );
}
