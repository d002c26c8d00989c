import { getCurrencySymbol } from '@hirebell/contracts/money';
import { useState, type Ref } from 'react';
import { TextInput } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Row } from '@/components/ui/layout';
import { createStylesHook, useColors } from '@/lib/theme/colors';
import { CONTROL_HEIGHT, spacing } from '@/lib/theme/metrics';
import { MAX_FONT_SCALES, textStyles } from '@/lib/theme/typography';

import { useInputStyles } from './input-styles';

interface AmountInputProps {
  ref: Ref<TextInput>;
  label: string;
  placeholder: string;
  currency: string;
  value: string;
  isInvalid: boolean;
  onChangeText(text: string): void;
  onBlur(): void;
}

/** One of the narrow inputs that share the label and the error of Pay. */
export function AmountInput({ label, currency, isInvalid, onBlur, ...inputProps }: AmountInputProps) {
  const styles = useStyles();
  const inputStyles = useInputStyles();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const symbol = getCurrencySymbol(currency);

  return (
    <Row
      gap="xs"
      style={[
        inputStyles.box,
        styles.box,
        symbol.length > 1 && styles.wideBox,
        isFocused && inputStyles.focused,
        isInvalid && inputStyles.invalid,
      ]}
    >
      <AppText variant="control" color="onSurfaceVariant" maxFontSizeMultiplier={MAX_FONT_SCALES.compact}>
        {symbol}
      </AppText>
      <TextInput
        {...inputProps}
        inputMode="decimal"
        aria-label={label}
        aria-invalid={isInvalid}
        placeholderTextColor={colors.placeholder}
        cursorColor={colors.primary}
        maxFontSizeMultiplier={MAX_FONT_SCALES.compact}
        onFocus={() => setIsFocused(true)}
        onBlur={() => {
          setIsFocused(false);
          onBlur();
        }}
        style={[styles.input, inputProps.value === '' && inputStyles.placeholderText]}
      />
    </Row>
  );
}

const useStyles = createStylesHook((colors) => ({
  box: { flexGrow: 4, flexBasis: 92, paddingLeft: spacing.md, paddingRight: spacing.xs },
  wideBox: { flexBasis: 130 },
  input: {
    ...textStyles.control,
    // iOS misplaces the text of a single-line input that has a line height.
    lineHeight: undefined,
    flex: 1,
    width: 0,
    minHeight: CONTROL_HEIGHT - 2,
    padding: 0,
    color: colors.onSurface,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
