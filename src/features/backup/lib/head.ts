// The small file that completes a sealed stream. docs/backup-format.md gives its layout.
import { strToU8 } from 'fflate';

import { fromHex, joinBytes, toHex, viewOf } from '@/shared/crypto/bytes';
import type { Cryptography } from '@/shared/crypto/crypto';

import { DamagedError, NewerFormatError, WrongPassphraseError } from './errors';

const MAGIC = strToU8('FOGMAPBK');
const VERSION = 1;
const ITERATIONS = 200_000;
const AT = {
  version: 8,
  salt: 10,
  size: 26,
  nonce: 34,
  streamKey: 46,
  checksum: 94,
};
const CHECKSUM_BYTES = 32;

/** A key derived from a passphrase. Its id is the salt, in hex. */
export interface PassphraseKey {
  id: string;
  bytes: Uint8Array;
}

export interface Head {
  keyId: string;
  sizeBytes: number;
  /** Gives the stream's own key. */
  unlock(key: PassphraseKey): Promise<Uint8Array>;
}

export async function deriveKey(
  crypto: Cryptography,
  passphrase: string,
  id = toHex(crypto.randomBytes(AT.size - AT.salt))
): Promise<PassphraseKey> {
  // Keyboards differ in how they compose accents and wide letters.
  const secret = strToU8(passphrase.normalize('NFKC'));
  return { id, bytes: await crypto.deriveKey(secret, fromHex(id), ITERATIONS) };
}

export async function encodeHead(
  crypto: Cryptography,
  key: PassphraseKey,
  streamKey: Uint8Array,
  sizeBytes: number
): Promise<Uint8Array> {
  const label = new Uint8Array(AT.nonce);
  label.set(MAGIC);
  viewOf(label).setUint16(AT.version, VERSION);
  label.set(fromHex(key.id), AT.salt);
  viewOf(label).setBigUint64(AT.size, BigInt(sizeBytes));
  const nonce = crypto.randomBytes(AT.streamKey - AT.nonce);
  const body = joinBytes(
    label,
    nonce,
    await crypto.seal({ key: key.bytes, nonce, label }, streamKey)
  );
  return joinBytes(body, await crypto.hash('sha256', body));
}

/** The checksum is what tells damage from a wrong passphrase. */
export async function decodeHead(
  crypto: Cryptography,
  bytes: Uint8Array
): Promise<Head> {
  const body = bytes.subarray(0, -CHECKSUM_BYTES);
  const intact =
    body.length >= AT.salt &&
    toHex(body.subarray(0, AT.version)) === toHex(MAGIC) &&
    toHex(await crypto.hash('sha256', body)) ===
      toHex(bytes.subarray(-CHECKSUM_BYTES));
  if (!intact) throw new DamagedError();
  if (viewOf(body).getUint16(AT.version) > VERSION)
    throw new NewerFormatError();
  if (body.length !== AT.checksum) throw new DamagedError();
  return {
    keyId: toHex(body.subarray(AT.salt, AT.size)),
    sizeBytes: Number(viewOf(body).getBigUint64(AT.size)),
    async unlock(key) {
      const streamKey = await crypto.open(
        {
          key: key.bytes,
          nonce: body.subarray(AT.nonce, AT.streamKey),
          label: body.subarray(0, AT.nonce),
        },
        body.subarray(AT.streamKey)
      );
      if (!streamKey) throw new WrongPassphraseError();
      return streamKey;
    },
  };
}
