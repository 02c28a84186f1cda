const { Buffer } = require('node:buffer');
const fs = require('node:fs');
const { basename, extname } = require('node:path');
const { fileURLToPath } = require('node:url');

const read = (uri) => fs.readFileSync(fileURLToPath(uri));
const rowOf = (phone, id) => phone.assets.find((row) => row.id === id);

const PICTURE_ENDS = { jpeg: [0xff, 0xd9], png: [0x60, 0x82] };

/** What the fake manipulator saved. */
exports.readPicture = (bytes) => JSON.parse(bytes.subarray(0, -2));

/** The native half of expo-file-system's legacy module, which copies from iOS's library. */
exports.createFakeLegacyFiles = (phone) => ({
  async copyAsync({ from, to }) {
    const row = from.startsWith('ph://') && rowOf(phone, from);
    if (!row || row.isOutOfReach || phone.disk.isFull)
      throw new Error(`Failed to copy photo library asset: ${from}`);
    fs.writeFileSync(fileURLToPath(to), read(row.uri), { flag: 'wx' });
  },
});

/** The native half of expo-video-thumbnails. */
exports.createFakeThumbnailer = (phone) => ({
  async getThumbnail(uri, { time = 0 }) {
    const needsExactFrame = phone.os === 'ios' && time < 3_600_000;
    if (needsExactFrame && read(uri).includes('starts late'))
      throw new Error('This media cannot be used.');
    return {
      uri: phone.writeFile(
        'Caches/VideoThumbnails/still.jpg',
        '{"width":1080,"height":1920}'
      ),
    };
  },
});

/** The native half of expo-media-library. */
exports.createFakeLibrary = function (phone) {
  const listeners = new Set();

  function permission() {
    const granted = ['all', 'limited'].includes(phone.access);
    return {
      granted,
      accessPrivileges: granted ? phone.access : 'none',
      canAskAgain: phone.access !== 'refused',
    };
  }

  function checkKinds(writeOnly, kinds = []) {
    if (phone.os === 'android' && !writeOnly && kinds.includes('audio'))
      throw new Error('It is not declared in AndroidManifest.');
  }

  class Asset {
    constructor(id) {
      this.id = id;
    }
    get visibleRow() {
      return permission().granted ? rowOf(phone, this.id) : undefined;
    }
    get row() {
      if (!this.visibleRow) throw new Error('Asset not found');
      return this.visibleRow;
    }
    getCreationTime = async () =>
      (phone.os === 'ios' ? this.row : this.visibleRow)?.creationTime ?? null;
    getFilename = async () => basename(fileURLToPath(this.row.uri));
    getLocation = async () => {
      const { mediaType, location = null } = this.row;
      return phone.os === 'android' && mediaType === 'video' ? null : location;
    };
    getUri = async () => {
      if (this.row.isOutOfReach) throw new Error('PHPhotosErrorDomain 3164');
      // The right to read a video's path ends with the native call that found it.
      const isIosVideo = phone.os === 'ios' && this.row.mediaType === 'video';
      return isIosVideo ? 'file:///unreadable/IMG.MOV#YnBsaXN0' : this.row.uri;
    };
    static async create(uri) {
      if (phone.os === 'ios' && !permission().granted)
        throw new Error('Failed to grant permissions');
      if (phone.disk.isFull) throw new Error('No space left on device');
      if (read(uri).length > phone.disk.freeBytes) {
        // Android leaves the part that fitted.
        phone.disk.isFull = phone.os === 'android';
        throw new Error('No space left on device');
      }
      return new Asset(
        phone.addAsset(`saved${extname(uri)}`, read(uri), phone.nowTs)
      );
    }
  }

  class Query {
    rows = phone.assets;
    where(test) {
      this.rows = this.rows.filter(test);
      return this;
    }
    within = (field, all) => this.where((row) => all.includes(row[field]));
    gte = (field, value) => this.where((row) => row[field] >= value);
    lte = (field, value) => this.where((row) => row[field] <= value);
    orderBy({ key, ascending }) {
      this.rows.sort((a, b) => (a[key] - b[key]) * (ascending ? 1 : -1));
      return this;
    }
    async exeForMetadata() {
      if (!permission().granted) throw new Error('Failed to grant permissions');
      phone.scanCount += 1;
      return this.rows;
    }
  }

  return {
    Asset,
    Query,
    Album: class {},
    addListener(_, listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
    /** iOS answers as its picker opens, and Android as it closes. */
    async presentPermissionsPicker() {
      const choosing = phone.selectMore();
      if (phone.os === 'android') return choosing;
      void choosing.then(() => listeners.forEach((listener) => listener()));
    },
    async getPermissionsAsync(writeOnly, kinds) {
      checkKinds(writeOnly, kinds);
      return permission();
    },
    async requestPermissionsAsync(writeOnly, kinds) {
      checkKinds(writeOnly, kinds);
      if (phone.access === 'unasked') phone.access = phone.answer;
      return permission();
    },
  };
};

/** The native half of expo-image-manipulator. A "picture" is JSON, of which it keeps the size. */
exports.createFakeManipulator = function (phone) {
  function held(object) {
    phone.bitmapCount += 1;
    return { ...object, release: () => (phone.bitmapCount -= 1) };
  }
  return {
    manipulate(uri) {
      let resized;
      const context = held({
        resize(size) {
          resized = size;
          return context;
        },
        async renderAsync() {
          const { width, height } = resized ?? JSON.parse(read(uri));
          return held({
            width,
            height,
            async saveAsync({ format }) {
              const fillsUpAtPicture =
                phone.disk.fillsUpAtPicture || phone.disk.isFull;
              if (fillsUpAtPicture && phone.os === 'ios')
                throw new Error('Writing image data to the file has failed');
              const bytes = Buffer.concat([
                Buffer.from(JSON.stringify({ width, height, format })),
                // Android drops the encoder's word that it failed.
                Buffer.from(fillsUpAtPicture ? [] : PICTURE_ENDS[format]),
              ]);
              const path = `Caches/ImageManipulator/made.${format}`;
              return { uri: phone.writeFile(path, bytes) };
            },
          });
        },
      });
      return context;
    },
  };
};

/** The native half of expo-image-picker. */
exports.createFakePicker = function (phone) {
  const CANCELLED = { canceled: true, assets: null };
  let isPickerOpen = false;
  return {
    requestCameraPermissionsAsync: async () => ({ granted: phone.hasCamera }),
    async launchCameraAsync(options) {
      phone.cameraOptions = options;
      const { shot } = phone;
      phone.shot = null;
      if (!shot || isPickerOpen) return CANCELLED;
      const { name, bytes, losesActivity, failure, ...facts } = shot;
      const uri = phone.leaveShot(name, bytes);
      if (failure) throw new Error(failure);
      // Android's callback goes with the activity, and the result is never pending.
      isPickerOpen = Boolean(losesActivity);
      if (losesActivity) await new Promise(() => {});
      return { canceled: false, assets: [{ uri, ...facts }] };
    },
    getPendingResultAsync: async () => null,
  };
};
