import type { BoardCatalog } from '@hirebell/server/adapters/board-catalog';

import type { StandInOptions } from '../stand-in-options';

export interface FakeBoards {
  catalog: BoardCatalog;
  stop(): Promise<void>;
}

export async function startFakeBoards(_options: StandInOptions): Promise<FakeBoards> {
  return { catalog: new Map(), async stop() {} };
}
