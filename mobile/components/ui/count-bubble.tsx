import type { StyleProp, TextStyle } from 'react-native';
import { Badge } from 'react-native-paper';

import { createStylesHook } from '@/lib/theme/colors';
import { FONT_FAMILIES } from '@/lib/theme/typography';

export function CountBubble({ count, style }: { count: number; style?: StyleProp<TextStyle> }) {
  const styles = useStyles();
  return (
    count > 0 && (
      <Badge size={18} allowFontScaling={false} style={[styles.bubble, style]}>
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
  },
}));
