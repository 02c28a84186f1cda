import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { getThumbnailAsync } from 'expo-video-thumbnails';
import { Platform } from 'react-native';

import {
  deviceFile,
  deviceFileToWrite,
  readRange,
} from '@/shared/files/deviceFiles';
import { extensionOf } from '@/shared/files/fileStore';

import { fitWithin } from './fitWithin';
import {
  COPY_QUALITY,
  THUMBNAIL_PX,
  THUMBNAIL_QUALITY,
  type Pictures,
} from './photoTypes';

const PAST_ANY_END_MS = 2 ** 31 - 1;
const NO_ROOM = 'There is not enough space for the picture.';
const LAST_BYTES = {
  [SaveFormat.JPEG]: [0xff, 0xd9],
  [SaveFormat.PNG]: [0x60, 0x82],
};

/** Android reports a picture as saved when the disk filled up in mid-write. */
function isCutShort(file: File, format: keyof typeof LAST_BYTES): boolean {
  if (Platform.OS !== 'android') return false;
  const end = readRange(file, Math.max(0, file.size - 2), 2);
  return LAST_BYTES[format].some((byte, index) => byte !== end[index]);
}

/** iOS fails where no frame starts at exactly 0, and takes the nearest only for a time past the end. */
function stillOf(videoUri: string): Promise<{ uri: string }> {
  return getThumbnailAsync(videoUri).catch(() =>
    getThumbnailAsync(videoUri, { time: PAST_ANY_END_MS })
  );
}

/** The manipulator turns a picture upright as it loads it. */
async function redraw(
  uri: string,
  toPath: string,
  longestPx: number,
  compress: number
): Promise<void> {
  const context = ImageManipulator.manipulate(uri);
  // Bitmaps are large, and the collector does not see their size.
  const held: { release(): void }[] = [context];
  try {
    let image = await context.renderAsync();
    held.push(image);
    if (Math.max(image.width, image.height) > longestPx) {
      image = await context.resize(fitWithin(image, longestPx)).renderAsync();
      held.push(image);
    }
    const format =
      extensionOf(toPath) === 'png' ? SaveFormat.PNG : SaveFormat.JPEG;
    const written = await image
      .saveAsync({ format, compress })
      .catch((cause) => {
        // These are iOS's words for a full disk.
        throw /Writing image data/.test(cause.message)
          ? new Error(NO_ROOM, { cause })
          : cause;
      });
    const saved = new File(written.uri);
    if (isCutShort(saved, format)) {
      saved.delete();
      throw new Error(NO_ROOM);
    }
    await saved.move(deviceFileToWrite(toPath));
  } finally {
    for (const object of held) object.release();
  }
}

export const devicePictures: Pictures = {
  async writeThumbnail(path, kind, toPath) {
    const { uri } = deviceFile(path);
    const still = kind === 'video' ? await stillOf(uri) : null;
    try {
      await redraw(still?.uri ?? uri, toPath, THUMBNAIL_PX, THUMBNAIL_QUALITY);
    } finally {
      if (still) new File(still.uri).delete();
    }
  },
  writeBareCopy: (path, toPath) =>
    redraw(deviceFile(path).uri, toPath, Infinity, COPY_QUALITY),
};
