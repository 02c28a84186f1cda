import fc from 'fast-check';
import ngeohash from 'ngeohash';

import { deleteTrip } from '@/entities/footprint/lib/moving/tripDeletion';
import { readTrip } from '@/entities/trip/lib/tripStore';
import { haversineM } from '@/shared/geo/sphere';
import { START_TS, unrulyFixes } from '@tools/support/fixes';
import { readCells } from '@tools/support/fogCells';
import { gpsScripts } from '@tools/support/gpsScript';
import { storedAndRebuilt } from '@tools/support/rebuild';
import { openJournal } from '@tools/support/testJournal';

const RUNS = { numRuns: 60 };

const readOutcome = (db) =>
  db.read(async (reader) => {
    const points = await reader.all(
      'SELECT ts, lat, lon, accepted, segmentId FROM points ORDER BY ts'
    );
    const segmentIds = [
      ...new Set(
        points.filter((point) => point.accepted).map((point) => point.segmentId)
      ),
    ];
    return {
      trip: await readTrip(reader, 1),
      cells: await readCells(reader),
      points: points.map(({ segmentId, ...point }) => ({
        ...point,
        segment: point.accepted ? segmentIds.indexOf(segmentId) : null,
      })),
    };
  });

async function recordWhole(fixes) {
  const journal = await openJournal();
  await journal.at(START_TS).start();
  await journal.deliver(fixes);
  await journal.recorder.finish();
  return journal;
}

test('batches, restarts and late delivery change nothing, and the result equals a rebuild', () =>
  fc.assert(
    fc.asyncProperty(
      unrulyFixes,
      fc.infiniteStream(fc.constantFrom('on', 'on', 'cut', 'restart')),
      fc.nat(),
      async (fixes, choices, late) => {
        const journal = await openJournal();
        await journal.at(START_TS).start();
        const finishBefore =
          fixes.length - (late % Math.min(8, fixes.length + 1));
        let batch = [];
        for (const [index, fix] of fixes.entries()) {
          const choice = choices.next().value;
          if (choice !== 'on' || index === finishBefore)
            await journal.deliver(batch.splice(0));
          if (choice === 'restart') journal.restart();
          if (index === finishBefore)
            await journal.at(fixes.at(-1).ts).finish();
          batch.push(fix);
        }
        await journal.deliver(batch);
        await journal.recorder.finish();

        expect(await readOutcome(journal.db)).toEqual(
          await readOutcome((await recordWhole(fixes)).db)
        );
        const { stored, rebuilt } = await storedAndRebuilt(journal.db);
        expect(stored).toEqual(rebuilt);
      }
    ),
    RUNS
  ));

test('running totals equal a rebuild in mid-trip, across pauses', () =>
  fc.assert(
    fc.asyncProperty(
      unrulyFixes,
      fc.infiniteStream(
        fc.constantFrom('pause', 'resume', 'resume', null, null, null)
      ),
      async (fixes, taps) => {
        const journal = await openJournal();
        await journal.at(START_TS).setEveryday('on');
        await journal.recorder.start();
        for (const fix of fixes) {
          const tap = taps.next().value;
          if (tap) await journal.at(fix.ts)[tap]();
          await journal.deliver([fix]);
        }
        const { stored, rebuilt } = await storedAndRebuilt(journal.db);
        expect(stored).toEqual(rebuilt);
        const times = (await readOutcome(journal.db)).points.map(
          ({ ts }) => ts
        );
        expect(new Set(times).size).toBe(times.length);
      }
    ),
    RUNS
  ));

test('a rejected point never clears fog', () =>
  fc.assert(
    fc.asyncProperty(unrulyFixes, async (fixes) => {
      const { points, cells } = await readOutcome(
        (await recordWhole(fixes)).db
      );
      const cleared = new Set(cells.map(({ cellId }) => cellId));
      // Half the longest line, the clearing radius and a cell's diagonal.
      const outOfReach = (point) =>
        points.every(
          (other) => !other.accepted || haversineM(other, point) > 50 + 20 + 43
        );
      for (const point of points) {
        const isClear = cleared.has(ngeohash.encode(point.lat, point.lon, 8));
        if (point.accepted) expect(isClear).toBe(true);
        else if (outOfReach(point)) expect(isClear).toBe(false);
      }
    }),
    RUNS
  ));

test('deleting a trip leaves what the others alone would have made', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(unrulyFixes, { minLength: 2, maxLength: 3 }),
      fc.nat(),
      async (trips, pick) => {
        const journal = await openJournal();
        const tripIds = [];
        for (const [day, fixes] of trips.entries()) {
          tripIds.push(
            await journal.recordTrip(
              fixes.map((fix) => ({ ...fix, ts: fix.ts + day * 86_400_000 }))
            )
          );
        }
        const deletedId = tripIds[pick % tripIds.length];
        await journal.db.write((tx) => deleteTrip(tx, deletedId));

        const { stored, rebuilt } = await storedAndRebuilt(journal.db);
        expect(stored).toEqual(rebuilt);
        const left = await journal.db.read((reader) =>
          reader.all('SELECT DISTINCT tripId FROM segments ORDER BY 1')
        );
        expect(left.map(({ tripId }) => tripId)).toEqual(
          tripIds.filter((id) => id !== deletedId)
        );
      }
    ),
    { numRuns: 30 }
  ));

const legs = fc.array(
  fc.record({
    lengthM: fc.integer({ min: 150, max: 400 }),
    turn: fc.integer({ min: -120, max: 120 }),
    then: fc.constantFrom('stand', 'stray', 'stray in a stand'),
  }),
  { minLength: 3, maxLength: 5 }
);

test('a walk with strays and stands reads as the clean one, clears no fog at a stray, and agrees with a rebuild all along', () =>
  fc.assert(
    fc.asyncProperty(gpsScripts, legs, async (script, plan) => {
      const indoors = { accuracyM: 12, spreadM: 6, lastsS: 20 };
      let heading = 0;
      for (const { lengthM, turn, then } of plan) {
        heading += (turn * Math.PI) / 180;
        const go = (m) =>
          script.go(m * Math.cos(heading), m * Math.sin(heading));
        const astray = (act) =>
          script.astray(
            script.between(-2000, 2000),
            script.between(2500, 3000),
            act
          );
        go(lengthM);
        if (then === 'stray') astray(() => go(script.between(2, 150)));
        else script.stand(script.between(120, 900), indoors);
        if (then === 'stray in a stand')
          astray(() => script.stand(script.between(1, 200)));
        go(50);
      }
      const journal = await openJournal();
      await journal.at(START_TS).start();
      for (let at = 0; at < script.fixes.length; at += 7)
        await journal.deliver(script.fixes.slice(at, at + 7));
      const live = await storedAndRebuilt(journal.db);
      expect(live.stored).toEqual(live.rebuilt);
      await journal.recorder.finish();

      const outcome = await readOutcome(journal.db);
      expect(outcome).toEqual(
        await readOutcome((await recordWhole(script.fixes)).db)
      );
      expect(Math.abs(outcome.trip.distanceM / script.trueM - 1)).toBeLessThan(
        0.05
      );
      const cleared = new Set(outcome.cells.map(({ cellId }) => cellId));
      const rejected = outcome.points.filter(({ accepted }) => !accepted);
      expect(rejected.map(({ ts }) => ts)).toEqual([...script.strayTimes]);
      expect(
        rejected.filter(({ lat, lon }) =>
          cleared.has(ngeohash.encode(lat, lon, 8))
        )
      ).toEqual([]);
    }),
    { numRuns: 12 }
  ));
