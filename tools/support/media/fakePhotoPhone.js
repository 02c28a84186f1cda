/* global jest */
const fs = require('node:fs');
const { tmpdir } = require('node:os');
const { dirname, join, relative } = require('node:path');
const { fileURLToPath, pathToFileURL } = require('node:url');

const { createFakeFileSystem } = require('./fakeFileSystem');
const {
  createFakeLegacyFiles,
  createFakeLibrary,
  createFakeManipulator,
  createFakePicker,
  createFakeThumbnailer,
} = require('./fakePhotoServices');

/**
 * Replaces the native halves of the file and media libraries, so that their own JavaScript runs.
 * For `*.phone.test.ts`: reset the modules, call it, and then `require` the code under test.
 */
exports.installPhotoPhone = function (os) {
  const root = fs.mkdtempSync(join(tmpdir(), 'photo phone '));
  const phone = {
    os,
    disk: {},
    reset() {
      for (const path of phone.filesIn('.')) fs.rmSync(join(root, path));
      Object.assign(phone.disk, {
        isFull: false,
        freeBytes: Infinity,
        fillsUpAtPicture: false,
        openCount: 0,
      });
      Object.assign(phone, {
        access: 'all',
        answer: 'all',
        hasCamera: true,
        assets: [],
        selectMore: async () => {},
        shot: null,
        shared: [],
        scanCount: 0,
        bitmapCount: 0,
        nowTs: 0,
      });
    },
    dispose: () => fs.rmSync(root, { recursive: true }),
    readFile: (path) => fs.readFileSync(join(root, path)),
    writeFile(path, bytes) {
      fs.mkdirSync(dirname(join(root, path)), { recursive: true });
      fs.writeFileSync(join(root, path), bytes);
      return pathToFileURL(join(root, path)).href;
    },
    filesIn: (folder) =>
      fs
        .readdirSync(join(root, folder), {
          recursive: true,
          withFileTypes: true,
        })
        .filter((entry) => entry.isFile())
        .map(({ parentPath, name }) => relative(root, join(parentPath, name))),
    leaveShot(name, bytes, ts = phone.nowTs) {
      const uri = phone.writeFile(`Caches/ImagePicker/${name}`, bytes);
      fs.utimesSync(fileURLToPath(uri), ts / 1000, ts / 1000);
      return uri;
    },
    addAsset(name, bytes, creationTime, more) {
      const id = `${os === 'ios' ? 'ph://' : 'content://media/'}${phone.assets.length}`;
      const mediaType = /\.(mp4|mov|webm)$/i.test(name) ? 'video' : 'image';
      const uri = phone.writeFile(`DCIM/${name}`, bytes);
      phone.assets.push({ id, uri, mediaType, creationTime, ...more });
      return id;
    },
  };

  const { Platform } = require('react-native');
  Platform.OS = os;
  Object.defineProperty(Platform, 'Version', { value: 34 });
  const natives = {
    'expo-file-system/src/ExpoFileSystem': createFakeFileSystem(
      root,
      phone.disk
    ),
    'expo-media-library/src/ExpoMediaLibraryNext': createFakeLibrary(phone),
    'expo-image-manipulator/src/NativeImageManipulatorModule':
      createFakeManipulator(phone),
    'expo-image-picker/src/ExponentImagePicker': createFakePicker(phone),
    'expo-video-thumbnails/build/ExpoVideoThumbnails':
      createFakeThumbnailer(phone),
    'expo-file-system/src/legacy/ExponentFileSystem':
      createFakeLegacyFiles(phone),
    'expo-sharing/build/SharingNativeModule': {
      async shareAsync(uri, { mimeType }) {
        phone.shared.push({
          mimeType,
          bytes: fs.readFileSync(fileURLToPath(uri)),
        });
      },
    },
    'react-native-quick-crypto': require('node:crypto'),
  };
  // The preset replaces this one with calls that do nothing.
  jest.dontMock('expo-file-system/legacy');
  for (const [name, native] of Object.entries(natives))
    jest.doMock(
      require.resolve(
        name.includes('/') ? join(process.cwd(), 'node_modules', name) : name
      ),
      () => native
    );
  return phone;
};
