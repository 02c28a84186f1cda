// The fog cell by cell, which only checks and tools need.
import {
  type Cell,
  cellIdInTile,
  TILE_BITS,
  TILE_SIDE,
  tileIdOf,
  tileKeyOf,
} from '@/entities/fog/lib/grid';
import type { SqlReader } from '@/shared/db/sql';

interface FogCell {
  cellId: string;
  firstTs: number;
  lastTs: number;
}

export function readCells(reader: SqlReader): Promise<FogCell[]> {
  return reader.all(
    'SELECT cellId, firstTs, lastTs FROM fog_cells ORDER BY cellId'
  );
}

export function tileKeyOfCell({ col, row }: Cell): number {
  return tileKeyOf(0, col >> TILE_BITS, row >> TILE_BITS);
}

export function cellIdOf(cell: Cell): string {
  const inTile = TILE_SIDE - 1;
  const slot = (cell.row & inTile) * TILE_SIDE + (cell.col & inTile);
  return cellIdInTile(tileIdOf(tileKeyOfCell(cell)), slot);
}
