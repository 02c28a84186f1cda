import type { FogPath } from '@/entities/fog/lib/storing/fogWriter';
import type { Atlas } from '@/entities/region/lib/atlas';
import {
  addToBacklog,
  type BacklogEntry,
} from '@/entities/region/lib/backlogStore';
import { savePasses, takePasses } from '@/entities/region/lib/passStore';
import {
  BACKLOG_TOPIC,
  REGIONS_TOPIC,
  REGIONS_WANTED_TOPIC,
} from '@/entities/region/lib/region';
import { TRIPS_TOPIC } from '@/entities/trip/lib/trip';
import {
  EVERYTHING_TOPIC,
  type Database,
  type Transaction,
} from '@/shared/db/database';
import { SECOND_MS } from '@/shared/time/clock';
import { createPace } from '@/shared/time/pace';

import { adoptBoundaries, prepareToAdopt } from './adoptBoundaries';
import { findPasses } from './findPasses';
import { nameSomeTrips } from './tripNaming';

const POINTS_PER_STEP = 1200;
const EFFORT_PER_LOST_PASS = 30;
const LOST_PASSES_PER_STEP = POINTS_PER_STEP / EFFORT_PER_LOST_PASS;
const SEGMENTS_PER_STEP = 50;
/** Fixes gather this long, so that they share one transaction. A failure waits as long. */
export const WAIT_MS = 15 * SECOND_MS;
const URGENT_TOPICS = [EVERYTHING_TOPIC, TRIPS_TOPIC, REGIONS_WANTED_TOPIC];

/** Works off a little of the backlog, newest first, and says whether more may be left. */
async function workOffStep(tx: Transaction, atlas: Atlas): Promise<boolean> {
  await adoptBoundaries(tx, atlas);
  const waiting = await tx.all<BacklogEntry & Pick<FogPath, 'tripId'>>(
    `SELECT segmentId, fromPointId, tripId FROM region_backlog LEFT JOIN segments ON id = segmentId
     ORDER BY segmentId DESC LIMIT ${SEGMENTS_PER_STEP}`
  );
  if (waiting.length === 0) return false;
  const paths: FogPath[] = [];
  let room = POINTS_PER_STEP;
  for (const entry of waiting) {
    const { segmentId, tripId } = entry;
    // A pass that lost points is taken back whole, and what is left of it is looked up again.
    const lost = await takePasses(tx, entry, LOST_PASSES_PER_STEP);
    const fromId = lost.reduce(
      (id, pass) => Math.min(id, pass.fromPointId),
      entry.fromPointId
    );
    if (lost.length === LOST_PASSES_PER_STEP) {
      await addToBacklog(tx, [{ segmentId, fromPointId: fromId }]);
      room = 0;
      break;
    }
    const points: FogPath['points'] = await tx.all(
      `SELECT id, lat, lon, ts FROM points
       WHERE segmentId = ? AND accepted = 1 AND id >= ? ORDER BY id LIMIT ${POINTS_PER_STEP}`,
      [segmentId, fromId]
    );
    paths.push({ segmentId, tripId, points });
    if (points.length < POINTS_PER_STEP)
      await tx.run('DELETE FROM region_backlog WHERE segmentId = ?', [
        segmentId,
      ]);
    else
      await tx.run(
        'UPDATE region_backlog SET fromPointId = ? WHERE segmentId = ?',
        [points[points.length - 1].id + 1, segmentId]
      );
    room -= points.length + lost.length * EFFORT_PER_LOST_PASS;
    if (room <= 0) break;
  }
  await savePasses(tx, await findPasses(atlas, paths));
  tx.changed(REGIONS_TOPIC);
  return room <= 0 || waiting.length === SEGMENTS_PER_STEP;
}

/** Brings regions and trips' places in line with the points, in short transactions. */
export async function catchUpRegions(
  db: Database,
  atlas: Atlas
): Promise<void> {
  await prepareToAdopt(db, atlas);
  const pace = createPace();
  for (;;) {
    const hasBacklog = await db.write((tx) => workOffStep(tx, atlas));
    const hasUnnamed = await nameSomeTrips(db, atlas);
    if (!hasBacklog && !hasUnnamed) return;
    await pace();
  }
}

/**
 * Catches up now, at once when the user waits for regions, and a while after other commits or a
 * failure. `whenInUse` holds a job back while the app is out of sight. It gives the way to stop.
 */
export function keepRegionsCaughtUp(
  db: Database,
  atlas: Atlas,
  whenInUse: (job: () => void) => (value: void) => void
): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let running = false;
  let wantedAgain = false;
  let stopped = false;

  const catchUp = whenInUse(() => {
    clearTimeout(timer);
    timer = undefined;
    wantedAgain = running;
    if (running || stopped) return;
    running = true;
    catchUpRegions(db, atlas)
      // What fails stays in the backlog, which the Footprint Map shows.
      .catch(catchUpLater)
      .finally(() => {
        running = false;
        if (wantedAgain) catchUp();
      });
  });
  function catchUpLater(): void {
    if (!stopped) timer ??= setTimeout(catchUp, WAIT_MS);
  }

  const unsubscribe = db.subscribe((changes) => {
    if (URGENT_TOPICS.some((topic) => changes.has(topic))) catchUp();
    else if (changes.has(BACKLOG_TOPIC)) catchUpLater();
  });
  catchUp();
  return () => {
    stopped = true;
    clearTimeout(timer);
    unsubscribe();
  };
}
