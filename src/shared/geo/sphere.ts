export interface LatLon {
  lat: number;
  lon: number;
}

/** West is never greater than east: across 180°, one of them lies outside ±180. */
export interface Bounds {
  west: number;
  south: number;
  east: number;
  north: number;
}

export const EARTH_RADIUS_M = 6_371_008.8;
export const RADIANS_PER_DEGREE = Math.PI / 180;
export const METRES_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

export function haversineM(from: LatLon, to: LatLon): number {
  const sinLat = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const sinLon = Math.sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2);
  const cosLats =
    Math.cos(from.lat * RADIANS_PER_DEGREE) *
    Math.cos(to.lat * RADIANS_PER_DEGREE);
  const halfChord = Math.sqrt(sinLat * sinLat + cosLats * sinLon * sinLon);
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, halfChord));
}

export function isOnEarth({ lat, lon }: LatLon): boolean {
  return Math.abs(lat) <= 90 && Math.abs(lon) <= 180;
}

/** The same meridian, in the copy of the world nearest to `nearLon`. */
export function unwrapLon(lon: number, nearLon: number): number {
  return lon - 360 * Math.round((lon - nearLon) / 360);
}

/** A place a short way off. */
export function offsetBy(from: LatLon, eastM: number, northM: number): LatLon {
  const eastDegrees =
    eastM / (METRES_PER_DEGREE * Math.cos(from.lat * RADIANS_PER_DEGREE));
  return {
    lat: from.lat + northM / METRES_PER_DEGREE,
    lon: unwrapLon(from.lon + eastDegrees, 0),
  };
}

/** The way to a place a short way off. */
export function eastNorthM(from: LatLon, to: LatLon): [number, number] {
  const eastDegrees = unwrapLon(to.lon, from.lon) - from.lon;
  const midLat = (from.lat + to.lat) / 2;
  return [
    eastDegrees * METRES_PER_DEGREE * Math.cos(midLat * RADIANS_PER_DEGREE),
    (to.lat - from.lat) * METRES_PER_DEGREE,
  ];
}
