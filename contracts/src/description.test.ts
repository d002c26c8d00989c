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

test('parseDescription reads bullets without a space, and check marks', () => {
  expect(parseDescription('-Open the shop\n*Lift 40 lb\n✓ Free meals\n✔️ Tips')).toEqual([
    { type: 'list', items: ['Open the shop', 'Lift 40 lb', 'Free meals', 'Tips'] },
  ]);
});

test('parseDescription reads a dash before an amount, and an emoji, as a bullet', () => {
  expect(parseDescription('-401k match\n-$2 night bonus\n👉 Meals')).toEqual([
    { type: 'list', items: ['401k match', '$2 night bonus', 'Meals'] },
  ]);
});

test('parseDescription removes bold markers within a line', () => {
  expect(parseDescription('**Pay:** $18\n- **Free** meals')).toEqual([
    { type: 'paragraph', lines: ['Pay: $18'] },
    { type: 'list', items: ['Free meals'] },
  ]);
});

test('parseDescription joins a wrapped list item', () => {
  expect(parseDescription('- Open and\n  count the till\n- Close')).toEqual([
    { type: 'list', items: ['Open and count the till', 'Close'] },
  ]);
});

test('parseDescription keeps the numbers of a numbered list', () => {
  expect(parseDescription('1. Open\n2) Serve\n- Coffee\n3. Close\n1.5 hours of training')).toEqual([
    { type: 'list', items: ['Open', 'Serve'], start: 1 },
    { type: 'list', items: ['Coffee'] },
    { type: 'list', items: ['Close'], start: 3 },
    { type: 'paragraph', lines: ['1.5 hours of training'] },
  ]);
});

test.each([
  ['**Duties:**\nYou will open.', 'Duties:'],
  ['**Duties**:\nYou will open.', 'Duties:'],
  ['## About us\nWe roast coffee.', 'About us'],
  ['##About us', 'About us'],
  ['## **About us**', 'About us'],
  ['Why join us?\n- Tips', 'Why join us?'],
  ['Duties\n- Open', 'Duties'],
  ['Duties\n\n1. Open', 'Duties'],
])('parseDescription starts %j with the heading %j', (description, text) => {
  expect(parseDescription(description)[0]).toEqual({ type: 'heading', text });
});

test.each(['Come and join us!\n- Open', '#1 bakery in town'])(
  'parseDescription starts %j with a paragraph',
  (description) => {
    expect(parseDescription(description)[0].type).toBe('paragraph');
  },
);
