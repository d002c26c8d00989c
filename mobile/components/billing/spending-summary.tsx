import type { Pricing } from '@hirebell/contracts/billing';
import { formatStatementTotals } from '@hirebell/contracts/bookkeeping';
import { formatMoney } from '@hirebell/contracts/money';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Column, Row } from '@/components/ui/layout';
import { SurfaceCard } from '@/components/ui/surface-card';
import { useMembership } from '@/context/session-provider';
import { useScreenQuery } from '@/hooks/use-screen-query';
import { bookkeepingQuery } from '@/lib/api/receipts';

export function SpendingSummary({ pricing }: { pricing: Pricing }) {
  const { country } = useMembership().company;
  const statement = useScreenQuery(bookkeepingQuery).data?.statements[0];
  const figures = [
    { label: 'Standard post', value: formatMoney(pricing.basePrice, pricing.currency, country) },
    { label: 'Spent this year', value: statement ? formatStatementTotals(statement.totals, country) : '–' },
  ];
  return (
    <SurfaceCard>
      <Row wrap align="flex-start">
        {figures.map(({ label, value }) => (
          <Column key={label} style={styles.figure}>
            <AppText variant="metadata" color="onSurfaceVariant">
              {label}
            </AppText>
            <AppText variant="headline">{value}</AppText>
          </Column>
        ))}
      </Row>
      <AppText variant="metadata" weight="regular" color="onSurfaceVariant">
        You only pay when you publish. Nothing renews.
      </AppText>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  figure: { flexGrow: 1 },
});
