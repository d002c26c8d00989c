import { containsDeclineSentence } from '@hirebell/contracts/declines';
import { DEFAULT_LANGUAGE, type Language } from '@hirebell/contracts/i18n/language';
import type { ReactNode } from 'react';

import { AppChip } from '@/components/ui/app-chip';
import { GlobeIcon, XIcon } from '@/components/ui/icons';
import { ScrollingRow } from '@/components/ui/scrolling-row';
import type { TemplateNames } from '@/lib/messages/reply-templates';

import { SavedReplyChips } from './saved-reply-chips';
import type { MessageDraft } from './use-message-draft';
import { useReplyTemplates } from './use-reply-templates';
import { useFilledReplies } from './use-saved-replies';

interface ReplyChipsProps {
  names: TemplateNames;
  draft: MessageDraft;
  language?: Language;
  /** False for a recipient to whom the server would send no decline. */
  canDecline?: boolean;
  /** Precedes the replies. */
  leadingChip?: ReactNode;
  /** Chips that follow the replies. */
  children?: ReactNode;
}

/** Hidden once `text` holds the user's own words, which a chip would replace. Spans its parent's gutters. */
export function ReplyChips({
  names,
  draft,
  language = DEFAULT_LANGUAGE,
  canDecline = true,
  leadingChip,
  children,
}: ReplyChipsProps) {
  const { text, isRewordedDecline, replaceText } = draft;
  const { templates, isSpanish, toggleSpanish } = useReplyTemplates(names, draft, language);
  const savedReplies = useFilledReplies(names);
  const isUnedited = [...savedReplies, ...templates].some(({ body }) => body === text);
  if (isRewordedDecline && !isUnedited) {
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
  if (text.trim() !== '' && !isUnedited) return null;
  const spanishChip = (
    <AppChip role="checkbox" icon={GlobeIcon} label="In Spanish" selected={isSpanish} onPress={toggleSpanish} />
  );
  return (
    <ScrollingRow>
      {language === 'es' && spanishChip}
      {leadingChip}
      <SavedReplyChips replies={savedReplies.filter(({ isDecline }) => canDecline || !isDecline)} draft={draft} />
      {templates
        .filter(({ body }) => canDecline || !containsDeclineSentence(body))
        .map(({ label, body }) => (
          <AppChip
            key={label}
            label={label}
            selected={body === text}
            onPress={() => replaceText(body === text ? '' : body)}
          />
        ))}
      {language !== 'es' && spanishChip}
      {children}
    </ScrollingRow>
  );
}
