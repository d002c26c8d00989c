import { fileTypeFromBuffer } from 'file-type';

const WORD_STREAM_NAME = Buffer.from('WordDocument', 'utf16le');
// PDF readers accept the header anywhere in this range, and some exporters write a byte order mark before it.
const PDF_HEADER_RANGE_BYTES = 1024;

/** Returns the type that the bytes have, whatever the file's name or declared type. */
export async function detectMimeType(content: Buffer): Promise<string> {
  // A damaged container makes the parser throw. The file is still stored, for download.
  const fileType = await fileTypeFromBuffer(content).catch(() => undefined);
  if (fileType?.ext === 'cfb' && content.includes(WORD_STREAM_NAME)) return 'application/msword';
  if (fileType) return fileType.mime;
  return content.subarray(0, PDF_HEADER_RANGE_BYTES).includes('%PDF-') ? 'application/pdf' : 'application/octet-stream';
}
