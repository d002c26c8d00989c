import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createStylesHook } from '@/lib/theme/colors';
import { useHasLargeText } from '@/lib/theme/font-scale';
import { MIN_TOUCH_SIZE, radii, spacing } from '@/lib/theme/metrics';
import { MAX_FONT_SCALES } from '@/lib/theme/typography';

import { InlineIcon } from './app-icon';
import { AppText } from './app-text';
import type { IconComponent } from './icons';
import { flexStyles } from './layout';
import { ScrollingRow } from './scrolling-row';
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
      <AppText
        variant="label"
        align="center"
        color={color}
        maxFontSizeMultiplier={MAX_FONT_SCALES.control}
        style={flexStyles.shrink}
      >
        {label}
      </AppText>
      {trailingIcon && <InlineIcon icon={trailingIcon} size={14} color={color} />}
    </Touchable>
  );
}

interface ChipOptionsProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  /** Aligns the chips in equal columns. Otherwise they form one line that scrolls. Large text gets fewer columns. */
  columnCount?: 2 | 3;
}

interface ChipLayoutProps<Value> extends ChipOptionsProps<Value> {
  role: 'radio' | 'checkbox';
  values: Value[];
  onPress(value: Value): void;
}

function ChipLayout<Value>({ label, options, role, values, onPress, ...props }: ChipLayoutProps<Value>) {
  const styles = useStyles();
  const largeTextColumnCount = props.columnCount === 2 || options.length % 2 === 1 ? 1 : 2;
  const columnCount = useHasLargeText() ? largeTextColumnCount : props.columnCount;
  const groupProps = { role: role === 'radio' ? 'radiogroup' : 'group', 'aria-label': label } as const;
  const chips = options.map((option) => (
    <AppChip
      key={option.label}
      role={role}
      label={option.label}
      selected={values.includes(option.value)}
      onPress={() => onPress(option.value)}
      style={[styles.option, columnCount !== undefined && styles.cellOption]}
    />
  ));

  if (columnCount === undefined)
    return (
      <View {...groupProps}>
        <ScrollingRow contentContainerStyle={styles.line}>{chips}</ScrollingRow>
      </View>
    );

  // A label that is too long for its column widens its cell, so that no word breaks.
  const minWidth = `${Math.floor(100 / columnCount)}%` as const;
  return (
    <View {...groupProps} style={styles.grid}>
      {chips.map((chip) => (
        <View key={chip.key} style={[styles.cell, { minWidth }]}>
          {chip}
        </View>
      ))}
    </View>
  );
}

interface ChipGroupProps<Value> extends ChipOptionsProps<Value> {
  value: Value;
  onChange(value: Value): void;
}

/** A single choice among a few short options. */
export function ChipGroup<Value>({ value, onChange, ...layoutProps }: ChipGroupProps<Value>) {
  return <ChipLayout {...layoutProps} role="radio" values={[value]} onPress={onChange} />;
}

interface MultiChipGroupProps<Value> extends ChipOptionsProps<Value> {
  values: Value[];
  /** Receives the selected values in the order of `options`. */
  onChange(values: Value[]): void;
}

/** Any number of choices among a few short options. */
export function MultiChipGroup<Value>({ onChange, ...layoutProps }: MultiChipGroupProps<Value>) {
  const { options, values } = layoutProps;
  const toggleValue = (pressedValue: Value) =>
    onChange(options.map(({ value }) => value).filter((value) => values.includes(value) !== (value === pressedValue)));
  return <ChipLayout {...layoutProps} role="checkbox" onPress={toggleValue} />;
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
  line: { flexGrow: 1 },
  option: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: spacing.sm },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { maxWidth: '100%', padding: spacing.xs },
  cellOption: { paddingHorizontal: spacing.xs },
}));
