import { millisecondsInDay } from 'date-fns/constants';

import type { Context } from '../../platform/context';
import { consumeRateLimit, type RateLimit } from '../../platform/http/rate-limit';
import { enqueueNoticeMail } from '../notifications';

// Accounts and companies are free to create and delete, and the address may be a stranger's.
const NOTICE_LIMIT: RateLimit = { name: 'deletion_notices_per_email', maxCount: 5, windowMs: millisecondsInDay };

/** Confirms a deletion to the user whose password authorized it. Over the limit, only the email is omitted. */
export async function enqueueDeletionNotice(
  transaction: Context,
  { to, subject, text }: { to: string; subject: string; text: string },
): Promise<void> {
  if (!(await consumeRateLimit(transaction, NOTICE_LIMIT, to))) return;
  await enqueueNoticeMail(transaction, {
    to,
    subject,
    heading: subject,
    paragraphs: [
      text,
      'If this wasn’t you, someone else knows your password. Change it wherever you use it, and reply to this email.',
    ],
  });
}
