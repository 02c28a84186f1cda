import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';

import type { ExpoConfig } from 'expo/config';

import { runExpo } from './commands';
import { GENERATED_ARTWORK } from './expected';

export function checkArtwork(): void {
  // With no icon, prebuild draws a blank one for iOS, so the file proves nothing.
  const { icon }: ExpoConfig = JSON.parse(runExpo(['config', '--json']));
  assert(icon, 'The app has no icon.');
  const missing = GENERATED_ARTWORK.filter((path) => !existsSync(path));
  assert(missing.length === 0, `Prebuild made no ${missing.join(', ')}`);
}
