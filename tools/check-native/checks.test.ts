import { mergedPermissions } from './androidProject';
import { assertSameSet } from './assertSameSet';
import { checkBundledModules } from './bundles';
import { NEEDED_IN_BUNDLES } from './expected';
import { checkJavaScriptStartsAtLaunch } from './iosLaunch';
import {
  checkApplePatchesAreCompiled,
  checkPatchesAreCompiled,
} from './patches';
import { syntaxErrorLines } from './syntax';

describe('syntax', () => {
  test.each([
    ['swift', 'func end() {\n  stop(1)\n}\n'],
    ['kotlin', 'fun end() {\n  stop(1)\n}\n'],
  ])('%s passes whole and fails with any bracket gone', (language, source) => {
    expect(syntaxErrorLines(language, source)).toEqual([]);
    for (const bracket of ['(', ')', '{', '}']) {
      const at = source.lastIndexOf(bracket);
      const broken = `${source.slice(0, at)} ${source.slice(at + 1)}`;
      expect([broken, syntaxErrorLines(language, broken).length > 0]).toEqual([
        broken,
        true,
      ]);
    }
  });
});

describe('bundles', () => {
  test.each([
    '/node_modules/maplibre-gl/dist/maplibre-gl.js',
    '/src/features/demo/lib/walk.ts',
    '/src/shared/location/scriptedLocation.ts',
    '/src/shared/location/deviceLocation.web.ts',
    '/tools/support/nodeConnection.ts',
  ])('%s is refused', (path) => {
    expect(() =>
      checkBundledModules('ios', [...NEEDED_IN_BUNDLES, path])
    ).toThrow(`holds ${path}`);
  });

  test("a library's own tools folder is allowed", () => {
    expect(() =>
      checkBundledModules('ios', [
        ...NEEDED_IN_BUNDLES,
        '/node_modules/a/tools/b.js',
      ])
    ).not.toThrow();
  });

  test('a source map with paths of another form does not pass unread', () => {
    expect(() => checkBundledModules('ios', ['src/index.ts'])).toThrow('lacks');
  });
});

test("a library's permission counts unless the app removes it", () => {
  const manifest = (...permissions) => ({
    manifest: { 'uses-permission': permissions.map(($) => ({ $ })) },
  });
  const app = manifest(
    { 'android:name': 'INTERNET' },
    { 'android:name': 'VIBRATE', 'tools:node': 'remove' }
  );
  const library = manifest(
    { 'android:name': 'VIBRATE' },
    { 'android:name': 'CAMERA' }
  );
  expect(mergedPermissions(app, [library])).toEqual(['INTERNET', 'CAMERA']);
});

test('a list must have all that is expected and no more', () => {
  expect(() => assertSameSet('Modes', ['fetch'], ['location'])).toThrow(
    'Modes: unexpected fetch, missing location'
  );
});

test('an iOS launch must start JavaScript before it returns', () => {
  const start = `factory.rootViewFactory.initializeReactHost(
    launchOptions: a, bundleConfiguration: b, devMenuConfiguration: c)`;
  const end = 'return super.application(d, didFinishLaunchingWithOptions: a)';
  const checking =
    (...lines) =>
    () =>
      checkJavaScriptStartsAtLaunch(`func launch() {\n${lines.join('\n')}\n}`);
  expect(checking(start, end)).not.toThrow();
  expect(checking(end)).toThrow('does not start JavaScript');
  expect(checking(end, start)).toThrow('does not start JavaScript');
  expect(checking(start.replace('launchOptions', 'options'), end)).toThrow(
    'does not declare'
  );
});

test('a patch to Android source counts only where Gradle compiles it', () => {
  const checking = (projects) => () =>
    checkPatchesAreCompiled(['/a/android/B.kt', '/a/web/c.js'], projects);
  expect(checking([{ sourceDir: '/a/android' }])).not.toThrow();
  expect(checking([{ sourceDir: '/a/android', publication: {} }])).toThrow(
    'B.kt'
  );
  expect(checking([{ sourceDir: '/a/and' }])).toThrow('B.kt');
});

test('a patch to iOS source does not count in a package that comes precompiled', () => {
  const checking = (name) => () =>
    checkApplePatchesAreCompiled([`node_modules/${name}/ios/A/B.m`]);
  expect(checking('expo-task-manager')).not.toThrow();
  expect(checking('expo-location')).toThrow('B.m');
});
