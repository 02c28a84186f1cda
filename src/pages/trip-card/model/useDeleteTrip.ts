import { hasKeptFootprints } from '@/entities/footprint/lib/moving/segmentOwners';
import {
  deleteTrip,
  removeDroppedSegments,
} from '@/entities/footprint/lib/moving/tripDeletion';
import { settleTrips } from '@/entities/footprint/lib/moving/tripMoves';
import type { Trip } from '@/entities/trip/lib/trip';
import { useTripMediaRemoval } from '@/features/media/model/useRemoval';
import { useDatabase } from '@/shared/db/DatabaseContext';
import { confirm, tell } from '@/shared/ui/dialog';
import { explainError, useAction, type Work } from '@/shared/ui/useAction';

const WHAT_HAPPENS: Record<Trip['origin'], string> = {
  recorded: 'Fog returns wherever only this trip cleared it.',
  made: 'Its route goes back to your everyday footprints, and the map stays as it is.',
  imported:
    'Its route stays on the map, until you remove the file in Import Footprints.',
};

export function useDeleteTrip(
  { id: tripId, origin }: Trip,
  onDeleted: () => void
): Work {
  const db = useDatabase();
  const media = useTripMediaRemoval(tripId);
  return useAction('Could not delete the trip', async () => {
    const keepsSome =
      origin === 'recorded' &&
      (await db.read((reader) => hasKeptFootprints(reader, tripId)));
    const sure = await confirm({
      title: 'Delete this trip?',
      detail: [
        WHAT_HAPPENS[origin],
        keepsSome &&
          'What you trimmed off, or took in from always-on, stays on the map.',
        await media.describe(),
        origin === 'recorded' && 'This cannot be undone.',
      ]
        .filter(Boolean)
        .join(' '),
      label: 'Delete trip',
    });
    if (!sure) return;
    await media.deleteWith((tx) => deleteTrip(tx, tripId));
    onDeleted();
    Promise.all([removeDroppedSegments(db), settleTrips(db)]).catch((error) =>
      tell('Could not bring all of the fog back yet', explainError(error))
    );
  });
}
