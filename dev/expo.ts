import { spawn, type ChildProcess } from 'node:child_process';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';

import { projectDirectory } from './settings';

const RETRY_DELAY_MS = 300;

/** Runs the Expo CLI in mobile/, without its online services. */
export function spawnExpo(cliArguments: string[], variables: Record<string, string>): ChildProcess {
  const mobileDirectory = join(projectDirectory, 'mobile');
  const cliPath = createRequire(join(mobileDirectory, 'package.json')).resolve('expo/bin/cli');
  return spawn(process.execPath, [cliPath, ...cliArguments], {
    cwd: mobileDirectory,
    stdio: ['ignore', 'inherit', 'inherit'],
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      BROWSER: 'none',
      ...variables,
    },
  });
}

async function requestWebBundle(appUrl: string): Promise<void> {
  const page = await fetch(appUrl, { headers: { accept: 'text/html' } });
  const bundlePath = /<script src="([^"]+)"/.exec(await page.text())?.[1];
  if (bundlePath) await (await fetch(new URL(bundlePath, appUrl))).arrayBuffer();
}

/**
 * Resolves once Metro has built the web bundle, so that the first page load does not wait for it.
 * The request is repeated because it fails until Expo listens, and when a build outlasts fetch's 5-minute timeout.
 */
export async function warmWebBundle(appUrl: string): Promise<void> {
  await requestWebBundle(appUrl).catch(async () => {
    await delay(RETRY_DELAY_MS);
    await warmWebBundle(appUrl);
  });
}
