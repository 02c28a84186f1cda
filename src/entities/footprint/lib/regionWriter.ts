import { cellAt, CELLS_PER_AXIS } from '@/entities/fog/lib/grid';
import { bundledAtlas } from '@/entities/region/lib/bundledAtlas';
import {
  passKey,
  POINT_IDS_PER_BLOCK,
  savePasses,
  takePasses,
  type Pass,
} from '@/entities/region/lib/passStore';
import {
  BACKLOG_TOPIC,
  REGIONS_TOPIC,
  type Place,
} from '@/entities/region/lib/region';
import type { Transaction } from '@/shared/db/database';

import type { Cut, Path } from './derivedData';
import { readPath } from './pointReader';

type PlacedPasses = Map<string, Pass & { place: Place }>;

const blockOf = (pointId: number): number =>
  Math.floor(pointId / POINT_IDS_PER_BLOCK);

/** Looks the points up and writes nothing. It fails if the boundaries cannot be read. */
export async function findPasses(paths: Path[]): Promise<PlacedPasses> {
  const passes: PlacedPasses = new Map();
  for (const { segmentId, tripId, points } of paths) {
    const places = await bundledAtlas().placesOf(points);
    let pass: (Pass & { place: Place }) | undefined;
    for (let index = 0; index < points.length; index++) {
      const place = places[index];
      if (!place) continue;
      const { id, ts } = points[index];
      const block = blockOf(id);
      if (pass?.place !== place || pass.block !== block) {
        const name = { segmentId, block, regionId: place[0].id };
        pass = passes.get(passKey(name)) ?? {
          ...name,
          place,
          tripId,
          fromPointId: id,
          toPointId: id,
          firstTs: ts,
          lastTs: ts,
          cells: new Set(),
        };
        passes.set(passKey(name), pass);
      }
      if (id > pass.toPointId) pass.toPointId = id;
      if (ts < pass.firstTs) pass.firstTs = ts;
      if (ts > pass.lastTs) pass.lastTs = ts;
      const { row, col } = cellAt(points[index]);
      pass.cells.add(row * CELLS_PER_AXIS + col);
    }
  }
  return passes;
}

/** If the lookup fails, the points join the backlog and the transaction carries on. */
export async function extendRegions(
  tx: Transaction,
  paths: Path[]
): Promise<void> {
  const passes = await findPasses(paths).catch(() => null);
  if (passes) return savePasses(tx, passes);
  const starts = paths
    .filter(({ points }) => points.length > 0)
    .map(({ segmentId, points }) => [segmentId, points[0].id]);
  await tx.run(
    `INSERT INTO region_backlog SELECT value ->> 0, value ->> 1 FROM json_each(?) WHERE true
     ON CONFLICT DO UPDATE SET fromPointId = min(fromPointId, excluded.fromPointId)`,
    [JSON.stringify(starts)]
  );
  tx.changed(BACKLOG_TOPIC);
  tx.changed(REGIONS_TOPIC);
}

/** Takes back whole blocks, then adds again what is left of each block that was cut. */
export async function cutRegions(tx: Transaction, cuts: Cut[]): Promise<void> {
  const lost = await takePasses(
    tx,
    cuts.map(({ segmentId, fromPointId }) => [segmentId, blockOf(fromPointId)])
  );
  const tripIds = new Map(lost.map((pass) => [pass.segmentId, pass.tripId]));
  const kept: Path[] = [];
  for (const { segmentId, fromPointId } of cuts) {
    const tripId = tripIds.get(segmentId);
    const blockStartId = blockOf(fromPointId) * POINT_IDS_PER_BLOCK;
    if (tripId === undefined || fromPointId === blockStartId) continue;
    const points = await readPath(tx, segmentId, blockStartId, fromPointId - 1);
    if (points.length > 0) kept.push({ segmentId, tripId, points });
  }
  await extendRegions(tx, kept);
}
