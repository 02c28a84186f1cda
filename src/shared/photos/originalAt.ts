import { File } from 'expo-file-system';

import { deviceFileToWrite } from '@/shared/files/deviceFiles';
import { extensionOf } from '@/shared/files/fileStore';

import type { Original } from './photoTypes';

export function originalAt(uri: string): Original {
  return {
    extension: extensionOf(uri),
    copyTo: async (path) => new File(uri).copy(deviceFileToWrite(path)),
  };
}
