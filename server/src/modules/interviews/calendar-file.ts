import { removeContactDetails } from '@hirebell/contracts/contact-details';
import { getCatalog } from '@hirebell/contracts/i18n/catalog';
import { addMinutes } from 'date-fns/addMinutes';
import createCalendar, { ICalAttendeeStatus, ICalCalendarMethod, ICalEventStatus } from 'ical-generator';

import type { Context } from '../../platform/context';
import { getNoticeAddress } from '../notifications';
import { findBookedEvent, type InterviewEvent } from './interview-event';
import type { ApplicantKey } from './interview-rows';

const FILE_NAME = 'interview.ics';

export type Audience = 'candidate' | 'team';

interface Addresses {
  /** Receives the reply that a calendar sends when the attendee accepts or declines. */
  organizerEmail?: string;
  attendeeEmail: string;
}

export function formatEventTitle(event: InterviewEvent, audience: Audience): string {
  return audience === 'candidate'
    ? getCatalog(event.language).interviews.formatEventTitle(event.jobTitle, event.companyName)
    : `Interview with ${event.applicantName} for ${event.jobTitle}`;
}

/**
 * A calendar replaces an event that has the same UID and a lower SEQUENCE (RFC 5546). Times are in UTC, which needs
 * no time zone rules. The candidate's link is left out, because calendars are often shared.
 */
function renderCalendar(
  { settings, clock }: Context,
  event: InterviewEvent,
  audience: Audience,
  method: ICalCalendarMethod,
  addresses?: Addresses,
): string {
  const calendar = createCalendar({ method, prodId: { company: 'Hirebell', product: 'Interviews' } });
  calendar.createEvent({
    id: `${event.interviewId}@${settings.mailDomain}`,
    sequence: event.sequence,
    stamp: clock.now(),
    start: event.startTime,
    end: addMinutes(event.startTime, event.durationMinutes),
    summary: removeContactDetails(formatEventTitle(event, audience)),
    location: event.location || null,
    status: method === ICalCalendarMethod.CANCEL ? ICalEventStatus.CANCELLED : ICalEventStatus.CONFIRMED,
    organizer: { name: 'Hirebell', email: addresses?.organizerEmail ?? getNoticeAddress(settings) },
    attendees: addresses ? [{ email: addresses.attendeeEmail, status: ICalAttendeeStatus.ACCEPTED, rsvp: false }] : [],
  });
  return calendar.toString();
}

/** Returns nodemailer's `icalEvent`. */
export function createCalendarPart(
  context: Context,
  event: InterviewEvent,
  audience: Audience,
  { isCanceled, ...addresses }: Addresses & { isCanceled: boolean },
) {
  const method = isCanceled ? ICalCalendarMethod.CANCEL : ICalCalendarMethod.REQUEST;
  return { method, filename: FILE_NAME, content: renderCalendar(context, event, audience, method, addresses) };
}

/** Returns the argument of sendDownload(), or undefined without a booking. */
export async function findCalendarFile(context: Context, { companyId, applicantId }: ApplicantKey, audience: Audience) {
  const event = await findBookedEvent(context, applicantId);
  if (event?.companyId !== companyId) return undefined;
  const content = Buffer.from(renderCalendar(context, event, audience, ICalCalendarMethod.PUBLISH));
  return { fileName: FILE_NAME, mimeType: 'text/calendar; charset=utf-8', content };
}
