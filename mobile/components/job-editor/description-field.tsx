import { DESCRIPTION_LENGTH } from '@hirebell/contracts/jobs';
import { countCodePoints } from '@hirebell/contracts/text';
import { useEffect, useRef, useState } from 'react';
import { useController } from 'react-hook-form';
import { TextInput } from 'react-native';

import { FieldFrame } from '@/components/ui/field-frame';
import { useLongTextValue } from '@/lib/platform/long-text-input';
import { createStylesHook, useColors } from '@/lib/theme/colors';
import { radii, spacing } from '@/lib/theme/metrics';
import { MAX_FONT_SCALES, textStyles } from '@/lib/theme/typography';

import type { JobFormControl } from './use-job-form';

const LABEL = 'Description';

/** Not a TextField: Paper's input is always controlled, which is slow on the web at 10,000 characters. */
export function DescriptionField({ control }: { control: JobFormControl }) {
  const styles = useStyles();
  const colors = useColors();
  const {
    field: { ref: registerInput, value, onChange },
    fieldState: { error },
  } = useController({ control, name: 'description' });
  const inputRef = useRef<TextInput>(null);
  const inputValue = useLongTextValue(inputRef, value);
  const [isFocused, setIsFocused] = useState(false);
  useEffect(() => void registerInput(inputRef.current), [registerInput]);

  return (
    <FieldFrame
      label={LABEL}
      helperText="Start a line with - for a bullet."
      errorText={error?.message}
      count={{ length: countCodePoints(value), maxLength: DESCRIPTION_LENGTH.maxLength }}
    >
      <TextInput
        multiline
        ref={inputRef}
        aria-label={LABEL}
        aria-invalid={Boolean(error)}
        placeholder="What the work is, who you’re looking for and why it’s a good place to work"
        placeholderTextColor={colors.placeholder}
        cursorColor={colors.primary}
        maxFontSizeMultiplier={MAX_FONT_SCALES.control}
        value={inputValue}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[styles.input, isFocused && styles.focused, error && styles.invalid]}
      />
    </FieldFrame>
  );
}

const useStyles = createStylesHook((colors) => ({
  input: {
    ...textStyles.body,
    fontSize: 16,
    lineHeight: textStyles.control.lineHeight,
    height: 232,
    paddingHorizontal: spacing.lg - 1,
    paddingVertical: spacing.md,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
    color: colors.onSurface,
    textAlignVertical: 'top',
  },
  focused: { borderColor: colors.primary, outlineColor: colors.primary, outlineStyle: 'solid', outlineWidth: 1 },
  invalid: { borderColor: colors.error, outlineColor: colors.error },
}));
