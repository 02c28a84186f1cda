import { sweepMediaFiles } from '@/entities/media/lib/mediaFiles';
import { deviceFiles } from '@/shared/files/deviceFiles';
import { CACHE_FOLDER } from '@/shared/files/fileStore';

import type { Services } from '../services';
import type { Wiring } from './wiring';

async function clearLeftovers({ db }: Services): Promise<void> {
  await deviceFiles.remove(CACHE_FOLDER);
  await sweepMediaFiles(db, deviceFiles);
}

export const media: Wiring = {
  onLaunch: clearLeftovers,
  onErase: clearLeftovers,
};
