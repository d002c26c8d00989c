import { countCodePoints } from '@hirebell/contracts/text';
import { useImperativeHandle, useRef, useState, type Ref } from 'react';
import { useController } from 'react-hook-form';
import { Keyboard, Platform, TextInput, type TextInputProps } from 'react-native';

import { FieldFrame, type FieldFrameProps } from '@/components/ui/field-frame';
import { useLongTextValue, useTextSelection, type TextSelection } from '@/lib/platform/long-text-input';
import { createStylesHook, useColors } from '@/lib/theme/colors';
import { CONTROL_HEIGHT, spacing } from '@/lib/theme/metrics';
import { MAX_FONT_SCALES, textStyles } from '@/lib/theme/typography';

import { CollapsibleInput } from './collapsible-input';
import { useInputStyles } from './input-styles';
import type { JobFormControl } from './use-job-form';

const { lineHeight } = textStyles.control;

// React Native Web has no `submitBehavior`, and keeps Enter out of the text only if it has a submit handler.
const SINGLE_PARAGRAPH_PROPS = {
  enterKeyHint: 'done',
  blurOnSubmit: true,
  onSubmitEditing: () => Keyboard.dismiss(),
} satisfies TextInputProps;

interface AutoHeightFieldProps
  extends FieldFrameProps, Pick<TextInputProps, 'placeholder' | 'autoCapitalize' | 'autoFocus'> {
  ref?: Ref<TextInput | null>;
  value: string;
  onChangeText(text: string): void;
  /** Shows a live count. Longer input is kept and flagged. */
  maxLength?: number;
  /** Above 1, the text may contain line breaks. */
  minLineCount?: number;
  /** A much longer text starts collapsed to this many lines. */
  collapsedLineCount?: number;
  selection?: TextSelection;
}

/** Grows with its text. Not a TextField: Paper's input is always controlled, which is slow on the web at 10,000 characters. */
export function AutoHeightField({
  ref,
  label,
  hideLabel,
  helperText,
  errorText,
  value,
  onChangeText,
  maxLength,
  minLineCount = 1,
  collapsedLineCount,
  selection,
  ...inputProps
}: AutoHeightFieldProps) {
  const styles = useStyles();
  const inputStyles = useInputStyles();
  const colors = useColors();
  const inputRef = useRef<TextInput>(null);
  const inputValue = useLongTextValue(inputRef, value);
  useTextSelection(inputRef, selection);
  const [isFocused, setIsFocused] = useState(false);
  useImperativeHandle<TextInput | null, TextInput | null>(ref, () => inputRef.current, []);
  const isSingleParagraph = minLineCount === 1;
  const count = maxLength ? { length: countCodePoints(value), maxLength } : undefined;

  const input = (
    <TextInput
      {...inputProps}
      {...(isSingleParagraph && SINGLE_PARAGRAPH_PROPS)}
      multiline
      scrollEnabled={false}
      numberOfLines={Platform.OS === 'web' ? minLineCount : undefined}
      ref={inputRef}
      aria-label={label}
      aria-invalid={Boolean(errorText)}
      placeholderTextColor={colors.placeholder}
      cursorColor={colors.primary}
      maxFontSizeMultiplier={MAX_FONT_SCALES.control}
      value={inputValue}
      onChangeText={(text) => onChangeText(isSingleParagraph ? text.replaceAll('\n', ' ') : text)}
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
      style={[
        inputStyles.box,
        styles.input,
        { minHeight: CONTROL_HEIGHT + (minLineCount - 1) * lineHeight },
        isSingleParagraph && textStyles.control,
        value === '' && inputStyles.placeholderText,
        isFocused && inputStyles.focused,
        Boolean(errorText) && inputStyles.invalid,
      ]}
    />
  );

  return (
    <FieldFrame {...{ label, hideLabel, helperText, errorText, count }}>
      {collapsedLineCount ? (
        <CollapsibleInput text={value} lineCount={collapsedLineCount} isActive={isFocused || selection !== undefined}>
          {input}
        </CollapsibleInput>
      ) : (
        input
      )}
    </FieldFrame>
  );
}

interface JobTextFieldProps extends Omit<AutoHeightFieldProps, 'value' | 'onChangeText' | 'errorText'> {
  control: JobFormControl;
  name: 'title' | 'description';
}

/** An AutoHeightField bound to the editor's form. A keystroke renders only this field. */
export function JobTextField({ control, name, ...fieldProps }: JobTextFieldProps) {
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  return <AutoHeightField {...fieldProps} ref={ref} value={value} onChangeText={onChange} errorText={error?.message} />;
}

const useStyles = createStylesHook((colors) => ({
  input: {
    ...textStyles.body,
    fontSize: 16,
    lineHeight,
    paddingHorizontal: spacing.lg - 1,
    paddingVertical: spacing.md,
    color: colors.onSurface,
    textAlignVertical: 'top',
    ...(Platform.OS === 'web' && { fieldSizing: 'content' }),
  },
}));
