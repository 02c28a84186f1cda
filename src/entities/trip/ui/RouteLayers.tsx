import type { FeatureCollection } from 'geojson';
import { memo, useMemo, type ReactElement } from 'react';

import type { Bounds } from '@/shared/geo/sphere';
import { MapSource } from '@/shared/map/MapSource';
import { useViewport } from '@/shared/map/viewport';

import type { RoutePath } from '../lib/routePath';
import type { LonLat, RoutePiece } from '../lib/routePieces';
import type { RoutePoint } from '../lib/routePoint';
import { MARK_KINDS, MARK_LAYERS, routeLayers } from './routeStyle';

export const NO_PIECES: RoutePiece[] = [];
const GHOST_OPACITY = 0.35;

export function RouteLines({
  id,
  pieces,
  ghost,
}: {
  id: string;
  pieces: RoutePiece[];
  ghost?: boolean;
}): ReactElement {
  const layers = useMemo(
    () => routeLayers(id, ghost ? GHOST_OPACITY : 1),
    [id, ghost]
  );
  const shape = useMemo(
    (): FeatureCollection => ({
      type: 'FeatureCollection',
      features: pieces
        .filter(({ coordinates }) => coordinates.length > 1)
        .map(({ kind, coordinates }) => ({
          type: 'Feature',
          properties: { kind },
          geometry: { type: 'LineString', coordinates },
        })),
    }),
    [pieces]
  );
  return <MapSource id={id} shape={shape} layers={layers} />;
}

/** The part of a path to draw. A new object means that it changed. */
export interface DrawnPath {
  path: RoutePath;
  pointCount: number;
  tip?: RoutePoint;
}

/** A box around the view, on a grid of about its size, so that small pans leave it as it is. */
function surroundings({ west, south, east, north }: Bounds): Bounds {
  const step = 2 ** Math.ceil(Math.log2(Math.max(east - west, north - south)));
  const below = (degrees: number) => (Math.floor(degrees / step) - 1) * step;
  return {
    west: below(west),
    south: below(south),
    east: -below(-east),
    north: -below(-north),
  };
}

export function PathLines({
  id = 'route',
  drawn,
  ghost,
}: {
  id?: string;
  drawn: DrawnPath | null;
  ghost?: boolean;
}): ReactElement {
  const viewport = useViewport();
  const path = viewport && drawn?.path;
  const { west, south, east, north } = surroundings(
    viewport?.bounds ?? { west: 0, south: 0, east: 1, north: 1 }
  );
  const lastChunk = drawn?.path.lastSettledChunk(drawn.pointCount);
  const settled = useMemo(
    () =>
      path && lastChunk
        ? path.settledPieces(lastChunk, { west, south, east, north })
        : NO_PIECES,
    [path, lastChunk, west, south, east, north]
  );
  const head = useMemo(
    () => drawn?.path.headPieces(drawn.pointCount, drawn.tip) ?? NO_PIECES,
    [drawn]
  );
  return (
    <>
      <RouteLines id={`${id}-settled`} ghost={ghost} pieces={settled} />
      <RouteLines id={`${id}-head`} ghost={ghost} pieces={head} />
    </>
  );
}

type Marks = Partial<Record<(typeof MARK_KINDS)[number], LonLat>>;

const samePlaces = (a: Marks, b: Marks) =>
  MARK_KINDS.every((kind) => String(a[kind]) === String(b[kind]));

/** Compared by place, because any new shape makes the map draw itself again. */
export const RouteMarks = memo(function RouteMarks(marks: Marks): ReactElement {
  const shape: FeatureCollection = {
    type: 'FeatureCollection',
    features: Object.entries(marks).flatMap(([kind, coordinates]) =>
      coordinates
        ? [
            {
              type: 'Feature',
              properties: { kind },
              geometry: { type: 'Point', coordinates },
            },
          ]
        : []
    ),
  };
  return <MapSource id="route-marks" shape={shape} layers={MARK_LAYERS} />;
}, samePlaces);
