import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { APP_DIRECTORY, listAppDirectory } from './appFiles';

type Platform = 'ios' | 'android';

interface ExpoModule {
  packageName: string;
  /** The Swift classes. */
  modules?: { class: string }[];
  /** The Gradle projects and their Kotlin classes. */
  projects?: { modules: { classifier: string }[] }[];
}

function runAutolinking<Result>(command: string, platform: string): Result {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/autolinking'), command, '--platform', platform, '--json'],
    { cwd: APP_DIRECTORY, encoding: 'utf8' },
  );
  return JSON.parse(output) as Result;
}

export function listNativeDependencies(platform: Platform): string[] {
  const { dependencies } = JSON.parse(readFileSync('package.json', 'utf8')) as {
    dependencies: Record<string, string>;
  };
  const nativeFilePattern = platform === 'ios' ? /^ios$|\.podspec$/ : /^android$/;
  return Object.keys(dependencies)
    .filter((name) => name !== 'react-native')
    .filter((name) =>
      readdirSync(`node_modules/${name}`).some((fileName) => nativeFilePattern.test(fileName)),
    );
}

/** Returns the source file of each class that expo-module.config.json registers. */
function listClassPaths({ modules = [], projects = [] }: ExpoModule): string[] {
  const kotlinClasses = projects.flatMap((project) => project.modules);
  return [
    ...modules.map((module) => `ios/${module.class}.swift`),
    ...kotlinClasses.map(
      ({ classifier }) => `android/src/main/java/${classifier.replaceAll('.', '/')}.kt`,
    ),
  ];
}

export function assertAutolinking(platform: Platform): void {
  const { modules } = runAutolinking<{ modules: ExpoModule[] }>(
    'resolve',
    platform === 'ios' ? 'apple' : platform,
  );
  const { dependencies } = runAutolinking<{ dependencies: object }>(
    'react-native-config',
    platform,
  );
  const expoModules = new Map(modules.map((module) => [module.packageName, module]));

  for (const name of listNativeDependencies(platform)) {
    assert(
      name in dependencies || expoModules.has(name),
      `${name} is not linked; list it in ${APP_DIRECTORY}/package.json`,
    );
  }

  for (const name of listAppDirectory('modules')) {
    const moduleDirectory = `${APP_DIRECTORY}/modules/${name}`;
    if (!existsSync(`${moduleDirectory}/${platform}`)) continue;
    const classPaths = listClassPaths(expoModules.get(name) ?? { packageName: name });
    assert(classPaths.length > 0, `the local module ${name} is not linked`);
    for (const classPath of classPaths) {
      assert(existsSync(`${moduleDirectory}/${classPath}`), `${name} has no ${classPath}`);
    }
  }
}
