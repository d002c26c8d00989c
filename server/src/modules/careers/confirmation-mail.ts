import type { Context } from '../../platform/context';
import { getJobPageUrl } from '../ads';
import type { NoticeMail } from '../notifications';
import type { PublicJob } from './public-jobs';

/** Anyone can type any address into the form, so the mail repeats none of the typed text. */
export function createConfirmationMail(context: Context, job: PublicJob, email: string): NoticeMail {
  return {
    to: email,
    subject: `Your application for ${job.title} at ${job.companyName}`,
    heading: 'Application received',
    paragraphs: [`${job.companyName} has your application. If the team would like to talk, they’ll email or call you.`],
    rows: [
      { label: 'Job', value: job.title },
      { label: 'Location', value: job.location },
    ],
    action: { label: 'View the job', url: getJobPageUrl(context.settings, job.companySlug, job.id) },
    footnote: 'If you didn’t apply, or want your details deleted, reply to this email to reach Hirebell support.',
  };
}
