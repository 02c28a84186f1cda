import { useNavigation } from '@react-navigation/native';
import { Trash2 } from 'lucide-react-native';
import type { ReactElement } from 'react';

import type { Trip } from '@/entities/trip/lib/trip';
import { MoreMenu } from '@/shared/ui/MoreMenu';

import { useDeleteTrip } from '../model/useDeleteTrip';

/** The round controls at the map's top right. */
export function CardActions({ trip }: { trip: Trip }): ReactElement {
  const navigation = useNavigation();
  const remove = useDeleteTrip(trip.id, navigation.goBack);
  return (
    <MoreMenu
      title="This trip"
      items={[
        { label: 'Delete trip', icon: Trash2, kind: 'danger', ...remove },
      ]}
    />
  );
}
