import { TILE_SIDE } from '../grid';
import { APRON, type Patch, PATCH_SIDE, unpackPatch } from './patch';

/** x and y by turns, in squares from the centre of the tile's south-west one. */
export type Line = number[];

/**
 * A closed outline with the fog on its left. Where it meets the tile's border it is in parts:
 * stretches of the fog's real edge, and between them the corners of the tile that it passes.
 */
export interface Outline {
  isWhole: boolean;
  parts: { isEdge: boolean; line: Line }[];
}

const CLEARED = 1;
const OUTSIDE = 2;
const FIRST = APRON;
/** A drawing reaches to the centres of the next tile's first squares, so that the two meet. */
const LAST = APRON + TILE_SIDE;
const STEP_X = [1, 0, -1, 0];
const STEP_Y = [0, 1, 0, -1];
const STEPS = [1, PATCH_SIDE, -1, -PATCH_SIDE];
const EAST = 0;
const WEST = 2;

/** How hard the edge one, two and three squares along pulls a vertex level with itself. */
const PULLS = [0, 21, 14, 7];
const LEAST_REACH = 8;
const USUAL_REACH = 55;
const MOST_REACH = 95;
const FULL_REACH = 100;

const BLANK = Uint8Array.from({ length: PATCH_SIDE ** 2 }, (_, index) => {
  const [x, y] = [index % PATCH_SIDE, Math.floor(index / PATCH_SIDE)];
  return Math.min(x, y) < FIRST || Math.max(x, y) > LAST ? OUTSIDE : 0;
});
const squares = new Uint8Array(BLANK.length);
/** For the side between a square and its west neighbour: which shape it bounds, from 1. */
const shapeOfSide = new Uint16Array(BLANK.length);

/**
 * Where the edge crosses from a fogged square's centre to a cleared one's, from 0 to 1.
 * Levelling it with the edge nearby turns stairs into slopes. The answer depends on the
 * squares alone, so two tiles agree on their border.
 */
function crossing(fogged: number, across: number, along: number): number {
  let reach = USUAL_REACH;
  for (let step = along; ; step = -step) {
    for (let away = 1, at = fogged + step; away <= 3; away++, at += step) {
      if (squares[at] & CLEARED) reach += PULLS[away];
      else if (squares[at + across] & CLEARED) continue;
      else if (squares[at + 2 * across] & CLEARED) reach -= PULLS[away];
      else break;
    }
    if (step !== along) break;
  }
  if (reach < LEAST_REACH) reach = LEAST_REACH;
  if (reach > MOST_REACH) reach = MOST_REACH;
  return (FULL_REACH - reach) / FULL_REACH;
}

function follow(start: number, startFacing: number, shape: number): Outline {
  const parts: Outline['parts'] = [];
  let line: Line = [];
  let isEdge: boolean | null = null;
  let at = start;
  let facing = startFacing;
  do {
    const across = STEPS[facing];
    const ahead = (facing + 1) & 3;
    const along = STEPS[ahead];
    if (facing === WEST) shapeOfSide[at] = shape;
    else if (facing === EAST) shapeOfSide[at + 1] = shape;

    if ((squares[at + across] === CLEARED) !== isEdge) {
      isEdge = squares[at + across] === CLEARED;
      parts.push({ isEdge, line: (line = []) });
    }
    if (isEdge || squares[at + along] & OUTSIDE) {
      const share = isEdge ? crossing(at, across, along) : 0;
      const x = at % PATCH_SIDE;
      line.push(
        x - FIRST + share * STEP_X[facing],
        (at - x) / PATCH_SIDE - FIRST + share * STEP_Y[facing]
      );
    }

    // Cleared squares that touch at a corner are joined, so a thin diagonal stays one path.
    if (squares[at + along] !== 0) facing = ahead;
    else if (squares[at + along + across] !== 0) at += along;
    else {
      at += along + across;
      facing = (facing + 3) & 3;
    }
  } while (at !== start || facing !== startFacing);

  if (parts.length > 1 && parts[0].isEdge === isEdge) {
    parts[0].line = parts.pop()!.line.concat(parts[0].line);
  }
  return { isWhole: parts.length === 1 && isEdge, parts };
}

/** The fog of one tile, as shapes: each an outer outline, then its holes. */
export function traceFog(patch: Patch): Outline[][] {
  squares.set(BLANK);
  shapeOfSide.fill(0);
  unpackPatch(patch, squares);
  const shapes: Outline[][] = [];
  for (let y = FIRST; y <= LAST; y++) {
    let shape = 0;
    let wasFog = false;
    const end = y * PATCH_SIDE + LAST;
    for (let at = end - TILE_SIDE; at <= end; at++) {
      if ((squares[at] === 0) === wasFog) continue;
      wasFog = !wasFog;
      // An outline first met on the way into fog is an outer one; on the way out, a hole.
      if (shapeOfSide[at] !== 0) shape = shapeOfSide[at];
      else if (wasFog)
        shape = shapes.push([follow(at, WEST, shapes.length + 1)]);
      else shapes[shape - 1].push(follow(at - 1, EAST, shape));
    }
  }
  return shapes;
}
