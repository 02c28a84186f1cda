// Usage: node tools/run.mjs tools/boundaries/main.ts
import { createHash } from 'node:crypto';
import { writeFileSync } from 'node:fs';

import {
  BOUNDARY_FILES,
  type BoundaryContent,
} from '@/entities/region/lib/boundaryFormat';
import { LOCAL_LAYERS } from '@/entities/region/lib/region';

import { buildCountries } from './countries';
import { encodeAreas, encodeLand } from './encode';
import { installInputs } from './inputs';
import { buildJapan } from './japan';
import { byId, coarsen, forDrawing, reshape, simplifyTo } from './shapes';
import { readSubdivisions } from './subdivisions';
import { buildUnitedStates } from './unitedStates';

const FOLDER = 'assets/boundaries';
const WORLD_STEP_M = 20_000;

async function build(): Promise<BoundaryContent> {
  const countries = await buildCountries();
  const codes = countries.map(({ properties }) => properties.id).sort();
  const all = readSubdivisions(codes);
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
  const content = await build();
  const hash = createHash('sha256');
  for (const name of BOUNDARY_FILES) {
    // Plain ASCII, which Hermes holds in one byte a character.
    const text = JSON.stringify(content[name]).replace(
      /[^ -~]/g,
      (letter) => `\\u${letter.charCodeAt(0).toString(16).padStart(4, '0')}`
    );
    hash.update(text);
    writeFileSync(`${FOLDER}/${name}.boundaries`, text);
    console.log(`${name}: ${Math.round(text.length / 1000)} kB`);
  }
  const version = hash.digest('hex').slice(0, 16);
  writeFileSync(`${FOLDER}/version.json`, `{ "version": "${version}" }\n`);
}

main().catch((error: Error) => {
  console.error(error);
  process.exitCode = 1;
});
