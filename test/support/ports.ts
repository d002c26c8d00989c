import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:net';

import { allocatePorts, LOOPBACK_HOST, probePorts } from '../../dev/ports';

// Below the ephemeral range, from which the kernel could give a port to another process before its server listens.
const FIRST_PORT = 20_000;
const BLOCK_SIZE = 16;
const BLOCK_COUNT = 700;

/** Returns a block of free ports. A listener on its first port reserves it among test processes, until this one exits. */
export async function reservePorts() {
  const lockPort = FIRST_PORT + randomInt(BLOCK_COUNT) * BLOCK_SIZE;
  const ports = Array.from({ length: BLOCK_SIZE - 1 }, (_value, index) => lockPort + 1 + index);
  try {
    await once(createServer().listen(lockPort, LOOPBACK_HOST).unref(), 'listening');
    await probePorts(ports);
    return ports;
  } catch (error) {
    if (error.code !== 'EADDRINUSE') throw error;
    return reservePorts();
  }
}

export async function reserveEnvironmentPorts() {
  const [basePort] = await reservePorts();
  return allocatePorts(basePort);
}
