import { settleTrips } from '@/entities/footprint/lib/moving/tripMoves';
import { makeTrip } from '@/entities/footprint/lib/moving/tripSpan';
import { DAY_MS } from '@/shared/time/clock';
import { fixAt, START_TS, walkEast } from '@tools/support/fixes';
import { openJournal } from '@tools/support/testJournal';
import { make, readCard, spanAt } from '@tools/support/tripSpans';

import {
  dragHandle,
  movedUtcOffsetMin,
  newTripOf,
  nudgeHandle,
  NUDGE_MS,
} from './choice';
import { surveyDay, surveyTrip } from './scopes';

const tsAt = (seconds) => START_TS + seconds * 1000;

/** Four hours of always-on, heading east with a fix every ten seconds. */
async function alwaysOn() {
  const journal = await openJournal();
  await journal.at(START_TS).setEveryday('on');
  await journal.deliver(
    Array.from({ length: 1441 }, (_, at) => fixAt(at * 10, at * 40))
  );
  await journal.at(tsAt(14_401)).setEveryday('off');
  return journal.db;
}

test('a trip reaches half an hour into always-on, then further, but never into its neighbour', async () => {
  const db = await alwaysOn();
  await make(db, spanAt(0, 3000));
  const tripId = await make(db, spanAt(6000, 6600));
  expect(await surveyTrip(db, tripId)).toMatchObject({
    range: spanAt(4200, 8400),
    hasMore: true,
  });
  expect(await surveyTrip(db, tripId, 2)).toMatchObject({
    range: spanAt(3010, 14_400),
    hasMore: false,
  });
});

test('another trip within a made one is a pause in it, and keeps its points', async () => {
  const db = await alwaysOn();
  const innerId = await make(db, spanAt(1000, 2000));
  const inner = await readCard(db, innerId);
  const survey = await surveyDay(db, {
    fromTs: START_TS,
    toTs: START_TS + DAY_MS,
  });
  const { tripId } = await db.write((tx) =>
    makeTrip(tx, newTripOf(survey, spanAt(0, 3000)))
  );
  await settleTrips(db);
  expect((await readCard(db, tripId)).trip).toMatchObject({
    pausedMs: 1000_000,
    distanceM: expect.closeTo(2 * 990 * 4, -1),
    startUtcOffsetMin: 120,
  });
  expect(await readCard(db, innerId)).toEqual(inner);
});

test('a handle settles on a stop, halts there when nudged, and never passes the other', async () => {
  const journal = await openJournal();
  const tripId = await journal.recordTrip([
    ...walkEast(0, 600),
    ...walkEast(4200, 4800, fixAt(0, 900)),
  ]);
  const survey = await surveyTrip(journal.db, tripId);
  const { fromTs: arrivalTs } = survey.parts.find(
    ({ kind }) => kind === 'stop'
  );
  const drag = (span, ts) =>
    dragHandle(survey, span, 'toTs', survey.scale.shareOf(ts), 0.02);
  expect(drag(survey.range, arrivalTs + 50_000).toTs).toBe(arrivalTs);
  expect(drag(survey.range, tsAt(2000)).toTs).toBe(tsAt(2000));
  expect(drag(survey.range, tsAt(9000))).toEqual(survey.range);
  expect(drag(spanAt(2000, 3000), tsAt(0))).toEqual(spanAt(2000, 2001));
  const near = { fromTs: START_TS, toTs: arrivalTs + 4000 };
  const halted = nudgeHandle(survey, near, 'toTs', -NUDGE_MS);
  expect(halted.toTs).toBe(arrivalTs);
  expect(nudgeHandle(survey, halted, 'toTs', -NUDGE_MS).toTs).toBe(
    arrivalTs - NUDGE_MS
  );
});

test('an end that is trimmed back across a flight reads in the zone where it now lies', async () => {
  const journal = await openJournal();
  const lisbon = { lat: 38.72, lon: -9.14 };
  const tripId = await journal.recordTrip([
    ...walkEast(0, 600),
    ...walkEast(40_000, 40_600, lisbon),
  ]);
  const survey = await surveyTrip(journal.db, tripId);
  const offsetMin = (utcOffsetMin) =>
    movedUtcOffsetMin(survey, { ts: tsAt(40_600), utcOffsetMin }, tsAt(600));
  expect(offsetMin(60)).toBe(120);
  // The phone was in neither zone.
  expect(offsetMin(-300)).toBe(-300);
});
