import { shareAsync } from 'expo-sharing';

import { deviceFile } from '@/shared/files/deviceFiles';
import { MINUTE_MS } from '@/shared/time/clock';

import type { ShareSheet } from './photoTypes';

export const deviceShareSheet: ShareSheet = {
  async share(path, mimeType) {
    const { uri, type } = deviceFile(path);
    await shareAsync(uri, { mimeType: mimeType ?? (type || undefined) });
  },
  // Android returns as the other app closes, which may go on uploading, and iOS can while its sheet is open.
  lingerMs: 10 * MINUTE_MS,
};
