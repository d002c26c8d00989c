import { expect, test } from 'vitest';

import { splitTextAtLinks } from './text-links';

test.each([
  ['See https://example.com/work?a=1.', ['https://example.com/work?a=1']],
  ['Https://example.com (or www.example.org/me)', ['https://example.com', 'https://www.example.org/me']],
  ['Call (303) 555-0142 or 720.555.0177!', ['tel:+13035550142', 'tel:+17205550177']],
  ['Llámame al +52 55 1234 5678', ['tel:+525512345678']],
  [
    '3035550142@example.com, https://example.com/3035550142',
    ['mailto:3035550142@example.com', 'https://example.com/3035550142'],
  ],
  ['Free 9-5 on 01/12/2027, for $18.50, in 80202', []],
  ['file:///etc/hosts javascript:alert(1) hirebell://company/close', []],
  ['', []],
])('splitTextAtLinks(%j) links %j and keeps the text', (text, expectedUrls) => {
  const segments = splitTextAtLinks(text, 'US');
  expect(segments.flatMap(({ url }) => url ?? [])).toEqual(expectedUrls);
  expect(segments.map((segment) => segment.text).join('')).toBe(text);
});
