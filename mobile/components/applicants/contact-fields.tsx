import { useFormContext } from 'react-hook-form';

import { FormTextField } from '@/components/ui/form-text-field';
import { EMAIL_INPUT_PROPS } from '@/components/ui/text-field';

/** Another person's details, so autofill is off. It needs a FormProvider whose form has these three fields. */
export function ContactFields({ onSubmit }: { onSubmit(): void }) {
  const { control, setFocus } = useFormContext<Record<'name' | 'email' | 'phone', string>>();
  const fieldProps = { control, autoComplete: 'off' } as const;
  return (
    <>
      <FormTextField
        {...fieldProps}
        name="name"
        label="Name"
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('email')}
      />
      <FormTextField
        {...EMAIL_INPUT_PROPS}
        {...fieldProps}
        name="email"
        label="Email"
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('phone')}
      />
      <FormTextField {...fieldProps} name="phone" label="Phone" inputMode="tel" onSubmitEditing={onSubmit} />
    </>
  );
}
