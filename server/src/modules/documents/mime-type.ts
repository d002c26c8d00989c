import { DOCX_MIME_TYPE } from '@hirebell/contracts/documents';
import { fileTypeFromBuffer } from 'file-type';

// file-type walks an archive on the event loop, so it gets a sample of bounded size.
const SAMPLE_BYTES = 64 * 1024;
// PDF readers accept the header anywhere in this range, and some exporters write a blank line before it.
const PDF_HEADER_RANGE_BYTES = 1024;
const WORD_STREAM_NAME = Buffer.from('WordDocument', 'utf16le');
const ZIP_END_RECORD = { signature: 'PK\x05\x06', byteCount: 22, directoryOffsetIndex: 16 };

/** Reads the ZIP directory at the end of the file, because an exporter may store large images before any XML. */
function isDocxArchive(content: Buffer): boolean {
  if (content.toString('latin1', 0, 2) !== 'PK') return false;
  const endRecordOffset = content.lastIndexOf(ZIP_END_RECORD.signature, -ZIP_END_RECORD.byteCount);
  if (endRecordOffset < 0) return false;
  return content.includes('word/document', content.readUInt32LE(endRecordOffset + ZIP_END_RECORD.directoryOffsetIndex));
}

/** Returns the type that the bytes have, whatever the file's name or declared type. */
export async function detectMimeType(content: Buffer): Promise<string> {
  if (isDocxArchive(content)) return DOCX_MIME_TYPE;
  // A damaged container makes the parser throw. The file is still stored, for download.
  const fileType = await fileTypeFromBuffer(content.subarray(0, SAMPLE_BYTES)).catch(() => undefined);
  if (fileType?.ext === 'cfb' && content.includes(WORD_STREAM_NAME)) return 'application/msword';
  if (fileType) return fileType.mime;
  return content.subarray(0, PDF_HEADER_RANGE_BYTES).includes('%PDF-') ? 'application/pdf' : 'application/octet-stream';
}
