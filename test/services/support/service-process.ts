import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { connect } from 'node:net';

import { LOOPBACK_HOST } from '../../../dev/ports';
import { waitUntil } from '../../support/wait';

function isPortOpen(port) {
  const socket = connect(port, LOOPBACK_HOST);
  return once(socket, 'connect')
    .then(
      () => true,
      () => false,
    )
    .finally(() => socket.destroy());
}

/** Runs a server in `directory` with no inherited setting, waits for `port`, and returns the function that stops it. */
export async function startServiceProcess(command, commandArguments, { directory, port, stopSignal = 'SIGTERM' }) {
  const child = spawn(command, commandArguments, {
    cwd: directory,
    env: { PATH: process.env.PATH, HOME: directory, TMPDIR: directory },
    stdio: ['ignore', 'ignore', 'pipe'],
  });
  await once(child, 'spawn');
  let output = '';
  child.stderr.on('data', (chunk) => (output += chunk));
  const exit = once(child, 'exit');
  const stopProcess = () => child.kill(stopSignal) && exit;
  process.once('exit', stopProcess);

  await waitUntil(() => child.exitCode !== null || isPortOpen(port), { timeoutMs: 90_000, intervalMs: 100 });
  if (child.exitCode !== null) throw new Error(`${command} exited with code ${child.exitCode}: ${output}`);
  return stopProcess;
}
