import type { BoardDelivery } from '@hirebell/contracts/boards';
import { BUILT_IN_SOURCE_NAMES, isBuiltInSourceId } from '@hirebell/contracts/sources';

export interface CatalogBoard {
  id: string;
  name: string;
  premium: boolean;
  price: number;
  audience: string | null;
  delivery: BoardDelivery;
  /** Signs requests in both directions. */
  secret: string;
}

export type BoardCatalog = ReadonlyMap<string, CatalogBoard>;

/** Returns the display name of an applicant's source, or its id when the board has left the catalog. */
export function getSourceName(catalog: BoardCatalog, sourceId: string): string {
  return isBuiltInSourceId(sourceId) ? BUILT_IN_SOURCE_NAMES[sourceId] : (catalog.get(sourceId)?.name ?? sourceId);
}
