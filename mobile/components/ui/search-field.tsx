import { TextInput } from 'react-native';

import { createStylesHook, useColors } from '@/lib/theme/colors';
import { CONTROL_HEIGHT, MIN_TOUCH_SIZE, radii, spacing } from '@/lib/theme/metrics';
import { FONT_FAMILIES, MAX_FONT_SCALES } from '@/lib/theme/typography';

import { AppIcon } from './app-icon';
import { AppIconButton } from './app-icon-button';
import { MagnifyingGlassIcon, XIcon } from './icons';
import { Column } from './layout';

interface SearchFieldProps {
  /** The placeholder and the accessible name. */
  label: string;
  value: string;
  onChangeText(text: string): void;
}

export function SearchField({ label, value, onChangeText }: SearchFieldProps) {
  const styles = useStyles();
  const colors = useColors();
  return (
    <Column justify="center">
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.placeholder}
        value={value}
        onChangeText={onChangeText}
        autoCorrect={false}
        autoCapitalize="none"
        enterKeyHint="search"
        maxFontSizeMultiplier={MAX_FONT_SCALES.control}
        style={[styles.input, value !== '' && styles.clearableInput]}
      />
      <Column style={styles.icon}>
        <AppIcon icon={MagnifyingGlassIcon} />
      </Column>
      {value !== '' && (
        <Column style={styles.clearButton}>
          <AppIconButton icon={XIcon} label="Clear search" onPress={() => onChangeText('')} />
        </Column>
      )}
    </Column>
  );
}

const useStyles = createStylesHook((colors) => ({
  input: {
    minHeight: CONTROL_HEIGHT,
    paddingLeft: MIN_TOUCH_SIZE,
    paddingRight: spacing.sm,
    borderRadius: radii.input,
    backgroundColor: colors.surfaceVariant,
    color: colors.onSurface,
    outlineColor: colors.primary,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: 17,
    letterSpacing: -0.41,
  },
  clearableInput: { paddingRight: MIN_TOUCH_SIZE },
  icon: { position: 'absolute', left: spacing.lg, pointerEvents: 'none' },
  clearButton: { position: 'absolute', right: 2 },
}));
