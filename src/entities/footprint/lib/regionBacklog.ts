import { savePasses } from '@/entities/region/lib/passStore';
import { BACKLOG_TOPIC, REGIONS_TOPIC } from '@/entities/region/lib/region';
import {
  EVERYTHING_TOPIC,
  type Database,
  type Transaction,
} from '@/shared/db/database';
import { firstRow } from '@/shared/db/sql';
import { SECOND_MS } from '@/shared/time/clock';
import { createPace } from '@/shared/time/pace';

import type { Cut, Path } from './derivedData';
import { findPasses } from './regionWriter';

const POINTS_PER_STEP = 2000;
const SEGMENTS_PER_STEP = 50;
const RETRY_MS = 15 * SECOND_MS;

/** With other boundaries any answer may differ, so every point is looked up again. */
async function adoptBoundaries(tx: Transaction, version: string) {
  const stored = await firstRow<{ version: string }>(
    tx,
    'SELECT version FROM region_boundaries'
  );
  if (stored?.version === version) return;
  await tx.exec(`
    DELETE FROM region_visits; DELETE FROM region_passes; DELETE FROM region_cells;
    DELETE FROM region_backlog; DELETE FROM region_boundaries;
    INSERT INTO region_backlog SELECT id, 0 FROM segments`);
  await tx.run('INSERT INTO region_boundaries VALUES (?)', [version]);
  tx.changed(REGIONS_TOPIC);
}

/** Works off a little of the backlog, newest first, and says whether there was any. */
async function workOffStep(tx: Transaction): Promise<boolean> {
  const waiting = await tx.all<Cut & Pick<Path, 'tripId'>>(
    `SELECT segmentId, fromPointId, tripId FROM region_backlog LEFT JOIN segments ON id = segmentId
     ORDER BY segmentId DESC LIMIT ${SEGMENTS_PER_STEP}`
  );
  if (waiting.length === 0) return false;
  const paths: Path[] = [];
  let room = POINTS_PER_STEP;
  for (const { segmentId, fromPointId, tripId } of waiting) {
    const points: Path['points'] = await tx.all(
      `SELECT id, lat, lon, ts FROM points
       WHERE segmentId = ? AND accepted = 1 AND id >= ? ORDER BY id LIMIT ${room}`,
      [segmentId, fromPointId]
    );
    paths.push({ segmentId, tripId, points });
    room -= points.length;
    if (room === 0) {
      await tx.run(
        'UPDATE region_backlog SET fromPointId = ? WHERE segmentId = ?',
        [points[points.length - 1].id + 1, segmentId]
      );
      break;
    }
    await tx.run('DELETE FROM region_backlog WHERE segmentId = ?', [segmentId]);
  }
  await savePasses(tx, await findPasses(paths));
  tx.changed(REGIONS_TOPIC);
  return true;
}

/** Gives their regions to all points that lack them, in short transactions. */
export async function catchUpRegions(
  db: Database,
  boundariesVersion: string
): Promise<void> {
  await db.write((tx) => adoptBoundaries(tx, boundariesVersion));
  const pace = createPace();
  while (await db.write(workOffStep)) await pace();
}

/** Catches up now, after a restore, and a while after any failure. It gives the way to stop. */
export function keepRegionsCaughtUp(
  db: Database,
  boundariesVersion: string
): () => void {
  let retry: ReturnType<typeof setTimeout> | undefined;
  let stopped = false;
  function retryLater(): void {
    if (stopped) return;
    retry ??= setTimeout(() => {
      retry = undefined;
      catchUp();
    }, RETRY_MS);
  }
  // What fails stays in the backlog, which the Footprint Map shows.
  function catchUp(): void {
    catchUpRegions(db, boundariesVersion).catch(retryLater);
  }
  const unsubscribe = db.subscribe((changes) => {
    if (changes.has(EVERYTHING_TOPIC)) catchUp();
    else if (changes.has(BACKLOG_TOPIC)) retryLater();
  });
  catchUp();
  return () => {
    stopped = true;
    clearTimeout(retry);
    unsubscribe();
  };
}
