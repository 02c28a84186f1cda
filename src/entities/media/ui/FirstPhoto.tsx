import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useFirstPhoto } from '../model/useTripMedia';
import { StoredPicture } from './Picture';

/** The end of a cover's row. It takes no room on a trip with no photo. */
export function FirstPhoto({ tripId }: { tripId: number }): ReactNode {
  const photo = useFirstPhoto(tripId);
  return (
    photo && (
      <View testID="first-photo" className="ml-px w-2/5 bg-panel">
        <StoredPicture path={photo.thumbUri} />
      </View>
    )
  );
}
