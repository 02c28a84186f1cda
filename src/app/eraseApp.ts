import { eraseAllData } from '@/features/erase/lib/eraseAllData';
import {
  clearLibraryCaches,
  clearSystemCopies,
} from '@/shared/files/clearLibraryCaches';
import { clearMapCache } from '@/shared/map/clearMapCache';

import { getServices } from './runtime';
import { WIRINGS } from './wiring';

/** Delete all data, in the database and outside it. */
export async function eraseApp(): Promise<void> {
  const services = await getServices();
  await Promise.all(WIRINGS.map(({ beforeErase }) => beforeErase?.(services)));
  await eraseAllData(services.db, async () => {
    await Promise.all(WIRINGS.map(({ onErase }) => onErase?.(services)));
    clearLibraryCaches();
    clearSystemCopies();
    await clearMapCache();
  }).finally(services.recording.service.align);
}
