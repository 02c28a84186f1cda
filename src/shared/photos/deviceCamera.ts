import { File } from 'expo-file-system';
import {
  getPendingResultAsync,
  launchCameraAsync,
  requestCameraPermissionsAsync,
  VideoExportPreset,
  type ImagePickerAsset,
  type MediaType,
} from 'expo-image-picker';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { Platform } from 'react-native';

import { originalAt } from './originalAt';
import type { Camera, Capture, MediaKind } from './photoTypes';

const MEDIA_TYPES: Record<MediaKind, MediaType> = {
  photo: 'images',
  video: 'videos',
};
const ANDROID_11 = 30;

async function maySaveToLibrary(): Promise<boolean> {
  if (Platform.OS === 'android' && Platform.Version >= ANDROID_11) return true;
  return (await requestPermissionsAsync(true)).granted;
}

function toCapture({ uri, type, duration }: ImagePickerAsset): Capture {
  const file = new File(uri);
  const durationMs = duration ? Math.round(duration) : null;
  return {
    ...originalAt(uri),
    kind: type === 'video' ? 'video' : 'photo',
    // iOS writes no date into a shot. The file was last written as the shot ended.
    captureTs: (file.lastModified ?? Date.now()) - (durationMs ?? 0),
    durationMs,
    async saveToLibrary() {
      if (!(await maySaveToLibrary()))
        throw new Error('Allow Fog Map to add photos in Settings.');
      return (await Asset.create(uri)).id;
    },
    discard: async () => file.delete(),
  };
}

export const deviceCamera: Camera = {
  // Android's camera opens in one mode, and cannot switch.
  needsKind: Platform.OS === 'android',

  async capture(kind) {
    if (!(await requestCameraPermissionsAsync()).granted) return 'refused';
    const { assets } = await launchCameraAsync({
      mediaTypes: kind ? [MEDIA_TYPES[kind]] : Object.values(MEDIA_TYPES),
      // With any other values the shot is compressed again.
      quality: 1,
      allowsEditing: false,
      videoExportPreset: VideoExportPreset.Passthrough,
    });
    return assets ? toCapture(assets[0]) : 'cancelled';
  },

  async recover() {
    const result = await getPendingResultAsync();
    if (result && 'code' in result) throw new Error(result.message);
    return result?.assets ? toCapture(result.assets[0]) : null;
  },
};
