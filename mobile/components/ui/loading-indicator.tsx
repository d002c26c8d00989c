import type { ColorName } from '@hirebell/contracts/design-tokens';
import { ActivityIndicator } from 'react-native-paper';

import { useColors } from '@/lib/theme/colors';

export function LoadingIndicator({ color = 'primary', size = 20 }: { color?: ColorName; size?: number }) {
  return <ActivityIndicator aria-label="Loading" size={size} color={useColors()[color]} />;
}
