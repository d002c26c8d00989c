import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement, Ref } from 'react';
import { FlatList, Platform, StyleSheet, View, type FlatListProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getScrollBottomPadding, spacing } from '@/lib/theme/metrics';

import { AppButton } from './app-button';
import { LoadingIndicator } from './loading-indicator';
import { QueryFallback } from './query-fallback';

const RENDERED_VIEWPORT_COUNT = 5;

interface PagedListProps<Item> extends FlatListProps<Item> {
  ref?: Ref<FlatList<Item>>;
  query: UseInfiniteQueryResult;
  emptyState: ReactElement;
}

function CardSeparator() {
  return <View style={styles.separator} />;
}

/** A virtualized list over an infinite query, with its loading, error, empty and next-page states. */
export function PagedList<Item>({ query, emptyState, ...listProps }: PagedListProps<Item>) {
  const insets = useSafeAreaInsets();
  const footer = query.hasNextPage ? (
    <View style={styles.footer}>
      {query.isFetchingNextPage ? (
        <LoadingIndicator />
      ) : (
        <AppButton
          variant="text"
          label="Show more"
          offlineLabel="Connect to see more"
          onPress={() => void query.fetchNextPage()}
        />
      )}
    </View>
  ) : null;

  return (
    <FlatList
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
      windowSize={RENDERED_VIEWPORT_COUNT}
      contentContainerStyle={{ padding: spacing.lg, paddingBottom: getScrollBottomPadding(insets.bottom) }}
      ItemSeparatorComponent={CardSeparator}
      ListEmptyComponent={query.data ? emptyState : <QueryFallback query={query} />}
      ListFooterComponent={footer}
      onEndReached={() => query.hasNextPage && !query.isFetchingNextPage && void query.fetchNextPage()}
      onEndReachedThreshold={1}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  separator: { height: spacing.md },
  footer: { paddingTop: spacing.lg },
});
