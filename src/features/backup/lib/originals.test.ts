import { randomBytes } from 'node:crypto';
import { readdirSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';

import { keepWhileShown } from '@/entities/media/lib/mediaFiles';
import { readSettings } from '@/entities/settings/lib/settings';
import { eraseAllData } from '@/features/erase/lib/eraseAllData';
import { sha256 } from '@tools/support/backupPhone';
import {
  createBackupWorld,
  goOffline,
  NOTHING_MISSING,
  PASSPHRASE,
  restoreNewest,
} from '@tools/support/backupWorld';

import { PART_BYTES } from './sealedStream';
import { measureUsedSpace } from './usedSpace';

const ORIGINALS = [randomBytes(PART_BYTES + 1), randomBytes(4000)];
const HASHES = ORIGINALS.map(sha256);

let world, phone;
beforeEach(async () => {
  world = createBackupWorld();
  phone = await world.usedPhone(ORIGINALS);
  await phone.service.saver.turn(true);
});
afterEach(() => world.close());

const offloaded = async () =>
  (await phone.items()).map((item) => item.offloaded);
const switchTo = (index, leaveBehind = false) =>
  phone.service.connect(phone.service.drives[index], async () => leaveBehind);

test('originals leave encrypted, thumbnails stay, and opening needs the drive', async () => {
  await phone.service.saver.run();
  const { folder } = world.drives[0];
  expect((await phone.parts.files.list('media')).sort()).toEqual(
    (await phone.items()).map(({ thumbUri }) => thumbUri).sort()
  );
  expect(
    readdirSync(folder).some((key) =>
      readFileSync(join(folder, key)).includes(ORIGINALS[1].subarray(0, 32))
    )
  ).toBe(false);
  expect(
    await measureUsedSpace(phone.journal.db, phone.parts.files)
  ).toMatchObject({
    mediaBytes: 37,
    offloadedBytes: PART_BYTES + 4001,
    offloadedCount: 2,
  });
  expect(await phone.originalHashes()).toEqual(HASHES);

  world.drives[0].before = (_, key) => key?.endsWith('1') && goOffline();
  await expect(phone.originalHashes()).rejects.toThrow('cannot be reached');
  expect(await phone.parts.files.list('cache')).toEqual([]);
});

test('an original that is on show is offloaded, but keeps its file meanwhile', async () => {
  const [, { localUri }] = await phone.items();
  const release = keepWhileShown(localUri);
  await phone.service.saver.run();
  expect(await offloaded()).toEqual([1, 1]);
  expect(await phone.parts.files.sizeBytes(localUri)).toBe(4000);
  release();
});

test('an original stays until every part and the head are confirmed', async () => {
  for (const ending of ['.000000', '.000001', '.head']) {
    world.drives[0].before = (call, key) =>
      call === 'upload' && key.endsWith(ending) && goOffline();
    await phone.service.saver.run();
    expect(phone.status.saverStop.error).toMatchObject({
      trouble: 'unreachable',
    });
    expect(await offloaded()).toEqual([0, 0]);
    expect(await phone.originalHashes()).toEqual(HASHES);
  }
  world.drives[0].before = () => undefined;
  await phone.service.saver.run();
  expect(await offloaded()).toEqual([1, 1]);
  expect(phone.status.saverStop).toBeNull();
});

test('after two changes of passphrase and one of drive, the newest passphrase opens them all on a new phone', async () => {
  await phone.service.saver.run();
  await phone.service.setPassphrase('the second one');
  const third = randomBytes(10);
  await phone.attach(1, third);
  await phone.service.saver.resume();
  await phone.service.setPassphrase('the third one');
  await switchTo(1);
  await phone.service.backUp();
  world.drives[0].before = goOffline;

  const next = await world.newPhone(1);
  await restoreNewest(next, 'the third one');
  expect((await next.items()).map((item) => item.offloaded)).toEqual([1, 1, 1]);
  expect(await next.originalHashes()).toEqual([...HASHES, sha256(third)]);
});

test('a change of drive that cannot bring the originals asks, and can be undone', async () => {
  await phone.service.saver.run();
  world.drives[1].before = (call) => call === 'upload' && goOffline();
  await expect(switchTo(1, true)).rejects.toThrow('cannot be reached');
  world.drives[1].before = () => undefined;
  world.drives[0].before = goOffline;
  expect(await switchTo(1)).toBe(false);
  expect(await phone.journal.db.read(readSettings)).toMatchObject({
    backupProvider: 'drive0',
  });

  expect(await switchTo(1, true)).toBe(true);
  world.drives[0].before = () => undefined;
  await switchTo(0);
  expect(await phone.originalHashes()).toEqual(HASHES);
});

test('originals come back, and go again without a second copy unless the first is damaged', async () => {
  const { folder } = world.drives[0];
  await phone.service.saver.run();
  const [first, second] = await phone.items();
  await phone.service.bringOriginalsBack();
  expect(await offloaded()).toEqual([0, 0]);
  expect(await phone.originalHashes()).toEqual(HASHES);

  rmSync(join(folder, `${first.remoteKey}.000001`));
  await phone.service.saver.resume();
  expect(
    (await phone.items()).map(({ remoteKey }) =>
      [first.remoteKey, second.remoteKey].indexOf(remoteKey)
    )
  ).toEqual([-1, 1]);
  expect(await phone.originalHashes()).toEqual(HASHES);
});

test('one lost original does not keep the others from coming back', async () => {
  await phone.service.saver.run();
  rmSync(
    join(world.drives[0].folder, `${(await phone.items())[0].remoteKey}.head`)
  );
  await expect(phone.service.bringOriginalsBack()).rejects.toThrow(
    '1 of 2 originals'
  );
  expect(await offloaded()).toEqual([1, 0]);
});

test('Delete all data drops every secret, and an older backup still finds its originals', async () => {
  await phone.service.saver.run();
  await phone.service.backUp();
  await eraseAllData(phone.journal.db, async () => {});
  await phone.service.forget();
  expect(phone.secrets.size).toBe(0);

  await switchTo(0);
  await phone.service.setPassphrase('a fresh start');
  for (let count = 0; count < 4; count++) {
    phone.journal.clock.ts += 1000;
    await phone.service.backUp();
  }
  await phone.service.restore(
    (await phone.service.listBackups()).at(-1),
    PASSPHRASE
  );
  expect(await phone.originalHashes()).toEqual(HASHES);
});

test('a backup interrupts the saver, and loses nothing by it', async () => {
  let backingUp;
  world.drives[0].before = (call) =>
    void (call === 'upload' && (backingUp ??= phone.service.backUp()));
  await phone.service.saver.run();
  expect(await backingUp).toEqual(NOTHING_MISSING);
  expect(await offloaded()).toEqual([0, 0]);
  expect(await phone.originalHashes()).toEqual(HASHES);
});
