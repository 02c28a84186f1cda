import { MAX_ZOOM } from '@/shared/map/fitCamera';
import type { LayerStyle } from '@/shared/map/mapTypes';
import { colors, FOG_OPACITY, THIN_FOG_OPACITY } from '@/shared/ui/tokens';

import type { FogPart } from '../lib/drawing/fogShape';

type Expression = unknown[];

function blend(mix: (fog: number, ground: number) => number): string {
  const channels = [1, 3, 5].map((at) => {
    const channelOf = (hex: string): number =>
      parseInt(hex.slice(at, at + 2), 16);
    return Math.min(
      255,
      Math.round(mix(channelOf(colors.fog), channelOf(colors.ground)))
    );
  });
  return `rgb(${channels.join(', ')})`;
}

/** What the fill looks like over the ground: unseen on the fog, and fog on the cleared side. */
const PUFF_COLOR = blend(
  (fog, ground) => fog * FOG_OPACITY + ground * (1 - FOG_OPACITY)
);
/** The fog's hue, as light as the ground: pale on the fog, and unseen on the cleared side. */
const MIST_COLOR = blend((fog, ground) => fog + ground * 0.72);
const MIST_OPACITY = 0.13;

const byZoom = (...stops: unknown[]): Expression => [
  'interpolate',
  ['linear'],
  ['zoom'],
  ...stops,
];

/** A size that doubles with each zoom, as the ground does. */
const onGround = (pxAtZoom0: Expression): Expression => [
  'interpolate',
  ['exponential', 2],
  ['zoom'],
  ...[0, MAX_ZOOM].flatMap((zoom) => [zoom, ['*', 2 ** zoom, pxAtZoom0]]),
];

const squares = (count: number): Expression =>
  onGround(['*', count, ['get', 'squarePxAtZoom0']]);

const only = (part: FogPart): Expression => ['==', ['get', 'part'], part];

/** Discs, because a wide blurred stroke shows a nick at each sharp bend. */
function softDiscs(
  name: string,
  part: FogPart,
  color: string,
  radiusPx: Expression | number,
  opacity: Expression | number
): LayerStyle {
  return {
    id: `fog-${name}`,
    type: 'circle',
    filter: only(part),
    paint: {
      'circle-color': color,
      'circle-radius': radiusPx,
      'circle-opacity': opacity,
      'circle-blur': 1,
      'circle-pitch-alignment': 'map',
    },
  };
}

const fill = (opacity: number): LayerStyle => ({
  id: 'fog',
  type: 'fill',
  filter: only('fog'),
  paint: {
    'fill-color': colors.fog,
    'fill-opacity': opacity,
    // Smoothing would outline each tile.
    'fill-antialias': false,
  },
});

/** Its puffs are pale and hide no map. The halo keeps a corridor wider than its route from afar. */
export const THIN_FOG_LAYERS: readonly LayerStyle[] = [
  fill(THIN_FOG_OPACITY),
  softDiscs('puffs', 'puff', colors.page, squares(0.85), 0.22),
  softDiscs('halo', 'glow', colors.page, 16, 0.08),
];

export const FOG_LAYERS: readonly LayerStyle[] = [
  fill(FOG_OPACITY),
  softDiscs('billows', 'billow', PUFF_COLOR, squares(1.7), 0.3),
  softDiscs('puffs', 'puff', PUFF_COLOR, squares(0.85), 1),
  // The halo is what lets a single walk be found on a continent.
  softDiscs('halo', 'glow', MIST_COLOR, 13, byZoom(4, 0.18, 6, 0.03, 10, 0.01)),
  softDiscs(
    'glow',
    'glow',
    colors.ground,
    squares(1.6),
    byZoom(4, 0.7, 6, 0.25, 10, 0.12)
  ),
];

/** Full at a wisp's own zoom, and nothing one zoom to either side. */
const wispOpacity = byZoom(
  ...Array.from({ length: MAX_ZOOM + 1 }, (_, zoom) => [
    zoom,
    [
      'case',
      ['==', ['get', 'zoom'], zoom],
      ['*', MIST_OPACITY, ['get', 'density']],
      0,
    ],
  ]).flat()
);

export const MIST_LAYERS: readonly LayerStyle[] = [
  {
    id: 'fog-mist',
    // Lines, because a circle vanishes when the map's tile with its centre leaves the screen.
    type: 'line',
    layout: { 'line-cap': 'round' },
    paint: {
      'line-color': MIST_COLOR,
      'line-opacity': wispOpacity,
      'line-width': onGround(['get', 'widthPxAtZoom0']),
      'line-blur': onGround(['/', ['get', 'widthPxAtZoom0'], 2]),
    },
  },
];
