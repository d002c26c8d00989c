import { expect, test } from 'vitest';

import { normalizeSearchText, normalizeUnicode } from './text';

test.each(['\u0323\u0301', '\u0301\uff9e'])('normalizeUnicode cuts a run of the marks %j to 30', (marks) => {
  expect(normalizeUnicode(`1${marks.repeat(60_000)}2`, 'NFKC')).toHaveLength(32);
});

test('normalizeSearchText gives composed and decomposed text the same result', () => {
  expect(['Nguyễn', 'Nguyễn'.normalize('NFD')].map(normalizeSearchText)).toEqual(['nguyen', 'nguyen']);
});
