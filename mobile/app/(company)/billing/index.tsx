import { Redirect } from 'expo-router';
import { StyleSheet } from 'react-native';

import { BillingOverview } from '@/components/billing/billing-overview';
import { ReceiptListItem } from '@/components/billing/receipt-list-item';
import { SpotIllustration } from '@/components/illustrations/spot-illustration';
import { NavigationHeader } from '@/components/navigation/headers';
import { AppText } from '@/components/ui/app-text';
import { EmptyState } from '@/components/ui/empty-state';
import { ReceiptIcon } from '@/components/ui/icons';
import { PagedList } from '@/components/ui/paged-list';
import { QueryFallback } from '@/components/ui/query-fallback';
import { RefreshButton } from '@/components/ui/refresh-button';
import { Screen } from '@/components/ui/screen';
import { useMembership } from '@/context/session-provider';
import { useRefresh } from '@/hooks/use-refresh';
import { useScreenInfiniteQuery, useScreenQuery } from '@/hooks/use-screen-query';
import { billingSummaryQuery } from '@/lib/api/billing';
import { flattenPages } from '@/lib/api/query-client';
import { receiptListQuery } from '@/lib/api/receipts';
import { spacing } from '@/lib/theme/metrics';

export default function BillingRoute() {
  const { isOwner } = useMembership();
  const summaryQuery = useScreenQuery(billingSummaryQuery);
  const receiptsQuery = useScreenInfiniteQuery(receiptListQuery);
  const refresh = useRefresh(() => Promise.all([summaryQuery.refetch(), receiptsQuery.refetch()]));
  const receipts = flattenPages(receiptsQuery.data);
  const summary = summaryQuery.data;

  if (!isOwner) return <Redirect href="/settings" />;

  return (
    <Screen
      header={<NavigationHeader title="Billing" fallbackHref="/settings" actions={<RefreshButton {...refresh} />} />}
      scrollable={!summary}
    >
      {summary ? (
        <PagedList
          {...refresh}
          query={receiptsQuery}
          data={receipts}
          keyExtractor={(receipt) => receipt.id}
          renderItem={({ item }) => <ReceiptListItem receipt={item} />}
          ListHeaderComponent={
            <>
              <BillingOverview summary={summary} />
              <AppText role="heading" aria-level={2} variant="section" style={styles.sectionTitle}>
                Receipts
              </AppText>
            </>
          }
          emptyState={
            <EmptyState
              illustration={<SpotIllustration icon={ReceiptIcon} />}
              title="No receipts yet"
              text="You’ll get one for each job you publish, here and by email."
            />
          }
        />
      ) : (
        <QueryFallback query={summaryQuery} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  sectionTitle: { marginTop: spacing.xl, marginBottom: spacing.md },
});
