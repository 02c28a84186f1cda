import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg from 'react-native-svg';

import { endsOf, type RoutePiece } from '@/entities/trip/lib/routePieces';
import { sketchRoute } from '@/entities/trip/lib/routeSketch';
import { RouteDrawing } from '@/entities/trip/ui/RouteDrawing';

import { GRID } from './pictureSize';

const BOX = { width: GRID.width, height: 270, margin: 30 };
/** In finer steps than a list's cover, since it is seen large. */
const CLEARING = {
  widths: Array.from({ length: 24 }, (_, index) => 60 - 2 * index),
  opacityStep: 0.002,
};

interface Props {
  pieces: RoutePiece[];
  partsFog: boolean;
  marksEnds: boolean;
}

/** It is framed by these pieces alone, so the frame says nothing of any that are hidden. */
export function PictureRoute({
  pieces,
  partsFog,
  marksEnds,
}: Props): ReactElement | null {
  const sketch = useMemo(() => sketchRoute(pieces, BOX), [pieces]);
  if (!sketch) return null;
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={`0 0 ${BOX.width} ${BOX.height}`}
      style={StyleSheet.absoluteFill}
    >
      <RouteDrawing
        sketch={sketch}
        marks={marksEnds ? endsOf(pieces) : {}}
        clearing={partsFog ? CLEARING : undefined}
      />
    </Svg>
  );
}
