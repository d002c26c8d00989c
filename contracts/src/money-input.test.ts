import { expect, test } from 'vitest';

import { parseMoney } from './money-input';

test.each([
  ['\u202a$17.15\u202c', 'USD'],
  ['\u200b17.15', 'USD'],
  ['US $17.15', 'USD'],
  ['C$17.15', 'CAD'],
])('parseMoney reads the pasted amount %j in %s as 1715 minor units', (text, currency) => {
  expect(parseMoney(text, currency)).toEqual({ minorUnits: 1715 });
});
