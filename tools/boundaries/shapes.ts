import type {
  Feature,
  FeatureCollection,
  MultiPolygon,
  Polygon,
} from 'geojson';

import { loadTool } from './inputs';

export interface Label {
  id: string;
  name: string;
  parentId: string;
  areaM2?: number;
}

export type Outline = Polygon | MultiPolygon;
export type Area = Feature<Outline | null, Label>;

export const toArea = (properties: Label, geometry: Outline | null): Area => ({
  type: 'Feature',
  properties,
  geometry,
});

/** Runs mapshaper's commands on the areas. They can name `mask.json` as a second layer. */
export async function runMapshaper<Output>(
  areas: Area[],
  commands: string,
  format: string,
  mask: Area[] = []
): Promise<Output> {
  const asFile = (features: Area[]) =>
    JSON.stringify({ type: 'FeatureCollection', features });
  const output = await loadTool('mapshaper').applyCommands(
    `-quiet -i in.json ${commands} -o out.json format=${format}`,
    { 'in.json': asFile(areas), 'mask.json': asFile(mask) }
  );
  return JSON.parse(output['out.json'].toString());
}

export async function reshape(
  areas: Area[],
  commands: string,
  mask?: Area[]
): Promise<Area[]> {
  const format = 'geojson geojson-type=FeatureCollection';
  return (
    await runMapshaper<FeatureCollection<Outline, Label>>(
      areas,
      commands,
      format,
      mask
    )
  ).features;
}

export const simplifyTo = (metres: number): string =>
  `-simplify dp interval=${metres} keep-shapes`;

/** Simplifies for drawing, and drops the specks of each area but its largest. */
export async function coarsen(areas: Area[], stepM: number): Promise<Area[]> {
  const parts = await reshape(
    areas,
    `-explode -each 'areaM2 = this.area' -sort areaM2 descending`
  );
  const seenIds = new Set<string>();
  const kept = parts.filter(({ properties: { id, areaM2 } }) => {
    const isLargest = !seenIds.has(id);
    seenIds.add(id);
    return isLargest || areaM2! > 2 * stepM ** 2;
  });
  return reshape(kept, `-dissolve id ${simplifyTo(stepM)}`);
}

/** About how many steps of detail a drawing has across its parent. */
const DRAWING_STEPS = 100;

/** A map shows one parent's children, so they are as coarse as that parent's size allows. */
export async function forDrawing(areas: Area[]): Promise<Area[]> {
  const drawn: Area[] = [];
  for (const parentId of new Set(areas.map((a) => a.properties.parentId))) {
    const family = areas.filter((a) => a.properties.parentId === parentId);
    const sizes = await reshape(family, `-each 'areaM2 = this.area'`);
    const areaM2 = sizes.reduce((sum, a) => sum + a.properties.areaM2!, 0);
    const stepM = Math.sqrt(areaM2) / DRAWING_STEPS;
    drawn.push(...(await coarsen(family, stepM)));
  }
  return drawn;
}

/** The areas of one file: as points are looked up in them, and as they are drawn. */
export interface Survey {
  areas: Area[];
  land: Area[];
}

export const withoutShape = ({ properties }: Area): Area =>
  toArea(properties, null);

export const byId = (areas: Area[]): Map<string, Area> =>
  new Map(areas.map((area) => [area.properties.id, area]));
