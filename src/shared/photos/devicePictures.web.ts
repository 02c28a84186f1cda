import { storeBlob, storedBlob } from '@/shared/files/deviceFiles.web';
import { extensionOf } from '@/shared/files/fileStore';

import { COPY_QUALITY, type Pictures } from './photoTypes';
import { drawPicture } from './web/drawPicture';

export const devicePictures: Pictures = {
  writeThumbnail: async (path, kind, toPath) =>
    storeBlob(
      toPath,
      await drawPicture(await storedBlob(path), kind, extensionOf(toPath))
    ),
  async writeBareCopy(path, toPath) {
    const copy = await drawPicture(
      await storedBlob(path),
      'photo',
      extensionOf(toPath),
      {
        longestPx: Infinity,
        quality: COPY_QUALITY,
      }
    );
    await storeBlob(toPath, copy);
  },
};
