import { readFileSync } from 'node:fs';
import path from 'node:path';

/** The value that globalSetup.ts passes to prebuild. */
export const APPLE_TEAM_ID = 'ABCDE12345';
/** Any other colour would flash between launch and the first screen. */
export const EXPECTED_BACKGROUND_COLOR = '#0E0F12';

export function resolvePrebuildPath(...segments: string[]): string {
  const projectDirectory = process.env.PREBUILD_DIRECTORY;
  if (!projectDirectory) {
    throw new Error('PREBUILD_DIRECTORY is not set; run `npm run test:native-config`');
  }
  return path.join(projectDirectory, ...segments);
}

export function readPrebuildFile(...segments: string[]): string {
  return readFileSync(resolvePrebuildPath(...segments), 'utf8');
}
