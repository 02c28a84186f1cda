import type { FeatureCollection, Geometry, Position } from 'geojson';

import { type Tile, TILE_SIDE } from './grid';
import { latOfSquare, lonOfSquare, type TileDrawing } from './tileDrawing';
import { tilesPerAxis } from './tileRange';

export type FogPart = 'fog' | 'edge';

export interface DrawnTile {
  tile: Tile;
  drawing: TileDrawing;
}

/** Rectangles over all the world but the drawn tiles, which come row by row from the south-west. */
function coverAround(level: number, tiles: readonly Tile[]): Position[][][] {
  const size = tilesPerAxis(level);
  const rectangles: Position[][][] = [];
  const cover = (
    fromCol: number,
    toCol: number,
    fromRow: number,
    toRow: number
  ): void => {
    if (fromCol >= toCol || fromRow >= toRow) return;
    const [west, east] = [fromCol, toCol].map((col) =>
      lonOfSquare(level, col * TILE_SIDE)
    );
    const [south, north] = [fromRow, toRow].map((row) =>
      latOfSquare(level, row * TILE_SIDE)
    );
    rectangles.push([
      [
        [west, south],
        [east, south],
        [east, north],
        [west, north],
        [west, south],
      ],
    ]);
  };
  let openRow = -1;
  let nextCol = size;
  for (const { col, row } of [...tiles, { col: 0, row: size }]) {
    if (row !== openRow) {
      cover(nextCol, size, openRow, openRow + 1);
      cover(0, size, openRow + 1, row);
      openRow = row;
      nextCol = 0;
    }
    cover(nextCol, col, row, row + 1);
    nextCol = col + 1;
  }
  return rectangles;
}

/** Joins lines end to start, because a soft stroke shows a nick wherever it is broken. */
function joinLines(pieces: readonly Position[][]): {
  rings: Position[][];
  lines: Position[][];
} {
  const placeOf = ([lon, lat]: Position): number =>
    Math.round(lon * 1e6) * 2 ** 24 + Math.round(lat * 1e7);
  const byStart = new Map(pieces.map((piece) => [placeOf(piece[0]), piece]));
  const following = new Map<Position[], Position[]>();
  for (const piece of pieces) {
    const end = piece[piece.length - 1];
    const next = byStart.get(placeOf(end));
    if (next?.[0][0] === end[0] && next[0][1] === end[1])
      following.set(piece, next);
  }
  const unused = new Set(pieces);
  const joinFrom = (first: Position[]): Position[] => {
    const line = [first[0]];
    for (
      let piece: Position[] | undefined = first;
      piece && unused.delete(piece);
      piece = following.get(piece)
    ) {
      line.pop();
      line.push(...piece);
    }
    return line;
  };
  const followers = new Set(following.values());
  const lines = pieces.filter((piece) => !followers.has(piece)).map(joinFrom);
  const rings: Position[][] = [];
  for (const piece of unused) rings.push(joinFrom(piece));
  return { rings, lines };
}

/** Fog over the whole world, with holes where these tiles of one level are cleared. */
export function fogShapeOf(drawn: readonly DrawnTile[]): FeatureCollection {
  const tiles = drawn.map(({ tile }) => tile);
  const { rings, lines } = joinLines(
    drawn.flatMap(({ drawing }) => drawing.lines)
  );
  const allRings = rings.concat(...drawn.map(({ drawing }) => drawing.rings));
  const fog = coverAround(tiles[0]?.level ?? 0, tiles).concat(
    ...drawn.map(({ drawing }) => drawing.fog)
  );
  const parts: [FogPart, Geometry & { coordinates: unknown[] }][] = [
    ['fog', { type: 'MultiPolygon', coordinates: fog }],
    [
      'edge',
      { type: 'MultiPolygon', coordinates: allRings.map((ring) => [ring]) },
    ],
    ['edge', { type: 'MultiLineString', coordinates: lines }],
  ];
  return {
    type: 'FeatureCollection',
    features: parts
      .filter(([, { coordinates }]) => coordinates.length > 0)
      .map(([part, geometry]) => ({
        type: 'Feature',
        properties: { part },
        geometry,
      })),
  };
}

export const FULL_FOG = fogShapeOf([]);
