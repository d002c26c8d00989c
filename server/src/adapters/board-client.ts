import type { CatalogBoard } from './board-catalog';
import type { Clock } from './clock';

export interface BoardClient {
  removeAd(board: CatalogBoard, jobId: string, revision: number): Promise<void>;
}

export function createHttpBoardClient(_clock: Clock): BoardClient {
  return { async removeAd() {} };
}
