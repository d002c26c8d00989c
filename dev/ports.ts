import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';

export const LOOPBACK_HOST = '127.0.0.1';

const PORT_NAMES = ['backend', 'console', 'app', 'boards', 'smtpSink', 'inboundSmtp', 'bank'] as const;

export type Ports = Record<(typeof PORT_NAMES)[number], number>;

/** Binds and releases each port, and returns the bound numbers. Port 0 selects a free one. */
export async function probePorts(ports: number[], host = LOOPBACK_HOST): Promise<number[]> {
  const servers = ports.map((port) => createServer().listen(port, host));
  try {
    await Promise.all(servers.map((server) => once(server, 'listening')));
    return servers.map((server) => (server.address() as AddressInfo).port);
  } finally {
    await Promise.all(servers.map((server) => new Promise((resolve) => server.close(resolve))));
  }
}

/** Returns consecutive ports from `basePort`, or ephemeral ones without it. Rejects when one is in use. */
export async function allocatePorts(basePort?: number): Promise<Ports> {
  const ports = await probePorts(PORT_NAMES.map((_name, index) => (basePort ? basePort + index : 0)));
  return Object.fromEntries(PORT_NAMES.map((name, index) => [name, ports[index]])) as Ports;
}
