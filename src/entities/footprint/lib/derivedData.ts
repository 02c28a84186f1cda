import {
  extendFog,
  restoreFog,
  type PathPoint,
} from '@/entities/fog/lib/storing/fogWriter';
import type { Transaction } from '@/shared/db/database';

import { FOOTPRINTS_TOPIC } from './footprint';
import { readPath } from './pointReader';
import { cutRegions, extendRegions } from './regionWriter';

/** Accepted points in order. When a segment grows, the first is its previous last point. */
export interface Path {
  segmentId: number;
  tripId: number | null;
  points: PathPoint[];
}

/** A segment's points from this id on. */
export interface Cut {
  segmentId: number;
  fromPointId: number;
}

export async function deriveFromPaths(
  tx: Transaction,
  paths: Path[]
): Promise<void> {
  if (paths.length === 0) return;
  await extendFog(tx, paths);
  await extendRegions(tx, paths);
  tx.changed(FOOTPRINTS_TOPIC);
}

/** Call it once the points are deleted. */
export async function deriveFromCuts(
  tx: Transaction,
  cuts: Cut[]
): Promise<void> {
  if (cuts.length === 0) return;
  await restoreFog(tx, cuts, (segmentId, fromId, toId) =>
    readPath(tx, segmentId, fromId, toId)
  );
  await cutRegions(tx, cuts);
  tx.changed(FOOTPRINTS_TOPIC);
}
