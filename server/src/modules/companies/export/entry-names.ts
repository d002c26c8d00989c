// 50 code points take at most 200 bytes, which leaves room for an id within the usual limit of 255.
const MAX_SEGMENT_LENGTH = 50;

/** Returns one path segment that is valid on Windows, macOS and Linux. `id` keeps equal names apart. */
export function createEntryName(name: string, id: string, extension = ''): string {
  const safeName = name.replace(/[/\\:*?"<>|\p{Cc}]/gu, '_').replace(/^[.\s]+/, '');
  return `${Array.from(safeName).slice(0, MAX_SEGMENT_LENGTH).join('').trim() || 'Untitled'} (${id})${extension}`;
}

export function createDocumentName({ id, fileName }: { id: string; fileName: string }): string {
  const extension = /\.\w{1,10}$/.exec(fileName)?.[0] ?? '';
  return createEntryName(fileName.slice(0, fileName.length - extension.length), id.slice(-8), extension);
}
