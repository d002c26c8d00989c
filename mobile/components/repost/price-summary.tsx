import { type Quote } from '@hirebell/contracts/billing';
import { formatMoney } from '@hirebell/contracts/money';
import { formatLineItemAmount } from '@hirebell/contracts/receipts';

import { Column } from '@/components/ui/layout';
import { SummaryRow } from '@/components/ui/summary-row';
import { useMembership } from '@/context/session-provider';
import { createStylesHook } from '@/lib/theme/colors';
import { radii, spacing } from '@/lib/theme/metrics';

export function PriceSummary({ quote }: { quote: Quote }) {
  const styles = useStyles();
  const { company } = useMembership();

  return (
    <Column gap="sm" style={styles.summary}>
      {quote.lineItems.map((item) => (
        <SummaryRow key={item.boardId} label={item.label} value={formatLineItemAmount(item, quote, company.country)} />
      ))}
      <SummaryRow
        emphasized
        label="Total"
        value={formatMoney(quote.total, quote.currency, company.country)}
        valueColor="primary"
      />
    </Column>
  );
}

const useStyles = createStylesHook((colors) => ({
  summary: { padding: spacing.lg, borderRadius: radii.card, backgroundColor: colors.surfaceVariant },
}));
