import type { PasswordConfirmation } from '@hirebell/contracts/team';
import type { Control, Path } from 'react-hook-form';

import { FormTextField } from '@/components/ui/form-text-field';

export function PasswordConfirmationField<Values extends PasswordConfirmation, Output>({
  control,
  onSubmitEditing,
}: {
  control: Control<Values, unknown, Output>;
  /** Omit it for an action that cannot be undone, so that the return key does not submit. */
  onSubmitEditing?(): void;
}) {
  return (
    <FormTextField
      control={control}
      name={'password' as Path<Values>}
      label="Your password"
      helperText="To confirm that it’s you."
      secureTextEntry
      autoComplete="current-password"
      enterKeyHint={onSubmitEditing ? 'go' : 'done'}
      onSubmitEditing={onSubmitEditing}
    />
  );
}
