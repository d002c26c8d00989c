import { useFocusEffect } from 'expo-router';
import { useState, type ReactNode, type Ref } from 'react';
import { Platform, RefreshControl, View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SyncBanner } from '@/components/navigation/sync-banner';
import { KeyboardAwareScrollView, KeyboardStickyView } from '@/lib/platform/interaction';
import { createStylesHook } from '@/lib/theme/colors';
import { getScrollBottomPadding, spacing } from '@/lib/theme/metrics';

import { BottomBar } from './bottom-bar';
import { restartDoubleTapGuard } from './double-tap-guard';
import { Column } from './layout';
import { UnconfirmedWriteNotice } from './unconfirmed-write-notice';

interface ScreenProps {
  /** One of the components in navigation/headers, which cover the top safe area. */
  header?: ReactNode;
  /** Pinned to the bottom, above the keyboard and the home indicator. */
  footer?: ReactNode;
  /** Set to false when the content is a list that scrolls by itself. The content then has no padding. */
  scrollable?: boolean;
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
  gap?: keyof typeof spacing;
  refresh?: { refreshing: boolean; onRefresh(): void };
  children: ReactNode;
}

export function Screen({ header, footer, scrollable = true, scrollRef, gap = 'lg', refresh, children }: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  useFocusEffect(restartDoubleTapGuard);

  return (
    <View style={[styles.screen, !header && { paddingTop: insets.top }]}>
      {header}
      <SyncBanner />
      <UnconfirmedWriteNotice style={styles.notice} />
      {scrollable ? (
        <KeyboardAwareScrollView
          ref={scrollRef}
          // Lets a keyboard user scroll content that has no control.
          tabIndex={Platform.OS === 'web' ? 0 : undefined}
          bottomOffset={footerHeight + spacing.xl}
          keyboardShouldPersistTaps="handled"
          // The number pads of iOS have no key that hides them.
          keyboardDismissMode="interactive"
          refreshControl={refresh && <RefreshControl {...refresh} />}
          contentContainerStyle={[
            styles.content,
            { gap: spacing[gap] },
            !footer && { paddingBottom: getScrollBottomPadding(insets.bottom) },
          ]}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <Column fill>{children}</Column>
      )}
      {footer && (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <BottomBar onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height - insets.bottom)}>
            {footer}
          </BottomBar>
        </KeyboardStickyView>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  notice: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
  content: { flexGrow: 1, padding: spacing.lg },
}));
