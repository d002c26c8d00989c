import type { SavedReply } from '@hirebell/contracts/saved-replies';

import { AppChip } from '@/components/ui/app-chip';
import { ScrollingRow } from '@/components/ui/scrolling-row';
import type { TemplateNames } from '@/lib/messages/reply-templates';

import type { MessageDraft } from './use-message-draft';
import { useFilledReplies } from './use-saved-replies';

export function SavedReplyChips({
  replies,
  draft: { text, replaceText },
}: {
  replies: SavedReply[];
  draft: MessageDraft;
}) {
  return replies.map(({ id, title, body, isDecline }) => (
    <AppChip
      key={id}
      label={title}
      selected={body === text}
      onPress={() => (body === text ? replaceText(null) : replaceText(body, { isDecline }))}
    />
  ));
}

interface SavedDeclineChipsProps {
  names: TemplateNames;
  draft: MessageDraft;
  defaultText: string;
}

/** Offers the company's own declines in place of the built-in `defaultText`, until the user edits the text. */
export function SavedDeclineChips({ names, draft, defaultText }: SavedDeclineChipsProps) {
  const declines = useFilledReplies(names).filter((reply) => reply.isDecline);
  const isUnedited = ['', defaultText, ...declines.map(({ body }) => body)].includes(draft.text);
  if (declines.length === 0 || !isUnedited) return null;
  return (
    <ScrollingRow>
      <SavedReplyChips replies={declines} draft={draft} />
    </ScrollingRow>
  );
}
