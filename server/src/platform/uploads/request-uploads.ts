import type { Readable } from 'node:stream';

import { errorCodes, type FastifyRequest } from 'fastify';
import type { LimitFunction } from 'p-limit';

import { getErrorMessage } from '../errors';
import { HttpError } from '../http/http-error';
import type { HttpApp } from '../server-module';
import { processUpload } from './process-upload';

/** Returns the content of `source`. Call it at most once per request. */
export type UploadReader = (request: FastifyRequest, source: AsyncIterable<Buffer>) => Promise<Buffer>;

/** processUpload() for the routes of `app`: a large upload counts against `limit` until its request is answered. */
export function registerUploadReader(app: HttpApp, limit?: LimitFunction): UploadReader {
  const releaseCallbacks = new WeakMap<FastifyRequest, () => void>();
  // Unlike onResponse, this hook also runs when the client has disconnected, and never while the handler runs.
  app.addHook('onSend', (request, _reply, _payload, done) => {
    releaseCallbacks.get(request)?.();
    releaseCallbacks.delete(request);
    done();
  });

  return (request, source) =>
    new Promise((resolve, reject) => {
      function holdUntilAnswered(content: Buffer): Promise<void> {
        resolve(content);
        return new Promise((release) => releaseCallbacks.set(request, release));
      }
      processUpload(source, holdUntilAnswered, limit).catch(reject);
    });
}

/** Enforces the route's bodyLimit, which Fastify applies only to a body that it buffers. */
export async function* readBodyChunks(request: FastifyRequest, payload: Readable): AsyncGenerator<Buffer> {
  const { bodyLimit } = request.routeOptions;
  if (Number(request.headers['content-length']) > bodyLimit) throw new errorCodes.FST_ERR_CTP_BODY_TOO_LARGE();

  let byteCount = 0;
  try {
    // Destroying the stream would close the connection before the error is sent.
    for await (const chunk of payload.iterator({ destroyOnReturn: false }) as AsyncIterable<Buffer>) {
      byteCount += chunk.length;
      if (byteCount > bodyLimit) break;
      yield chunk;
    }
  } catch (error) {
    throw new HttpError(400, 'bad_request', `The request body is incomplete: ${getErrorMessage(error)}`);
  }
  if (byteCount > bodyLimit) throw new errorCodes.FST_ERR_CTP_BODY_TOO_LARGE();
}
