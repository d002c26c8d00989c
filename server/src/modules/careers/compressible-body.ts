import { brotliCompressSync, constants, gzipSync } from 'node:zlib';

import { negotiate } from '@fastify/accept-negotiator';
import type { FastifyReply } from 'fastify';

const COMPRESSORS = {
  br: (content: Buffer) =>
    brotliCompressSync(content, {
      params: { [constants.BROTLI_PARAM_QUALITY]: 5, [constants.BROTLI_PARAM_SIZE_HINT]: content.length },
    }),
  gzip: (content: Buffer) => gzipSync(content),
};
type ContentEncoding = keyof typeof COMPRESSORS;
const PREFERRED_ENCODINGS: ContentEncoding[] = ['br', 'gzip'];

/** A response body that is compressed at most once per encoding, however often it is sent. */
export class CompressibleBody {
  readonly content: Buffer;
  private readonly encodedContents: Partial<Record<ContentEncoding, Buffer>> = {};

  constructor(
    private readonly mimeType: string,
    text: string,
  ) {
    this.content = Buffer.from(text);
  }

  sendContent(reply: FastifyReply): FastifyReply {
    const encoding = negotiate(reply.request.headers['accept-encoding'] ?? '', PREFERRED_ENCODINGS);
    void reply.type(`${this.mimeType}; charset=utf-8`).header('vary', 'accept-encoding');
    if (!encoding) return reply.send(this.content);
    // Copied, because zlib returns a view of a 16 KB chunk that a cache would retain.
    this.encodedContents[encoding] ??= Buffer.from(COMPRESSORS[encoding](this.content));
    return reply.header('content-encoding', encoding).send(this.encodedContents[encoding]);
  }
}
