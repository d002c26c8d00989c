import {
  BENEFIT_LABELS,
  benefitSchema,
  formatSelection,
  MAX_OPENING_COUNT,
  SCHEDULE_LABELS,
  scheduleSchema,
} from '@hirebell/contracts/job-terms';
import { EMPLOYMENT_TYPE_LABELS, employmentTypeSchema } from '@hirebell/contracts/jobs';
import { formatCount } from '@hirebell/contracts/text';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { ChipGroup, MultiChipGroup } from '@/components/ui/app-chip';
import { AppIconButton } from '@/components/ui/app-icon-button';
import { AppText } from '@/components/ui/app-text';
import { FieldFrame } from '@/components/ui/field-frame';
import { ClockIcon, GiftIcon, MinusIcon, PlusIcon, UsersIcon } from '@/components/ui/icons';
import { Row } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/list-row';
import { spacing } from '@/lib/theme/metrics';

import { SheetRow, type FormRowProps } from './sheet-row';
import { createOptions } from './field-text';
import type { JobFormControl } from './use-job-form';

const TYPE_OPTIONS = createOptions(employmentTypeSchema.options, EMPLOYMENT_TYPE_LABELS);
const SCHEDULE_OPTIONS = createOptions(scheduleSchema.options, SCHEDULE_LABELS);
const BENEFIT_OPTIONS = createOptions(benefitSchema.options, BENEFIT_LABELS);

export function ScheduleRow({ control, ...sheetState }: FormRowProps) {
  const { value: type, onChange: setType } = useController({ control, name: 'employmentType' }).field;
  const { value: schedule, onChange: setSchedule } = useController({ control, name: 'schedule' }).field;
  const summary = [EMPLOYMENT_TYPE_LABELS[type], formatSelection(schedule, SCHEDULE_LABELS)]
    .filter(Boolean)
    .join(' · ');
  return (
    <SheetRow {...sheetState} icon={ClockIcon} label="Type and schedule" summary={summary}>
      <FieldFrame label="Employment type">
        <ChipGroup label="Employment type" columnCount={2} options={TYPE_OPTIONS} value={type} onChange={setType} />
      </FieldFrame>
      <FieldFrame optional label="Schedule" helperText="Choose every shift you’re hiring for.">
        <MultiChipGroup
          label="Schedule"
          columnCount={3}
          options={SCHEDULE_OPTIONS}
          values={schedule}
          onChange={setSchedule}
        />
      </FieldFrame>
    </SheetRow>
  );
}

export function BenefitsRow({ control, ...sheetState }: FormRowProps) {
  const { value: benefits, onChange } = useController({ control, name: 'benefits' }).field;
  return (
    <SheetRow
      {...sheetState}
      icon={GiftIcon}
      label="Benefits"
      summary={formatSelection(benefits, BENEFIT_LABELS) ?? 'None listed'}
      isEmpty={benefits.length === 0}
    >
      <AppText color="onSurfaceVariant">
        Choose what comes with this job. Anything else can go in the description.
      </AppText>
      <MultiChipGroup
        label="Benefits"
        columnCount={2}
        options={BENEFIT_OPTIONS}
        values={benefits}
        onChange={onChange}
      />
    </SheetRow>
  );
}

export function OpeningsRow({ control }: { control: JobFormControl }) {
  const { value: openingCount, onChange } = useController({ control, name: 'openingCount' }).field;
  const buttonProps = { repeatable: true, background: 'surfaceVariant', color: 'onSurface' } as const;
  const stepper = (
    <Row>
      <AppIconButton
        {...buttonProps}
        icon={MinusIcon}
        label="Fewer openings"
        disabled={openingCount <= 1}
        onPress={() => onChange(openingCount - 1)}
      />
      <AppIconButton
        {...buttonProps}
        icon={PlusIcon}
        label="More openings"
        disabled={openingCount >= MAX_OPENING_COUNT}
        onPress={() => onChange(openingCount + 1)}
      />
    </Row>
  );
  return (
    <View aria-live="polite">
      <ListRow
        icon={UsersIcon}
        label="Openings"
        description={`Hiring ${formatCount(openingCount, 'person', 'people')}`}
        trailing={stepper}
        style={styles.stepperRow}
      />
    </View>
  );
}

const styles = StyleSheet.create({ stepperRow: { paddingVertical: spacing.sm } });
