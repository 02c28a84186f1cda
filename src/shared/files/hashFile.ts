import { createPace } from '@/shared/time/pace';

import { CHUNK_BYTES } from './chunks';
import type { FileStore } from './fileStore';

/** The part of Node's hash that every platform has. */
export interface Hash {
  update(bytes: Uint8Array): unknown;
  digest(encoding: 'hex'): string;
}

export async function hashFile(
  files: FileStore,
  path: string,
  hash: Hash
): Promise<{ hex: string; sizeBytes: number }> {
  const pace = createPace();
  for (let sizeBytes = 0; ;) {
    const chunk = await files.read(path, sizeBytes, CHUNK_BYTES);
    if (chunk.length === 0) return { hex: hash.digest('hex'), sizeBytes };
    hash.update(chunk);
    sizeBytes += chunk.length;
    await pace();
  }
}
