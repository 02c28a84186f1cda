import type { Feature, FeatureCollection, Position } from 'geojson';

import { fromWorldPx, toWorldPx } from '@/shared/map/projection';
import type { Viewport } from '@/shared/map/mapTypes';

import { noise } from './noise';

const PLOT_PX = 64;
const MARGIN_PLOTS = 3;
const WORLD_PLOTS_AT_ZOOM_0 = 8;
const WISP_SHARE = 0.35;
/** No wisp is wider than 256, or the map would clip it at the edge of a tile. */
const LEAST_WIDTH_PX = 110;
const WIDTH_RANGE_PX = 140;
const LONGEST_PX = 90;
const WIND_SLOPE = -0.3;

/** A block of plots at a whole zoom. The mist changes only when the view leaves it. */
export type MistBlock = [
  zoom: number,
  west: number,
  north: number,
  east: number,
  south: number,
];

export const NO_MIST: MistBlock = [0, 0, 0, 0, 0];

export function mistBlockOf({ zoom, bounds }: Viewport): MistBlock {
  const whole = Math.max(0, Math.floor(zoom));
  const from = toWorldPx({ lat: bounds.north, lon: bounds.west }, whole);
  const to = toWorldPx({ lat: bounds.south, lon: bounds.east }, whole);
  const plotAt = (px: number, margins: number): number =>
    (Math.floor(px / PLOT_PX / MARGIN_PLOTS) + margins) * MARGIN_PLOTS;
  return [
    whole,
    plotAt(from.x, -1),
    plotAt(from.y, -1),
    plotAt(to.x, 2),
    plotAt(to.y, 2),
  ];
}

function wispsAt(zoom: number, col: number, row: number): Feature[] {
  const roll = (salt: number): number => noise(col, row, zoom * 8 + salt);
  if (roll(6) > WISP_SHARE) return [];
  const x = (col + roll(0)) * PLOT_PX;
  const y = (row + roll(1)) * PLOT_PX;
  const halfX = (roll(2) * LONGEST_PX) / 2 + 1;
  const halfY = halfX * (WIND_SLOPE + (roll(3) - 0.5) * 0.6);
  const coordinates = [-1, 1].map((side): Position => {
    const { lat, lon } = fromWorldPx(
      { x: x + side * halfX, y: y + side * halfY },
      zoom
    );
    return [lon, lat];
  });
  return [
    {
      type: 'Feature',
      properties: {
        zoom,
        widthPxAtZoom0: (LEAST_WIDTH_PX + roll(4) * WIDTH_RANGE_PX) / 2 ** zoom,
        density: 0.25 + 0.75 * roll(5),
      },
      geometry: { type: 'LineString', coordinates },
    },
  ];
}

/**
 * Pale wisps that give the fog its depth, and depend on no data. They lie on the ground, and
 * each zoom has its own, which fade into those of the next.
 */
export function mistShapeOf(
  ...[zoom, west, north, east, south]: MistBlock
): FeatureCollection {
  const features: Feature[] = [];
  for (const own of [zoom, zoom + 1]) {
    const scale = 2 ** (own - zoom);
    const half = (WORLD_PLOTS_AT_ZOOM_0 << own) / 2;
    const firstCol = Math.floor(west * scale);
    const endCol = Math.min(east * scale, firstCol + 2 * half);
    const endRow = Math.min(south * scale, half);
    for (
      let row = Math.max(-half, Math.floor(north * scale));
      row < endRow;
      row++
    ) {
      for (let col = firstCol; col < endCol; col++) {
        features.push(
          ...wispsAt(own, ((col + half) & (2 * half - 1)) - half, row)
        );
      }
    }
  }
  return { type: 'FeatureCollection', features };
}
