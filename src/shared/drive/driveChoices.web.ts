import { deviceCrypto } from '@/shared/crypto/deviceCrypto';

import { DriveError, type DriveChoice } from './driveProvider';
import { DROPBOX } from './dropbox';
import { GOOGLE_DRIVE } from './googleDrive';
import { systemNetwork } from './http';
import { withRetries } from './retries';
import { createStandInDrive, type Shelf } from './standInDrive';

/** Cache Storage, because the database and media are in the origin's file system and this must outlive them. */
async function openStore(): Promise<Cache> {
  if (!navigator.onLine) throw new DriveError('unreachable');
  return caches.open('stand-in-drive');
}

const browserShelf: Shelf = {
  put: async (key, bytes) =>
    (await openStore()).put(`/${key}`, new Response(bytes as BodyInit)),
  async get(key) {
    const stored = await (await openStore()).match(`/${key}`);
    return stored ? new Uint8Array(await stored.arrayBuffer()) : null;
  },
  async list() {
    const store = await openStore();
    return Promise.all(
      (await store.keys()).map(async (request) => ({
        key: new URL(request.url).pathname.slice(1),
        sizeBytes: (await (await store.match(request))?.blob())?.size ?? 0,
      }))
    );
  },
  remove: async (key) => void (await (await openStore()).delete(`/${key}`)),
};

const standIn: DriveChoice = {
  id: 'stand-in',
  name: 'Stand-in drive',
  signIn: async () => 'no account',
  // The browser knows when it is offline, so a job that begins so fails at once.
  open: () =>
    withRetries(
      systemNetwork,
      createStandInDrive(browserShelf, deviceCrypto),
      0
    ),
};

export const DRIVE_CHOICES: DriveChoice[] = [
  ...[GOOGLE_DRIVE, DROPBOX].map(({ id, name }) => ({
    id,
    name,
    unavailable: 'Only in the phone app.',
    signIn: async () => null,
    open(): never {
      throw new DriveError('signedOut');
    },
  })),
  standIn,
];
