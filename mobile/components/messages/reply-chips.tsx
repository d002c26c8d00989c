import { DEFAULT_LANGUAGE, type Language } from '@hirebell/contracts/i18n/language';

import { AppChip } from '@/components/ui/app-chip';
import { GlobeIcon, XIcon } from '@/components/ui/icons';
import { ScrollingRow } from '@/components/ui/scrolling-row';
import type { TemplateNames } from '@/lib/messages/reply-templates';

import type { MessageDraft } from './use-message-draft';
import { useReplyTemplates } from './use-reply-templates';

interface ReplyChipsProps {
  names: TemplateNames;
  draft: MessageDraft;
  language?: Language;
}

/** Hidden once `text` holds the user's own words, which a chip would replace. Spans its parent's gutters. */
export function ReplyChips({ names, draft, language = DEFAULT_LANGUAGE }: ReplyChipsProps) {
  const { text, isRewordedDecline, replaceText } = draft;
  const { templates, isSpanish, toggleSpanish } = useReplyTemplates(names, draft, language);
  if (isRewordedDecline) {
    return (
      <ScrollingRow>
        <AppChip
          selected
          role="checkbox"
          label="This is a decline"
          trailingIcon={XIcon}
          onPress={() => replaceText(text)}
        />
      </ScrollingRow>
    );
  }
  if (text.trim() !== '' && !templates.some(({ body }) => body === text)) return null;
  const spanishChip = (
    <AppChip role="checkbox" icon={GlobeIcon} label="In Spanish" selected={isSpanish} onPress={toggleSpanish} />
  );
  return (
    <ScrollingRow>
      {language === 'es' && spanishChip}
      {templates.map(({ label, body }) => (
        <AppChip
          key={label}
          label={label}
          selected={body === text}
          onPress={() => replaceText(body === text ? '' : body)}
        />
      ))}
      {language !== 'es' && spanishChip}
    </ScrollingRow>
  );
}
