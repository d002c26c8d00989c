import { millisecondsInDay } from 'date-fns/constants';

import type { Context } from '../../context';
import { consumeRateLimit } from '../../http/rate-limit';
import { getJobPageUrl } from '../../urls';
import { enqueueNoticeMail } from '../notifications/mail';
import type { PublicJob } from './public-jobs';

export const CONFIRMATION_LIMITS = {
  address: { name: 'careers.confirmations_per_address', maxCount: 150, windowMs: millisecondsInDay },
  recipient: { name: 'careers.confirmations_per_recipient', maxCount: 20, windowMs: millisecondsInDay },
  company: { name: 'careers.confirmations_per_company', maxCount: 1000, windowMs: millisecondsInDay },
};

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
  const isWithinLimits =
    (await consumeRateLimit(context, CONFIRMATION_LIMITS.address, ipAddress)) &&
    (await consumeRateLimit(context, CONFIRMATION_LIMITS.recipient, email)) &&
    (await consumeRateLimit(context, CONFIRMATION_LIMITS.company, job.companyId));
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
