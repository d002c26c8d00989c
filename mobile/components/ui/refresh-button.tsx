import { Platform } from 'react-native';

import { AppIconButton } from './app-icon-button';
import { ArrowClockwiseIcon } from './icons';

/** Browsers have no pull-to-refresh gesture. Renders nothing on a phone. */
export function RefreshButton({ refreshing, onRefresh }: { refreshing: boolean; onRefresh(): void }) {
  return (
    Platform.OS === 'web' && (
      <AppIconButton
        icon={ArrowClockwiseIcon}
        label="Refresh"
        color="onSurface"
        loading={refreshing}
        onPress={onRefresh}
      />
    )
  );
}
