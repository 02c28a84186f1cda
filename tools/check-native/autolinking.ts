import { readdirSync } from 'node:fs';

import { assertSameSet } from './assertSameSet';
import { run } from './commands';
import { OTHER_LOCAL_MODULES, TIMER_MODULE } from './expected';
import { readText } from './files';

type Platform = 'apple' | 'android';

export interface AndroidProject {
  name?: string;
  sourceDir: string;
  /** A prebuilt library, which Gradle takes in place of the source. */
  publication?: object;
}

interface ExpoModule {
  packageName: string;
  projects?: AndroidProject[];
}

interface Resolution {
  modules: ExpoModule[];
  configuration?: { buildFromSource: string[] };
}

interface ReactNativeConfig {
  dependencies: Record<string, { platforms: { android: AndroidProject } }>;
}

/** Where each generated project tells autolinking to leave a module out. */
const EXCLUSIONS = {
  apple: ['ios/Podfile', /use_expo_modules!\(exclude: \['(.+)'\]\)/],
  android: ['android/settings.gradle', /expoAutolinking\.exclude = \['(.+)'\]/],
} as const;

/** Asks what CocoaPods or Gradle would ask. */
function askAutolinking<Answer>(args: string[]): Answer {
  const program = 'node_modules/expo/bin/autolinking';
  return JSON.parse(run(process.execPath, [program, ...args, '--json']));
}

function linkedExpoModules(platform: Platform): ExpoModule[] {
  const [path, pattern] = EXCLUSIONS[platform];
  const excluded = readText(path).match(pattern)?.[1];
  const { modules, configuration } = askAutolinking<Resolution>([
    'resolve',
    '--platform',
    platform,
    ...(excluded ? ['--exclude', excluded] : []),
  ]);
  // As Expo's Gradle plugin decides.
  const isBuiltFromSource = ({ name }: AndroidProject): boolean =>
    (configuration?.buildFromSource ?? []).some((pattern) =>
      new RegExp(`^(${pattern})$`).test(name ?? '')
    );
  return modules.map((module) => ({
    ...module,
    projects: module.projects?.map((project) =>
      isBuiltFromSource(project)
        ? { ...project, publication: undefined }
        : project
    ),
  }));
}

export function linkedAndroidProjects(): AndroidProject[] {
  const { dependencies } = askAutolinking<ReactNativeConfig>([
    'react-native-config',
    '--platform',
    'android',
  ]);
  return [
    ...linkedExpoModules('android').flatMap(({ projects }) => projects ?? []),
    ...Object.values(dependencies).map(({ platforms }) => platforms.android),
  ];
}

export function checkLocalModules(platform: Platform, hasTimer: boolean): void {
  const localNames = readdirSync('modules');
  assertSameSet(
    `Local modules linked for ${platform}`,
    linkedExpoModules(platform)
      .map(({ packageName }) => packageName)
      .filter((name) => localNames.includes(name)),
    [...OTHER_LOCAL_MODULES[platform], ...(hasTimer ? [TIMER_MODULE] : [])]
  );
}
