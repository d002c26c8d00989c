// The latest Posting of a job, as the app follows it after Confirm.

import type { Posting } from '@hirebell/contracts/billing';

import type { Context } from '../../platform/context';
import { createNotFoundError, HttpError } from '../../platform/http/http-error';
import type { MemberActor } from '../../platform/sessions/sessions';
import { findLatestPosting, mapPosting, updatePendingPosting, type PostingRow } from './posting-rows';
import { advancePosting } from './settlement';

async function getLatestPosting(context: Context, { companyId }: MemberActor, jobId: string): Promise<PostingRow> {
  const posting = await findLatestPosting(context, companyId, jobId);
  if (!posting) throw createNotFoundError('Posting of job', jobId);
  return posting;
}

export async function getJobPayment(context: Context, member: MemberActor, jobId: string): Promise<Posting> {
  return mapPosting(context, await getLatestPosting(context, member, jobId), member);
}

/** Asks the processor how a challenge ended. The link that returns from the bank's page is never evidence. */
export async function refreshJobPayment(context: Context, owner: MemberActor, jobId: string): Promise<Posting> {
  const posting = await getLatestPosting(context, owner, jobId);
  if (posting.status === 'pending' && posting.challengeUrl) await advancePosting(context, posting);
  return getJobPayment(context, owner, jobId);
}

/** The Posting stays pending until the processor confirms the cancellation, and succeeds if the bank approved first. */
export async function cancelJobPayment(context: Context, owner: MemberActor, jobId: string): Promise<Posting> {
  const posting = await getLatestPosting(context, owner, jobId);
  if (posting.status === 'pending' && !posting.challengeUrl)
    throw new HttpError(409, 'payment_pending', `postingId ${posting.id} has no challenge to cancel`);
  await updatePendingPosting(context, posting.id).set({ cancelRequestedAt: context.clock.now() }).execute();
  return refreshJobPayment(context, owner, jobId);
}
