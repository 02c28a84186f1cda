import type {
  FeatureCollection,
  GeoJsonProperties,
  MultiLineString,
  MultiPoint,
  MultiPolygon,
} from 'geojson';

import type { Bounds } from '@/shared/geo/sphere';
import type { EdgesPx } from '@/shared/map/mapTypes';

export interface ShapeMapProps {
  label: string;
  /** Each feature's `kind` chooses its inks. */
  shape: FeatureCollection<MultiPolygon | MultiLineString | MultiPoint>;
  inks: readonly Ink[];
  /** The camera goes to each new one. */
  bounds: Bounds;
  coveredPx: Partial<EdgesPx>;
  pitchDeg?: number;
  onPressFeature?(properties: GeoJsonProperties): void;
}

/** How features of one kind are drawn, in terms that both the map and SVG have. */
export interface Ink {
  kind: string;
  color: string;
  opacity?: number;
  /** Makes it a line. Otherwise it is a fill. */
  widthPx?: number;
  /** For points: a dot of that width on each. */
  dotted?: boolean;
  downPx?: number;
}
