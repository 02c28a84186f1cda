import { existsSync } from 'node:fs';
import { mkdir, open, readdir, rename, rm, stat } from 'node:fs/promises';
import { dirname, join, relative } from 'node:path';

import type { FileStore } from '@/shared/files/fileStore';

/** The app's file store on a real folder, for Node. */
export function createFolderFiles(folder: string): FileStore {
  const at = (path: string) => join(folder, path);
  const toWrite = async (path: string) => {
    await mkdir(dirname(at(path)), { recursive: true });
    return at(path);
  };
  return {
    sizeBytes: async (path) =>
      existsSync(at(path)) ? (await stat(at(path))).size : null,
    async read(path, offset, lengthBytes) {
      const file = await open(at(path));
      try {
        const bytes = new Uint8Array(lengthBytes);
        const { bytesRead } = await file.read(bytes, 0, lengthBytes, offset);
        return bytes.subarray(0, bytesRead);
      } finally {
        await file.close();
      }
    },
    async create(path) {
      const file = await open(await toWrite(path), 'w');
      return {
        write: (bytes) => file.writeFile(bytes),
        close: () => file.close(),
      };
    },
    move: async (fromPath, toPath) =>
      rename(at(fromPath), await toWrite(toPath)),
    remove: (path) => rm(at(path), { recursive: true, force: true }),
    async list(path) {
      if (!existsSync(at(path))) return [];
      const entries = await readdir(at(path), {
        recursive: true,
        withFileTypes: true,
      });
      return entries
        .filter((entry) => entry.isFile())
        .map(({ parentPath, name }) =>
          relative(folder, join(parentPath, name))
        );
    },
  };
}
