import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { join } from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';

import { assertSameSet } from './assertSameSet';
import { checkLocalModules, linkedAndroidProjects } from './autolinking';
import { ANDROID_PERMISSIONS } from './expected';
import { checkPatchesAreCompiled, patchedPaths } from './patches';

const { getMainApplicationOrThrow, readAndroidManifestAsync } =
  AndroidConfig.Manifest;
type Manifest = AndroidConfig.Manifest.AndroidManifest;

const manifestIn = (folder: string): string =>
  join(folder, 'src/main/AndroidManifest.xml');

/** As Gradle merges them: all that anyone asks for, less what the app removes. */
export function mergedPermissions(
  app: Manifest,
  libraries: Manifest[]
): string[] {
  const declaredBy = ({ manifest }: Manifest) => [
    ...(manifest['uses-permission'] ?? []),
    ...(manifest['uses-permission-sdk-23'] ?? []),
  ];
  const removed = declaredBy(app)
    .filter(({ $ }) => $['tools:node'] === 'remove')
    .map(({ $ }) => $['android:name']);
  return [app, ...libraries]
    .flatMap(declaredBy)
    .map(({ $ }) => $['android:name'])
    .filter((name) => !removed.includes(name));
}

export async function checkAndroidProject(hasTimer: boolean): Promise<void> {
  const app = await readAndroidManifestAsync(manifestIn('android/app'));
  const projects = linkedAndroidProjects();
  const libraries = await Promise.all(
    projects
      .map(({ sourceDir }) => manifestIn(sourceDir))
      .filter(existsSync)
      .map(readAndroidManifestAsync)
  );
  assertSameSet(
    'Android permissions',
    mergedPermissions(app, libraries),
    ANDROID_PERMISSIONS
  );
  assert(
    getMainApplicationOrThrow(app).$['android:allowBackup'] === 'false',
    "Android's system backup is on."
  );
  checkLocalModules('android', hasTimer);
  checkPatchesAreCompiled(patchedPaths(), projects);
}
