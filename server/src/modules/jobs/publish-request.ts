import { publishableJobSchema } from '@hirebell/contracts/jobs';
import { millisecondsInHour } from 'date-fns/constants';

import type { Context } from '../../platform/context';
import { runTransaction } from '../../platform/database/transaction';
import { getAppUrl } from '../../platform/http/app-url';
import { parseInput } from '../../platform/http/http-error';
import { consumeRateLimit, type RateLimit } from '../../platform/http/rate-limit';
import type { MemberActor } from '../../platform/sessions/sessions';
import { getUserContact } from '../../platform/sessions/user-rows';
import { notifyOwner } from '../notifications';
import { assertDraftStatus } from './job-mutations';
import { lockJobRow, parseJobFields } from './job-rows';

const NOTIFICATION_LIMIT: RateLimit = {
  name: 'publish_requests_per_job_and_user',
  maxCount: 1,
  windowMs: millisecondsInHour,
};

/** Marks a complete draft and asks the owner to publish it. A repeat within the limit's window succeeds and sends nothing. */
export function requestPublication(context: Context, { companyId, userId }: MemberActor, jobId: string): Promise<void> {
  return runTransaction(context, async (transaction) => {
    const job = await lockJobRow(transaction, companyId, jobId);
    assertDraftStatus(job);
    parseInput(publishableJobSchema, parseJobFields(job));
    const now = transaction.clock.now();
    // `updatedAt` moves the draft to the top of its list.
    await transaction.database
      .updateTable('jobs')
      .set({ publishRequestedAt: now, updatedAt: now })
      .where('id', '=', jobId)
      .execute();
    if (!(await consumeRateLimit(transaction, NOTIFICATION_LIMIT, `${jobId} ${userId}`))) return;

    const { name } = await getUserContact(transaction, userId);
    const summary = `${name} asked you to publish “${job.title}”`;
    await notifyOwner(transaction, companyId, {
      push: { type: 'publish_request', jobId, title: 'A job ad is ready', body: `${summary}.` },
      mail: {
        subject: summary,
        heading: 'A job ad is ready',
        paragraphs: [`${summary}.`, 'Nothing goes live and nothing is charged until you confirm it at checkout.'],
        action: { label: 'Review the ad', url: getAppUrl(context.settings, `/jobs/${jobId}/edit`) },
      },
    });
  });
}
