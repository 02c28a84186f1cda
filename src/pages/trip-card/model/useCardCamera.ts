import { useEffect, useRef, useState, type RefObject } from 'react';

import { boundsOf } from '@/entities/trip/lib/routePieces';
import type { Replay } from '@/features/replay/model/useReplay';
import type { Bounds } from '@/shared/geo/sphere';
import type { MapHandle } from '@/shared/map/mapTypes';

interface CardCamera {
  map: RefObject<MapHandle | null>;
  /** Whether the map shows something other than the whole route. */
  isAway: boolean;
  onUserMove(): void;
  showWholeRoute(): void;
}

/** It frames the chosen leg or stop, and the whole route again when that is let go or changes. */
export function useCardCamera(
  routeBounds: Bounds | null,
  { store, chosen, chosenPieces }: Replay
): CardCamera {
  const map = useRef<MapHandle>(null);
  const [isAway, setAway] = useState(false);
  if (chosen && !isAway) setAway(true);

  useEffect(() => {
    if (routeBounds) map.current?.moveTo({ bounds: routeBounds });
  }, [routeBounds]);
  useEffect(() => {
    const bounds = chosenPieces && boundsOf(chosenPieces);
    if (bounds) map.current?.moveTo({ bounds });
  }, [chosenPieces]);

  return {
    map,
    isAway,
    onUserMove: () => setAway(true),
    showWholeRoute() {
      if (chosen) store.getState().seek(0);
      if (routeBounds) map.current?.moveTo({ bounds: routeBounds });
      setAway(false);
    },
  };
}
