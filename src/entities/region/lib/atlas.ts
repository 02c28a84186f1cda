import type { LatLon } from '@/shared/geo/sphere';

import bundled from '../../../../assets/boundaries/version.json';
import type {
  AreaFile,
  AreaRow,
  BoundaryContent,
  BoundaryFile,
  Line,
} from './boundaryFormat';
import { createLayer, type Layer } from './layer';
import { LOCAL_LAYERS, type Place, type Region } from './region';

export type ReadBoundaryFile = (name: BoundaryFile) => Promise<string>;

/** All that lies within one country. */
export interface Interior {
  rows: AreaRow[];
  arcs: Line[];
  layer: Layer;
  /** For the country itself too. */
  placeOf(regionId: string): Place;
}

/** The bundled boundaries. Each file is read when it is first needed. */
export interface Atlas {
  /** That of the shapes, a dot, and that of the names. */
  version: string;
  world(): Promise<BoundaryContent['world']>;
  /** That of the country which is or holds this region. */
  interiorAround(regionId: string): Promise<Interior>;
  /** Null for a point outside every country. */
  placesOf(points: readonly LatLon[]): Promise<(Place | null)[]>;
}

/** Farther than this from any county or municipality, a point counts only for the level above. */
const LOCAL_REACH_M = 2000;

/** Keeps each key's result, but not its failure. */
function remembered<Key, T>(
  load: (key: Key) => Promise<T>
): (key: Key) => Promise<T> {
  const loads = new Map<Key, Promise<T>>();
  return (key) => {
    if (!loads.has(key)) {
      const loading = load(key);
      loads.set(key, loading);
      loading.catch(() => loads.delete(key));
    }
    return loads.get(key)!;
  };
}

function createInterior(country: Region, { arcs, areas }: AreaFile): Interior {
  const { countryCode } = country;
  const rows = areas[countryCode];
  const levels = LOCAL_LAYERS[countryCode];
  const places = new Map<string, Place>([[country.id, [country]]]);
  function placeOf(id: string): Place {
    if (!places.has(id)) {
      const row = rows.find((known) => known[0] === id);
      if (!row) throw new Error(`There is no region ${id}.`);
      const [, name, parentId] = row;
      const level =
        levels?.[parentId === countryCode ? 'subdivision' : 'local'] ?? 'state';
      const region = { id, level, parentId, name, countryCode };
      places.set(id, [region, ...placeOf(parentId)]);
    }
    return places.get(id)!;
  }
  return { rows, arcs, layer: createLayer(rows, arcs), placeOf };
}

function placeWithin(
  countryCode: string,
  { layer, placeOf }: Interior,
  point: LatLon
): Place {
  const id = layer.idAt(point);
  if (id) return placeOf(id);
  const nearest = layer.nearest(point);
  if (!nearest) return placeOf(countryCode);
  const place = placeOf(nearest.id);
  return countryCode in LOCAL_LAYERS && nearest.distanceM > LOCAL_REACH_M
    ? placeOf(place[1].id)
    : place;
}

export const countryRegion = (id: string, name: string): Region => ({
  id,
  level: 'country',
  parentId: null,
  name,
  countryCode: id,
});

export function createAtlas(
  readFile: ReadBoundaryFile,
  version: string = bundled.version
): Atlas {
  const parsed = remembered(async (name: BoundaryFile) =>
    JSON.parse(await readFile(name))
  );
  const read = <Name extends BoundaryFile>(
    name: Name
  ): Promise<BoundaryContent[Name]> => parsed(name);

  const countryLayer = remembered<void, Layer>(async () => {
    const { arcs, areas } = await read('countries');
    return createLayer(areas[''], arcs);
  });
  const interior = remembered(async (code: string) => {
    const [countries, file] = await Promise.all([
      read('countries'),
      read(LOCAL_LAYERS[code]?.file ?? 'subdivisions'),
    ]);
    const [, name] = countries.areas[''].find(([id]) => id === code)!;
    return createInterior(countryRegion(code, name), file);
  });

  return {
    version,
    world: () => read('world'),
    async interiorAround(regionId) {
      const world = await read('world');
      const [code] = world.find(
        ([id, , subdivisionIds]) =>
          regionId === id ||
          regionId.startsWith(`${id}-`) ||
          subdivisionIds.includes(regionId)
      )!;
      return interior(code);
    },
    async placesOf(points) {
      const countries = await countryLayer();
      const places: (Place | null)[] = [];
      let lastCode: string | undefined;
      let inside: Interior | undefined;
      for (let index = 0; index < points.length; index++) {
        const code = countries.idAt(points[index]);
        if (code && code !== lastCode)
          inside = await interior((lastCode = code));
        places.push(code ? placeWithin(code, inside!, points[index]) : null);
      }
      return places;
    },
  };
}
