// Bytes of any length on a drive: sealed parts, then a head, whose arrival makes them count.
import { strToU8 } from 'fflate';

import { viewOf } from '@/shared/crypto/bytes';
import type { Cryptography, GcmInput } from '@/shared/crypto/crypto';
import { isTrouble, type DriveProvider } from '@/shared/drive/driveProvider';

import { DamagedError, WrongPassphraseError } from './errors';
import { decodeHead, encodeHead, type Head, type PassphraseKey } from './head';

/** Small enough for one request to either drive. */
export const PART_BYTES = 4 * 2 ** 20;

const TAG_BYTES = 16;

/** A drive, for the length of one job. */
export interface Remote {
  drive: DriveProvider;
  crypto: Cryptography;
  signal: AbortSignal;
}

export const headKey = (name: string): string => `${name}.head`;

const partKey = (name: string, index: number) =>
  `${name}.${String(index).padStart(6, '0')}`;

/** All of a stream's files, in the order that they are written. */
export function keysOfStream(name: string, sizeBytes: number): string[] {
  const length = Math.ceil(sizeBytes / PART_BYTES);
  return [
    ...Array.from({ length }, (_, index) => partKey(name, index)),
    headKey(name),
  ];
}

function partInput(
  key: Uint8Array,
  name: string,
  index: number,
  last: boolean
): GcmInput {
  const nonce = new Uint8Array(12);
  viewOf(nonce).setUint32(7, index);
  nonce[11] = Number(last);
  return { key, nonce, label: strToU8(name) };
}

export async function uploadSealed(
  { drive, crypto, signal }: Remote,
  name: string,
  key: PassphraseKey,
  content: AsyncIterable<Uint8Array> | Iterable<Uint8Array>
): Promise<void> {
  const streamKey = crypto.randomBytes(32);
  const part = new Uint8Array(PART_BYTES);
  let filledBytes = 0;
  let index = 0;
  let sizeBytes = 0;

  async function sendPart(last: boolean): Promise<void> {
    const input = partInput(streamKey, name, index, last);
    const sealed = await crypto.seal(input, part.subarray(0, filledBytes));
    await drive.upload(partKey(name, index++), sealed, signal);
    filledBytes = 0;
  }

  for await (const chunk of content) {
    sizeBytes += chunk.length;
    for (let offset = 0; offset < chunk.length;) {
      if (filledBytes === PART_BYTES) await sendPart(false);
      const piece = chunk.subarray(offset, offset + PART_BYTES - filledBytes);
      part.set(piece, filledBytes);
      filledBytes += piece.length;
      offset += piece.length;
    }
  }
  if (filledBytes > 0) await sendPart(true);
  await drive.upload(
    headKey(name),
    await encodeHead(crypto, key, streamKey, sizeBytes),
    signal
  );
}

/** The head goes first, so that a stream is never listed without its parts. */
export async function deleteStream(
  drive: DriveProvider,
  name: string,
  signal?: AbortSignal
): Promise<void> {
  await drive.delete(headKey(name), signal);
  for (const { key } of await drive.list(signal))
    if (key.startsWith(`${name}.`)) await drive.delete(key, signal);
}

/** For a failed upload's `catch`. What it left only wastes space, so the failure does not wait. */
export function discarding(
  { drive }: Remote,
  name: string
): (error: unknown) => never {
  return (error) => {
    deleteStream(drive, name).catch(() => undefined);
    throw error;
  };
}

function download({ drive, signal }: Remote, key: string): Promise<Uint8Array> {
  return drive.download(key, signal).catch((error) => {
    throw isTrouble(error, 'missing') ? new DamagedError(error) : error;
  });
}

/** The size of each file on the drive, by its key. */
export type Listing = Map<string, number>;

export async function listFiles({ drive, signal }: Remote): Promise<Listing> {
  const files = await drive.list(signal);
  return new Map(files.map(({ key, sizeBytes }) => [key, sizeBytes]));
}

/** Whether a stream's head is listed, and each part at its full size. */
export function isWhole(
  listing: Listing,
  name: string,
  sizeBytes: number
): boolean {
  return keysOfStream(name, sizeBytes).every((key, index) =>
    key === headKey(name)
      ? listing.has(key)
      : listing.get(key) ===
        Math.min(PART_BYTES, sizeBytes - index * PART_BYTES) + TAG_BYTES
  );
}

export async function downloadHead(
  remote: Remote,
  name: string
): Promise<Head> {
  return decodeHead(remote.crypto, await download(remote, headKey(name)));
}

/** Yields only bytes that are authenticated, and fails unless all of them come. */
export async function* downloadSealed(
  remote: Remote,
  name: string,
  head: Head,
  key: PassphraseKey
): AsyncGenerator<Uint8Array> {
  const streamKey = await head.unlock(key);
  const count = Math.ceil(head.sizeBytes / PART_BYTES);
  for (let index = 0; index < count; index++) {
    const plain = await remote.crypto.open(
      partInput(streamKey, name, index, index === count - 1),
      await download(remote, partKey(name, index))
    );
    if (!plain) throw new DamagedError();
    yield plain;
  }
}

/** Whether a stream's head can be read, and all its parts are listed. */
export async function isListed(remote: Remote, name: string): Promise<boolean> {
  try {
    const { sizeBytes } = await downloadHead(remote, name);
    return isWhole(await listFiles(remote), name, sizeBytes);
  } catch (error) {
    if (error instanceof DamagedError) return false;
    throw error;
  }
}

/** Whether a stream is whole on this drive and opens with this key. */
export async function isIntact(
  remote: Remote,
  name: string,
  key: PassphraseKey
): Promise<boolean> {
  try {
    const parts = downloadSealed(
      remote,
      name,
      await downloadHead(remote, name),
      key
    );
    while (!(await parts.next()).done);
    return true;
  } catch (error) {
    if (error instanceof DamagedError || error instanceof WrongPassphraseError)
      return false;
    throw error;
  }
}
