import type { FeatureCollection, MultiPoint, MultiPolygon } from 'geojson';

import { openStorage } from '@/app/storage/openStorage';
import {
  beginCellChanges,
  saveCellChanges,
} from '@/entities/fog/lib/storing/fogCells';
import type { FogPart } from '@/entities/fog/lib/drawing/fogShape';
import { createFogView } from '@/entities/fog/lib/drawing/fogView';
import { extendFog } from '@/entities/fog/lib/storing/fogWriter';
import { cellAt } from '@/entities/fog/lib/grid';
import { noise } from '@/entities/fog/lib/drawing/noise';
import type { Database } from '@/shared/db/database';
import type { LatLon } from '@/shared/geo/sphere';
import type { Viewport } from '@/shared/map/mapTypes';
import { viewportOf } from '@/shared/map/projection';

import { tileKeyOfCell } from './fogCells';
import { openNodeConnection } from './nodeConnection';

export const CELL_LAT = 180 / 2 ** 20;
export const CELL_LON = 360 / 2 ** 20;
export const OSLO = { lat: 59.91, lon: 10.75 };
export const ON_180 = { lat: -16.8, lon: 180 };

export const openDb = () => openStorage(openNodeConnection());
export const viewAt = (center: LatLon, zoom: number) =>
  viewportOf({ center, zoom, pitchDeg: 0 }, { width: 390, height: 844 });
export const draw = (
  db: Database,
  viewport: Viewport,
  view = createFogView()
) => view.draw(db, viewport);
export const partOf = (shape: FeatureCollection, part: FogPart) =>
  (
    shape.features.find(({ properties }) => properties?.part === part)
      ?.geometry as MultiPoint | MultiPolygon | undefined
  )?.coordinates ?? [];

export const walk = (db: Database, segmentId: number, places: LatLon[]) =>
  db.write((tx) =>
    extendFog(tx, [
      {
        segmentId,
        tripId: null,
        points: places.map((place, id) => ({ ...place, id, ts: id })),
      },
    ])
  );

/** Clears a random share of the cells in a square, which gives every tangle of holes and islands. */
export async function speckle(
  db: Database,
  center: LatLon,
  reachCells: number,
  share: number,
  seed: number
) {
  const middle = cellAt(center);
  const slotsByTile = new Map<number, number[]>();
  for (
    let row = middle.row - reachCells;
    row <= middle.row + reachCells;
    row++
  ) {
    for (
      let col = middle.col - reachCells;
      col <= middle.col + reachCells;
      col++
    ) {
      if (noise(col, row, seed) >= share) continue;
      const tileKey = tileKeyOfCell({ col, row });
      if (!slotsByTile.has(tileKey)) slotsByTile.set(tileKey, []);
      slotsByTile.get(tileKey)!.push((row & 31) * 32 + (col & 31));
    }
  }
  await db.write(async (tx) => {
    const edits = await beginCellChanges(tx, slotsByTile);
    const after = { firstTs: 0, lastTs: 0, firstTripId: 0 };
    await saveCellChanges(
      tx,
      edits.map((edit) => ({ ...edit, after }))
    );
  });
}
