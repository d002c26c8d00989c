import { useState } from 'react';

import { createStylesHook } from '@/lib/theme/colors';
import { CONTROL_HEIGHT, radii, spacing } from '@/lib/theme/metrics';
import { MAX_FONT_SCALES } from '@/lib/theme/typography';

import { InlineIcon } from './app-icon';
import { AppText } from './app-text';
import { FieldFrame, type FieldFrameProps } from './field-frame';
import { CaretDownIcon } from './icons';
import { flexStyles } from './layout';
import { OptionSheet, type SelectOption } from './option-sheet';
import { Touchable } from './touchable';

interface SelectFieldProps<Value> extends FieldFrameProps {
  options: readonly SelectOption<Value>[];
  value: Value;
  onChange(value: Value): void;
}

export function SelectField<Value>({ options, value, onChange, ...frameProps }: SelectFieldProps<Value>) {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const selectedLabel = options.find((option) => option.value === value)?.label;

  return (
    <FieldFrame {...frameProps}>
      <Touchable
        aria-label={`${frameProps.label}: ${selectedLabel ?? 'not chosen'}`}
        onPress={() => setIsOpen(true)}
        style={styles.field}
      >
        <AppText
          variant="control"
          color={selectedLabel ? 'onSurface' : 'placeholder'}
          maxFontSizeMultiplier={MAX_FONT_SCALES.control}
          style={flexStyles.shrink}
        >
          {selectedLabel ?? 'Choose'}
        </AppText>
        <InlineIcon icon={CaretDownIcon} size={16} />
      </Touchable>
      <OptionSheet
        title={frameProps.label}
        visible={isOpen}
        onClose={() => setIsOpen(false)}
        {...{ options, value, onChange }}
      />
    </FieldFrame>
  );
}

const useStyles = createStylesHook((colors) => ({
  field: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg - 1,
    paddingVertical: spacing.sm,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
}));
