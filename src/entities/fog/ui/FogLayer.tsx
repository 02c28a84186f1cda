import { type ReactNode, useEffect, useMemo } from 'react';

import { MapSource } from '@/shared/map/MapSource';
import { useViewport } from '@/shared/map/viewport';

import type { Explored } from '../lib/drawing/exploredShare';
import { mistBlockOf, mistShapeOf, NO_MIST } from '../lib/drawing/mist';
import { useFogShape } from '../model/useFogShape';
import { FOG_LAYERS, MIST_LAYERS, THIN_FOG_LAYERS } from './fogStyle';

interface FogLayerProps {
  /** Told how much of the view is cleared, whenever it changes. */
  onExplored?(explored: Explored): void;
  /** For a map that another screen covers. It keeps its picture and reads nothing. */
  resting?: boolean;
  /** A light veil, through which the map can be read. */
  thin?: boolean;
}

/** Simplifying would open seams, and each new tile is a frame late, so there are few. */
const FOG_TILING = { tolerance: 0, maxzoom: 12 };

/** A child of MapView. Put it before whatever should show above the fog. */
export function FogLayer({
  onExplored,
  resting,
  thin,
}: FogLayerProps): ReactNode {
  const viewport = useViewport();
  const { shape, exploredM2, exploredShare } = useFogShape(
    resting ? null : viewport
  );
  const [zoom, west, north, east, south] =
    viewport && !thin ? mistBlockOf(viewport) : NO_MIST;
  const mist = useMemo(
    () => mistShapeOf(zoom, west, north, east, south),
    [zoom, west, north, east, south]
  );

  useEffect(() => {
    if (exploredShare !== null) onExplored?.({ exploredM2, exploredShare });
  }, [exploredM2, exploredShare, onExplored]);

  return (
    <>
      <MapSource
        id="fog"
        shape={shape}
        layers={thin ? THIN_FOG_LAYERS : FOG_LAYERS}
        tiling={FOG_TILING}
      />
      <MapSource id="mist" shape={mist} layers={MIST_LAYERS} />
    </>
  );
}
