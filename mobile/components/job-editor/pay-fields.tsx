import { applyJobInput } from '@hirebell/contracts/job-input';
import { EXTRA_PAY_LABELS, extraPaySchema, formatJobPay } from '@hirebell/contracts/job-terms';
import { payPeriodSchema } from '@hirebell/contracts/jobs';
import { formatMoneyInput } from '@hirebell/contracts/money-input';
import { parsePay } from '@hirebell/contracts/pay-input';
import { useController } from 'react-hook-form';

import { MultiChipGroup } from '@/components/ui/app-chip';
import { FieldFrame } from '@/components/ui/field-frame';
import { Column, flexStyles, Row } from '@/components/ui/layout';
import { SelectField } from '@/components/ui/select-field';
import { useStore } from '@/lib/store';

import { AmountInput } from './amount-input';
import { createOptions, FIELD_LABELS } from './field-text';
import { NearbyPayHint } from './nearby-pay-hint';
import type { AdSnapshotStore, JobFormControl } from './use-job-form';

const PERIOD_OPTIONS = payPeriodSchema.options.map((value) => ({ value, label: `Per ${value}` }));
const EXTRA_PAY_OPTIONS = createOptions(extraPaySchema.options, EXTRA_PAY_LABELS);

export function PayFields({ control, snapshotStore }: { control: JobFormControl; snapshotStore: AdSnapshotStore }) {
  const { job, input: savedInput } = useStore(snapshotStore);
  const minimum = useController({ control, name: 'payMin' });
  const maximum = useController({ control, name: 'payMax' });
  const { value: payPeriod, onChange: setPayPeriod } = useController({ control, name: 'payPeriod' }).field;
  const { value: extraPay, onChange: setExtraPay } = useController({ control, name: 'extraPay' }).field;
  const { value: payMin, onChange: setPayMin } = minimum.field;
  const { value: payMax, onChange: setPayMax } = maximum.field;

  // A stored minimum without a maximum reads "From $18" until an amount is edited.
  const isEdited = payMin !== savedInput.payMin || payMax !== savedInput.payMax;
  const payText = formatJobPay(applyJobInput(job, { ...(isEdited && { payMin, payMax }), payPeriod, extraPay }));

  /** Text such as "$18-22/hr + tips" also sets the other controls. It is reformatted only on blur. */
  function createAmountProps(
    { field, fieldState }: typeof minimum | typeof maximum,
    setOtherAmount: (text: string) => void,
  ) {
    return {
      ref: field.ref,
      label: FIELD_LABELS[field.name],
      currency: job.currency,
      value: field.value,
      isInvalid: fieldState.invalid,
      onChangeText(text: string) {
        field.onChange(text);
        const pay = parsePay(text, job.currency);
        if ('errorText' in pay) return;
        if (pay.amounts.length > 1) setOtherAmount('');
        if (pay.payPeriod) setPayPeriod(pay.payPeriod);
        if (pay.extraPay.length > 0) setExtraPay([...new Set([...extraPay, ...pay.extraPay])]);
      },
      onBlur() {
        const pay = parsePay(field.value, job.currency);
        if ('errorText' in pay) return;
        const [first, second] = pay.amounts.map((amount) => formatMoneyInput(amount, job.currency));
        if (second !== undefined) {
          setPayMin(first);
          setPayMax(second);
        } else if (pay.payPeriod || pay.extraPay.length > 0) field.onChange(first);
      },
    };
  }

  return (
    <Column gap="xs">
      <FieldFrame
        label="Pay"
        helperText={payText ? `Job seekers see “${payText}”.` : 'Enter one amount, or two for a range.'}
        errorText={(minimum.fieldState.error ?? maximum.fieldState.error)?.message}
      >
        <Column gap="sm">
          <Row wrap>
            <AmountInput {...createAmountProps(minimum, setPayMax)} placeholder="Amount" />
            <AmountInput {...createAmountProps(maximum, setPayMin)} placeholder="Up to" />
            <Column style={flexStyles.grow}>
              <SelectField
                hideLabel
                label="Pay period"
                options={PERIOD_OPTIONS}
                value={payPeriod}
                onChange={setPayPeriod}
              />
            </Column>
          </Row>
          <MultiChipGroup label="Extra pay" options={EXTRA_PAY_OPTIONS} values={extraPay} onChange={setExtraPay} />
        </Column>
      </FieldFrame>
      <NearbyPayHint title={job.title} location={job.location} payPeriod={payPeriod} currency={job.currency} />
    </Column>
  );
}
