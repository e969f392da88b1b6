import { readFileSync } from 'node:fs';

import { createEngineData } from './engineData';
import { createParityVectors } from './parityVectors';
import { CUE_TYPES } from '../../src/domain/schedule';
import { getToneSamples } from '../../src/engine/tones';
import { encodeWav } from '../../src/engine/wav';

export const RESOURCES_DIRECTORY = 'targets/watch/Resources';

interface ExportedFile {
  /** Relative to the repository root. */
  path: string;
  contents: Uint8Array;
}

/** Puts each innermost array or object on one line, so a table reads and diffs by row. */
function encodeJsonRows(value: unknown): Uint8Array {
  const innermostContainer = /[[{][^[\]{}]*[\]}]/g;
  const json = JSON.stringify(value, null, 1).replace(innermostContainer, (row) =>
    JSON.stringify(JSON.parse(row)),
  );
  return Buffer.from(`${json}\n`);
}

function readFontFile(path: string): Uint8Array {
  return readFileSync(require.resolve(`@expo-google-fonts/barlow-condensed/${path}`));
}

export function createExportedFiles(): ExportedFile[] {
  return [
    { path: `${RESOURCES_DIRECTORY}/engine.json`, contents: encodeJsonRows(createEngineData()) },
    ...CUE_TYPES.map((cueType) => ({
      path: `${RESOURCES_DIRECTORY}/${cueType}.wav`,
      contents: encodeWav(getToneSamples(cueType)),
    })),
    {
      path: `${RESOURCES_DIRECTORY}/BarlowCondensed-Bold.ttf`,
      contents: readFontFile('700Bold/BarlowCondensed_700Bold.ttf'),
    },
    {
      path: `${RESOURCES_DIRECTORY}/BarlowCondensed-LICENSE.txt`,
      contents: readFontFile('LICENSE_FONT'),
    },
    { path: 'test/fixtures/watch-vectors.json', contents: encodeJsonRows(createParityVectors()) },
  ];
}
