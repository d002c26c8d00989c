import { useMutation } from '@tanstack/react-query';

import { AppButton, type AppButtonProps } from '@/components/ui/app-button';
import { ArrowClockwiseIcon } from '@/components/ui/icons';
import { showToast } from '@/components/ui/toast';
import { retryBoards } from '@/lib/api/boards';
import { getErrorText } from '@/lib/api/error-text';

const ERROR_TEXTS = {
  job_not_live: 'This job has ended, so it can’t be sent to boards.',
  board_not_paid: 'That board was withdrawn and refunded, so it can’t be retried.',
};

interface RetryBoardsButtonProps extends Omit<AppButtonProps, 'onPress'> {
  jobId: string;
  boardIds: string[];
}

export function RetryBoardsButton({ jobId, boardIds, ...buttonProps }: RetryBoardsButtonProps) {
  const retryMutation = useMutation({
    mutationFn: () => retryBoards(jobId, boardIds),
    onError: (error) => showToast(getErrorText(error, ERROR_TEXTS)),
  });
  return (
    <AppButton
      {...buttonProps}
      icon={ArrowClockwiseIcon}
      offlineLabel="Connect to retry"
      loading={retryMutation.isPending}
      onPress={() => retryMutation.mutate()}
    />
  );
}
