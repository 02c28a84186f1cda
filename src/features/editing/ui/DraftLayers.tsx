import { useMemo, type ReactElement } from 'react';

import {
  GAP_DASHES,
  MARK_RADII_PX,
  ROUTE_PX,
} from '@/entities/trip/ui/routeStyle';
import { MapSource } from '@/shared/map/MapSource';
import type { LayerStyle } from '@/shared/map/mapTypes';
import { colors } from '@/shared/ui/tokens';

import {
  drawJoin,
  drawPieces,
  drawSelection,
  type Part,
} from '../lib/draftPicture';
import type { Draft } from '../model/useDraft';
import { useDrawing } from '../model/useDrawing';
import { INK_COLORS } from './inks';

const LOCKED_OPACITY = 0.3;
const POINT_PX = 3.5;
const RING_PX = 1.5;

const INK = [
  'match',
  ['get', 'ink'],
  ...Object.entries(INK_COLORS).flat(),
  colors.accent,
];
const IS_EDITABLE = ['!=', ['get', 'ink'], 'locked'];
const isPart = (part: Part) => ['==', ['get', 'part'], part];

function lines(id: string, dashes?: number[]): LayerStyle[] {
  const line = (name: string, paint: LayerStyle['paint']): LayerStyle => ({
    id: `${id}-${name}`,
    type: 'line',
    filter: isPart('line'),
    layout: { 'line-cap': dashes ? 'butt' : 'round', 'line-join': 'round' },
    paint: {
      ...paint,
      'line-opacity': ['case', IS_EDITABLE, 1, LOCKED_OPACITY],
    },
  });
  return [
    line('casing', {
      'line-color': colors.page,
      'line-width': ROUTE_PX.casing,
    }),
    line('line', {
      'line-color': INK,
      'line-width': ROUTE_PX.line,
      ...(dashes && { 'line-dasharray': dashes }),
    }),
  ];
}

/** Rings are layers of their own: as strokes, those of close points would cover each other's dots. */
function dots(id: string, endPx: number): LayerStyle[] {
  const dot = (
    name: string,
    part: Part,
    color: unknown,
    radiusPx: number
  ): LayerStyle => ({
    id: `${id}-${name}`,
    type: 'circle',
    filter: ['all', isPart(part), IS_EDITABLE],
    paint: { 'circle-color': color, 'circle-radius': radiusPx },
  });
  return [
    dot('points', 'point', INK, POINT_PX),
    dot('rings', 'end', colors.page, endPx + RING_PX),
    dot('ends', 'end', INK, endPx),
  ];
}

const PIECE_LAYERS = [
  ...lines('draft'),
  ...dots('draft', MARK_RADII_PX.position),
];
const JOIN_LAYERS = lines('join', GAP_DASHES);
const SELECTION_LAYERS = [
  ...lines('selected'),
  ...dots('selected', MARK_RADII_PX.position - RING_PX),
];

/** A child of MapView: what is in view of the day's lines, the line that Join would add, and the selection. */
export function DraftLayers({
  pieces,
  selection,
  join,
}: Pick<Draft, 'pieces' | 'selection' | 'join'>): ReactElement {
  const drawn = useDrawing(drawPieces, pieces);
  const selected = useDrawing(drawSelection, selection);
  const joining = useMemo(() => drawJoin(join?.line), [join]);
  return (
    <>
      <MapSource id="draft" shape={drawn} layers={PIECE_LAYERS} />
      <MapSource id="join" shape={joining} layers={JOIN_LAYERS} />
      <MapSource id="selected" shape={selected} layers={SELECTION_LAYERS} />
    </>
  );
}
