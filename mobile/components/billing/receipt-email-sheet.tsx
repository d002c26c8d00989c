import { emailSchema } from '@hirebell/contracts/common';
import { z } from 'zod';

import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { FormTextField } from '@/components/ui/form-text-field';
import { EMAIL_INPUT_PROPS } from '@/components/ui/text-field';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { saveReceiptEmail } from '@/lib/api/receipts';

const formSchema = z.object({
  receiptEmail: z
    .string()
    .transform((text) => text.trim() || null)
    .pipe(emailSchema.nullable()),
});

interface ReceiptEmailSheetProps {
  receiptEmail: string | null;
  visible: boolean;
  onClose(): void;
}

export function ReceiptEmailSheet({ receiptEmail, visible, onClose }: ReceiptEmailSheetProps) {
  const values = { receiptEmail: receiptEmail ?? '' };
  const { control, submitForm, isSubmitting, errorText } = useSchemaForm({
    schema: formSchema,
    defaultValues: values,
    savedValues: values,
    onSubmit: (fields) => saveReceiptEmail(fields.receiptEmail),
    onSaved: onClose,
  });
  return (
    <ConfirmSheet
      visible={visible}
      title="Send receipt copies"
      text="We’ll email each new receipt and refund to you and to this address."
      errorText={errorText}
      confirmButton={{ label: 'Save', offlineLabel: 'Connect to save', loading: isSubmitting, onPress: submitForm }}
      onClose={onClose}
    >
      <FormTextField
        {...EMAIL_INPUT_PROPS}
        autoComplete="off"
        control={control}
        name="receiptEmail"
        label="Email"
        placeholder="bookkeeper@example.com"
        helperText={receiptEmail ? 'Leave it empty to stop the copies.' : undefined}
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
    </ConfirmSheet>
  );
}
