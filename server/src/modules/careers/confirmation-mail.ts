import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { LRUCache } from 'lru-cache';

import type { Context } from '../../context';
import { consumeRateLimit, type RateLimit } from '../../http/rate-limit';
import { getJobPageUrl } from '../../urls';
import { enqueueNoticeMail } from '../notifications/mail';
import type { PublicJob } from './public-jobs';

export const CONFIRMATION_LIMITS = {
  address: { name: 'careers.confirmations_per_address', maxCount: 150, windowMs: millisecondsInDay },
  recipient: { name: 'careers.confirmations_per_recipient', maxCount: 20, windowMs: millisecondsInDay },
  company: { name: 'careers.confirmations_per_company', maxCount: 1000, windowMs: millisecondsInDay },
};

// An exceeded limit is rechecked once a minute, so that a burst of applications does not queue on its counter's row.
const recheckTimesMs = new LRUCache<string, number>({ max: 1000 });

async function consumeMailLimits(context: Context, counters: [limit: RateLimit, subject: string][]): Promise<boolean> {
  const nowMs = context.clock.now().getTime();
  const keyedCounters = counters.map(([limit, subject]) => ({ limit, subject, key: `${limit.name}:${subject}` }));
  if (keyedCounters.some(({ key }) => nowMs < (recheckTimesMs.get(key) ?? 0))) return false;

  for (const { limit, subject, key } of keyedCounters) {
    if (await consumeRateLimit(context, limit, subject)) continue;
    recheckTimesMs.set(key, nowMs + millisecondsInMinute);
    return false;
  }
  return true;
}

/**
 * Anyone can type any address into the form, so the mail repeats none of the typed text, and past a limit the
 * application is accepted without it.
 */
export async function enqueueConfirmationMail(
  context: Context,
  job: PublicJob,
  email: string,
  ipAddress: string,
): Promise<void> {
  const isWithinLimits = await consumeMailLimits(context, [
    [CONFIRMATION_LIMITS.address, ipAddress],
    [CONFIRMATION_LIMITS.recipient, email],
    [CONFIRMATION_LIMITS.company, job.companyId],
  ]);
  if (!isWithinLimits) return;

  await enqueueNoticeMail(context, {
    to: email,
    subject: `Your application for ${job.title} at ${job.companyName}`,
    heading: 'Application received',
    paragraphs: [`${job.companyName} has your application. If the team would like to talk, they’ll email or call you.`],
    rows: [
      { label: 'Job', value: job.title },
      { label: 'Location', value: job.location },
    ],
    action: { label: 'View the job', url: getJobPageUrl(context.settings, job.companySlug, job.id) },
    footnote: 'If you didn’t apply, or want your details deleted, reply to this email to reach Hirebell support.',
  });
}
