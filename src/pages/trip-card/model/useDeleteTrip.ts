import {
  deleteTrip,
  removeDroppedSegments,
} from '@/entities/footprint/lib/tripDeletion';
import { useTripMediaRemoval } from '@/features/media/model/useRemoval';
import { useDatabase } from '@/shared/db/DatabaseContext';
import { confirm, tell } from '@/shared/ui/dialog';
import { explainError, useAction, type Work } from '@/shared/ui/useAction';

export function useDeleteTrip(tripId: number, onDeleted: () => void): Work {
  const db = useDatabase();
  const media = useTripMediaRemoval(tripId);
  return useAction('Could not delete the trip', async () => {
    const sure = await confirm({
      title: 'Delete this trip?',
      detail: [
        'Fog returns wherever only this trip cleared it.',
        await media.describe(),
        'This cannot be undone.',
      ]
        .filter(Boolean)
        .join(' '),
      label: 'Delete trip',
    });
    if (!sure) return;
    await media.deleteWith((tx) => deleteTrip(tx, tripId));
    onDeleted();
    removeDroppedSegments(db).catch((error) =>
      tell('Could not bring all of the fog back yet', explainError(error))
    );
  });
}
