import { File } from 'expo-file-system';

import { deviceFileToWrite } from '@/shared/files/deviceFiles';
import { extensionOf } from '@/shared/files/fileStore';

import type { Original } from './photoTypes';

export function originalAt(uri: string): Original {
  // iOS can append a fragment to a video's address.
  const [fileUri] = uri.split('#');
  return {
    extension: extensionOf(fileUri),
    copyTo: async (path) => new File(fileUri).copy(deviceFileToWrite(path)),
  };
}
