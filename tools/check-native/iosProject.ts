import assert from 'node:assert/strict';

import plist from '@expo/plist';
import { IOSConfig } from 'expo/config-plugins';

import { assertSameSet } from './assertSameSet';
import { checkLocalModules } from './autolinking';
import {
  IOS_BACKGROUND_MODES,
  IOS_ENTITLEMENTS,
  IOS_USAGE_TEXTS,
  TIMER_WIDGET_TARGET,
} from './expected';
import { filesUnder, readText } from './files';
import { checkJavaScriptStartsAtLaunch } from './iosLaunch';

const readPlist = (path: string) => plist.parse(readText(path));

function checkInfoPlist(hasTimer: boolean): void {
  const info = readPlist(IOSConfig.Paths.getInfoPlistPath(process.cwd()));
  const usageKeys = Object.keys(info).filter((key) =>
    key.endsWith('UsageDescription')
  );
  assertSameSet(
    'iOS background modes',
    info.UIBackgroundModes ?? [],
    IOS_BACKGROUND_MODES
  );
  assertSameSet('iOS usage texts', usageKeys, IOS_USAGE_TEXTS);
  for (const key of usageKeys) {
    assert(
      !info[key].includes('$(PRODUCT_NAME)'),
      `${key} is still a library's stock text.`
    );
  }
  assert(
    info.UIApplicationSceneManifest,
    'The app declares no scenes, and would not launch if built with Xcode 27.'
  );
  assert(
    info.NSSupportsLiveActivities === hasTimer,
    `NSSupportsLiveActivities should be ${hasTimer}.`
  );
}

function checkExtensions(hasTimer: boolean): void {
  const project = readText(IOSConfig.Paths.getPBXProjectPath(process.cwd()));
  assertSameSet(
    'Extensions embedded in the iOS app',
    [...project.matchAll(/(\w+)\.appex in Embed/g)].map(([, name]) => name),
    hasTimer ? [TIMER_WIDGET_TARGET] : []
  );
}

export function checkIosProject(hasTimer: boolean): void {
  checkInfoPlist(hasTimer);
  checkJavaScriptStartsAtLaunch(
    readText(IOSConfig.Paths.getAppDelegateFilePath(process.cwd()))
  );
  checkExtensions(hasTimer);
  assertSameSet(
    'iOS entitlements',
    ['ios', 'modules']
      .flatMap((folder) => filesUnder(folder, '.entitlements'))
      .flatMap((path) => Object.keys(readPlist(path))),
    IOS_ENTITLEMENTS
  );
  checkLocalModules('apple', hasTimer);
}
