import { CHUNK_BYTES } from '@/shared/files/chunks';
import type { FileStore } from '@/shared/files/fileStore';

export async function* readChunks(
  files: FileStore,
  path: string,
  sizeBytes: number
): AsyncGenerator<Uint8Array> {
  for (let offset = 0; offset < sizeBytes;) {
    const chunk = await files.read(
      path,
      offset,
      Math.min(CHUNK_BYTES, sizeBytes - offset)
    );
    if (chunk.length === 0)
      throw new Error('A file on this phone could not be read to its end.');
    offset += chunk.length;
    yield chunk;
  }
}

export type OnProgress = (share: number) => void;

/** Gives a wrapper that reports the bytes passing through any number of streams as a share of the total. */
export function meter(
  totalBytes: number,
  onProgress: OnProgress
): (chunks: AsyncIterable<Uint8Array>) => AsyncGenerator<Uint8Array> {
  let passedBytes = 0;
  return async function* (chunks) {
    for await (const chunk of chunks) {
      yield chunk;
      passedBytes += chunk.length;
      onProgress(passedBytes / totalBytes);
    }
  };
}

export function totalBytes(things: { sizeBytes: number }[]): number {
  return things.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0);
}
