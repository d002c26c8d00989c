import { formatJobPay } from '@hirebell/contracts/job-terms';
import { JOB_STATUS_LABELS } from '@hirebell/contracts/jobs';
import { getEffectiveStatus } from '@hirebell/contracts/live-window';
import { SUPPORT_TOPIC_LABELS, type SupportRequest } from '@hirebell/contracts/support';

import type { Context } from '../../platform/context';
import type { TableRow } from '../../platform/database/schema';
import { getUserContact } from '../../platform/sessions/user-rows';
import { getJobPageUrl, parseJobTerms } from '../ads';
import { enqueueNoticeMail } from '../notifications';

interface SupportMailSource {
  request: SupportRequest;
  userId: string;
  company: TableRow<'companies'>;
  job?: TableRow<'jobs'>;
}

function createRows(valuesByLabel: Record<string, string | null | undefined>) {
  return Object.entries(valuesByLabel).flatMap(([label, value]) => (value ? [{ label, value }] : []));
}

/** Queues the request for the support team, with the ad as it reads now, and a confirmation for the user. */
export async function enqueueSupportMails(
  context: Context,
  { request, userId, company, job }: SupportMailSource,
): Promise<void> {
  const { settings, clock } = context;
  const user = await getUserContact(context, userId);
  const topicLabel = request.topic && SUPPORT_TOPIC_LABELS[request.topic];

  await enqueueNoticeMail(context, {
    to: settings.supportEmail,
    replyTo: user.email,
    subject: `[${request.reference}] Listing help for ${company.name}`,
    heading: `${user.name} asked for help`,
    paragraphs: ['Reply to this email to answer them.'],
    quotes: [
      { title: 'Their request', text: request.body },
      ...(job ? [{ title: `Their ad: ${job.title}`, text: job.description }] : []),
    ],
    rows: createRows({
      Reference: request.reference,
      Topic: topicLabel,
      Email: user.email,
      Phone: user.phone,
      Company: company.name,
      'Company ID': company.id,
      'Job ID': job?.id,
      Status: job && JOB_STATUS_LABELS[getEffectiveStatus(job, clock.now())],
      Location: job?.location,
      Pay: job && formatJobPay({ ...job, ...parseJobTerms(job) }),
    }),
    action: job?.postedAt ? { label: 'View the ad', url: getJobPageUrl(settings, company.slug, job.id) } : undefined,
  });

  await enqueueNoticeMail(context, {
    to: user.email,
    subject: `[${request.reference}] We got your request`,
    heading: 'We got your request',
    paragraphs: ['Our support team will answer at this address. To add anything, reply to this email.'],
    rows: createRows({ Reference: request.reference, Topic: topicLabel, Job: request.jobTitle }),
  });
}
