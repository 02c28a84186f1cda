import { CHUNK_BYTES } from '@/shared/files/chunks';
import type { FileWriter } from '@/shared/files/fileStore';
import { createPace } from '@/shared/time/pace';

import {
  buffered,
  DamagedVideo,
  HEADER_BYTES,
  type ByteSource,
  type Range,
} from './boxes';
import { planCleanCopy } from './cleanPlan';
import { isSei, withoutUserData, type NalFormat } from './nalUnits';

const FREE_TYPE = Uint8Array.from('free', (letter) => letter.charCodeAt(0));

/** Takes bytes at rising offsets, and writes zeros between them. */
function sparseWriter(writer: FileWriter, onWritten: (bytes: number) => void) {
  const pace = createPace();
  let chunk = new Uint8Array(CHUNK_BYTES);
  let chunkStart = 0;

  async function flush(lengthBytes = CHUNK_BYTES): Promise<void> {
    await writer.write(chunk.subarray(0, lengthBytes));
    chunk = new Uint8Array(CHUNK_BYTES);
    onWritten((chunkStart += lengthBytes));
    await pace();
  }

  return {
    async put(offset: number, bytes: Uint8Array): Promise<void> {
      for (let done = 0; done < bytes.length;) {
        while (offset + done >= chunkStart + CHUNK_BYTES) await flush();
        const at = offset + done - chunkStart;
        const part = bytes.subarray(done, done + CHUNK_BYTES - at);
        chunk.set(part, at);
        done += part.length;
      }
    },
    async endAt(sizeBytes: number): Promise<void> {
      while (chunkStart < sizeBytes)
        await flush(Math.min(CHUNK_BYTES, sizeBytes - chunkStart));
    },
  };
}

/**
 * Copies the picture and sound of an MP4 or QuickTime file, a chunk at a time and at their own
 * offsets, and zeroes all else. It throws the reason when it cannot vouch for the copy.
 */
export async function writeCleanVideo(
  original: ByteSource,
  writer: FileWriter,
  onProgress: (share: number) => void
): Promise<void> {
  const source = buffered(original);
  const { pieces, sizeBytes } = await planCleanCopy(source).catch((error) => {
    // A table that is shorter than it claims.
    throw error?.name === 'RangeError' ? new DamagedVideo() : error;
  });
  const { put, endAt } = sparseWriter(writer, (writtenBytes) =>
    onProgress(writtenBytes / sizeBytes)
  );

  async function copy(start: number, end: number): Promise<void> {
    for (let at = start; at < end; at += CHUNK_BYTES)
      await put(at, await source.read(at, Math.min(CHUNK_BYTES, end - at)));
  }

  async function copyFrames(range: Range, format: NalFormat): Promise<void> {
    const { lengthBytes } = format;
    for (let at = range.start; at < range.end;) {
      const head = await source.read(at, lengthBytes + 1);
      const length = head.subarray(0, lengthBytes);
      const unitBytes = length.reduce((sum, byte) => sum * 256 + byte, 0);
      const unitStart = at + lengthBytes;
      const end = unitStart + unitBytes;
      if (end > range.end) throw new DamagedVideo();
      if (unitBytes > 0 && isSei(head[lengthBytes], format)) {
        if (unitBytes > CHUNK_BYTES) throw new DamagedVideo();
        await put(at, length);
        const unit = await source.read(unitStart, unitBytes);
        await put(unitStart, withoutUserData(unit, format));
      } else await copy(at, end);
      at = end;
    }
  }

  for (const piece of pieces) {
    const { start, end, emptied, nalFormat } = piece;
    if (emptied) {
      await copy(start, start + 4);
      await put(start + 4, FREE_TYPE);
      await copy(start + HEADER_BYTES, emptied.bodyStart);
    } else if (nalFormat) await copyFrames(piece, nalFormat);
    else await copy(start, end);
  }
  await endAt(sizeBytes);
}
