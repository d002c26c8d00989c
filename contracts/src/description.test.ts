import { expect, test } from 'vitest';

import { parseDescription } from './description';

test('parseDescription keeps the lines and bullets of pasted text with CRLF, tabs and U+000B', () => {
  expect(parseDescription('Duties:\r\n•\tOpen at 6\r\n•\tPull shots\r\n\r\nPerks\vJoin us 😂')).toEqual([
    { type: 'heading', text: 'Duties:' },
    { type: 'list', items: ['Open at 6', 'Pull shots'] },
    { type: 'paragraph', lines: ['Perks', 'Join us 😂'] },
  ]);
});

test('parseDescription joins bullets of any style across blank lines', () => {
  expect(parseDescription('- One\n\n* Two\n\uf0b7 Three\n•')).toEqual([
    { type: 'list', items: ['One', 'Two', 'Three'] },
  ]);
});

test.each(['<b>Bold</b> </script> ]]>', '-5°C in the freezer', '*Tips* are shared'])(
  'parseDescription keeps %j as typed',
  (line) => {
    expect(parseDescription(line)).toEqual([{ type: 'paragraph', lines: [line] }]);
  },
);

test.each(['o\t', '\uf0d8\t', '\uf0fc ', '➢ ', '\u200b• '])(
  'parseDescription reads the pasted prefix %j as a bullet',
  (prefix) => {
    expect(parseDescription(`${prefix}open\n${prefix}close`)).toEqual([{ type: 'list', items: ['open', 'close'] }]);
  },
);
