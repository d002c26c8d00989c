import { readFileSync } from 'node:fs';
import { isBuiltin } from 'node:module';
import { join } from 'node:path';

import { beforeAll, describe, expect, test } from 'vitest';

import { projectDirectory } from '../../dev/settings';
import packageLock from '../../package-lock.json';
import {
  DEVELOPMENT_MARKERS,
  findDevelopmentMarkers,
  findTextsInDirectory,
  LOCALE_MARKERS,
} from '../support/production-bundles';
import { buildServerBundle, runNodeProcess, serverBundleDirectory } from '../support/production-server';

test('each development marker occurs in a stand-in, so that none is searched for in vain', () => {
  const foundMarkers = findTextsInDirectory(join(projectDirectory, 'dev'), DEVELOPMENT_MARKERS);
  const gatewaySource = readFileSync(join(projectDirectory, 'test/fake-payment-gateway.ts'), 'utf8');
  expect(
    DEVELOPMENT_MARKERS.filter((marker) => !foundMarkers.includes(marker) && !gatewaySource.includes(marker)),
  ).toEqual([]);
});

test.each([
  ['zod', 'v4/locales'],
  ['date-fns', 'locale/nl'],
])('the locale marker of %s occurs in its %s directory', (packageName, path) => {
  const markers = [LOCALE_MARKERS[packageName]];
  expect(findTextsInDirectory(join(projectDirectory, 'node_modules', packageName, path), markers)).toEqual(markers);
});

describe('the server build', () => {
  beforeAll(async () => void (await buildServerBundle()));

  test('holds no fake, dev route, test card or test login', () => {
    expect(findTextsInDirectory(serverBundleDirectory, ['/auth/signup'])).toHaveLength(1);
    expect(findDevelopmentMarkers(serverBundleDirectory)).toEqual([]);
  });

  test.each(['main.js', 'operator.js'])(
    '%s bundles only server and contracts, and imports only production dependencies',
    (fileName) => {
      const bundle = readFileSync(join(serverBundleDirectory, fileName), 'utf8');
      const listMatches = (pattern) => [...bundle.matchAll(pattern)].map(([, match]) => match);

      // esbuild starts each bundled module with a comment that holds its path.
      const modulePaths = listMatches(/^\/\/ (\S+)$/gm);
      expect(modulePaths).toContain('src/platform/startup/config.ts');
      expect(
        modulePaths.filter((path) => !/^(src\/|assets\/|\.\.\/contracts\/src\/|package\.json$)/.test(path)),
      ).toEqual([]);

      const packageNames = listMatches(/^(?:import |(?:import .*|\}) from )"((?:@[^/"]+\/)?[^/"]+)/gm).filter(
        (name) => !isBuiltin(name),
      );
      expect(packageNames).toContain('kysely');
      expect(
        packageNames.filter(
          (name) =>
            (packageLock.packages[`server/node_modules/${name}`] ?? packageLock.packages[`node_modules/${name}`]).dev,
        ),
      ).toEqual([]);
    },
  );
});

test.each([
  ['https://jobs.example.com', undefined],
  ['http://127.0.0.1:3000', undefined],
  ['http://jobs.example.com', 'must use https://'],
  ['http://localhost.example.com', 'must use https://'],
  [undefined, 'is required'],
])('a release build of the app with EXPO_PUBLIC_API_URL %s has the error %s', async (apiUrl, expectedError) => {
  const { exitCode, output } = await runNodeProcess(['mobile/metro.config.js'], {
    NODE_ENV: 'production',
    EXPO_PUBLIC_API_URL: apiUrl,
  });
  expect(exitCode, output).toBe(expectedError ? 1 : 0);
  if (expectedError) expect(output).toContain(`EXPO_PUBLIC_API_URL ${expectedError}`);
});
