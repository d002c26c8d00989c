import { randomUUID } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { rm, stat, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { finished } from 'node:stream/promises';

import type { FastifyReply } from 'fastify';
import { sql } from 'kysely';

import type { FeedBoard } from '../../adapters/board-catalog';
import type { Context } from '../../platform/context';
import { runTransaction } from '../../platform/database/transaction';
import { signalChange } from '../changes';
import { selectBoardAds } from './board-ads';
import { mapFeedJob, renderFeedEnvelope } from './feed-formats';
import { renderJobElements } from './feed-xml';

export const FEED_BATCH_SIZE = 200;

type JobRevision = { jobId: string; revision: number };

/** Yields the feed in batches, and appends the pending distributions of each batch to `pendingBatches`. */
async function* generateFeed(context: Context, board: FeedBoard, pendingBatches: JobRevision[][]) {
  const { settings } = context;
  const now = context.clock.now();
  const envelope = renderFeedEnvelope(settings, board);
  yield envelope.start;

  // A job's expiresAt never changes, so concurrent writes cannot make this keyset skip or repeat one.
  let cursor: { expiresAt: Date; jobId: string } | undefined = { expiresAt: now, jobId: '' };
  while (cursor) {
    const { expiresAt, jobId }: NonNullable<typeof cursor> = cursor;
    const rows = await selectBoardAds(context, board.id, now)
      .where((eb) => eb('expiresAt', '>', expiresAt).or(eb('expiresAt', '=', expiresAt).and('jobs.id', '>', jobId)))
      .orderBy('expiresAt')
      .orderBy('jobs.id')
      .limit(FEED_BATCH_SIZE)
      .execute();
    const pendingRows = rows.filter((row) => row.status === 'pending');
    if (pendingRows.length > 0)
      pendingBatches.push(pendingRows.map((row) => ({ jobId: row.jobId, revision: row.revision })));
    yield renderJobElements(rows.map((row) => mapFeedJob(settings, board, row)));
    cursor = rows[FEED_BATCH_SIZE - 1];
  }
  yield envelope.end;
}

/** A job that was edited or ended during the fetch has a newer revision, and keeps its status. */
function recordFeedPickup(context: Context, boardId: string, revisions: JobRevision[]): Promise<void> {
  // The transaction provides the retry after a deadlock with the expiry job.
  return runTransaction(context, async ({ database, clock }) => {
    await database
      .updateTable('distributions')
      .set((eb) => ({
        status: sql`IF(${eb.or(revisions.map((revision) => eb.and(revision)))}, 'live', status)`,
        firstLiveAt: eb.fn.coalesce('firstLiveAt', eb.val(clock.now())),
      }))
      .where('boardId', '=', boardId)
      .where(
        'jobId',
        'in',
        revisions.map(({ jobId }) => jobId),
      )
      .where('status', '!=', 'removed')
      .execute();
  });
}

/**
 * Streams a board's feed. A board removes every job that a feed omits, so the feed is completed in a
 * temporary file first: a failure then answers 5xx instead of truncating a 200 response.
 */
export async function sendFeed(context: Context, board: FeedBoard, reply: FastifyReply): Promise<void> {
  const filePath = join(tmpdir(), `hirebell-feed-${randomUUID()}.xml`);
  const pendingBatches: JobRevision[][] = [];
  try {
    await writeFile(filePath, generateFeed(context, board, pendingBatches), { flag: 'wx', mode: 0o600 });
    const { size } = await stat(filePath);
    void reply
      .type('application/xml; charset=utf-8')
      .headers({ 'content-length': size, 'cache-control': 'no-store' })
      .send(createReadStream(filePath));
    const [transfer] = await Promise.allSettled([finished(reply.raw)]);
    if (transfer.status === 'rejected' || reply.statusCode !== 200) return;
  } finally {
    await rm(filePath, { force: true });
  }
  for (const revisions of pendingBatches) await recordFeedPickup(context, board.id, revisions);
  for (const { jobId } of pendingBatches.flat()) signalChange(context, { jobId });
}
