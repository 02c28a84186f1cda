import type { FeatureCollection, Geometry, Position } from 'geojson';

const isLine = (line: Position[]): boolean => line.length >= 2;
/** A ring ends on its first point, so a triangle has four. */
const isRing = (ring: Position[]): boolean => ring.length >= 4;

const soundPolygons = (polygons: Position[][][]): Position[][][] =>
  polygons
    .filter(([outline = []]) => isRing(outline))
    .map((rings) => rings.filter(isRing));

function soundPart(geometry: Geometry): Geometry | null {
  switch (geometry.type) {
    case 'LineString':
      return isLine(geometry.coordinates) ? geometry : null;
    case 'MultiLineString':
      return { ...geometry, coordinates: geometry.coordinates.filter(isLine) };
    case 'Polygon': {
      const [coordinates] = soundPolygons([geometry.coordinates]);
      return coordinates ? { ...geometry, coordinates } : null;
    }
    case 'MultiPolygon':
      return { ...geometry, coordinates: soundPolygons(geometry.coordinates) };
    default:
      return geometry;
  }
}

/** A browser skips a line or ring with too few points. Mapbox's native parser refuses the whole shape. */
export function withoutSlivers(shape: FeatureCollection): FeatureCollection {
  return {
    ...shape,
    features: shape.features.flatMap((feature) => {
      const geometry = soundPart(feature.geometry);
      return geometry ? [{ ...feature, geometry }] : [];
    }),
  };
}
