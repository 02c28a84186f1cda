import { useNavigation } from '@react-navigation/native';
import {
  FileDown,
  Lasso,
  Play,
  Scissors,
  Share,
  Trash2,
} from 'lucide-react-native';
import type { ReactElement } from 'react';

import { useExportGpx } from '@/features/export/model/useExportGpx';
import { IconButton } from '@/shared/ui/IconButton';
import { MoreMenu } from '@/shared/ui/MoreMenu';

import { useContinueTrip } from '../model/useContinueTrip';
import { useDeleteTrip } from '../model/useDeleteTrip';
import { useEditFootprints } from '../model/useEditFootprints';
import type { TripCard } from '../model/useTripCard';

/** The round controls at the map's top right. */
export function CardActions({ trip, isContinuable }: TripCard): ReactElement {
  const navigation = useNavigation();
  const remove = useDeleteTrip(trip, navigation.goBack);
  const goOn = useContinueTrip(trip.id, isContinuable);
  const edit = useEditFootprints(trip.id);
  const exportGpx = useExportGpx(trip);
  return (
    <>
      <IconButton
        icon={Share}
        label="Share trip"
        onPress={() => navigation.navigate('ShareTrip', { tripId: trip.id })}
      />
      <MoreMenu
        title="This trip"
        items={[
          goOn !== null && { label: 'Continue this trip', icon: Play, ...goOn },
          {
            label: 'Adjust start and end',
            icon: Scissors,
            run: () => navigation.navigate('AdjustTrip', { tripId: trip.id }),
          },
          trip.pointCount > 0 && {
            label: 'Edit footprints',
            icon: Lasso,
            ...edit,
          },
          trip.pointCount > 0 && {
            label: 'Export GPX',
            icon: FileDown,
            ...exportGpx,
          },
          { label: 'Delete trip', icon: Trash2, kind: 'danger', ...remove },
        ]}
      />
    </>
  );
}
