import { expect, test } from 'vitest';

import { rankBoards } from './board-fit';

const boards = [
  { id: 'general', categories: [] },
  { id: 'hourly', categories: ['Food', 'Retail'] },
  { id: 'trades', categories: ['Trades'] },
  { id: 'food', categories: ['Food'] },
];

test.each([
  ['Barista', ['food: Food', 'hourly: Food', 'general', 'trades']],
  ['Plumber', ['trades: Trades', 'general', 'hourly', 'food']],
  ['Oceanographer', ['general', 'hourly', 'trades', 'food']],
])('rankBoards orders the boards for %j', (title, expected) => {
  const labels = rankBoards(boards, title).map(({ board, matchedCategory }) =>
    matchedCategory ? `${board.id}: ${matchedCategory}` : board.id,
  );
  expect(labels).toEqual(expected);
});
