import * as nodeCrypto from 'node:crypto';
import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';

import { createNodeStyleCrypto } from '@/shared/crypto/nodeStyleCrypto';
import type { Shelf } from '@/shared/drive/standInDrive';

export const testCrypto = createNodeStyleCrypto(nodeCrypto);

/** The stand-in drive's files, as a folder on disk. */
export function folderShelf(folder: string): Shelf {
  mkdirSync(folder, { recursive: true });
  const at = (key: string) => join(folder, key);
  return {
    put: async (key, bytes) => writeFileSync(at(key), bytes),
    get: async (key) => (existsSync(at(key)) ? readFileSync(at(key)) : null),
    list: async () =>
      readdirSync(folder).map((key) => ({
        key,
        sizeBytes: statSync(at(key)).size,
      })),
    remove: async (key) => rmSync(at(key), { force: true }),
  };
}
