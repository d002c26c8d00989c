import { formatDayHeading } from '@hirebell/contracts/dates';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { Ref } from 'react';
import { FlatList, Platform, StyleSheet } from 'react-native';

import { AppButton } from '@/components/ui/app-button';
import { AppText } from '@/components/ui/app-text';
import { Column } from '@/components/ui/layout';
import { useMembership } from '@/context/session-provider';
import { useServerTime } from '@/hooks/use-server-time';
import { spacing } from '@/lib/theme/metrics';

import { MessageItem } from './message-item';
import type { ThreadMessage } from './use-thread';

// A new message scrolls into view only for a user who is not reading older ones.
const VISIBLE_POSITION_OPTIONS = { minIndexForVisible: 0, autoscrollToTopThreshold: 120 };

interface MessageListProps {
  ref: Ref<FlatList<ThreadMessage>>;
  /** Newest first. */
  messages: ThreadMessage[];
  query: UseInfiniteQueryResult;
}

/** Inverted, so that the newest message stays in view when the keyboard or the composer takes more room. */
export function MessageList({ ref, messages, query }: MessageListProps) {
  const { timeZone } = useMembership().company;
  const now = useServerTime();
  const dayHeadings = messages.map(({ createdAt }) => formatDayHeading(createdAt, now, timeZone));

  function loadEarlierMessages(): void {
    if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
  }

  return (
    <FlatList
      ref={ref}
      inverted
      tabIndex={Platform.OS === 'web' ? 0 : undefined}
      data={messages}
      keyExtractor={(message) => message.id}
      renderItem={({ item, index }) => (
        <Column gap="md" style={styles.row}>
          {dayHeadings[index] !== dayHeadings[index + 1] && (
            <AppText role="heading" aria-level={2} variant="caption" color="onSurfaceVariant" align="center">
              {dayHeadings[index]}
            </AppText>
          )}
          <MessageItem message={item} />
        </Column>
      )}
      ListFooterComponent={
        query.hasNextPage ? (
          <AppButton
            compact
            variant="text"
            label="Show earlier messages"
            offlineLabel="Connect to see earlier messages"
            loading={query.isFetchingNextPage}
            onPress={loadEarlierMessages}
          />
        ) : null
      }
      onEndReached={loadEarlierMessages}
      onEndReachedThreshold={0.5}
      maintainVisibleContentPosition={VISIBLE_POSITION_OPTIONS}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode={Platform.select({ ios: 'interactive', android: 'on-drag' })}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  row: { paddingVertical: 6 },
});
