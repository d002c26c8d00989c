import { isBuiltInSourceId, type BuiltInSourceId } from '@hirebell/contracts/sources';
import type { FastifyRequest } from 'fastify';
import { isbot } from 'isbot';
import { sql } from 'kysely';

import type { Context } from '../../platform/context';

const FLUSH_DELAY_MS = 100;

/** Returns the source that a `?source=` value credits. An unknown value credits `defaultSourceId`. */
export function resolveSourceId(
  { boardCatalog }: Context,
  source = '',
  defaultSourceId: BuiltInSourceId = 'hirebell',
): string {
  const isPublicSource = boardCatalog.has(source) || (isBuiltInSourceId(source) && source !== 'walk-in');
  return isPublicSource ? source : defaultSourceId;
}

/** False for crawlers, link previews, scripts and a browser's prefetches. */
export function isVisitorRequest({ method, headers }: FastifyRequest): boolean {
  const userAgent = headers['user-agent'];
  return method === 'GET' && !headers['sec-purpose'] && Boolean(userAgent) && !isbot(userAgent);
}

/** Adds views to `page_views` in batches, so that a page never waits for a write. A failed batch is dropped. */
export class PageViewCounter {
  private pendingRows = new Map<string, [jobId: string, sourceId: string, viewCount: number]>();
  private flushTimer: NodeJS.Timeout | undefined;
  private lastFlush = Promise.resolve();

  constructor(private readonly context: Context) {}

  recordView(jobId: string, sourceId: string): void {
    const key = `${jobId} ${sourceId}`;
    this.pendingRows.set(key, [jobId, sourceId, (this.pendingRows.get(key)?.[2] ?? 0) + 1]);
    this.flushTimer ??= setTimeout(() => void this.flushViews(), FLUSH_DELAY_MS);
  }

  flushViews(): Promise<void> {
    this.lastFlush = this.lastFlush.then(() => this.writePendingRows());
    return this.lastFlush;
  }

  private async writePendingRows(): Promise<void> {
    clearTimeout(this.flushTimer);
    this.flushTimer = undefined;
    // Sorted, so that two instances lock rows in the same order.
    const rows = [...this.pendingRows.keys()].sort().map((key) => this.pendingRows.get(key));
    this.pendingRows = new Map();
    if (rows.length === 0) return;
    try {
      // IGNORE skips the views of a job that was deleted meanwhile.
      await sql`
        INSERT IGNORE INTO page_views (jobId, sourceId, viewCount) VALUES ${sql.val(rows)}
        ON DUPLICATE KEY UPDATE viewCount = viewCount + VALUES(viewCount)`.execute(this.context.database);
    } catch (error) {
      this.context.logger.warn({ err: error, rowCount: rows.length }, 'Writing page views failed');
    }
  }
}
