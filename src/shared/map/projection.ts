import {
  lngLatToWorld,
  MAX_LATITUDE,
  pixelsToWorld,
  WebMercatorViewport,
  worldToLngLat,
} from '@math.gl/web-mercator';

import { type Bounds, type LatLon, unwrapLon } from '@/shared/geo/sphere';

import type { PointPx, SizePx, Viewport } from './mapTypes';

/** All that a renderer is told about the camera, and all that it tells us. */
export interface Pose {
  /** What lies at the middle of the whole map, covered parts included. */
  center: LatLon;
  zoom: number;
  pitchDeg: number;
}

/** Where 0°, 0° lies in the library's world, which is 512 wide and has y growing northward. */
const ORIGIN_PX = 256;

export function clamp(value: number, least: number, most: number): number {
  return Math.min(most, Math.max(least, value));
}

const drawnLat = (lat: number): number =>
  clamp(lat, -MAX_LATITUDE, MAX_LATITUDE);

/** Web Mercator, from 0°, 0°, with y growing southward. */
export function toWorldPx({ lat, lon }: LatLon, zoom: number): PointPx {
  const [x, y] = lngLatToWorld([lon, drawnLat(lat)]);
  return { x: (x - ORIGIN_PX) * 2 ** zoom, y: (ORIGIN_PX - y) * 2 ** zoom };
}

export function fromWorldPx({ x, y }: PointPx, zoom: number): LatLon {
  const [lon, lat] = worldToLngLat([
    ORIGIN_PX + x / 2 ** zoom,
    ORIGIN_PX - y / 2 ** zoom,
  ]);
  return { lat: drawnLat(lat), lon };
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
  const camera = new WebMercatorViewport({ ...size, pitch: pitchDeg });
  const [x, y] = pixelsToWorld(
    [point.x, point.y],
    camera.pixelUnprojectionMatrix
  );
  return { x: x - ORIGIN_PX, y: ORIGIN_PX - y };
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
