import type { MultiPolygon } from 'geojson';

import { loadTool } from './inputs';

/** The codes of the municipalities in each 1 km square, by `squareKey`. */
export type Mesh = Map<number, string[]>;

const SQUARES_PER_DEGREE = { lon: 80, lat: 120 };
const KEYS_PER_ROW = 1 << 14;
const PIECES_PER_SIDE = 4;
const NEIGHBOUR_STEPS = [-1, 0, 1];
/** How quickly a neighbouring square's say fades, in squares. */
const SPREAD = 0.7;

type Square = [x: number, y: number];

/** A mesh code gives the row and column in three ever finer steps. */
export function squareKey(meshCode: string): number {
  const digits = (from: number, to: number) => Number(meshCode.slice(from, to));
  const row = digits(0, 2) * 80 + digits(4, 5) * 10 + digits(6, 7);
  const col = (digits(2, 4) + 100) * 80 + digits(5, 6) * 10 + digits(7, 8);
  return row * KEYS_PER_ROW + col;
}

/** How much a municipality weighs in the squares around a spot, which is measured from its square's middle. */
function weigh(mesh: Mesh, key: number, code: string, x: number, y: number) {
  let weight = 0;
  for (const north of NEIGHBOUR_STEPS) {
    for (const east of NEIGHBOUR_STEPS) {
      const codes = mesh.get(key + north * KEYS_PER_ROW + east);
      if (!codes?.includes(code)) continue;
      const distance = Math.hypot(east - x, north - y);
      weight += Math.exp(-0.5 * (distance / SPREAD) ** 2) / codes.length;
    }
  }
  return weight;
}

/** Splits each square, and gives each square to the candidate that weighs most there. */
function shareOut(mesh: Mesh): Map<string, Square[]> {
  const squares = new Map<string, Square[]>();
  const fromMiddle = (step: number) => (step + 0.5) / PIECES_PER_SIDE - 0.5;
  for (const [key, codes] of mesh) {
    for (let y = 0; y < PIECES_PER_SIDE; y++) {
      for (let x = 0; x < PIECES_PER_SIDE; x++) {
        const weights = codes.map((code) =>
          codes.length > 1
            ? weigh(mesh, key, code, fromMiddle(x), fromMiddle(y))
            : 1
        );
        const owner = codes[weights.indexOf(Math.max(...weights))];
        if (!squares.has(owner)) squares.set(owner, []);
        squares
          .get(owner)!
          .push([
            (key % KEYS_PER_ROW) * PIECES_PER_SIDE + x,
            Math.floor(key / KEYS_PER_ROW) * PIECES_PER_SIDE + y,
          ]);
      }
    }
  }
  return squares;
}

function outlineOf(squares: Square[]): MultiPolygon {
  const [[west, east], [south, north]] = [0, 1].map((axis) => {
    const sorted = Int32Array.from(squares, (square) => square[axis]).sort();
    return [sorted[0], sorted[sorted.length - 1]];
  });
  const size = [east - west + 1, north - south + 1];
  const filled = new Uint8Array(size[0] * size[1]);
  for (const [x, y] of squares) filled[(y - south) * size[0] + x - west] = 1;
  const { coordinates }: MultiPolygon = loadTool('d3-contour')
    .contours()
    .size(size)
    .smooth(false)
    .contour(filled, 0.5);
  return {
    type: 'MultiPolygon',
    coordinates: coordinates.map((rings) =>
      rings.map((ring) =>
        ring.map(([x, y]) => [
          (x + west) / PIECES_PER_SIDE / SQUARES_PER_DEGREE.lon,
          (y + south) / PIECES_PER_SIDE / SQUARES_PER_DEGREE.lat,
        ])
      )
    ),
  };
}

export function outlinesOfMesh(mesh: Mesh): Map<string, MultiPolygon> {
  return new Map(
    [...shareOut(mesh)].map(([code, squares]) => [code, outlineOf(squares)])
  );
}
