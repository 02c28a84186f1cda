import { execFileSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { crc32 as referenceCrc32 } from 'node:zlib';

import unzip from 'extract-zip';
import * as fc from 'fast-check';

import { deviceCrypto as webCrypto } from '@/shared/crypto/deviceCrypto.web';
import { crc32 } from '@/shared/files/crc32';
import { sha256 } from '@tools/support/backupPhone';
import {
  backUpAt,
  createBackupWorld,
  journalOf,
  restoreNewest,
} from '@tools/support/backupWorld';
import { openNodeConnection } from '@tools/support/nodeConnection';

import { PART_BYTES } from './sealedStream';
import { readZip, writeZip } from './zipStream';

let world;
beforeEach(() => (world = createBackupWorld()));
afterEach(() => world.close());

async function collect(chunks) {
  const pieces = [];
  for await (const chunk of chunks) pieces.push(chunk);
  return Buffer.concat(pieces);
}

test('the script in the docs and another zip library open a backup and an offloaded original', async () => {
  const [moved, kept] = [randomBytes(PART_BYTES), randomBytes(PART_BYTES + 3)];
  const phone = await world.usedPhone([moved]);
  await phone.service.saver.turn(true);
  await phone.service.saver.run();
  await phone.service.saver.turn(false);
  await phone.attach(1, kept);
  await phone.service.setPassphrase('später');
  await backUpAt(phone, 200);

  const cwd = world.drives[0].folder;
  const script = /```js\n(.*?)```/s.exec(
    readFileSync('docs/backup-format.md', 'utf8')
  )[1];
  const decrypt = (name, outPath, env) =>
    execFileSync(process.execPath, ['-', name, outPath], {
      cwd,
      env,
      input: script,
    });
  const streamOf = (kind) =>
    readdirSync(cwd)
      .sort()
      .findLast((key) => key.startsWith(kind))
      .split('.')[0];
  const read = (path) => readFileSync(join(cwd, path));

  decrypt(streamOf('backup-'), 'out.zip', { PASSPHRASE: 'später' });
  await unzip(join(cwd, 'out.zip'), { dir: cwd });
  const database = openNodeConnection(join(cwd, 'journal.sqlite'));
  const items = await database.all('SELECT * FROM media_items ORDER BY id');
  await database.close();
  expect(sha256(read(items[1].localUri))).toBe(sha256(kept));

  decrypt(streamOf('key-'), 'out.key', { PASSPHRASE: 'später' });
  decrypt(items[0].remoteKey, 'out.jpg', { KEY_FILE: 'out.key' });
  expect(sha256(read('out.jpg'))).toBe(sha256(moved));

  const keys = Object.values(JSON.parse(phone.secrets.get('backup-keys')));
  for (const secret of [
    'später',
    'token-for',
    ...keys,
    ...keys.map((hex) => Buffer.from(hex, 'hex')),
  ])
    expect(read('out.zip').includes(secret)).toBe(false);
});

test('WebCrypto opens what the phone sealed, and the phone what WebCrypto sealed', async () => {
  const phone = await world.usedPhone();
  await phone.service.backUp();
  const browser = await world.newPhone();
  browser.parts.crypto = webCrypto;
  await expect(restoreNewest(browser, 'wrong')).rejects.toThrow(
    'Incorrect passphrase'
  );
  await restoreNewest(browser);
  browser.journal.at(phone.journal.clock.ts + 1);
  await browser.service.backUp();
  const next = await world.newPhone();
  await restoreNewest(next);
  expect(await journalOf(next)).toEqual(await journalOf(phone));
});

test('the checksum equals zlib’s, wherever the bytes are split', () =>
  fc.assert(
    fc.property(
      fc.uint8Array({ maxLength: 200, size: 'max' }),
      fc.nat(200),
      (bytes, at) => {
        expect(
          crc32(bytes.subarray(at), crc32(bytes.subarray(0, at))) >>> 0
        ).toBe(referenceCrc32(bytes));
      }
    )
  ));

test('a zip reads back the same, however it arrives in pieces', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(fc.uint8Array(), { minLength: 1 }),
      fc.integer({ min: 1, max: 99 }),
      async (contents, step) => {
        const zip = await collect(
          writeZip(
            contents.map((bytes, index) => ({
              name: `é${index}`,
              sizeBytes: bytes.length,
              content: [bytes],
            }))
          )
        );
        async function* pieces() {
          for (let at = 0; at < zip.length; at += step)
            yield zip.subarray(at, at + step);
        }
        const read = [];
        for await (const { name, content } of readZip(pieces()))
          read.push([name, ...(await collect(content))]);
        expect(read).toEqual(
          contents.map((bytes, index) => [`é${index}`, ...bytes])
        );
      }
    )
  ));
