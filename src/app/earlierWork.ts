import { addMissingTimelines } from '@/entities/footprint/lib/summaries/missingTimelines';
import { removeDroppedSegments } from '@/entities/footprint/lib/moving/tripDeletion';
import { settleTrips } from '@/entities/footprint/lib/moving/tripMoves';
import { sweepMediaFiles } from '@/entities/media/lib/mediaFiles';
import { settleImports } from '@/features/import/lib/settleImports';
import { discardStagedImports } from '@/features/import/lib/storing/importStore';
import { recoverCapture } from '@/features/media/model/useCamera';
import { createDeviceKit } from '@/features/media/model/useMediaKit';
import type { Database } from '@/shared/db/database';
import { clearLibraryCaches } from '@/shared/files/clearLibraryCaches';
import { deviceFiles } from '@/shared/files/deviceFiles';
import { CACHE_FOLDER } from '@/shared/files/fileStore';

async function finishImports(db: Database): Promise<void> {
  clearLibraryCaches(['DocumentPicker']);
  await db.write(discardStagedImports);
  await settleImports(db);
}

export async function clearStrayFiles(db: Database): Promise<void> {
  await deviceFiles.remove(CACHE_FOLDER);
  await sweepMediaFiles(db, deviceFiles);
}

/** Finishes or clears what a killed run, or the maker of a restored backup, left undone. */
export function finishEarlierWork(
  db: Database,
  onError: (error: unknown) => void
): void {
  settleTrips(db).catch(onError);
  finishImports(db).catch(onError);
  removeDroppedSegments(db).catch(onError);
  addMissingTimelines(db).catch(onError);
  clearStrayFiles(db).catch(onError);
  recoverCapture(createDeviceKit(db)).catch(onError);
}
