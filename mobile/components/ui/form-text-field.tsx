import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';

import { TextField, type TextFieldProps } from './text-field';

interface FormTextFieldProps<Values extends FieldValues, Output> extends Omit<
  TextFieldProps,
  'value' | 'onChangeText' | 'errorText'
> {
  control: Control<Values, unknown, Output>;
  name: Path<Values>;
  /** Rewrites the text as the user types. */
  formatText?(text: string): string;
}

/** A TextField bound to a form. A keystroke renders only this field. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  formatText,
  ...fieldProps
}: FormTextFieldProps<Values, Output>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const text: string = value ?? '';
  return (
    <TextField
      {...fieldProps}
      ref={ref}
      value={text}
      onChangeText={(nextText) => onChange(formatText ? formatText(nextText) : nextText)}
      onBlur={(event) => {
        onBlur();
        fieldProps.onBlur?.(event);
      }}
      errorText={fieldState.error?.message}
    />
  );
}
