import { formatCardNumber, formatExpiryInput, inspectCardNumber, type CardDetails } from '@hirebell/contracts/cards';
import { useEffect } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';

import { AppIcon } from '@/components/ui/app-icon';
import { FieldPair } from '@/components/ui/field-pair';
import { FormTextField } from '@/components/ui/form-text-field';
import { CheckCircleIcon, CreditCardIcon } from '@/components/ui/icons';
import type { TextFieldProps } from '@/components/ui/text-field';

export const EMPTY_CARD_FORM = { number: '', expiry: '', cvc: '' };
type CardForm = UseFormReturn<typeof EMPTY_CARD_FORM, unknown, CardDetails>;

/** Keeps all 16 digits visible on the narrowest phone. */
const MAX_CARD_NUMBER_SCALE = 1.2;
const COMPLETE_NUMBER_PATTERN = /^(\d *){16}/;
// "/20" may be the start of a four-digit year.
const COMPLETE_EXPIRY_PATTERN = /\/((?!20)\d{2}|\d{4,})$/;

interface CardFieldProps extends Omit<TextFieldProps, 'value'> {
  form: CardForm;
  name: keyof typeof EMPTY_CARD_FORM;
  /** Whether enough has been typed to report an error without waiting for the field to lose focus. */
  isComplete: boolean;
  formatText?(text: string): string;
}

function CardField({ form, name, isComplete, formatText, ...fieldProps }: CardFieldProps) {
  const { control, trigger, clearErrors } = form;
  const text = useWatch({ control, name });
  useEffect(() => {
    if (isComplete) void trigger(name);
    else clearErrors(name);
  }, [text, isComplete, name, trigger, clearErrors]);

  return (
    <FormTextField
      inputMode="numeric"
      autoCorrect={false}
      enterKeyHint="next"
      {...fieldProps}
      control={control}
      name={name}
      // Rewriting the text moves the cursor to its end, so only typing at the end is formatted.
      formatText={(nextText) => (formatText && nextText.startsWith(text) ? formatText(nextText) : nextText)}
      onBlur={(event) => {
        fieldProps.onBlur?.(event);
        if (text !== '') void trigger(name);
      }}
    />
  );
}

export function CardFields({ form, onSubmit }: { form: CardForm; onSubmit(): void }) {
  const [number, expiry, cvc] = useWatch({ control: form.control, name: ['number', 'expiry', 'cvc'] });
  const { brand, cvcLength, isValid, isPotentiallyValid } = inspectCardNumber(number);

  return (
    <>
      <CardField
        form={form}
        name="number"
        label="Card number"
        maxFontSizeMultiplier={MAX_CARD_NUMBER_SCALE}
        placeholder="0000 0000 0000 0000"
        autoComplete="cc-number"
        helperText={brand ?? 'Credit or debit'}
        accessory={
          isValid ? <AppIcon icon={CheckCircleIcon} color="success" weight="fill" /> : <AppIcon icon={CreditCardIcon} />
        }
        isComplete={!isPotentiallyValid || COMPLETE_NUMBER_PATTERN.test(number)}
        formatText={formatCardNumber}
        onBlur={() => isValid && form.setValue('number', formatCardNumber(number))}
        onSubmitEditing={() => form.setFocus('expiry')}
      />
      <FieldPair>
        <CardField
          form={form}
          name="expiry"
          label="Expiration date"
          placeholder="MM/YY"
          autoComplete="cc-exp"
          isComplete={COMPLETE_EXPIRY_PATTERN.test(expiry)}
          formatText={formatExpiryInput}
          onSubmitEditing={() => form.setFocus('cvc')}
        />

        <CardField
          form={form}
          name="cvc"
          label="Security code"
          placeholder={`${cvcLength} digits`}
          autoComplete="cc-csc"
          helperText={cvcLength === 4 ? 'On the front' : 'On the back'}
          isComplete={cvc.length >= cvcLength}
          enterKeyHint="done"
          onSubmitEditing={onSubmit}
        />
      </FieldPair>
    </>
  );
}
