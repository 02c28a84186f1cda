import type { Feature, FeatureCollection, Geometry } from 'geojson';

import { unwrapLon } from '@/shared/geo/sphere';
import type { Viewport } from '@/shared/map/mapTypes';
import type { Pace } from '@/shared/time/pace';

import type { Line } from './chunks';
import type { DraftPiece } from './editWriter';
import { kindOf, KINDS, type Kind } from './kinds';
import { runsOf, type Selection } from './selection';
import { sketchLines, type Sketch } from './sketch';

/** Of one kind. Past this, points are too close to tell apart. */
const MOST_DOTS = 1500;

export type Part = 'line' | 'point' | 'end';
export type Ink = Kind | 'locked' | 'selected';

const featureOf = (ink: Ink, part: Part, geometry: Geometry): Feature => ({
  type: 'Feature',
  properties: { ink, part },
  geometry,
});

const collect = (features: Feature[]): FeatureCollection => ({
  type: 'FeatureCollection',
  features,
});

export const NO_PICTURE = collect([]);

function featuresOf(ink: Ink, { paths, ends }: Sketch): Feature[] {
  const vertices = paths.flat();
  const stride = Math.ceil(vertices.length / MOST_DOTS);
  const dots = vertices.filter((_, at) => at % stride === 0);
  const features: Feature[] = [];
  if (paths.length > 0)
    features.push(
      featureOf(ink, 'line', { type: 'MultiLineString', coordinates: paths }),
      featureOf(ink, 'point', { type: 'MultiPoint', coordinates: dots })
    );
  if (ends.length > 0)
    features.push(
      featureOf(ink, 'end', { type: 'MultiPoint', coordinates: ends })
    );
  return features;
}

export async function drawPieces(
  pieces: readonly DraftPiece[],
  viewport: Viewport,
  pace: Pace
): Promise<FeatureCollection> {
  const inks = ['locked', ...KINDS] as const;
  const lines = new Map(inks.map((ink) => [ink, [] as Line[]]));
  for (const { origin, points } of pieces)
    lines.get(origin.locked ? 'locked' : kindOf(origin))!.push(points);
  const features: Feature[] = [];
  for (const [ink, own] of lines)
    features.push(...featuresOf(ink, await sketchLines(own, viewport, pace)));
  return collect(features);
}

/** Kept, so that each view finds the chunks of the same runs. */
const knownRuns = new WeakMap<Selection, Line[]>();

export async function drawSelection(
  selection: Selection,
  viewport: Viewport,
  pace: Pace
): Promise<FeatureCollection> {
  let runs = knownRuns.get(selection);
  if (!runs) {
    runs = [];
    for (const [{ points }, chosen] of selection) {
      await pace();
      for (const run of runsOf(points, chosen).chosen) runs.push(run);
    }
    knownRuns.set(selection, runs);
  }
  return collect(
    featuresOf('selected', await sketchLines(runs, viewport, pace))
  );
}

/** The line that a join would add. */
export function drawJoin(line: Line | undefined): FeatureCollection {
  if (!line) return NO_PICTURE;
  const coordinates = line.map(({ lat, lon }) => [
    unwrapLon(lon, line[0].lon),
    lat,
  ]);
  return collect([
    featureOf('selected', 'line', { type: 'LineString', coordinates }),
  ]);
}
