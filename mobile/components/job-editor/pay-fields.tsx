import { parseJobInput } from '@hirebell/contracts/job-input';
import { payPeriodSchema } from '@hirebell/contracts/jobs';
import { formatPayRange } from '@hirebell/contracts/money';
import { useController, useWatch } from 'react-hook-form';

import { AppText } from '@/components/ui/app-text';
import { FormTextField } from '@/components/ui/form-text-field';
import { Column, Row } from '@/components/ui/layout';
import { Section } from '@/components/ui/section';
import { SelectField } from '@/components/ui/select-field';

import type { JobFormControl } from './use-job-form';

const PERIOD_OPTIONS = payPeriodSchema.options.map((value) => ({ value, label: `Per ${value}` }));

export function PayFields({ control, currency }: { control: JobFormControl; currency: string }) {
  const [payMin, payMax] = useWatch({ control, name: ['payMin', 'payMax'] });
  const { value: payPeriod, onChange } = useController({ control, name: 'payPeriod' }).field;
  const { changes } = parseJobInput({ payMin, payMax }, currency);
  const payText = formatPayRange({ payMin: null, payMax: null, ...changes, payPeriod, currency });
  const amountProps = {
    control,
    inputMode: 'decimal',
    accessory: (
      <AppText variant="pill" color="onSurfaceVariant">
        {currency}
      </AppText>
    ),
  } as const;

  return (
    <Section title="Pay">
      <Row gap="md" align="flex-start">
        <Column fill>
          <FormTextField {...amountProps} name="payMin" label="Minimum pay" />
        </Column>
        <Column fill>
          <FormTextField {...amountProps} name="payMax" label="Maximum pay" />
        </Column>
      </Row>
      <SelectField
        label="Pay period"
        helperText={payText ? `Job seekers see “${payText}”.` : 'Pay is optional. Enter one amount or a range.'}
        options={PERIOD_OPTIONS}
        value={payPeriod}
        onChange={onChange}
      />
    </Section>
  );
}
