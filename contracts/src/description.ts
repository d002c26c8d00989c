import { normalizeMultilineText } from './text';

export type DescriptionBlock =
  { type: 'heading'; text: string } | { type: 'paragraph'; lines: string[] } | { type: 'list'; items: string[] };

// U+F0B7 and U+F0A7 are the bullets that Word's symbol fonts leave in pasted text.
const BULLET_PREFIX = /^(?:[•◦▪■●‣·\uf0b7\uf0a7]\s*|[-*–—]\s+)/;
const MAX_HEADING_LENGTH = 60;

/** Splits a plain-text description into the blocks that the preview, the public page and the feeds render. */
export function parseDescription(description: string): DescriptionBlock[] {
  const blocks: DescriptionBlock[] = [];
  let openBlock: DescriptionBlock | undefined;

  for (const rawLine of normalizeMultilineText(description).split('\n')) {
    const line = rawLine.trim();
    const text = line.replace(BULLET_PREFIX, '');
    if (line === '') {
      openBlock = undefined;
    } else if (text === '') {
      continue;
    } else if (text !== line) {
      const lastBlock = blocks.at(-1);
      if (lastBlock?.type === 'list') lastBlock.items.push(text);
      else blocks.push((openBlock = { type: 'list', items: [text] }));
    } else if (text.endsWith(':') && text.length <= MAX_HEADING_LENGTH) {
      blocks.push((openBlock = { type: 'heading', text }));
    } else if (openBlock?.type === 'paragraph') {
      openBlock.lines.push(text);
    } else {
      blocks.push((openBlock = { type: 'paragraph', lines: [text] }));
    }
  }
  return blocks;
}
