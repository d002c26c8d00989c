import { TRIAL_PRICE_LABEL, type Quote } from '@hirebell/contracts/billing';
import { formatMoney } from '@hirebell/contracts/money';

import { Column } from '@/components/ui/layout';
import { SummaryRow } from '@/components/ui/summary-row';
import { useMembership } from '@/context/session-provider';
import { createStylesHook } from '@/lib/theme/colors';
import { radii, spacing } from '@/lib/theme/metrics';

export function PriceSummary({ quote }: { quote: Quote }) {
  const styles = useStyles();
  const { company } = useMembership();
  const formatPrice = (amount: number) => formatMoney(amount, quote.currency, company.country);
  return (
    <Column gap="sm" style={styles.summary}>
      {quote.lineItems.map(({ boardId, label, amount }) => (
        <SummaryRow
          key={boardId}
          label={label}
          value={quote.trial && !boardId ? TRIAL_PRICE_LABEL : formatPrice(amount)}
        />
      ))}
      <SummaryRow emphasized label="Total" value={formatPrice(quote.total)} valueColor="primary" />
    </Column>
  );
}

const useStyles = createStylesHook((colors) => ({
  summary: { padding: spacing.lg, borderRadius: radii.card, backgroundColor: colors.surfaceVariant },
}));
