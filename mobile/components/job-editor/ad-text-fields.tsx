import { DESCRIPTION_LENGTH, TITLE_LENGTH } from '@hirebell/contracts/jobs';
import { suggestLongerTitles } from '@hirebell/contracts/templates/catalog';
import { countCodePoints } from '@hirebell/contracts/text';
import { useController } from 'react-hook-form';

import { AppChip } from '@/components/ui/app-chip';
import { Column, Row } from '@/components/ui/layout';
import type { TextSelection } from '@/lib/platform/long-text-input';

import { JobTextField } from './auto-height-field';
import type { JobFormControl } from './use-job-form';

function TitleSuggestions({ control }: { control: JobFormControl }) {
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name: 'title' });
  const isTooShort = fieldState.invalid && countCodePoints(value.trim()) < TITLE_LENGTH.minLength;
  const titles = isTooShort ? suggestLongerTitles(value) : [];
  return (
    titles.length > 0 && (
      <Row wrap role="group" aria-label="Longer titles">
        {titles.map((title) => (
          <AppChip key={title} label={title} onPress={() => onChange(title)} />
        ))}
      </Row>
    )
  );
}

interface AdTextFieldProps {
  control: JobFormControl;
  selection?: TextSelection;
}

export function TitleField({ control, selection }: AdTextFieldProps) {
  return (
    <Column gap="sm">
      <JobTextField
        control={control}
        selection={selection}
        name="title"
        label="Job title"
        placeholder="One role, such as Line Cook"
        autoCapitalize="words"
        maxLength={TITLE_LENGTH.maxLength}
      />
      <TitleSuggestions control={control} />
    </Column>
  );
}

export function DescriptionField({ control, selection }: AdTextFieldProps) {
  return (
    <JobTextField
      control={control}
      selection={selection}
      name="description"
      label="Description"
      placeholder="What the work is, who you’re looking for and why it’s a good place to work"
      helperText="Start a line with - for a bullet."
      minLineCount={5}
      collapsedLineCount={4}
      maxLength={DESCRIPTION_LENGTH.maxLength}
    />
  );
}
