import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { loadBoardCatalog } from '@hirebell/server/adapters/board-catalog';
import { afterAll, expect, test } from 'vitest';

import { AdStore } from '../../dev/boards/ad-store';
import { createFakeCatalog } from '../../dev/boards/fake-catalog';

const VALID_BOARD = {
  id: 'one',
  name: 'One',
  delivery: 'api',
  endpointUrl: 'https://example.com/',
  secret: 's'.repeat(32),
};
const FEED_FIELDS = { delivery: 'feed', endpointUrl: undefined, feedKey: 'k'.repeat(32) };
const temporaryDirectory = mkdtempSync(join(tmpdir(), 'hirebell-catalog-'));

afterAll(() => rmSync(temporaryDirectory, { recursive: true }));

function loadCatalogText(text) {
  const filePath = join(temporaryDirectory, 'catalog.json');
  writeFileSync(filePath, text);
  return loadBoardCatalog(filePath);
}

test('the example catalog is valid', () => {
  const catalog = loadBoardCatalog(join(import.meta.dirname, '../../server/board-catalog.example.json'));
  expect(catalog.size).toBe(5);
  expect(catalog.get('example-jobs')).toMatchObject({ premium: false, price: 0, audience: null });
});

test('the fake catalog is valid, also in a file with a byte order mark', () => {
  const catalog = createFakeCatalog('http://127.0.0.1:3003');
  expect(loadCatalogText(`\ufeff${JSON.stringify({ boards: [...catalog.values()] })}`)).toEqual(catalog);
});

test.each([
  [{ id: 'one' }, 'boards[1].id: duplicates id one'],
  [{ id: 'flyer' }, 'boards[1].id: is reserved'],
  [{ id: 'Two Words' }, 'boards[1].id: must be 1 to 40'],
  [{ premium: true }, 'boards[1].price: must be above 0'],
  [{ price: 1500 }, 'boards[1].price: must be above 0'],
  [{ premium: true, price: 15.5 }, 'boards[1].price'],
  [{ endpointUrl: 'http://example.com/' }, 'boards[1].endpointUrl: must use https'],
  [{ secret: 'short' }, 'boards[1].secret'],
  [{ delivery: 'feed', endpointUrl: undefined }, 'boards[1].feedKey'],
  [{ feedFormat: 'indeed' }, 'feedFormat'],
  [{ ...FEED_FIELDS, feedFormat: 'linkedin' }, 'boards[1].feedFormat'],
  [{ ...FEED_FIELDS, feedFormat: 'indeed', premium: true, price: 100 }, 'boards[1].premium: must be false'],
  [{ ...FEED_FIELDS, applicationFormat: 'indeed', apiToken: 't' }, 'boards[1].applicationFormat: requires'],
  [{ ...FEED_FIELDS, feedFormat: 'indeed', applicationFormat: 'indeed' }, 'boards[1].apiToken: must be set'],
  [{ premum: true }, 'premum'],
])('a board with %j is refused with the field’s name', (changes, expectedMessage) => {
  const boards = [VALID_BOARD, { ...VALID_BOARD, id: 'two', ...changes }];
  expect(() => loadCatalogText(JSON.stringify({ boards }))).toThrow(expectedMessage);
});

test.each([
  ['Windows-1252', (text) => Buffer.from(text, 'latin1')],
  ['UTF-16', (text) => Buffer.from(`\ufeff${text}`, 'utf16le')],
  ['UTF-16 without a byte order mark', (text) => Buffer.from(text.replace('é', 'e'), 'utf16le')],
])('a catalog in %s is refused with the instruction to save it as UTF-8', (_encoding, encodeText) => {
  const text = JSON.stringify({ boards: [{ ...VALID_BOARD, name: 'Café Jobs' }] });
  expect(() => loadCatalogText(encodeText(text))).toThrow(/catalog\.json.*save it as UTF-8/);
});

test('a syntax error names the file without quoting it', () => {
  expect(() => loadCatalogText('{"secret": unquoted}')).toThrow(/catalog\.json is not valid JSON( at position \d+)?$/);
});

test('the fake boards keep their ads and removals across a restart', () => {
  const text = { title: 'Barista', description: 'Pull shots' };
  const store = new AdStore(temporaryDirectory);
  store.applyRevision('one', 'shown', 1, text);
  store.applyRevision('one', 'removed', 2, null);
  store.savePendingChanges();

  const restartedStore = new AdStore(temporaryDirectory);
  restartedStore.applyRevision('one', 'removed', 1, text);
  expect(restartedStore.listAds('one')).toEqual([{ jobId: 'shown', ...text }]);
});
