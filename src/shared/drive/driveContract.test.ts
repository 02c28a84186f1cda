import { createHash, randomBytes } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { folderShelf, testCrypto } from '@tools/support/drives/folderDrive';
import {
  HOSTED_DRIVES,
  startHostedDrive,
} from '@tools/support/drives/hostedDrives';
import { mockDropbox } from '@tools/support/drives/mockDropbox';
import { mockGoogleDrive } from '@tools/support/drives/mockGoogleDrive';
import { CLIENT_ID, REFRESH_TOKEN } from '@tools/support/drives/mockServer';

import { CancelledError } from './driveProvider';
import { DROPBOX } from './dropbox';
import { GOOGLE_DRIVE } from './googleDrive';
import { redeemCode } from './oauth';
import { createStandInDrive } from './standInDrive';

const HOSTED = [
  ...HOSTED_DRIVES,
  [
    'Google Drive, with only MD5 and a prompt search',
    GOOGLE_DRIVE,
    () => mockGoogleDrive('md5', 0),
  ],
];
const BYTES = randomBytes(5000);

const cleanUps = [];
afterEach(() => Promise.all(cleanUps.splice(0).map((cleanUp) => cleanUp())));

async function openHosted(service, makeApi) {
  const { server, choice } = await startHostedDrive(service, makeApi());
  cleanUps.push(server.close);
  const openAgain = () => choice.open(REFRESH_TOKEN);
  const spoilUploads = (fault) =>
    (server.faultAt = (_, { url }) =>
      url.pathname.includes('upload') ? fault : undefined);
  return { drive: openAgain(), openAgain, server, spoilUploads };
}

function openFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'drive-'));
  cleanUps.push(() => rmSync(folder, { recursive: true }));
  const shelf = folderShelf(folder);
  const { put } = shelf;
  const spoilUploads = (fault) => {
    shelf.put = (key, bytes) =>
      fault === 'full'
        ? Promise.reject(new Error('ENOSPC: no space left'))
        : put(key, bytes.subarray(1));
  };
  return { drive: createStandInDrive(shelf, testCrypto), spoilUploads };
}

const holds = async (drive, key, bytes) =>
  bytes.equals(await drive.download(key));

describe.each([
  ['a folder', openFolder],
  ...HOSTED.map(([name, service, makeApi]) => [
    name,
    () => openHosted(service, makeApi),
  ]),
])('the drive contract on %s', (_, open) => {
  test('stores, replaces and deletes, from one byte to a whole sealed part', async () => {
    const { drive } = await open();
    for (const bytes of [
      randomBytes(1),
      randomBytes(4 * 2 ** 20 + 16),
      BYTES,
    ]) {
      await drive.upload('a.0', bytes);
      expect(await holds(drive, 'a.0', bytes)).toBe(true);
      expect(await drive.list()).toEqual([
        { key: 'a.0', sizeBytes: bytes.length },
      ]);
    }
    await drive.delete('a.0');
    await drive.delete('a.0');
    expect(await drive.list()).toEqual([]);
    await expect(drive.download('a.0')).rejects.toMatchObject({
      trouble: 'missing',
    });
  });

  test('lists every page', async () => {
    const { drive } = await open();
    const keys = [...'abcdefgh'];
    for (const key of keys) await drive.upload(key, BYTES);
    expect((await drive.list()).map(({ key }) => key).sort()).toEqual(keys);
  });

  test.each([
    ['full', 'full'],
    ['garbled', 'unconfirmed'],
  ])(
    'an upload that meets "%s" fails and harms no other file',
    async (fault, trouble) => {
      const { drive, spoilUploads } = await open();
      await drive.upload('good', BYTES);
      spoilUploads(fault);
      await expect(drive.upload('next', BYTES)).rejects.toMatchObject({
        trouble,
      });
      expect(await holds(drive, 'good', BYTES)).toBe(true);
    }
  );

  test('refuses keys that are not plain names, and cancelled calls', async () => {
    const { drive } = await open();
    for (const key of ['../a', 'a/b', "it's", '', 'é']) {
      await expect(drive.upload(key, BYTES)).rejects.toMatchObject({
        trouble: 'refused',
      });
      await expect(drive.delete(key)).rejects.toMatchObject({
        trouble: 'refused',
      });
    }
    await expect(drive.upload('a', BYTES, AbortSignal.abort())).rejects.toThrow(
      CancelledError
    );
    expect(await drive.list()).toEqual([]);
  });
});

describe.each(HOSTED)('%s over a bad connection', (_, service, makeApi) => {
  async function everyCall(drive) {
    for (const key of 'abcda') await drive.upload(key, BYTES);
    const listed = (await drive.list()).length;
    await drive.delete('b');
    return [
      listed,
      await holds(drive, 'a', BYTES),
      (await drive.list()).map(({ key }) => key).sort(),
    ];
  }

  test.each([
    'down',
    'dropped',
    'replyLost',
    'limited',
    'expired',
    'garbled',
    'cutOff',
  ])('gets past "%s" at each request in turn', async (fault) => {
    for (let step = 0, reached = true; reached; step++) {
      const { drive, server } = await openHosted(service, makeApi);
      server.faultAt = (index) => (index === step ? fault : undefined);
      expect(await everyCall(drive)).toEqual([4, true, ['a', 'c', 'd']]);
      reached = server.requests.length > step;
    }
  });

  test('backs off for longer each time, then gives up', async () => {
    const { drive, server, spoilUploads } = await openHosted(service, makeApi);
    spoilUploads('down');
    await expect(drive.upload('a', BYTES)).rejects.toMatchObject({
      trouble: 'busy',
    });
    expect(server.pausesMs).toHaveLength(6);
    expect(server.pausesMs).toEqual([...server.pausesMs].sort((a, b) => a - b));
    expect(server.pausesMs[5]).toBeGreaterThanOrEqual(16_000);
  });

  test('a job under way outlasts half a minute offline, but one that begins offline fails in seconds', async () => {
    const { drive, server } = await openHosted(service, makeApi);
    const waitedMs = () => server.pausesMs.reduce((sum, ms) => sum + ms, 0);
    const { signal } = new AbortController();
    await drive.list(signal);
    server.faultAt = () => (waitedMs() < 30_000 ? 'dropped' : undefined);
    await drive.upload('a', BYTES, signal);
    expect(await holds(drive, 'a', BYTES)).toBe(true);

    server.pausesMs.length = 0;
    await expect(
      drive.list(new AbortController().signal)
    ).rejects.toMatchObject({
      trouble: 'unreachable',
    });
    expect(waitedMs()).toBeLessThanOrEqual(7000);
  });

  test('gives up on a stalled request, and stops one when cancelled', async () => {
    const { drive, server } = await openHosted(service, makeApi);
    const job = new AbortController();
    server.faultAt = () => (job.abort(), 'stalled');
    await expect(drive.list(job.signal)).rejects.toThrow(CancelledError);
    server.network.timeoutMs = 20;
    await expect(drive.list()).rejects.toMatchObject({
      trouble: 'unreachable',
    });
  });

  test('reports a refusal and a revoked sign-in without retrying', async () => {
    const { drive, server, spoilUploads } = await openHosted(service, makeApi);
    spoilUploads('refused');
    await expect(drive.upload('a', BYTES)).rejects.toMatchObject({
      trouble: 'refused',
    });
    server.revoked = true;
    await expect(drive.list()).rejects.toMatchObject({ trouble: 'signedOut' });
    expect(server.pausesMs).toEqual([]);
  });

  test('redeems a code only with its PKCE verifier', async () => {
    const { server } = await openHosted(service, makeApi);
    server.challenge = createHash('sha256')
      .update('verifier')
      .digest('base64url');
    const redeem = (code_verifier) =>
      redeemCode(
        service,
        { network: server.network, clientId: CLIENT_ID },
        { code: 'test-code', code_verifier, redirect_uri: 'app:/back' }
      );
    expect(await redeem('verifier')).toBe(REFRESH_TOKEN);
    await expect(redeem('another')).rejects.toMatchObject({
      trouble: 'signedOut',
    });
  });
});

test('Google Drive reaches its own uploads by id, and notices when another phone removes one', async () => {
  const { drive, server, openAgain } = await openHosted(GOOGLE_DRIVE, () =>
    mockGoogleDrive('sha256', Infinity)
  );
  await drive.upload('a', BYTES);
  expect(await openAgain().list()).toEqual([]);
  expect(await holds(drive, 'a', BYTES)).toBe(true);

  const { url, headers } = server.requests.at(-1);
  await server.network.fetch(url.origin + url.pathname, {
    method: 'DELETE',
    headers: { authorization: headers.authorization },
  });
  expect(await drive.list()).toEqual([]);
});

test('Dropbox waits as long as Retry-After says', async () => {
  const { drive, server } = await openHosted(DROPBOX, mockDropbox);
  server.faultAt = (index) => (index === 1 ? 'limited' : undefined);
  await drive.list();
  expect(server.pausesMs).toEqual([7000]);
});
