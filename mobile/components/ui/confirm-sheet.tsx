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
  const footer = (
    <>
      <AppButton {...confirmButton} />
      <AppButton variant="secondary" label={cancelLabel} onPress={sheetProps.onClose} />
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
