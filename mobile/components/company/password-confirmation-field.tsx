import type { PasswordConfirmation } from '@hirebell/contracts/team';
import type { Control, Path } from 'react-hook-form';

import { FormTextField } from '@/components/ui/form-text-field';

/** The return key does not submit, because the actions that ask for the password cannot be undone. */
export function PasswordConfirmationField<Values extends PasswordConfirmation, Output>({
  control,
}: {
  control: Control<Values, unknown, Output>;
}) {
  return (
    <FormTextField
      control={control}
      name={'password' as Path<Values>}
      label="Your password"
      helperText="To confirm that it’s you."
      secureTextEntry
      autoComplete="current-password"
      enterKeyHint="done"
    />
  );
}
