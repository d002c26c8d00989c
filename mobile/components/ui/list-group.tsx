import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Divider } from 'react-native-paper';

import { createStylesHook } from '@/lib/theme/colors';
import { radii, spacing } from '@/lib/theme/metrics';

import { AppText } from './app-text';
import { Column } from './layout';

interface ListGroupProps {
  caption?: string;
  /** Tints the card, because a sheet has a card's color. */
  inSheet?: boolean;
  children: ReactNode;
}

export function ListCaption({ text }: { text: string }) {
  return (
    <AppText role="heading" aria-level={2} variant="caption" color="onSurfaceVariant">
      {text}
    </AppText>
  );
}

/** A caption over a card of rows with dividers between them. */
export function ListGroup({ caption, inSheet, children }: ListGroupProps) {
  const styles = useStyles();
  return (
    <Column gap="sm">
      {caption && <ListCaption text={caption} />}
      <View style={[styles.card, inSheet && styles.tintedCard]}>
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
  tintedCard: { backgroundColor: colors.background },
  divider: { marginHorizontal: spacing.lg },
}));
