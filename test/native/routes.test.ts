import { readdirSync } from 'node:fs';

import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';

import { SCREENS } from '../support/screen-catalog';
import { findText, renderApp, screenData } from './support/render-app';

/** React Native does not allow a string outside a Text component. The test renderer and a browser accept it. */
function listUnwrappedStrings(nodes, parentType) {
  return [nodes ?? []].flat().flatMap((node) => {
    if (typeof node !== 'string') return listUnwrappedStrings(node.children, node.type);
    return parentType === 'Text' ? [] : `"${node}" in ${parentType}`;
  });
}

test('the screen catalog lists every route file', () => {
  const routeFiles = readdirSync('mobile/app', { recursive: true })
    .filter((path) => path.endsWith('.tsx') && !path.endsWith('_layout.tsx'))
    .map((path) => path.replaceAll('\\', '/').replace('.tsx', ''));
  expect(new Set(SCREENS.map(({ routeFile }) => routeFile))).toEqual(new Set(routeFiles));
});

test.each(SCREENS)('$routeFile renders $expectedText', async ({ getPath, expectedText, sessionName }) => {
  await renderApp(getPath(screenData), screenData.sessions[sessionName] ?? null);
  expect(await findText(expectedText)).toBeOnTheScreen();
  expect(listUnwrappedStrings(screen.toJSON())).toEqual([]);
});
