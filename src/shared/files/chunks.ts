import type { FileStore } from './fileStore';

/** How much of a large file is in memory at a time. */
export const CHUNK_BYTES = 1 << 20;

/** Leaves the whole file or none. */
export async function writeChunks(
  files: FileStore,
  path: string,
  chunks: AsyncIterable<Uint8Array>
): Promise<void> {
  const file = await files.create(path);
  try {
    for await (const chunk of chunks) await file.write(chunk);
    await file.close();
  } catch (error) {
    await file.close().catch(() => undefined);
    await files.remove(path);
    throw error;
  }
}
