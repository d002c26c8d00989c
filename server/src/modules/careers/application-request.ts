import { MAX_RESUME_BYTES } from '@hirebell/contracts/applicants';
import type { FastifyRequest } from 'fastify';

import { getErrorMessage } from '../../errors';
import { HttpError } from '../../http/http-error';

/** Up to this size, the excess of a file is read and discarded, so that the rest of the form can be kept. */
const MAX_REQUEST_BYTES = 100 * 1024 * 1024;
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
}

export async function readApplicationRequest(request: FastifyRequest): Promise<ApplicationRequest> {
  if (Number(request.headers['content-length']) > MAX_REQUEST_BYTES)
    throw new HttpError(413, 'payload_too_large', `Request body exceeds the limit of ${MAX_REQUEST_BYTES} bytes`);

  const result: ApplicationRequest = { values: {}, isUploadTooLarge: false };
  try {
    for await (const part of request.parts(MULTIPART_OPTIONS)) {
      if (part.type === 'field') {
        if (typeof part.value === 'string') result.values[part.fieldname] = part.value;
        continue;
      }
      const content = await part.toBuffer();
      result.isUploadTooLarge = part.file.truncated;
      // An untouched file input is sent without a file name. Browsers encode a quote in a name as %22.
      if (part.filename && !part.file.truncated)
        result.upload = { fileName: part.filename.replaceAll('%22', '"'), content };
    }
  } catch (error) {
    throw new HttpError(400, 'bad_request', `Invalid multipart body: ${getErrorMessage(error)}`);
  }
  return result;
}
