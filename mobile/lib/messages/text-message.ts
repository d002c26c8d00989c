import { getCatalog } from '@hirebell/contracts/i18n/catalog';
import type { Language } from '@hirebell/contracts/i18n/language';

import type { TemplateNames } from './reply-templates';

/** A text comes from the sender's own number, so it says who is writing. */
export function composeTextMessage(
  { greetingName, senderName, companyName, jobTitle }: TemplateNames,
  language: Language,
  bookingUrl?: string | null,
): string {
  const { replies, interviews } = getCatalog(language);
  const request = bookingUrl ? interviews.formatTextInvitation(bookingUrl) : replies.textQuestion;
  return `${replies.formatText(greetingName, senderName, jobTitle, companyName)} ${request}`;
}
