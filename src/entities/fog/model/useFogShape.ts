import type { FeatureCollection } from 'geojson';
import { useEffect, useMemo, useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { useDatabase } from '@/shared/db/DatabaseContext';
import type { Viewport } from '@/shared/map/mapTypes';
import { tell } from '@/shared/ui/dialog';
import { explainError } from '@/shared/ui/useAction';
import { isForeground } from '@/shared/react/whenVisible';

import { createFogWatch } from '../lib/drawing/fogWatch';
import { FULL_FOG } from '../lib/drawing/fogShape';
import type { FogPicture } from '../lib/drawing/fogView';

function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** The fog of a view, kept up to date. The share is null until the first read. */
export function useFogShape(viewport: Viewport | null): {
  shape: FeatureCollection;
  exploredM2: number;
  exploredShare: number | null;
} {
  const db = useDatabase();
  const isShown = useSyncExternalStore(subscribeToAppState, isForeground);
  const [picture, setPicture] = useState<FogPicture | null>(null);
  const watch = useMemo(
    () =>
      createFogWatch(
        db,
        setPicture,
        (error) => void tell('Could not load the fog', explainError(error))
      ),
    [db]
  );

  useEffect(() => watch.start(), [watch]);
  useEffect(
    () => watch.show(isShown ? viewport : null),
    [watch, isShown, viewport]
  );

  return picture ?? { shape: FULL_FOG, exploredM2: 0, exploredShare: null };
}
