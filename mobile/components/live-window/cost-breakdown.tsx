import { formatMoney } from '@hirebell/contracts/money';
import { formatPremiumBoardResult, type JobResults } from '@hirebell/contracts/results';
import { StyleSheet } from 'react-native';

import { BroadcastIcon, CrownIcon } from '@/components/ui/icons';
import { Column } from '@/components/ui/layout';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { SummaryRow } from '@/components/ui/summary-row';
import { spacing } from '@/lib/theme/metrics';

export function CostBreakdown({
  results: { baseAmount, premiumBoards, totalCost, currency },
}: {
  results: JobResults;
}) {
  return (
    <ListGroup>
      <ListRow
        icon={BroadcastIcon}
        label="Standard post"
        description="Hirebell and the standard boards"
        value={baseAmount === 0 ? 'Free' : formatMoney(baseAmount, currency)}
      />
      {premiumBoards.map((board) => (
        <ListRow
          key={board.boardId}
          icon={CrownIcon}
          tone="warning"
          label={board.boardName}
          description={formatPremiumBoardResult(board, currency)}
          value={formatMoney(board.refunded ? 0 : board.amount, currency)}
        />
      ))}
      <Column style={styles.total}>
        <SummaryRow emphasized label="Total" value={formatMoney(totalCost, currency)} />
      </Column>
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  total: { padding: spacing.lg },
});
