import type { Context, ServerSettings } from '../../platform/context';
import { runTransaction } from '../../platform/database/transaction';
import { publishEvent } from '../../platform/events';

declare module '../../platform/context' {
  interface ServerEvents {
    /** Anyone can mail the listener, so a handler must verify `bounceToken`. */
    noticeBounced: { bounceToken: string };
  }
}

const NOTICE_LOCAL_PART = 'notifications';
const BOUNCE_PREFIX = 'notice.';

/** `bounceToken` is lower case, and has at most 57 characters because RFC 5321 limits a local part to 64. */
export function getNoticeAddress({ mailDomain }: ServerSettings, bounceToken?: string): string {
  return `${bounceToken ? BOUNCE_PREFIX + bounceToken : NOTICE_LOCAL_PART}@${mailDomain}`;
}

/** Returns undefined unless `localPart` belongs to an address from getNoticeAddress(). */
export function parseNoticeLocalPart(localPart: string): { bounceToken?: string } | undefined {
  if (localPart === NOTICE_LOCAL_PART) return {};
  return localPart.startsWith(BOUNCE_PREFIX) ? { bounceToken: localPart.slice(BOUNCE_PREFIX.length) } : undefined;
}

export async function recordNoticeBounce(context: Context, reason: string, bounceToken?: string): Promise<void> {
  context.logger.warn({ reason }, 'Notice bounced');
  if (bounceToken)
    await runTransaction(context, (transaction) => publishEvent(transaction, 'noticeBounced', { bounceToken }));
}
