import { deleteTrip } from '@/entities/footprint/lib/tripFootprint';
import { useTripMediaRemoval } from '@/features/media/model/useRemoval';
import { confirm } from '@/shared/ui/dialog';
import { useAction, type Work } from '@/shared/ui/useAction';

export function useDeleteTrip(tripId: number, onDeleted: () => void): Work {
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
  });
}
