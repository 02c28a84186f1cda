import type { LonLat } from '@/entities/trip/lib/routePieces';
import { distanceToStep } from '@/shared/geo/plane';
import {
  METRES_PER_DEGREE,
  RADIANS_PER_DEGREE,
  type LatLon,
} from '@/shared/geo/sphere';

type Step = [from: LonLat, to: LonLat];

const STEPS_PER_LEAF = 16;

/** On a flat map centred on the place, which is exact enough over a short reach. */
function isNearStep(
  { lat, lon }: LatLon,
  [from, to]: Step,
  reachDegrees: number
): boolean {
  const eastScale = Math.cos(lat * RADIANS_PER_DEGREE);
  const laps = Math.round(((from[0] + to[0]) / 2 - lon) / 360);
  const x = (from[0] - lon - 360 * laps) * eastScale;
  const y = from[1] - lat;
  const dx = (to[0] - from[0]) * eastScale;
  const dy = to[1] - from[1];
  return distanceToStep(x, y, dx, dy) <= reachDegrees;
}

function withinBounds<Place extends LatLon>(
  places: Place[],
  steps: Step[],
  reachDegrees: number
): Place[] {
  let [west, south, east, north] = [Infinity, Infinity, -Infinity, -Infinity];
  for (let index = 0; index < steps.length; index++) {
    const from = steps[index][0];
    const to = steps[index][1];
    west = Math.min(west, from[0], to[0]);
    east = Math.max(east, from[0], to[0]);
    south = Math.min(south, from[1], to[1]);
    north = Math.max(north, from[1], to[1]);
  }
  south -= reachDegrees;
  north += reachDegrees;
  const polewardLat = Math.min(90, Math.max(north, -south));
  const middleLon = (west + east) / 2;
  const halfWidth =
    (east - west) / 2 +
    reachDegrees / Math.cos(polewardLat * RADIANS_PER_DEGREE);
  return places.filter(({ lat, lon }) => {
    if (lat < south || lat > north) return false;
    const apart = Math.abs(lon - middleLon) % 360;
    return apart <= halfWidth || 360 - apart <= halfWidth;
  });
}

/** It halves the line, and follows each half with only the places around it. */
export function placesNearLine<Place extends LatLon>(
  places: Place[],
  lines: LonLat[][],
  reachM: number
): Set<Place> {
  const reachDegrees = reachM / METRES_PER_DEGREE;
  const near = new Set<Place>();

  function search(waiting: Place[], steps: Step[]): void {
    if (waiting.length === 0) return;
    const around = withinBounds(waiting, steps, reachDegrees);
    if (steps.length <= STEPS_PER_LEAF) {
      for (const place of around)
        if (steps.some((step) => isNearStep(place, step, reachDegrees)))
          near.add(place);
      return;
    }
    const middle = steps.length >> 1;
    search(around, steps.slice(0, middle));
    search(
      around.filter((place) => !near.has(place)),
      steps.slice(middle)
    );
  }

  // A line's first step has no length, so a lone point counts too.
  search(
    places,
    lines.flatMap((line) =>
      line.map((to, index): Step => [line[Math.max(0, index - 1)], to])
    )
  );
  return near;
}
