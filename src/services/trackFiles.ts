import { File } from 'expo-file-system';

import { openCacheDirectory, removeCacheDirectory } from './cacheDirectory';

export interface FileChunk {
  byteOffset: number;
  bytes: Uint8Array;
}

export interface TrackFiles {
  /** Writes a new sparse file from chunks in ascending order, and returns its URI. */
  writeFile(chunks: readonly FileChunk[]): string;
  removeFile(uri: string): void;
}

const DIRECTORY_NAME = 'tracks';

export function createTrackFiles(): TrackFiles {
  // A killed process leaves its track behind.
  removeCacheDirectory(DIRECTORY_NAME);
  let fileCount = 0;

  return {
    writeFile(chunks) {
      fileCount += 1;
      const file = new File(openCacheDirectory(DIRECTORY_NAME), `track-${fileCount}.wav`);
      file.create();
      const handle = file.open();
      try {
        for (const { byteOffset, bytes } of chunks) {
          handle.offset = byteOffset;
          handle.writeBytes(bytes);
        }
      } catch (error) {
        // On a full disk, a partial track would take the space that the result needs.
        file.delete();
        throw error;
      } finally {
        handle.close();
      }
      return file.uri;
    },
    removeFile: (uri) => new File(uri).delete(),
  };
}
