import { isBuiltInSourceId, type BuiltInSourceId } from '@hirebell/contracts/sources';
import type { FastifyRequest } from 'fastify';
import { isbot } from 'isbot';

import type { Context } from '../../platform/context';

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

/** A failure loses the view, but not the page. */
export async function recordPageView({ database, logger }: Context, jobId: string, sourceId: string): Promise<void> {
  try {
    await database
      .insertInto('page_views')
      .values({ jobId, sourceId, viewCount: 1 })
      .onDuplicateKeyUpdate((eb) => ({ viewCount: eb('viewCount', '+', 1) }))
      .execute();
  } catch (error) {
    logger.warn({ err: error, jobId }, 'Writing a page view failed');
  }
}
