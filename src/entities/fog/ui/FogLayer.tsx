import { type ReactNode, useEffect } from 'react';

import { MapSource } from '@/shared/map/MapSource';
import { useViewport } from '@/shared/map/viewport';

import { useFogShape } from '../model/useFogShape';
import { FOG_LAYERS } from './fogStyle';

interface FogLayerProps {
  /** Told the cleared share of the view, from 0 to 1, whenever it changes. */
  onExplored?(share: number): void;
}

/** A child of MapView. Put it before whatever should show above the fog. */
export function FogLayer({ onExplored }: FogLayerProps): ReactNode {
  const { shape, exploredShare } = useFogShape(useViewport());
  useEffect(() => {
    if (exploredShare !== null) onExplored?.(exploredShare);
  }, [exploredShare, onExplored]);
  return <MapSource id="fog" shape={shape} layers={FOG_LAYERS} />;
}
