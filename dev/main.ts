import { networkInterfaces } from 'node:os';
import { join } from 'node:path';
import { parseArgs } from 'node:util';

import { ConfigurationError, exitWithStartupError } from '@hirebell/server/platform/startup/startup-errors';

import { startAutoApplicants } from './applicants/auto-applicants';
import { startDevConsole } from './console/console-app';
import { getDatabaseName } from './database-admin';
import { spawnExpo, warmWebBundle } from './expo';
import { allocatePorts, LOOPBACK_HOST } from './ports';
import { startSeededEnvironment } from './seed/seeded-environment';
import { projectDirectory, readDevSettings } from './settings';

const EXPO_GO_HINT =
  'needs Expo Go for SDK 55, not the App Store’s: get it at expo.dev/go, or for an iPhone at sign.expo.dev';

const { databaseUrl, basePort, hasAutoApplicants } = readDevSettings();
const { values: flags } = parseArgs({ options: { lan: { type: 'boolean' }, 'server-only': { type: 'boolean' } } });

function getLanAddress(): string {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find((entry) => entry?.family === 'IPv4' && !entry.internal);
  if (!lanInterface) throw new ConfigurationError('--lan requires a network interface with an IPv4 address');
  return lanInterface.address;
}

async function main(): Promise<void> {
  const ports = await allocatePorts(basePort);
  const hostName = flags.lan ? getLanAddress() : 'localhost';
  const publicUrl = `http://${flags.lan ? hostName : LOOPBACK_HOST}:${ports.backend}`;
  const appUrl = `http://${hostName}:${ports.app}`;
  const stateDirectory = join(projectDirectory, '.dev-state', getDatabaseName(databaseUrl));

  const environment = await startSeededEnvironment(ports, stateDirectory, {
    databaseUrl,
    host: flags.lan ? '0.0.0.0' : LOOPBACK_HOST,
    settings: { publicUrl, appUrl },
  });
  const stopAutoApplicants = hasAutoApplicants ? startAutoApplicants(environment) : undefined;
  const devConsole = await startDevConsole(environment);

  const expo = flags['server-only']
    ? undefined
    : spawnExpo(['start', '--port', String(ports.app), flags.lan ? '--lan' : '--localhost'], {
        EXPO_PUBLIC_API_URL: publicUrl,
      });

  let shutdown: Promise<void> | undefined;
  function stopProcess(exitCode: number): void {
    expo?.kill();
    shutdown ??= Promise.all([stopAutoApplicants?.(), devConsole.close(), environment.stop()]).then(() =>
      process.exit(exitCode),
    );
  }
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => stopProcess(0));

  if (expo) {
    expo.on('exit', (exitCode) => stopProcess(exitCode ?? 0));
    // After a crash of this process, Expo would otherwise keep its port.
    process.on('exit', () => expo.kill());
    console.log('Bundling the app. The first time takes about a minute.');
    await warmWebBundle(appUrl);
  }
  if (shutdown) return;

  // Printed last, so that Expo's output does not scroll the addresses away.
  const addressLines = [
    expo && `App          ${appUrl}`,
    expo && flags.lan && `Phone        exp://${hostName}:${ports.app}  (${EXPO_GO_HINT})`,
    `Dev console  http://${LOOPBACK_HOST}:${ports.console}  (test logins, test cards, mail, clock)`,
    `Job listing  ${publicUrl}/careers`,
    `Backend      ${publicUrl}`,
  ];
  console.log(`\nHirebell is running. Press Ctrl-C to stop it.\n\n${addressLines.filter(Boolean).join('\n')}\n`);
}

await main().catch((error: unknown) => exitWithStartupError(error, databaseUrl));
