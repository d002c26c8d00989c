// Runs Jest against a real backend with seeded data. Arguments are passed on to Jest.

import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { join } from 'node:path';

import { createScreenData } from '../../support/screen-data';
import { startTestEnvironment } from '../../support/test-environment';

const jestPath = createRequire(import.meta.url).resolve('jest/bin/jest');
const environment = await startTestEnvironment();
try {
  const screenData = await createScreenData(environment);
  const jestProcess = spawn(
    process.execPath,
    [jestPath, '--config', join(import.meta.dirname, '../jest.config.cjs'), ...process.argv.slice(2)],
    {
      stdio: 'inherit',
      env: { ...process.env, EXPO_PUBLIC_API_URL: environment.backendUrl, SCREEN_DATA: JSON.stringify(screenData) },
    },
  );
  process.exitCode = (await once(jestProcess, 'exit'))[0] ?? 1;
} finally {
  await environment.stop();
}
