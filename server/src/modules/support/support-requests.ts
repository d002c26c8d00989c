import type { Page, PageQuery } from '@hirebell/contracts/common';
import type { NewSupportRequest, SupportRequest } from '@hirebell/contracts/support';
import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { z } from 'zod';

import type { Context } from '../../platform/context';
import type { TableRow } from '../../platform/database/schema';
import { runTransaction } from '../../platform/database/transaction';
import { createNotFoundError } from '../../platform/http/http-error';
import { createPage, decodeCursor } from '../../platform/http/pagination';
import { enforceRateLimit, type RateLimit } from '../../platform/http/rate-limit';
import type { MemberActor } from '../../platform/sessions/sessions';
import { lockCompanyRow } from '../companies';
import { getJobRow, isDeletedDraft } from '../jobs';
import { enqueueSupportMails } from './support-mail';

const REQUEST_LIMIT: RateLimit = { name: 'support_requests_per_user', maxCount: 20, windowMs: millisecondsInHour };
// The confirmation takes a job's title to an unverified address, and accounts are free to create.
const ADDRESS_LIMIT: RateLimit = { name: 'support_requests_per_address', maxCount: 100, windowMs: millisecondsInDay };
const sortKeySchema = z.tuple([z.int()]);

export function mapSupportRequest(row: TableRow<'support_requests'>): SupportRequest {
  return { ...row, reference: `HELP-${row.referenceNumber}`, createdAt: row.createdAt.toISOString() };
}

/** A request can wait in the app's queue until after a teammate has deleted its draft. */
async function findAttachedJob(context: Context, companyId: string, jobId: string) {
  return (await isDeletedDraft(context, companyId, jobId)) ? undefined : getJobRow(context, companyId, jobId);
}

/** Stores the request and queues its emails. Repeating an `id` returns the stored request and sends nothing. */
export function storeSupportRequest(
  context: Context,
  { userId, companyId }: MemberActor,
  { id, jobId, topic = null, body }: NewSupportRequest,
  ipAddress: string,
): Promise<SupportRequest> {
  return runTransaction(context, async (transaction) => {
    const { database, clock } = transaction;
    const company = await lockCompanyRow(transaction, companyId);
    const storedRow = await database.selectFrom('support_requests').selectAll().where('id', '=', id).executeTakeFirst();
    if (storedRow?.userId === userId && storedRow.companyId === companyId) return mapSupportRequest(storedRow);
    if (storedRow) throw createNotFoundError('SupportRequest', id);

    await enforceRateLimit(transaction, REQUEST_LIMIT, userId);
    await enforceRateLimit(transaction, ADDRESS_LIMIT, ipAddress);
    const job = jobId ? await findAttachedJob(transaction, companyId, jobId) : undefined;
    const row = {
      id,
      companyId,
      userId,
      jobId: job?.id ?? null,
      jobTitle: job?.title ?? null,
      topic,
      body,
      createdAt: clock.now(),
    };
    const { insertId } = await database.insertInto('support_requests').values(row).executeTakeFirstOrThrow();

    const request = mapSupportRequest({ ...row, referenceNumber: Number(insertId) });
    await enqueueSupportMails(transaction, { request, userId, company, job });
    return request;
  });
}

/** Lists the caller's own requests, newest first. */
export async function listSupportRequests(
  { database }: Context,
  { userId, companyId }: MemberActor,
  { cursor, limit }: PageQuery,
): Promise<Page<SupportRequest>> {
  let query = database
    .selectFrom('support_requests')
    .selectAll()
    .where('userId', '=', userId)
    .where('companyId', '=', companyId);
  if (cursor) query = query.where('referenceNumber', '<', decodeCursor(cursor, sortKeySchema)[0]);
  const rows = await query
    .orderBy('referenceNumber', 'desc')
    .limit(limit + 1)
    .execute();
  return createPage(rows, limit, (row) => [row.referenceNumber], mapSupportRequest);
}
