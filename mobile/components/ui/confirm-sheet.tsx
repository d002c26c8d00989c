import { unconfirmedWriteCountStore } from '@/lib/api/request-outcome';
import { useStore } from '@/lib/store';

import { AppButton, type AppButtonProps } from './app-button';
import { AppText } from './app-text';
import { Notice } from './notice';
import { Sheet, type SheetProps } from './sheet';

interface ConfirmSheetProps extends Pick<SheetProps, 'visible' | 'title' | 'onClose' | 'onDismiss' | 'children'> {
  text: string;
  confirmButton: AppButtonProps;
  cancelLabel?: string;
  errorText?: string;
}

export function ConfirmSheet({
  text,
  confirmButton,
  cancelLabel = 'Cancel',
  errorText,
  children,
  ...sheetProps
}: ConfirmSheetProps) {
  // Closing the sheet does not cancel a write that has been sent.
  const isUnconfirmed = useStore(unconfirmedWriteCountStore) > 0 && confirmButton.loading;
  const footer = (
    <>
      <AppButton {...confirmButton} />
      <AppButton variant="secondary" label={isUnconfirmed ? 'Go back' : cancelLabel} onPress={sheetProps.onClose} />
    </>
  );
  return (
    <Sheet {...sheetProps} floating footer={footer}>
      <AppText color="onSurfaceVariant">{text}</AppText>
      {children}
      {errorText && <Notice tone="error" text={errorText} />}
    </Sheet>
  );
}
