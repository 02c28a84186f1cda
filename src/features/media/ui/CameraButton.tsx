import { Camera } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTripMedia } from '@/entities/media/model/useTripMedia';
import type { Trip } from '@/entities/trip/lib/trip';
import { IconButton } from '@/shared/ui/IconButton';
import { Text } from '@/shared/ui/Text';

import { countShots } from '../lib/mediaText';
import { useCamera } from '../model/useCamera';

/** Its count shows that a shot was saved. */
export function CameraButton({ trip }: { trip: Trip }): ReactElement {
  const camera = useCamera(trip);
  const { data: items = [] } = useTripMedia(trip.id);
  return (
    <View>
      <IconButton
        icon={Camera}
        label="Camera"
        disabled={camera.busy}
        onPress={camera.run}
      />
      {items.length > 0 && (
        <View
          accessible
          role="status"
          aria-label={`${countShots(items)} saved`}
          pointerEvents="none"
          className="absolute -right-1 -top-1 min-h-5 min-w-5 items-center justify-center rounded-full bg-accent-deep px-1"
        >
          <Text size="micro" tone="inverse" figure>
            {items.length}
          </Text>
        </View>
      )}
    </View>
  );
}
