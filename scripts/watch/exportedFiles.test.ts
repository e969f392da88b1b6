import { describe, expect, it } from '@jest/globals';
import { readdirSync, readFileSync } from 'node:fs';

import { createExportedFiles, RESOURCES_DIRECTORY } from './exportedFiles';

describe('the files written by `npm run export:watch`', () => {
  const files = createExportedFiles();

  it('match the TypeScript source', () => {
    const stalePaths = files
      .filter(({ path, contents }) => !readFileSync(path).equals(contents))
      .map(({ path }) => path);

    expect(stalePaths).toEqual([]);
  });

  it('are the only resources of the watch target', () => {
    const unexpectedPaths = readdirSync(RESOURCES_DIRECTORY)
      .filter((fileName) => !fileName.startsWith('.'))
      .map((fileName) => `${RESOURCES_DIRECTORY}/${fileName}`)
      .filter((path) => !files.some((file) => file.path === path));

    expect(unexpectedPaths).toEqual([]);
  });
});
