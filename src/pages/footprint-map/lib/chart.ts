import { countryRegion, type Atlas } from '@/entities/region/lib/atlas';
import {
  decodePolygons,
  gatherAndFrame,
  type Polygons,
} from '@/entities/region/lib/drawing';
import {
  isCounted,
  LOCAL_LAYERS,
  type Place,
  type Region,
  type RegionLevel,
  type RegionVisit,
} from '@/entities/region/lib/region';
import { LEVEL_PLURALS } from '@/entities/region/lib/regionText';
import type { Bounds } from '@/shared/geo/sphere';

/** How many regions of one level there are within another. */
export interface Total {
  level: RegionLevel;
  within: Region | null;
  count: number;
}

export interface Child {
  region: Region;
  land: Polygons;
  total: Total | null;
}

/** One step of the drill-down, from the bundled data alone. */
export interface Chart {
  /** Empty for the world. */
  place: Place;
  totals: Total[];
  children: Child[];
}

const subdivisionLevel = (countryCode: string): RegionLevel =>
  LOCAL_LAYERS[countryCode]?.subdivision ?? 'state';

const NAME_ORDER = new Intl.Collator('en');
const byName = (a: Child, b: Child) =>
  NAME_ORDER.compare(a.region.name, b.region.name);

export async function chartWorld(atlas: Atlas): Promise<Chart> {
  const children = (await atlas.world()).map(
    ([id, name, subdivisionIds, land]) => {
      const region = countryRegion(id, name);
      const count = subdivisionIds.filter(isCounted).length;
      const total = { level: subdivisionLevel(id), within: region, count };
      return { region, land: decodePolygons(land), total };
    }
  );
  return {
    place: [],
    totals: [{ level: 'country', within: null, count: children.length }],
    children: children.sort(byName),
  };
}

export async function chartRegion(
  atlas: Atlas,
  id: string
): Promise<Chart & { bounds: Bounds }> {
  const { rows, placeOf } = await atlas.interiorAround(id);
  const place = placeOf(id);
  const { countryCode } = place[0];
  const localLevel = LOCAL_LAYERS[countryCode]?.local;
  const counts = new Map<string, number>();
  for (const row of rows)
    if (isCounted(row[0])) counts.set(row[2], (counts.get(row[2]) ?? 0) + 1);
  const totalIn = (within: Region): Total | null => {
    const count = counts.get(within.id);
    const level =
      within.level === 'country' ? subdivisionLevel(countryCode) : localLevel!;
    return count ? { level, within, count } : null;
  };

  const children = rows
    .filter((row) => row[2] === id)
    .map(([childId, , , , land]) => {
      const [region] = placeOf(childId);
      return { region, land: decodePolygons(land), total: totalIn(region) };
    });
  const localCount = children.reduce(
    (sum, { total }) => sum + (total?.count ?? 0),
    0
  );
  const totals = [
    totalIn(place[0]),
    localCount > 0
      ? { level: localLevel!, within: place[0], count: localCount }
      : null,
  ];
  return {
    place,
    totals: totals.filter((total) => total !== null),
    children: children.sort(byName),
    bounds: gatherAndFrame(children.flatMap(({ land }) => land)),
  };
}

export function countVisited(
  { level, within }: Total,
  visits: readonly RegionVisit[]
): number {
  return visits.filter(
    (visit) =>
      visit.level === level &&
      isCounted(visit.id) &&
      (!within ||
        visit.parentId === within.id ||
        visit.countryCode === within.id)
  ).length;
}

/** Such as "3 of 50 states". */
export function describeTotal(
  total: Total,
  visitedCount: number,
  locale: string
): string {
  const { level, within, count } = total;
  const hasOwnWord = !within || within.countryCode in LOCAL_LAYERS;
  const noun = hasOwnWord
    ? LEVEL_PLURALS[level]
    : count === 1
      ? 'region'
      : 'regions';
  return `${visitedCount.toLocaleString(locale)} of ${count.toLocaleString(locale)} ${noun}`;
}

/** For a chart in which no region is lit. */
export function describeUnlit(
  { place: [region] }: Chart,
  visits: readonly Region[]
): string {
  if (!region)
    return 'Nothing is lit up yet. Record a trip or import a route, and the places that you pass through appear here.';
  return visits.some(({ id }) => id === region.id)
    ? 'You have been here, but only offshore or on a remote islet.'
    : 'Not visited yet. Once you pass through, your places light up here.';
}
