import type { FeatureCollection } from 'geojson';

import type { SqlReader } from '@/shared/db/sql';
import { RADIANS_PER_DEGREE } from '@/shared/geo/sphere';
import type { Viewport } from '@/shared/map/mapTypes';

import { readExploredShare } from './exploredShare';
import { type DrawnTile, fogShapeOf, FULL_FOG } from './fogShape';
import { CELLS_PER_AXIS, TILE_SIDE, tileOfKey } from './grid';
import { countEdges } from './mask';
import { isSamePatch, type Patch, patchOf } from './patch';
import { TOP_LEVEL } from './summary';
import { createTileCache } from './tileCache';
import { drawTile, MOST_ROUNDNESS } from './tileDrawing';
import { type CellBox, cellBoxOf, keyOfTile, tilesIn } from './tileRange';

export interface FogPicture {
  /** The very same object as last time, if nothing in it changed. */
  shape: FeatureCollection;
  exploredShare: number;
}

export interface FogView {
  draw(reader: SqlReader, viewport: Viewport): Promise<FogPicture>;
  /** Takes the keys of a `fog` change. */
  forget(tileKeys: ReadonlySet<number>): void;
}

interface KnownTile extends DrawnTile {
  patch: Patch;
  roundness: number;
}

const WORLD_PX_AT_ZOOM_0 = 512;
const LEAST_SQUARE_PX = 2.5;
/** Drawn beyond each side of the view, so that a drag finds it ready. */
const MARGIN_SHARE = 0.25;
/** Past either limit a coarser level is drawn, which bounds the work for any history. */
const MOST_TILES = 400;
const MOST_EDGES = 20_000;
const MOST_KNOWN_TILES = 600;

/** The side of a square with the same area on screen as one cell. */
function cellSizePx({ center, zoom }: Viewport): number {
  const widthPx = (WORLD_PX_AT_ZOOM_0 * 2 ** zoom) / CELLS_PER_AXIS;
  return widthPx / Math.sqrt(2 * Math.cos(center.lat * RADIANS_PER_DEGREE));
}

function withMargin({ west, south, east, north }: CellBox): CellBox {
  const cols = (east - west) * MARGIN_SHARE;
  const rows = (north - south) * MARGIN_SHARE;
  return {
    west: west - cols,
    east: east + cols,
    south: south - rows,
    north: north + rows,
  };
}

/** Draws views from the summary alone, and again only the tiles whose squares changed. */
export function createFogView(): FogView {
  const cache = createTileCache();
  const known = new Map<number, KnownTile>();
  let shown: { tiles: KnownTile[]; shape: FeatureCollection } = {
    tiles: [],
    shape: FULL_FOG,
  };

  async function loadLevel(
    reader: SqlReader,
    box: CellBox,
    cellPx: number
  ): Promise<number> {
    const finest = Math.max(0, Math.ceil(Math.log2(LEAST_SQUARE_PX / cellPx)));
    const cellCount = (box.east - box.west) * (box.north - box.south);
    for (let level = Math.min(finest, TOP_LEVEL); ; level++) {
      const isTop = level === TOP_LEVEL;
      if (!isTop && cellCount / (TILE_SIDE << level) ** 2 > MOST_TILES)
        continue;
      await cache.load(reader, tilesIn(box, level, 1).map(keyOfTile));
      let edges = 0;
      for (const tile of tilesIn(box, level)) {
        const summary = cache.get(keyOfTile(tile));
        if (summary) edges += countEdges(summary.mask);
      }
      if (isTop || edges <= MOST_EDGES) return level;
    }
  }

  function drawKnown(tileKey: number, roundness: number): KnownTile[] {
    const tile = tileOfKey(tileKey);
    const patch = patchOf(cache, tile);
    if (!patch) return [];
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
    return [drawn];
  }

  return {
    async draw(reader, viewport) {
      const box = withMargin(cellBoxOf(viewport.bounds));
      const cellPx = cellSizePx(viewport);
      const level = await loadLevel(reader, box, cellPx);
      const roundness = Math.min(
        MOST_ROUNDNESS,
        Math.max(0, Math.ceil(Math.log2((cellPx * 2 ** level) / 5) / 1.5))
      );
      const tiles = [...new Set(tilesIn(box, level).map(keyOfTile))]
        .sort((a, b) => a - b)
        .flatMap((tileKey) => drawKnown(tileKey, roundness));
      if (
        tiles.length !== shown.tiles.length ||
        tiles.some((tile, index) => tile !== shown.tiles[index])
      ) {
        shown = { tiles, shape: fogShapeOf(tiles) };
      }
      return {
        shape: shown.shape,
        exploredShare: await readExploredShare(reader, cache, viewport.bounds),
      };
    },
    forget: cache.forget,
  };
}
