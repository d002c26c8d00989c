import { getCatalog } from '@hirebell/contracts/i18n/catalog';
import { DEFAULT_LANGUAGE } from '@hirebell/contracts/i18n/language';
import { z } from 'zod';

import type { Context } from '../../platform/context';
import { getAppUrl } from '../../platform/http/app-url';
import { defineTask } from '../../platform/tasks/task';
import { findApplicationUrl } from '../application-links';
import { MAX_MAIL_ATTEMPTS, sendNoticeMail, type NoticeMail } from '../notifications';
import { createCalendarPart, formatEventTitle } from './calendar-file';
import { findBookedEvent, formatEventTime, interviewEventSchema } from './interview-event';

const interviewMailSchema = z.object({
  audience: z.enum(['candidate', 'team']),
  type: z.enum(['booked', 'changed', 'canceled', 'reminder']),
  to: z.string(),
  /** The conversation's address, in a mail to the candidate. */
  replyTo: z.string().optional(),
  event: interviewEventSchema,
});
export type InterviewMail = z.output<typeof interviewMailSchema>;

function composeDetails({
  audience,
  type,
  to,
  event,
}: InterviewMail): Pick<NoticeMail, 'to' | 'paragraphs' | 'rows' | 'verbatimTexts'> {
  const language = audience === 'candidate' ? event.language : DEFAULT_LANGUAGE;
  const texts = getCatalog(language).interviews;
  return {
    to,
    paragraphs: [formatEventTitle(event, audience), ...(type === 'reminder' ? [] : [texts.calendarHint])],
    rows: [
      { label: texts.time, value: formatEventTime(event, language) },
      { label: texts.duration, value: texts.formatDuration(event.durationMinutes) },
      { label: texts.location, value: event.location },
    ],
    verbatimTexts: [event.location],
  };
}

async function composeCandidateMail(context: Context, mail: InterviewMail): Promise<NoticeMail> {
  const { type, to, replyTo, event } = mail;
  const { interviews: texts, mail: mailTexts } = getCatalog(event.language);
  const url = await findApplicationUrl(context, event.applicantId, to);
  return {
    ...composeDetails(mail),
    subject: `${texts.headings[type]} · ${event.companyName}`,
    heading: texts.headings[type],
    language: event.language,
    // A deleted applicant has neither a page nor a conversation.
    ...(url && {
      replyTo,
      action: { label: type === 'canceled' ? mailTexts.viewApplication : texts.changeOrCancel, url },
      footnote: texts.formatFootnote(event.companyName),
    }),
  };
}

function composeTeamMail({ settings }: Context, mail: InterviewMail): NoticeMail {
  const { type, event } = mail;
  return {
    ...composeDetails(mail),
    subject: `Interview ${type}: ${event.applicantName}`,
    heading: `Interview ${type}`,
    action: { label: 'View applicant', url: getAppUrl(settings, `/applicants/${event.applicantId}`) },
  };
}

/**
 * Before a mail is sent, its interview can pass or be deleted, its address can be corrected, and support can suspend
 * the company or remove the job.
 */
async function isObsolete(context: Context, { audience, type, to, event }: InterviewMail): Promise<boolean> {
  if (type === 'canceled') return false;
  const currentEvent = await findBookedEvent(context, event.applicantId);
  if (!currentEvent || event.startTime <= context.clock.now()) return true;
  const { applicantEmail, suspendedAt, removalReason } = currentEvent;
  return audience === 'candidate' && (applicantEmail !== to || suspendedAt !== null || removalReason !== null);
}

export const sendInterviewMailTask = defineTask({
  type: 'interviews.send_mail',
  queue: 'mail',
  payloadSchema: interviewMailSchema,
  maxAttempts: MAX_MAIL_ATTEMPTS,
  // A later mail replaces an unsent one, so that an earlier time never arrives last.
  getUniqueKey: ({ audience, event }) => `${audience}:${event.interviewId}`,
  async run(context, mail) {
    if (await isObsolete(context, mail)) return;
    const { audience, type, to, replyTo, event } = mail;
    const notice =
      audience === 'candidate' ? await composeCandidateMail(context, mail) : composeTeamMail(context, mail);
    await sendNoticeMail(context, notice, {
      // Constant across attempts, so that the recipient's server can discard a repeated delivery.
      messageId: `<${audience}.${type}.${event.sequence}.${event.interviewId}@${context.settings.mailDomain}>`,
      icalEvent: createCalendarPart(context, event, audience, {
        isCanceled: type === 'canceled',
        organizerEmail: replyTo,
        attendeeEmail: to,
      }),
    });
  },
});
