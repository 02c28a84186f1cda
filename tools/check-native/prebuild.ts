import assert from 'node:assert/strict';

import { checkAndroidProject } from './androidProject';
import { checkArtwork } from './artwork';
import { run, runExpo } from './commands';
import { checkIosProject } from './iosProject';

/** All that Expo's config plugins may write to, apart from the generated projects. */
const WATCHED_PATHS = [
  'package.json',
  'tsconfig.json',
  '.gitignore',
  'app.json',
  'assets',
  'modules',
  'ios',
  'android',
];

function uncommittedChanges(): string {
  return [['status', '--porcelain', '--untracked-files=all'], ['diff']]
    .map((args) => run('git', [...args, '--', ...WATCHED_PATHS]))
    .join('\n');
}

export async function checkPrebuild(hasTimer: boolean): Promise<void> {
  const changesBefore = uncommittedChanges();
  runExpo(['prebuild', '--no-install', '--clean'], {
    LOCK_SCREEN_TIMER: hasTimer ? '' : 'off',
  });
  assert(
    uncommittedChanges() === changesBefore,
    'Prebuild changed files that git does not ignore: see `git status`.'
  );
  checkArtwork();
  checkIosProject(hasTimer);
  await checkAndroidProject(hasTimer);
}
