import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { deviceFile } from '@/shared/files/deviceFiles';
import { MINUTE_MS } from '@/shared/time/clock';

import type { ShareSheet } from './photoTypes';

export const deviceShareSheet: ShareSheet = {
  async share(path, mimeType) {
    const { uri, type } = deviceFile(path);
    await shareAsync(uri, { mimeType: mimeType ?? (type || undefined) });
  },
  // Android returns as the other app closes, which may go on uploading.
  lingerMs: Platform.OS === 'android' ? 10 * MINUTE_MS : 0,
};
