import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createStylesHook } from '@/lib/theme/colors';
import { MIN_TOUCH_SIZE, radii, spacing } from '@/lib/theme/metrics';
import { MAX_FONT_SCALES } from '@/lib/theme/typography';

import { InlineIcon } from './app-icon';
import { AppText } from './app-text';
import type { IconComponent } from './icons';
import { flexStyles } from './layout';
import { Touchable } from './touchable';

interface AppChipProps {
  label: string;
  onPress(): void;
  role?: 'button' | 'radio' | 'checkbox';
  selected?: boolean;
  disabled?: boolean;
  icon?: IconComponent;
  trailingIcon?: IconComponent;
  style?: StyleProp<ViewStyle>;
}

export function AppChip({
  label,
  role = 'button',
  selected = false,
  icon,
  trailingIcon,
  style,
  ...touchableProps
}: AppChipProps) {
  const styles = useStyles();
  const color = selected ? 'onPrimaryContainer' : 'onSurface';
  return (
    <Touchable
      {...touchableProps}
      role={role}
      aria-checked={role === 'button' ? undefined : selected}
      style={[styles.chip, selected && styles.selected, style]}
    >
      {icon && <InlineIcon icon={icon} size={16} color={color} />}
      <AppText variant="label" color={color} maxFontSizeMultiplier={MAX_FONT_SCALES.control} style={flexStyles.shrink}>
        {label}
      </AppText>
      {trailingIcon && <InlineIcon icon={trailingIcon} size={14} color={color} />}
    </Touchable>
  );
}

interface ChipGroupProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
}

/** A single choice among a few short options. */
export function ChipGroup<Value>({ label, options, value, onChange }: ChipGroupProps<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => (
        <AppChip
          key={option.label}
          role="radio"
          label={option.label}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
          style={[styles.option, options.length % 2 === 0 && styles.pairedOption]}
        />
      ))}
    </View>
  );
}

interface MultiChipGroupProps<Value> extends Pick<ChipGroupProps<Value>, 'label' | 'options'> {
  values: Value[];
  /** Aligns the chips in columns while their labels fit. Otherwise each line holds as many as fit. */
  columnCount?: number;
  /** Receives the selected values in the order of `options`. */
  onChange(values: Value[]): void;
}

/** Any number of choices among a few short options. */
export function MultiChipGroup<Value>({ label, options, values, columnCount, onChange }: MultiChipGroupProps<Value>) {
  const styles = useStyles();
  const allValues = options.map(({ value }) => value);
  return (
    <View role="group" aria-label={label} style={styles.group}>
      {options.map((option) => (
        <AppChip
          key={option.label}
          role="checkbox"
          label={option.label}
          selected={values.includes(option.value)}
          onPress={() => onChange(allValues.filter((value) => values.includes(value) !== (value === option.value)))}
          style={[styles.option, columnCount !== undefined && { minWidth: `${90 / columnCount}%` }]}
        />
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  chip: {
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryContainer },
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  option: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: spacing.sm },
  // Two to a line, so that no option is left alone on the last one.
  pairedOption: { flexBasis: '40%' },
}));
