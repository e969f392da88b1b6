import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, realpathSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { APPLE_TEAM_ID } from './prebuildOutput';

const PREBUILD_INPUTS = [
  'app.config.ts',
  'assets',
  'modules',
  'package.json',
  'plugins',
  'targets',
];

/** Uses a temporary copy, because prebuild replaces ios/ and android/ and writes into targets/. */
export default function runPrebuild(): void {
  const projectDirectory = realpathSync(mkdtempSync(path.join(tmpdir(), 'turnline-prebuild-')));
  process.env.PREBUILD_DIRECTORY = projectDirectory;
  for (const input of PREBUILD_INPUTS) {
    cpSync(input, path.join(projectDirectory, input), { recursive: true });
  }
  symlinkSync(
    path.resolve('node_modules'),
    path.join(projectDirectory, 'node_modules'),
    'junction',
  );

  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'], {
    cwd: projectDirectory,
    env: { ...process.env, APPLE_TEAM_ID, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'pipe',
  });
}
