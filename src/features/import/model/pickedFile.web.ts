import type { DocumentPickerAsset } from 'expo-document-picker';

import type { TrackFile } from '../lib/reading/trackFile';

export function openPickedFile({
  uri,
  name,
  file,
}: DocumentPickerAsset): TrackFile & { release(): void } {
  return {
    name,
    sizeBytes: file!.size,
    read: async (offset, lengthBytes) =>
      new Uint8Array(
        await file!.slice(offset, offset + lengthBytes).arrayBuffer()
      ),
    release: () => URL.revokeObjectURL(uri),
  };
}
