import { describeFigures } from '@/entities/trip/lib/figureText';
import { durationMs } from '@/entities/trip/lib/trip';
import { readDay } from '@/features/editing/lib/days';
import { fixAt, START_TS, walkEast } from '@tools/support/fixes';
import { storedAndRebuilt } from '@tools/support/rebuild';
import { openJournal } from '@tools/support/testJournal';
import {
  adjust,
  make,
  readCard,
  readGround,
  spanAt,
} from '@tools/support/tripSpans';

import { cutSegments } from '../writing/pointWriter';
import { POINT_IDS_PER_SHIFT } from '../writing/segmentSplits';
import { deleteTrip, removeDroppedSegments } from './tripDeletion';
import { settleStep, settleTrips } from './tripMoves';
import { canContinue } from './tripReopening';
import { setTripSpan, spanOf } from './tripSpan';

let journal, db;
beforeEach(async () => ({ db } = journal = await openJournal()));

const at = (seconds) => journal.at(START_TS + seconds * 1000);
/** East at 10 m/s, with every fix a point. */
const ride = (fromS, toS) =>
  Array.from({ length: (toS - fromS) / 5 + 1 }, (_, step) =>
    fixAt(fromS + step * 5, (fromS + step * 5) * 10)
  );
const figuresOf = async (tripId) => {
  const { trip } = await readCard(db, tripId);
  return [Math.round(trip.distanceM / 10) * 10, durationMs(trip) / 1000];
};
const countCells = async () => (await readGround(db)).cells.length;
async function remove(tripId) {
  await db.write((tx) => deleteTrip(tx, tripId));
  await Promise.all([removeDroppedSegments(db), settleTrips(db)]);
}
async function expectRebuilt() {
  const { stored, rebuilt } = await storedAndRebuilt(db);
  expect(stored).toEqual(rebuilt);
}

test('always-on from before Start is taken in with its distance, and outlives the trip', async () => {
  await at(0).setEveryday('on');
  await journal.deliver(ride(0, 195));
  const tripId = await journal.recordTrip(ride(200, 400));
  await adjust(db, tripId, spanAt(100, 400));
  expect(await figuresOf(tripId)).toEqual([3000, 300]);
  await remove(tripId);
  const { points } = await readGround(db);
  expect(points.map(({ ts }) => ts)).toEqual(ride(0, 195).map(({ ts }) => ts));
  await expectRebuilt();
});

test('deleting a trimmed trip leaves what was trimmed off, and no fog of the line between', async () => {
  const tripId = await journal.recordTrip(ride(0, 400));
  await adjust(db, tripId, spanAt(0, 200));
  await remove(tripId);
  await expectRebuilt();
  const count = await countCells();
  ({ db } = journal = await openJournal());
  await journal.recordTrip(ride(205, 400));
  expect(count).toBe(await countCells());
});

test('cutting the point before a split brings back the fog of its line', async () => {
  const tripId = await journal.recordTrip(ride(0, 400));
  await adjust(db, tripId, spanAt(200, 400));
  const [{ origin, points }] = (
    await readDay(db, START_TS, journal.clock)
  ).pieces.filter((piece) => piece.origin.tripId === null);
  await db.write((tx) =>
    cutSegments(tx, [{ segmentId: origin.id, fromPointId: points.at(-1).id }])
  );
  await expectRebuilt();
});

test('a trip made while always-on records takes no later fix, and none is lost', async () => {
  await at(0).setEveryday('on');
  await journal.deliver(ride(0, 300));
  const tripId = await make(db, spanAt(100, 300));
  await journal.deliver(ride(305, 600));
  await at(601).setEveryday('off');
  expect(await figuresOf(tripId)).toEqual([2000, 200]);
  expect((await readGround(db)).points).toHaveLength(ride(0, 600).length);
  await expectRebuilt();
});

test('a span that lies within a stand holds no point', async () => {
  const stand = Array.from({ length: 200 }, (_, step) =>
    fixAt(210 + step * 10, 2000)
  );
  const tripId = await journal.recordTrip([...ride(0, 200), ...stand]);
  const first = await readCard(db, tripId);
  await adjust(db, tripId, spanAt(1000, 1010));
  expect((await readCard(db, tripId)).trip).toMatchObject({
    pointCount: 0,
    distanceM: 0,
  });
  await adjust(db, tripId, spanOf(first.trip));
  expect(await readCard(db, tripId)).toEqual(first);
});

test('ending at the last movement destroys nothing, and the poor fixes after it are no caveat', async () => {
  const indoors = Array.from({ length: 1500 }, (_, step) => ({
    ...fixAt(201 + step * 2, 300),
    accuracyM: 65,
  }));
  const tripId = await at(0).start();
  await journal.deliver([...walkEast(0, 200), ...indoors]);
  await at(3300).pause();
  const ground = await readGround(db);
  await at(4000).finish(START_TS + 200_000);
  await settleTrips(db);
  const caveat = async () => {
    const { trip, timeline } = await readCard(db, tripId);
    return describeFigures(trip, timeline, { units: 'metric', locale: 'en' })
      .caveat;
  };
  expect(await figuresOf(tripId)).toEqual([300, 200]);
  expect(await caveat()).toBeNull();
  expect(await readGround(db)).toEqual(ground);

  await adjust(db, tripId, spanAt(0, 4000));
  expect(await figuresOf(tripId)).toEqual([300, 3300]);
  expect(await caveat()).toBe('88% of GPS readings were too poor to use.');
});

test('a move of a long segment can be cut short at any step, and undone from there', async () => {
  const lastS = POINT_IDS_PER_SHIFT * 5 * 2.5;
  const laps = Array.from({ length: lastS / 5 + 1 }, (_, step) =>
    fixAt(step * 5, 400 * Math.cos(step / 10), 400 * Math.sin(step / 10))
  );
  const tripId = await journal.recordTrip(laps);
  const first = await readCard(db, tripId);
  for (const stepCount of [1, 2, 3, 5]) {
    await db.write((tx) => setTripSpan(tx, tripId, spanAt(0, lastS / 2)));
    for (let step = 0; step < stepCount; step++)
      expect(await db.write(settleStep)).toBe(true);
    await adjust(db, tripId, spanOf(first.trip));
    expect(await readCard(db, tripId)).toEqual(first);
  }
  await expectRebuilt();
}, 60_000);

test('always-on that shares the trip’s hours after a clock step is never taken in', async () => {
  await at(0).setEveryday('on');
  const tripId = await journal.recordTrip(ride(1000, 1400));
  await at(1100).setEveryday('on');
  await journal.deliver(
    ride(1100, 1300).map((fix) => ({ ...fix, lat: fix.lat + 0.1 }))
  );
  const first = await readCard(db, tripId);
  expect((await readGround(db)).points.length).toBeGreaterThan(
    first.trip.pointCount
  );
  await adjust(db, tripId, spanAt(1050, 1350));
  await adjust(db, tripId, spanOf(first.trip));
  expect(await readCard(db, tripId)).toEqual(first);
});

test('a bad span is refused and changes nothing', async () => {
  const tripId = await journal.recordTrip(ride(0, 100));
  const first = await readCard(db, tripId);
  await expect(adjust(db, tripId, spanAt(50, 40))).rejects.toThrow(
    'before it starts'
  );
  await expect(adjust(db, tripId, spanAt(0, NaN))).rejects.toThrow(
    'before it starts'
  );
  await expect(
    adjust(db, await at(200).start(), spanAt(0, 40))
  ).rejects.toThrow('finished');
  expect(await readCard(db, tripId)).toEqual(first);
});

describe('Continue', () => {
  test('makes a pause of the time between, in which trimmed points stay out', async () => {
    const tripId = await journal.recordTrip(ride(0, 300));
    await adjust(db, tripId, spanAt(0, 200));
    await at(1000).continueTrip(tripId);
    await journal.deliver(ride(1000, 1100));
    await journal.recorder.finish();
    expect(await figuresOf(tripId)).toEqual([3000, 300]);
    await adjust(db, tripId, spanAt(50, 1100));
    expect(await figuresOf(tripId)).toEqual([2500, 250]);
    await expectRebuilt();
  });

  test('goes on with the pause in which the trip was finished', async () => {
    const tripId = await at(0).start();
    await at(100).pause();
    await at(200).finish();
    await at(500).continueTrip(tripId);
    await at(600).finish();
    expect((await readCard(db, tripId)).pauses).toEqual([spanAt(100, 500)]);
    expect(await figuresOf(tripId)).toEqual([0, 200]);
  });

  test('never runs backwards after the clock was set back', async () => {
    const tripId = await journal.recordTrip(ride(1000, 1100));
    await at(0).continueTrip(tripId);
    await journal.deliver(ride(0, 100));
    await journal.recorder.finish();
    expect(await figuresOf(tripId)).toEqual([2000, 200]);
  });

  test('is for the newest card alone, while no trip is open', async () => {
    const older = await journal.recordTrip(ride(0, 100));
    const newer = await journal.recordTrip(ride(200, 300));
    await expect(at(400).continueTrip(older)).rejects.toThrow('newest');
    expect(await db.read((reader) => canContinue(reader, newer))).toBe(true);
    await at(500).start();
    expect(await db.read((reader) => canContinue(reader, newer))).toBe(false);
  });
});
