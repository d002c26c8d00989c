import { isBuiltInSourceId, type BuiltInSourceId } from '@hirebell/contracts/sources';
import type { FastifyRequest } from 'fastify';
import { isbot } from 'isbot';

import type { Context } from '../../platform/context';
import { WriteBuffer } from '../../platform/database/write-buffer';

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

/** A page then waits for no commit, and a failed write loses views but no page. */
export function createPageViewBuffer({ database, logger }: Context) {
  return new WriteBuffer<{ jobId: string; sourceId: string }>('page views', logger, (views) =>
    database
      .insertInto('page_views')
      // IGNORE covers a job that was deleted after its view.
      .ignore()
      .values(
        views
          .map(({ jobId, sourceId }) => ({ jobId, sourceId, viewCount: 1 }))
          // Two instances then lock the jobs in the same order.
          .sort((first, second) => first.jobId.localeCompare(second.jobId)),
      )
      .onDuplicateKeyUpdate((eb) => ({ viewCount: eb('viewCount', '+', 1) }))
      .execute(),
  );
}
