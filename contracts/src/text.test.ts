import { expect, test } from 'vitest';

import { createTextSchema, normalizeSearchText, normalizeUnicode } from './text';

test.each(['\u0323\u0301', '\u0301\uff9e'])('normalizeUnicode cuts a run of the marks %j to 30', (marks) => {
  expect(normalizeUnicode(`1${marks.repeat(60_000)}2`, 'NFKC')).toHaveLength(32);
});

test('normalizeSearchText gives composed and decomposed text the same result', () => {
  expect(['Nguyễn', 'Nguyễn'.normalize('NFD')].map(normalizeSearchText)).toEqual(['nguyen', 'nguyen']);
});

test.each(['O’Neil', 'O‘Neil', 'O´Neil', "\u202aO'Ne\u00adi\u200bl\u202c"])(
  'normalizeSearchText reads %j as the plain spelling',
  (text) => {
    expect(normalizeSearchText(text)).toBe("o'neil");
  },
);

test('createTextSchema treats text with only invisible characters as empty, and keeps them in other text', () => {
  const schema = createTextSchema({ requiredMessage: 'Enter a name.', maxLength: 10 });
  expect(schema.safeParse('\u200b \u200e').error.issues[0].message).toBe('Enter a name.');
  expect(schema.parse('\u200fשרה')).toBe('\u200fשרה');
});
