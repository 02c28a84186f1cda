import type { SqlReader } from '@/shared/db/sql';

import { countEdges } from '../mask';
import { readTiles, type SummaryTile } from '../storing/summary';

interface CachedTile extends SummaryTile {
  edgeCount: number;
}

export interface TileCache {
  /** Reads those of the tiles that it lacks. */
  load(reader: SqlReader, tileKeys: readonly number[]): Promise<void>;
  /** Undefined where nothing is cleared. */
  get(tileKey: number): CachedTile | undefined;
  /** With no keys, forgets every tile. */
  forget(tileKeys: ReadonlySet<number>): void;
}

const MOST_TILES = 8000;

export function createTileCache(): TileCache {
  const tiles = new Map<number, CachedTile | undefined>();
  return {
    async load(reader, tileKeys) {
      if (tiles.size > MOST_TILES) tiles.clear();
      const missing = tileKeys.filter((tileKey) => !tiles.has(tileKey));
      if (missing.length === 0) return;
      const found = await readTiles(reader, missing);
      for (const tileKey of missing) tiles.set(tileKey, undefined);
      for (const [tileKey, { mask, areaDm2 }] of found)
        tiles.set(tileKey, { mask, areaDm2, edgeCount: countEdges(mask) });
    },
    get: (tileKey) => tiles.get(tileKey),
    forget(tileKeys) {
      if (tileKeys.size === 0) tiles.clear();
      for (const tileKey of tileKeys) tiles.delete(tileKey);
    },
  };
}
