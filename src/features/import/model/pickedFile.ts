import type { DocumentPickerAsset } from 'expo-document-picker';
import { File } from 'expo-file-system';

import { readRange } from '@/shared/files/deviceFiles';

import type { TrackFile } from '../lib/reading/trackFile';

/** The picker has copied the file into the cache, which `release` undoes. */
export function openPickedFile({
  uri,
  name,
}: DocumentPickerAsset): TrackFile & { release(): void } {
  const file = new File(uri);
  return {
    name,
    sizeBytes: file.size,
    read: async (offset, lengthBytes) => readRange(file, offset, lengthBytes),
    release() {
      if (file.exists) file.delete();
    },
  };
}
