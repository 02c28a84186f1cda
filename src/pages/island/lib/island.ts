import type { Atlas } from '@/entities/region/lib/atlas';
import {
  gatherAndFrame,
  joinArcs,
  type Polygons,
} from '@/entities/region/lib/drawing';
import type { Place } from '@/entities/region/lib/region';
import type { Bounds } from '@/shared/geo/sphere';

export interface Island {
  place: Place;
  outline: Polygons;
  bounds: Bounds;
}

/** From the shape that points are looked up in, so that its streets lie on it. */
export async function shapeIsland(
  atlas: Atlas,
  regionId: string
): Promise<Island> {
  const { rows, arcs, placeOf } = await atlas.interiorAround(regionId);
  const [, , , parts] = rows.find((row) => row[0] === regionId)!;
  const outline = parts.map((part) => joinArcs(part[4], arcs));
  return { place: placeOf(regionId), outline, bounds: gatherAndFrame(outline) };
}
