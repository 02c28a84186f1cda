import type { FeatureCollection } from 'geojson';
import { useMemo, type ReactElement } from 'react';

import {
  MARK_RADII_PX,
  ROUTE_PX,
  routeLayers,
} from '@/entities/trip/ui/routeStyle';
import { MapSource } from '@/shared/map/MapSource';
import type { LayerStyle } from '@/shared/map/mapTypes';
import { useViewport } from '@/shared/map/viewport';
import { colors, type ColorToken } from '@/shared/ui/tokens';

import type { Piece } from '../lib/editWriter';
import type { Selection } from '../lib/lasso';
import { dotsOf, linesOf } from '../lib/shapes';

const LOCKED_OPACITY = 0.3;
const POINT_PX = 3.5;
const RING_PX = 1.5;

function dots(kind: string, color: ColorToken, radiusPx: number): LayerStyle {
  return {
    id: `draft-${kind}-${color}`,
    type: 'circle',
    filter: ['==', ['get', 'kind'], kind],
    paint: { 'circle-color': colors[color], 'circle-radius': radiusPx },
  };
}

const LOCKED_LAYERS = routeLayers('locked', LOCKED_OPACITY);
const LINE_LAYERS = routeLayers('draft');
// Rings are layers of their own: as strokes, those of close points would cover each other's dots.
const DOT_LAYERS = [
  dots('point', 'accent-deep', POINT_PX),
  dots('end', 'page', MARK_RADII_PX.position + RING_PX),
  dots('end', 'accent-deep', MARK_RADII_PX.position),
  dots('selected', 'page', ROUTE_PX.line + RING_PX),
  dots('selected', 'text-main', ROUTE_PX.line),
];

/** A child of MapView: the day's lines, their points and ends, and the selection. */
export function DraftLayers({
  pieces,
  selection,
}: {
  pieces: readonly Piece[];
  selection: Selection;
}): ReactElement {
  const bounds = useViewport()?.bounds;
  const drawn = useMemo(() => {
    const editable = pieces.filter(({ origin }) => !origin.locked);
    return {
      lockedLines: linesOf(pieces.filter(({ origin }) => origin.locked)),
      lines: linesOf(editable),
      points: editable.flatMap(({ points }) => points),
      ends: editable.flatMap(({ points }) => [points[0], points.at(-1)!]),
    };
  }, [pieces]);
  const marks = useMemo(
    (): FeatureCollection => ({
      type: 'FeatureCollection',
      features: bounds
        ? [
            dotsOf('point', drawn.points, bounds),
            dotsOf('end', drawn.ends, bounds),
            dotsOf('selected', [...selection.values()].flat(), bounds),
          ]
        : [],
    }),
    [drawn, selection, bounds]
  );
  return (
    <>
      <MapSource id="locked" shape={drawn.lockedLines} layers={LOCKED_LAYERS} />
      <MapSource id="draft" shape={drawn.lines} layers={LINE_LAYERS} />
      <MapSource id="draft-dots" shape={marks} layers={DOT_LAYERS} />
    </>
  );
}
