// At expiry: create the draft, check it out, and report the outcome. Each step commits by itself and is safe to repeat,
// and the stored postingId makes every checkout a replay of the first, so no crash or rerun charges twice.

import type { RepostSkipReason } from '@hirebell/contracts/scheduled-reposts';
import { z } from 'zod';

import type { Context } from '../../platform/context';
import { runTransaction } from '../../platform/database/transaction';
import { HttpError } from '../../platform/http/http-error';
import { defineTask, enqueueTasks } from '../../platform/tasks/task';
import { confirmCheckout, findPostingRow } from '../billing';
import { lockCompanyRow } from '../companies';
import { getJobRow, lockJobRow } from '../jobs';
import { notifyOwner } from '../notifications';
import { getHiringRound } from './expiry-notices';
import { findReplacement, repostJob } from './repost';
import { createRepostedNotice, createRepostSkippedNotice } from './scheduled-repost-notices';
import { findScheduledRepost, finishScheduledRepost, getRepostSchedule } from './scheduled-reposts';

const payloadSchema = z.object({ companyId: z.string(), jobId: z.string() });
type Payload = z.output<typeof payloadSchema>;

const SKIP_REASONS_BY_ERROR_CODE: Partial<Record<string, RepostSkipReason>> = {
  price_changed: 'price_changed',
  card_required: 'card_required',
  owner_required: 'owner_changed',
  version_conflict: 'already_reposted',
  payment_pending: 'already_reposted',
  round_pending: 'already_reposted',
  job_not_draft: 'already_reposted',
};

/** Records the draft to check out, or returns why there is none. */
async function prepareDraft(transaction: Context, { companyId, jobId }: Payload): Promise<RepostSkipReason | null> {
  await lockCompanyRow(transaction, companyId);
  await lockJobRow(transaction, companyId, jobId);
  const row = await findScheduledRepost(transaction, jobId);
  if (!row || row.finishedAt) return null;

  if ((await getRepostSchedule(transaction, companyId, jobId)).isFilled) return 'openings_filled';
  const replacement = await findReplacement(transaction, companyId, jobId);
  if (replacement && replacement.status !== 'draft') return 'already_reposted';
  // After the checks above, because a retry can run hours after the attempt that recorded the draft.
  if (row.draftId) return null;
  const draft = await getJobRow(transaction, companyId, await repostJob(transaction, companyId, jobId));
  // The owner confirmed this ad's next round, and not a teammate's changes to it or a later round.
  if (draft.version !== draft.copiedVersion || draft.repostOfJobId !== jobId) return 'already_reposted';

  await transaction.database
    .updateTable('scheduled_reposts')
    .set({ draftId: draft.id, draftVersion: draft.version })
    .where('jobId', '=', jobId)
    .execute();
  return null;
}

/** Without `challengeReturn`, a bank challenge counts as a decline. */
async function checkOutDraft(context: Context, { companyId, jobId }: Payload): Promise<void> {
  const row = await findScheduledRepost(context, jobId);
  if (!row?.draftId || !row.draftVersion || row.finishedAt) return;
  const { userId, postingId, expectedTotal, currency, draftId, draftVersion } = row;
  const request = { postingId, expectedTotal, expectedCurrency: currency, expectedVersion: draftVersion };
  await confirmCheckout(context, { companyId, userId }, draftId, request);
}

/** Returns the reason for a refusal. */
async function attemptRepost(context: Context, payload: Payload): Promise<RepostSkipReason | null> {
  try {
    const skipReason = await runTransaction(context, (transaction) => prepareDraft(transaction, payload));
    if (!skipReason) await checkOutDraft(context, payload);
    return skipReason;
  } catch (error) {
    if (!(error instanceof HttpError) || error.statusCode >= 500) throw error;
    return SKIP_REASONS_BY_ERROR_CODE[error.code] ?? 'refused';
  }
}

/** A Posting from any attempt overrides `refusal`. The billing module reports one that is failed or pending. */
function reportOutcome(context: Context, { companyId, jobId }: Payload, refusal: RepostSkipReason | null) {
  return runTransaction(context, async (transaction) => {
    const { settings } = transaction;
    const row = await findScheduledRepost(transaction, jobId);
    if (!row) return;
    const posting = await findPostingRow(transaction, row.postingId);
    const skipReason = posting ? null : (refusal ?? 'refused');
    if (!(await finishScheduledRepost(transaction, jobId, skipReason))) return;

    const round = await getHiringRound(transaction, await getJobRow(transaction, companyId, jobId));
    if (skipReason)
      await notifyOwner(transaction, companyId, createRepostSkippedNotice(settings, round, skipReason, row.draftId));
    if (posting?.status === 'succeeded')
      await notifyOwner(transaction, companyId, createRepostedNotice(round, posting));
  });
}

export const runScheduledRepostTask = defineTask({
  type: 'live_window.run_scheduled_repost',
  queue: 'payments',
  payloadSchema,
  maxAttempts: 20,
  getUniqueKey: ({ jobId }) => jobId,
  run: async (context, payload) => reportOutcome(context, payload, await attemptRepost(context, payload)),
  handleExhaustion: (context, payload) => reportOutcome(context, payload, 'refused'),
});

/** Starts the scheduled reposts of jobs that have just expired. Each one's outcome replaces the job's expiry notice. */
export async function enqueueScheduledReposts(transaction: Context, expiredJobIds: string[]): Promise<void> {
  if (expiredJobIds.length === 0) return;
  const { database } = transaction;
  const payloads = await database
    .selectFrom('scheduled_reposts')
    .innerJoin('jobs', 'jobs.id', 'jobId')
    .select(['companyId', 'jobId'])
    .where('jobId', 'in', expiredJobIds)
    .where('finishedAt', 'is', null)
    .execute();
  if (payloads.length === 0) return;

  const notices = payloads.map(({ jobId }) => ({ jobId, daysBefore: 0 }));
  await database.insertInto('expiry_notices').ignore().values(notices).execute();
  await enqueueTasks(transaction, runScheduledRepostTask, payloads);
}
