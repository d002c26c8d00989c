import { formatDate } from '@hirebell/contracts/dates';
import { formatMoney } from '@hirebell/contracts/money';
import {
  describeRefund,
  listReceiptAmountRows,
  listReceiptDetailRows,
  type Receipt,
  type ReceiptRow,
} from '@hirebell/contracts/receipts';
import { Fragment } from 'react';
import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';

import { AppText } from '@/components/ui/app-text';
import { ArrowCounterClockwiseIcon, CheckIcon } from '@/components/ui/icons';
import { Column } from '@/components/ui/layout';
import { Notice } from '@/components/ui/notice';
import { StatusPill } from '@/components/ui/status-pill';
import { SummaryRow } from '@/components/ui/summary-row';
import { SurfaceCard } from '@/components/ui/surface-card';
import { spacing } from '@/lib/theme/metrics';

function ReceiptTable({ rows }: { rows: ReceiptRow[] }) {
  return (
    <SurfaceCard>
      {rows.map(({ label, value, isTotal }, index) => (
        <Fragment key={index}>
          {isTotal && <Divider />}
          <SummaryRow label={label} value={value} emphasized={isTotal} />
        </Fragment>
      ))}
    </SurfaceCard>
  );
}

export function ReceiptDetails({ receipt }: { receipt: Receipt }) {
  return (
    <>
      <Column align="center" gap="sm" style={styles.heading}>
        <StatusPill tone="success" icon={CheckIcon} label={receipt.total > 0 ? 'Paid' : 'Nothing to pay'} />
        <AppText variant="amount">{formatMoney(receipt.total, receipt.currency, receipt.companyCountry)}</AppText>
        <AppText selectable color="onSurfaceVariant" align="center">
          {`${formatDate(receipt.issuedAt, receipt.timeZone)} · ${receipt.number}`}
        </AppText>
      </Column>
      {receipt.refunds.map((refund, index) => (
        <Notice key={index} tone="info" icon={ArrowCounterClockwiseIcon} text={describeRefund(receipt, refund)} />
      ))}
      <ReceiptTable rows={listReceiptAmountRows(receipt)} />
      <ReceiptTable rows={listReceiptDetailRows(receipt)} />
    </>
  );
}

const styles = StyleSheet.create({
  heading: { paddingVertical: spacing.md },
});
