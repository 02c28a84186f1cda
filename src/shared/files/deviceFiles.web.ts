import type { FileStore } from './fileStore';

/** In the origin's private file system, beside SQLite's own folder. */
const ROOT_FOLDER = 'files';

/** What browsers have and TypeScript's DOM types lack. */
type MovableFile = FileSystemFileHandle & {
  move(folder: FileSystemDirectoryHandle, name: string): Promise<void>;
};
type ListableFolder = FileSystemDirectoryHandle & {
  values(): AsyncIterable<FileSystemHandle>;
};

async function locate(
  path: string,
  create = false
): Promise<{ folder: FileSystemDirectoryHandle; name: string }> {
  const names = [ROOT_FOLDER, ...path.split('/').filter(Boolean)];
  let folder = await navigator.storage.getDirectory();
  for (const name of names.slice(0, -1))
    folder = await folder.getDirectoryHandle(name, { create });
  return { folder, name: names[names.length - 1] };
}

async function fileHandle(path: string, create = false): Promise<MovableFile> {
  const { folder, name } = await locate(path, create);
  return (await folder.getFileHandle(name, { create })) as MovableFile;
}

function whenMissing<T>(value: T): (error: Error) => T {
  return (error) => {
    if (error.name === 'NotFoundError') return value;
    throw error;
  };
}

/** For browser calls that take a Blob. It is not read into memory. */
export async function storedBlob(path: string): Promise<File> {
  return (await fileHandle(path)).getFile();
}

async function listBelow(path: string): Promise<string[]> {
  const { folder, name } = await locate(path);
  const listed = (await folder.getDirectoryHandle(name)) as ListableFolder;
  const paths: string[] = [];
  for await (const entry of listed.values()) {
    const below = `${path.replace(/\/$/, '')}/${entry.name}`;
    paths.push(...(entry.kind === 'file' ? [below] : await listBelow(below)));
  }
  return paths;
}

export const deviceFiles: FileStore = {
  sizeBytes: (path) =>
    storedBlob(path).then(({ size }) => size, whenMissing(null)),
  async read(path, offset, lengthBytes) {
    const part = (await storedBlob(path)).slice(offset, offset + lengthBytes);
    return new Uint8Array(await part.arrayBuffer());
  },
  async create(path) {
    const stream = await (await fileHandle(path, true)).createWritable();
    return {
      write: (bytes) => stream.write(bytes as Uint8Array<ArrayBuffer>),
      close: () => stream.close(),
    };
  },
  async move(fromPath, toPath) {
    const file = await fileHandle(fromPath);
    const { folder, name } = await locate(toPath, true);
    await file.move(folder, name);
  },
  remove: (path) =>
    locate(path)
      .then(({ folder, name }) => folder.removeEntry(name, { recursive: true }))
      .catch(whenMissing(undefined)),
  list: (folder) => listBelow(folder).catch(whenMissing([])),
};

export async function storeBlob(path: string, blob: Blob): Promise<void> {
  const stream = await (await fileHandle(path, true)).createWritable();
  await blob.stream().pipeTo(stream);
}
