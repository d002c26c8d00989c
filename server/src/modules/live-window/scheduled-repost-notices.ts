import { LIVE_WINDOW_DAYS } from '@hirebell/contracts/live-window';
import { formatMoney } from '@hirebell/contracts/money';
import { formatRepostSkipReason, type RepostSkipReason } from '@hirebell/contracts/scheduled-reposts';

import type { ServerSettings } from '../../platform/context';
import { getAppUrl } from '../../platform/http/app-url';
import { listResultRows, type HiringRound, type OwnerNotice } from './notice-content';

/** The receipt is the email for this outcome. */
export function createRepostedNotice(
  round: HiringRound,
  { jobId, total, currency }: { jobId: string; total: number; currency: string },
): OwnerNotice {
  const title = `Your ${round.title} ad is live for another ${LIVE_WINDOW_DAYS} days`;
  const body = `We reposted it as you asked, for ${formatMoney(total, currency, round.country)}. Your links and flyers still work.`;
  return { push: { type: 'payment_succeeded', jobId, title, body } };
}

/** For a cancellation before the job expires. */
export function createRepostCancelledNotice(
  settings: ServerSettings,
  { jobId, title }: Pick<HiringRound, 'jobId' | 'title'>,
  reason: RepostSkipReason,
): Required<OwnerNotice> {
  const subject = `Your ${title} ad won’t be reposted`;
  const body = formatRepostSkipReason(reason);
  return {
    push: { type: 'repost_cancelled', jobId, title: subject, body },
    mail: {
      subject,
      heading: subject,
      paragraphs: [body],
      action: { label: 'View job', url: getAppUrl(settings, `/jobs/${jobId}`) },
    },
  };
}

export function createRepostSkippedNotice(
  settings: ServerSettings,
  round: HiringRound,
  reason: RepostSkipReason,
  draftId: string | null,
): OwnerNotice {
  const { jobId, title } = round;
  const subject = `Your ${title} ad has expired`;
  const body = formatRepostSkipReason(reason);
  const hasDraft = draftId !== null && reason !== 'already_reposted';
  return {
    push: { type: 'job_expired', jobId, title: subject, body },
    mail: {
      subject,
      heading: subject,
      paragraphs: [body, hasDraft ? 'The repost is saved as a draft.' : 'Your applicants stay in Hirebell.'],
      amountRows: listResultRows(round),
      action: hasDraft
        ? { label: 'Review the repost', url: getAppUrl(settings, `/jobs/${draftId}/checkout`) }
        : { label: 'View job', url: getAppUrl(settings, `/jobs/${jobId}`) },
    },
  };
}
