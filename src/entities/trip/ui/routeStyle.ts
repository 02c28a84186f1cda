import type { LayerStyle } from '@/shared/map/mapTypes';
import { colors, spacingPx } from '@/shared/ui/tokens';

export const ROUTE_PX = { line: 4, casing: 7, gap: 2, markRing: 2 };
/** The end is smaller, so that the start still shows around it after a round trip. */
export const MARK_RADII_PX = { start: 8, end: 4, position: 7 };
/** A dash and a space, in widths of the line. */
export const GAP_DASHES = [1.25, 1];
/** How much coral shows between the dashes. */
export const GAP_TINT = 0.25;
const SPOT_RADIUS_PX = 3.5;
export const MARK_KINDS = ['start', 'end', 'position'] as const;
export const MARK_COLORS = {
  start: colors.good,
  end: colors['text-main'],
  position: colors.accent,
  stop: colors.page,
  photo: colors.photo,
};
export const STOP_RING_COLOR = colors['text-main'];

const ofKind = (kind: string) => ['==', ['get', 'kind'], kind];

/** One white casing runs under solid and dashed alike, so that the route reads as one line. */
export function routeLayers(id: string, opacity = 1): LayerStyle[] {
  const coral = {
    'line-color': colors.accent,
    'line-width': ROUTE_PX.line,
    'line-opacity': opacity,
  };
  return [
    {
      id: `${id}-casing`,
      type: 'line',
      // A round end would cut a white notch where one source's line meets the next.
      layout: { 'line-cap': 'butt', 'line-join': 'round' },
      paint: {
        ...coral,
        'line-color': colors.page,
        'line-width': ROUTE_PX.casing,
      },
    },
    {
      id: `${id}-gap-tint`,
      type: 'line',
      filter: ofKind('gap'),
      layout: { 'line-cap': 'butt', 'line-join': 'round' },
      paint: { ...coral, 'line-opacity': GAP_TINT * opacity },
    },
    {
      id: `${id}-gap`,
      type: 'line',
      filter: ofKind('gap'),
      layout: { 'line-cap': 'butt', 'line-join': 'round' },
      paint: { ...coral, 'line-dasharray': GAP_DASHES },
    },
    {
      id: `${id}-line`,
      type: 'line',
      filter: ofKind('line'),
      layout: { 'line-cap': 'round', 'line-join': 'round' },
      paint: coral,
    },
  ];
}

const disc = (
  id: string,
  color: string,
  radiusPx: number,
  ringColor: string = colors.page
): LayerStyle => ({
  id: `${id}-mark`,
  type: 'circle',
  paint: {
    'circle-color': color,
    'circle-radius': radiusPx,
    'circle-stroke-color': ringColor,
    'circle-stroke-width': ROUTE_PX.markRing,
  },
});

export const SPOT_LAYERS = {
  stop: [disc('stop', MARK_COLORS.stop, SPOT_RADIUS_PX, STOP_RING_COLOR)],
  photo: [
    {
      id: 'photo-target',
      type: 'circle',
      paint: { 'circle-opacity': 0, 'circle-radius': spacingPx.touch / 2 },
    },
    // Wider than a stop's mark, to show around it: most photos are taken at one.
    disc('photo', MARK_COLORS.photo, 2 * SPOT_RADIUS_PX),
  ],
} satisfies Record<string, LayerStyle[]>;

export const MARK_LAYERS: LayerStyle[] = [
  {
    id: 'position-halo',
    type: 'circle',
    filter: ofKind('position'),
    paint: {
      'circle-color': colors.accent,
      'circle-opacity': 0.2,
      'circle-radius': 2.5 * MARK_RADII_PX.position,
    },
  },
  ...MARK_KINDS.map((kind) => ({
    ...disc(kind, MARK_COLORS[kind], MARK_RADII_PX[kind]),
    filter: ofKind(kind),
  })),
];
