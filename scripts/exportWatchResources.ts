import { mkdirSync, rmSync, writeFileSync } from 'node:fs';

import { createExportedFiles, RESOURCES_DIRECTORY } from './watch/exportedFiles';

const files = createExportedFiles();

rmSync(RESOURCES_DIRECTORY, { recursive: true, force: true });
mkdirSync(RESOURCES_DIRECTORY);
for (const { path, contents } of files) {
  writeFileSync(path, contents);
  console.log(`Wrote ${path}`);
}
