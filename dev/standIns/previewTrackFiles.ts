import type { TrackFiles } from '../../src/services/trackFiles';

export function createPreviewTrackFiles(): TrackFiles {
  return {
    writeFile(chunks) {
      const byteLength = Math.max(...chunks.map((chunk) => chunk.byteOffset + chunk.bytes.length));
      const fileBytes = new Uint8Array(byteLength);
      for (const { byteOffset, bytes } of chunks) fileBytes.set(bytes, byteOffset);
      return URL.createObjectURL(new Blob([fileBytes], { type: 'audio/wav' }));
    },
    removeFile: (uri) => URL.revokeObjectURL(uri),
  };
}
