import { formatDate } from '@hirebell/contracts/dates';
import { formatMoney } from '@hirebell/contracts/money';
import type { Receipt } from '@hirebell/contracts/receipts';
import { router } from 'expo-router';

import { AppText } from '@/components/ui/app-text';
import { IconTile } from '@/components/ui/icon-tile';
import { ReceiptIcon } from '@/components/ui/icons';
import { Column, Row } from '@/components/ui/layout';
import { SurfaceCard } from '@/components/ui/surface-card';
import { MAX_FONT_SCALES } from '@/lib/theme/typography';

export function ReceiptListItem({ receipt }: { receipt: Receipt }) {
  const { total, refundedAmount, currency } = receipt;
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
            <AppText variant="metadata" color="success">{`${formatMoney(refundedAmount, currency)} refunded`}</AppText>
          )}
        </Column>
        <AppText
          variant="cardTitle"
          maxFontSizeMultiplier={MAX_FONT_SCALES.compact}
          color={total > 0 ? 'onSurface' : 'success'}
        >
          {total > 0 ? formatMoney(total, currency) : 'Free'}
        </AppText>
      </Row>
    </SurfaceCard>
  );
}
