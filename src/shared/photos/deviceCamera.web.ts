import type { Camera } from './photoTypes';
import { chooseFiles, originalOf } from './web/chooseFiles';
import { readFileFacts } from './web/fileFacts';

/** A phone's browser opens the camera for this, and a computer's asks for a file. */
export const deviceCamera: Camera = {
  needsKind: false,
  async capture() {
    const [file] = await chooseFiles('camera');
    if (!file) return 'cancelled';
    return {
      ...(await readFileFacts(file)),
      ...originalOf(file),
      saveToLibrary: async () => null,
      discard: async () => undefined,
    };
  },
  recover: async () => [],
};
