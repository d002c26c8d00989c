import { formatDate } from '@hirebell/contracts/dates';
import { formatMoney } from '@hirebell/contracts/money';
import type { Receipt } from '@hirebell/contracts/receipts';
import { REFUND_STATUS_LABELS } from '@hirebell/contracts/refunds';
import { router } from 'expo-router';

import { AppText } from '@/components/ui/app-text';
import { IconTile } from '@/components/ui/icon-tile';
import { ReceiptIcon } from '@/components/ui/icons';
import { Column, Row } from '@/components/ui/layout';
import { SurfaceCard } from '@/components/ui/surface-card';
import { MAX_FONT_SCALES } from '@/lib/theme/typography';

export function ReceiptListItem({ receipt }: { receipt: Receipt }) {
  const { total, refundedAmount, refunds } = receipt;
  const formatAmount = (amount: number) => formatMoney(amount, receipt.currency, receipt.companyCountry);
  const refundVerb = refunds.some(({ type }) => type === 'chargeback') ? 'returned' : 'refunded';
  return (
    <SurfaceCard onPress={() => router.push(`/billing/receipts/${receipt.id}`)}>
      <Row gap="md">
        <IconTile icon={ReceiptIcon} />
        <Column fill>
          <AppText variant="label" numberOfLines={2}>
            {receipt.jobTitle}
          </AppText>
          <AppText variant="metadata" weight="regular" color="onSurfaceVariant">
            {formatDate(receipt.issuedAt, receipt.timeZone)}
          </AppText>
          {refundedAmount > 0 && (
            <AppText variant="metadata" color="success">{`${formatAmount(refundedAmount)} ${refundVerb}`}</AppText>
          )}
          {refunds.some(({ status }) => status !== 'succeeded') && (
            <AppText variant="metadata" color="primary">
              {REFUND_STATUS_LABELS.pending}
            </AppText>
          )}
        </Column>
        <AppText
          variant="cardTitle"
          maxFontSizeMultiplier={MAX_FONT_SCALES.compact}
          color={total > 0 ? 'onSurface' : 'success'}
        >
          {total > 0 ? formatAmount(total) : 'Free'}
        </AppText>
      </Row>
    </SurfaceCard>
  );
}
