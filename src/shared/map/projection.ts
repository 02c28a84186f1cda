import {
  type Bounds,
  type LatLon,
  RADIANS_PER_DEGREE,
  unwrapLon,
} from '@/shared/geo/sphere';

import type { PointPx, SizePx, Viewport } from './mapTypes';

/** All that a renderer is told about the camera, and all that it tells us. */
export interface Pose {
  /** What lies at the middle of the whole map, covered parts included. */
  center: LatLon;
  zoom: number;
  pitchDeg: number;
}

const WORLD_AT_ZOOM_0_PX = 512;
const MERCATOR_LIMIT_DEG = 85.051129;
/** Both renderers hold the camera this many map heights from the ground. */
const CAMERA_DISTANCE_HEIGHTS = 1.5;

export function clamp(value: number, least: number, most: number): number {
  return Math.min(most, Math.max(least, value));
}

/** Web Mercator, with y growing southward. */
export function toWorldPx({ lat, lon }: LatLon, zoom: number): PointPx {
  const pxPerRadian = (WORLD_AT_ZOOM_0_PX * 2 ** zoom) / (2 * Math.PI);
  const drawnLat = clamp(lat, -MERCATOR_LIMIT_DEG, MERCATOR_LIMIT_DEG);
  return {
    x: lon * RADIANS_PER_DEGREE * pxPerRadian,
    y: -Math.asinh(Math.tan(drawnLat * RADIANS_PER_DEGREE)) * pxPerRadian,
  };
}

export function fromWorldPx({ x, y }: PointPx, zoom: number): LatLon {
  const radiansPerPx = (2 * Math.PI) / (WORLD_AT_ZOOM_0_PX * 2 ** zoom);
  const lat = Math.atan(Math.sinh(-y * radiansPerPx)) / RADIANS_PER_DEGREE;
  return {
    lat: clamp(lat, -MERCATOR_LIMIT_DEG, MERCATOR_LIMIT_DEG),
    lon: (x * radiansPerPx) / RADIANS_PER_DEGREE,
  };
}

export function wrapPlace({ lat, lon }: LatLon): LatLon {
  return { lat, lon: unwrapLon(lon, 0) };
}

/** How far the ground under a point of the screen lies from the centre, in world pixels. */
export function groundOffsetPx(
  point: PointPx,
  size: SizePx,
  pitchDeg: number
): PointPx {
  const pitch = pitchDeg * RADIANS_PER_DEGREE;
  const distancePx = CAMERA_DISTANCE_HEIGHTS * size.height;
  const downPx = point.y - size.height / 2;
  const stretch =
    distancePx / (distancePx * Math.cos(pitch) + downPx * Math.sin(pitch));
  return {
    x: (point.x - size.width / 2) * stretch * Math.cos(pitch),
    y: downPx * stretch,
  };
}

/** The longitude runs on past ±180, as the screen does. */
export function placeAt(point: PointPx, pose: Pose, size: SizePx): LatLon {
  const center = toWorldPx(pose.center, pose.zoom);
  const offset = groundOffsetPx(point, size, pose.pitchDeg);
  return fromWorldPx(
    { x: center.x + offset.x, y: center.y + offset.y },
    pose.zoom
  );
}

export function viewportOf(pose: Pose, size: SizePx): Viewport {
  const center = wrapPlace(pose.center);
  const at = (x: number, y: number) =>
    placeAt({ x, y }, { ...pose, center }, size);
  // Under pitch the top edge is the widest.
  const northWest = at(0, 0);
  const bounds: Bounds = {
    west: Math.max(northWest.lon, center.lon - 180),
    south: at(0, size.height).lat,
    east: Math.min(at(size.width, 0).lon, center.lon + 180),
    north: northWest.lat,
  };
  return { center, zoom: pose.zoom, bounds };
}
