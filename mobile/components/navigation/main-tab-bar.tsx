import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { router } from 'expo-router';
import { View } from 'react-native';

import { AppIcon } from '@/components/ui/app-icon';
import { AppText } from '@/components/ui/app-text';
import { CountBubble } from '@/components/ui/count-bubble';
import {
  BriefcaseIcon,
  ChatCircleIcon,
  GearSixIcon,
  PlusIcon,
  UsersIcon,
  type IconComponent,
} from '@/components/ui/icons';
import { useToastClearance } from '@/components/ui/toast';
import { Touchable } from '@/components/ui/touchable';
import { useScreenQuery } from '@/hooks/use-screen-query';
import { unreadCountsQuery } from '@/lib/api/unread-counts';
import { useQueuedReadCount } from '@/lib/applicants/queued-changes';
import { useFailedConversationCount } from '@/lib/messages/unsent-messages';
import { createStylesHook } from '@/lib/theme/colors';
import { POST_BUTTON_SIZE, radii, spacing } from '@/lib/theme/metrics';

const MAX_LABEL_SCALE = 1.2;

export function MainTabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  const updateToastClearance = useToastClearance();
  const { data: unreadCounts } = useScreenQuery(unreadCountsQuery);
  const unreadApplicantCount = (unreadCounts?.unreadApplicantCount ?? 0) - useQueuedReadCount();
  const unreadConversationCount = (unreadCounts?.unreadConversationCount ?? 0) + useFailedConversationCount();

  function renderTab(routeName: string, label: string, icon: IconComponent, unreadCount = 0) {
    const isSelected = state.routes[state.index]?.name === routeName;
    const color = isSelected ? 'primary' : 'onSurfaceVariant';
    return (
      <Touchable
        role="tab"
        aria-selected={isSelected}
        aria-label={unreadCount > 0 ? `${label}, ${unreadCount} unread` : label}
        onPress={() => navigation.navigate(routeName, undefined, { merge: true })}
        style={styles.tab}
      >
        <AppIcon icon={icon} size={26} color={color} weight={isSelected ? 'fill' : 'regular'} />
        <AppText variant="metadata" color={color} maxFontSizeMultiplier={MAX_LABEL_SCALE}>
          {label}
        </AppText>
        <CountBubble count={unreadCount} style={styles.bubble} />
      </Touchable>
    );
  }

  // The container includes the raised half of the Post button: Android ignores touches outside a parent's bounds.
  return (
    <View role="navigation" onLayout={updateToastClearance} style={styles.container}>
      <View
        role="tablist"
        aria-label="Main"
        style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.xs) }]}
      >
        {renderTab('index', 'Jobs', BriefcaseIcon, unreadApplicantCount)}
        {renderTab('inbox', 'Inbox', ChatCircleIcon, unreadConversationCount)}
        <View aria-hidden style={styles.tab}>
          <AppText variant="metadata" color="onSurfaceVariant" maxFontSizeMultiplier={MAX_LABEL_SCALE}>
            Post
          </AppText>
        </View>
        {renderTab('team', 'Team', UsersIcon)}
        {renderTab('settings', 'Settings', GearSixIcon)}
      </View>
      <Touchable
        aria-label="Post"
        onPress={() => router.push('/post')}
        hitSlop={{ bottom: spacing.xxl }}
        style={styles.postButton}
      >
        <AppIcon icon={PlusIcon} size={28} color="onPrimary" />
      </Touchable>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: { marginTop: -POST_BUTTON_SIZE / 2, paddingTop: POST_BUTTON_SIZE / 2, pointerEvents: 'box-none' },
  bar: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    paddingTop: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: colors.barBorder,
    backgroundColor: colors.surface,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 2,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
  },
  bubble: { position: 'absolute', top: 2, left: '54%' },
  postButton: {
    position: 'absolute',
    top: 0,
    alignSelf: 'center',
    width: POST_BUTTON_SIZE,
    height: POST_BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.primary,
  },
}));
