import { calculateQuote, STANDARD_POST_LABEL, TRIAL_PRICE_LABEL } from '@hirebell/contracts/billing';
import type { Board } from '@hirebell/contracts/boards';
import { formatMoney } from '@hirebell/contracts/money';
import { formatCount } from '@hirebell/contracts/text';

import { Column } from '@/components/ui/layout';
import { SummaryRow } from '@/components/ui/summary-row';
import { useMembership } from '@/context/session-provider';
import { useScreenQuery } from '@/hooks/use-screen-query';
import { pricingQuery } from '@/lib/api/billing';

export function RunningTotal({ premiumBoards }: { premiumBoards: Board[] | undefined }) {
  const { country } = useMembership().company;
  const { data: pricing } = useScreenQuery(pricingQuery);
  if (!pricing || !premiumBoards) return <SummaryRow label="Total" value="Shown at checkout" />;

  const { baseAmount, premiumAmount, total, currency, trial } = calculateQuote(pricing, premiumBoards);
  return (
    <Column role="status" aria-label="Running total">
      <SummaryRow
        label={STANDARD_POST_LABEL}
        value={trial ? TRIAL_PRICE_LABEL : formatMoney(baseAmount, currency, country)}
        valueColor={trial ? 'success' : undefined}
      />
      {premiumBoards.length > 0 && (
        <SummaryRow
          label={formatCount(premiumBoards.length, 'premium board')}
          value={formatMoney(premiumAmount, currency, country)}
        />
      )}
      <SummaryRow emphasized label="Total" value={formatMoney(total, currency, country)} valueColor="primary" />
    </Column>
  );
}
