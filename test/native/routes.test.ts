import { readdirSync } from 'node:fs';

import { expect, test } from '@jest/globals';

import { SCREENS } from '../support/screen-catalog';
import { findText, renderApp, screenData } from './support/render-app';

test('the screen catalog lists every route file', () => {
  const routeFiles = readdirSync('mobile/app', { recursive: true })
    .filter((path) => path.endsWith('.tsx') && !path.endsWith('_layout.tsx'))
    .map((path) => path.replaceAll('\\', '/').replace('.tsx', ''));
  expect(new Set(SCREENS.map(({ routeFile }) => routeFile))).toEqual(new Set(routeFiles));
});

test.each(SCREENS)('$routeFile renders $expectedText', async ({ getPath, expectedText, sessionName }) => {
  await renderApp(getPath(screenData), screenData.sessions[sessionName] ?? null);
  expect(await findText(expectedText)).toBeOnTheScreen();
});
