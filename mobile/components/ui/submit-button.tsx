import { AppButton, type AppButtonProps } from './app-button';
import { Notice } from './notice';

/** For the footer of a long form, where an error above the fields could be out of view. */
export function SubmitButton({ errorText, ...buttonProps }: AppButtonProps & { errorText: string | undefined }) {
  return (
    <>
      {errorText && <Notice tone="error" text={errorText} />}
      <AppButton {...buttonProps} />
    </>
  );
}
