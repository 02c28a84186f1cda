import { eraseAllData } from '@/features/erase/lib/eraseAllData';
import {
  clearLibraryCaches,
  clearSystemCopies,
} from '@/shared/files/clearLibraryCaches';
import { clearMapCache } from '@/shared/map/clearMapCache';

import { clearStrayFiles } from './earlierWork';
import { launchApp } from './launchApp';

/** Delete all data, in the database and outside it. */
export async function eraseApp(): Promise<void> {
  const { db, recording, backups } = await launchApp();
  await backups.service.stop();
  await eraseAllData(db, async () => {
    await Promise.all([clearStrayFiles(db), backups.service.forget()]);
    clearLibraryCaches();
    clearSystemCopies();
    await clearMapCache();
  }).finally(recording.service.syncDevice);
}
