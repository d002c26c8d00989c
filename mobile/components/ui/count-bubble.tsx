import type { StyleProp, TextStyle } from 'react-native';
import { Badge } from 'react-native-paper';

import { createStylesHook } from '@/lib/theme/colors';
import { FONT_FAMILIES } from '@/lib/theme/typography';

const BUBBLE_SIZE = 18;

export function CountBubble({ count, style }: { count: number; style?: StyleProp<TextStyle> }) {
  const styles = useStyles();
  return (
    count > 0 && (
      <Badge size={BUBBLE_SIZE} allowFontScaling={false} style={[styles.bubble, style]}>
        {count > 99 ? '99+' : count}
      </Badge>
    )
  );
}

const useStyles = createStylesHook((colors) => ({
  bubble: {
    alignSelf: 'auto',
    paddingHorizontal: 5,
    backgroundColor: colors.badge,
    color: colors.onBadge,
    fontFamily: FONT_FAMILIES.bold,
    fontSize: 11,
    // Badge divides its own line height by the font scale, which would clip text that does not scale.
    lineHeight: BUBBLE_SIZE,
  },
}));
