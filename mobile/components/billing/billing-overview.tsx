import { TRIAL_DAYS, type BillingSummary } from '@hirebell/contracts/billing';
import { formatCardExpiry, formatCardLabel } from '@hirebell/contracts/cards';
import { router } from 'expo-router';

import { AppButton } from '@/components/ui/app-button';
import { AppIcon } from '@/components/ui/app-icon';
import { AppText } from '@/components/ui/app-text';
import { IconTile } from '@/components/ui/icon-tile';
import { CreditCardIcon, GiftIcon } from '@/components/ui/icons';
import { Column, Row } from '@/components/ui/layout';
import { ProgressTrack } from '@/components/ui/progress-track';
import { SurfaceCard } from '@/components/ui/surface-card';
import { useMembership } from '@/context/session-provider';
import { useServerTime } from '@/hooks/use-server-time';
import { createStylesHook } from '@/lib/theme/colors';
import { spacing } from '@/lib/theme/metrics';

import { BookkeepingGroup } from './bookkeeping-group';
import { CardExpiryNotice } from './card-expiry-notice';
import { SpendingSummary } from './spending-summary';
import { describeTrial } from './trial-status';

export function BillingOverview({ summary }: { summary: BillingSummary }) {
  const styles = useStyles();
  const { card } = summary;
  const trial = describeTrial(summary, useServerTime(), useMembership().company);

  return (
    <Column gap="md">
      {!trial && <SpendingSummary pricing={summary} />}
      <SurfaceCard style={styles.accentCard}>
        <Row align="flex-start">
          <Column fill gap="xs">
            <AppText variant="label" color="onPrimary">
              {card?.brand ?? 'Payment card'}
            </AppText>
            <AppText
              role="heading"
              aria-level={2}
              aria-label={card ? formatCardLabel(card) : undefined}
              variant="amount"
              color="onPrimary"
            >
              {card ? `•••• ${card.last4}` : 'No card yet'}
            </AppText>
            <AppText variant="metadata" color="onPrimary">
              {card
                ? `${card.expiryStatus === 'expired' ? 'Expired' : 'Valid through'} ${formatCardExpiry(card)}`
                : 'You need one to publish a job.'}
            </AppText>
          </Column>
          <AppIcon icon={CreditCardIcon} size={28} color="onPrimary" />
        </Row>
        <AppButton
          variant="inverse"
          label={card ? 'Replace card' : 'Add a card'}
          onPress={() => router.push('/billing/card')}
        />
      </SurfaceCard>
      {card && <CardExpiryNotice card={card} />}
      {trial && (
        <SurfaceCard style={styles.trialCard}>
          <Row gap="md" align="flex-start">
            <IconTile icon={GiftIcon} size={40} tone="success" />
            <Column fill gap="xs">
              <AppText variant="cardTitle">{trial.title}</AppText>
              <AppText color="onSurfaceVariant">{trial.text}</AppText>
            </Column>
          </Row>
          {trial.daysLeft ? <ProgressTrack color="success" fraction={trial.daysLeft / TRIAL_DAYS} /> : null}
        </SurfaceCard>
      )}
      <BookkeepingGroup />
    </Column>
  );
}

const useStyles = createStylesHook((colors) => ({
  accentCard: { gap: spacing.lg, padding: 20, backgroundColor: colors.primary },
  trialCard: { gap: spacing.md },
}));
