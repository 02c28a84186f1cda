import { joinBytes } from '@/shared/crypto/bytes';
import type { Pace } from '@/shared/time/pace';

/** A chosen file, or one that was inside it. */
export interface TrackFile {
  name: string;
  sizeBytes: number;
  read(offset: number, lengthBytes: number): Promise<Uint8Array>;
}

export type Slices = AsyncIterable<Uint8Array>;

export const SLICE_BYTES = 64 * 1024;

export async function* slicesOf(
  file: TrackFile,
  from = 0,
  to = file.sizeBytes
): Slices {
  for (let offset = from; offset < to; offset += SLICE_BYTES)
    yield file.read(offset, Math.min(SLICE_BYTES, to - offset));
}

export function fileInMemory(name: string, bytes: Uint8Array): TrackFile {
  return {
    name,
    sizeBytes: bytes.length,
    read: async (offset, length) => bytes.subarray(offset, offset + length),
  };
}

export async function gather(slices: Slices, pace: Pace): Promise<Uint8Array> {
  const pieces: Uint8Array[] = [];
  for await (const slice of slices) {
    pieces.push(slice);
    await pace();
  }
  return joinBytes(...pieces);
}
