import { AppChip } from '@/components/ui/app-chip';
import { ScrollingRow } from '@/components/ui/scrolling-row';
import { listReplyTemplates, type TemplateNames } from '@/lib/messages/reply-templates';

interface ReplyChipsProps {
  names: TemplateNames;
  text: string;
  onSelect(body: string): void;
}

/** Hidden once `text` holds the user's own words, which a chip would replace. Spans its parent's gutters. */
export function ReplyChips({ names, text, onSelect }: ReplyChipsProps) {
  const templates = listReplyTemplates(names);
  if (text.trim() !== '' && !templates.some(({ body }) => body === text)) return null;
  return (
    <ScrollingRow>
      {templates.map(({ label, body }) => (
        <AppChip
          key={label}
          label={label}
          selected={body === text}
          onPress={() => onSelect(body === text ? '' : body)}
        />
      ))}
    </ScrollingRow>
  );
}
