import { containsDeclineSentence } from '@hirebell/contracts/declines';

import { useStoredText } from '@/hooks/use-stored-text';

/** Starts the field id of a stored value that the user did not type. */
export const DECLINE_FLAG_PREFIX = 'is-decline:';

/** A message's stored text. A decline stays one while it is reworded, until its text is emptied or replaced. */
export function useMessageDraft(fieldId: string, defaultText = '') {
  const [text, setText] = useStoredText(fieldId, defaultText);
  const [declineFlag, setDeclineFlag] = useStoredText(`${DECLINE_FLAG_PREFIX}${fieldId}`);
  const hasDeclineSentence = containsDeclineSentence(text);
  const isDecline = hasDeclineSentence || declineFlag === 'true';

  function editText(nextText: string): void {
    setText(nextText);
    if (isDecline) setDeclineFlag(nextText.trim() === '' ? null : 'true');
  }

  /** Null restores `defaultText`. */
  function replaceText(nextText: string | null, options: { isDecline?: boolean } = {}): void {
    setText(nextText);
    setDeclineFlag(options.isDecline ? 'true' : null);
  }

  return { text, isDecline, isRewordedDecline: isDecline && !hasDeclineSentence, editText, replaceText };
}

export type MessageDraft = ReturnType<typeof useMessageDraft>;
