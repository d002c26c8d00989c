// 50 code points take at most 200 bytes, which leaves room for a suffix within the usual limit of 255.
const MAX_STEM_LENGTH = 50;

/** Converts a title or a person's name to the start of a file name that is valid on every platform. */
export function createFileStem(text: string): string {
  const validText = text.replace(/[/\\:*?"<>|\p{Cc}]/gu, '_').replace(/^[.\s]+/, '');
  return Array.from(validText).slice(0, MAX_STEM_LENGTH).join('').trim() || 'Untitled';
}

/** `extension` includes its dot, or is empty. */
export function splitFileName(fileName: string): { stem: string; extension: string } {
  const extension = /\.\w{1,10}$/.exec(fileName)?.[0] ?? '';
  return { stem: fileName.slice(0, fileName.length - extension.length), extension };
}

export function getFlyerFileName(jobTitle: string): string {
  return `${createFileStem(jobTitle)} flyer.pdf`;
}

export function getApplicantExportFileName(jobTitle: string): string {
  return `${createFileStem(jobTitle)} applicants.csv`;
}
