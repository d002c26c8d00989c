import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Divider } from 'react-native-paper';

import { createStylesHook } from '@/lib/theme/colors';
import { radii, spacing } from '@/lib/theme/metrics';

import { AppText } from './app-text';
import { Column } from './layout';

/** A caption over a card of rows with dividers between them. */
export function ListGroup({ caption, children }: { caption?: string; children: ReactNode }) {
  const styles = useStyles();
  return (
    <Column gap="sm">
      {caption && (
        <AppText role="heading" aria-level={2} variant="caption" color="onSurfaceVariant">
          {caption}
        </AppText>
      )}
      <View style={styles.card}>
        {Children.toArray(children)
          .filter(isValidElement)
          .map((row, index) => (
            <Fragment key={row.key}>
              {index > 0 && <Divider style={styles.divider} />}
              {row}
            </Fragment>
          ))}
      </View>
    </Column>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { borderRadius: radii.card, backgroundColor: colors.surface, overflow: 'hidden' },
  divider: { marginHorizontal: spacing.lg },
}));
