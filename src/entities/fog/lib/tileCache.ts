import type { SqlReader } from '@/shared/db/sql';

import { readTiles, type SummaryTile } from './summary';

export interface TileCache {
  /** Reads those of the tiles that it lacks. */
  load(reader: SqlReader, tileKeys: readonly number[]): Promise<void>;
  /** Undefined where nothing is cleared. */
  get(tileKey: number): SummaryTile | undefined;
  /** With no keys, forgets every tile. */
  forget(tileKeys: ReadonlySet<number>): void;
}

const MOST_TILES = 8000;

export function createTileCache(): TileCache {
  const tiles = new Map<number, SummaryTile | undefined>();
  return {
    async load(reader, tileKeys) {
      if (tiles.size > MOST_TILES) tiles.clear();
      const missing = tileKeys.filter((tileKey) => !tiles.has(tileKey));
      if (missing.length === 0) return;
      const found = await readTiles(reader, missing);
      for (const tileKey of missing) tiles.set(tileKey, found.get(tileKey));
    },
    get: (tileKey) => tiles.get(tileKey),
    forget(tileKeys) {
      if (tileKeys.size === 0) tiles.clear();
      for (const tileKey of tileKeys) tiles.delete(tileKey);
    },
  };
}
