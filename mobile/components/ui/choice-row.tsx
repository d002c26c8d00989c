import { View } from 'react-native';

import { createStylesHook } from '@/lib/theme/colors';
import { radii } from '@/lib/theme/metrics';

import { AppIcon } from './app-icon';
import { CheckIcon } from './icons';
import { ListRow, type ListRowProps } from './list-row';

interface SelectionMarkProps {
  role: 'radio' | 'checkbox';
  checked: boolean;
}

/** The visual state of a choice. The pressable parent carries the role and `aria-checked`. */
export function SelectionMark({ role, checked }: SelectionMarkProps) {
  const styles = useStyles();
  return (
    <View style={[styles.mark, role === 'radio' && styles.round, checked && styles.checked]}>
      {checked && <AppIcon icon={CheckIcon} size={14} color="onPrimary" weight="bold" />}
    </View>
  );
}

export function ChoiceRow({ role, checked, ...rowProps }: SelectionMarkProps & Omit<ListRowProps, 'trailing'>) {
  return (
    <ListRow
      {...rowProps}
      role={role}
      aria-checked={checked}
      trailing={<SelectionMark role={role} checked={checked} />}
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  mark: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 6,
    borderWidth: 1.5,
    borderColor: colors.outline,
  },
  round: { borderRadius: radii.full },
  checked: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
