import { storedBlob } from '@/shared/files/deviceFiles.web';
import { MINUTE_MS } from '@/shared/time/clock';

import type { ShareSheet } from './photoTypes';

const LINGER_MS = MINUTE_MS;

/** A download, whose end a page cannot see. */
export const deviceShareSheet: ShareSheet = {
  async share(path) {
    const file = await storedBlob(path);
    const link = document.createElement('a');
    link.href = URL.createObjectURL(file);
    link.download = file.name;
    link.click();
    setTimeout(() => URL.revokeObjectURL(link.href), LINGER_MS);
  },
  lingerMs: LINGER_MS,
};
