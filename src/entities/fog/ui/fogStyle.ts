import type { LayerStyle } from '@/shared/map/mapTypes';
import { colors, FOG_OPACITY } from '@/shared/ui/tokens';

import type { FogPart } from '../lib/fogShape';

/** The colour that the fog has over the ground, at a given opacity. */
function fogOverGround(opacity: number): string {
  const channels = [1, 3, 5].map((at) => {
    const [fog, ground] = [colors.fog, colors.ground].map((hex) =>
      parseInt(hex.slice(at, at + 2), 16)
    );
    return Math.round(fog * opacity + ground * (1 - opacity));
  });
  return `rgb(${channels.join(', ')})`;
}

/** How far the edge fades to each side, by zoom. Close in, it keeps its size on the ground. */
const FEATHER_PX_BY_ZOOM = [
  [11, 1.6],
  [13, 3],
  [16, 17],
  [19, 120],
];

function featherTimes(factor: number): unknown[] {
  return [
    'interpolate',
    ['exponential', 2],
    ['zoom'],
    ...FEATHER_PX_BY_ZOOM.flatMap(([zoom, px]) => [zoom, px * factor]),
  ];
}

const only = (part: FogPart): unknown[] => ['==', ['get', 'part'], part];

/** A stroke that is `opacity` strong on the edge and fades to nothing at `reach` feathers. */
function haze(id: string, reach: number, opacity: number): LayerStyle {
  return {
    id,
    type: 'line',
    filter: only('edge'),
    layout: { 'line-join': 'miter' },
    paint: {
      'line-color': fogOverGround(FOG_OPACITY),
      'line-opacity': opacity,
      'line-width': featherTimes(2 * reach),
      'line-blur': featherTimes(reach),
    },
  };
}

/**
 * The strokes have the colour that the fill ends up with. So they vanish on the fog's side,
 * hide its hard edge, and fade out over the cleared side.
 */
export const FOG_LAYERS: readonly LayerStyle[] = [
  {
    id: 'fog',
    type: 'fill',
    filter: only('fog'),
    // Smoothing would outline each tile.
    paint: {
      'fill-color': colors.fog,
      'fill-opacity': FOG_OPACITY,
      'fill-antialias': false,
    },
  },
  haze('fog-haze', 1.3, 0.35),
  haze('fog-edge', 0.8, 1),
];
