import { closeSync, openSync, writeSync } from 'node:fs';

import type { FileChunk } from '../src/services/trackFiles';

export function writeSparseFile(outputPath: string, chunks: readonly FileChunk[]): void {
  const descriptor = openSync(outputPath, 'w');
  try {
    for (const { byteOffset, bytes } of chunks) {
      writeSync(descriptor, bytes, 0, bytes.length, byteOffset);
    }
  } finally {
    closeSync(descriptor);
  }
}
