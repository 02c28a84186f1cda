import { useNavigation } from '@react-navigation/native';
import { FileDown, Share, Trash2 } from 'lucide-react-native';
import type { ReactElement } from 'react';

import type { Trip } from '@/entities/trip/lib/trip';
import { useExportGpx } from '@/features/export/model/useExportGpx';
import { IconButton } from '@/shared/ui/IconButton';
import { MoreMenu } from '@/shared/ui/MoreMenu';

import { useDeleteTrip } from '../model/useDeleteTrip';

/** The round controls at the map's top right. */
export function CardActions({ trip }: { trip: Trip }): ReactElement {
  const navigation = useNavigation();
  const remove = useDeleteTrip(trip.id, navigation.goBack);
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
