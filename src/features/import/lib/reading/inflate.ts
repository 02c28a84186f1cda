import { Gunzip, Inflate } from 'fflate';

import { viewOf } from '@/shared/crypto/bytes';
import { crc32 } from '@/shared/files/crc32';

import { MAX_FILE_BYTES, Refusal } from './refusal';
import {
  SLICE_BYTES,
  slicesOf,
  type Slices,
  type TrackFile,
} from './trackFile';

// Deflate can swell a thousandfold.
const PUSH_BYTES = 2048;
const GZIP_TRAILER_BYTES = 8;
const LEAST_GZIP_BYTES = 20;
const UNEXPECTED_END = 0;

/** Pushes a stream through fflate, and gives what comes out in slices. */
async function* pump(
  stream: Inflate | Gunzip,
  packed: Slices,
  onData?: (bytes: Uint8Array) => void
): Slices {
  const ready: Uint8Array[] = [];
  stream.ondata = (bytes) => {
    onData?.(bytes);
    for (let at = 0; at < bytes.length; at += SLICE_BYTES)
      ready.push(bytes.subarray(at, at + SLICE_BYTES));
  };
  function push(bytes: Uint8Array, isLast: boolean): Uint8Array[] {
    try {
      stream.push(bytes, isLast);
    } catch (error) {
      const { code } = error as { code?: number };
      throw new Refusal(code === UNEXPECTED_END ? 'cutOff' : 'damaged');
    }
    return ready.splice(0);
  }
  // The stream must be told of its end along with the last bytes.
  let held: Uint8Array | undefined;
  for await (const slice of packed)
    for (let at = 0; at < slice.length; at += PUSH_BYTES) {
      if (held) yield* push(held, false);
      held = slice.subarray(at, at + PUSH_BYTES);
    }
  if (held) yield* push(held, true);
}

export const inflate = (packed: Slices): Slices => pump(new Inflate(), packed);

/** A gzip file is one or more parts, each ending in a checksum that fflate does not check. */
export async function* gunzip(file: TrackFile): Slices {
  const stream = new Gunzip();
  const parts = [{ crc: 0, sizeBytes: 0, end: file.sizeBytes }];
  stream.onmember = (offset) => {
    parts.at(-1)!.end = offset;
    parts.push({ crc: 0, sizeBytes: 0, end: file.sizeBytes });
  };
  let sizeBytes = 0;
  for await (const slice of pump(stream, slicesOf(file), (bytes) => {
    const part = parts.at(-1)!;
    part.crc = crc32(bytes, part.crc);
    part.sizeBytes += bytes.length;
  })) {
    if ((sizeBytes += slice.length) > MAX_FILE_BYTES)
      throw new Refusal('tooLargeUnzipped');
    yield slice;
  }
  for (const part of parts) {
    if (part.end < LEAST_GZIP_BYTES) throw new Refusal('cutOff');
    const trailer = viewOf(
      await file.read(part.end - GZIP_TRAILER_BYTES, GZIP_TRAILER_BYTES)
    );
    if (trailer.getInt32(0, true) === part.crc) continue;
    // In a file that is cut off, these bytes are no trailer at all.
    const isTrailer = trailer.getUint32(4, true) <= 2 * part.sizeBytes;
    throw new Refusal(isTrailer ? 'damaged' : 'cutOff');
  }
}

/** What the file's last bytes say that it unpacks to. They mean nothing in one that is cut off. */
export async function readStatedBytes(file: TrackFile): Promise<number> {
  if (file.sizeBytes < GZIP_TRAILER_BYTES) return 0;
  return viewOf(await file.read(file.sizeBytes - 4, 4)).getUint32(0, true);
}
