// Usage: node tools/run.mjs tools/boundaries/main.ts
import type { BoundaryContent } from '@/entities/region/lib/boundaryFormat';
import { LOCAL_LAYERS } from '@/entities/region/lib/region';

import { readBundledNames, writeBundle } from './bundle';
import { buildCountries } from './countries';
import { encodeAreas, encodeLand } from './encode';
import { installInputs } from './inputs';
import { buildJapan } from './japan';
import { checkNames } from './names/checkNames';
import { reportNames } from './names/reportNames';
import {
  byId,
  coarsen,
  forDrawing,
  reshape,
  simplifyTo,
  type Area,
} from './shapes';
import { readSubdivisions, type Subdivision } from './subdivisions';
import { buildUnitedStates } from './unitedStates';

const WORLD_STEP_M = 20_000;

async function buildShapes(
  countries: Area[],
  all: Subdivision[]
): Promise<BoundaryContent> {
  const within = (code: string) =>
    all.filter(({ area }) => area.properties.parentId === code);
  const areas = all.map(({ area }) => area);

  const plain = areas.filter((a) => !(a.properties.parentId in LOCAL_LAYERS));
  const subdivisions = await encodeAreas(
    {
      areas: await reshape(plain, simplifyTo(500)),
      land: await forDrawing(plain),
    },
    3,
    ({ parentId }) => parentId
  );
  const land = byId(
    await coarsen(
      await reshape(areas, `-dissolve parentId -each 'id = parentId'`),
      WORLD_STEP_M
    )
  );
  return {
    world: countries.map(({ properties: { id, name } }) => [
      id,
      name,
      within(id).map(({ area }) => area.properties.id),
      encodeLand(land.get(id)!),
    ]),
    countries: await encodeAreas({ areas: countries, land: [] }, 4, () => ''),
    subdivisions,
    us: await encodeAreas(await buildUnitedStates(within('US')), 4, () => 'US'),
    japan: await encodeAreas(await buildJapan(within('JP')), 4, () => 'JP'),
  };
}

async function main(): Promise<void> {
  installInputs();
  const countries = await buildCountries();
  const subdivisions = readSubdivisions(
    countries.map(({ properties }) => properties.id).sort()
  );
  const content = await buildShapes(countries, subdivisions);
  const layers = checkNames(content, subdivisions);
  reportNames(layers, readBundledNames());
  writeBundle(content, Object.values(layers).flat());
}

main().catch((error: Error) => {
  console.error(error);
  process.exitCode = 1;
});
