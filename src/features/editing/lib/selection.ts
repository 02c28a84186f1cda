import type { Line } from './chunks';
import type { DraftPiece } from './editWriter';
import { kindOf, KINDS, type Kind } from './kinds';

/** The chosen points of each piece that has any, in the piece's order. */
export type Selection = ReadonlyMap<DraftPiece, Line>;

export const NO_SELECTION: Selection = new Map();

/** A line's unbroken runs of chosen points, and of the others. */
export function runsOf(
  line: Line,
  chosen: Line
): Record<'chosen' | 'others', Line[]> {
  if (chosen.length === line.length) return { chosen: [line], others: [] };
  const runs = { chosen: [] as Line[], others: [] as Line[] };
  let [at, chosenAt] = [0, 0];
  while (at < line.length) {
    const found = line.indexOf(chosen[chosenAt], at);
    const start = found < 0 ? line.length : found;
    if (start > at) runs.others.push(line.slice(at, start));
    for (at = start; at < line.length && line[at] === chosen[chosenAt]; at++)
      chosenAt++;
    if (at > start) runs.chosen.push(line.slice(start, at));
  }
  return runs;
}

/** What a selection holds of one kind of footprint. */
export interface Holding {
  kind: Kind;
  pointCount: number;
  /** How many trips or imports the points belong to. */
  ownerCount: number;
}

export function holdingsOf(selection: Selection): Holding[] {
  const tallies = KINDS.map(() => ({ pointCount: 0, owners: new Set() }));
  selection.forEach((points, { origin }) => {
    const tally = tallies[KINDS.indexOf(kindOf(origin))];
    tally.pointCount += points.length;
    tally.owners.add(origin.tripId ?? origin.importId);
  });
  return tallies
    .map(({ pointCount, owners }, at) => ({
      kind: KINDS[at],
      pointCount,
      ownerCount: owners.size,
    }))
    .filter(({ pointCount }) => pointCount > 0);
}
