import { randomBytes } from 'node:crypto';
import { readdirSync } from 'node:fs';

import { sweepMediaFiles } from '@/entities/media/lib/mediaFiles';
import {
  backUpAt,
  createBackupWorld,
  goOffline,
  journalOf,
  restoreNewest,
  settingsOf,
} from '@tools/support/backupWorld';
import { START_TS, walkEast } from '@tools/support/fixes';

import { PART_BYTES } from './sealedStream';

let world;
beforeEach(() => (world = createBackupWorld()));
afterEach(() => world.close());

async function backupTimes({ service }) {
  return (await service.listBackups()).map(
    ({ createdAt }) => (createdAt - START_TS) / 1000
  );
}

test('a backup that fails at any step is not listed, and the last good one still restores', async () => {
  const phone = await world.usedPhone([randomBytes(PART_BYTES)]);
  await backUpAt(phone, 200);
  for (let step = 0; step < 4; step++) {
    let calls = 0;
    world.drives[0].before = (call) =>
      call !== 'delete' && calls++ >= step && goOffline();
    await expect(backUpAt(phone, 300)).rejects.toThrow('cannot be reached');
    world.drives[0].before = (call) =>
      call === 'upload' && phone.service.cancel('backup');
    expect(await backUpAt(phone, 300)).toBeNull();
    expect(await backupTimes(phone)).toEqual([200]);
  }
  expect(await settingsOf(phone)).toMatchObject({
    lastBackupAt: START_TS + 200_000,
  });
  expect(readdirSync(world.drives[0].folder)).toHaveLength(3);
  const next = await world.newPhone();
  await restoreNewest(next);
  expect(await journalOf(next)).toEqual(await journalOf(phone));
});

test('an install keeps its own three newest backups and never prunes another’s', async () => {
  const old = await world.usedPhone();
  for (const seconds of [201, 202, 203, 204]) await backUpAt(old, seconds);
  const phone = await world.newPhone();
  await restoreNewest(phone);
  // The last is made with the clock set back.
  for (const seconds of [301, 302, 303, 150]) await backUpAt(phone, seconds);
  expect(await backupTimes(phone)).toEqual([303, 302, 204, 203, 202, 150]);
});

test('a backup that lacks a lost file says so, and keeps every backup that may hold it', async () => {
  const phone = await world.usedPhone();
  await backUpAt(phone, 201);
  await phone.parts.files.remove((await phone.items())[0].localUri);
  for (const seconds of [202, 203, 204])
    expect(await backUpAt(phone, seconds)).toMatchObject({ fileCount: 1 });
  expect(await backupTimes(phone)).toEqual([204, 203, 202, 201]);
});

test('stopping ends a backup under way, and leaves nothing of it', async () => {
  const phone = await world.usedPhone([randomBytes(2 * PART_BYTES)]);
  let backingUp;
  await new Promise((resolve) => {
    world.drives[0].before = (call) => call === 'upload' && resolve();
    backingUp = backUpAt(phone, 200);
  });
  await phone.service.stop();
  expect(phone.status.job).toBeNull();
  expect(await backingUp).toBeNull();
  expect(await backupTimes(phone)).toEqual([]);
  expect(await phone.parts.files.list('staging')).toEqual([]);
});

test('recording and deleting go on during a backup, which holds the earlier moment', async () => {
  const phone = await world.usedPhone([
    randomBytes(PART_BYTES),
    randomBytes(50),
  ]);
  const before = await journalOf(phone);
  let sweep;
  world.drives[0].before = async (call) => {
    if (call !== 'upload' || sweep) return;
    await phone.journal.recordTrip(walkEast(500, 520));
    await phone.journal.db.write((tx) => tx.exec('DELETE FROM media_items'));
    sweep = sweepMediaFiles(phone.journal.db, phone.parts.files);
  };
  await backUpAt(phone, 200);
  await sweep;
  await restoreNewest(phone);
  expect(await journalOf(phone)).toEqual(before);
});
