import type { Job } from '@hirebell/contracts/jobs';
import { LIVE_WINDOW_DAYS } from '@hirebell/contracts/live-window';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';

import { AppText } from '@/components/ui/app-text';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { QueryFallback } from '@/components/ui/query-fallback';
import type { SheetProps } from '@/components/ui/sheet';
import { useScreenQuery } from '@/hooks/use-screen-query';
import { useSheetDismissal } from '@/hooks/use-sheet-dismissal';
import { getErrorText } from '@/lib/api/error-text';
import { createReplacementDraft, createReplacementQuoteQuery } from '@/lib/api/live-window';

import { PriceSummary } from './price-summary';

const ERROR_TEXTS = { job_not_live: 'This job has ended. You can repost it instead.' };

export function ReplaceJobSheet({ job, visible, onClose }: { job: Job } & Pick<SheetProps, 'visible' | 'onClose'>) {
  const quoteQuery = useScreenQuery({ ...createReplacementQuoteQuery(job.id), enabled: visible });
  const draftMutation = useMutation({ mutationFn: createReplacementDraft });
  const { runAfterDismissal, onDismiss } = useSheetDismissal(onClose);

  function openDraft({ id }: Job): void {
    runAfterDismissal(() => router.push(`/jobs/${id}/edit`));
  }

  function dismissSheet(): void {
    draftMutation.reset();
    onClose();
  }

  return (
    <ConfirmSheet
      {...{ visible, onDismiss }}
      title="Replace this ad?"
      text={`Change anything in a copy, the pay included, and publish it for a new ${LIVE_WINDOW_DAYS} days. Your links and flyers will lead to it.`}
      errorText={draftMutation.error ? getErrorText(draftMutation.error, ERROR_TEXTS) : undefined}
      confirmButton={{
        label: 'Edit a copy',
        offlineLabel: 'Connect to replace this ad',
        disabled: !quoteQuery.data,
        loading: draftMutation.isPending,
        onPress: () => draftMutation.mutate(job.id, { onSuccess: openDraft }),
      }}
      cancelLabel="Not now"
      onClose={dismissSheet}
    >
      {quoteQuery.data ? <PriceSummary quote={quoteQuery.data} /> : <QueryFallback query={quoteQuery} />}
      <AppText variant="metadata" weight="regular" color="onSurfaceVariant">
        You pay only at Checkout. This ad stays up until the new one is live, and its remaining days aren’t refunded.
      </AppText>
    </ConfirmSheet>
  );
}
