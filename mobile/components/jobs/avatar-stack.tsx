import { View } from 'react-native';

import { InitialsAvatar } from '@/components/ui/initials-avatar';
import { createStylesHook } from '@/lib/theme/colors';
import { useHasLargeText } from '@/lib/theme/font-scale';
import { radii } from '@/lib/theme/metrics';

const MAX_AVATAR_COUNT = 3;
const RING_WIDTH = 2;

/** Overlapping avatars of the first of `names`. */
export function AvatarStack({ names }: { names: string[] }) {
  const styles = useStyles();
  if (useHasLargeText()) return null;
  return (
    <View style={styles.stack}>
      {names.slice(0, MAX_AVATAR_COUNT).map((name, index) => (
        <View key={index} style={[styles.ring, index > 0 && styles.overlap]}>
          <InitialsAvatar name={name} size={28} />
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  stack: { flexDirection: 'row', margin: -RING_WIDTH },
  ring: { padding: RING_WIDTH, borderRadius: radii.full, backgroundColor: colors.surface },
  overlap: { marginLeft: -3 * RING_WIDTH },
}));
