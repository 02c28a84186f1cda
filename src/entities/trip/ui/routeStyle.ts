import type { LayerStyle } from '@/shared/map/mapTypes';
import { colors } from '@/shared/ui/tokens';

export const ROUTE_PX = { line: 4, casing: 7, gap: 2, markRing: 2 };
/** The end is smaller, so that the start still shows around it after a round trip. */
export const MARK_RADII_PX = { start: 8, end: 4, position: 7 };
export const GAP_OPACITY = 0.75;
export const MARK_KINDS = ['start', 'end', 'position'] as const;
export const MARK_COLORS = {
  start: colors.good,
  end: colors['text-main'],
  position: colors.accent,
};

const ofKind = (kind: string) => ['==', ['get', 'kind'], kind];

function line(
  id: string,
  kind: string,
  paint: LayerStyle['paint'],
  cap = 'round'
): LayerStyle {
  return {
    id,
    type: 'line',
    filter: ofKind(kind),
    layout: { 'line-cap': cap, 'line-join': 'round' },
    paint,
  };
}

export function routeLayers(id: string, opacity = 1): LayerStyle[] {
  return [
    line(
      `${id}-gap`,
      'gap',
      {
        'line-color': colors['accent-wash'],
        'line-width': ROUTE_PX.gap,
        'line-opacity': GAP_OPACITY * opacity,
        'line-dasharray': [2, 2],
      },
      'butt'
    ),
    // A round casing would cut a white notch where one source's line meets the next.
    line(
      `${id}-casing`,
      'line',
      {
        'line-color': colors.page,
        'line-width': ROUTE_PX.casing,
        'line-opacity': opacity,
      },
      'butt'
    ),
    line(`${id}-line`, 'line', {
      'line-color': colors.accent,
      'line-width': ROUTE_PX.line,
      'line-opacity': opacity,
    }),
  ];
}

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
  ...MARK_KINDS.map((kind): LayerStyle => ({
    id: `${kind}-mark`,
    type: 'circle',
    filter: ofKind(kind),
    paint: {
      'circle-color': MARK_COLORS[kind],
      'circle-radius': MARK_RADII_PX[kind],
      'circle-stroke-color': colors.page,
      'circle-stroke-width': ROUTE_PX.markRing,
    },
  })),
];
