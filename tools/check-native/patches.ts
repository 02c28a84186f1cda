import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { basename, resolve, sep } from 'node:path';

import type { AndroidProject } from './autolinking';
import { run } from './commands';
import { filesUnder } from './files';

/** pnpm names a patch after its package, with `__` for a slash. */
const folderOf = (patch: string): string =>
  `node_modules/${basename(patch, '.patch').replace('__', '/')}`;

function tryEachPatch(options: string[]): string[] {
  return filesUnder('patches', '.patch').map((patch) =>
    run('git', ['apply', ...options, '--directory', folderOf(patch), patch])
  );
}

/** A patch that can be undone is in place. */
export function checkPatchesAreApplied(): void {
  tryEachPatch(['--check', '--reverse']);
}

export function patchedPaths(): string[] {
  return tryEachPatch(['--numstat'])
    .flatMap((lines) => lines.match(/node_modules\/.+/g) ?? [])
    .map((path) => resolve(path));
}

export function checkPatchesAreCompiled(
  paths: string[],
  projects: AndroidProject[]
): void {
  const compiledFolders = projects
    .filter(({ publication }) => !publication)
    .map(({ sourceDir }) => sourceDir + sep);
  const ignored = paths
    .filter((path) => /\.(kt|java)$/.test(path))
    .filter((path) => !compiledFolders.some((it) => path.startsWith(it)));
  assert(
    ignored.length === 0,
    `Gradle would not compile the patched ${ignored.join(', ')}`
  );
}

/** CocoaPods may take a precompiled framework for an Expo package that has this file. */
export function checkApplePatchesAreCompiled(paths: string[]): void {
  const ignored = paths
    .filter((path) => /\.(swift|mm?)$/.test(path))
    .filter((path) =>
      existsSync(path.replace(/\/(ios|apple)\/.*/, '/spm.config.json'))
    );
  assert(
    ignored.length === 0,
    `Xcode might not compile the patched ${ignored.join(', ')}`
  );
}
