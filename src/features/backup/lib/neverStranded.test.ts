import * as fc from 'fast-check';

import { deleteMediaItem } from '@/entities/media/lib/mediaStore';
import { sweepMediaFiles } from '@/entities/media/lib/mediaFiles';
import { eraseAllData } from '@/features/erase/lib/eraseAllData';
import { DAY_MS } from '@/shared/time/clock';
import { sha256 } from '@tools/support/backupPhone';
import {
  createBackupWorld,
  goOffline,
  PASSPHRASE,
  restoreNewest,
} from '@tools/support/backupWorld';
import { walkEast } from '@tools/support/fixes';

import { WrongPassphraseError } from './errors';

const PASSPHRASES = [PASSPHRASE, 'a later one'];

/** Each has its own size, by which its row tells what it must hold. */
const photoOf = (sizeBytes) => Buffer.alloc(sizeBytes, sizeBytes);

let world, phones, photoCount;
afterEach(() => world.close());

/** Two phones on one drive. The second was restored from the backup that the first one's saver made. */
async function start() {
  await world?.close();
  world = createBackupWorld();
  photoCount = 2;
  const first = await world.usedPhone([photoOf(1), photoOf(2)]);
  await first.service.saver.turn(true);
  await first.service.saver.run();
  const second = await world.newPhone();
  await restoreNewest(second);
  phones = [first, second];
}
beforeEach(() => (world = null));

function passTime(ms) {
  const ts = Math.max(...phones.map(({ journal }) => journal.clock.ts)) + ms;
  for (const { journal } of phones) journal.clock.ts = ts;
}

async function restoreWithEither({ service }, backup) {
  await service.restore(backup, PASSPHRASES[0]).catch((error) => {
    if (!(error instanceof WrongPassphraseError)) throw error;
    return service.restore(backup, PASSPHRASES[1]);
  });
}

const sweep = ({ journal, parts }) => sweepMediaFiles(journal.db, parts.files);
const connect = ({ service }, index) =>
  service.connect(service.drives[index % 2], async () => false);

const MOVES = {
  async attach(phone) {
    const [trip] = await phone.journal.db.read((reader) =>
      reader.all('SELECT id FROM trips')
    );
    const tripId = trip?.id ?? (await phone.journal.recordTrip(walkEast(0, 9)));
    await phone.attach(tripId, photoOf(++photoCount));
  },
  async removeItem(phone) {
    const [item] = await phone.items();
    if (item)
      await phone.journal.db.write((tx) => deleteMediaItem(tx, item.id));
    await sweep(phone);
  },
  runSaver: ({ service }) => service.saver.resume(),
  turnSaver: ({ service }, pick) => service.saver.turn(pick % 3 > 0),
  backUp: ({ service }) => service.backUp(),
  bringBack: ({ service }) => service.bringOriginalsBack(),
  setPassphrase: ({ service }, pick) =>
    service.setPassphrase(PASSPHRASES[pick % 2]),
  connect,
  async restore(phone, pick) {
    const backups = await phone.service.listBackups();
    if (backups.length > 0)
      await restoreWithEither(phone, backups[pick % backups.length]);
    await sweep(phone);
  },
  async erase(phone) {
    await phone.service.stop();
    await eraseAllData(phone.journal.db, () => sweep(phone));
    await phone.service.forget();
    await phone.service.setPassphrase(PASSPHRASE);
    for (const drive of world.drives) drive.before = () => undefined;
    await connect(phone, 0);
  },
};

/** What befalls a move at one of its calls to the drive. */
const MISHAPS = {
  none: () => undefined,
  outage: goOffline,
  cancel: ({ service, status }) =>
    status.job && service.cancel(status.job.kind),
  saverOff: ({ service }) => service.saver.turn(false),
  removal: ({ journal }) =>
    journal.db.write((tx) =>
      tx.exec(
        'DELETE FROM media_items WHERE id = (SELECT max(id) FROM media_items)'
      )
    ),
};

async function play([phoneIndex, move, pick, mishap, mishapCall]) {
  const phone = phones[phoneIndex];
  let callCount = 0;
  for (const drive of world.drives)
    drive.before = () =>
      (mishap === 'outage'
        ? callCount++ >= mishapCall
        : callCount++ === mishapCall) && MISHAPS[mishap](phone);
  passTime(DAY_MS / 3);
  await MOVES[move](phone, pick).catch((error) =>
    expect(error).toMatchObject({ trouble: 'unreachable' })
  );
  for (const drive of world.drives) drive.before = () => undefined;
}

/** The originals that have left a phone, and that no listed backup gives to a fresh install. */
async function findStranded() {
  const wanted = new Set();
  for (const phone of phones) {
    const items = await phone.items();
    const hashes = items.map(({ sizeBytes }) => sha256(photoOf(sizeBytes)));
    expect(await phone.originalHashes()).toEqual(hashes);
    items.forEach(({ offloaded }, i) => offloaded && wanted.add(hashes[i]));
  }
  for (const driveIndex of [0, 1])
    for (const backup of await (
      await world.newPhone(driveIndex)
    ).service.listBackups()) {
      if (wanted.size === 0) return [];
      const fresh = await world.newPhone(driveIndex);
      await restoreWithEither(fresh, backup);
      for (const hash of await fresh.originalHashes()) wanted.delete(hash);
    }
  return [...wanted];
}

async function openBothNextDay() {
  passTime(DAY_MS);
  for (const { service } of phones) await service.saver.run();
}

test('a phone backs up for itself once the other has replaced the backup that it was restored from', async () => {
  await start();
  for (const move of ['removeItem', 'attach', 'runSaver'])
    await play([0, move, 0, 'none', 0]);
  await openBothNextDay();
  expect(await findStranded()).toEqual([]);
});

test('after any mix of actions on two phones and two drives, each original is on its phone or in a listed backup', async () => {
  const step = fc.tuple(
    fc.constantFrom(0, 0, 1),
    fc.constantFrom(...Object.keys(MOVES), 'attach', 'runSaver', 'backUp'),
    fc.nat(5),
    fc.constantFrom(...Object.keys(MISHAPS), 'none', 'none'),
    fc.nat(15)
  );
  await fc.assert(
    fc.asyncProperty(
      fc.array(step, { minLength: 15, maxLength: 25 }),
      async (steps) => {
        await start();
        for (const each of steps) await play(each);
        await openBothNextDay();
        await openBothNextDay();
        expect(await findStranded()).toEqual([]);
      }
    ),
    { numRuns: 6 }
  );
}, 120_000);
