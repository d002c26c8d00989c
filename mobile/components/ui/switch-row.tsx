import { View } from 'react-native';

import { createStylesHook } from '@/lib/theme/colors';
import { radii } from '@/lib/theme/metrics';

import { ListRow, type ListRowProps } from './list-row';

interface SwitchRowProps extends Omit<ListRowProps, 'onPress' | 'trailing'> {
  checked: boolean;
  onChange(checked: boolean): void;
}

/** The whole row is the switch. Paper's Switch inside a pressable row would be a second, unnamed control. */
export function SwitchRow({ checked, onChange, ...rowProps }: SwitchRowProps) {
  const styles = useStyles();
  const toggle = (
    <View style={[styles.track, checked && styles.checkedTrack, rowProps.disabled && styles.disabled]}>
      <View style={styles.thumb} />
    </View>
  );
  return (
    <ListRow {...rowProps} role="switch" aria-checked={checked} onPress={() => onChange(!checked)} trailing={toggle} />
  );
}

const useStyles = createStylesHook((colors) => ({
  track: { width: 48, padding: 3, borderRadius: radii.full, backgroundColor: colors.outline },
  checkedTrack: { alignItems: 'flex-end', backgroundColor: colors.primary },
  disabled: { opacity: 0.5 },
  thumb: { width: 22, height: 22, borderRadius: radii.full, backgroundColor: colors.onPrimary },
}));
