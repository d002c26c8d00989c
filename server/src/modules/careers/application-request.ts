import { MAX_RESUME_BYTES } from '@hirebell/contracts/applicants';
import type { FastifyRequest } from 'fastify';

import { getErrorMessage } from '../../platform/errors';
import { HttpError } from '../../platform/http/http-error';
import type { UploadReader } from '../../platform/uploads/request-uploads';

/** Up to this size, the excess of a file is read and discarded, so that the rest of the form can be kept. */
const MAX_REQUEST_BYTES = 100 * 1024 * 1024;
/** Of all fields together, because they stay in memory until the request ends. */
const MAX_TEXT_LENGTH = 256 * 1024;
const MULTIPART_OPTIONS = {
  limits: { fileSize: MAX_RESUME_BYTES, files: 1, fields: 20, fieldSize: 128 * 1024 },
  throwFileSizeLimit: false,
};

/** The text fields as typed, keyed by input name. */
export type FormValues = Partial<Record<string, string>>;

export interface ResumeFile {
  fileName: string;
  content: Buffer;
}

export interface ApplicationRequest {
  values: FormValues;
  upload?: ResumeFile;
  isUploadTooLarge: boolean;
  /** A server fault lost the file. `values` is still complete. */
  uploadFailure?: { error: unknown };
}

/** Yields the content of the file, and records every other part in `form`. */
async function* readParts(request: FastifyRequest, form: ApplicationRequest): AsyncGenerator<Buffer> {
  let textLength = 0;
  try {
    for await (const part of request.parts(MULTIPART_OPTIONS)) {
      if (part.type === 'field') {
        if (typeof part.value !== 'string') continue;
        textLength += part.value.length;
        if (textLength > MAX_TEXT_LENGTH) throw new Error(`its fields exceed ${MAX_TEXT_LENGTH} characters`);
        form.values[part.fieldname] = part.value;
        continue;
      }
      yield* part.file;
      form.isUploadTooLarge = part.file.truncated;
      // An untouched file input is sent without a file name. Browsers encode a quote in a name as %22.
      if (part.filename && !part.file.truncated)
        form.upload = { fileName: part.filename.replaceAll('%22', '"'), content: Buffer.alloc(0) };
    }
  } catch (error) {
    throw new HttpError(400, 'bad_request', `Invalid multipart body: ${getErrorMessage(error)}`);
  }
}

export async function readApplicationRequest(
  request: FastifyRequest,
  readUpload: UploadReader,
): Promise<ApplicationRequest> {
  if (Number(request.headers['content-length']) > MAX_REQUEST_BYTES)
    throw new HttpError(413, 'payload_too_large', `Request body exceeds the limit of ${MAX_REQUEST_BYTES} bytes`);

  const form: ApplicationRequest = { values: {}, isUploadTooLarge: false };
  try {
    const content = await readUpload(request, readParts(request, form));
    return { ...form, upload: form.upload && { ...form.upload, content } };
  } catch (error) {
    if (error instanceof HttpError) throw error;
    return { ...form, uploadFailure: { error } };
  }
}
