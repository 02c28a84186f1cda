import { saveTimeline } from '@/entities/trip/lib/timelineStore';
import { endOf } from '@/entities/trip/lib/trip';
import {
  readOpenTrip,
  readPauses,
  readTrip,
  updateTrip,
} from '@/entities/trip/lib/tripStore';
import { extendSummary, finishSummary } from '@/entities/trip/lib/tripSummary';
import {
  EVERYTHING_TOPIC,
  type Database,
  type Transaction,
} from '@/shared/db/database';
import type { SqlReader } from '@/shared/db/sql';
import { createPace } from '@/shared/time/pace';

import { routeTopic } from '../footprint';
import { readRoutePage, ROUTE_PAGE_POINTS } from '../reading/pointReader';
import {
  countUndrafted,
  readDueTripId,
  resumeDraft,
  retireDraft,
  storeDraft,
} from './summaryDrafts';

const SUMMARY_DUE_TOPIC = 'summary-due';
const PAGES_PER_STEP = 2;
/** A recording's draft stays clear of its newest points, which the rules may yet take back. */
const DRAFT_LAG_POINTS = 1000;

/** A join can put a pause inside a segment, where it must not slow the trip's pace. */
export async function readJoinedPausesMs(
  reader: SqlReader,
  tripId: number
): Promise<number> {
  const [{ pausedMs }] = await reader.all<{ pausedMs: number }>(
    `WITH joined AS MATERIALIZED (SELECT startTs, endTs FROM segments WHERE tripId = ? AND edited)
     SELECT total(toTs - fromTs) AS pausedMs FROM trip_pauses p WHERE tripId = ? AND EXISTS (
       SELECT 1 FROM joined WHERE startTs <= p.fromTs AND endTs >= p.toTs)`,
    [tripId, tripId]
  );
  return pausedMs;
}

/** Takes a few pages into the draft, and at the last writes the summary. It says whether it did. */
async function summariseStep(
  tx: Transaction,
  tripId: number
): Promise<boolean> {
  const trip = (await readTrip(tx, tripId))!;
  const pauses = await readPauses(tx, tripId);
  const draft = await resumeDraft(tx, trip);
  const isResumed = draft.totals.pointCount > 0;
  for (let pageCount = 0; pageCount < PAGES_PER_STEP; pageCount++) {
    const page = await readRoutePage(tx, tripId, draft.timeline.last);
    extendSummary(draft, page, pauses);
    if (page.length === ROUTE_PAGE_POINTS) continue;
    const { figures, timeline } = finishSummary(draft, endOf(trip).ts, pauses);
    figures.recordedMs -= await readJoinedPausesMs(tx, tripId);
    await saveTimeline(tx, tripId, timeline);
    await updateTrip(tx, tripId, figures);
    await retireDraft(tx, tripId, isResumed);
    return true;
  }
  await storeDraft(tx, trip, draft, true);
  return false;
}

/**
 * Rewrites a trip's totals, timeline and stored route after its points changed. If more than one
 * short step is needed, the card stays as it was until `finishSummaries` has done the rest.
 */
export async function summariseTrip(
  tx: Transaction,
  tripId: number
): Promise<void> {
  if (!(await summariseStep(tx, tripId))) tx.changed(SUMMARY_DUE_TOPIC);
  tx.changed(routeTopic(tripId), [Number.MIN_SAFE_INTEGER]);
}

/** For after each batch of fixes, so that Finish has only the open trip's last points left to do. */
export async function summariseAhead(tx: Transaction): Promise<void> {
  if ((await countUndrafted(tx)) < ROUTE_PAGE_POINTS + DRAFT_LAG_POINTS) return;
  const trip = (await readOpenTrip(tx))!;
  const draft = await resumeDraft(tx, trip);
  const page = await readRoutePage(tx, trip.id, draft.timeline.last);
  if (page.length < ROUTE_PAGE_POINTS) return;
  extendSummary(draft, page, await readPauses(tx, trip.id));
  await storeDraft(tx, trip, draft, false);
}

/** In short transactions. Two runs at once share the work, and a kill loses none of it. */
export async function finishSummaries(db: Database): Promise<void> {
  const pace = createPace();
  const step = async (tx: Transaction) => {
    const tripId = await readDueTripId(tx);
    if (tripId !== null) await summariseStep(tx, tripId);
    return tripId !== null;
  };
  do await pace();
  while (await db.write(step));
}

/** Now, and whenever one falls due. After a failure, the next that does or the next launch tries again. */
export function keepSummariesFinished(
  db: Database,
  onError: (error: unknown) => void
): void {
  db.subscribe((changes) => {
    if (changes.has(SUMMARY_DUE_TOPIC) || changes.has(EVERYTHING_TOPIC))
      finishSummaries(db).catch(onError);
  });
  finishSummaries(db).catch(onError);
}
