import { useNavigation } from '@react-navigation/native';

import { useOpenTrip } from '@/entities/trip/model/useTrips';
import { useRecording } from '@/features/recording/model/RecordingContext';
import type { PageProps } from '@/shared/navigation/routes';
import { ask, tell } from '@/shared/ui/dialog';
import { useAction, type Work } from '@/shared/ui/useAction';

const FAILURE = 'Could not continue the trip';

/** Null unless this card can be continued. */
export function useContinueTrip(
  tripId: number,
  isContinuable: boolean
): Work | null {
  const navigation = useNavigation<PageProps<'TripCard'>['navigation']>();
  const { service } = useRecording();
  const isOneOpen = Boolean(useOpenTrip().data);
  const work = useAction(FAILURE, async () => {
    const sure = await ask({
      title: 'Continue this trip?',
      detail:
        'Recording starts again. The time since the trip ended counts as a pause.',
      choices: [{ label: 'Continue trip', value: true }],
    });
    if (!sure) return;
    if (await service.continueTrip(tripId)) navigation.replace('ActiveTrip');
    else
      await tell(
        FAILURE,
        'Recording needs precise location. Allow it in the phone’s settings.'
      );
  });
  return isContinuable && !isOneOpen ? work : null;
}
