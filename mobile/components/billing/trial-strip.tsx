import { TRIAL_DAYS } from '@hirebell/contracts/billing';

import { AppIcon } from '@/components/ui/app-icon';
import { AppText } from '@/components/ui/app-text';
import { GiftIcon } from '@/components/ui/icons';
import { flexStyles, Row } from '@/components/ui/layout';
import { useMembership } from '@/context/session-provider';
import { usePastJobs } from '@/hooks/use-past-jobs';
import { useScreenQuery } from '@/hooks/use-screen-query';
import { useServerTime } from '@/hooks/use-server-time';
import { pricingQuery } from '@/lib/api/billing';
import { createStylesHook } from '@/lib/theme/colors';
import { radii, spacing } from '@/lib/theme/metrics';

import { describeTrial } from './trial-status';

/** Renders nothing once the trial has ended, so the gap below it is its own margin. */
export function TrialStrip() {
  const styles = useStyles();
  const { company } = useMembership();
  const now = useServerTime();
  const { data: pricing } = useScreenQuery(pricingQuery);
  const trial = pricing && describeTrial(pricing, now, company);
  // Offline, the cached pricing can be older than the first post.
  const hasPosted = usePastJobs().some(({ expiresAt }) => expiresAt !== null);
  if (!trial || (trial.daysLeft === null && hasPosted)) return null;

  return (
    <Row style={styles.strip}>
      <AppIcon icon={GiftIcon} color="onPrimaryContainer" />
      <AppText variant="label" color="onPrimaryContainer" style={flexStyles.fill}>
        {trial.daysLeft === null ? `Your first post starts a ${TRIAL_DAYS}-day free trial` : trial.title}
      </AppText>
    </Row>
  );
}

const useStyles = createStylesHook((colors) => ({
  strip: {
    marginBottom: spacing.md,
    padding: spacing.md,
    borderRadius: radii.button,
    backgroundColor: colors.primaryContainer,
  },
}));
