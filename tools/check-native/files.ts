import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

export const readText = (path: string): string => readFileSync(path, 'utf8');

export function filesUnder(folder: string, ending: string): string[] {
  return readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .filter((path) => path.endsWith(ending))
    .map((path) => join(folder, path));
}
