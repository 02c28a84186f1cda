import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { getThumbnailAsync } from 'expo-video-thumbnails';

import { deviceFile, deviceFileToWrite } from '@/shared/files/deviceFiles';
import { extensionOf } from '@/shared/files/fileStore';

import { fitWithin } from './fitWithin';
import {
  COPY_QUALITY,
  THUMBNAIL_PX,
  THUMBNAIL_QUALITY,
  type Pictures,
} from './photoTypes';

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
    const saved = await image.saveAsync({ format, compress });
    await new File(saved.uri).move(deviceFileToWrite(toPath));
  } finally {
    for (const object of held) object.release();
  }
}

export const devicePictures: Pictures = {
  async writeThumbnail(path, kind, toPath) {
    const { uri } = deviceFile(path);
    const still = kind === 'video' ? await getThumbnailAsync(uri) : null;
    try {
      await redraw(still?.uri ?? uri, toPath, THUMBNAIL_PX, THUMBNAIL_QUALITY);
    } finally {
      if (still) new File(still.uri).delete();
    }
  },
  writeBareCopy: (path, toPath) =>
    redraw(deviceFile(path).uri, toPath, Infinity, COPY_QUALITY),
};
