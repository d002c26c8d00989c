import { getCatalog } from '@hirebell/contracts/i18n/catalog';
import type { Language } from '@hirebell/contracts/i18n/language';

import type { TemplateNames } from './reply-templates';

/** A text comes from the sender's own number, so it says who is writing. */
export function composeTextMessage(
  { greetingName, senderName, companyName, jobTitle }: TemplateNames,
  language: Language,
): string {
  const { replies } = getCatalog(language);
  return `${replies.formatText(greetingName, senderName, jobTitle, companyName)} ${replies.textQuestion}`;
}
