const fs = require('node:fs');
const { extname } = require('node:path');
const { fileURLToPath } = require('node:url');

const read = (uri) => fs.readFileSync(fileURLToPath(uri));

/** The native half of expo-media-library. */
exports.createFakeLibrary = function (phone) {
  function permission() {
    const granted = ['all', 'limited'].includes(phone.access);
    return {
      granted,
      accessPrivileges: granted ? phone.access : 'none',
      canAskAgain: phone.access !== 'refused',
    };
  }

  /** Android's default asks for audio too, which the manifest lacks. */
  function checkKinds(writeOnly, kinds = ['audio']) {
    if (phone.os === 'android' && !writeOnly && kinds.includes('audio'))
      throw new Error('It is not declared in AndroidManifest.');
  }

  class Asset {
    constructor(id) {
      this.id = id;
    }
    get row() {
      const row = phone.assets.find(({ id }) => id === this.id);
      if (!row || !permission().granted) throw new Error('Asset not found');
      return row;
    }
    getCreationTime = async () => this.row.creationTime;
    getLocation = async () => this.row.location ?? null;
    getUri = async () => {
      if (this.row.isOutOfReach) throw new Error('PHPhotosErrorDomain 3164');
      const isIosVideo = phone.os === 'ios' && this.row.mediaType === 'video';
      return this.row.uri + (isIosVideo ? '#YnBsaXN0MDA=' : '');
    };
    static async create(uri) {
      if (phone.os === 'ios' && !permission().granted)
        throw new Error('Failed to grant permissions');
      if (phone.disk.isFull) throw new Error('No space left on device');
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
    addListener: () => ({ remove() {} }),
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
            saveAsync: async ({ format }) => ({
              uri: phone.writeFile(
                `Caches/ImageManipulator/made.${format}`,
                JSON.stringify({ width, height, format })
              ),
            }),
          });
        },
      });
      return context;
    },
  };
};

/** The native half of expo-image-picker. */
exports.createFakePicker = function (phone) {
  function takeShot() {
    const { shot } = phone;
    phone.shot = null;
    if (!shot) return null;
    const { name, bytes, ...facts } = shot;
    const uri = phone.writeFile(`Caches/ImagePicker/${name}`, bytes);
    fs.utimesSync(fileURLToPath(uri), phone.nowTs / 1000, phone.nowTs / 1000);
    return { canceled: false, assets: [{ uri, ...facts }] };
  }
  return {
    requestCameraPermissionsAsync: async () => ({ granted: phone.hasCamera }),
    async launchCameraAsync(options) {
      phone.cameraOptions = options;
      return takeShot() ?? { canceled: true, assets: null };
    },
    ...(phone.os === 'android' && {
      getPendingResultAsync: async () => takeShot(),
    }),
  };
};
