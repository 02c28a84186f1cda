import assert from 'node:assert/strict';
import { join } from 'node:path';

import { runExpo } from './commands';
import { BANNED_FROM_BUNDLES, NEEDED_IN_BUNDLES } from './expected';
import { filesUnder, readText } from './files';

const OUTPUT_FOLDER = '.cache/phone-bundles';
const PLATFORMS = ['ios', 'android'];

export function checkBundledModules(platform: string, paths: string[]): void {
  const faults = [
    ...NEEDED_IN_BUNDLES.filter((path) => !paths.includes(path)).map(
      (path) => `lacks ${path}`
    ),
    ...paths
      .filter((path) => BANNED_FROM_BUNDLES.some((ban) => ban.test(path)))
      .map((path) => `holds ${path}`),
  ];
  assert(faults.length === 0, `The ${platform} bundle ${faults.join(', ')}`);
}

export function checkBundles(): void {
  runExpo([
    'export',
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    '--source-maps',
    '--output-dir',
    OUTPUT_FOLDER,
  ]);
  for (const platform of PLATFORMS) {
    const folder = join(OUTPUT_FOLDER, '_expo/static/js', platform);
    const bundles = filesUnder(folder, '.hbc');
    assert(bundles.length > 0, `There is no Hermes bundle for ${platform}.`);
    checkBundledModules(
      platform,
      bundles.flatMap((path) => JSON.parse(readText(`${path}.map`)).sources)
    );
  }
}
