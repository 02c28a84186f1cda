import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import {
  existsSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';

import { RUN_FOLDER, TEST_TOKEN, TILES_PATH } from './address';

const SOURCE_FOLDERS = ['src', 'modules', 'assets', 'public'];
const ROOT_SOURCES = /\.(ts|js|json|css|yaml)$/;

// The tiles' address names no port, so all runs share Metro's cache.
const BUILD_ENV = {
  EXPO_NO_DOTENV: '1',
  EXPO_PUBLIC_MAPBOX_TOKEN: TEST_TOKEN,
  EXPO_PUBLIC_MAPBOX_TILES_URL: TILES_PATH,
};

function hashSources(): string {
  const paths = [
    ...readdirSync('.').filter((name) => ROOT_SOURCES.test(name)),
    ...SOURCE_FOLDERS.filter((folder) => existsSync(folder)).flatMap((folder) =>
      readdirSync(folder, { recursive: true, encoding: 'utf8' }).map((name) =>
        join(folder, name)
      )
    ),
  ].filter((path) => !path.includes('.test.') && statSync(path).isFile());

  const hash = createHash('sha256').update(JSON.stringify(BUILD_ENV));
  for (const path of paths.sort()) hash.update(path).update(readFileSync(path));
  return hash.digest('hex');
}

/** Returns the folder of the web build, exporting it first if a source has changed. */
export function exportApp(): string {
  const folder = join(RUN_FOLDER, 'app');
  const stamp = join(folder, 'sources.sha256');
  const sources = hashSources();
  if (existsSync(stamp) && readFileSync(stamp, 'utf8') === sources) {
    return folder;
  }

  console.error('Exporting the web build…');
  rmSync(folder, { recursive: true, force: true });
  execFileSync(
    process.execPath,
    ['tools/expo.mjs', 'export', '--platform', 'web', '--output-dir', folder],
    { env: { ...process.env, ...BUILD_ENV }, stdio: 'inherit' }
  );
  writeFileSync(stamp, sources);
  return folder;
}
