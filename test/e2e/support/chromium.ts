import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

import { LOOPBACK_HOST } from '../../../dev/ports';
import { TEST_API_HOST } from './web-app';

/** The headless shell comes first, because it opens a page with much less CPU time. */
const EXECUTABLE_NAMES = ['chromium-headless-shell', 'chromium', 'chromium-browser'];

function findChromiumPath() {
  const directories = (process.env.PATH ?? '').split(delimiter);
  const candidates = EXECUTABLE_NAMES.flatMap((name) => directories.map((directory) => join(directory, name)));
  return process.env.CHROMIUM_PATH ?? candidates.find((path) => existsSync(path));
}

/** Uses the Chromium in CHROMIUM_PATH or on PATH, and otherwise an installed Chrome. */
export function getLaunchOptions(backendPort) {
  const executablePath = findChromiumPath();
  return {
    ...(executablePath ? { executablePath } : { channel: 'chrome' }),
    args: [
      // Every other outside host fails to resolve, so a test cannot reach the network.
      `--host-resolver-rules=MAP ${TEST_API_HOST} ${LOOPBACK_HOST}:${backendPort}, MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE ${LOOPBACK_HOST}`,
      '--font-render-hinting=none',
      '--disable-gpu',
    ],
  };
}
