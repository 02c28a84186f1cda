import type {
  FeatureCollection,
  MultiPoint,
  MultiPolygon,
  Position,
} from 'geojson';

import { type Tile, TILE_SIDE } from '../grid';
import {
  cellSizePx,
  latOfSquare,
  lonOfSquare,
  type TileDrawing,
} from './tileDrawing';
import { tilesPerAxis } from './tileRange';

export type FogPart = keyof TileDrawing;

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

/** Fog over the whole world, with holes where these tiles of one level are cleared. */
export function fogShapeOf(drawn: readonly DrawnTile[]): FeatureCollection {
  const tiles = drawn.map(({ tile }) => tile);
  const gather = <Part extends keyof TileDrawing>(part: Part) =>
    ([] as unknown[]).concat(
      ...drawn.map(({ drawing }) => drawing[part])
    ) as TileDrawing[Part];
  const cover = coverAround(tiles[0]?.level ?? 0, tiles);
  const parts: [FogPart, MultiPolygon | MultiPoint][] = [
    ['fog', { type: 'MultiPolygon', coordinates: cover.concat(gather('fog')) }],
    ['glow', { type: 'MultiPoint', coordinates: gather('glow') }],
    ['puff', { type: 'MultiPoint', coordinates: gather('puff') }],
    ['billow', { type: 'MultiPoint', coordinates: gather('billow') }],
  ];
  const middle = tiles[tiles.length >> 1];
  const squarePxAtZoom0 =
    middle &&
    cellSizePx(
      latOfSquare(middle.level, (middle.row + 0.5) * TILE_SIDE),
      middle.level
    );
  return {
    type: 'FeatureCollection',
    features: parts
      .filter(([, { coordinates }]) => coordinates.length > 0)
      .map(([part, geometry]) => ({
        type: 'Feature',
        properties: { part, squarePxAtZoom0 },
        geometry,
      })),
  };
}

export const FULL_FOG = fogShapeOf([]);
