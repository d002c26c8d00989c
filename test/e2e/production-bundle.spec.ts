import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { JOB_TEMPLATES } from '@hirebell/contracts/templates/catalog';
import { expect, test } from '@playwright/test';

import {
  APP_FONT_NAMES,
  findDevelopmentMarkers,
  findLocaleMarkers,
  findTextsInDirectory,
  listFontNames,
} from '../support/production-bundles';
import { TEST_API_HOST, webAppDirectory } from './support/web-app';

test('the web build holds no fake, dev route, test card or test login', () => {
  expect(findTextsInDirectory(webAppDirectory, [TEST_API_HOST, 'No jobs yet'])).toHaveLength(2);
  expect(findDevelopmentMarkers(webAppDirectory)).toEqual([]);
});

test('the web build holds no unused font and no translation', () => {
  expect(listFontNames(webAppDirectory)).toEqual(APP_FONT_NAMES);
  expect(findLocaleMarkers(webAppDirectory)).toEqual([]);
});

test('the web build holds no library that only a phone needs, and no unused Paper component', () => {
  const markers = ['[Reanimated]', 'Hammer', 'useKeyboardHandler', 'scheduleNotification', 'bottom-navigation-bar'];
  expect(findTextsInDirectory(webAppDirectory, markers)).toEqual([]);
});

test('the first script holds no role template, phone number metadata, time zone list or form library', () => {
  const markers = [JOB_TEMPLATES.at(-1).title, 'country_calling_codes', 'mainCities', 'shouldUnregister'];
  expect(findTextsInDirectory(webAppDirectory, markers)).toEqual(markers);
  const scriptPaths = [...readFileSync(join(webAppDirectory, 'index.html'), 'utf8').matchAll(/<script src="(.+?)"/g)];
  expect(scriptPaths).toHaveLength(1);
  const script = readFileSync(join(webAppDirectory, scriptPaths[0][1]), 'utf8');
  expect(markers.filter((marker) => script.includes(marker))).toEqual([]);
});
