import { normalizeSearchText } from '@hirebell/contracts/text';
import { useState } from 'react';

import { createStylesHook } from '@/lib/theme/colors';
import { radii } from '@/lib/theme/metrics';

import { AppText } from './app-text';
import { ChoiceRow } from './choice-row';
import { Column } from './layout';
import { SearchField } from './search-field';
import { Sheet, type SheetProps } from './sheet';

const MIN_SEARCHABLE_OPTIONS = 12;
const MAX_RENDERED_OPTIONS = 40;

export interface SelectOption<Value> {
  value: Value;
  label: string;
  description?: string;
}

interface OptionSheetProps<Value> extends Pick<SheetProps, 'visible' | 'title' | 'onClose' | 'onDismiss'> {
  options: readonly SelectOption<Value>[];
  value: Value;
  onChange(value: Value): void;
}

/** A single-choice picker that closes on selection. A long list gets a search field. */
export function OptionSheet<Value>({ options, value, onChange, onClose, ...sheetProps }: OptionSheetProps<Value>) {
  const styles = useStyles();
  const [searchText, setSearchText] = useState('');
  const query = normalizeSearchText(searchText);
  const matches = query
    ? options.filter(({ label, description = '' }) => normalizeSearchText(`${label} ${description}`).includes(query))
    : options;

  function closeSheet(): void {
    setSearchText('');
    onClose();
  }

  return (
    <Sheet
      {...sheetProps}
      onClose={closeSheet}
      header={
        options.length >= MIN_SEARCHABLE_OPTIONS && (
          <SearchField label="Search" value={searchText} onChangeText={setSearchText} />
        )
      }
    >
      <Column role="radiogroup" aria-label={sheetProps.title} gap="sm">
        {matches.slice(0, MAX_RENDERED_OPTIONS).map((option) => (
          <ChoiceRow
            key={String(option.value)}
            role="radio"
            label={option.label}
            description={option.description}
            checked={option.value === value}
            onPress={() => {
              closeSheet();
              onChange(option.value);
            }}
            style={styles.option}
          />
        ))}
      </Column>
      {(matches.length === 0 || matches.length > MAX_RENDERED_OPTIONS) && (
        <AppText color="onSurfaceVariant" align="center">
          {matches.length === 0 ? 'Nothing matches that search.' : 'Search to see more.'}
        </AppText>
      )}
    </Sheet>
  );
}

const useStyles = createStylesHook((colors) => ({
  option: { minHeight: 52, borderRadius: radii.button, backgroundColor: colors.background },
}));
