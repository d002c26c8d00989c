import type { Language } from '@hirebell/contracts/i18n/language';
import { useState } from 'react';

import { listReplyTemplates, type TemplateNames } from '@/lib/messages/reply-templates';

import type { MessageDraft } from './use-message-draft';

/** The built-in replies, in the recipient's language until the user switches. Switching also swaps a chosen reply. */
export function useReplyTemplates(
  names: TemplateNames,
  { text, replaceText }: MessageDraft,
  recipientLanguage: Language,
) {
  const [selectedLanguage, setSelectedLanguage] = useState<Language>();
  const language = selectedLanguage ?? recipientLanguage;
  const templates = listReplyTemplates(names, language);

  function toggleSpanish(): void {
    const nextLanguage = language === 'es' ? 'en' : 'es';
    setSelectedLanguage(nextLanguage);
    const translation = listReplyTemplates(names, nextLanguage)[templates.findIndex(({ body }) => body === text)];
    if (translation) replaceText(translation.body);
  }

  return { templates, isSpanish: language === 'es', toggleSpanish };
}
