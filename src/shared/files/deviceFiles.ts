import { Directory, File, FileMode, Paths } from 'expo-file-system';

import { CACHE_FOLDER, type FileStore } from './fileStore';

/** Where expo-image-picker leaves the camera's shots, within the system's cache. */
export const SHOTS_FOLDER = 'ImagePicker';

/** `cache/` is a folder of our own within the system's, where libraries keep files too. */
function rootOf(path: string): Directory {
  return [CACHE_FOLDER, SHOTS_FOLDER].includes(path.split('/')[0])
    ? Paths.cache
    : Paths.document;
}

/** For native code that takes a URI. */
export function deviceFile(path: string): File {
  return new File(rootOf(path), path);
}

/** The same, once its folders exist. */
export function deviceFileToWrite(path: string): File {
  const file = deviceFile(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

export function readRange(
  file: File,
  offset: number,
  lengthBytes: number
): Uint8Array {
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = offset;
    return handle.readBytes(lengthBytes);
  } finally {
    handle.close();
  }
}

function listBelow(folder: string): string[] {
  const directory = new Directory(rootOf(folder), folder);
  if (!directory.exists) return [];
  return directory.list().flatMap((entry) => {
    const path = `${folder.replace(/\/$/, '')}/${entry.name}`;
    return entry instanceof Directory ? listBelow(path) : path;
  });
}

export const deviceFiles: FileStore = {
  async sizeBytes(path) {
    const file = deviceFile(path);
    return file.exists ? file.size : null;
  },
  read: async (path, offset, lengthBytes) =>
    readRange(deviceFile(path), offset, lengthBytes),
  async create(path) {
    const file = deviceFileToWrite(path);
    if (!file.exists) file.create();
    const handle = file.open(FileMode.Truncate);
    return {
      write: async (bytes) => handle.writeBytes(bytes),
      close: async () => handle.close(),
    };
  },
  move: async (fromPath, toPath) =>
    deviceFile(fromPath).move(deviceFileToWrite(toPath), { overwrite: true }),
  async remove(path) {
    // Both answer `exists` only for their own kind of entry.
    const directory = new Directory(rootOf(path), path);
    const entry = directory.exists ? directory : deviceFile(path);
    if (entry.exists) entry.delete();
  },
  list: async (folder) => listBelow(folder),
};
