import type { ReactElement } from 'react';
import { View } from 'react-native';

import {
  MARK_COLORS,
  ROUTE_PX,
  STOP_RING_COLOR,
} from '@/entities/trip/ui/routeStyle';

/** A mark of the map, as its key beside a text. */
export function MarkKey({
  kind,
  large,
}: {
  kind: keyof typeof MARK_COLORS;
  large?: boolean;
}): ReactElement {
  return (
    <View
      className={`rounded-full ${large ? 'h-3 w-3' : 'h-2 w-2'}`}
      style={[
        { backgroundColor: MARK_COLORS[kind] },
        kind === 'stop' && {
          borderColor: STOP_RING_COLOR,
          borderWidth: ROUTE_PX.markRing,
        },
      ]}
    />
  );
}
