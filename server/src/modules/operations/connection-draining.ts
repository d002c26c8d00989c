import type { ServerResponse } from 'node:http';
import type { Socket } from 'node:net';
import { setTimeout as delay } from 'node:timers/promises';

import type { HttpApp } from '../../platform/server-module';

const POLL_INTERVAL_MS = 50;
/** Longer than the timeout of the payment gateway, which is the slowest call of any handler. */
const HANDLER_TIMEOUT_MS = 12_000;

/**
 * `app.close()` ends only the connections that are idle after a response at that moment, waits for the others to time
 * out, and ignores a handler whose client has disconnected. With this, it returns when the last handler has finished.
 */
export function registerConnectionDraining(app: HttpApp): void {
  const { server } = app;
  const lastResponsesBySocket = new Map<Socket, ServerResponse | undefined>();

  async function releaseSocket(socket: Socket): Promise<void> {
    const deadlineMs = performance.now() + HANDLER_TIMEOUT_MS;
    while (lastResponsesBySocket.get(socket)?.headersSent === false && performance.now() < deadlineMs)
      await delay(POLL_INTERVAL_MS);
    lastResponsesBySocket.delete(socket);
  }

  async function drainConnections(): Promise<void> {
    while (server.listening || lastResponsesBySocket.size > 0) {
      server.closeIdleConnections();
      // Browsers and load balancers open a connection before they have a request for it.
      for (const socket of lastResponsesBySocket.keys()) if (socket.bytesRead === 0) socket.destroy();
      await delay(POLL_INTERVAL_MS);
    }
  }

  server.on('connection', (socket: Socket) => {
    lastResponsesBySocket.set(socket, undefined);
    socket.once('close', () => void releaseSocket(socket));
  });
  server.prependListener('request', (request, response) => lastResponsesBySocket.set(request.socket, response));

  let draining: Promise<void> | undefined;
  app.addHook('preClose', async () => {
    draining = drainConnections();
  });
  app.addHook('onClose', async () => draining);
}
