import { normalizeMultilineText } from './text';

export type DescriptionBlock =
  { type: 'heading'; text: string } | { type: 'paragraph'; lines: string[] } | { type: 'list'; items: string[] };

// Text pasted from Word has its symbol fonts' bullets at U+F021 to U+F0FF, and "o" with a tab at the second level.
const BULLET_PREFIX = /^(?:[•◦▪■●○‣▸►➢⁃·∙・\uf021-\uf0ff]\s*|[-*–—]\s+|o\t\s*)/;
const MAX_HEADING_LENGTH = 60;

/** Splits a plain-text description into the blocks that the preview, the public page and the feeds render. */
export function parseDescription(description: string): DescriptionBlock[] {
  const blocks: DescriptionBlock[] = [];
  let openBlock: DescriptionBlock | undefined;

  for (const rawLine of normalizeMultilineText(description).split('\n')) {
    const line = rawLine.replace(/^[\s\u200b]+/, '').trimEnd();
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
