import { countCodePoints } from '@hirebell/contracts/text';
import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, View, type TextInput as NativeTextInput, type TextInputProps } from 'react-native';
import { TextInput } from 'react-native-paper';

import { useColors } from '@/lib/theme/colors';
import { CONTROL_HEIGHT, spacing } from '@/lib/theme/metrics';
import { FONT_FAMILIES, MAX_FONT_SCALES, MaxFontScaleContext, textStyles } from '@/lib/theme/typography';

import { AppIconButton } from './app-icon-button';
import { FieldFrame, type FieldFrameProps } from './field-frame';
import { EyeIcon, EyeSlashIcon } from './icons';

export interface TextFieldProps
  extends FieldFrameProps, Omit<TextInputProps, 'maxLength' | 'style' | 'selectionColor' | 'cursorColor'> {
  ref?: Ref<NativeTextInput>;
  /** Shows a live count. Longer input is kept and flagged, so that a paste is never cut. */
  maxLength?: number;
  /** The height of a multiline field. */
  height?: number;
  /** Shown inside the field, at its right edge. */
  accessory?: ReactNode;
}

export const EMAIL_INPUT_PROPS = {
  inputMode: 'email',
  autoComplete: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
} satisfies TextInputProps;

export function TextField({
  label,
  hideLabel,
  optional,
  helperText,
  errorText,
  maxLength,
  height = 132,
  accessory,
  secureTextEntry,
  ...inputProps
}: TextFieldProps) {
  const colors = useColors();
  const [isRevealed, setIsRevealed] = useState(false);
  const { value, multiline } = inputProps;
  const count = maxLength ? { length: countCodePoints(value ?? ''), maxLength } : undefined;
  const trailingElement = secureTextEntry ? (
    <AppIconButton
      icon={isRevealed ? EyeSlashIcon : EyeIcon}
      label={isRevealed ? 'Hide characters' : 'Show characters'}
      onPress={() => setIsRevealed(!isRevealed)}
    />
  ) : (
    accessory
  );

  return (
    <FieldFrame {...{ label, hideLabel, optional, helperText, errorText, count }}>
      <View>
        <TextInput
          mode="outlined"
          aria-label={label}
          aria-invalid={Boolean(errorText)}
          error={Boolean(errorText)}
          placeholderTextColor={colors.placeholder}
          textColor={colors.onSurface}
          outlineColor={colors.outline}
          {...(secureTextEntry && { secureTextEntry: !isRevealed, autoCapitalize: 'none', autoCorrect: false })}
          // The default, a blur, would hide the keyboard before the next field shows it again.
          submitBehavior={inputProps.enterKeyHint === 'next' ? 'submit' : undefined}
          {...inputProps}
          style={{
            height: multiline ? height : CONTROL_HEIGHT,
            backgroundColor: colors.surface,
          }}
          contentStyle={[
            multiline ? styles.multilineText : styles.singleLineText,
            !value && styles.placeholderText,
            // Inline, because in a browser Paper's inline padding overrides a StyleSheet class.
            Boolean(trailingElement) && { paddingRight: CONTROL_HEIGHT },
          ]}
        />
        {trailingElement && (
          <View style={styles.accessory}>
            <MaxFontScaleContext value={MAX_FONT_SCALES.compact}>{trailingElement}</MaxFontScaleContext>
          </View>
        )}
      </View>
    </FieldFrame>
  );
}

// iOS misplaces the text of a single-line input that has a line height.
const { lineHeight, ...controlFont } = textStyles.control;

const styles = StyleSheet.create({
  singleLineText: { ...controlFont, minWidth: 0 },
  multilineText: { ...textStyles.body, fontSize: 16, lineHeight, paddingTop: spacing.md, paddingBottom: spacing.md },
  placeholderText: { fontFamily: FONT_FAMILIES.regular },
  accessory: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    right: 2,
    minWidth: 44,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
