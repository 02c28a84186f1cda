import { createHash } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';

import {
  BOUNDARY_FILES,
  type AreaRow,
  type BoundaryContent,
  type BoundaryFile,
  type WorldRow,
} from '@/entities/region/lib/boundaryFormat';

import type { CheckedName } from './names/spelling';

const FOLDER = 'assets/boundaries';
const VERSION_PATH = `${FOLDER}/version.json`;

const pathOf = (file: BoundaryFile): string => `${FOLDER}/${file}.boundaries`;

const readJson = (path: string) => JSON.parse(readFileSync(path, 'utf8'));

const readBundle = () =>
  Object.fromEntries(
    BOUNDARY_FILES.map((file) => [file, readJson(pathOf(file))])
  ) as BoundaryContent;

const rowsOf = (content: BoundaryContent): (AreaRow | WorldRow)[] =>
  BOUNDARY_FILES.flatMap<AreaRow | WorldRow>((file) =>
    file === 'world' ? content.world : Object.values(content[file].areas).flat()
  );

const hashOf = (value: unknown): string =>
  createHash('sha256').update(JSON.stringify(value)).digest('hex').slice(0, 16);

/** It wipes the names. */
function hashShapes(content: BoundaryContent): string {
  for (const row of rowsOf(content)) row[1] = '';
  return hashOf(BOUNDARY_FILES.map((file) => content[file]));
}

export const readBundledNames = (): Map<string, string> =>
  new Map(rowsOf(readBundle()).map(([id, name]) => [id, name]));

/** Shapes that have not changed keep their version, so that new names need no point to be looked up again. */
export function writeBundle(
  content: BoundaryContent,
  checked: readonly CheckedName[]
): void {
  const shapesHash = hashShapes(content);
  const shapesVersion =
    shapesHash === hashShapes(readBundle())
      ? readJson(VERSION_PATH).version.split('.')[0]
      : shapesHash;
  const names = new Map(checked.map(({ id, name }) => [id, name]));
  for (const row of rowsOf(content)) row[1] = names.get(row[0])!;

  for (const file of BOUNDARY_FILES) {
    // Plain ASCII, which Hermes holds in one byte a character.
    const text = JSON.stringify(content[file]).replace(
      /[^ -~]/g,
      (letter) => `\\u${letter.charCodeAt(0).toString(16).padStart(4, '0')}`
    );
    writeFileSync(pathOf(file), text);
    console.log(`${file}: ${Math.round(text.length / 1000)} kB`);
  }
  writeFileSync(
    VERSION_PATH,
    `{ "version": "${shapesVersion}.${hashOf([...names])}" }\n`
  );
}
