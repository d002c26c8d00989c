import { DESCRIPTION_LENGTH, type Job } from '@hirebell/contracts/jobs';
import { countCodePoints, createTextSchema } from '@hirebell/contracts/text';
import { z } from 'zod';

import { AppButton } from '@/components/ui/app-button';
import { FormTextField } from '@/components/ui/form-text-field';
import { Notice } from '@/components/ui/notice';
import { Sheet, type SheetProps } from '@/components/ui/sheet';
import { showToast } from '@/components/ui/toast';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { enqueueJobEdit, publishedEditWrite } from '@/lib/api/job-writes';
import { useIsOnline } from '@/lib/offline/connectivity';

/** Puts a line of pay at the top of a live job's description. */
export function AddPaySheet({ job, visible, onClose }: { job: Job } & Pick<SheetProps, 'visible' | 'onClose'>) {
  const isOnline = useIsOnline();
  const prependPay = (pay: string) => `Pay: ${pay}\n\n${job.description}`;
  const { control, submitForm, isSubmitting, errorText } = useSchemaForm({
    schema: z.object({
      pay: createTextSchema({ requiredMessage: 'Enter the pay.', maxLength: 100 }).refine(
        (pay) => countCodePoints(prependPay(pay)) <= DESCRIPTION_LENGTH.maxLength,
        'The description is too long to add this. Shorten it first.',
      ),
    }),
    defaultValues: { pay: '' },
    onSubmit: ({ pay }) =>
      enqueueJobEdit({ jobId: job.id, base: job, input: { description: prependPay(pay) } }, publishedEditWrite),
    onSaved() {
      onClose();
      showToast(isOnline ? 'Pay added to your description.' : 'We’ll add the pay when you’re back online.');
    },
  });

  return (
    <Sheet
      {...{ visible, onClose }}
      title="Add the pay"
      footer={<AppButton label="Add to my ad" loading={isSubmitting} onPress={submitForm} />}
    >
      {errorText && <Notice tone="error" text={errorText} />}
      <FormTextField
        control={control}
        name="pay"
        label="What does the job pay?"
        placeholder="An amount or a range, and any tips"
        helperText="It becomes the first line of your description, on every board."
        onSubmitEditing={submitForm}
      />
    </Sheet>
  );
}
