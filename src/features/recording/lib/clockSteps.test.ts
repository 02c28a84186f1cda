import { elapsedMs } from '@/entities/trip/lib/trip';
import { readTrip } from '@/entities/trip/lib/tripStore';
import { offsetBy } from '@/shared/geo/sphere';
import { fixAt, HOME, START_TS, walkEast } from '@tools/support/fixes';
import { openJournal } from '@tools/support/testJournal';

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
