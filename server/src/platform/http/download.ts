import type { Readable } from 'node:stream';

import { create as createContentDisposition } from 'content-disposition';
import type { FastifyReply } from 'fastify';

interface Download {
  fileName: string;
  mimeType: string;
  content: Buffer | Readable;
}

/** Sends a file as an attachment that a browser neither renders nor executes. */
export function sendDownload(reply: FastifyReply, { fileName, mimeType, content }: Download): FastifyReply {
  return reply
    .type(mimeType)
    .header('content-disposition', createContentDisposition(fileName))
    .header('content-security-policy', "default-src 'none'; sandbox")
    .send(content);
}
