/** The bundled files are JSON. Each line stays an encoded polyline until it is needed. */
export const BOUNDARY_FILES = [
  'world',
  'countries',
  'subdivisions',
  'us',
  'japan',
] as const;

export type BoundaryFile = (typeof BOUNDARY_FILES)[number];

/** A digit for its decimal places of a degree, then an encoded polyline. */
export type Line = string;

/** A polygon's outer ring, then its holes. */
export type Rings = Line[];

/** The same, as in TopoJSON: each ring lists the file's arcs, and `~n` is arc n backwards. */
export type ArcRings = number[][];

export type Part = [
  west: number,
  south: number,
  east: number,
  north: number,
  rings: ArcRings,
];

/** `parts` decide where a point is. `land` is coarser, and only for drawing. */
export type AreaRow = [
  id: string,
  name: string,
  parentId: string,
  parts: Part[],
  land: Rings[],
];

export type WorldRow = [
  id: string,
  name: string,
  subdivisionIds: string[],
  land: Rings[],
];

/** A border that two areas share is stored once, as an arc. */
export interface AreaFile {
  arcs: Line[];
  /** By the code of the country that they are in. Countries are under '', the smallest first. */
  areas: Record<string, AreaRow[]>;
}

export type BoundaryContent = Record<
  Exclude<BoundaryFile, 'world'>,
  AreaFile
> & {
  world: WorldRow[];
};
