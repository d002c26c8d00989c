import { formatDateTime } from '@hirebell/contracts/dates';
import { formatMoney } from '@hirebell/contracts/money';
import type { JobResults } from '@hirebell/contracts/results';
import { formatCount, formatInteger } from '@hirebell/contracts/text';

import type { ServerSettings } from '../../platform/context';
import { getAppUrl } from '../../platform/http/app-url';
import { notifyOwner } from '../notifications';

type OwnerNotice = Parameters<typeof notifyOwner>[2];

interface HiringRound {
  jobId: string;
  title: string;
  expiresAt: Date;
  timeZone: string;
  results: JobResults;
}

function listResultRows({
  applicantCount,
  pageViewCount,
  hiredCount,
  costPerApplicant,
  currency,
  sources,
}: JobResults) {
  const rows = [
    { label: 'Applicants', value: formatInteger(applicantCount) },
    { label: 'Page views', value: formatInteger(pageViewCount) },
  ];
  if (hiredCount > 0) rows.push({ label: 'Hired', value: formatInteger(hiredCount) });
  const [firstSource, secondSource] = sources;
  if (firstSource && firstSource.applicantCount > (secondSource?.applicantCount ?? 0))
    rows.push({ label: 'Top source', value: firstSource.name });
  if (costPerApplicant) rows.push({ label: 'Cost per applicant', value: formatMoney(costPerApplicant, currency) });
  return rows;
}

export function createReminderNotice(
  settings: ServerSettings,
  { jobId, title, expiresAt, timeZone, results }: HiringRound,
  daysLeft: number,
): OwnerNotice {
  const subject = `${formatCount(daysLeft, 'day')} left for ${title}`;
  const endTime = formatDateTime(expiresAt, timeZone);
  return {
    push: {
      type: 'expiry_reminder',
      jobId,
      title: subject,
      body: `Your ad expires ${endTime}. ${formatCount(results.applicantCount, 'applicant')} so far.`,
    },
    mail: {
      subject,
      heading: subject,
      paragraphs: [
        `Your ad expires ${endTime}, and then comes down from Hirebell and every board. Here’s what it has brought so far.`,
      ],
      amountRows: listResultRows(results),
      action: { label: 'View job', url: getAppUrl(settings, `/jobs/${jobId}`) },
      footnote: 'Nothing renews by itself. You keep your applicants, and you can repost once the ad has ended.',
    },
  };
}

export function createExpiredNotice(
  settings: ServerSettings,
  { jobId, title, expiresAt, timeZone, results }: HiringRound,
): OwnerNotice {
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
      amountRows: listResultRows(results),
      action: { label: 'Repost this job', url: getAppUrl(settings, `/jobs/${jobId}`) },
      footnote: 'Nothing renews by itself. You’ll see the price before you confirm a repost.',
    },
  };
}
