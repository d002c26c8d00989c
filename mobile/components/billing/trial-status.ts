import { isTrialApplicable, TRIAL_DAYS, type Pricing } from '@hirebell/contracts/billing';
import { getDaysLeft } from '@hirebell/contracts/live-window';
import { formatCompactMoney } from '@hirebell/contracts/money';
import { formatCount } from '@hirebell/contracts/text';

import { formatDateTime } from '@/lib/time-text';

interface TrialStatus {
  title: string;
  text: string;
  /** Null before the trial starts. */
  daysLeft: number | null;
}

/** Returns null once the trial has ended. */
export function describeTrial(
  { trial, trialEndsAt, basePrice, currency }: Pricing,
  now: Date,
  { timeZone, country }: { timeZone: string; country: string },
): TrialStatus | null {
  const price = formatCompactMoney(basePrice, currency, country);
  if (!trialEndsAt) {
    return {
      title: 'Free trial not started',
      text: `Your first post starts ${TRIAL_DAYS} days of free standard posts. After that, it’s ${price} a post.`,
      daysLeft: null,
    };
  }
  if (!trial || !isTrialApplicable(new Date(trialEndsAt), now)) return null;
  // `now` can trail the server's clock by seconds, which would round up to an extra day.
  const daysLeft = Math.min(TRIAL_DAYS, getDaysLeft(new Date(trialEndsAt), now));
  return {
    title: `Free trial: ${formatCount(daysLeft, 'day')} left`,
    text: `Standard posts are free until ${formatDateTime(trialEndsAt, timeZone)}. After that, it’s ${price} a post.`,
    daysLeft,
  };
}
