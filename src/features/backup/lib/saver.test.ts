import { randomBytes } from 'node:crypto';
import { readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import * as fc from 'fast-check';

import { DAY_MS } from '@/shared/time/clock';
import { sha256 } from '@tools/support/backupPhone';
import {
  backUpAt,
  createBackupWorld,
  goOffline,
  restoreNewest,
} from '@tools/support/backupWorld';

import { readReminder } from './reminder';

const PHOTO = randomBytes(200_000);

let world, phone, saver, drive;
async function start() {
  world = createBackupWorld();
  phone = await world.usedPhone([PHOTO]);
  ({ saver } = phone.service);
  [drive] = world.drives;
  await saver.turn(true);
}
beforeEach(start);
afterEach(() => world.close());

const offloaded = async () =>
  (await phone.items()).map((item) => item.offloaded);
const keysOnDrive = (prefix) =>
  readdirSync(drive.folder).filter((key) => key.startsWith(prefix));
const clearDrive = (prefix) =>
  keysOnDrive(prefix).forEach((key) => rmSync(join(drive.folder, key)));
const backupNames = async () =>
  (await phone.service.listBackups()).map(({ name }) => name);
const failAt = (call, prefix) =>
  (drive.before = (made, key) =>
    made === call && key.startsWith(prefix) && goOffline());

async function restoredHashes(passphrase) {
  const next = await world.newPhone();
  await restoreNewest(next, passphrase);
  return next.originalHashes();
}

test('an uploaded original stays until its backup is confirmed, and is not uploaded again', async () => {
  failAt('upload', 'backup-');
  await saver.run();
  const uploaded = keysOnDrive('original-');
  expect(uploaded).toHaveLength(2);
  expect(await offloaded()).toEqual([0]);

  failAt('none');
  await saver.run();
  expect(await offloaded()).toEqual([1]);
  expect(keysOnDrive('original-')).toEqual(uploaded);
});

test('Back up now sends an original once, and the saver needs no backup of its own', async () => {
  await backUpAt(phone, 200);
  await saver.run();
  expect(await offloaded()).toEqual([1]);
  const [naming, ...others] = await phone.service.listBackups();
  expect(others).toEqual([]);
  expect(await restoredHashes()).toEqual([sha256(PHOTO)]);

  await saver.turn(false);
  await phone.service.bringOriginalsBack();
  await backUpAt(phone, 300);
  const [holding] = await phone.service.listBackups();
  expect(holding.sizeBytes - naming.sizeBytes).toBeGreaterThan(PHOTO.length);
});

test('an original that does not read back, or whose backup has gone, is saved again before it leaves', async () => {
  const spoilers = [
    () => clearDrive('backup-'),
    () => {
      const path = join(drive.folder, keysOnDrive('original-').sort()[0]);
      writeFileSync(path, readFileSync(path).reverse());
    },
  ];
  for (const spoil of spoilers) {
    await phone.service.bringOriginalsBack();
    await backUpAt(phone, 200 + 100 * spoilers.indexOf(spoil));
    spoil();
    phone.journal.clock.ts += 1000;
    await saver.run();
    expect(await offloaded()).toEqual([1]);
    expect(await restoredHashes()).toEqual([sha256(PHOTO)]);
  }
});

test('it backs up once a day, in place of its own last backup and of none that the user made', async () => {
  await saver.turn(false);
  for (const seconds of [201, 202, 203]) await backUpAt(phone, seconds);
  const usersOwn = await backupNames();
  await saver.turn(true);
  phone.journal.clock.ts += 1000;
  await saver.run();
  const [first] = await backupNames();

  await phone.attach(1, randomBytes(10));
  phone.journal.clock.ts += DAY_MS - 1;
  await saver.run();
  expect(await offloaded()).toEqual([1, 0]);
  phone.journal.clock.ts += 1;
  await saver.run();
  expect(await offloaded()).toEqual([1, 1]);
  const [second, ...others] = await backupNames();
  expect(second).not.toBe(first);
  expect(others).toEqual(usersOwn);
});

test('a cancel pauses it until it is resumed', async () => {
  drive.before = (call) => call === 'upload' && phone.service.cancel('offload');
  await saver.run();
  failAt('none');
  await saver.run();
  expect(phone.status.saverStop).toEqual({ by: 'user' });
  expect(await offloaded()).toEqual([0]);
  await saver.resume();
  expect(phone.status.saverStop).toBeNull();
  expect(await offloaded()).toEqual([1]);
});

test('originals that release 0.1 moved with no backup get one, even with the saver off', async () => {
  await saver.run();
  await saver.turn(false);
  clearDrive('backup-');
  await phone.journal.db.write((tx) =>
    tx.exec(
      `DELETE FROM settings WHERE name IN ('journalBackup', 'lastBackupAt')`
    )
  );
  const reminder = () =>
    phone.journal.db.read((reader) =>
      readReminder(reader, phone.journal.clock.ts)
    );
  expect(await reminder()).toEqual({ about: 'originals' });

  await saver.run();
  expect(await reminder()).toBeNull();
  expect(await restoredHashes()).toEqual([sha256(PHOTO)]);
});

test('it looks once a day for the backup that names what has left, and makes another if that has gone', async () => {
  await saver.run();
  await saver.turn(false);
  const names = await backupNames();
  phone.journal.clock.ts += DAY_MS;
  await saver.run();
  expect(await backupNames()).toEqual(names);

  clearDrive('backup-');
  await saver.run();
  expect(await backupNames()).toEqual([]);
  phone.journal.clock.ts += DAY_MS;
  await saver.run();
  expect(await restoredHashes()).toEqual([sha256(PHOTO)]);
});

test('whatever happens and wherever the connection drops, the newest backup gives back each original that left', async () => {
  let photoCount = 0;
  const moves = {
    attach: () => phone.attach(1, Buffer.from(`photo ${photoCount++}`)),
    run: () => saver.run(),
    resume: () => saver.resume(),
    backUp: () => phone.service.backUp(),
    newPassphrase: () => phone.service.setPassphrase('a later one'),
    bringBack: () => phone.service.bringOriginalsBack(),
  };
  const step = fc.tuple(fc.constantFrom(...Object.keys(moves)), fc.nat(20));
  await fc.assert(
    fc.asyncProperty(
      fc.array(step, { minLength: 6, maxLength: 10 }),
      async (steps) => {
        await world.close();
        await start();
        await phone.service.setPassphrase('a later one');
        await saver.run();
        for (const [move, callsLeft] of steps) {
          let callCount = 0;
          drive.before = () => callCount++ >= callsLeft && goOffline();
          phone.journal.clock.ts += DAY_MS / 2;
          await moves[move]().catch((error) =>
            expect(error).toMatchObject({ trouble: 'unreachable' })
          );
        }
        failAt('none');
        const states = await offloaded();
        const gone = (await phone.originalHashes()).filter((_, i) => states[i]);
        expect(await restoredHashes('a later one')).toEqual(
          expect.arrayContaining(gone)
        );
      }
    ),
    { numRuns: 8 }
  );
}, 60_000);
