import { PREMIUM_DEADLINE_HOURS, TRIAL_DAYS, type CheckoutQuote } from '@hirebell/contracts/billing';
import { formatCompanyLocation } from '@hirebell/contracts/companies';
import { formatJobLocation, type Job } from '@hirebell/contracts/jobs';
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
  CreditCardIcon,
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
  company: { timeZone: string; country: string };
}

export function OrderSummary({ job, quote, company: { timeZone, country } }: QuoteProps & { job: Job }) {
  const boardCount = quote.standardBoardCount + quote.lineItems.filter((item) => item.boardId).length;
  const trialText = quote.trialEndsAt
    ? `Free trial until ${formatDateTime(quote.trialEndsAt, timeZone)}`
    : `Starts your ${TRIAL_DAYS}-day trial`;

  return (
    <SurfaceCard>
      <AppText variant="cardTitle">{quote.jobTitle}</AppText>
      <JobFacts
        job={job}
        missingPayText="Pay not stated"
        hideLocation={formatJobLocation(job) === formatCompanyLocation(job)}
      />
      <BoardCity locality={job} />
      <Divider style={styles.divider} />
      <AppText variant="caption" color="onSurfaceVariant">
        {`${LIVE_WINDOW_DAYS} days on ${formatCount(boardCount, 'job board')}`}
      </AppText>
      {quote.lineItems.map((item) => (
        <SummaryRow
          key={item.boardId ?? ''}
          label={item.label}
          value={formatLineItemAmount(item, quote, country)}
          valueColor={item.amount === 0 ? 'success' : undefined}
        />
      ))}
      <Divider style={styles.divider} />
      <SummaryRow
        emphasized
        label="Total"
        value={formatMoney(quote.total, quote.currency, country)}
        valueColor="primary"
      />
      {quote.trial && (
        <Notice
          tone="success"
          icon={GiftIcon}
          text={`${trialText}, then ${formatCompactMoney(quote.basePrice, quote.currency, country)} a post.`}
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

export function OrderTerms({ quote, company: { timeZone } }: QuoteProps) {
  return (
    <Column gap="sm">
      <OrderTerm
        icon={CalendarBlankIcon}
        text={`Runs its full ${LIVE_WINDOW_DAYS} days, until ${formatDateTime(quote.expiresAt, timeZone)}.`}
      />
      <OrderTerm icon={CreditCardIcon} text="Nothing renews." />
      <OrderTerm icon={LockSimpleIcon} text="Everything locks except the title and description." />
      {quote.premiumAmount > 0 && (
        <OrderTerm
          icon={ShieldCheckIcon}
          text={`Premium boards not live in ${PREMIUM_DEADLINE_HOURS} hours are refunded.`}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  divider: { marginVertical: spacing.xs },
});
