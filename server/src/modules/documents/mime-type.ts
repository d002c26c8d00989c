import { isUtf8 } from 'node:buffer';

import { DOCX_MIME_TYPE } from '@hirebell/contracts/documents';
import { fileTypeFromBuffer } from 'file-type';

// file-type walks an archive on the event loop, so it gets a sample of bounded size.
const SAMPLE_BYTES = 64 * 1024;
// PDF readers accept the header anywhere in this range, and some exporters write a blank line before it.
const PDF_HEADER_RANGE_BYTES = 1024;
const WORD_STREAM_NAME = Buffer.from('WordDocument', 'utf16le');
const ZIP_END_RECORD = { signature: 'PK\x05\x06', byteCount: 22, directoryOffsetIndex: 16 };
// The viewer creates an element per line, so a longer text is a download.
const MAX_TEXT_BYTES = 256 * 1024;
const UTF16_BYTE_ORDER_MARKS = ['fffe', 'feff'];
const NON_WHITESPACE_CONTROL = /[^\P{Cc}\s]/u;
// HTML, XML, RTF, PostScript, iCalendar and vCard are text that is written for a program.
const MARKUP_START = /^\s*(<[!?a-z]|\{\\rtf|%!|BEGIN:V)/i;

/** Reads the ZIP directory at the end of the file, because an exporter may store large images before any XML. */
function isDocxArchive(content: Buffer): boolean {
  if (content.toString('latin1', 0, 2) !== 'PK') return false;
  const endRecordOffset = content.lastIndexOf(ZIP_END_RECORD.signature, -ZIP_END_RECORD.byteCount);
  if (endRecordOffset < 0) return false;
  return content.includes('word/document', content.readUInt32LE(endRecordOffset + ZIP_END_RECORD.directoryOffsetIndex));
}

function hasPdfHeader(content: Buffer): boolean {
  return content.subarray(0, PDF_HEADER_RANGE_BYTES).includes('%PDF-');
}

function isPlainText(content: Buffer): boolean {
  if (content.length === 0 || content.length > MAX_TEXT_BYTES) return false;
  if (UTF16_BYTE_ORDER_MARKS.includes(content.toString('hex', 0, 2))) return true;
  if (!isUtf8(content) || hasPdfHeader(content)) return false;
  const text = content.toString();
  return !NON_WHITESPACE_CONTROL.test(text) && !MARKUP_START.test(text);
}

/** Returns the type that the bytes have, whatever the file's name or declared type. */
export async function detectMimeType(content: Buffer): Promise<string> {
  if (isDocxArchive(content)) return DOCX_MIME_TYPE;
  // Before file-type, which takes a text that starts with "BMW" for a bitmap, and UTF-16 for MPEG audio.
  if (isPlainText(content)) return 'text/plain';
  // A damaged container makes the parser throw. The file is still stored, for download.
  const fileType = await fileTypeFromBuffer(content.subarray(0, SAMPLE_BYTES)).catch(() => undefined);
  if (fileType?.ext === 'cfb' && content.includes(WORD_STREAM_NAME)) return 'application/msword';
  if (fileType) return fileType.mime;
  return hasPdfHeader(content) ? 'application/pdf' : 'application/octet-stream';
}
