import { sweepMediaFiles } from '@/entities/media/lib/mediaFiles';
import { MEDIA_TOPIC, type MediaItem } from '@/entities/media/lib/mediaItem';
import {
  deleteMediaItem,
  readTripMedia,
} from '@/entities/media/lib/mediaStore';
import type { Transaction } from '@/shared/db/database';
import { confirm, tell } from '@/shared/ui/dialog';
import { explainError, useAction } from '@/shared/ui/useAction';

import { warnOfOnlyCopies } from '../lib/libraryCopies';
import type { MediaKit } from '../lib/mediaKit';
import { useMediaKit } from './useMediaKit';

/** The sweep can wait on other work, such as a backup, so the screen does not wait for it. */
async function deleteAndSweep(
  { db, files }: MediaKit,
  deleteRows: (tx: Transaction) => Promise<void>
): Promise<void> {
  await db.write(async (tx) => {
    await deleteRows(tx);
    tx.changed(MEDIA_TOPIC);
  });
  sweepMediaFiles(db, files).catch((error) =>
    tell('Could not remove the files yet', explainError(error))
  );
}

export function useRemoveItem(item: MediaItem): { run(): void; busy: boolean } {
  const kit = useMediaKit();
  return useAction(`Could not remove the ${item.kind}`, async () => {
    const sure = await confirm({
      title: `Remove this ${item.kind} from the trip?`,
      detail:
        (await warnOfOnlyCopies(kit.library, [item])) ??
        'It stays in your library.',
      label: `Remove ${item.kind}`,
    });
    if (sure) await deleteAndSweep(kit, (tx) => deleteMediaItem(tx, item.id));
  });
}

/** Media's part in deleting a trip. */
export function useTripMediaRemoval(tripId: number): {
  /** For the confirmation. Null when the trip has no media. */
  describe(): Promise<string | null>;
  deleteWith(deleteTrip: (tx: Transaction) => Promise<void>): Promise<void>;
} {
  const kit = useMediaKit();
  return {
    async describe() {
      const items = await kit.db.read((db) => readTripMedia(db, tripId));
      if (items.length === 0) return null;
      return (
        (await warnOfOnlyCopies(kit.library, items)) ??
        'Its photos and videos stay in your library.'
      );
    },
    deleteWith: (deleteTrip) => deleteAndSweep(kit, deleteTrip),
  };
}
