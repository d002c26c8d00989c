import type { ResumeUpload } from '@hirebell/contracts/applications';

import { createValidationError } from '../../http/http-error';

/** Accepts standard and URL-safe base64, with or without line breaks or a `data:` prefix. */
export function decodeResumeUpload({ fileName, base64 }: ResumeUpload): { fileName: string; content: Buffer } {
  const encodedContent = base64.replace(/^data:[^,]{0,200};base64,/, '');
  const content = Buffer.from(encodedContent, 'base64');
  // Buffer.from() skips an invalid character, which would store a corrupt file. The length check saves the scan.
  const hasSkippedCharacters = content.length !== Buffer.byteLength(encodedContent, 'base64');
  if (hasSkippedCharacters && !/^[\w+/\s-]*(=[=\s]*)?$/.test(encodedContent))
    throw createValidationError({ 'resume.base64': 'Encode the file as base64.' });
  return { fileName, content };
}
