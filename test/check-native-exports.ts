// Exports the iOS and Android release bundles, and fails if either holds a fake, a dev route, a test card, a test login,
// an unused font or a translation.

import assert from 'node:assert/strict';
import { once } from 'node:events';
import { join } from 'node:path';

import { spawnExpo } from '../dev/expo';
import { projectDirectory } from '../dev/settings';
import { TEST_API_HOST } from './e2e/support/web-app';
import {
  APP_FONT_NAMES,
  findDevelopmentMarkers,
  findLocaleMarkers,
  findTextsInDirectory,
  listFontNames,
} from './support/production-bundles';

// Metro's cache key includes the address, so all test builds use the same one.
const API_URL = `http://${TEST_API_HOST}`;
const EXPECTED_TEXTS = [API_URL, 'No jobs yet'];

for (const platform of ['ios', 'android']) {
  const outputDirectory = join(projectDirectory, '.test-output', platform);
  const expo = spawnExpo(['export', '--platform', platform, '--output-dir', outputDirectory], {
    EXPO_PUBLIC_API_URL: API_URL,
  });
  const [exitCode] = await once(expo, 'exit');
  assert.equal(exitCode, 0, `expo export --platform ${platform} exited with code ${exitCode}`);
  assert.deepEqual(findTextsInDirectory(outputDirectory, EXPECTED_TEXTS), EXPECTED_TEXTS);
  assert.deepEqual(findDevelopmentMarkers(outputDirectory), []);
  assert.deepEqual(listFontNames(outputDirectory), APP_FONT_NAMES);
  assert.deepEqual(findLocaleMarkers(outputDirectory), []);
  console.log(`The ${platform} bundle holds no development content, unused font or translation.`);
}
