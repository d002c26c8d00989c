import type { NoticeMail } from '../notifications';
import type { PageContext } from './page-context';
import type { PublicJob } from './public-jobs';

/** Anyone can type any address into the form, so the mail repeats none of the typed text. */
export function createConfirmationMail(
  { language, texts: { mail } }: PageContext,
  job: PublicJob,
  email: string,
): NoticeMail {
  return {
    to: email,
    language,
    subject: mail.confirmation.formatSubject(job.title, job.companyName),
    heading: mail.confirmation.heading,
    paragraphs: [mail.confirmation.formatText(job.companyName)],
    rows: [
      { label: mail.job, value: job.title },
      { label: mail.location, value: job.location },
    ],
    footnote: mail.confirmation.footnote,
  };
}
