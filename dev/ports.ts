import { once } from 'node:events';
import { createServer } from 'node:net';

export const LOOPBACK_HOST = '127.0.0.1';

const PORT_NAMES = ['backend', 'console', 'app', 'boards', 'smtpSink', 'inboundSmtp', 'bank'] as const;

export type Ports = Record<(typeof PORT_NAMES)[number], number>;

/** Binds and releases each port. Rejects when one is in use. */
export async function probePorts(ports: number[]): Promise<void> {
  const servers = ports.map((port) => createServer().listen(port, LOOPBACK_HOST));
  try {
    await Promise.all(servers.map((server) => once(server, 'listening')));
  } finally {
    await Promise.all(servers.map((server) => new Promise((resolve) => server.close(resolve))));
  }
}

/** Returns consecutive ports from `basePort`. Rejects when one is in use. */
export async function allocatePorts(basePort: number): Promise<Ports> {
  const ports = PORT_NAMES.map((_name, index) => basePort + index);
  await probePorts(ports);
  return Object.fromEntries(PORT_NAMES.map((name, index) => [name, ports[index]])) as Ports;
}
