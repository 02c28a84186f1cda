import type { FeatureCollection, GeoJsonProperties } from 'geojson';
import type { ReactNode, Ref } from 'react';

import type { Bounds, LatLon } from '@/shared/geo/sphere';

export interface Viewport {
  center: LatLon;
  /** On Mapbox's scale: the world is 512 points wide at zoom 0. */
  zoom: number;
  bounds: Bounds;
}

/** From the map's top left corner. */
export interface PointPx {
  x: number;
  y: number;
}

export interface SizePx {
  width: number;
  height: number;
}

export interface EdgesPx {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export type CameraTarget = (
  { center: LatLon; zoom?: number } | { bounds: Bounds }
) & {
  pitchDeg?: number;
};

/** A layer in the Mapbox style specification's own words, for both renderers. */
export interface LayerStyle {
  id: string;
  type: 'fill' | 'line' | 'circle' | 'fill-extrusion';
  filter?: unknown[];
  layout?: Record<string, unknown>;
  paint: Record<string, unknown>;
}

/** Sources draw in the order in which they mount, so keep one mounted and empty its shape. */
export interface MapSourceProps {
  id: string;
  /** Mapbox's native parser refuses all of it for one line under 2 points, or one ring under 4. */
  shape: FeatureCollection;
  layers: readonly LayerStyle[];
  /** How the renderer cuts the shape into tiles. Pass a constant: it is read once. */
  tiling?: { tolerance: number; maxzoom: number };
  onPressFeature?(properties: GeoJsonProperties): void;
}

export interface MapHandle {
  moveTo(target: CameraTarget): void;
  toLatLon(pointsPx: readonly PointPx[]): Promise<LatLon[]>;
}

export interface MapViewProps {
  ref?: Ref<MapHandle>;
  label: string;
  initialCamera: CameraTarget;
  /** What floating controls and sheets cover. The camera and the credits keep clear of it. */
  coveredPx?: Partial<EdgesPx>;
  /** Called when the user drags or zooms, and not when the app moves the camera. */
  onUserMove?(): void;
  /** Turns gestures off. */
  locked?: boolean;
  /** For a map with no fog layer. On a phone, the others are covered in fog until they are drawn. */
  fogless?: boolean;
  /** Shown in place of the map on a phone that has no Mapbox token. */
  fallback?: ReactNode;
  children?: ReactNode;
}

export type BaseMapStatus = 'ready' | 'offline' | 'no-token' | 'bad-token';
