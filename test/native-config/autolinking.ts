import { execFileSync } from 'node:child_process';
import { z } from 'zod';

const moduleListSchema = z.object({ modules: z.array(z.object({ packageName: z.string() })) });

const androidModulesSchema = z.object({
  modules: z.array(z.object({ projects: z.array(z.object({ sourceDir: z.string() })) })),
  configuration: z.object({ buildFromSource: z.array(z.string()) }),
});

const reactNativeConfigSchema = z.object({
  dependencies: z.record(
    z.string(),
    z.object({ platforms: z.object({ android: z.object({ sourceDir: z.string() }) }) }),
  ),
});

function runAutolinking(command: string, platform: string): unknown {
  const cliPath = require.resolve('expo/bin/autolinking');
  const cliArguments = [cliPath, command, '--platform', platform, '--json'];
  return JSON.parse(execFileSync(process.execPath, cliArguments, { encoding: 'utf8' }));
}

export function listLinkedModules(platform: 'apple' | 'android'): string[] {
  const { modules } = moduleListSchema.parse(runAutolinking('resolve', platform));
  return modules.map(({ packageName }) => packageName);
}

export function resolveAndroidModules() {
  return androidModulesSchema.parse(runAutolinking('resolve', 'android'));
}

/** The Gradle project directory of every linked Expo module and React Native library. */
export function listAndroidLibraryDirectories(): string[] {
  const { dependencies } = reactNativeConfigSchema.parse(
    runAutolinking('react-native-config', 'android'),
  );
  return [
    ...resolveAndroidModules().modules.flatMap(({ projects }) => projects),
    ...Object.values(dependencies).map(({ platforms }) => platforms.android),
  ].map(({ sourceDir }) => sourceDir);
}
