import { normalizeMultilineText } from './text';

export type DescriptionBlock =
  | { type: 'heading'; text: string }
  | { type: 'paragraph'; lines: string[] }
  /** `start` is the first number of a numbered list. */
  | { type: 'list'; items: string[]; start?: number };

// Text pasted from Word has its symbol fonts' bullets at U+F021 to U+F0FF, and "o" with a tab at the second level.
// Without a space after it, a dash or asterisk is still a bullet, except as in "-5°C" and "*Tips*".
const BULLET_PREFIX =
  /^(?:[•◦▪■●○‣▸►▶➢➤→⁃·∙・✓✔✅☑★◆❖➡👉🔹🔸\uf021-\uf0ff]\ufe0f?\s*|[-*–—]\s+|[-–—](?=[\p{L}$]|\d[^°]*$)|\*(?=\p{L}[^*]*$)|o\t\s*)/u;
const NUMBER_PREFIX = /^(\d{1,2})[.)](?:\s+|(?=\p{L}))/u;
const MARKDOWN_HEADING = /^(?:(?:#{1,6}\s+|#{2,6}(?=\p{L}))(.+)|\*\*([^*]+)\*\*(:?))$/u;
const MARKDOWN_BOLD = /(?<!\*)\*\*([^\s*][^*]*)\*\*(?!\*)/g;
const MAX_HEADING_LENGTH = 60;
const MAX_BARE_HEADING_WORD_COUNT = 5;

/** Boards and the public page would show the asterisks. */
function removeBoldMarkers(text: string): string {
  return text.replace(MARKDOWN_BOLD, '$1');
}

function isListItem(line: string): boolean {
  return BULLET_PREFIX.test(line) || NUMBER_PREFIX.test(line);
}

function parseHeading(line: string, introducesList: boolean): string | undefined {
  if (line.length > MAX_HEADING_LENGTH) return undefined;
  if (MARKDOWN_HEADING.test(line)) return line.replace(MARKDOWN_HEADING, '$1$2$3');
  const isBareHeading =
    introducesList && /[\p{L}?]$/u.test(line) && line.split(' ').length <= MAX_BARE_HEADING_WORD_COUNT;
  return line.endsWith(':') || isBareHeading ? line : undefined;
}

function appendListItem(blocks: DescriptionBlock[], line: string): void {
  const digits = NUMBER_PREFIX.exec(line)?.[1];
  const itemNumber = digits === undefined ? undefined : Number(digits);
  const text = line.replace(digits ? NUMBER_PREFIX : BULLET_PREFIX, '');
  if (text === '') return;
  const list = blocks.at(-1);
  // A number out of sequence starts another list, so every item keeps the number that was typed.
  if (list?.type === 'list' && itemNumber === (list.start === undefined ? undefined : list.start + list.items.length))
    list.items.push(text);
  else blocks.push({ type: 'list', items: [text], start: itemNumber });
}

/** Splits a plain-text description into the blocks that the preview, the public page and the feeds render. */
export function parseDescription(description: string): DescriptionBlock[] {
  const blocks: DescriptionBlock[] = [];
  const lines = normalizeMultilineText(description)
    .split('\n')
    .map((line) => line.replace(/^[\s\u200b]+/, '').trimEnd());

  for (const [index, line] of lines.entries()) {
    if (line === '') continue;
    const previousLine = lines[index - 1] ?? '';
    const nextLine = lines.slice(index + 1, index + 3).find(Boolean) ?? '';
    // A line in lower case directly after other text is the wrapped end of that text.
    const isContinuation = previousLine !== '' && /^\p{Ll}/u.test(line);
    const heading = parseHeading(line, isListItem(nextLine) && !isContinuation);
    const lastBlock = blocks.at(-1);
    const text = removeBoldMarkers(heading ?? line);
    if (isListItem(line)) appendListItem(blocks, removeBoldMarkers(line));
    else if (heading) blocks.push({ type: 'heading', text });
    else if (isContinuation && lastBlock?.type === 'list') lastBlock.items.push(`${lastBlock.items.pop()} ${text}`);
    else if (previousLine !== '' && lastBlock?.type === 'paragraph') lastBlock.lines.push(text);
    else blocks.push({ type: 'paragraph', lines: [text] });
  }
  return blocks;
}
