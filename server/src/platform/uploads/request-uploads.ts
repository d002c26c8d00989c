import type { Readable } from 'node:stream';

import { errorCodes, type FastifyRequest } from 'fastify';

import type { Context } from '../context';
import { getErrorMessage } from '../errors';
import { HttpError } from '../http/http-error';
import type { HttpApp } from '../server-module';
import { UploadScope } from './upload';

/** Returns a function that gives each request of `app` its uploads, which are disposed when it is answered. */
export function registerUploadScopes(app: HttpApp, { fileStore }: Context): (request: FastifyRequest) => UploadScope {
  const scopes = new WeakMap<FastifyRequest, UploadScope>();
  // Unlike onResponse, this hook also runs when the client has disconnected, and never while the handler runs.
  app.addHook('onSend', (request, _reply, _payload, done) => {
    void scopes.get(request)?.dispose();
    done();
  });
  return (request) => {
    const scope = scopes.get(request) ?? new UploadScope(fileStore);
    scopes.set(request, scope);
    return scope;
  };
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
