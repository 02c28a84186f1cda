import type { LayerStyle } from '@/shared/map/mapTypes';
import { colors } from '@/shared/ui/tokens';

export const ROUTE_PX = { line: 4, casing: 7, gap: 2, mark: 6, markRing: 3 };
export const GAP_OPACITY = 0.75;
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
      'circle-radius': 3 * ROUTE_PX.mark,
    },
  },
  ...Object.entries(MARK_COLORS).map(([kind, color]): LayerStyle => ({
    id: `${kind}-mark`,
    type: 'circle',
    filter: ofKind(kind),
    paint: {
      'circle-color': color,
      // The start is a little larger, so that it still shows under the end of a round trip.
      'circle-radius': ROUTE_PX.mark + (kind === 'end' ? -1 : 1),
      'circle-stroke-color': colors.page,
      'circle-stroke-width': ROUTE_PX.markRing - (kind === 'end' ? 1 : 0),
    },
  })),
];
