import { useMutation } from '@tanstack/react-query';

import { ForfeitedRefundNotice } from '@/components/billing/forfeited-refund-notice';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { Notice } from '@/components/ui/notice';
import { showToast } from '@/components/ui/toast';
import { useScreenQuery } from '@/hooks/use-screen-query';
import { getErrorText } from '@/lib/api/error-text';
import { closeJob } from '@/lib/api/live-window';
import { createRepostScheduleQuery } from '@/lib/api/scheduled-reposts';

const ERROR_TEXTS = { job_not_live: 'This job has already ended.' };

interface CloseJobSheetProps {
  jobId: string;
  visible: boolean;
  onClose(): void;
}

export function CloseJobSheet({ jobId, visible, onClose }: CloseJobSheetProps) {
  const { data: schedule } = useScreenQuery({ ...createRepostScheduleQuery(jobId), enabled: visible });
  const closeMutation = useMutation({
    mutationFn: () => closeJob(jobId),
    onSuccess() {
      onClose();
      showToast('Job closed. Your applicants are still here.');
    },
  });

  function dismissSheet(): void {
    closeMutation.reset();
    onClose();
  }

  return (
    <ConfirmSheet
      visible={visible}
      title="Close this job early?"
      text="The ad comes down from Hirebell and every board, and there’s no refund for the days left. You keep all your applicants and can repost later as a new post."
      errorText={closeMutation.error ? getErrorText(closeMutation.error, ERROR_TEXTS) : undefined}
      confirmButton={{
        label: 'Close job',
        variant: 'destructive',
        offlineLabel: 'Connect to close this job',
        loading: closeMutation.isPending,
        onPress: () => closeMutation.mutate(),
      }}
      cancelLabel="Keep it live"
      onClose={dismissSheet}
    >
      {schedule?.scheduledRepost && <Notice tone="info" text="This also cancels your scheduled repost." />}
      <ForfeitedRefundNotice jobId={jobId} />
    </ConfirmSheet>
  );
}
