import { randomBytes } from 'node:crypto';

import { sha256 } from '@tools/support/backupPhone';
import {
  backUpAt,
  createBackupWorld,
  NOTHING_MISSING,
  PASSPHRASE,
  restoreNewest,
  settingsOf,
} from '@tools/support/backupWorld';
import {
  HOSTED_DRIVES,
  startHostedDrive,
} from '@tools/support/drives/hostedDrives';
import { START_TS } from '@tools/support/fixes';

const PHOTOS = [randomBytes(3000), randomBytes(4000)];

describe.each(HOSTED_DRIVES)('on %s', (_, service, makeApi) => {
  let hosted, world, phone;
  beforeEach(async () => {
    hosted = await startHostedDrive(service, makeApi());
    world = createBackupWorld([hosted.choice]);
    phone = await world.usedPhone([PHOTOS[0]]);
  });
  afterEach(() => world.close().finally(hosted.server.close));

  const offloaded = async () =>
    (await phone.items()).map((item) => item.offloaded);
  const reinstall = () => hosted.openLater().then(() => world.newPhone());
  const signInAgain = ({ service }) =>
    hosted.openLater().then(() => service.connect(hosted.choice, jest.fn()));
  const spoil = (fault, isSpoiled) =>
    (hosted.server.faultAt = (_, request) =>
      isSpoiled(request) ? fault : undefined);
  const isUpload = ({ url }) => url.pathname.includes('upload');

  async function runSaver() {
    await phone.service.saver.turn(true);
    await phone.service.saver.run();
  }

  async function removeFromDrive(prefix) {
    const drive = await hosted.openLater();
    for (const { key } of await drive.list())
      if (key.startsWith(prefix)) await drive.delete(key);
  }

  test('every original that left the phone is back after a reinstall, though the user never backed up', async () => {
    await runSaver();
    await phone.attach(1, PHOTOS[1]);
    await phone.service.saver.resume();
    expect(await offloaded()).toEqual([1, 1]);

    const next = await reinstall();
    expect((await restoreNewest(next)).missing).toEqual(NOTHING_MISSING);
    expect(await next.originalHashes()).toEqual(PHOTOS.map(sha256));
  });

  test('an original stays while the drive takes uploads but gives nothing back', async () => {
    spoil('refused', ({ url }) => /alt=media|download/.test(url.href));
    await runSaver();
    expect(phone.status.saverStop).toMatchObject({ by: 'failure' });
    expect(await offloaded()).toEqual([0]);
    expect(await phone.originalHashes()).toEqual([sha256(PHOTOS[0])]);
  });

  test('a full drive stops the saver, which says why and resumes', async () => {
    spoil('full', isUpload);
    await runSaver();
    expect(phone.status.saverStop.error).toMatchObject({ trouble: 'full' });
    spoil('full', () => false);
    await phone.service.saver.resume();
    expect(phone.status.saverStop).toBeNull();
    expect(await offloaded()).toEqual([1]);
  });

  test('originals that are gone from the drive are reported, and the backup that holds them stays', async () => {
    await backUpAt(phone, 200);
    phone.journal.clock.ts += 1000;
    await runSaver();
    await removeFromDrive('original-');
    const missing = { fileCount: 0, offloadedCount: 1, tripIds: [1] };
    for (const seconds of [301, 302, 303])
      expect(await backUpAt(phone, seconds)).toEqual(missing);

    const next = await reinstall();
    expect((await restoreNewest(next)).missing).toEqual(missing);
    const holder = (await next.service.listBackups()).at(-1);
    await next.service.restore(holder, PASSPHRASE);
    expect(await next.originalHashes()).toEqual([sha256(PHOTOS[0])]);
  });

  test.each([1, 2, 3, 4])(
    'the only backup outlasts a sign-in %i searches after it, and backups that then fail',
    async (searchCount) => {
      await backUpAt(phone, 200);
      for (let count = 0; count < searchCount; count++)
        await phone.service.listBackups();
      await phone.service.connect(hosted.choice, jest.fn());
      spoil('full', isUpload);
      for (const seconds of [301, 302])
        await expect(backUpAt(phone, seconds)).rejects.toThrow('full');
      const next = await reinstall();
      await restoreNewest(next);
      expect(await next.originalHashes()).toEqual([sha256(PHOTOS[0])]);
    }
  );

  test('a backup outlasts twenty seconds offline in its middle', async () => {
    const { pausesMs } = hosted.server;
    const waitedMs = () => pausesMs.reduce((sum, ms) => sum + ms, 0);
    let isCutOff = false;
    spoil(
      'dropped',
      (request) => (isCutOff ||= isUpload(request)) && waitedMs() < 20_000
    );
    expect(await backUpAt(phone, 200)).toEqual(NOTHING_MISSING);
    expect(waitedMs()).toBeGreaterThanOrEqual(20_000);
    const next = await reinstall();
    await restoreNewest(next);
    expect(await next.originalHashes()).toEqual([sha256(PHOTOS[0])]);
  });

  test('"Last backup" is the drive’s newest, after an older one is restored and after signing in again', async () => {
    for (const seconds of [200, 300]) await backUpAt(phone, seconds);
    const next = await reinstall();
    for (const each of [phone, next]) {
      const last = {
        lastBackupAt: START_TS + 300_000,
        lastBackupIsOwn: each === phone,
      };
      const [, older] = await each.service.listBackups();
      await each.service.restore(older, PASSPHRASE);
      expect(await settingsOf(each)).toMatchObject(last);
      await signInAgain(each);
      expect(await settingsOf(each)).toMatchObject(last);
    }
  });

  test.each([
    ['another passphrase', 'replaced', false],
    [PASSPHRASE, 'adopted', true],
  ])(
    'with the newest backup under "%s", an older one’s passphrase is %s',
    async (later, passphrase, isSet) => {
      await backUpAt(phone, 200);
      await phone.service.setPassphrase(later);
      await backUpAt(phone, 300);
      const next = await reinstall();
      const [, older] = await next.service.listBackups();
      expect(await next.service.restore(older, PASSPHRASE)).toMatchObject({
        passphrase,
      });
      expect((await settingsOf(next)).backupKeyId !== null).toBe(isSet);
    }
  );
});
