import { settleTrips } from '@/entities/footprint/lib/moving/tripMoves';
import { durationMs } from '@/entities/trip/lib/trip';
import { readOpenTrip, readTrip } from '@/entities/trip/lib/tripStore';
import { offsetBy } from '@/shared/geo/sphere';
import { HOUR_MS } from '@/shared/time/clock';
import { fixAt, HOME, START_TS, walkEast } from '@tools/support/fixes';
import { storedAndRebuilt } from '@tools/support/rebuild';
import { openJournal } from '@tools/support/testJournal';

import { readForgottenSinceTs } from './lastMovement';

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

describe('acceptance', () => {
  test('a stray that was believed is taken back, with its distance and its fog', async () => {
    const cellIds = () => query('SELECT cellId FROM fog_cells');
    await at(0).start();
    await journal.deliver(walkEast(0, 98));
    const cellsBefore = await cellIds();
    await journal.deliver(walkEast(99, 140, offsetBy(HOME, 148, 65)));
    expect((await trip()).distanceM).toBeGreaterThan(250);

    await journal.deliver([fixAt(141, 150)]);
    expect((await trip()).distanceM).toBeCloseTo(147, 0);
    expect(await cellIds()).toEqual(cellsBefore);
    expect(await secondsOf('NOT accepted')).toHaveLength(42);
  });

  test('a batch delivered again long after adds nothing, and an unseen old fix is stored as rejected', async () => {
    const fixes = Array.from({ length: 100 }, (_, step) =>
      fixAt(step * 10, step * 15)
    );
    await at(0).start();
    await journal.deliver(fixes);
    await journal.deliver([
      ...fixes,
      fixAt(5, 7),
      fixAt(-60, 0),
      { ...fixAt(991, 0), lat: NaN },
    ]);
    expect(await secondsOf('accepted')).toHaveLength(100);
    expect(await secondsOf('NOT accepted')).toEqual([5]);
  });
});

describe('taps', () => {
  test('double taps are harmless, and only one trip opens', async () => {
    expect(await Promise.all([at(0).start(), at(0).start()])).toEqual([1, 1]);
    await Promise.all([at(60).resume(), at(600).pause(), at(601).pause()]);
    await Promise.all([at(900).resume(), at(901).resume()]);
    expect(await Promise.all([at(1200).finish(), at(1201).finish()])).toEqual([
      1,
      null,
    ]);
    expect(durationMs(await trip())).toBe(15 * 60_000);
  });

  test('the UTC offsets at Start and Finish are kept, and do not alter the duration', async () => {
    journal.clock.offsetMin = 60;
    await at(0).start();
    journal.clock.offsetMin = 120;
    await at(600).finish();
    expect(await trip()).toMatchObject({
      startUtcOffsetMin: 60,
      endUtcOffsetMin: 120,
    });
    expect(durationMs(await trip())).toBe(600_000);
  });

  test('a forgotten trip ends at the last movement, without later wander and pauses', async () => {
    const wander = Array.from({ length: 12 }, (_, step) =>
      fixAt(600 + step * 300, 300, step % 2 ? 12 : -12)
    );
    const forgottenSince = () =>
      journal.db.read(async (reader) =>
        readForgottenSinceTs(
          reader,
          await readOpenTrip(reader),
          journal.clock.ts
        )
      );
    await at(0).start();
    await journal.deliver([...walkEast(0, 200), ...wander.slice(0, 4)]);
    expect(await forgottenSince()).toBeNull();
    await journal.deliver(wander.slice(4));
    await at(4000).pause();

    const restTs = await forgottenSince();
    expect((restTs - START_TS) / 1000).toBe(200);
    await at(5000).finish(restTs);
    await settleTrips(journal.db);
    await journal.deliver([fixAt(3990, 330)]);
    expect(await trip()).toMatchObject({
      endTs: restTs,
      pausedMs: 0,
      distanceM: expect.closeTo(300, 0),
    });
    const { stored, rebuilt } = await storedAndRebuilt(journal.db);
    expect(stored).toEqual(rebuilt);
  });
});

test.each([
  ['too poor', (s) => ({ ...fixAt(s, s * 1.5), accuracyM: 45 })],
  ['too fast', (s) => fixAt(s, 300 + (s - 200) * 80)],
])(
  'someone who went on with fixes %s to use has not stopped',
  async (_, fixOf) => {
    await at(0).start();
    await journal.deliver([
      ...walkEast(0, 200),
      ...Array.from({ length: 50 }, (_, step) => fixOf(210 + step * 10)),
    ]);
    expect(
      await journal.db.read(async (reader) =>
        readForgottenSinceTs(
          reader,
          await readOpenTrip(reader),
          START_TS + HOUR_MS
        )
      )
    ).toBeNull();
  }
);

describe('always-on', () => {
  const everyTenSeconds = (toS) =>
    Array.from({ length: toS / 10 }, (_, step) =>
      fixAt(step * 10 + 5, step * 15)
    );

  test('it records before a trip, in its pause and after it, and nothing twice', async () => {
    await at(10).setEveryday('on');
    await at(30).start();
    await at(50).pause();
    await at(70).resume();
    await at(90).finish();
    await at(110).setEveryday('off');
    await journal.deliver(everyTenSeconds(130));
    expect(await secondsOf("source = 'everyday'")).toEqual([
      15, 25, 55, 65, 95, 105,
    ]);
    expect(await secondsOf("source = 'trip'")).toEqual([35, 45, 75, 85]);
    expect((await trip()).distanceM).toBeCloseTo(30, 1);
  });

  test('a pause ends by the clock alone, and a fix from within it is never stored', async () => {
    await at(0).setEveryday('on');
    await at(20).setEveryday('paused');
    await at(100).start();
    await at(101).finish();
    journal.restart();
    await journal.deliver(everyTenSeconds(3640));
    expect(await secondsOf('true')).toEqual([5, 15, 3625, 3635]);
  });

  test('a day indoors with poor fixes every two seconds adds few rows', async () => {
    await at(0).setEveryday('on');
    const day = Array.from({ length: (24 * HOUR_MS) / 2000 }, (_, step) => ({
      ...fixAt(
        step * 2,
        600 * Math.sin(step * 1.7) + (step % 50 === 0 ? 2000 : 0),
        600 * Math.cos(step * 0.37)
      ),
      accuracyM: 35 + (step % 60),
    }));
    await journal.deliver(day);
    const rowCount = (await secondsOf('true')).length;
    expect(rowCount).toBeGreaterThan(0);
    expect(rowCount).toBeLessThan(2000);
  });
});
