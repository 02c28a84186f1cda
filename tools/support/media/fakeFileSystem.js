const fs = require('node:fs');
const { extname, join } = require('node:path');
const { fileURLToPath, pathToFileURL } = require('node:url');

const MIME_TYPES = {
  '.jpg': 'image/jpeg',
  '.jpeg': 'image/jpeg',
  '.mov': 'video/quicktime',
  '.mp4': 'video/mp4',
};

/** The native half of expo-file-system on a real folder, as strict as its Swift and Kotlin. */
exports.createFakeFileSystem = function (root, disk) {
  const statOf = (path) => fs.statSync(path, { throwIfNoEntry: false });
  function folderUri(name) {
    fs.mkdirSync(join(root, name), { recursive: true });
    return `${pathToFileURL(join(root, name))}/`;
  }

  class Entry {
    constructor(uri) {
      this.uri = uri;
    }
    get path() {
      return fileURLToPath(this.uri).replace(/\/$/, '');
    }
    validatePath() {}
    delete() {
      fs.rmSync(this.path, { recursive: true });
    }
  }

  class FileSystemDirectory extends Entry {
    get exists() {
      return statOf(this.path)?.isDirectory() ?? false;
    }
    create({ intermediates, idempotent } = {}) {
      if (this.exists && !idempotent) throw new Error('It already exists.');
      fs.mkdirSync(this.path, { recursive: intermediates });
    }
    listAsRecords() {
      return fs
        .readdirSync(this.path, { withFileTypes: true })
        .map((entry) => ({
          isDirectory: entry.isDirectory(),
          uri: pathToFileURL(join(this.path, entry.name)).href,
        }));
    }
  }

  class FileSystemFile extends Entry {
    get exists() {
      return statOf(this.path)?.isFile() ?? false;
    }
    get size() {
      return statOf(this.path)?.size ?? 0;
    }
    get lastModified() {
      return this.exists ? Math.round(statOf(this.path).mtimeMs) : null;
    }
    get type() {
      return MIME_TYPES[extname(this.path)] ?? '';
    }
    create() {
      fs.writeFileSync(this.path, '', { flag: 'wx' });
    }
    async copy(to) {
      if (disk.isFull || this.size > disk.freeBytes) {
        fs.writeFileSync(to.path, 'the first few bytes');
        throw new Error('write failed: ENOSPC (No space left on device)');
      }
      fs.copyFileSync(this.path, to.path, fs.constants.COPYFILE_EXCL);
    }
    async move(to, { overwrite } = {}) {
      if (to.exists && !overwrite) throw new Error('It already exists.');
      fs.renameSync(this.path, to.path);
      this.uri = to.uri;
    }
    /** iOS opens only a file that exists, in any mode. */
    open(mode) {
      const fd = fs.openSync(this.path, mode === 'r' ? 'r' : 'r+');
      if (mode === 'wt') fs.ftruncateSync(fd);
      disk.openCount += 1;
      return {
        offset: 0,
        readBytes(length) {
          const bytes = new Uint8Array(length);
          const count = fs.readSync(fd, bytes, 0, length, this.offset);
          return bytes.slice(0, count);
        },
        writeBytes: (bytes) => fs.writeFileSync(fd, bytes),
        close() {
          fs.closeSync(fd);
          disk.openCount -= 1;
        },
      };
    }
  }

  return {
    FileSystemFile,
    FileSystemDirectory,
    get availableDiskSpace() {
      return disk.isFull ? 0 : disk.freeBytes;
    },
    documentDirectory: folderUri('Documents'),
    cacheDirectory: folderUri('Caches'),
  };
};
