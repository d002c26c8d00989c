import { jobReport as reportTexts } from '@hirebell/contracts/i18n/en/job-report';
import type { JobReport } from '@hirebell/contracts/job-reports';
import { millisecondsInDay } from 'date-fns/constants';

import type { Context } from '../../platform/context';
import { runTransaction } from '../../platform/database/transaction';
import { consumeRateLimit, type RateLimit } from '../../platform/http/rate-limit';
import { getJobPageUrl } from '../ads';
import type { JobRow } from '../jobs';
import { enqueueNoticeMail } from '../notifications';

const ADDRESS_LIMIT: RateLimit = { name: 'job_reports_per_address', maxCount: 10, windowMs: millisecondsInDay };
const JOB_LIMIT: RateLimit = { name: 'job_reports_per_job', maxCount: 100, windowMs: millisecondsInDay };
const MAIL_LIMIT: RateLimit = { name: 'job_report_mails_per_job', maxCount: 5, windowMs: millisecondsInDay };

/** Returns false past a rate limit. The reporter gets no mail, because anyone can type any address. */
export function storeJobReport(
  context: Context,
  job: JobRow & { companyName: string; companySlug: string },
  { reason, details, email }: JobReport,
  ipAddress: string,
): Promise<boolean> {
  return runTransaction(context, async (transaction) => {
    const { database, settings, clock } = transaction;
    const isAllowed =
      (await consumeRateLimit(transaction, ADDRESS_LIMIT, ipAddress)) &&
      (await consumeRateLimit(transaction, JOB_LIMIT, job.id));
    if (!isAllowed) return false;

    await database
      .insertInto('job_reports')
      .values({ jobId: job.id, reason, details, reporterEmail: email || null, createdAt: clock.now() })
      .execute();
    if (!(await consumeRateLimit(transaction, MAIL_LIMIT, job.id))) return true;
    await enqueueNoticeMail(transaction, {
      to: settings.supportEmail,
      replyTo: email || undefined,
      subject: `Job reported: ${job.title} at ${job.companyName}`,
      heading: reportTexts.reasons[reason],
      paragraphs: [email ? 'Reply to this email to answer the reporter.' : 'The reporter left no address.'],
      quotes: [
        ...(details ? [{ title: 'The report', text: details }] : []),
        { title: `The ad: ${job.title}`, text: job.description },
      ],
      rows: [
        { label: 'Company ID', value: job.companyId },
        { label: 'Job ID', value: job.id },
      ],
      action: { label: 'View the ad', url: getJobPageUrl(settings, job.companySlug, job.id) },
    });
    return true;
  });
}
