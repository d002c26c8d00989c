import { expect, test } from 'vitest';

import { formatAverageRating } from './applicants';

test.each([
  [5, '5.0'],
  [9 / 2, '4.5'],
  [14 / 3, '4.7'],
  [119 / 30, '3.9'],
])('formatAverageRating(%d) is %s', (averageRating, expectedText) => {
  expect(formatAverageRating(averageRating)).toBe(expectedText);
});
