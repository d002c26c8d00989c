import { formatMoney } from '@hirebell/contracts/money';
import { getRefundLabel } from '@hirebell/contracts/refunds';
import { formatCost, formatPremiumBoardResult, type JobResults } from '@hirebell/contracts/results';
import { StyleSheet } from 'react-native';

import { ArrowCounterClockwiseIcon, BroadcastIcon, CrownIcon } from '@/components/ui/icons';
import { Column } from '@/components/ui/layout';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { SummaryRow } from '@/components/ui/summary-row';
import { useMembership } from '@/context/session-provider';
import { spacing } from '@/lib/theme/metrics';

export function CostBreakdown({
  results: { baseAmount, premiumBoards, refunds, totalCost, costPerApplicant, currency },
}: {
  results: JobResults;
}) {
  const { country } = useMembership().company;
  const formatAmount = (amount: number) => formatMoney(amount, currency, country);
  const otherRefunds = refunds.filter(({ type }) => type !== 'undelivered_boards');
  return (
    <ListGroup>
      <ListRow
        icon={BroadcastIcon}
        label="Standard post"
        description="Hirebell and the standard boards"
        value={formatCost(baseAmount, currency, country)}
      />
      {premiumBoards.map((board) => (
        <ListRow
          key={board.boardId}
          icon={CrownIcon}
          tone="warning"
          label={board.boardName}
          description={formatPremiumBoardResult(board, currency, country)}
          value={formatAmount(board.refunded ? 0 : board.amount)}
        />
      ))}
      {otherRefunds.map((refund, index) => (
        <ListRow
          key={index}
          icon={ArrowCounterClockwiseIcon}
          tone="info"
          label={getRefundLabel(refund)}
          value={formatAmount(-refund.amount)}
        />
      ))}
      <Column style={styles.total}>
        <SummaryRow emphasized label="Total" value={formatAmount(totalCost)} />
        {totalCost > 0 && costPerApplicant !== null && (
          <SummaryRow label="Per applicant" value={formatAmount(costPerApplicant)} />
        )}
      </Column>
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  total: { padding: spacing.lg },
});
