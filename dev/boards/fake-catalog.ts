import { hash } from 'node:crypto';

import type { BoardCatalog, CatalogBoard, FeedBoard } from '@hirebell/server/adapters/board-catalog';

// Every name is invented. Each prefix combines with each suffix into 120 standard boards.
const NAME_PREFIXES =
  `Alderway Brambleton Cobblegate Dunmarrow Elmsworth Fernhollow Gablewick Hazelmoor Ivorydale Junewell
  Kestrelby Lanternhill Mossbridge Northquill Oakhollow Pebblemere Quillford Rushwater Saltmeadow Thistledown
  Umberfield Vellacott Wrenhaven Yarrowgate`.split(/\s+/);
const NAME_SUFFIXES = ['Jobs', 'Careers', 'Classifieds', 'Shift Board', 'Help Wanted'];

const PREMIUM_BOARDS: Pick<CatalogBoard, 'name' | 'price' | 'audience' | 'categories'>[] = [
  { name: 'Apron & Ladle', price: 1500, audience: 'Baristas, cooks and servers', categories: ['Food'] },
  { name: 'Shiftlark', price: 2500, audience: 'Hourly and part-time workers near you' },
  {
    name: 'Tillpoint Retail',
    price: 1900,
    audience: 'Cashiers, sales associates and store managers',
    categories: ['Retail'],
  },
  {
    name: 'Plumbline Trades',
    price: 3500,
    audience: 'Skilled trades, drivers and warehouse crews',
    categories: ['Trades', 'Driving'],
  },
  { name: 'Kindwell Care', price: 2900, audience: 'Caregivers, nursing aides and clinic staff', categories: ['Care'] },
  { name: 'Deskfinch', price: 4500, audience: 'Office, bookkeeping and remote roles', categories: ['Office'] },
];

const FEED_BOARDS: Pick<FeedBoard, 'name' | 'feedFormat' | 'applicationFormat' | 'apiToken'>[] = [
  { name: 'Gatherwick Search' },
  { name: 'Trawlpost' },
  { name: 'Wanderquill', feedFormat: 'indeed', applicationFormat: 'indeed', apiToken: 'fake-apply-token' },
  { name: 'Whimbrel Work', feedFormat: 'talent' },
  { name: 'Yondermere', feedFormat: 'adzuna' },
  { name: 'Zinnwick Hiring', feedFormat: 'ziprecruiter' },
];

function createBoardIdentity(name: string) {
  const id = name.toLowerCase().replace(/[^a-z]+/g, '-');
  return { id, name, premium: false, price: 0, audience: null, secret: hash('sha256', `fake board secret ${id}`) };
}

/** Returns 120 standard and 6 premium `api` boards served at `origin`, and 6 standard `feed` boards. */
export function createFakeCatalog(origin: string): BoardCatalog {
  function createApiBoard(name: string): CatalogBoard {
    const identity = createBoardIdentity(name);
    return { ...identity, delivery: 'api', endpointUrl: `${origin}/${identity.id}` };
  }

  function createFeedBoard(name: string): FeedBoard {
    return { ...createBoardIdentity(name), delivery: 'feed', feedKey: hash('sha256', `fake feed key ${name}`) };
  }

  const boards = [
    ...NAME_PREFIXES.flatMap((prefix) => NAME_SUFFIXES.map((suffix) => createApiBoard(`${prefix} ${suffix}`))),
    ...PREMIUM_BOARDS.map((board) => ({ ...createApiBoard(board.name), ...board, premium: true })),
    ...FEED_BOARDS.map((board) => ({ ...createFeedBoard(board.name), ...board })),
  ];
  return new Map(boards.map((board) => [board.id, board]));
}
