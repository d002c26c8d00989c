import { randomBytes } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { LOOPBACK_HOST } from '../../../dev/ports';
import { reservePorts } from '../../support/ports';
import { startServiceProcess } from './service-process';

const SERVER_NAMES = ['s3', 'master', 'volume', 'filer'];
const PORT_OPTIONS = SERVER_NAMES.flatMap((name) => [`${name}.port`, `${name}.port.grpc`]);

/** Vitest's global set-up: one SeaweedFS for every test file. */
export default async function startSeaweedFs(project) {
  const directory = await mkdtemp(join(tmpdir(), 'hirebell-seaweedfs-'));
  const ports = await reservePorts();
  const credentials = { accessKey: 'hirebell', secretKey: randomBytes(16).toString('hex') };
  const identities = [{ name: 'hirebell', credentials: [credentials], actions: ['Admin'] }];
  await writeFile(join(directory, 's3.json'), JSON.stringify({ identities }));

  const options = {
    dir: directory,
    // The default is the machine's network address.
    ip: LOOPBACK_HOST,
    'ip.bind': LOOPBACK_HOST,
    ...Object.fromEntries(PORT_OPTIONS.map((name, index) => [name, ports[index]])),
    'master.telemetry': false,
    // Skips the leader election.
    'master.peers': 'none',
    // Each bucket takes several volumes.
    'master.volumeSizeLimitMB': 64,
    'volume.max': 200,
    'filer.localSocket': join(directory, 'filer.sock'),
    s3: true,
    's3.config': join(directory, 's3.json'),
    's3.localSocket': join(directory, 's3.sock'),
    's3.port.iceberg': 0,
  };
  const optionArguments = Object.entries(options).map(([name, value]) => `-${name}=${value}`);
  const stopProcess = await startServiceProcess('weed', ['server', ...optionArguments], {
    directory,
    port: ports[0],
    // A graceful stop takes 30 s.
    stopSignal: 'SIGKILL',
  });
  project.provide('s3Variables', {
    S3_ENDPOINT: `http://${LOOPBACK_HOST}:${ports[0]}`,
    S3_REGION: 'us-east-1',
    S3_ACCESS_KEY_ID: credentials.accessKey,
    S3_SECRET_ACCESS_KEY: credentials.secretKey,
  });

  return async () => {
    await stopProcess();
    await rm(directory, { recursive: true });
    // No option moves these sockets into `directory`.
    for (const name of SERVER_NAMES)
      await rm(`/tmp/seaweedfs-${name}-grpc-${options[`${name}.port.grpc`]}.sock`, { force: true });
  };
}
