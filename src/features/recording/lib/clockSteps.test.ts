import fc from 'fast-check';

import { durationMs, elapsedMs } from '@/entities/trip/lib/trip';
import { readTrip } from '@/entities/trip/lib/tripStore';
import { offsetBy } from '@/shared/geo/sphere';
import { DAY_MS } from '@/shared/time/clock';
import { noticeSteps } from '@/shared/time/noticeSteps';
import { fixAt, HOME, START_TS, walkEast } from '@tools/support/fixes';
import { openJournal } from '@tools/support/testJournal';

import { createRecorder } from './recorder';

let journal;
const at = (seconds) => journal.at(START_TS + seconds * 1000);
const query = (sql) => journal.db.read((reader) => reader.all(sql));
const trip = () => journal.db.read((reader) => readTrip(reader, 1));
const secondsOf = async (condition) =>
  (
    await query(
      `SELECT ts FROM points p JOIN segments s ON s.id = segmentId WHERE ${condition} ORDER BY ts`
    )
  ).map(({ ts }) => (ts - START_TS) / 1000);

beforeEach(async () => {
  journal = await openJournal();
});

describe('clocks', () => {
  test('a step back behind a batch that is still queued loses nothing', async () => {
    await at(0).start();
    await Promise.all([
      journal.deliver(walkEast(0, 100)),
      at(100 - 3600).deliver([]),
      journal.deliver(
        walkEast(101 - 3600, 200 - 3600, offsetBy(HOME, 151.5, 0))
      ),
    ]);
    await journal.recorder.finish();
    expect(await trip()).toMatchObject({
      endTs: START_TS + 200_000,
      distanceM: expect.closeTo(300, 0),
    });
  });

  test('a fix stamped in the future counts at its arrival, and recording goes on', async () => {
    await at(0).start();
    await at(10).deliver([fixAt(0, 0), fixAt(86_400 * 365, 15)]);
    await journal.deliver([fixAt(20, 30), fixAt(30, 45)]);
    expect(await secondsOf('accepted')).toEqual([0, 10, 20, 30]);
  });

  test('when the clock is set back, the trip carries on from where it was', async () => {
    await at(0).start();
    await journal.deliver(walkEast(0, 100));
    journal.restart();
    await at(100 - 3600).deliver([]);
    await journal.deliver(
      walkEast(101 - 3600, 200 - 3600, offsetBy(HOME, 151.5, 0))
    );
    expect(elapsedMs(await trip(), journal.clock.ts)).toBe(200_000);
    await journal.recorder.finish();
    expect(await trip()).toMatchObject({
      endTs: START_TS + 200_000,
      gapM: 0,
      distanceM: expect.closeTo(300, 0),
    });
  });

  test('when the clock is set back, always-on starts afresh and a finished trip takes no fixes', async () => {
    await at(0).setEveryday('on');
    await journal.recordTrip(walkEast(0, 100));
    await journal.deliver([fixAt(3600, 500)]);
    await at(50.5).deliver([fixAt(50.5, 900)]);
    expect(await secondsOf("source = 'everyday' AND accepted")).toEqual([
      50.5, 3600,
    ]);
    expect((await trip()).distanceM).toBeCloseTo(150, 0);
  });
});

/** A fix a second at 20 m/s, stamped this far ahead of the clock. */
const drive = (fromS, count, aheadS = 0) =>
  Array.from({ length: count }, (_, step) =>
    fixAt(fromS + step + aheadS, (fromS + step) * 20)
  );

describe('fixes stamped ahead of the clock', () => {
  test('a batched drive keeps every point, a second apart', async () => {
    await at(0).start();
    for (let fromS = 1; fromS <= 300; fromS += 30)
      await at(fromS + 29).deliver(drive(fromS, 30, 45));
    await journal.recorder.finish();
    expect(await secondsOf('accepted')).toEqual(
      Array.from({ length: 300 }, (_, step) => step + 1)
    );
  });

  test('at any batch size, with late arrivals and restarts, the drive is whole', () =>
    fc.assert(
      fc.asyncProperty(
        fc.constantFrom(1, 3, 10, 30),
        fc.constantFrom(2, 45, 3600),
        fc.infiniteStream(fc.tuple(fc.nat(100), fc.nat(20))),
        async (size, aheadS, chances) => {
          journal = await openJournal();
          await at(0).start();
          for (let fromS = 1; fromS <= 120; fromS += size) {
            const [lateness, luck] = chances.next().value;
            if (luck === 7) journal.restart();
            const lateS = (Math.min(size / 2, 3) * lateness) / 100;
            await at(fromS + size - 1 + lateS).deliver(
              drive(fromS, size, aheadS)
            );
          }
          await at(125).finish();
          expect((await trip()).distanceM).toBeCloseTo(119 * 20, -1);
          expect((await secondsOf('accepted')).length).toBeGreaterThan(110);
        }
      ),
      { numRuns: 25 }
    ));

  test.each(
    [0, 45].flatMap((aheadS) =>
      [
        [10, 0, 3e7],
        [10, 4, 3e7],
        [10, 9, 3e7],
        [10, 9, -3e7],
        [1, 0, 3e7],
        [1, 0, 300],
      ].map((row) => [aheadS, ...row])
    )
  )(
    '%i s ahead, in batches of %i, a date at %i that is %i s off harms no other fix',
    async (aheadS, size, index, offS) => {
      await at(0).start();
      for (let fromS = 1; fromS <= 60; fromS += size) {
        const batch = drive(fromS, size, aheadS);
        if (fromS === 21) batch[index].ts += offS * 1000;
        await at(fromS + size - 1).deliver(batch);
      }
      await journal.recorder.finish();
      expect((await secondsOf('accepted')).length).toBeGreaterThanOrEqual(59);
      expect((await trip()).distanceM).toBeCloseTo(59 * 20, -1);
    }
  );
});

describe('a clock that is set in mid-trip', () => {
  test.each(
    [DAY_MS, -DAY_MS, 40_000, -40_000].flatMap((stepMs) => [
      [stepMs, 'the clock'],
      [stepMs, 'the satellites'],
    ])
  )(
    'by %i ms, with fixes stamped by %s, changes neither duration nor distance',
    async (stepMs, stamper) => {
      let trueS = 0;
      const offMs = (seconds) => (seconds > 300 ? stepMs : 0);
      const clock = noticeSteps(
        { ...journal.clock, now: () => START_TS + trueS * 1000 + offMs(trueS) },
        () => trueS * 1000
      );
      const recorder = createRecorder(journal.db, clock);
      await recorder.start();
      for (trueS = 10; trueS <= 600; trueS += 10) {
        const aheadS = stamper === 'the clock' ? offMs(trueS) / 1000 : 0;
        await recorder.deliver(drive(trueS - 9, 10, aheadS));
        expect(elapsedMs(await trip(), clock.now())).toBe(trueS * 1000);
      }
      trueS = 600;
      await recorder.finish();
      expect(durationMs(await trip())).toBe(600_000);
      expect(await secondsOf('accepted')).toHaveLength(600);
      expect((await trip()).distanceM).toBeCloseTo(599 * 20, -1);
    }
  );

  test('forward while the app was dead is told by the fixes’ own times', async () => {
    await at(0).start();
    await journal.deliver(drive(1, 300));
    journal.restart();
    for (let fromS = 301; fromS <= 600; fromS += 10)
      await at(86_400 + fromS + 9).deliver(drive(fromS, 10));
    await journal.recorder.finish();
    expect(durationMs(await trip())).toBe(600_000);
    expect(await secondsOf('accepted')).toHaveLength(600);
  });

  test('a day that really passes, and a burst of late batches, are no step', async () => {
    await at(0).start();
    for (let fromS = 1; fromS <= 100; fromS += 10)
      await at(86_400 + fromS / 100).deliver(drive(fromS, 10));
    await at(86_401).finish();
    expect(durationMs(await trip())).toBe(86_401_000);
    expect((await secondsOf('accepted')).at(-1)).toBe(100);
  });
});
