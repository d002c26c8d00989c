import { expect, test } from '@playwright/test';

import { findDevelopmentMarkers, findTextsInDirectory } from '../support/production-bundles';
import { TEST_API_HOST, webAppDirectory } from './support/web-app';

test('the web build holds no fake, dev route, test card or test login', () => {
  expect(findTextsInDirectory(webAppDirectory, [TEST_API_HOST, 'No jobs yet'])).toHaveLength(2);
  expect(findDevelopmentMarkers(webAppDirectory)).toEqual([]);
});
