import type { Socket } from 'node:net';

import type { HttpApp } from '../../server-module';

const DRAIN_INTERVAL_MS = 50;

/**
 * `app.close()` waits for every connection but ends only those that are idle after a response at that moment. This
 * also ends one whose response finishes later, and one that was opened in advance and has sent nothing.
 */
export function registerConnectionDraining(app: HttpApp): void {
  const { server } = app;
  const sockets = new Set<Socket>();
  server.on('connection', (socket: Socket) => {
    sockets.add(socket);
    socket.once('close', () => sockets.delete(socket));
  });

  function closeUnusedConnections(): void {
    server.closeIdleConnections();
    for (const socket of sockets) if (socket.bytesRead === 0) socket.destroy();
    if (sockets.size > 0) setTimeout(closeUnusedConnections, DRAIN_INTERVAL_MS);
  }
  app.addHook('preClose', async () => void setTimeout(closeUnusedConnections, DRAIN_INTERVAL_MS));
}
