// Exports the iOS and Android release bundles, and fails if either holds a fake, a dev route, a test card or a test login.

import assert from 'node:assert/strict';
import { once } from 'node:events';
import { join } from 'node:path';

import { spawnExpo } from '../dev/expo';
import { projectDirectory } from '../dev/settings';
import { findDevelopmentMarkers, findTextsInDirectory } from './support/production-bundles';

const API_URL = 'https://jobs.example.com';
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
  console.log(`The ${platform} bundle holds no development content.`);
}
