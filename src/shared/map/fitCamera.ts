import { spacingPx } from '@/shared/ui/tokens';

import type { CameraTarget, EdgesPx, PointPx, SizePx } from './mapTypes';
import {
  clamp,
  fromWorldPx,
  groundOffsetPx,
  type Pose,
  toWorldPx,
  wrapPlace,
} from './projection';

export const MAX_ZOOM = 20;
export const MAX_FITTED_ZOOM = 17;
export const MAX_PITCH_DEG = 60;
export const STREET_ZOOM = 15;
export const FIT_MARGIN_PX = spacingPx[8];
/** What a route gets even when sheets cover the whole map. */
const LEAST_ROOM_PX = spacingPx.touch;

export interface MapLayout {
  sizePx: SizePx;
  coveredPx: EdgesPx;
}

function openMiddlePx({ sizePx, coveredPx }: MapLayout): PointPx {
  const { width, height } = sizePx;
  return {
    x: clamp((width + coveredPx.left - coveredPx.right) / 2, 0, width),
    y: clamp((height + coveredPx.top - coveredPx.bottom) / 2, 0, height),
  };
}

/** The ground in view through the uncovered part, less the margin, in world pixels. */
function openGroundPx(layout: MapLayout, pitchDeg: number): SizePx {
  const { sizePx, coveredPx } = layout;
  const middle = openMiddlePx(layout);
  const halfRoomPx = (openPx: number) =>
    Math.max(LEAST_ROOM_PX, openPx - 2 * FIT_MARGIN_PX) / 2;
  const halfX = halfRoomPx(sizePx.width - coveredPx.left - coveredPx.right);
  const halfY = halfRoomPx(sizePx.height - coveredPx.top - coveredPx.bottom);
  const at = (x: number, y: number) =>
    groundOffsetPx({ x: middle.x + x, y: middle.y + y }, sizePx, pitchDeg);
  // Under pitch the bottom edge is the nearest and the narrowest.
  const focus = at(0, 0);
  const southWest = at(-halfX, halfY);
  const southEast = at(halfX, halfY);
  return {
    width: 2 * Math.min(focus.x - southWest.x, southEast.x - focus.x),
    height: 2 * (southWest.y - focus.y),
  };
}

/** The pose that shows a target in the middle of the map's uncovered part. */
export function fitCamera(target: CameraTarget, layout: MapLayout): Pose {
  const pitchDeg = clamp(target.pitchDeg ?? 0, 0, MAX_PITCH_DEG);
  const offset = groundOffsetPx(openMiddlePx(layout), layout.sizePx, pitchDeg);
  const poseWith = (focusAtZoom0: PointPx, zoom: number) => {
    const x = focusAtZoom0.x - offset.x / 2 ** zoom;
    const y = focusAtZoom0.y - offset.y / 2 ** zoom;
    return { center: wrapPlace(fromWorldPx({ x, y }, 0)), zoom, pitchDeg };
  };

  if ('center' in target) {
    return poseWith(
      toWorldPx(target.center, 0),
      clamp(target.zoom ?? STREET_ZOOM, 0, MAX_ZOOM)
    );
  }

  const { west, south, east, north } = target.bounds;
  const from = toWorldPx({ lat: north, lon: west }, 0);
  const to = toWorldPx({ lat: south, lon: east }, 0);
  const room = openGroundPx(layout, pitchDeg);
  const scale = Math.min(
    room.width / Math.abs(to.x - from.x),
    room.height / Math.abs(to.y - from.y)
  );
  return poseWith(
    { x: (from.x + to.x) / 2, y: (from.y + to.y) / 2 },
    clamp(Math.log2(scale), 0, MAX_FITTED_ZOOM)
  );
}
