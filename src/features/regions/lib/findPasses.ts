import type { FogPath } from '@/entities/fog/lib/storing/fogWriter';
import { cellAt, CELLS_PER_AXIS } from '@/entities/fog/lib/grid';
import type { Atlas } from '@/entities/region/lib/atlas';
import {
  passKey,
  POINT_IDS_PER_BLOCK,
  type Pass,
} from '@/entities/region/lib/passStore';
import type { Place } from '@/entities/region/lib/region';

type PlacedPasses = Map<string, Pass & { place: Place }>;

const blockOf = (pointId: number): number =>
  Math.floor(pointId / POINT_IDS_PER_BLOCK);

/** Looks the points up and writes nothing. It fails if the boundaries cannot be read. */
export async function findPasses(
  atlas: Atlas,
  paths: FogPath[]
): Promise<PlacedPasses> {
  const passes: PlacedPasses = new Map();
  for (const { segmentId, tripId, points } of paths) {
    const places = await atlas.placesOf(points);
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
