import { View } from 'react-native';

import { createStylesHook } from '@/lib/theme/colors';
import { radii, spacing } from '@/lib/theme/metrics';

import { Column } from './layout';
import { SurfaceCard } from './surface-card';

const LINE_WIDTHS = ['28%', '76%', '52%'] as const;

/** Placeholder cards for a first load. */
export function SkeletonCards({ cardCount = 3 }: { cardCount?: number }) {
  const styles = useStyles();
  return (
    <Column role="progressbar" aria-label="Loading" gap="md">
      {Array.from({ length: cardCount }, (_, index) => (
        <SurfaceCard key={index} style={styles.card}>
          {LINE_WIDTHS.map((width) => (
            <View key={width} style={[styles.line, { width }]} />
          ))}
        </SurfaceCard>
      ))}
    </Column>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { gap: spacing.md },
  line: { height: 16, borderRadius: radii.input, backgroundColor: colors.surfaceVariant },
}));
