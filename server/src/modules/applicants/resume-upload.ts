import type { IncomingMessage } from 'node:http';

import { MAX_RESUME_BYTES } from '@hirebell/contracts/applicants';
import type { ResumeUpload } from '@hirebell/contracts/applications';
import type { FastifyRequest } from 'fastify';

import type { Context } from '../../platform/context';
import { createValidationError } from '../../platform/http/http-error';
import type { HttpApp } from '../../platform/server-module';
import { JsonBodyReader } from '../../platform/uploads/json-body-reader';
import { readBodyChunks, registerUploadScopes } from '../../platform/uploads/request-uploads';
import type { NamedFile } from '../documents';

type BodyVerifier = (request: FastifyRequest, chunks: AsyncIterable<Buffer>) => AsyncIterable<Buffer>;

/**
 * Replaces the body parsers of `app` with one for JSON that holds a résumé. `verifyBody` passes the chunks on, and
 * may throw after the last one. Returns the function that gives the file of a request's `resume` member.
 */
export function registerResumeParser(
  app: HttpApp,
  context: Context,
  verifyBody: BodyVerifier = (_request, chunks) => chunks,
) {
  const getUploadScope = registerUploadScopes(app, context);
  const readers = new WeakMap<FastifyRequest, JsonBodyReader>();

  app.removeAllContentTypeParsers();
  app.addContentTypeParser('application/json', async (request: FastifyRequest, payload: IncomingMessage) => {
    const reader = new JsonBodyReader(getUploadScope(request), MAX_RESUME_BYTES);
    readers.set(request, reader);
    for await (const chunk of verifyBody(request, readBodyChunks(request, payload))) await reader.writeChunk(chunk);
    return reader.parseBody();
  });

  return async (request: FastifyRequest, resume?: ResumeUpload | null): Promise<NamedFile | undefined> => {
    if (!resume) return undefined;
    const content = await readers.get(request)?.resolveFile(resume.base64);
    if (!content) throw createValidationError({ 'resume.base64': 'Encode the file as base64.' });
    return { fileName: resume.fileName, content };
  };
}
