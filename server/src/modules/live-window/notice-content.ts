import { formatDateTime } from '@hirebell/contracts/dates';
import { formatMoney } from '@hirebell/contracts/money';
import { isUnderperforming, type JobResults } from '@hirebell/contracts/results';
import type { RepostSchedule } from '@hirebell/contracts/scheduled-reposts';
import { formatCount, formatInteger } from '@hirebell/contracts/text';

import type { ServerSettings } from '../../platform/context';
import { getAppUrl } from '../../platform/http/app-url';
import type { NoticeMail, notifyOwner } from '../notifications';

export type OwnerNotice = Parameters<typeof notifyOwner>[2];

export interface HiringRound {
  jobId: string;
  /** See getJobLabel(). */
  title: string;
  expiresAt: Date;
  timeZone: string;
  country: string;
  results: JobResults;
}

function listAdvice({ results }: HiringRound): string[] {
  if (!isUnderperforming(results)) return [];
  return [
    'Few people have applied, so it’s worth changing the ad before another round. Reply to this email, and we’ll look it over with you for free.',
  ];
}

export function listResultRows({ results, country }: HiringRound) {
  const { applicantCount, pageViewCount, hiredCount, costPerApplicant, currency, sources } = results;
  const rows = [
    { label: 'Applicants', value: formatInteger(applicantCount) },
    { label: 'Views on Hirebell', value: formatInteger(pageViewCount) },
  ];
  if (hiredCount > 0) rows.push({ label: 'Hired', value: formatInteger(hiredCount) });
  const [firstSource, secondSource] = sources;
  if (firstSource && firstSource.applicantCount > (secondSource?.applicantCount ?? 0))
    rows.push({ label: 'Top source', value: firstSource.name });
  if (costPerApplicant)
    rows.push({ label: 'Cost per applicant', value: formatMoney(costPerApplicant, currency, country) });
  return rows;
}

function describeNextRound({ scheduledRepost, quote }: RepostSchedule, country: string): string {
  const price = formatMoney(quote.total, quote.currency, country);
  if (!scheduledRepost) return `Still hiring? We can repost it when it ends, for ${price}.`;
  return scheduledRepost.expectedTotal === quote.total
    ? `We’ll repost it then for ${price}, as you asked. You can cancel until it ends.`
    : `A repost now costs ${price}, so we won’t repost it unless you confirm again.`;
}

export function createReminderNotice(
  settings: ServerSettings,
  round: HiringRound,
  daysLeft: number,
  schedule: RepostSchedule,
): OwnerNotice {
  const { jobId, title, expiresAt, timeZone, results } = round;
  const subject = `${formatCount(daysLeft, 'day')} left for ${title}`;
  const endTime = formatDateTime(expiresAt, timeZone);
  const nextRoundText = describeNextRound(schedule, round.country);
  const repostLabel = schedule.scheduledRepost ? 'Review the repost' : 'Repost when it ends';
  return {
    push: {
      type: 'expiry_reminder',
      jobId,
      title: subject,
      body: `Your ad expires ${endTime}. ${formatCount(results.applicantCount, 'applicant')} so far. ${nextRoundText}`,
    },
    mail: {
      subject,
      heading: subject,
      paragraphs: [
        `Your ad expires ${endTime}, and then comes down from Hirebell and every board.`,
        nextRoundText,
        ...listAdvice(round),
        'Here’s what it has brought so far.',
      ],
      amountRows: listResultRows(round),
      action: { label: repostLabel, url: getAppUrl(settings, `/jobs/${jobId}?sheet=repost`) },
      footnote: 'You only pay for a round that you confirm, and you always keep your applicants.',
    },
  };
}

export function createExpiredNotice(settings: ServerSettings, round: HiringRound, isFilled: boolean): OwnerNotice {
  const { jobId, title, expiresAt, timeZone, results } = round;
  const subject = `Your ${title} ad has expired`;
  const endText = `It ended ${formatDateTime(expiresAt, timeZone)}. Your applicants, notes and messages stay in Hirebell.`;
  const url = getAppUrl(settings, `/jobs/${jobId}`);
  const createNotice = (
    nextStep: string,
    mail: Pick<NoticeMail, 'paragraphs' | 'action' | 'footnote'>,
  ): OwnerNotice => ({
    push: {
      type: 'job_expired',
      jobId,
      title: subject,
      body: `It brought ${formatCount(results.applicantCount, 'applicant')}. ${nextStep}`,
    },
    mail: { ...mail, subject, heading: subject, amountRows: listResultRows(round) },
  });

  if (isFilled)
    return createNotice('You’ve filled every opening.', { paragraphs: [endText], action: { label: 'View job', url } });
  return createNotice(
    `Still hiring? ${isUnderperforming(results) ? 'Improve the ad, then repost it' : 'Repost it in three taps'}.`,
    {
      paragraphs: [
        endText,
        'Still hiring? Repost it, and your old links and flyers will lead to the new ad.',
        ...listAdvice(round),
      ],
      action: { label: 'Repost this job', url },
      footnote: 'Nothing renews by itself. You’ll see the price before you confirm a repost.',
    },
  );
}
