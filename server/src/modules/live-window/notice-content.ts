import { formatDateTime } from '@hirebell/contracts/dates';
import { formatMoney } from '@hirebell/contracts/money';
import type { JobResults } from '@hirebell/contracts/results';
import type { RepostSchedule } from '@hirebell/contracts/scheduled-reposts';
import { formatCount, formatInteger } from '@hirebell/contracts/text';

import type { ServerSettings } from '../../platform/context';
import { getAppUrl } from '../../platform/http/app-url';
import { notifyOwner } from '../notifications';

export type OwnerNotice = Parameters<typeof notifyOwner>[2];

export interface HiringRound {
  jobId: string;
  title: string;
  expiresAt: Date;
  timeZone: string;
  country: string;
  results: JobResults;
}

export function listResultRows({ results, country }: HiringRound) {
  const { applicantCount, pageViewCount, hiredCount, costPerApplicant, currency, sources } = results;
  const rows = [
    { label: 'Applicants', value: formatInteger(applicantCount) },
    { label: 'Page views', value: formatInteger(pageViewCount) },
  ];
  if (hiredCount > 0) rows.push({ label: 'Hired', value: formatInteger(hiredCount) });
  const [firstSource, secondSource] = sources;
  if (firstSource && firstSource.applicantCount > (secondSource?.applicantCount ?? 0))
    rows.push({ label: 'Top source', value: firstSource.name });
  if (costPerApplicant)
    rows.push({ label: 'Cost per applicant', value: formatMoney(costPerApplicant, currency, country) });
  return rows;
}

function describeNextRound({ scheduledRepost, quote, isFilled }: RepostSchedule, country: string): string {
  const price = formatMoney(quote.total, quote.currency, country);
  if (isFilled) return `You’ve filled every opening${scheduledRepost ? ', so we won’t repost it' : ''}.`;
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
  const jobUrl = getAppUrl(settings, `/jobs/${jobId}`);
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
        'Here’s what it has brought so far.',
      ],
      amountRows: listResultRows(round),
      action: schedule.isFilled
        ? { label: 'View job', url: jobUrl }
        : { label: repostLabel, url: `${jobUrl}?sheet=repost` },
      footnote: 'You only pay for a round that you confirm, and you always keep your applicants.',
    },
  };
}

export function createExpiredNotice(settings: ServerSettings, round: HiringRound): OwnerNotice {
  const { jobId, title, expiresAt, timeZone, results } = round;
  const subject = `Your ${title} ad has expired`;
  return {
    push: {
      type: 'job_expired',
      jobId,
      title: subject,
      body: `It brought ${formatCount(results.applicantCount, 'applicant')}. Still hiring? Repost it in three taps.`,
    },
    mail: {
      subject,
      heading: subject,
      paragraphs: [
        `It ended ${formatDateTime(expiresAt, timeZone)}. Your applicants, notes and messages stay in Hirebell.`,
        'Still hiring? Repost the same ad, and your old links and flyers will lead to it.',
      ],
      amountRows: listResultRows(round),
      action: { label: 'Repost this job', url: getAppUrl(settings, `/jobs/${jobId}`) },
      footnote: 'Nothing renews by itself. You’ll see the price before you confirm a repost.',
    },
  };
}
