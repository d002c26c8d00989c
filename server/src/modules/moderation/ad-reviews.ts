import { randomUUID } from 'node:crypto';

import { findScamPhrases } from '@hirebell/contracts/ad-check/scam-rules';
import type { ReviewRequest } from '@hirebell/contracts/moderation';
import { millisecondsInDay } from 'date-fns/constants';

import type { Context } from '../../platform/context';
import { parseJsonColumn, serializeJsonColumn } from '../../platform/database/columns';
import { runTransaction } from '../../platform/database/transaction';
import { getAppUrl } from '../../platform/http/app-url';
import { createNotFoundError, HttpError } from '../../platform/http/http-error';
import { enforceRateLimit, type RateLimit } from '../../platform/http/rate-limit';
import type { MemberActor } from '../../platform/sessions/sessions';
import { getUserContact } from '../../platform/sessions/user-rows';
import { lockCompanyRow } from '../companies';
import { getJobRow } from '../jobs';
import { enqueueNoticeMail } from '../notifications';
import { findAdReview, getAdText, hashAdText } from './ad-screening';
import { enqueueOwnerNotice } from './owner-notices';

const COMPANY_LIMIT: RateLimit = { name: 'ad_reviews_per_company', maxCount: 10, windowMs: millisecondsInDay };
const ADDRESS_LIMIT: RateLimit = { name: 'ad_reviews_per_address', maxCount: 30, windowMs: millisecondsInDay };

/** Stores the ad's text and emails it to support. Repeating the same text sends nothing. */
export function requestAdReview(
  context: Context,
  { companyId, userId, ipAddress }: MemberActor & { ipAddress: string },
  jobId: string,
  changes: ReviewRequest,
): Promise<void> {
  return runTransaction(context, async (transaction) => {
    const { database, settings, clock } = transaction;
    const company = await lockCompanyRow(transaction, companyId);
    const ad = getAdText(await getJobRow(transaction, companyId, jobId), changes);
    const phrases = findScamPhrases(ad);
    if (phrases.length === 0)
      throw new HttpError(409, 'review_not_needed', `The text of jobId ${jobId} is not refused`);
    if (await findAdReview(transaction, companyId, ad)) return;
    await enforceRateLimit(transaction, COMPANY_LIMIT, companyId);
    await enforceRateLimit(transaction, ADDRESS_LIMIT, ipAddress);

    const id = randomUUID();
    await database
      .insertInto('ad_reviews')
      .values({
        id,
        companyId,
        jobId,
        adText: serializeJsonColumn(ad),
        textHash: hashAdText(ad),
        createdAt: clock.now(),
      })
      .execute();
    await enqueueNoticeMail(transaction, {
      to: settings.supportEmail,
      replyTo: (await getUserContact(transaction, userId)).email,
      subject: `Review request from ${company.name}`,
      heading: `${company.name} asked for a review of a refused ad`,
      paragraphs: [
        `To allow this exact text, run the operator command approve-ad ${id}`,
        'To decline, reply to this email.',
      ],
      quotes: [
        { title: 'Refused phrases', text: phrases.map(({ phrase }) => phrase).join('\n') },
        { title: ad.title, text: ad.description },
        ...ad.screeningQuestions.map(({ prompt, options = [] }) => ({
          title: 'Screening question',
          text: [prompt, ...options].join('\n'),
        })),
      ],
      rows: [
        { label: 'Company ID', value: companyId },
        { label: 'Job ID', value: jobId },
      ],
    });
  });
}

/** Lets the company publish the reviewed text, also in a repost. Publishing stays the owner's decision. */
export async function approveAdText(transaction: Context, reviewId: string) {
  const { database, settings, clock } = transaction;
  const { companyId, jobId, adText, approvedAt } = await database
    .selectFrom('ad_reviews')
    .selectAll()
    .where('id', '=', reviewId)
    .forUpdate()
    .executeTakeFirstOrThrow(() => createNotFoundError('Review', reviewId));
  if (approvedAt) throw new HttpError(409, 'already_approved', `reviewId ${reviewId} is already approved`);
  await database.updateTable('ad_reviews').set({ approvedAt: clock.now() }).where('id', '=', reviewId).execute();

  const approvedText = parseJsonColumn(adText);
  const notifiedEmail = await enqueueOwnerNotice(transaction, companyId, {
    subject: `Support approved your ${approvedText.title} ad`,
    paragraphs: [
      'You can now publish or save it exactly as you sent it. If you change the text first, it needs a new review.',
    ],
    action: { label: 'Open the ad', url: getAppUrl(settings, `/jobs/${jobId}/edit`) },
  });
  return { companyId, jobId, approvedText, notifiedEmail };
}
