import type { FeatureCollection } from 'geojson';

import type { Database } from '@/shared/db/database';
import type { SqlReader } from '@/shared/db/sql';
import type { Viewport } from '@/shared/map/mapTypes';
import { clamp } from '@/shared/map/projection';
import { createPace } from '@/shared/time/pace';

import { readExplored, type Explored } from './exploredShare';
import { type DrawnTile, fogShapeOf, FULL_FOG } from './fogShape';
import { type Tile, TILE_SIDE, tileOfKey } from '../grid';
import { isSamePatch, type Patch, patchOf } from './patch';
import { TOP_LEVEL } from '../storing/summary';
import { createTileCache, type TileCache } from './tileCache';
import {
  cellSizePx,
  drawTile,
  roundnessFor,
  verticesPerEdge,
} from './tileDrawing';
import { type CellBox, cellBoxOf, keyOfTile, tilesIn } from './tileRange';

export interface FogPicture extends Explored {
  /** The very same object as last time, if nothing in it changed. */
  shape: FeatureCollection;
}

export interface FogView {
  /** In short steps, and one drawing at a time. It holds the database only while it reads. */
  draw(db: Database, viewport: Viewport): Promise<FogPicture>;
  /** Takes the keys of a `fog` change. */
  forget(tileKeys: ReadonlySet<number>): void;
}

interface TileToDraw {
  tile: Tile;
  patch: Patch;
  roundness: number;
}

type KnownTile = TileToDraw & DrawnTile;

const LEAST_SQUARE_PX = 1.6;
/** Drawn beyond each side of the view, so that a drag finds it ready. */
const MARGIN_SHARES = [0.25, 0];
/** Past either limit the margin goes, and then detail. That bounds the work for any history. */
const MOST_TILES = 400;
const MOST_VERTICES = 29_000;
const MOST_KNOWN_TILES = 600;
/** About a frame, since the map is often moving. */
const STEP_MS = 20;

function withMargin(
  { west, south, east, north }: CellBox,
  share: number
): CellBox {
  const cols = (east - west) * share;
  const rows = (north - south) * share;
  return {
    west: west - cols,
    east: east + cols,
    south: south - rows,
    north: north + rows,
  };
}

/** Loads and names the finest tiles that are within the limits. */
async function chooseTiles(
  reader: SqlReader,
  cache: TileCache,
  { bounds, center, zoom }: Viewport
): Promise<{ tiles: Tile[]; roundness: number }> {
  const cellPx = cellSizePx(center.lat, zoom);
  const finest = Math.ceil(Math.log2(LEAST_SQUARE_PX / cellPx));
  for (let level = clamp(finest, 0, TOP_LEVEL); ; level++) {
    const isTop = level === TOP_LEVEL;
    const roundness = roundnessFor(cellPx * 2 ** level);
    for (const share of MARGIN_SHARES) {
      const box = withMargin(cellBoxOf(bounds), share);
      const cellCount = (box.east - box.west) * (box.north - box.south);
      if (!isTop && cellCount / (TILE_SIDE << level) ** 2 > MOST_TILES)
        continue;
      await cache.load(reader, tilesIn(box, level, 1).map(keyOfTile));
      const tiles = tilesIn(box, level);
      const edgeCount = tiles.reduce(
        (sum, tile) => sum + (cache.get(keyOfTile(tile))?.edgeCount ?? 0),
        0
      );
      if (isTop || edgeCount * verticesPerEdge(roundness) <= MOST_VERTICES)
        return { tiles, roundness };
    }
  }
}

/** Draws views from the summary alone, and again only the tiles whose squares changed. */
export function createFogView(): FogView {
  const cache = createTileCache();
  const known = new Map<number, KnownTile>();
  let shown: { tiles: KnownTile[]; shape: FeatureCollection } = {
    tiles: [],
    shape: FULL_FOG,
  };

  async function readPatches(reader: SqlReader, viewport: Viewport) {
    const { tiles, roundness } = await chooseTiles(reader, cache, viewport);
    return [...new Set(tiles.map(keyOfTile))]
      .sort((a, b) => a - b)
      .flatMap((tileKey): TileToDraw[] => {
        const tile = tileOfKey(tileKey);
        const patch = patchOf(cache, tile);
        return patch ? [{ tile, patch, roundness }] : [];
      });
  }

  function drawKnown({ tile, patch, roundness }: TileToDraw): KnownTile {
    const tileKey = keyOfTile(tile);
    let drawn = known.get(tileKey);
    if (drawn?.roundness !== roundness || !isSamePatch(drawn.patch, patch)) {
      drawn = {
        tile,
        patch,
        roundness,
        drawing: drawTile(patch, tile, roundness),
      };
    }
    // Put back at the end, so that the longest unseen are the first to go.
    known.delete(tileKey);
    known.set(tileKey, drawn);
    if (known.size > MOST_KNOWN_TILES) known.delete(known.keys().next().value!);
    return drawn;
  }

  return {
    async draw(db, viewport) {
      const pace = createPace(undefined, STEP_MS);
      const toDraw = await db.read((reader) => readPatches(reader, viewport));
      await pace();
      const explored = await db.read((reader) =>
        readExplored(reader, cache, viewport.bounds)
      );
      const tiles: KnownTile[] = [];
      for (const tile of toDraw) {
        await pace();
        tiles.push(drawKnown(tile));
      }
      if (
        tiles.length !== shown.tiles.length ||
        tiles.some((tile, index) => tile !== shown.tiles[index])
      ) {
        shown = { tiles, shape: fogShapeOf(tiles) };
      }
      await pace();
      return { shape: shown.shape, ...explored };
    },
    forget: cache.forget,
  };
}
