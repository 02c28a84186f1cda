import { changeSettings } from '@/entities/settings/lib/settings';
import { DAY_MS } from '@/shared/time/clock';
import {
  backUpAt,
  createBackupWorld,
  restoreNewest,
} from '@tools/support/backupWorld';
import { START_TS, walkEast } from '@tools/support/fixes';

import { readReminder } from './reminder';

const ADD_OLD_IMPORTED_TRIP = `INSERT INTO trips (state, origin, startTs, endTs, startUtcOffsetMin)
  VALUES ('finished', 'imported', 1, 2, 0)`;

let world, phone;
beforeEach(async () => {
  world = createBackupWorld();
  phone = await world.usedPhone([]);
});
afterEach(() => world.close());

const dayTs = (day) => START_TS + day * DAY_MS;
const countOn = async (day, { journal } = phone) =>
  (await journal.db.read((reader) => readReminder(reader, dayTs(day))))
    ?.count ?? 0;
const write = (job) => phone.journal.db.write(job);

test('with no backup, it comes two weeks after the first trip, and can be put off for two more', async () => {
  expect([await countOn(13), await countOn(15)]).toEqual([0, 1]);
  await write((tx) => changeSettings(tx, { backupPutOffAt: dayTs(15) }));
  expect([await countOn(28), await countOn(30)]).toEqual([0, 1]);
});

test('old trips that were imported count from the import', async () => {
  phone = await world.newPhone();
  await write((tx) =>
    tx.exec(`${ADD_OLD_IMPORTED_TRIP};
             INSERT INTO imports (fileName, format, importedAt, pointCount) VALUES ('a.gpx', 'gpx', ${START_TS}, 2)`)
  );
  expect([await countOn(13), await countOn(15)]).toEqual([0, 1]);
});

test('after a backup it needs two weeks and a trip that the backup lacks', async () => {
  await backUpAt(phone, 200);
  expect(await countOn(81)).toBe(0);
  await phone.journal.recordTrip(walkEast(1000, 1050));
  expect([await countOn(13), await countOn(15)]).toEqual([0, 1]);
});

test('a trip that was open in the backup counts, and so does an old one imported since', async () => {
  await phone.journal.at(START_TS + 1000_000).start();
  await backUpAt(phone, 1000);
  await phone.journal.deliver(walkEast(1001, 1050));
  await phone.journal.recorder.finish();
  await write((tx) => tx.exec(ADD_OLD_IMPORTED_TRIP));
  expect(await countOn(15)).toBe(2);
});

test('a backup that release 0.1 made holds the trips that ended before it', async () => {
  await write((tx) => changeSettings(tx, { lastBackupAt: START_TS + 200_000 }));
  await phone.journal.recordTrip(walkEast(1000, 1050));
  expect(await countOn(15)).toBe(1);
});

test('another install’s backup counts only once it is restored', async () => {
  await backUpAt(phone, 200);
  const next = await world.usedPhone([]);
  expect(await countOn(15, next)).toBe(1);
  await restoreNewest(next);
  expect(await countOn(15, next)).toBe(0);
});
