import type { Bounds } from '@/shared/geo/sphere';
import { fitCamera, type MapLayout } from '@/shared/map/fitCamera';
import { toWorldPx } from '@/shared/map/projection';

/** A map zooms out no farther than a world of 512 points, which is wider than a phone. */
export function fitsOnMap(
  { west, south, east, north }: Bounds,
  { sizePx, coveredPx }: MapLayout
): boolean {
  const from = toWorldPx({ lat: north, lon: west }, 0);
  const to = toWorldPx({ lat: south, lon: east }, 0);
  return (
    to.x - from.x <= sizePx.width &&
    to.y - from.y <= sizePx.height - 2 * coveredPx.bottom
  );
}

/**
 * A map shows nothing beyond the world's northern edge, and would push a frame near it up under
 * the controls. This is how far down the map must start for that not to happen.
 */
export function roomAboveWorldPx(bounds: Bounds, layout: MapLayout): number {
  const { center, zoom } = fitCamera({ bounds }, layout);
  const toEdgePx =
    toWorldPx(center, zoom).y - toWorldPx({ lat: 90, lon: 0 }, zoom).y;
  return Math.max(0, Math.round(layout.sizePx.height / 2 - toEdgePx));
}
