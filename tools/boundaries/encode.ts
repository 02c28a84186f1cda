import polyline from '@mapbox/polyline';
import type { Position } from 'geojson';

import type {
  ArcRings,
  AreaFile,
  Line,
  Part,
  Rings,
} from '@/entities/region/lib/boundaryFormat';
import { joinArcs } from '@/entities/region/lib/drawing';
import { boundsAround } from '@/shared/geo/bounds';

import {
  byId,
  runMapshaper,
  type Area,
  type Label,
  type Survey,
} from './shapes';

interface Topology {
  arcs: Position[][];
  objects: {
    in: {
      geometries: ({ properties: Label } & (
        | { type: null }
        | { type: 'Polygon'; arcs: ArcRings }
        | { type: 'MultiPolygon'; arcs: ArcRings[] }
      ))[];
    };
  };
}

const encodeLine = (line: Position[], decimals: number): Line =>
  decimals +
  polyline.encode(
    line.map(([lon, lat]) => [lat, lon]),
    decimals
  );

/** A larger area is drawn smaller, so it needs fewer decimal places. */
export function encodeLand(area: Area): Rings[] {
  const geometry = area.geometry!;
  const polygons =
    geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates;
  const { south, north } = boundsAround(polygons.flat(2));
  const decimals = north - south > 2 ? 2 : north - south > 0.05 ? 3 : 4;
  return polygons.map((rings) =>
    rings.map((ring) => encodeLine(ring, decimals))
  );
}

function toPart(rings: ArcRings, arcs: Line[]): Part {
  const { west, south, east, north } = boundsAround(joinArcs(rings, arcs)[0]);
  const down = (degrees: number) => Math.floor(degrees * 100) / 100;
  return [down(west), down(south), -down(-east), -down(-north), rings];
}

export async function encodeAreas(
  { areas, land }: Survey,
  decimals: number,
  countryOf: (label: Label) => string
): Promise<AreaFile> {
  const topology = await runMapshaper<Topology>(
    areas,
    '',
    'topojson no-quantization'
  );
  const arcs = topology.arcs.map((arc) => encodeLine(arc, decimals));
  const landById = byId(land);
  const file: AreaFile = { arcs, areas: {} };
  for (const shape of topology.objects.in.geometries) {
    const { id, name, parentId } = shape.properties;
    const polygons =
      shape.type === 'Polygon' ? [shape.arcs] : shape.type ? shape.arcs : [];
    const drawn = landById.get(id);
    (file.areas[countryOf(shape.properties)] ??= []).push([
      id,
      name,
      parentId,
      polygons.map((rings) => toPart(rings, arcs)),
      drawn ? encodeLand(drawn) : [],
    ]);
  }
  return file;
}
