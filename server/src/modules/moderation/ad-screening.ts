import { hash } from 'node:crypto';

import type { AdText, PhraseMatch } from '@hirebell/contracts/ad-check/phrase-matcher';
import { findScamPhrases } from '@hirebell/contracts/ad-check/scam-rules';
import type { ReviewRequest } from '@hirebell/contracts/moderation';
import { normalizeSearchText } from '@hirebell/contracts/text';

import type { Context, ServerEvents } from '../../platform/context';
import { parseJsonColumn } from '../../platform/database/columns';
import { HttpError } from '../../platform/http/http-error';
import { assertRepostable, createJobRemovedError, getJobRow, type JobRow } from '../jobs';

export function getAdText(
  job: JobRow,
  { title = job.title, description = job.description }: ReviewRequest = {},
): AdText {
  const screeningQuestions = parseJsonColumn(job.screeningQuestions).map(({ prompt, options }) => ({
    prompt,
    options,
  }));
  return { title, description, screeningQuestions };
}

export function hashAdText(ad: AdText): Buffer {
  return hash('sha256', JSON.stringify(ad), 'buffer');
}

export function findAdReview({ database }: Context, companyId: string, ad: AdText) {
  return database
    .selectFrom('ad_reviews')
    .select('approvedAt')
    .where('companyId', '=', companyId)
    .where('textHash', '=', hashAdText(ad))
    .executeTakeFirst();
}

/** Ignores case, accents, spacing and punctuation. */
function createComparisonKey(text: string): string {
  return normalizeSearchText(text).replace(/[^\p{L}\p{N}]/gu, '');
}

/** Catches the copies that the app makes, such as for another location, which have no link to their source. */
async function assertNotRemovedText({ database }: Context, companyId: string, ad: AdText): Promise<void> {
  const removedJobs = await database
    .selectFrom('jobs')
    .select(['id', 'description'])
    .where('companyId', '=', companyId)
    .where('removalReason', 'is not', null)
    .execute();
  const key = createComparisonKey(ad.description);
  const removedJob = removedJobs.find(({ description }) => createComparisonKey(description) === key);
  if (removedJob) throw createJobRemovedError(removedJob.id);
}

async function assertPhrasesApproved(context: Context, job: JobRow, ad: AdText, phrases: PhraseMatch[]): Promise<void> {
  if (phrases.length === 0 || (await findAdReview(context, job.companyId, ad))?.approvedAt) return;
  const ruleIds = [...new Set(phrases.map(({ ruleId }) => ruleId))];
  throw new HttpError(422, 'ad_needs_review', `The text of jobId ${job.id} matches ${ruleIds.join(', ')}`, {
    details: { phrases },
  });
}

/** Throws a 409 error for a copy of a removed job, or a 422 error for a scam phrase in unapproved text. */
export async function screenDraft(context: Context, draft: JobRow): Promise<void> {
  const { companyId } = draft;
  const previousJobId = draft.replacesJobId ?? draft.repostOfJobId;
  if (previousJobId) await assertRepostable(context, await getJobRow(context, companyId, previousJobId));
  const ad = getAdText(draft);
  await assertNotRemovedText(context, companyId, ad);
  await assertPhrasesApproved(context, draft, ad, findScamPhrases(ad));
}

/** Like screenDraft(), but only for what the edit adds. */
export async function screenAdEdit(
  context: Context,
  { job, changes }: ServerEvents['publishedAdChanging'],
): Promise<void> {
  const ad = getAdText(job, changes);
  if (ad.description !== job.description) await assertNotRemovedText(context, job.companyId, ad);
  const publishedKeys = new Set(findScamPhrases(getAdText(job)).map(({ phrase }) => createComparisonKey(phrase)));
  const addedPhrases = findScamPhrases(ad).filter(({ phrase }) => !publishedKeys.has(createComparisonKey(phrase)));
  await assertPhrasesApproved(context, job, ad, addedPhrases);
}
