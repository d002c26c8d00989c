import { TITLE_LENGTH } from '@hirebell/contracts/jobs';
import { suggestLongerTitles } from '@hirebell/contracts/templates/catalog';
import { countCodePoints } from '@hirebell/contracts/text';
import { useController } from 'react-hook-form';

import { AppChip } from '@/components/ui/app-chip';
import { FormTextField } from '@/components/ui/form-text-field';
import { Column, Row } from '@/components/ui/layout';

import { DescriptionField } from './description-field';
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

export function AdTextFields({ control }: { control: JobFormControl }) {
  return (
    <>
      <Column gap="sm">
        <FormTextField
          control={control}
          name="title"
          label="Job title"
          placeholder="One role, such as Line Cook"
          autoCapitalize="words"
          enterKeyHint="done"
          maxLength={TITLE_LENGTH.maxLength}
        />
        <TitleSuggestions control={control} />
      </Column>
      <DescriptionField control={control} />
    </>
  );
}
