import { View, type ViewProps } from 'react-native';

import { DoubleTapGuard } from '@/components/ui/double-tap-guard';
import { createStylesHook } from '@/lib/theme/colors';
import { MAX_CONTENT_WIDTH } from '@/lib/theme/metrics';

/** Keeps the app in a centered column on a wide window. */
export function AppFrame(props: Omit<ViewProps, 'style'>) {
  const styles = useStyles();
  return (
    <View style={styles.window}>
      <View {...props} style={styles.column} />
      <DoubleTapGuard />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  window: { flex: 1, alignItems: 'center', backgroundColor: colors.surfaceVariant },
  column: { flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH, backgroundColor: colors.background },
}));
