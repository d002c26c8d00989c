import { AppButton, type AppButtonProps } from '@/components/ui/app-button';
import { ArrowClockwiseIcon } from '@/components/ui/icons';

export function RetryBoardsButton(buttonProps: AppButtonProps) {
  return <AppButton {...buttonProps} icon={ArrowClockwiseIcon} offlineLabel="Connect to retry" />;
}
