import { readTrip } from '@/entities/trip/lib/tripStore';
import { fixAt, START_TS } from '@tools/support/fixes';
import { openJournal } from '@tools/support/testJournal';

import { createInbox, MAX_WAITING_FIXES } from './inbox';

let journal;
const at = (seconds) => journal.at(START_TS + seconds * 1000);
const exec = (sql) => journal.db.maintain((writer) => writer.exec(sql));
const trip = () => journal.db.read((reader) => readTrip(reader, 1));
const drive = (fromS, count) =>
  Array.from({ length: count }, (_, step) =>
    fixAt(fromS + step, (fromS + step) * 20)
  );
const refusePoints = (condition) =>
  exec(`CREATE TRIGGER fault BEFORE INSERT ON points WHEN ${condition}
    BEGIN SELECT RAISE(ABORT, 'A fault.'); END`);

beforeEach(async () => {
  journal = await openJournal();
  await at(0).start();
});

test('a fix that can never be stored is given up and told, and those around it are saved', async () => {
  await refusePoints(`new.ts = ${START_TS + 15_000}`);
  await expect(at(30).deliver(drive(1, 30))).rejects.toThrow('A fault.');
  expect(journal.recorder.saveState().loss).toBeNull();
  await expect(at(60).deliver(drive(31, 30))).rejects.toThrow('A fault.');
  await at(90).deliver(drive(61, 30));
  await journal.recorder.finish();

  const { failure, loss } = journal.recorder.saveState();
  expect([failure, loss.error.message]).toEqual([null, 'A fault.']);
  expect(await trip()).toMatchObject({
    pointCount: 89,
    distanceM: expect.closeTo(89 * 20, -1),
  });
});

test('while no fix can be stored every tap works, and the route follows once the fault has passed', async () => {
  await refusePoints('true');
  await expect(at(30).deliver(drive(1, 30))).rejects.toThrow('A fault.');
  await at(31).pause();
  await at(40).resume();
  await at(41).setEveryday('on');
  await at(42).setEveryday('off');
  await at(50).finish();
  expect(await trip()).toMatchObject({ state: 'finished', pausedMs: 9000 });

  await exec('DROP TRIGGER fault');
  await at(60).deliver([]);
  expect(journal.recorder.saveState()).toEqual({ failure: null, loss: null });
  expect((await trip()).pointCount).toBe(30);
});

test('Finish works when the last points cannot be stored, and says so', async () => {
  await at(60).deliver([...drive(1, 30), fixAt(60, 603)]);
  await refusePoints('true');
  await at(61).finish();
  expect((await trip()).state).toBe('finished');
  expect(journal.recorder.saveState().loss.error.message).toBe('A fault.');
});

test('what waits is thinned to a limit, and still spans the whole route', () => {
  const inbox = createInbox(journal.db, journal.clock);
  let droppedCount = 0;
  for (let fromS = 0; fromS < 120_000; fromS += 1000) {
    at(fromS + 1000);
    inbox.add(drive(fromS, 1000), 0);
    droppedCount += inbox.makeRoom();
  }
  const times = inbox.dueBy(0).map(({ fix }) => (fix.ts - START_TS) / 1000);
  expect(times.length).toBeLessThanOrEqual(MAX_WAITING_FIXES);
  expect(times.length + droppedCount).toBe(120_000);
  expect([times[0], times.at(-1)]).toEqual([0, 119_999]);
});

test('fixes that come faster than they are stored share a transaction', async () => {
  const write = jest.spyOn(journal.db, 'write');
  const fixes = drive(1, 80);
  await Promise.all(fixes.map((fix) => journal.deliver([fix])));
  expect(write).toHaveBeenCalledTimes(1);
  expect((await trip()).fixCount).toBe(80);
});

test('a fix that comes behind a queued Resume waits for it', async () => {
  await at(10).pause();
  await Promise.all([
    journal.deliver(drive(11, 1)),
    at(20).resume(),
    journal.deliver(drive(21, 5)),
  ]);
  expect((await trip()).fixCount).toBe(5);
});
