import { randomBytes } from 'node:crypto';
import {
  cpSync,
  readdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';

import { zipSync } from 'fflate';

import { MIGRATIONS } from '@/app/storage/openStorage';
import { sweepMediaFiles } from '@/entities/media/lib/mediaFiles';
import { changeSettings } from '@/entities/settings/lib/settings';
import { readEveryday } from '@/features/recording/lib/everyday';
import { openBackupPhone, sha256 } from '@tools/support/backupPhone';
import {
  backUpAt,
  createBackupWorld,
  goOffline,
  journalOf,
  NOTHING_MISSING,
  PASSPHRASE,
  restoreNewest,
  settingsOf,
} from '@tools/support/backupWorld';
import { testCrypto } from '@tools/support/drives/folderDrive';
import { fixAt, START_TS, walkEast } from '@tools/support/fixes';
import { storedAndRebuilt } from '@tools/support/rebuild';

import { deriveKey } from './head';
import { PART_BYTES, uploadSealed } from './sealedStream';
import { writeZip } from './zipStream';

let world;
beforeEach(() => (world = createBackupWorld()));
afterEach(() => world.close());

const all = ({ journal }, sql) => journal.db.read((reader) => reader.all(sql));
const stateOf = async (phone) => ({
  journal: await journalOf(phone),
  settings: await settingsOf(phone),
  files: [
    ...(await phone.parts.files.list('media')),
    ...(await phone.parts.files.list('staging')),
  ],
});

test('a new phone gets every row and file back, even media full of zip signatures', async () => {
  const inner = Buffer.from(zipSync({ 'journal.sqlite': randomBytes(50) }));
  const signatures = Buffer.alloc(
    PART_BYTES + 777,
    Buffer.concat([Buffer.from('PK\x07\x08'), inner])
  );
  const old = await world.usedPhone([
    signatures,
    Buffer.alloc(0),
    randomBytes(9),
  ]);
  await old.journal.db.write((tx) =>
    changeSettings(tx, {
      units: 'imperial',
      onboarding: { grant: 'old', always: true },
    })
  );
  await backUpAt(old, 200);

  const phone = await world.newPhone();
  const onboarding = { grant: 'new', always: false };
  await phone.journal.db.write((tx) => changeSettings(tx, { onboarding }));
  const announced = [];
  phone.journal.db.subscribe((changes) => announced.push(...changes.keys()));
  expect(await restoreNewest(phone, PASSPHRASE.normalize('NFD'))).toEqual({
    missing: NOTHING_MISSING,
    passphrase: 'adopted',
  });

  expect(await journalOf(phone)).toEqual(await journalOf(old));
  expect((await phone.originalHashes())[0]).toBe(sha256(signatures));
  expect(await settingsOf(phone)).toMatchObject({
    units: 'imperial',
    onboarding,
    backupInstallId: null,
    lastBackupAt: START_TS + 200_000,
  });
  expect(announced).toEqual(expect.arrayContaining(['everything', 'fog']));
  expect(await all(phone, 'PRAGMA journal_mode')).toEqual([
    { journal_mode: 'wal' },
  ]);
  expect(await backUpAt(phone, 300)).toEqual(NOTHING_MISSING);
});

describe('a restore that fails changes nothing', () => {
  let phone, before, folder, keys;
  beforeEach(async () => {
    await backUpAt(await world.usedPhone([randomBytes(2 * PART_BYTES)]), 200);
    phone = await world.usedPhone();
    before = await stateOf(phone);
    ({ folder } = world.drives[0]);
    keys = readdirSync(folder).sort();
  });
  afterEach(async () => expect(await stateOf(phone)).toEqual(before));

  const edit = (key, change) =>
    writeFileSync(join(folder, key), change(readFileSync(join(folder, key))));
  const flipAt = (index) => (bytes) =>
    Buffer.from(bytes).fill(bytes[index] ^ 1, index, index + 1);

  async function plant(entries) {
    const remote = {
      drive: world.drives[0],
      crypto: testCrypto,
      signal: new AbortController().signal,
    };
    const zip = writeZip(
      entries.map(([name, bytes]) => ({
        name,
        sizeBytes: bytes.length,
        content: [bytes],
      }))
    );
    await uploadSealed(
      remote,
      `backup-${2 * START_TS}-aa-bb`,
      await deriveKey(testCrypto, PASSPHRASE),
      zip
    );
  }

  test('with a wrong passphrase', () =>
    expect(restoreNewest(phone, 'not the one')).rejects.toThrow(
      /^Incorrect passphrase$/
    ));

  test('with any file flipped, cut short or exchanged, or a part missing', async () => {
    const firstPart = readFileSync(join(folder, keys[0]));
    for (const key of keys) {
      const good = readFileSync(join(folder, key));
      const changes = [
        flipAt(12),
        (bytes) => bytes.subarray(0, -1),
        () => Buffer.alloc(0),
      ];
      for (const change of key === keys[0]
        ? changes
        : [...changes, () => firstPart]) {
        edit(key, () => change(good));
        await expect(restoreNewest(phone)).rejects.toThrow(
          'damaged or incomplete'
        );
      }
      edit(key, () => good);
    }
    rmSync(join(folder, keys.at(-2)));
    await expect(restoreNewest(phone)).rejects.toThrow('damaged or incomplete');
  });

  test('with a newer format', async () => {
    edit(keys.at(-1), (bytes) => {
      const body = bytes.subarray(0, -32).fill(2, 9, 10);
      return Buffer.concat([body, Buffer.from(sha256(body), 'hex')]);
    });
    await expect(restoreNewest(phone)).rejects.toThrow('newer version');
  });

  test('with a newer database', async () => {
    const newer = await world.usedPhone();
    await newer.journal.db.maintain((writer) =>
      writer.exec(`PRAGMA user_version = ${MIGRATIONS.length + 1}`)
    );
    await backUpAt(newer, 900);
    await expect(restoreNewest(phone)).rejects.toThrow('newer version');
  });

  test('with an entry that is not ours, or no sound database', async () => {
    const junk = randomBytes(5000);
    for (const entries of [
      [['../outside', junk]],
      [['media/../../outside', junk]],
      [['journal.sqlite', junk]],
      [['journal.sqlite', Buffer.alloc(0)]],
    ]) {
      await plant(entries);
      await expect(restoreNewest(phone)).rejects.toThrow(
        'damaged or incomplete'
      );
    }
    expect(
      readdirSync(join(phone.folder, '..'), { recursive: true }).filter(
        (path) => path.includes('outside')
      )
    ).toEqual([]);
  });

  test('when cancelled or cut off at any call to the drive', async () => {
    const [backup] = await phone.service.listBackups();
    for (let step = 0; step <= keys.length; step++) {
      let calls = 0;
      world.drives[0].before = () => calls++ === step && goOffline();
      await expect(phone.service.restore(backup, PASSPHRASE)).rejects.toThrow(
        'cannot be reached'
      );
      calls = 0;
      world.drives[0].before = () =>
        calls++ === step && phone.service.cancel('restore');
      expect(await phone.service.restore(backup, PASSPHRASE)).toBeNull();
    }
  });

  test('when the phone fills up, or dies just before the swap', async () => {
    const { files } = phone.parts;
    const { move } = files;
    const crashed = `${phone.folder}-crashed`;
    let moves = 0;
    files.move = async (from, to) => {
      await move(from, to);
      if (++moves < 2) return;
      cpSync(phone.folder, crashed, { recursive: true });
      throw new Error('ENOSPC');
    };
    await expect(restoreNewest(phone)).rejects.toThrow('ENOSPC');

    const relaunched = await openBackupPhone(crashed, []);
    await relaunched.service.stop();
    await sweepMediaFiles(relaunched.journal.db, relaunched.parts.files);
    expect(await stateOf(relaunched)).toEqual(before);
    await relaunched.journal.db.close();
  });
});

test('a restore that replaced the journal succeeds, and tells of each clean-up that fails', async () => {
  const old = await world.usedPhone();
  await backUpAt(old, 200);
  const phone = await world.newPhone();
  const { parts } = phone;
  const { remove } = parts.files;
  parts.afterRestore = async () => {
    parts.files.remove = () => Promise.reject(new Error('EIO'));
    throw new Error('No location service');
  };
  expect(await restoreNewest(phone)).not.toBeNull();
  parts.files.remove = remove;
  expect(phone.untidy.map(String)).toEqual([
    'Error: No location service',
    'Error: EIO',
  ]);
  expect(await journalOf(phone)).toEqual(await journalOf(old));
});

test('a restore is refused while a trip is open, even one started meanwhile', async () => {
  await backUpAt(await world.usedPhone(), 200);
  const phone = await world.newPhone();
  world.drives[0].before = (call) =>
    call === 'download' && phone.journal.recorder.start();
  await expect(restoreNewest(phone)).rejects.toThrow('Finish your trip');
  await expect(restoreNewest(phone)).rejects.toThrow('Finish your trip');
  expect(await all(phone, 'SELECT state FROM trips')).toEqual([
    { state: 'recording' },
  ]);
  expect(await phone.parts.files.list('media')).toEqual([]);
});

test.each(['recording', 'paused'])(
  'a trip that was %s comes back finished at its last point',
  async (state) => {
    const old = await world.usedPhone();
    await old.journal.at(START_TS + 1000_000).start();
    await old.journal.deliver(walkEast(1000, 1100));
    if (state === 'paused') await old.journal.at(START_TS + 1200_000).pause();
    await backUpAt(old, 5000);
    const phone = await world.newPhone();
    await restoreNewest(phone);

    const [{ lastTs }] = await all(
      phone,
      'SELECT max(ts) AS lastTs FROM points WHERE accepted'
    );
    expect(lastTs).toBeGreaterThan(START_TS + 1090_000);
    expect((await all(phone, 'SELECT * FROM trips'))[1]).toMatchObject({
      state: 'finished',
      endTs: lastTs,
      pausedMs: 0,
    });
    const { stored, rebuilt } = await storedAndRebuilt(phone.journal.db);
    expect(stored).toEqual(rebuilt);
    expect(
      await all(old, 'SELECT state FROM trips WHERE endTs IS NULL')
    ).toEqual([{ state }]);
  }
);

test.each(['on', 'off'])(
  'always-on stays %s, whatever the backup was doing',
  async (mode) => {
    const old = await world.usedPhone();
    await old.journal.at(START_TS + 9000_000).setEveryday('on');
    await old.journal.deliver(walkEast(9000, 9050));
    await backUpAt(old, 9050);
    // This phone's clock is behind the other's.
    const phone = await world.newPhone();
    await phone.journal.at(START_TS + 2000_000).setEveryday(mode);
    await restoreNewest(phone);
    await phone.journal.deliver([fixAt(1999, 0), ...walkEast(2001, 2050)]);

    expect(await phone.journal.db.read(readEveryday)).toMatchObject({ mode });
    const [{ firstTs }] = await all(
      phone,
      `SELECT min(ts) AS firstTs FROM points WHERE ts BETWEEN ${START_TS + 1000_000} AND ${START_TS + 3000_000}`
    );
    expect(firstTs).toBe(mode === 'on' ? START_TS + 2001_000 : null);
  }
);
