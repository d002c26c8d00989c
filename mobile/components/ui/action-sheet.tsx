import { StyleSheet } from 'react-native';

import { useSheetDismissal } from '@/hooks/use-sheet-dismissal';
import { spacing } from '@/lib/theme/metrics';

import { Column } from './layout';
import { ListRow, type ListRowProps } from './list-row';
import { Sheet, type SheetProps } from './sheet';

type SheetAction = Pick<ListRowProps, 'label' | 'description' | 'icon' | 'tone'> & { onPress(): void };

interface ActionSheetProps extends Pick<SheetProps, 'visible' | 'title' | 'onClose'> {
  /** `false` entries are skipped, so that an action can be conditional. */
  actions: (SheetAction | false)[];
}

export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps) {
  const { runAfterDismissal, onDismiss } = useSheetDismissal(sheetProps.onClose);
  return (
    <Sheet {...sheetProps} floating onDismiss={onDismiss}>
      <Column style={styles.actions}>
        {actions.map(
          (action) =>
            action && (
              <ListRow
                key={action.label}
                {...action}
                trailing={false}
                onPress={() => runAfterDismissal(action.onPress)}
              />
            ),
        )}
      </Column>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  actions: { marginHorizontal: -spacing.lg },
});
