import { renderPdf } from '@hirebell/server/platform/pdf/document';
import { drawText } from '@hirebell/server/platform/pdf/text';
import { splitRuns } from '@hirebell/server/platform/pdf/text-runs';
import { expect, test } from 'vitest';

import { renderFirstPdfPage } from '../support/pdf-page';

function listRunTexts(line) {
  return splitRuns(line).map(({ text }) => text);
}

test.each([
  ['Armenian', 'Երևան'],
  ['Bengali', 'মিষ্টান্ন'],
  ['Devanagari', 'मिष्ठान्न'],
  ['Ethiopic', 'ቡና'],
  ['Georgian', 'საცხობი'],
  ['Gujarati', 'મીઠાઈ'],
  ['Gurmukhi', 'ਅੰਮ੍ਰਿਤਸਰ'],
  ['Kannada', 'ಬೆಂಗಳೂರು'],
  ['Khmer', 'ភ្នំពេញ'],
  ['Lao', 'ຮ້ານອາຫານ'],
  ['Malayalam', 'ഹോട്ടൽ'],
  ['Myanmar', 'မြန်မာ'],
  ['Odia', 'ଭଣ୍ଡାର'],
  ['Sinhala', 'හෝටලය'],
  ['Tamil', 'உணவகம்'],
  ['Telugu', 'శ్రీ బిర్యానీ'],
  ['Thai', 'ก๋วยเตี๋ยว'],
])('drawText has a glyph for every character of a name in %s', async (_script, name) => {
  const content = await renderPdf({ title: name, country: 'IN' }, (document) =>
    drawText(document, name, { x: 0, y: 0, size: 12 }),
  );
  expect(listRunTexts(name).join('')).toBe(name);
  expect((await renderFirstPdfPage(content)).text).toMatch(/\p{L}/u);
});

test('splitRuns orders the words, numbers and brackets of a right-to-left line', () => {
  expect(listRunTexts('קפה 24 (חיפה)')).toEqual(['(', 'חיפה', ') ', '24', ' ', 'קפה']);
});

test('splitRuns gives each right-to-left word a run of its own', () => {
  expect(listRunTexts('مقهى الشام')).toEqual(['الشام', ' ', 'مقهى']);
});

test('splitRuns replaces a letter that no font has', () => {
  expect(listRunTexts('Aཀ')).toEqual(['A', '\uFFFD']);
});
