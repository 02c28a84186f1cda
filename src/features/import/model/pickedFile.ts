import type { DocumentPickerAsset } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';

import type { TrackFile } from '../lib/fileSlices';

/** The picker has copied the file into the cache, which `release` undoes. */
export function openPickedFile({
  uri,
  name,
}: DocumentPickerAsset): TrackFile & { release(): void } {
  const file = new File(uri);
  return {
    name,
    sizeBytes: file.size,
    async read(offset, lengthBytes) {
      const handle = file.open(FileMode.ReadOnly);
      try {
        handle.offset = offset;
        return handle.readBytes(lengthBytes);
      } finally {
        handle.close();
      }
    },
    release() {
      if (file.exists) file.delete();
    },
  };
}

/** Removes any copy that a crash left behind. */
export function clearPickedFiles(): void {
  const folder = new Directory(Paths.cache, 'DocumentPicker');
  if (folder.exists) folder.delete();
}
