import { isUtf8 } from 'node:buffer';
import type { IncomingMessage } from 'node:http';

import type { ResumeUpload } from '@hirebell/contracts/applications';
import type { FastifyRequest } from 'fastify';
import type { LimitFunction } from 'p-limit';

import { createValidationError, HttpError } from '../../platform/http/http-error';
import type { HttpApp } from '../../platform/server-module';
import { readBodyChunks, registerUploadReader } from '../../platform/uploads/request-uploads';
import type { NamedFile } from '../documents';

/** Many megabytes of small JSON values would take seconds and hundreds of megabytes to parse. One long string does not. */
const MAX_BYTES_WITHOUT_FILES = 1024 * 1024;
/** Indeed Apply's name for a file's content is `data`. */
const BASE64_MEMBERS = /"(?:base64|data)"\s*:\s*"[^"]*/g;
const DATA_URL_PREFIX = /^data:[^,]{0,200};base64,/;
/** Standard or URL-safe, with or without line breaks. */
const BASE64_PATTERN = /^[\w+/\t\n\r -]*(=[=\t\n\r ]*)?$/;

type BodyVerifier = (request: FastifyRequest, chunks: AsyncIterable<Buffer>) => AsyncIterable<Buffer>;

function parseBody(content: Buffer): unknown {
  if (!isUtf8(content)) throw new HttpError(400, 'bad_request', 'The request body is not valid UTF-8');
  const text = new TextDecoder().decode(content);
  if (Buffer.byteLength(text.replace(BASE64_MEMBERS, '')) > MAX_BYTES_WITHOUT_FILES) {
    const message = `Request body without its base64 values exceeds the limit of ${MAX_BYTES_WITHOUT_FILES} bytes`;
    throw new HttpError(413, 'payload_too_large', message);
  }
  try {
    return JSON.parse(text);
  } catch {
    throw new HttpError(400, 'bad_request', 'The request body is not valid JSON');
  }
}

/**
 * Replaces the body parsers of `app` with one for JSON that holds a résumé. `verifyBody` passes the chunks on, and
 * may throw after the last one.
 */
export function registerResumeParser(
  app: HttpApp,
  limit?: LimitFunction,
  verifyBody: BodyVerifier = (_request, chunks) => chunks,
): void {
  const readUpload = registerUploadReader(app, limit);
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('application/json', async (request: FastifyRequest, payload: IncomingMessage) =>
    parseBody(await readUpload(request, verifyBody(request, readBodyChunks(request, payload)))),
  );
}

/** Returns undefined for invalid text, of which Buffer.from() would skip characters and make a corrupt file. */
export function decodeBase64(text: string): Buffer | undefined {
  const base64 = text.replace(DATA_URL_PREFIX, '');
  return BASE64_PATTERN.test(base64) ? Buffer.from(base64, 'base64') : undefined;
}

export function decodeResume(resume?: ResumeUpload | null): NamedFile | undefined {
  if (!resume) return undefined;
  const content = decodeBase64(resume.base64);
  if (!content) throw createValidationError({ 'resume.base64': 'Encode the file as base64.' });
  return { fileName: resume.fileName, content };
}
