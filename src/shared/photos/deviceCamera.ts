import { Directory, File, Paths } from 'expo-file-system';
import {
  launchCameraAsync,
  requestCameraPermissionsAsync,
  VideoExportPreset,
  type MediaType,
} from 'expo-image-picker';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { Platform } from 'react-native';

import { SHOTS_FOLDER } from '@/shared/files/deviceFiles';
import { extensionOf } from '@/shared/files/fileStore';

import type { Camera, Capture, MediaKind } from './photoTypes';

const MEDIA_TYPES: Record<MediaKind, MediaType> = {
  photo: 'images',
  video: 'videos',
};
/** All that the picker gives its camera's videos. */
const VIDEO_EXTENSIONS = ['mov', 'mp4'];
const ANDROID_11 = 30;
/** What a copy must leave free, for the thumbnail and the trip's next points. */
const SPARE_BYTES = 50e6;

/** The shots that this process has handed out, by file name. */
const handedOut = new Set<string>();
let isCameraOpen = false;

async function maySaveToLibrary(): Promise<boolean> {
  if (Platform.OS === 'android' && Platform.Version >= ANDROID_11) return true;
  return (await requestPermissionsAsync(true)).granted;
}

function toCapture(file: File, duration?: number | null): Capture {
  const { uri, name } = file;
  const durationMs = duration ? Math.round(duration) : null;
  handedOut.add(name);
  return {
    path: `${SHOTS_FOLDER}/${name}`,
    kind: VIDEO_EXTENSIONS.includes(extensionOf(name)) ? 'video' : 'photo',
    // iOS writes no date into a shot. The file was last written as the shot ended.
    captureTs: (file.lastModified ?? Date.now()) - (durationMs ?? 0),
    durationMs,
    async saveToLibrary() {
      if (!(await maySaveToLibrary()))
        throw new Error('Allow Fog Map to add photos in Settings.');
      // Android's library keeps a copy that ran out of room, which leaves the phone with none.
      if (
        Platform.OS === 'android' &&
        Paths.availableDiskSpace < file.size + SPARE_BYTES
      )
        throw new Error('There is not enough space for a second copy.');
      return (await Asset.create(uri)).id;
    },
  };
}

export const deviceCamera: Camera = {
  // Android's camera opens in one mode, and cannot switch.
  needsKind: Platform.OS === 'android',

  async capture(kind) {
    // Android's picker then never answers, and reports each later call as cancelled.
    if (isCameraOpen)
      throw new Error(
        'The camera has not come back from an earlier shot. Use the phone’s own camera for now, and add those shots once the trip is finished.'
      );
    if (!(await requestCameraPermissionsAsync()).granted) return 'refused';
    isCameraOpen = true;
    const { assets } = await launchCameraAsync({
      mediaTypes: kind ? [MEDIA_TYPES[kind]] : Object.values(MEDIA_TYPES),
      // With any other values the shot is compressed again.
      quality: 1,
      allowsEditing: false,
      videoExportPreset: VideoExportPreset.Passthrough,
    }).finally(() => (isCameraOpen = false));
    if (!assets) return 'cancelled';
    return toCapture(new File(assets[0].uri), assets[0].duration);
  },

  // Not `getPendingResultAsync`, which files a late result under a key that nothing reads.
  async recover() {
    const folder = new Directory(Paths.cache, SHOTS_FOLDER);
    return (folder.exists ? folder.list() : []).flatMap((entry) =>
      // Android makes an empty file before its camera opens.
      entry instanceof File && entry.size > 0 && !handedOut.has(entry.name)
        ? toCapture(entry)
        : []
    );
  },
};
