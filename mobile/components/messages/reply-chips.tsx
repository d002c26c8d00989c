import { AppChip } from '@/components/ui/app-chip';
import { XIcon } from '@/components/ui/icons';
import { ScrollingRow } from '@/components/ui/scrolling-row';
import { listReplyTemplates, type TemplateNames } from '@/lib/messages/reply-templates';

import type { MessageDraft } from './use-message-draft';

interface ReplyChipsProps {
  names: TemplateNames;
  draft: MessageDraft;
}

/** Hidden once `text` holds the user's own words, which a chip would replace. Spans its parent's gutters. */
export function ReplyChips({ names, draft: { text, isRewordedDecline, replaceText } }: ReplyChipsProps) {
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
  const templates = listReplyTemplates(names);
  if (text.trim() !== '' && !templates.some(({ body }) => body === text)) return null;
  return (
    <ScrollingRow>
      {templates.map(({ label, body }) => (
        <AppChip
          key={label}
          label={label}
          selected={body === text}
          onPress={() => replaceText(body === text ? '' : body)}
        />
      ))}
    </ScrollingRow>
  );
}
