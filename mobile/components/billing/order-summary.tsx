import { PREMIUM_DEADLINE_HOURS, TRIAL_DAYS, type CheckoutQuote } from '@hirebell/contracts/billing';
import type { Job } from '@hirebell/contracts/jobs';
import { LIVE_WINDOW_DAYS } from '@hirebell/contracts/live-window';
import { formatCompactMoney, formatMoney } from '@hirebell/contracts/money';
import { formatLineItemAmount } from '@hirebell/contracts/receipts';
import { formatCount } from '@hirebell/contracts/text';
import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';

import { BoardCity } from '@/components/jobs/board-city';
import { JobFacts } from '@/components/jobs/job-facts';
import { InlineIcon } from '@/components/ui/app-icon';
import { AppText } from '@/components/ui/app-text';
import {
  CalendarBlankIcon,
  GiftIcon,
  LockSimpleIcon,
  ShieldCheckIcon,
  type IconComponent,
} from '@/components/ui/icons';
import { Column, flexStyles, Row } from '@/components/ui/layout';
import { Notice } from '@/components/ui/notice';
import { SummaryRow } from '@/components/ui/summary-row';
import { SurfaceCard } from '@/components/ui/surface-card';
import { spacing } from '@/lib/theme/metrics';
import { formatDateTime } from '@/lib/time-text';

interface QuoteProps {
  quote: CheckoutQuote;
  timeZone: string;
}

export function OrderSummary({ job, quote, timeZone }: QuoteProps & { job: Job }) {
  const boardCount = quote.standardBoardCount + quote.lineItems.filter((item) => item.boardId).length;
  const trialText = quote.trialEndsAt
    ? `Your free trial ends ${formatDateTime(quote.trialEndsAt, timeZone)}.`
    : `This starts your ${TRIAL_DAYS}-day free trial.`;

  return (
    <SurfaceCard>
      <AppText variant="cardTitle">{quote.jobTitle}</AppText>
      <JobFacts job={job} missingPayText="Pay not stated" />
      <BoardCity locality={job} />
      <Divider style={styles.divider} />
      <AppText variant="caption" color="onSurfaceVariant">
        {`${LIVE_WINDOW_DAYS} days on ${formatCount(boardCount, 'job board')}`}
      </AppText>
      {quote.lineItems.map((item) => (
        <SummaryRow
          key={item.boardId ?? ''}
          label={item.label}
          value={formatLineItemAmount(item, quote)}
          valueColor={item.amount === 0 ? 'success' : undefined}
        />
      ))}
      <Divider style={styles.divider} />
      <SummaryRow emphasized label="Total" value={formatMoney(quote.total, quote.currency)} valueColor="primary" />
      {quote.trial && (
        <Notice
          tone="success"
          icon={GiftIcon}
          text={`${trialText} After that, a standard post is ${formatCompactMoney(quote.basePrice, quote.currency)}. This ad still runs its full ${LIVE_WINDOW_DAYS} days.`}
        />
      )}
    </SurfaceCard>
  );
}

function OrderTerm({ icon, text }: { icon: IconComponent; text: string }) {
  return (
    <Row align="flex-start">
      <InlineIcon icon={icon} size={18} />
      <AppText variant="metadata" weight="regular" color="onSurfaceVariant" style={flexStyles.fill}>
        {text}
      </AppText>
    </Row>
  );
}

export function OrderTerms({ quote, timeZone }: QuoteProps) {
  return (
    <Column gap="sm">
      <OrderTerm icon={CalendarBlankIcon} text={`Ends ${formatDateTime(quote.expiresAt, timeZone)}. Nothing renews.`} />
      <OrderTerm
        icon={LockSimpleIcon}
        text="Once you confirm, the location, employment type, pay, schedule, benefits, openings, questions and boards are locked. You can always edit the title and description."
      />
      {quote.premiumAmount > 0 && (
        <OrderTerm
          icon={ShieldCheckIcon}
          text={`If a premium board hasn’t shown your live ad after ${PREMIUM_DEADLINE_HOURS} hours, we refund that board.`}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  divider: { marginVertical: spacing.xs },
});
