import { createFileStem, splitFileName } from '@hirebell/contracts/file-names';

/** Returns one path segment. `id` keeps equal names apart. */
export function createEntryName(name: string, id: string): string {
  return `${createFileStem(name)} (${id})`;
}

export function createDocumentName({ id, fileName }: { id: string; fileName: string }): string {
  const { stem, extension } = splitFileName(fileName);
  return createEntryName(stem, id.slice(-8)) + extension;
}
