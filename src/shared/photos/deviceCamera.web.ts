import { CACHE_FOLDER } from '@/shared/files/fileStore';

import type { Camera } from './photoTypes';
import { chooseFiles, originalOf } from './web/chooseFiles';
import { readFileFacts } from './web/fileFacts';

/** A phone's browser opens the camera for this, and a computer's asks for a file. */
export const deviceCamera: Camera = {
  needsKind: false,
  async capture() {
    const [file] = await chooseFiles('camera');
    if (!file) return 'cancelled';
    const facts = await readFileFacts(file);
    const { extension, copyTo } = originalOf(file);
    const path = `${CACHE_FOLDER}/shot.${extension}`;
    await copyTo(path);
    return { ...facts, path, saveToLibrary: async () => null };
  },
  recover: async () => [],
};
